import { useState } from 'react';
import { useAppState } from '@/components/providers/app-context';
import { MenuButton } from '@/components/receipt-menu/menu-button';
import { ReceiptMenu } from '@/components/receipt-menu/receipt-menu';
import { usePrintBill } from '@/components/receipt-menu/use-print-bill';
import type { Order } from '@/domain/order/order';
import { selectOrder } from '@/state/selectors/order-selectors';

function OpenMenu({ order, onClose }: { order: Order; onClose(): void }) {
  return <ReceiptMenu order={order} leadingItems={[usePrintBill(order)]} onClose={onClose} />;
}

/** The menu in the header of Receipt. That screen has no other control for the interim bill. */
export function OrderMenu({ receiptId }: { receiptId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const order = useAppState((state) => (isOpen ? selectOrder(state, receiptId) : null));
  return (
    <>
      <MenuButton onPress={() => setIsOpen(true)} />
      {order && <OpenMenu order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
