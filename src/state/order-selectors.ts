import { groupBy, sortBy, uniq } from 'es-toolkit';
import { weakMapMemoize } from 'reselect';
import { hasChanges } from '@/domain/draft';
import { buildOrder, type Order } from '@/domain/order';
import type { AppState } from './app-state';
import { selectCatalogIndex } from './catalog-selectors';
import { selectOperation } from './selectors';

// Every argument is an object or undefined, so the caches hold no key strongly.
const buildMemoizedOrder = weakMapMemoize(buildOrder);

const groupReceiptsByTableId = weakMapMemoize((receipts: AppState['receipts']) =>
  groupBy(Object.values(receipts), (receipt) => receipt.tableId),
);

/** The result keeps its identity until the receipt, its local changes or the catalog change. */
export function selectOrder(state: AppState, receiptId: string): Order | null {
  return buildMemoizedOrder(
    selectCatalogIndex(state).productsById,
    state.receipts[receiptId] ?? state.closedReceipts[receiptId],
    state.work.drafts[receiptId],
    selectOperation(state, receiptId),
  );
}

function selectOrders(state: AppState, receiptIds: string[]): Order[] {
  return uniq(receiptIds).flatMap((receiptId) => selectOrder(state, receiptId) ?? []);
}

/** The orders with unsent changes or a pending write. Compare the result shallowly. */
export function selectUnsettledOrders(state: AppState): Order[] {
  const { drafts, operations } = state.work;
  const sources = [...operations, ...Object.values(drafts).filter(hasChanges)];
  return selectOrders(
    state,
    sources.map(({ receiptId }) => receiptId),
  );
}

/** A table's receipts, oldest first, then its local-only orders. Compare the result shallowly. */
export function selectTableOrders(state: AppState, tableId: string): Order[] {
  const receipts = groupReceiptsByTableId(state.receipts)[tableId] ?? [];
  const localOrders = selectUnsettledOrders(state).filter((order) => order.tableId === tableId);
  return selectOrders(state, [
    ...sortBy(receipts, [({ createdAt }) => Date.parse(createdAt)]).map(({ id }) => id),
    ...localOrders.map(({ receiptId }) => receiptId),
  ]);
}
