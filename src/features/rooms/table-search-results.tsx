import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useMemo } from 'react';
import { useAppState } from '@/components/app-context';
import { TableGrid, type GridOptions } from '@/components/table-grid';
import { formatTableTitle } from '@/components/table-title';
import { createSearch } from '@/domain/search';
import { selectCatalogIndex } from '@/state/catalog-selectors';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';

export function TableSearchResults({ query, ...gridOptions }: GridOptions & { query: string }) {
  const { t } = useTranslation();
  const { tables, roomsById } = useAppState(selectCatalogIndex);
  const searchTables = useMemo(
    () =>
      createSearch(tables, (table) => [
        table.name,
        formatTableTitle(t, table),
        roomsById.get(table.roomId)?.name ?? '',
      ]),
    [roomsById, t, tables],
  );
  const matches = searchTables(query);

  if (matches.length > 0) return <TableGrid showsRoomNames tables={matches} {...gridOptions} />;
  return (
    <ScreenContent>
      <EmptyState
        icon={SearchX}
        title={t('rooms.noMatch.title')}
        message={t('rooms.noMatch.message', { query: query.trim() })}
      />
    </ScreenContent>
  );
}
