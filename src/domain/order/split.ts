import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { calculateTotalCents, countUnits, type ReceiptLine } from './receipt';
import type { SplitPayload } from '@/domain/write';

/** The units that move to the new receipt, by line id. */
export type SplitSelection = Record<string, number>;

type SplitError = 'nothing_moved' | 'all_moved' | 'negative_total';

export type SplitSummary = {
  movedLines: SplitPayload['lines'];
  movedCents: number;
  keptCents: number;
  /** Null if both receipts have at least one unit and a total of at least 0. */
  error: SplitError | null;
};

/** Capped at `line.qty`, which another device may have reduced. */
export function getMovedQty(selection: SplitSelection, line: ReceiptLine): number {
  return Math.min(selection[line.id] ?? 0, line.qty);
}

/** A negative `unitCount` moves units back. */
export function moveUnits(
  selection: SplitSelection,
  line: ReceiptLine,
  unitCount: number,
): SplitSelection {
  return { ...selection, [line.id]: clamp(getMovedQty(selection, line) + unitCount, 0, line.qty) };
}

export function areAllUnitsMoved(
  selection: SplitSelection,
  lines: readonly ReceiptLine[],
): boolean {
  return lines.every((line) => getMovedQty(selection, line) === line.qty);
}

/** Moves every unit of `lines`, or moves them back if all have moved. */
export function toggleLines(
  selection: SplitSelection,
  lines: readonly ReceiptLine[],
): SplitSelection {
  const areAllMoved = areAllUnitsMoved(selection, lines);
  return {
    ...selection,
    ...Object.fromEntries(lines.map(({ id, qty }) => [id, areAllMoved ? 0 : qty])),
  };
}

/** Sorted by `seatNumber`, with the lines without one last. Empty if no line has a seat. */
export function groupLinesBySeat(lines: readonly ReceiptLine[]) {
  if (lines.every(({ seatNumber }) => seatNumber === undefined)) return [];
  const groups = [...new Set(lines.map(({ seatNumber }) => seatNumber))].map((seatNumber) => ({
    seatNumber,
    seatLines: lines.filter((line) => line.seatNumber === seatNumber),
  }));
  return sortBy(groups, [({ seatNumber }) => seatNumber ?? Infinity]);
}

export function summarizeSplit(
  lines: readonly ReceiptLine[],
  selection: SplitSelection,
): SplitSummary {
  const movedLines = lines
    .map((line) => ({ ...line, qty: getMovedQty(selection, line) }))
    .filter((line) => line.qty > 0);
  const movedCents = calculateTotalCents(movedLines);
  const keptCents = calculateTotalCents(lines) - movedCents;

  function findError(): SplitError | null {
    if (movedLines.length === 0) return 'nothing_moved';
    if (countUnits(movedLines) === countUnits(lines)) return 'all_moved';
    return movedCents < 0 || keptCents < 0 ? 'negative_total' : null;
  }

  return {
    movedLines: movedLines.map(({ id, qty }) => ({ lineId: id, qty })),
    movedCents,
    keptCents,
    error: findError(),
  };
}
