import { hasChanges, type Draft } from '@/domain/draft';
import { listCountedParts, type PaymentDraft } from '@/domain/payment-draft';
import { findOperation } from '@/domain/pending-op';
import { NEW_RECEIPT_VERSION, type Receipt } from '@/domain/receipt';
import { EMPTY_REPLICA } from './app-state';
import type { StoreContext } from './store-context';
import type { LocalWork } from './stored-data';

function reconcileDraft(context: StoreContext, draft: Draft, receipt: Receipt | undefined) {
  if (!hasChanges(draft) || draft.baseVersion === (receipt?.version ?? NEW_RECEIPT_VERSION)) return;
  const { receiptId } = draft;
  const { tableId } = receipt ?? draft;
  if (draft.holdReason === 'conflict' && draft.tableId === tableId) return;
  context.workRepository.updateWork((work) => {
    work.drafts[receiptId] = { ...draft, tableId, holdReason: 'conflict' };
  });
  context.showNotice({ type: 'conflict', receiptId, tableId });
}

function hasUnknowablePayment({ notices }: LocalWork, receiptId: string): boolean {
  return notices.some(
    ({ notice }) =>
      notice.type === 'outcome_unknowable' &&
      notice.operation.kind === 'pay' &&
      notice.receiptId === receiptId,
  );
}

/** The guest may already have paid the parts, so they move into a notice. */
function orphanPaymentDraft({ workRepository, services }: StoreContext, draft: PaymentDraft) {
  const { receiptId, tableId } = draft;
  const parts = listCountedParts(draft);
  workRepository.updateWork((work) => {
    delete work.paymentDrafts[receiptId];
    // The notice of an unknowable payment lists the same parts, which may have been booked.
    if (parts.length === 0 || hasUnknowablePayment(work, receiptId)) return;
    work.notices.push({
      id: services.createId(),
      notice: { type: 'payment_orphaned', receiptId, tableId, parts },
    });
  });
}

/** Detects drafts and payment drafts whose receipt another device has changed or closed. */
export function reconcileWork(context: StoreContext): void {
  const { work, receipts, snapshotSequenceNumber } = context.store.getState();
  // Until the first snapshot, `receipts` is empty or cached, and can be older than `work`.
  if (snapshotSequenceNumber === EMPTY_REPLICA.snapshotSequenceNumber) return;
  // While an operation is pending, a change to its receipt may be its own effect.
  const isSettled = ({ receiptId }: { receiptId: string }) =>
    !findOperation(work.operations, receiptId);

  for (const draft of Object.values(work.drafts).filter(isSettled)) {
    reconcileDraft(context, draft, receipts[draft.receiptId]);
  }
  for (const draft of Object.values(work.paymentDrafts).filter(isSettled)) {
    if (!receipts[draft.receiptId]) orphanPaymentDraft(context, draft);
  }
}
