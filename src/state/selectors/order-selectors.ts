import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { weakMapMemoize } from 'reselect';
import { buildOrder, type Order } from '@/domain/order/order';
import {
  getOrderStatus,
  summarizeTable,
  type OrderStatus,
  type DeviceView,
  type TableSummary,
} from '@/domain/order/table-summary';
import type { Receipt } from '@/domain/order/receipt';
import type { AppState } from '@/state/app-state';
import { selectCatalogIndex, selectIsCounter } from './catalog-selectors';
import { selectOperation } from './status-selectors';
import { selectHasMalformedReceipt, selectIsReceiptMalformed } from './table-selectors';
import { listReceiptEdits } from './unsent-data';

// Every argument is an object or undefined, so the caches hold no key strongly.
const buildMemoizedOrder = weakMapMemoize(buildOrder);

const markMalformed = weakMapMemoize((order: Order): Order => ({
  ...order,
  status: 'malformed',
  isActive: false,
}));

const groupReceiptsByTableId = weakMapMemoize((receipts: AppState['receipts']) =>
  groupBy(Object.values(receipts), (receipt) => receipt.tableId),
);

const sortByCreationTime = weakMapMemoize((receipts: Receipt[]) =>
  sortBy(receipts, [({ createdAt }) => Date.parse(createdAt)]),
);

const summarizeMemoizedTable = weakMapMemoize(
  (
    paymentDrafts: DeviceView['paymentDrafts'],
    pairing: AppState['pairing'],
    ...orders: Order[]
  ): TableSummary => summarizeTable(orders, { deviceId: pairing.connection?.id, paymentDrafts }),
);

/** The result keeps its identity until the receipt, its local changes or the catalog change. */
export function selectOrder(state: AppState, receiptId: string): Order | null {
  const order = buildMemoizedOrder(
    selectCatalogIndex(state),
    state.receipts[receiptId] ?? state.closedReceipts[receiptId],
    state.localChanges.drafts[receiptId],
    selectOperation(state, receiptId),
    // Only a draft depends on the stock, so a stock event rebuilds no other order.
    state.localChanges.drafts[receiptId] && state.stockCounts,
  );
  return order && selectIsReceiptMalformed(state, receiptId) ? markMalformed(order) : order;
}

function selectOrders(state: AppState, receiptIds: string[]): Order[] {
  return uniq(receiptIds).flatMap((receiptId) => selectOrder(state, receiptId) ?? []);
}

/** The orders with unsent changes or a pending write. All tiles share one result for each state. */
const selectLocallyChangedOrders = weakMapMemoize((state: AppState): Order[] => {
  const receiptIds = listReceiptEdits(state.localChanges).map(({ receiptId }) => receiptId);
  return selectOrders(state, receiptIds);
});

/** The orders with unsent changes or an unknown outcome. Compare the result shallowly. */
export function selectAlertOrders(state: AppState): Order[] {
  return selectLocallyChangedOrders(state).filter(
    (order) => order.unsentUnitCount > 0 || order.operation?.status === 'unknown',
  );
}

export function selectUnsentUnitCount(state: AppState): number {
  return sumBy(selectLocallyChangedOrders(state), (order) => order.unsentUnitCount);
}

/** A table's receipts, oldest first, then its local-only orders. Compare the result shallowly. */
export function selectTableOrders(state: AppState, tableId: string): Order[] {
  const receipts = groupReceiptsByTableId(state.receipts)[tableId] ?? [];
  const localOrders = selectLocallyChangedOrders(state).filter(
    (order) => order.tableId === tableId,
  );
  return selectOrders(state, [
    ...sortByCreationTime(receipts).map(({ id }) => id),
    ...localOrders.map(({ receiptId }) => receiptId),
  ]);
}

/** False for a counter: its sales are independent, so a second receipt there is no conflict. */
export function selectIsFreeTable(state: AppState, tableId: string): boolean {
  return !selectIsCounter(state, tableId) && selectTableOrders(state, tableId).length === 0;
}

function selectDeviceView({ pairing, localChanges }: AppState): DeviceView {
  return { deviceId: pairing.connection?.id, paymentDrafts: localChanges.paymentDrafts };
}

export function selectOrderStatus(state: AppState, order: Order): OrderStatus {
  return getOrderStatus(order, selectDeviceView(state));
}

/** Compare the result shallowly. */
export function selectTableSummary(state: AppState, tableId: string): TableSummary {
  const { localChanges, pairing } = state;
  const orders = selectTableOrders(state, tableId);
  const summary = summarizeMemoizedTable(localChanges.paymentDrafts, pairing, ...orders);
  return selectHasMalformedReceipt(state, tableId) ? { ...summary, status: 'malformed' } : summary;
}
