import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Table } from '@/domain/catalog/catalog';
import { isTableNumber } from '@/domain/catalog/table-name';
import { selectRoom, selectTable } from '@/state/selectors/catalog-selectors';
import { useAppState } from '@/components/providers/app-context';

/** Prefixes "Table" to a table number, and appends `table.roomName`. */
export function formatTableTitle(t: TFunction, table: Table | undefined): string {
  if (!table?.name) return t('common.unknownTable');
  const { name, roomName } = table;
  const title = isTableNumber(name) ? t('common.tableTitle', { name }) : name;
  return roomName ? `${title} (${roomName})` : title;
}

/** Until the catalog has loaded, no table has a name. */
export function useTableTitle(tableId: string): string {
  const { t } = useTranslation();
  const table = useAppState((state) => selectTable(state, tableId));
  const hasCatalog = useAppState((state) => state.catalog !== null);
  return hasCatalog ? formatTableTitle(t, table) : t('common.table');
}

export function useRoomName(tableId: string): string {
  const { t } = useTranslation();
  return useAppState((state) => selectRoom(state, tableId)?.name) ?? t('connection.otherRoom');
}
