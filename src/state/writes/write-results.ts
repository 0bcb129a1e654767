import { compact } from 'es-toolkit/array/compact';
import { produce } from 'immer';
import { match } from 'ts-pattern';
import {
  countCorrections,
  countDraftUnits,
  rebaseDraft,
  removeChange,
  type Draft,
} from '@/domain/order/draft';
import { capCorrections, mergeDrafts } from '@/domain/order/draft-merge';
import type { PersistentNotice } from '@/domain/notice';
import { formatFullName } from '@/domain/order/line';
import { listChangeLines } from '@/domain/order/order';
import { isReceiptActive } from '@/domain/order/receipt';
import { calculateLastChangeCents } from '@/domain/payment/figures';
import type { Payment } from '@/domain/payment/payment';
import { removePart } from '@/domain/payment/payment-reducer';
import { getBaseVersion, getOwnClosureCause, type PendingOp } from '@/domain/pending-op';
import { createJournalEntry } from '@/domain/shift/journal-entry';
import type { PrintStatus, WriteResponse } from '@/domain/write';
import type { ConflictError, RefusalError } from '@/register/errors';
import { detectConflicts } from './conflict-detection';
import {
  findPrintFailure,
  findStillHeldLines,
  getConfirmedRequest,
  isSupersededBy,
} from './print-notices';
import { applyReceipts } from '@/state/sync/register-data';
import type { StateStore } from '@/state/app-state';
import type { StoreContext } from '@/state/store-context';
import type { LocalChanges } from '@/state/storage/documents/local-changes';

// Each function removes the operation and records its consequences in one storage write.

function removeOperation(localChanges: LocalChanges, operation: PendingOp) {
  localChanges.operations = localChanges.operations.filter(({ id }) => id !== operation.id);
}

function addNotice(localChanges: LocalChanges, operation: PendingOp, notice: PersistentNotice) {
  localChanges.notices.push({ id: operation.id, notice });
}

function restoreDraft(localChanges: LocalChanges, draft: Draft) {
  const laterDraft = localChanges.drafts[draft.receiptId];
  localChanges.drafts[draft.receiptId] = mergeDrafts(
    { ...draft, autoSendBlocker: 'refusal' },
    laterDraft,
  );
}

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
  localChanges.paymentResult = { tableId, payment, printStatus, lastChangeCents };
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
  const draft = localChanges.drafts[operation.receiptId];
  const receipt = receipts.find(({ id }) => id === operation.receiptId);
  // The draft of a merged receipt follows to the target.
  if (!draft || !receipt || isReceiptActive(receipt) || operation.kind === 'transfer') return;
  draft.closureCause = getOwnClosureCause(operation);
  draft.autoSendBlocker = 'refusal';
}

/** After a lost response, no screen has followed the receipt to its new table. */
function recordLateMove(localChanges: LocalChanges, operation: PendingOp) {
  if (operation.kind !== 'transfer' || operation.status !== 'unknown') return;
  const { tableId: targetTableId, mergeTarget } = operation.payload;
  const receiptId = mergeTarget?.receiptId ?? operation.receiptId;
  const { tableId } = operation;
  if (tableId === targetTableId) return;
  addNotice(localChanges, operation, { type: 'receipt_moved', receiptId, tableId, targetTableId });
}

/** Like recordLateMove, for the new receipt of a split to another table. */
function recordLateSplit(localChanges: LocalChanges, operation: PendingOp) {
  if (operation.kind !== 'split' || operation.status !== 'unknown') return;
  const { newReceiptId: receiptId, tableId: targetTableId } = operation.payload;
  if (targetTableId === undefined) return;
  const { tableId } = operation;
  addNotice(localChanges, operation, {
    type: 'receipt_moved',
    receiptId,
    tableId,
    targetTableId,
    isSplit: true,
  });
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

  localChangesRepository.updateChanges((localChanges) => {
    removeOperation(localChanges, operation);
    advanceBaseVersions(localChanges, operation, response);
    recordOwnClosure(localChanges, operation, response);
    recordLateMove(localChanges, operation);
    recordLateSplit(localChanges, operation);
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

export function applyConflict(
  context: StoreContext,
  operation: PendingOp,
  { code, receipt }: ConflictError,
): void {
  context.localChangesRepository.updateChanges((localChanges) => {
    removeOperation(localChanges, operation);
    if (operation.kind === 'lines') restoreDraft(localChanges, operation.payload);
  });
  applyReceipts(context, [receipt]);
  const { id: receiptId, tableId, lock, version } = receipt;
  if (code === 'receipt_locked' && lock && version === getBaseVersion(operation, receiptId)) {
    context.showNotice({
      type: 'receipt_locked',
      receiptId,
      tableId,
      deviceLabel: lock.deviceLabel,
    });
  } else {
    context.showNotice({ type: 'conflict', receiptId, tableId });
  }
}

/** Returns the unsent changes and parts to the waiter, except the line or voucher at fault. */
function rollBackOperation(
  localChanges: LocalChanges,
  operation: PendingOp,
  { code, message, lineId, voucherCode }: RefusalError,
): PersistentNotice {
  const { receiptId, tableId, kind } = operation;
  if (operation.kind === 'lines') {
    const change = operation.payload.discounts?.find((other) => other.lineId === lineId);
    if (change && code === 'discount_refused') {
      restoreDraft(localChanges, removeChange(operation.payload, change.id));
      const { name, qty } = change;
      return { type: 'line_refused', receiptId, tableId, name, qty, message, isDiscount: true };
    }
    // Such a line stays in the draft, which shows its problem once the catalog has loaded.
    const isCorrectable = code === 'price_changed' || code === 'options_invalid';
    const line = listChangeLines(operation.payload).find(
      ({ id }) => id === lineId && !isCorrectable,
    );
    restoreDraft(localChanges, line ? removeChange(operation.payload, line.id) : operation.payload);
    if (line) {
      return {
        type: 'line_refused',
        receiptId,
        tableId,
        productId: line.productId,
        name: formatFullName(line),
        qty: line.qty,
        message,
      };
    }
  }
  const paymentDraft = localChanges.paymentDrafts[receiptId];
  const voucherPart =
    voucherCode && paymentDraft?.parts.find((part) => part.voucherCode === voucherCode);
  if (paymentDraft && voucherPart) {
    localChanges.paymentDrafts[receiptId] = removePart(paymentDraft, voucherPart);
  }
  return { type: 'write_refused', receiptId, tableId, kind, message };
}

export function applyRefusal(
  context: StoreContext,
  operation: PendingOp,
  error: RefusalError,
): void {
  const { receiptId, tableId, kind, hasServerError } = operation;
  context.localChangesRepository.updateChanges((localChanges) => {
    removeOperation(localChanges, operation);
    const notice = match(error.code)
      .returnType<PersistentNotice>()
      // The write may have been booked before the reset, so its lines must not be offered again.
      .with('epoch_changed', () => ({
        type: 'outcome_indeterminate',
        receiptId,
        tableId,
        operation,
      }))
      .with('operation_aborted', () => {
        if (operation.kind === 'lines') restoreDraft(localChanges, operation.payload);
        return { type: 'write_aborted', receiptId, tableId, kind, hasServerError };
      })
      .otherwise(() => rollBackOperation(localChanges, operation, error));
    addNotice(localChanges, operation, notice);
  });
  // Conflict detection was suspended for this receipt while the operation was pending.
  detectConflicts(context);
}
