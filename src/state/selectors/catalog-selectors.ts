import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { weakMapMemoize } from 'reselect';
import type { Capability, Catalog, Product, Table } from '@/domain/catalog/catalog';
import type { AppState } from '@/state/app-state';

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

const buildCatalogIndex = weakMapMemoize((catalog: Catalog | null) => {
  const rooms = sortBy(catalog?.rooms ?? [], ['sort']);
  const categories = sortBy(catalog?.categories ?? [], ['sort']);
  const tablesByRoomId = groupBy(catalog?.tables ?? [], (table) => table.roomId);
  const productsByCategoryId = groupBy(catalog?.products ?? [], (product) => product.categoryId);
  return {
    rooms,
    categories,
    /** All tables, room by room. */
    tables: rooms.flatMap((room) => tablesByRoomId[room.id] ?? []),
    /** All products in menu order. */
    products: categories.flatMap((category) => productsByCategoryId[category.id] ?? []),
    tablesByRoomId,
    productsByCategoryId,
    roomsById: indexById(rooms),
    tablesById: indexById(catalog?.tables ?? []),
    productsById: indexById(catalog?.products ?? []),
  };
});

/** The result keeps its identity until the catalog changes. It is empty before the first load. */
export function selectCatalogIndex(state: AppState) {
  return buildCatalogIndex(state.catalog);
}

export function selectTable(state: AppState, tableId: string): Table | undefined {
  return selectCatalogIndex(state).tablesById.get(tableId);
}

export function selectProduct(state: AppState, productId: string): Product | undefined {
  return selectCatalogIndex(state).productsById.get(productId);
}

export function selectHasCapability(state: AppState, capability: Capability): boolean {
  return state.catalog?.capabilities.includes(capability) ?? false;
}
