import { useAppState } from '@/components/providers/app-context';
import { ReceiptMenu } from '@/components/receipt-menu/receipt-menu';
import { usePrintBill } from '@/components/receipt-menu/use-print-bill';
import type { Order } from '@/domain/order/order';
import { selectOrder } from '@/state/selectors/order-selectors';

function OpenMenu({ order, onClose }: { order: Order; onClose(): void }) {
  return <ReceiptMenu order={order} leadingItems={[usePrintBill(order)]} onClose={onClose} />;
}

/** The menu that the header of Receipt opens. That screen has no other control for the interim bill. */
export function OrderMenu({ receiptId, onClose }: { receiptId: string; onClose(): void }) {
  const order = useAppState((state) => selectOrder(state, receiptId));
  return order && <OpenMenu order={order} onClose={onClose} />;
}
