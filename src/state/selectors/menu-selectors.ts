import { clamp } from 'es-toolkit/math/clamp';
import { isValidSelection } from '@/domain/catalog/options';
import { listProductLines } from '@/domain/order/draft/additions';
import { copyLine, listOptionIds, priceLine, type Line } from '@/domain/order/line';
import { getHighestSeatNumber, hasLines, type Order } from '@/domain/order/order';
import { countUnits } from '@/domain/order/receipt';
import { buildRound, type Round } from '@/domain/order/round';
import { MAX_QTY } from '@/domain/primitives';
import type { AppState } from '@/state/app-state';
import { selectCatalogIndex, selectHasCapability, selectProduct } from './catalog-selectors';
import { selectOrder } from './order-selectors';
import { selectCanCheckOut } from './status-selectors';

/** Counts the units of all drafts and pending writes that the stock count does not include yet. */
function selectUnbookedQty({ localChanges, receipts }: AppState, productId: string): number {
  const pendingLines = localChanges.operations.flatMap((operation) =>
    operation.kind === 'lines'
      ? listProductLines(operation.payload, productId).filter(
          (line) => !receipts[operation.receiptId]?.lines.some(({ id }) => id === line.id),
        )
      : [],
  );
  const drafts = Object.values(localChanges.drafts);
  return countUnits([
    ...pendingLines,
    ...drafts.flatMap((draft) => listProductLines(draft, productId)),
  ]);
}

/** Returns how many more units of the product this device can add, up to MAX_QTY. */
export function selectAvailableQty(state: AppState, productId: string): number {
  if (!selectProduct(state, productId)?.active) return 0;
  const stockCount = state.stockCounts[productId];
  if (typeof stockCount !== 'number') return MAX_QTY;
  return clamp(stockCount - selectUnbookedQty(state, productId), 0, MAX_QTY);
}

export function selectHasValidOptions(state: AppState, line: Line): boolean {
  const product = selectProduct(state, line.productId);
  return product !== undefined && isValidSelection(product, listOptionIds(line));
}

/** Returns how many more units with the options of `line` this device can add. */
export function selectRepeatableQty(state: AppState, line: Line): number {
  return selectHasValidOptions(state, line) ? selectAvailableQty(state, line.productId) : 0;
}

/** Returns what Repeat offers: the drinks, or every item if no category has a kind. */
export function selectRound(state: AppState, order: Order): Round {
  const { productsById, categories } = selectCatalogIndex(state);
  const hasKinds = categories.some(({ kind }) => kind !== undefined);
  const lines = order.sentLines.map((line) => ({
    ...priceLine(copyLine(line, line.id), productsById),
    orderedAt: line.orderedAt,
  }));
  return buildRound(
    lines,
    ({ productId }) => !hasKinds || productsById.get(productId)?.category.kind === 'drink',
  );
}

/** Returns 0 if no line of the receipt has a seat, or if the register lacks the capability `seats`. */
export function selectHighestSeatNumber(state: AppState, receiptId: string): number {
  const order = selectOrder(state, receiptId);
  return order && selectHasCapability(state, 'seats') ? getHighestSeatNumber(order) : 0;
}

/** True if Split and Pay can start, and can send the draft first without an explicit Send. */
export function selectCanSendAndCheckOut(state: AppState, receiptId: string): boolean {
  const order = selectOrder(state, receiptId);
  if (!order || !hasLines(order) || order.isAutoSendDisabled) return false;
  return selectCanCheckOut(state, receiptId);
}
