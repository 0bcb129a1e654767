import { useActions } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';

/**
 * Returns a function that runs `editDraft` and sends the result at once. If `order` has other unsent
 * changes or is not on the register yet, the edit waits for the waiter's Send.
 */
export function useCorrection(order: Order) {
  const { flushDraft } = useActions();
  return (editDraft: () => boolean): boolean => {
    const isEdited = editDraft();
    if (isEdited && order.receipt && order.unsentUnitCount === 0) void flushDraft(order.receiptId);
    return isEdited;
  };
}
