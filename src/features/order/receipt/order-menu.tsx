import { useState } from 'react';
import { MenuButton } from '@/components/receipt-menu/menu-button';
import { ReceiptMenu } from '@/components/receipt-menu/receipt-menu';
import { usePrintBill } from '@/components/receipt-menu/use-print-bill';
import type { Order } from '@/domain/order/order';

function OpenMenu({ order, onClose }: { order: Order; onClose(): void }) {
  return <ReceiptMenu order={order} leadingItems={[usePrintBill(order)]} onClose={onClose} />;
}

/** The menu in the header of Receipt. That screen has no other control for the interim bill. */
export function OrderMenu({ order }: { order: Order }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuButton onPress={() => setIsOpen(true)} />
      {isOpen && <OpenMenu order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
