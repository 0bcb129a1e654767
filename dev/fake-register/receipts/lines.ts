import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { calculateTotalCents, type Receipt, type ReceiptLine } from '@/domain/order/receipt';
import type { LinesPayload, PrintStatus, SplitPayload, WriteResponse } from '@/domain/write';
import { MESSAGES } from '@dev/fake-register/messages';
import { printOrder, printTableChange, type VoidedLine } from './printer';
import { cancelReceipt, createEmptyReceipt, updateReceipt } from './receipts';
import type { RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';
import { createLine } from '@dev/fake-register/service/additions';
import { hasCapability } from '@dev/fake-register/service/capabilities';
import { applyDiscounts } from '@dev/fake-register/service/discounts';
import { SERVICE_MESSAGES } from '@dev/fake-register/service/messages';
import { calculateStockCounts, saveStockCounts } from '@dev/fake-register/service/stock';
import { mergeUnbookedPayments } from '@dev/fake-register/payment/unbooked-payments';

/** Separates `units` from `lines`. Refuses with refusalCode if a line lacks the units. */
function removeUnits(lines: ReceiptLine[], units: SplitPayload['lines'], refusalCode: string) {
  const remainingQtyById = new Map(lines.map((line) => [line.id, line.qty]));
  const getRemainingQty = (lineId: string) => remainingQtyById.get(lineId) ?? 0;
  for (const { lineId, qty } of units) {
    if (qty > getRemainingQty(lineId)) {
      throw createRefusal(refusalCode, MESSAGES.unitsMissing, { lineId });
    }
    remainingQtyById.set(lineId, getRemainingQty(lineId) - qty);
  }
  const hasUnits = (line: ReceiptLine) => line.qty > 0;
  return {
    remainingLines: lines
      .map((line) => ({ ...line, qty: getRemainingQty(line.id) }))
      .filter(hasUnits),
    removedLines: lines
      .map((line) => ({ ...line, qty: line.qty - getRemainingQty(line.id) }))
      .filter(hasUnits),
  };
}

type LineChanges = Omit<LinesPayload, 'tableId'>;

function assertValidChanges(receipt: Receipt, changes: LineChanges): void {
  const { additions, reductions, discounts = [], name, isTakeaway } = changes;
  const newLineIds = discounts.flatMap(({ newLineId }) => newLineId ?? []);
  const lineIds = [...[...receipt.lines, ...additions].map((line) => line.id), ...newLineIds];
  const hasLineChanges = additions.length + reductions.length + discounts.length > 0;
  const hasLabelChanges =
    receipt.lines.length > 0 && (name !== undefined || isTakeaway !== undefined);
  if (new Set(lineIds).size < lineIds.length || !(hasLineChanges || hasLabelChanges)) {
    throw createRefusal('invalid_request', MESSAGES.invalidRequest);
  }
}

function voidUnits(state: RegisterState, receipt: Receipt, reductions: LineChanges['reductions']) {
  const { voidReasons } = state.catalog;
  const reasonsByLineId = new Map<string, string | undefined>();
  for (const { lineId, reasonId } of reductions) {
    if (!state.switches.allowsReductions) {
      throw createRefusal('reduction_refused', MESSAGES.reductionsDisabled, { lineId });
    }
    const reason = voidReasons.find(({ id }) => id === reasonId);
    if (!reason && voidReasons.length > 0) {
      throw createRefusal('reduction_refused', SERVICE_MESSAGES.reasonMissing, { lineId });
    }
    reasonsByLineId.set(lineId, reason?.name);
  }
  const units = reductions.map(({ lineId, removedQty }) => ({ lineId, qty: removedQty }));
  const { remainingLines, removedLines } = removeUnits(receipt.lines, units, 'reduction_refused');
  const voidedLines: VoidedLine[] = removedLines.map((line) => ({
    ...line,
    reason: reasonsByLineId.get(line.id),
  }));
  return { remainingLines, voidedLines };
}

function applyLabel(state: RegisterState, receipt: Receipt, changes: LineChanges): Receipt {
  if (!hasCapability(state, 'names')) return receipt;
  const { name = receipt.name, isTakeaway = receipt.isTakeaway } = changes;
  return {
    ...omit(receipt, ['name', 'isTakeaway']),
    ...(name && { name }),
    ...(isTakeaway && { isTakeaway }),
  };
}

/** Applies the reductions, then the discounts, then the additions. */
export function changeLines(
  state: RegisterState,
  source: Receipt,
  changes: LineChanges,
): { receipt: Receipt; printStatus: PrintStatus } {
  const { additions, reductions, discounts = [] } = changes;
  assertValidChanges(source, changes);
  const receipt = applyLabel(state, source, changes);
  const { remainingLines, voidedLines } = voidUnits(state, receipt, reductions);
  // orderedAt identifies a round, so two orders within one millisecond must differ.
  const orderedAtMs = Math.max(state.clock.getTimeMs(), state.lastOrderedAtMs + 1);
  const orderedAt = new Date(orderedAtMs).toISOString();
  const addedLines = additions.map((addition) => createLine(state, addition, orderedAt));
  const lines = [...applyDiscounts(state, remainingLines, discounts), ...addedLines];
  const stockCounts = calculateStockCounts(state, addedLines, voidedLines);

  state.lastOrderedAtMs = orderedAtMs;
  const savedReceipt =
    lines.length > 0
      ? updateReceipt(state, receipt, isEqual(lines, receipt.lines) ? {} : { lines })
      : cancelReceipt(state, { ...receipt, lines });
  saveStockCounts(state, stockCounts);
  const isPrinted = (line: ReceiptLine) => line.kitchenStatus !== 'held';
  const printStatus = printOrder(
    state,
    receipt,
    addedLines.filter(isPrinted),
    voidedLines.filter(isPrinted),
  );
  return { receipt: savedReceipt, printStatus };
}

/** Returns the source, then the new receipt. A line keeps its id on both. */
export function splitReceipt(
  state: RegisterState,
  source: Receipt,
  payload: SplitPayload,
): WriteResponse {
  if (state.receiptsById.has(payload.newReceiptId)) {
    throw createRefusal('split_invalid', MESSAGES.invalidRequest);
  }
  const { remainingLines, removedLines } = removeUnits(
    source.lines,
    payload.lines,
    'split_invalid',
  );
  if (remainingLines.length === 0 || removedLines.length === 0) {
    throw createRefusal('split_invalid', MESSAGES.splitInvalid);
  }
  if (calculateTotalCents(remainingLines) < 0 || calculateTotalCents(removedLines) < 0) {
    throw createRefusal('split_invalid', MESSAGES.splitNegative);
  }
  const target = createEmptyReceipt(state, {
    id: payload.newReceiptId,
    tableId: (hasCapability(state, 'seats') && payload.tableId) || source.tableId,
    createdBy: 'device',
  });
  const inheritedFields = pick(source, ['assignedDevice', 'isTakeaway']);
  return {
    receipts: [
      updateReceipt(state, source, { lines: remainingLines }),
      updateReceipt(state, { ...target, ...inheritedFields }, { lines: removedLines }),
    ],
    ...printTableChange(state, source, target, removedLines),
  };
}

function canRejoin(first: ReceiptLine, second: ReceiptLine): boolean {
  const ignoredFields = ['qty', 'kitchenStatusUpdatedAt'] as const;
  return isEqual(omit(first, ignoredFields), omit(second, ignoredFields));
}

/** Returns the cancelled source, then the target. Equal parts of a split line become one line again. */
export function mergeReceipts(state: RegisterState, source: Receipt, target: Receipt): Receipt[] {
  const linesById = new Map(target.lines.map((line) => [line.id, line]));
  for (const line of source.lines) {
    const targetLine = linesById.get(line.id);
    if (targetLine && canRejoin(targetLine, line)) {
      linesById.set(line.id, { ...line, qty: targetLine.qty + line.qty });
    } else {
      const id = targetLine ? state.createId() : line.id;
      linesById.set(id, { ...line, id });
    }
  }
  // Publish the target first, so that no device reads the source's event as a cancellation.
  const mergedTarget = updateReceipt(state, target, {
    lines: [...linesById.values()],
    unbookedPayments: mergeUnbookedPayments(source, target),
    mergedReceiptIds: [...target.mergedReceiptIds, ...source.mergedReceiptIds, source.id],
  });
  return [cancelReceipt(state, { ...source, lines: [] }), mergedTarget];
}
