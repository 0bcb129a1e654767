import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { zip } from 'es-toolkit/array/zip';
import { z } from 'zod';
import type { Product } from './catalog';
import type { Line } from '@/domain/order/line';
import { counterSchema, idSchema } from '@/domain/primitives';

const RECENT_NOTE_COUNT = 4;

/** What this device has ordered, by product id. */
export const orderHistorySchema = z.record(
  idSchema,
  z.object({ unitCount: counterSchema, recentNotes: z.array(z.string()) }),
);

export type OrderHistory = z.infer<typeof orderHistorySchema>;

export function recordOrderedLines(history: OrderHistory, lines: Line[]): OrderHistory {
  const updated = { ...history };
  for (const { productId, qty, note } of lines) {
    const { unitCount, recentNotes } = updated[productId] ?? { unitCount: 0, recentNotes: [] };
    updated[productId] = {
      unitCount: unitCount + qty,
      recentNotes: note ? uniq([note, ...recentNotes]).slice(0, RECENT_NOTE_COUNT) : recentNotes,
    };
  }
  return updated;
}

/** Returns the `count` most ordered products in their given order, so tiles keep their sequence. */
function listMostOrdered<Item extends Product>(
  products: readonly Item[],
  history: OrderHistory,
  count: number,
): Item[] {
  const ranking = orderBy(products, [(product) => history[product.id]?.unitCount ?? 0], ['desc']);
  const mostOrdered = new Set(ranking.slice(0, count));
  return products.filter((product) => mostOrdered.has(product));
}

/** Omits the products that this device has never ordered. */
export function listFrequentProducts<Item extends Product>(
  products: readonly Item[],
  history: OrderHistory,
  count: number,
): Item[] {
  return listMostOrdered(
    products.filter((product) => history[product.id]),
    history,
    count,
  );
}

/**
 * For a free table. Fills up with the first product of each category, then with the second, and
 * omits negative prices.
 */
export function listStartProducts<Item extends Product>(
  products: readonly Item[],
  history: OrderHistory,
  count: number,
): Item[] {
  const candidates = products.filter((product) => product.priceCents >= 0);
  const columns = Object.values(groupBy(candidates, ({ categoryId }) => categoryId));
  const interleaved = zip(...columns).flatMap((row) =>
    row.filter((product) => product !== undefined),
  );
  const startProducts = new Set(listMostOrdered(interleaved, history, count));
  return candidates.filter((product) => startProducts.has(product));
}
