import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ReceiptLine } from '@/domain/order/receipt';
import type { StockCounts } from '@/domain/snapshot';
import { publishEvent } from '@dev/fake-register/events';
import { createSoldOutMessage } from '@dev/fake-register/messages';
import type { RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';
import { createStockMessage } from './messages';

/** Returns the counts after a write. A voided unit returns to the stock only if it was held. */
export function calculateStockCounts(
  state: RegisterState,
  addedLines: ReceiptLine[],
  voidedLines: ReceiptLine[],
): StockCounts {
  const counts = new Map(Object.entries(state.stockCounts));
  for (const { productId, qty, kitchenStatus } of voidedLines) {
    const count = counts.get(productId);
    if (count !== undefined && kitchenStatus === 'held') counts.set(productId, count + qty);
  }
  for (const { id, productId, name, qty } of addedLines) {
    const count = counts.get(productId);
    if (count === undefined) continue;
    if (qty > count) {
      const message = count === 0 ? createSoldOutMessage(name) : createStockMessage(name, count);
      throw createRefusal('product_unavailable', message, { lineId: id });
    }
    counts.set(productId, count - qty);
  }
  return Object.fromEntries(counts);
}

export function saveStockCounts(state: RegisterState, stockCounts: StockCounts): void {
  if (isEqual(stockCounts, state.stockCounts)) return;
  state.stockCounts = stockCounts;
  state.sequenceNumber += 1;
  publishEvent(state, { type: 'stock.updated', stockCounts, sequenceNumber: state.sequenceNumber });
}

/** A `count` of null makes the product unlimited. */
export function setStockCount(state: RegisterState, productId: string, count: number | null): void {
  const counts = new Map(Object.entries(state.stockCounts));
  if (count === null) counts.delete(productId);
  else counts.set(productId, count);
  saveStockCounts(state, Object.fromEntries(counts));
}
