import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { summarizeLine, type LineSummary } from '@/domain/notice';
import { listOptionIds, type Line } from '@/domain/order/line';

/** `seatNumbers` is sorted, and omits the units without a seat. */
export type DishCount = LineSummary & { seatNumbers: number[] };

/** Sums the lines that look alike on a tray: those with the same product, options and note. */
export function countDishes(lines: readonly Line[]): DishCount[] {
  const linesByDish = groupBy(lines, (line) =>
    JSON.stringify([line.productId, listOptionIds(line), line.note]),
  );
  return Object.values(linesByDish).flatMap((dishLines) => {
    const [line] = dishLines;
    if (!line) return [];
    const seatNumbers = uniq(dishLines.flatMap(({ seatNumber }) => seatNumber ?? []));
    return {
      ...summarizeLine(line),
      qty: sumBy(dishLines, ({ qty }) => qty),
      seatNumbers: seatNumbers.sort((first, second) => first - second),
    };
  });
}
