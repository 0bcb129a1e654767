import { calculateTotalCents, type Receipt, type ReceiptLine } from '@/domain/order/receipt';
import type { LinesPayload, PrintStatus, SplitPayload } from '@/domain/write';
import { createSoldOutMessage, MESSAGES } from './messages';
import { printOrder } from './printer';
import { cancelReceipt, createEmptyReceipt, updateReceipt } from './receipts';
import type { RegisterState } from './register-state';
import { createRefusal } from './rejection';
import { mergeUnbookedPayments } from './unbooked-payments';

type Addition = LinesPayload['additions'][number];

function createLine(state: RegisterState, addition: Addition, orderedAt: string): ReceiptLine {
  const { id, productId, qty, note } = addition;
  const product = state.productsById.get(productId);
  if (!product?.active) {
    const message = product ? createSoldOutMessage(product.name) : MESSAGES.productNotFound;
    throw createRefusal('product_unavailable', message, { lineId: id });
  }
  const { name, priceCents } = product;
  return { id, productId, name, qty, unitCents: priceCents, note, sent: true, orderedAt };
}

/** Separates `units` from `lines`. Refuses with refusalCode if a line lacks the units. */
function removeUnits(lines: ReceiptLine[], units: SplitPayload['lines'], refusalCode: string) {
  const keptQtyById = new Map(lines.map((line) => [line.id, line.qty]));
  const getKeptQty = (lineId: string) => keptQtyById.get(lineId) ?? 0;
  for (const { lineId, qty } of units) {
    if (qty > getKeptQty(lineId)) {
      throw createRefusal(refusalCode, MESSAGES.unitsMissing, { lineId });
    }
    keptQtyById.set(lineId, getKeptQty(lineId) - qty);
  }
  const hasUnits = (line: ReceiptLine) => line.qty > 0;
  return {
    keptLines: lines.map((line) => ({ ...line, qty: getKeptQty(line.id) })).filter(hasUnits),
    removedLines: lines
      .map((line) => ({ ...line, qty: line.qty - getKeptQty(line.id) }))
      .filter(hasUnits),
  };
}

export function changeLines(
  state: RegisterState,
  receipt: Receipt,
  { additions, reductions }: Omit<LinesPayload, 'tableId'>,
): { receipt: Receipt; printStatus: PrintStatus } {
  const lineIds = [...receipt.lines, ...additions].map((line) => line.id);
  const hasDuplicateId = new Set(lineIds).size < lineIds.length;
  if (hasDuplicateId || additions.length + reductions.length === 0) {
    throw createRefusal('invalid_request', MESSAGES.invalidRequest);
  }
  if (reductions[0] && !state.switches.allowsReductions) {
    const { lineId } = reductions[0];
    throw createRefusal('reduction_refused', MESSAGES.reductionsDisabled, { lineId });
  }
  const units = reductions.map(({ lineId, removedQty }) => ({ lineId, qty: removedQty }));
  const { keptLines, removedLines } = removeUnits(receipt.lines, units, 'reduction_refused');

  // orderedAt identifies a round, so two orders within one millisecond must differ.
  const orderedAtMs = Math.max(state.clock.getTimeMs(), state.lastOrderedAtMs + 1);
  const orderedAt = new Date(orderedAtMs).toISOString();
  const addedLines = additions.map((addition) => createLine(state, addition, orderedAt));
  state.lastOrderedAtMs = orderedAtMs;

  const lines = [...keptLines, ...addedLines];
  return {
    receipt:
      lines.length > 0
        ? updateReceipt(state, receipt, { lines })
        : cancelReceipt(state, { ...receipt, lines }),
    printStatus: printOrder(state, receipt, addedLines, removedLines),
  };
}

/** Returns the source, then the new receipt. A line keeps its id on both. */
export function splitReceipt(
  state: RegisterState,
  source: Receipt,
  payload: SplitPayload,
): Receipt[] {
  if (state.receiptsById.has(payload.newReceiptId)) {
    throw createRefusal('split_invalid', MESSAGES.invalidRequest);
  }
  const { keptLines, removedLines } = removeUnits(source.lines, payload.lines, 'split_invalid');
  if (keptLines.length === 0 || removedLines.length === 0) {
    throw createRefusal('split_invalid', MESSAGES.splitInvalid);
  }
  if (calculateTotalCents(keptLines) < 0 || calculateTotalCents(removedLines) < 0) {
    throw createRefusal('split_invalid', MESSAGES.splitNegative);
  }
  const target = createEmptyReceipt(state, {
    id: payload.newReceiptId,
    tableId: source.tableId,
    createdBy: 'device',
  });
  return [
    updateReceipt(state, source, { lines: keptLines }),
    updateReceipt(state, target, { lines: removedLines }),
  ];
}

/** Returns the cancelled source, then the target. The parts of a split line become one line again. */
export function mergeReceipts(state: RegisterState, source: Receipt, target: Receipt): Receipt[] {
  const linesById = new Map(target.lines.map((line) => [line.id, line]));
  for (const line of source.lines) {
    const targetLine = linesById.get(line.id);
    if (targetLine?.orderedAt === line.orderedAt) {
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
