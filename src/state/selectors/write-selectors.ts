import type { Receipt } from '@/domain/order/receipt';
import type { PendingOp } from '@/domain/pending-op';
import type { AppState } from '@/state/app-state';
import { selectOrder } from './order-selectors';

/** With status `submitted`, `receipt` is the one from before the write, whatever has arrived since. */
export type CheckoutReceipt =
  | { status: 'editable' | 'submitted'; receipt: Receipt }
  | { status: 'closed'; receipt?: undefined };

/**
 * The receipt of a screen that ends with a write of `kind`. `earlierOperationId` is the own write
 * from before the screen opened. Compare the result shallowly.
 */
export function selectCheckoutReceipt(
  state: AppState,
  receiptId: string,
  kind: PendingOp['kind'],
  earlierOperationId: string | undefined,
): CheckoutReceipt {
  const write = state.ownWrites[receiptId];
  const isSubmitted = write?.operation.kind === kind && write.operation.id !== earlierOperationId;
  if (isSubmitted && write.baseReceipt) return { status: 'submitted', receipt: write.baseReceipt };
  const receipt = state.receipts[receiptId];
  return receipt ? { status: 'editable', receipt } : { status: 'closed' };
}

/** True if the receipt is no longer open, and no write of this device can be the cause. */
export function selectIsClosedRemotely(state: AppState, receiptId: string): boolean {
  const order = selectOrder(state, receiptId);
  if (!order || order.isActive || order.operation) return false;
  return !order.receipt || order.receipt.version !== state.ownWrites[receiptId]?.confirmedVersion;
}
