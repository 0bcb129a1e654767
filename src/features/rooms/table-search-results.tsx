import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import { weakMapMemoize } from 'reselect';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '@/components/providers/app-context';
import { TableGrid, type GridOptions } from '@/components/tables/table-grid';
import { formatTableTitle } from '@/components/tables/table-title';
import type { Room, Table } from '@/domain/catalog/catalog';
import { createSearch } from '@/domain/catalog/search';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOtherTables } from '@/state/selectors/table-selectors';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';

/** Builds the search index once per catalog. */
const getTableSearch = weakMapMemoize(
  (tables: Table[], roomsById: Map<string, Room>, t: TFunction, ...otherTables: Table[]) =>
    createSearch([...tables, ...otherTables], (table) => [
      table.name,
      formatTableTitle(t, table),
      roomsById.get(table.roomId)?.name ?? '',
    ]),
);

export function TableSearchResults({ query, ...gridOptions }: GridOptions & { query: string }) {
  const t = useTranslate();
  const { tables, roomsById } = useAppState(selectCatalogIndex);
  const otherTables = useAppState(useShallow(selectOtherTables));
  const matches = getTableSearch(tables, roomsById, t, ...otherTables)(query);

  if (matches.length > 0) {
    return <TableGrid showsRoomNames tables={matches} filterKey={query} {...gridOptions} />;
  }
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
