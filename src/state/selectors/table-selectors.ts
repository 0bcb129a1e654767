import { uniq } from 'es-toolkit/array/uniq';
import { weakMapMemoize } from 'reselect';
import type { Table } from '@/domain/catalog/catalog';
import type { MalformedReceipt } from '@/domain/snapshot';
import type { AppState } from '@/state/app-state';
import { selectCatalogIndex, selectRoom, selectTable } from './catalog-selectors';
import { listReceiptEdits } from './unsent-data';

/** The placeholder tableId of a malformed receipt whose tableId is unreadable. */
const UNKNOWN_TABLE_ID = 'tableside:unknown-table';

function getTableId({ tableId }: MalformedReceipt): string {
  return tableId ?? UNKNOWN_TABLE_ID;
}

const listReceiptTableIds = weakMapMemoize(
  (receipts: AppState['receipts'], malformedReceipts: MalformedReceipt[]) =>
    new Set([
      ...Object.values(receipts).map(({ tableId }) => tableId),
      ...malformedReceipts.filter(({ isActive }) => isActive).map(getTableId),
    ]),
);

/** True if the register has this receipt open, but sends it in a form that the app cannot read. */
export function selectIsReceiptMalformed(state: AppState, receiptId: string): boolean {
  return state.malformedReceipts.some(({ id, isActive }) => isActive && id === receiptId);
}

export function selectMalformedTableIds(state: AppState): string[] {
  return uniq(state.malformedReceipts.filter(({ isActive }) => isActive).map(getTableId));
}

export function selectHasMalformedReceipt(state: AppState, tableId: string): boolean {
  return state.malformedReceipts.some(
    (receipt) => receipt.isActive && getTableId(receipt) === tableId,
  );
}

export function selectOccupiedTableCount(state: AppState, roomId: string): number {
  const tableIds = listReceiptTableIds(state.receipts, state.malformedReceipts);
  const tables = selectCatalogIndex(state).tablesByRoomId[roomId] ?? [];
  return tables.filter(({ id }) => tableIds.has(id)).length;
}

/** The tables with an open receipt, unsent changes or a pending write. */
export function selectUsedTableIds(state: AppState): string[] {
  return uniq([
    ...listReceiptTableIds(state.receipts, state.malformedReceipts),
    ...listReceiptEdits(state.localChanges).map(({ tableId }) => tableId),
  ]);
}

const createUnknownTable = weakMapMemoize((id: string): Table => ({ id, roomId: '', name: '' }));

/**
 * The used tables that no room shows, because the table or its room is deleted or malformed. `name`
 * is empty if no catalog on this device has had it. Compare the result shallowly.
 */
export function selectOtherTables(state: AppState): Table[] {
  return selectUsedTableIds(state)
    .filter((tableId) => !selectRoom(state, tableId))
    .sort()
    .map((tableId) => selectTable(state, tableId) ?? createUnknownTable(tableId));
}
