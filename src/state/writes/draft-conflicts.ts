import { isEqual } from 'es-toolkit/predicate/isEqual';
import { hasChanges, rebaseDraft, type Draft } from '@/domain/order/draft/draft';
import { capCorrections, reassignDraft } from '@/domain/order/draft/merge';
import { NEW_RECEIPT_VERSION, type Receipt } from '@/domain/order/receipt';
import {
  selectCompetingReceipt,
  selectMergeTarget,
  selectOwnTransfer,
} from '@/state/selectors/conflict-selectors';
import { selectOperation } from '@/state/selectors/status-selectors';
import type { StoreContext } from '@/state/store-context';

/** Replaces `previous` with `next`, whose receiptId may differ, and reports a conflict in `next`. */
function replaceDraft(context: StoreContext, previous: Draft, next: Draft) {
  if (isEqual(previous, next)) return;
  const { receiptId, tableId } = next;
  context.localChangesRepository.updateChanges((localChanges) => {
    delete localChanges.drafts[previous.receiptId];
    localChanges.drafts[receiptId] = next;
  });
  if (next.autoSendBlocker === 'conflict') {
    context.showNotice({ type: 'conflict', receiptId, tableId });
  }
}

/** Makes `draft` part of the draft of `target`. Unless `isIntended`, the result has a conflict. */
export function moveDraftToReceipt(
  context: StoreContext,
  draft: Draft,
  target: Receipt,
  isIntended: boolean,
): void {
  const targetDraft = context.store.getState().localChanges.drafts[target.id];
  const reassigned = reassignDraft(draft, target, targetDraft);
  const next: Draft =
    isIntended && targetDraft?.autoSendBlocker !== 'conflict'
      ? { ...rebaseDraft(reassigned, target), autoSendBlocker: 'transfer' }
      : { ...reassigned, autoSendBlocker: 'conflict' };
  replaceDraft(context, draft, next);
}

function moveDraftToMergeTarget(context: StoreContext, draft: Draft, target: Receipt) {
  const ownTarget = selectOwnTransfer(context.store.getState(), draft.receiptId)?.mergeTarget;
  const isOwnMerge =
    ownTarget?.receiptId === target.id && ownTarget.baseVersion + 1 === target.version;
  moveDraftToReceipt(context, draft, target, isOwnMerge && draft.autoSendBlocker !== 'conflict');
}

function detectCompetingReceipt(context: StoreContext, draft: Draft) {
  const state = context.store.getState();
  const receipt = selectCompetingReceipt(state, draft.receiptId);
  if (!receipt || draft.autoSendBlocker === 'conflict') return;
  const hasOwnWrite = receipt.id in state.ownWrites || selectOperation(state, receipt.id);
  replaceDraft(
    context,
    draft,
    hasOwnWrite ? { ...draft, wasTableFree: false } : { ...draft, autoSendBlocker: 'conflict' },
  );
}

/** Adapts the draft of `receiptId` to the register's state, and marks it if that is a conflict. */
export function detectDraftConflict(context: StoreContext, receiptId: string): void {
  const state = context.store.getState();
  const draft = state.localChanges.drafts[receiptId];
  const receipt = state.receipts[receiptId];
  if (!draft || !hasChanges(draft) || draft.baseVersion === receipt?.version) return;

  if (receipt) {
    const { tableId } = receipt;
    const capped = capCorrections(draft, receipt);
    replaceDraft(context, draft, { ...capped, tableId, autoSendBlocker: 'conflict' });
  } else if (draft.baseVersion === NEW_RECEIPT_VERSION) {
    detectCompetingReceipt(context, draft);
  } else if (!draft.closureCause) {
    const mergeTarget = selectMergeTarget(state, receiptId);
    if (mergeTarget) moveDraftToMergeTarget(context, draft, mergeTarget);
    else replaceDraft(context, draft, { ...draft, autoSendBlocker: 'conflict' });
  }
}
