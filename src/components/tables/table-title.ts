import type { TFunction } from 'i18next';
import type { Table } from '@/domain/catalog/catalog';
import { isTableNumber } from '@/domain/catalog/table-name';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex, selectRoom } from '@/state/selectors/catalog-selectors';
import { useAppState } from '@/components/providers/app-context';

/** Prefixes "Table" to a table number, and appends `table.roomName`. */
export function formatTableTitle(t: TFunction, table: Table | undefined): string {
  if (!table?.name) return t('common.unknownTable');
  const { name, roomName } = table;
  const title = isTableNumber(name) ? t('common.tableTitle', { name }) : name;
  return roomName ? `${title} (${roomName})` : title;
}

/** Returns a function that formats the title of a table. Without a catalog, no table has a name. */
export function useTableTitleFormatter(): (tableId: string) => string {
  const t = useTranslate();
  const tablesById = useAppState((state) => state.catalog && selectCatalogIndex(state).tablesById);
  return (tableId) =>
    tablesById ? formatTableTitle(t, tablesById.get(tableId)) : t('common.table');
}

export function useTableTitle(tableId: string): string {
  return useTableTitleFormatter()(tableId);
}

/** Undefined until the catalog has loaded. */
export function useRoomName(tableId: string): string | undefined {
  const t = useTranslate();
  return useAppState((state) =>
    state.catalog ? (selectRoom(state, tableId)?.name ?? t('connection.otherRoom')) : undefined,
  );
}
