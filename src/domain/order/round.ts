import { MAX_QTY } from '@/domain/primitives';
import type { StockCounts } from '@/domain/snapshot';
import { copyLine, isSameItem, type Line, type ProductIndex } from './line';
import { listLineProblems, type LineProblem } from './line-problem';

export type Round = {
  /** One line per distinct item. `qty` is its units in the round, and 0 if it has none. */
  items: Line[];
  /** The time of the round's Send. Undefined if the receipt has no line to preselect. */
  orderedAtMs: number | undefined;
};

/**
 * Returns a receipt's items, with those of its latest round first. The round consists of the lines
 * of one Send that satisfy `isPreselectable` and have no negative price.
 */
export function buildRound(
  lines: readonly (Line & { orderedAt: string })[],
  isPreselectable: (line: Line) => boolean,
): Round {
  const candidates = lines.filter((line) => line.unitCents >= 0 && isPreselectable(line));
  const orderedAtMs = Math.max(...candidates.map((line) => Date.parse(line.orderedAt)));
  const roundLines = candidates.filter((line) => Date.parse(line.orderedAt) === orderedAtMs);

  const items: Line[] = [];
  for (const line of [...roundLines, ...lines.map((other) => ({ ...other, qty: 0 }))]) {
    const item = items.find((other) => isSameItem(other, line));
    if (item) item.qty = Math.min(item.qty + line.qty, MAX_QTY);
    else items.push(copyLine(line, line.id));
  }
  return { items, orderedAtMs: roundLines.length > 0 ? orderedAtMs : undefined };
}

/** `problem` is set if not even one unit of `line` can be ordered. */
export type RoundRow = { line: Line; maxQty: number; problem: LineProblem | undefined };

/**
 * Lowers the qty of each of `lines` to what can be ordered. The lines of one product share its
 * count in `availableCounts`, and earlier lines get it first.
 */
export function allocateStock(
  lines: readonly Line[],
  productsById: ProductIndex,
  availableCounts: StockCounts,
): RoundRow[] {
  const remainingCounts = { ...availableCounts };
  const rows = lines.map((line) => {
    const [problem] = listLineProblems([{ ...line, qty: 1 }], productsById, availableCounts);
    const remainingCount = remainingCounts[line.productId] ?? 0;
    const qty = problem ? 0 : Math.min(line.qty, remainingCount);
    remainingCounts[line.productId] = remainingCount - qty;
    return { line: { ...line, qty }, problem };
  });
  return rows.map(({ line, problem }) => ({
    line,
    problem,
    maxQty: problem ? 0 : line.qty + (remainingCounts[line.productId] ?? 0),
  }));
}
