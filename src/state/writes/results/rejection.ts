import { match } from 'ts-pattern';
import type { NoticeOf, PersistentNotice } from '@/domain/notice';
import { removeChange, type Draft } from '@/domain/order/draft/draft';
import { mergeDrafts } from '@/domain/order/draft/merge';
import { formatFullName } from '@/domain/order/line';
import { listChangeLines } from '@/domain/order/order';
import { removePart } from '@/domain/payment/payment-reducer';
import { getBaseVersion, type PendingOp } from '@/domain/pending-op';
import type { ConflictError, RefusalError } from '@/register/errors';
import type { LocalChanges } from '@/state/storage/documents/local-changes';
import type { StoreContext } from '@/state/store-context';
import { applyReceipts } from '@/state/sync/register-data';
import { detectConflicts } from '@/state/writes/conflict-detection';
import { addNotice, completeOperation } from './complete-operation';
import { findUnprintedMessage } from './print-notices';

/** `changeId` identifies the change for removeChange. */
type RefusedChange = { changeId: string; notice: NoticeOf<'line_refused'> };

function restoreDraft(localChanges: LocalChanges, draft: Draft) {
  const laterDraft = localChanges.drafts[draft.receiptId];
  localChanges.drafts[draft.receiptId] = mergeDrafts(
    { ...draft, autoSendBlocker: 'refusal' },
    laterDraft,
  );
}

export function applyConflict(
  context: StoreContext,
  operation: PendingOp,
  { code, receipt }: ConflictError,
): void {
  completeOperation(context, operation, (localChanges) => {
    if (operation.kind === 'lines') restoreDraft(localChanges, operation.payload);
    const messageNotice = findUnprintedMessage(operation);
    if (messageNotice) addNotice(localChanges, operation, messageNotice);
  });
  applyReceipts(context, [receipt]);
  const { id: receiptId, tableId, lock, version } = receipt;
  if (code === 'receipt_locked' && lock && version === getBaseVersion(operation, receiptId)) {
    const { deviceLabel } = lock;
    context.showNotice({ type: 'receipt_locked', receiptId, tableId, deviceLabel });
  } else {
    context.showNotice({ type: 'conflict', receiptId, tableId });
  }
}

/** Returns the change that `lineId` names, unless the waiter can correct it in the draft. */
function findRefusedChange(
  draft: Draft,
  { code, message, lineId }: RefusalError,
): RefusedChange | undefined {
  // Such a line stays in the draft, which shows its problem once the catalog has loaded.
  if (code === 'price_changed' || code === 'options_invalid') return undefined;
  const { receiptId, tableId } = draft;
  const fields = { type: 'line_refused', receiptId, tableId, message } as const;

  const discount = draft.discounts?.find((change) => change.lineId === lineId);
  if (discount && code === 'discount_refused') {
    const { name, qty } = discount;
    return { changeId: discount.id, notice: { ...fields, name, qty, isDiscount: true } };
  }
  const line = listChangeLines(draft).find(({ id }) => id === lineId);
  if (!line) return undefined;
  const { productId, qty } = line;
  return { changeId: line.id, notice: { ...fields, productId, name: formatFullName(line), qty } };
}

function removeVoucherPart(localChanges: LocalChanges, receiptId: string, voucherCode: string) {
  const draft = localChanges.paymentDrafts[receiptId];
  const part = draft?.parts.find((candidate) => candidate.voucherCode === voucherCode);
  if (draft && part) localChanges.paymentDrafts[receiptId] = removePart(draft, part);
}

/** Restores the changes and parts of `operation`, except the line or voucher that `error` names. */
function rollBackOperation(
  localChanges: LocalChanges,
  operation: PendingOp,
  error: RefusalError,
): PersistentNotice {
  const { receiptId, tableId, kind } = operation;
  if (operation.kind === 'lines') {
    const { payload } = operation;
    const refused = findRefusedChange(payload, error);
    restoreDraft(localChanges, refused ? removeChange(payload, refused.changeId) : payload);
    if (refused) return refused.notice;
  }
  if (error.voucherCode) removeVoucherPart(localChanges, receiptId, error.voucherCode);
  return { type: 'write_refused', receiptId, tableId, kind, message: error.message };
}

export function applyRefusal(
  context: StoreContext,
  operation: PendingOp,
  error: RefusalError,
): void {
  const { receiptId, tableId, kind, hasServerError } = operation;
  completeOperation(context, operation, (localChanges) => {
    const messageNotice = findUnprintedMessage(operation);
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
        return messageNotice ?? { type: 'write_aborted', receiptId, tableId, kind, hasServerError };
      })
      .otherwise(() => messageNotice ?? rollBackOperation(localChanges, operation, error));
    addNotice(localChanges, operation, notice);
  });
  // Conflict detection was suspended for this receipt while the operation was pending.
  detectConflicts(context);
}
