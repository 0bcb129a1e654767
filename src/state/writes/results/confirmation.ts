import { compact } from 'es-toolkit/array/compact';
import { produce } from 'immer';
import type { NoticeOf } from '@/domain/notice';
import { countCorrections, countDraftUnits, rebaseDraft } from '@/domain/order/draft/draft';
import { capCorrections } from '@/domain/order/draft/merge';
import { isReceiptActive } from '@/domain/order/receipt';
import { calculateLastChangeCents } from '@/domain/payment/figures';
import type { Payment } from '@/domain/payment/payment';
import { getBaseVersion, getOwnClosureCause, type PendingOp } from '@/domain/pending-op';
import { createJournalEntry } from '@/domain/shift/journal-entry';
import type { PrintStatus, WriteResponse } from '@/domain/write';
import type { StateStore } from '@/state/app-state';
import type { LocalChanges } from '@/state/storage/documents/local-changes';
import type { StoreContext } from '@/state/store-context';
import { applyReceipts } from '@/state/sync/register-data';
import { addNotice, completeOperation } from './complete-operation';
import {
  findPrintFailure,
  findStillHeldLines,
  getConfirmedRequest,
  isSupersededBy,
} from './print-notices';

/** The device's own write is no conflict for the changes entered on the same version. */
function advanceBaseVersions(
  localChanges: LocalChanges,
  operation: PendingOp,
  { receipts }: WriteResponse,
) {
  for (const receipt of receipts) {
    const baseVersion = getBaseVersion(operation, receipt.id);
    const draft = localChanges.drafts[receipt.id];
    const paymentDraft = localChanges.paymentDrafts[receipt.id];
    if (draft && draft.baseVersion === baseVersion) {
      localChanges.drafts[receipt.id] = rebaseDraft(draft, receipt);
    }
    if (paymentDraft && paymentDraft.baseVersion === baseVersion) {
      paymentDraft.baseVersion = receipt.version;
      paymentDraft.tableId = receipt.tableId;
    }
  }
}

/** Likewise for a discarded draft, which Undo can restore after `operation`. */
function advanceDiscardedDrafts(store: StateStore, operation: PendingOp, response: WriteResponse) {
  const sessionNotices = produce(store.getState().sessionNotices, (entries) => {
    for (const { notice } of entries) {
      if (notice.type !== 'draft_discarded') continue;
      const receipt = response.receipts.find(({ id }) => id === notice.draft.receiptId);
      if (receipt && notice.draft.baseVersion === getBaseVersion(operation, receipt.id)) {
        notice.draft = rebaseDraft(capCorrections(notice.draft, receipt), receipt);
      }
    }
  });
  if (sessionNotices !== store.getState().sessionNotices) store.setState({ sessionNotices });
}

function recordPayment(
  localChanges: LocalChanges,
  operation: PendingOp,
  payment: Payment,
  printStatus: PrintStatus,
) {
  const { receiptId, tableId } = operation;
  const draft = localChanges.paymentDrafts[receiptId];
  const lastChangeCents = draft ? calculateLastChangeCents(draft) : payment.changeCents;
  delete localChanges.paymentDrafts[receiptId];
  localChanges.paymentResults.push({ tableId, payment, printStatus, lastChangeCents });
  if (printStatus === 'printed') return;
  const { registerReceiptNo } = payment;
  addNotice(localChanges, operation, {
    type: 'receipt_not_printed',
    receiptId,
    tableId,
    registerReceiptNo,
  });
}

/** Changes that were entered while `operation` closed their receipt wait for a new receipt. */
function recordOwnClosure(
  localChanges: LocalChanges,
  operation: PendingOp,
  { receipts }: WriteResponse,
) {
  // An unversioned write closes no receipt, and the draft of a merged one moves to the target.
  if (operation.kind !== 'lines' && operation.kind !== 'pay') return;
  const draft = localChanges.drafts[operation.receiptId];
  const receipt = receipts.find(({ id }) => id === operation.receiptId);
  if (!draft || !receipt || isReceiptActive(receipt)) return;
  draft.closureCause = getOwnClosureCause(operation);
  draft.autoSendBlocker = 'closure';
}

/** Returns the notice of a transfer or a split to another table. */
function findTableChange(operation: PendingOp): NoticeOf<'receipt_moved'> | undefined {
  const { tableId } = operation;
  if (operation.kind === 'transfer' && operation.payload.tableId !== tableId) {
    const { tableId: targetTableId, mergeTarget } = operation.payload;
    const receiptId = mergeTarget?.receiptId ?? operation.receiptId;
    return { type: 'receipt_moved', receiptId, tableId, targetTableId };
  }
  if (operation.kind === 'split' && operation.payload.tableId !== undefined) {
    const { newReceiptId: receiptId, tableId: targetTableId } = operation.payload;
    return { type: 'receipt_moved', receiptId, tableId, targetTableId, isSplit: true };
  }
  return undefined;
}

export function applyConfirmation(
  context: StoreContext,
  operation: PendingOp,
  response: WriteResponse,
): void {
  const { localChangesRepository, shiftRepository, showNotice } = context;
  const { receiptId, tableId } = operation;
  const { payment, printStatus = 'printed' } = response;
  const { receipts, ownWrites } = context.store.getState();
  const printNotices = compact([
    findPrintFailure(operation, response, ownWrites[receiptId]?.baseReceipt?.lines),
    findStillHeldLines(operation, response, Object.values(receipts)),
  ]);
  // After a lost response, no screen has navigated to the receipt's new table.
  const moveNotice = operation.status === 'unknown' && findTableChange(operation);

  completeOperation(context, operation, (localChanges) => {
    advanceBaseVersions(localChanges, operation, response);
    recordOwnClosure(localChanges, operation, response);
    if (moveNotice) addNotice(localChanges, operation, moveNotice);
    if (payment) {
      localChanges.journalOutbox.push(createJournalEntry(operation, payment, response.receipts));
      recordPayment(localChanges, operation, payment, printStatus);
    }
    localChanges.notices = localChanges.notices.filter(
      ({ notice }) => !isSupersededBy(notice, operation),
    );
    // These can accompany another notice of `operation`, so each needs its own id.
    for (const notice of printNotices) {
      localChanges.notices.push({ id: `${operation.id}:${notice.type}`, notice });
    }
  });
  advanceDiscardedDrafts(context.store, operation, response);
  applyReceipts(context, response.receipts, response.malformedReceipts);
  shiftRepository.flushOutbox();

  const request = printNotices.length === 0 && getConfirmedRequest(operation);
  if (request) showNotice({ type: 'request_confirmed', request });
  if (operation.kind !== 'lines') return;
  localChangesRepository.recordOrder(operation.payload.additions);
  if (printStatus === 'printed') {
    const unitCount = countDraftUnits(operation.payload);
    const hasCorrections = countCorrections(operation.payload) > 0;
    showNotice({ type: 'order_sent', receiptId, tableId, unitCount, hasCorrections });
  }
}
