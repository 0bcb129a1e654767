import { useState } from 'react';
import { useCheckoutReceipt } from '@/components/navigation/use-checkout-receipt';
import { useAppStore } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import { selectOrder } from '@/state/selectors/order-selectors';

/** `receipt` is undefined if the order exists only on this device. */
export type TransferSource = Pick<Order, 'receiptId' | 'tableId' | 'totalCents' | 'receipt'>;

/** The result is constant once the transfer is submitted, and null if `receiptId` is inactive. */
export function useTransferSource(receiptId: string): TransferSource | null {
  const { getState } = useAppStore();
  const { receipt } = useCheckoutReceipt(receiptId, 'transfer');
  const [initialOrder] = useState(() => selectOrder(getState(), receiptId));
  if (receipt) {
    return { receiptId, tableId: receipt.tableId, totalCents: receipt.totalCents, receipt };
  }
  return initialOrder?.status === 'new' ? initialOrder : null;
}
