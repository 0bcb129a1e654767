import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';
import { weakMapMemoize } from 'reselect';
import type { Capability, Catalog, RecordCounts, Room, Table } from '@/domain/catalog/catalog';
import { buildMenu, type MenuProduct } from '@/domain/catalog/menu';
import { qualifyTables } from '@/domain/catalog/table-name';
import type { AppState } from '@/state/app-state';

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

const buildCatalogIndex = weakMapMemoize((catalog: Catalog | null) => {
  const rooms = sortBy(catalog?.rooms ?? [], ['sort']);
  const roomsById = indexById(rooms);
  const deletedTables = catalog?.deletedTables ?? [];
  const knownTables = qualifyTables([...deletedTables, ...(catalog?.tables ?? [])], roomsById);
  const tablesByRoomId = groupBy(knownTables.slice(deletedTables.length), (table) => table.roomId);
  const tables = rooms.flatMap((room) => tablesByRoomId[room.id] ?? []);
  return {
    ...buildMenu(catalog),
    rooms,
    /** All tables, room by room. */
    tables,
    tablesByRoomId,
    roomsById,
    roomsByTableId: new Map(tables.map(({ id, roomId }) => [id, roomsById.get(roomId)])),
    /** Includes the tables that no room shows. */
    tablesById: indexById(knownTables),
    counterTable: tables.find(({ kind }) => kind === 'counter'),
    /** Empty without the capability `discounts`. */
    discounts: catalog?.capabilities.includes('discounts') ? catalog.discounts : [],
    voidReasons: catalog?.voidReasons ?? [],
  };
});

/** The result keeps its identity until the catalog changes. It is empty before the first load. */
export function selectCatalogIndex(state: AppState) {
  return buildCatalogIndex(state.catalog);
}

export function selectTable(state: AppState, tableId: string): Table | undefined {
  return selectCatalogIndex(state).tablesById.get(tableId);
}

export function selectIsCounter(state: AppState, tableId: string): boolean {
  return selectTable(state, tableId)?.kind === 'counter';
}

/** Returns the room that shows the table, or undefined if the table or its room is deleted. */
export function selectRoom(state: AppState, tableId: string): Room | undefined {
  return selectCatalogIndex(state).roomsByTableId.get(tableId);
}

export function selectProduct(state: AppState, productId: string): MenuProduct | undefined {
  return selectCatalogIndex(state).productsById.get(productId);
}

export function selectHasCapability(state: AppState, capability: Capability): boolean {
  return state.catalog?.capabilities.includes(capability) ?? false;
}

const countOmittedRecords = weakMapMemoize((catalog: Catalog): RecordCounts | null => {
  const { tables, products } = buildCatalogIndex(catalog);
  const malformed = catalog.malformedCounts ?? { rooms: 0, tables: 0, categories: 0, products: 0 };
  const counts = {
    ...malformed,
    tables: malformed.tables + catalog.tables.length - tables.length,
    products: malformed.products + catalog.products.length - products.length,
  };
  return sum(Object.values(counts)) > 0 ? counts : null;
});

/**
 * Counts the catalog records that the app leaves out: the malformed ones, and the tables and
 * products whose room or category is missing. Returns null if there is none.
 */
export function selectOmittedRecordCounts({ catalog }: AppState): RecordCounts | null {
  return catalog && countOmittedRecords(catalog);
}
