import { maxBy } from 'es-toolkit/array/maxBy';
import { match } from 'ts-pattern';
import { summarizeLine, type NoticeOf, type PersistentNotice } from '@/domain/notice';
import type { Draft } from '@/domain/order/draft/draft';
import { listHeldLines, listKitchenLines } from '@/domain/service/line-groups';
import { listChangeLines } from '@/domain/order/order';
import type { Receipt, ReceiptLine } from '@/domain/order/receipt';
import type { PendingOp } from '@/domain/pending-op';
import type { WriteResponse } from '@/domain/write';

// The notices about what a write has printed, or has left unprinted.

/** A held line prints no ticket, and neither does its void. */
function listTicketChanges(draft: Draft, knownLines: ReceiptLine[]) {
  const heldLineIds = listHeldLines(knownLines).map(({ id }) => id);
  return listChangeLines(draft).filter(({ id }) => !heldLineIds.includes(id));
}

/** A payment fires all its held lines at one time, after which no other line can be fired. */
function listLastFiredLines(lines: ReceiptLine[]): ReceiptLine[] {
  const getTimeMs = (line: ReceiptLine) =>
    Date.parse(line.kitchenStatusUpdatedAt ?? line.orderedAt);
  const firedLines = lines.filter(({ kitchenStatus }) => kitchenStatus === 'fired');
  const lastLine = maxBy(firedLines, getTimeMs);
  return firedLines.filter((line) => lastLine && getTimeMs(line) === getTimeMs(lastLine));
}

function createTableChangeNotice({ tableId }: PendingOp, receipts: Receipt[]) {
  const target = receipts.find((receipt) => receipt.tableId !== tableId);
  if (!target) return undefined;
  return {
    type: 'order_not_printed',
    receiptId: target.id,
    tableId: target.tableId,
    sourceTableId: tableId,
    lines: listKitchenLines(target.lines).map(summarizeLine),
  } as const;
}

function createRequestNotice({
  receiptId,
  tableId,
  payload: { kind: printKind, text },
}: Extract<PendingOp, { kind: 'print' }>): PersistentNotice {
  return { type: 'request_not_printed', receiptId, tableId, printKind, text };
}

/** For a rejected `operation`. With status `unknown`, no form holds the text of its message. */
export function findUnprintedMessage(operation: PendingOp): PersistentNotice | undefined {
  if (operation.kind !== 'print' || operation.status !== 'unknown') return undefined;
  return operation.payload.kind === 'kitchen_message' ? createRequestNotice(operation) : undefined;
}

/** Returns the notice of a kitchen ticket or a print request that `response` reports as failed. */
export function findPrintFailure(
  operation: PendingOp,
  { receipts, printStatus, kitchenPrintStatus }: WriteResponse,
  /** The receipt's lines when `operation` was submitted, if `ownWrites` still has them. */
  baseLines: ReceiptLine[] = [],
): PersistentNotice | undefined {
  if ((operation.kind === 'pay' ? kitchenPrintStatus : printStatus) !== 'failed') return undefined;
  const { receiptId, tableId } = operation;
  const bookedLines = receipts.find(({ id }) => id === receiptId)?.lines ?? [];
  const createTicketNotice = (lines: Parameters<typeof summarizeLine>[0][]): PersistentNotice => ({
    type: 'order_not_printed',
    receiptId,
    tableId,
    // The response has no lines if its receipt is malformed.
    lines: lines.length > 0 ? lines.map(summarizeLine) : undefined,
  });
  return match(operation)
    .returnType<PersistentNotice | undefined>()
    .with({ kind: 'lines' }, ({ payload }) =>
      createTicketNotice(listTicketChanges(payload, [...baseLines, ...bookedLines])),
    )
    .with({ kind: 'kitchen_status' }, ({ payload }) =>
      createTicketNotice(bookedLines.filter(({ id }) => payload.lineIds.includes(id))),
    )
    .with({ kind: 'pay' }, () => createTicketNotice(listLastFiredLines(bookedLines)))
    .with({ kind: 'split' }, { kind: 'transfer' }, () =>
      createTableChangeNotice(operation, receipts),
    )
    .with({ kind: 'print' }, createRequestNotice)
    .with({ kind: 'assignment' }, () => undefined)
    .exhaustive();
}

/**
 * Returns the notice of the lines that a Fire has missed, because a split had moved them.
 * `knownReceipts` are this device's receipts before `response` is applied.
 */
export function findStillHeldLines(
  operation: PendingOp,
  response: WriteResponse,
  knownReceipts: Receipt[],
): NoticeOf<'lines_still_held'> | undefined {
  if (operation.kind !== 'kitchen_status' || operation.payload.status !== 'fired') return undefined;
  const { receiptId, tableId, payload } = operation;
  const bookedLines = response.receipts.find(({ id }) => id === receiptId)?.lines;
  if (!bookedLines) return undefined;
  const lines = knownReceipts
    .flatMap((receipt) =>
      listHeldLines(receipt.lines).filter(
        (line) => receipt.id !== receiptId || !bookedLines.some(({ id }) => id === line.id),
      ),
    )
    .filter(({ id }) => payload.lineIds.includes(id));
  if (lines.length === 0) return undefined;
  const lineIds = lines.map(({ id }) => id);
  return { type: 'lines_still_held', receiptId, tableId, lineIds, lines: lines.map(summarizeLine) };
}

/** True if the confirmed `operation` repeats the request that `notice` reports as failed. */
export function isSupersededBy(notice: PersistentNotice, operation: PendingOp): boolean {
  return (
    notice.type === 'request_not_printed' &&
    operation.kind === 'print' &&
    notice.receiptId === operation.receiptId &&
    notice.printKind === operation.payload.kind &&
    notice.text === operation.payload.text
  );
}

/** Returns the `request` of the notice `request_confirmed`, or undefined if `operation` has none. */
export function getConfirmedRequest(operation: PendingOp) {
  if (operation.kind === 'print') return operation.payload.kind;
  if (operation.kind === 'kitchen_status' && operation.payload.status === 'fired') return 'fire';
  return operation.kind === 'assignment' ? 'assignment' : undefined;
}
