import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import type { Product } from './catalog';
import type { Line } from '@/domain/order/line';
import { counterSchema, idSchema } from '@/domain/primitives';

const FREQUENT_PRODUCT_COUNT = 12;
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

/** Returns the most ordered products in the order of `products`, so rows keep their sequence. */
export function listFrequentProducts(
  products: readonly Product[],
  history: OrderHistory,
): Product[] {
  const orderedProducts = products.filter((product) => history[product.id]);
  const ranking = orderBy(orderedProducts, [(product) => history[product.id]?.unitCount], ['desc']);
  const frequentProducts = new Set(ranking.slice(0, FREQUENT_PRODUCT_COUNT));
  return orderedProducts.filter((product) => frequentProducts.has(product));
}
