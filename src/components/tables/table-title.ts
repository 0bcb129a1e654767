import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Table } from '@/domain/catalog/catalog';
import { selectRoom, selectTable } from '@/state/selectors/catalog-selectors';
import { useAppState } from '@/components/providers/app-context';

/** A number or short code gets the word "Table". A name with a word of its own stays as it is. */
export function formatTableTitle(t: TFunction, table: Table | undefined): string {
  if (!table?.name) return t('common.unknownTable');
  return /\p{L}{3}/u.test(table.name) ? table.name : t('common.tableTitle', { name: table.name });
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
