import { maxBy } from 'es-toolkit/array/maxBy';
import type { BaseReceipt } from '@/domain/order/draft/draft';
import type { Receipt } from '@/domain/order/receipt';
import { listReceiptChanges, type ReceiptChange } from '@/domain/order/receipt-changes';
import type { AppState } from '@/state/app-state';
import { selectTableOrders } from './order-selectors';

function listKnownReceipts({ receipts, closedReceipts }: AppState): Receipt[] {
  return [...Object.values(receipts), ...Object.values(closedReceipts)];
}

/** Returns the receipt that has the lines of `receiptId`, after any number of merges. */
export function selectMergeTarget(state: AppState, receiptId: string): Receipt | undefined {
  if (state.receipts[receiptId]) return undefined;
  const targets = listKnownReceipts(state).filter(({ mergedReceiptIds }) =>
    mergedReceiptIds.includes(receiptId),
  );
  // In a chain of merges, the last target has the longest mergedReceiptIds.
  return maxBy(targets, ({ mergedReceiptIds }) => mergedReceiptIds.length);
}

/** Returns the receipt that has appeared on the free table of the draft of `receiptId`. */
export function selectCompetingReceipt(state: AppState, receiptId: string): Receipt | undefined {
  const draft = state.localChanges.drafts[receiptId];
  if (!draft?.wasTableFree) return undefined;
  return selectTableOrders(state, draft.tableId).find(
    (order) => order.isActive && order.receipt && order.receiptId !== receiptId,
  )?.receipt;
}

/** Returns the id of the receipt to which the draft of `receiptId` was reassigned. */
export function selectReassignedReceiptId(state: AppState, receiptId: string): string | undefined {
  return Object.values(state.localChanges.drafts).find(
    ({ previousReceiptId }) => previousReceiptId === receiptId,
  )?.receiptId;
}

/** Returns the payload if the latest own write to `receiptId` is a transfer. */
export function selectOwnTransfer(state: AppState, receiptId: string) {
  const operation = state.ownWrites[receiptId]?.operation;
  return operation?.kind === 'transfer' ? operation.payload : undefined;
}

/** Lists what other devices did to `receiptId` since `base`, by default the base of its draft. */
export function selectRemoteChanges(
  state: AppState,
  receiptId: string,
  base: BaseReceipt | null | undefined = state.localChanges.drafts[receiptId]?.baseReceipt,
): ReceiptChange[] {
  const competingReceipt = selectCompetingReceipt(state, receiptId);
  if (competingReceipt) return [{ type: 'started', lines: competingReceipt.lines }];
  const mergeTarget = selectMergeTarget(state, receiptId);
  if (mergeTarget) return [{ type: 'merged', tableId: mergeTarget.tableId }];
  if (!base) return [];

  const receipt = state.receipts[receiptId] ?? state.closedReceipts[receiptId];
  const otherReceipts = listKnownReceipts(state).filter((other) => other !== receipt);
  const ownTableId = selectOwnTransfer(state, base.id)?.tableId;
  return listReceiptChanges(base, receipt, otherReceipts).filter(
    (change) => !('tableId' in change && change.tableId === ownTableId),
  );
}

/** Returns the change that has made `receiptId` inactive. */
export function selectClosure(state: AppState, receiptId: string): ReceiptChange {
  const mergeTarget = selectMergeTarget(state, receiptId);
  if (mergeTarget) return { type: 'merged', tableId: mergeTarget.tableId };
  const finalState = state.closedReceipts[receiptId]?.state;
  return { type: finalState === 'closed' || finalState === 'cancelled' ? finalState : 'missing' };
}
