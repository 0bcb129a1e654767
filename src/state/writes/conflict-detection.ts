import { listNonEmptyParts, type PaymentDraft } from '@/domain/payment/payment-draft';
import { findOperation } from '@/domain/pending-op';
import { selectHasSnapshot } from '@/state/selectors/status-selectors';
import { selectIsReceiptMalformed } from '@/state/selectors/table-selectors';
import type { StoreContext } from '@/state/store-context';
import type { LocalChanges } from '@/state/storage/documents/local-changes';
import { detectDraftConflict } from './draft-conflicts';

function hasIndeterminatePayment({ notices }: LocalChanges, receiptId: string): boolean {
  return notices.some(
    ({ notice }) =>
      notice.type === 'outcome_indeterminate' &&
      notice.operation.kind === 'pay' &&
      notice.receiptId === receiptId,
  );
}

/** The guest may already have paid the parts, so they move into a notice. */
function orphanPaymentDraft(
  { localChangesRepository, services }: StoreContext,
  draft: PaymentDraft,
) {
  const { receiptId, tableId } = draft;
  const parts = listNonEmptyParts(draft);
  localChangesRepository.updateChanges((localChanges) => {
    delete localChanges.paymentDrafts[receiptId];
    // The notice of an indeterminate payment lists the same parts, which may have been booked.
    if (parts.length === 0 || hasIndeterminatePayment(localChanges, receiptId)) return;
    localChanges.notices.push({
      id: services.createId(),
      notice: { type: 'payment_orphaned', receiptId, tableId, parts },
    });
  });
}

/** Detects drafts and payment drafts whose receipt another device has changed or closed. */
export function detectConflicts(context: StoreContext): void {
  const state = context.store.getState();
  const { localChanges, receipts } = state;
  if (!selectHasSnapshot(state)) return;
  // While an operation is pending, a change to its receipt may be its own effect. A malformed
  // receipt is absent from `receipts`, but still open.
  const isComparable = ({ receiptId }: { receiptId: string }) =>
    !findOperation(localChanges.operations, receiptId) &&
    !selectIsReceiptMalformed(state, receiptId);

  for (const draft of Object.values(localChanges.drafts).filter(isComparable)) {
    detectDraftConflict(context, draft.receiptId);
  }
  for (const draft of Object.values(localChanges.paymentDrafts).filter(isComparable)) {
    if (!receipts[draft.receiptId]) orphanPaymentDraft(context, draft);
  }
}
