import { isValidSelection, listChosenOptions } from '@/domain/catalog/options';
import type { StockCounts } from '@/domain/snapshot';
import { listOptionIds, priceLine, type Line, type ProductIndex } from './line';

/** What has changed at the register since an unsent line was entered. */
export type LineProblem =
  | { type: 'sold_out'; soldOutQty: number }
  /** `optionNames` are no longer available. It is empty if a group's limits have changed. */
  | { type: 'options'; optionNames: string[] }
  | { type: 'price'; previousUnitCents: number };

function findProblem(
  line: Line,
  productsById: ProductIndex,
  stockCount: number,
): LineProblem | undefined {
  // productsById is empty until the catalog has loaded.
  if (productsById.size === 0) return undefined;
  const product = productsById.get(line.productId);
  if (!product?.active) return { type: 'sold_out', soldOutQty: line.qty };
  const optionIds = listOptionIds(line);
  if (!isValidSelection(product, optionIds)) {
    const availableIds = listChosenOptions(product, optionIds).map(({ id }) => id);
    const unavailable = line.options?.filter(({ id }) => !availableIds.includes(id)) ?? [];
    return { type: 'options', optionNames: unavailable.map(({ name }) => name) };
  }
  if (line.qty > stockCount) return { type: 'sold_out', soldOutQty: line.qty - stockCount };
  const isRepriced = priceLine(line, productsById).unitCents !== line.unitCents;
  return isRepriced ? { type: 'price', previousUnitCents: line.unitCents } : undefined;
}

/** Returns the problem of each of `lines`, by index. Earlier lines get the stock first. */
export function listLineProblems(
  lines: readonly Line[],
  productsById: ProductIndex,
  stockCounts: StockCounts,
): (LineProblem | undefined)[] {
  const remainingCounts = new Map(Object.entries(stockCounts));
  return lines.map((line) => {
    const stockCount = remainingCounts.get(line.productId) ?? Infinity;
    const problem = findProblem(line, productsById, stockCount);
    if (problem?.type !== 'options') {
      remainingCounts.set(line.productId, Math.max(stockCount - line.qty, 0));
    }
    return problem;
  });
}
