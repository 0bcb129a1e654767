import { match } from 'ts-pattern';
import {
  countDraftUnits,
  mergeDrafts,
  rebaseDraft,
  removeChange,
  type Draft,
} from '@/domain/draft';
import type { PersistentNotice } from '@/domain/notice';
import { listChangeLines } from '@/domain/order';
import { getBaseVersion, type PendingOp } from '@/domain/pending-op';
import type { WriteResponse } from '@/domain/write';
import type { ConflictError, RefusalError } from '@/register/errors';
import { reconcileWork } from './reconcile-work';
import { applyReceipts } from './register-data';
import type { StoreContext } from './store-context';
import type { LocalWork } from './stored-data';

// Each function removes the operation and records its consequences in one storage write.

function removeOperation(work: LocalWork, operation: PendingOp) {
  work.operations = work.operations.filter(({ id }) => id !== operation.id);
}

function addNotice(work: LocalWork, operation: PendingOp, notice: PersistentNotice) {
  work.notices.push({ id: operation.id, notice });
}

function restoreDraft(work: LocalWork, draft: Draft) {
  const laterDraft = work.drafts[draft.receiptId];
  work.drafts[draft.receiptId] = mergeDrafts({ ...draft, holdReason: 'refusal' }, laterDraft);
}

/** The device's own write is no conflict for the changes entered on the same version. */
function advanceBaseVersions(work: LocalWork, operation: PendingOp, { receipts }: WriteResponse) {
  for (const receipt of receipts) {
    const baseVersion = getBaseVersion(operation, receipt.id);
    const draft = work.drafts[receipt.id];
    const paymentDraft = work.paymentDrafts[receipt.id];
    if (draft && draft.baseVersion === baseVersion) {
      work.drafts[receipt.id] = rebaseDraft(draft, receipt);
    }
    if (paymentDraft && paymentDraft.baseVersion === baseVersion) {
      paymentDraft.baseVersion = receipt.version;
      paymentDraft.tableId = receipt.tableId;
    }
  }
}

export function settleConfirmedOperation(
  context: StoreContext,
  operation: PendingOp,
  response: WriteResponse,
): void {
  const { workRepository, showNotice } = context;
  const { receiptId, tableId } = operation;
  const { payment, printStatus = 'printed' } = response;

  workRepository.updateWork((work) => {
    removeOperation(work, operation);
    advanceBaseVersions(work, operation, response);
    if (payment) {
      delete work.paymentDrafts[receiptId];
      work.paymentResults.push({ tableId, payment, printStatus });
    } else if (printStatus === 'failed') {
      addNotice(work, operation, { type: 'order_not_printed', receiptId, tableId });
    }
  });
  applyReceipts(context, response.receipts);

  if (operation.kind !== 'lines') return;
  workRepository.recordOrder(operation.payload.additions);
  if (printStatus === 'printed') {
    const unitCount = countDraftUnits(operation.payload);
    const hasReductions = operation.payload.reductions.length > 0;
    showNotice({ type: 'order_sent', receiptId, tableId, unitCount, hasReductions });
  }
}

export function settleConflict(
  context: StoreContext,
  operation: PendingOp,
  { receipt }: ConflictError,
): void {
  context.workRepository.updateWork((work) => {
    removeOperation(work, operation);
    if (operation.kind === 'lines') restoreDraft(work, operation.payload);
  });
  applyReceipts(context, [receipt]);
  context.showNotice({ type: 'conflict', receiptId: receipt.id, tableId: receipt.tableId });
}

/** Returns the unsent changes and parts to the waiter, except the line or voucher at fault. */
function rollBackRefused(
  work: LocalWork,
  operation: PendingOp,
  { message, lineId, voucherCode }: RefusalError,
): PersistentNotice {
  const { receiptId, tableId, kind } = operation;
  if (operation.kind === 'lines') {
    const line = listChangeLines(operation.payload).find(({ id }) => id === lineId);
    restoreDraft(work, line ? removeChange(operation.payload, line.id) : operation.payload);
    if (line) {
      return { type: 'line_refused', receiptId, tableId, name: line.name, qty: line.qty, message };
    }
  }
  const paymentDraft = work.paymentDrafts[receiptId];
  if (paymentDraft && voucherCode) {
    paymentDraft.parts = paymentDraft.parts.filter((part) => part.voucherCode !== voucherCode);
  }
  return { type: 'write_refused', receiptId, tableId, kind, message };
}

export function settleRefusedOperation(
  context: StoreContext,
  operation: PendingOp,
  error: RefusalError,
): void {
  const { receiptId, tableId, kind } = operation;
  context.workRepository.updateWork((work) => {
    removeOperation(work, operation);
    const notice = match(error.code)
      .returnType<PersistentNotice>()
      // The write may have been booked before the reset, so its lines must not be offered again.
      .with('epoch_changed', () => ({ type: 'outcome_unknowable', receiptId, tableId, operation }))
      .with('operation_aborted', () => {
        if (operation.kind === 'lines') restoreDraft(work, operation.payload);
        return { type: 'write_aborted', receiptId, tableId, kind };
      })
      .otherwise(() => rollBackRefused(work, operation, error));
    addNotice(work, operation, notice);
  });
  // Conflict detection was suspended for this receipt while the operation was pending.
  reconcileWork(context);
}
