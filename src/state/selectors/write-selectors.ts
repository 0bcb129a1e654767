import type { Receipt } from '@/domain/order/receipt';
import { listRepricedLines, type Order } from '@/domain/order/order';
import { getOwnClosureCause, type PendingOp } from '@/domain/pending-op';
import type { AppState } from '@/state/app-state';
import { selectAlertOrders, selectOrder } from './order-selectors';
import { selectCanWrite, selectLockStatus } from './status-selectors';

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

/** Returns why the receipt is inactive, or undefined if another device or the register has closed it. */
export function selectLocalClosureCause(state: AppState, receiptId: string) {
  const { drafts, notices } = state.localChanges;
  if (drafts[receiptId]?.closureCause) return drafts[receiptId].closureCause;
  const write = state.ownWrites[receiptId];
  if (write && write.confirmedVersion === state.closedReceipts[receiptId]?.version) {
    return getOwnClosureCause(write.operation);
  }
  const isLost = notices.some(
    ({ notice }) =>
      notice.type === 'register_reset' &&
      notice.lostReceipts.some((receipt) => receipt.receiptId === receiptId),
  );
  return isLost && !state.closedReceipts[receiptId] ? 'register_reset' : undefined;
}

/** True if the receipt is no longer open, and neither an own write nor a reset can be the cause. */
export function selectIsClosedRemotely(state: AppState, receiptId: string): boolean {
  const order = selectOrder(state, receiptId);
  if (!order || order.isActive || order.operation) return false;
  return selectLocalClosureCause(state, receiptId) === undefined;
}

export type SendBlocker = 'closed' | 'pending' | 'conflict' | 'locked' | 'sold_out' | 'repriced';

/** Returns why the draft of `order` needs a review on Receipt before Send, or null. */
export function selectSendBlocker(state: AppState, order: Order): SendBlocker | null {
  if (order.operation?.status === 'unknown') return 'pending';
  if (order.hasConflict) return 'conflict';
  if (!order.isActive) return 'closed';
  if (selectLockStatus(state, order.receiptId) === 'foreign') return 'locked';
  if (order.soldOutLines.length > 0) return 'sold_out';
  return listRepricedLines(order.unsentLines).length > 0 ? 'repriced' : null;
}

/** The receipts whose draft has no SendBlocker. Compare the result shallowly. */
export function selectUnblockedDraftIds(state: AppState): string[] {
  return selectAlertOrders(state)
    .filter((order) => order.unsentUnitCount > 0 && !selectSendBlocker(state, order))
    .map(({ receiptId }) => receiptId);
}

/** True if leaving the screens of the receipt sends its draft. */
export function selectIsAutoSendReady(state: AppState, receiptId: string): boolean {
  const order = selectOrder(state, receiptId);
  if (!order || order.isAutoSendDisabled) return false;
  return selectCanWrite(state) && !selectSendBlocker(state, order);
}
