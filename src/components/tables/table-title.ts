import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Table } from '@/domain/catalog/catalog';
import { selectRoom, selectTable } from '@/state/selectors/catalog-selectors';
import { useAppState } from '@/components/providers/app-context';

/** Prefixes "Table" to a `table.name` without a word of three letters, and appends `table.roomName`. */
export function formatTableTitle(t: TFunction, table: Table | undefined): string {
  if (!table?.name) return t('common.unknownTable');
  const { name, roomName } = table;
  const title = /\p{L}{3}/u.test(name) ? name : t('common.tableTitle', { name });
  return roomName ? `${title} (${roomName})` : title;
}

export function useTableTitle(tableId: string): string {
  const { t } = useTranslation();
  const table = useAppState((state) => selectTable(state, tableId));
  return formatTableTitle(t, table);
}

export function useRoomName(tableId: string): string {
  const { t } = useTranslation();
  return useAppState((state) => selectRoom(state, tableId)?.name) ?? t('connection.otherRoom');
}
