import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '@/components/providers/app-context';
import { useScrollReset } from '@/components/use-scroll-reset';
import type { Table } from '@/domain/catalog/catalog';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { useFontScale } from '@/ui/font-scale';
import { useHasTablePane, useIsTablet } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import { TableTile, type TileHandlers } from './table-tile';

const MIN_CELL_WIDTH = { phone: 110, tablet: 150 };
/** A cell grows by this share of the font scale: its padding is fixed, and its captions wrap. */
const CELL_GROWTH_RATIO = 0.5;
/** About two rows. */
const DRAW_DISTANCE = 220;

export function useGridColumnCount(): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isTablet = useIsTablet();
  const cellScale = 1 + Math.max(fontScale - 1, 0) * CELL_GROWTH_RATIO;
  const cellWidth = MIN_CELL_WIDTH[isTablet ? 'tablet' : 'phone'] * cellScale;
  const paneWidth = useHasTablePane() ? sizes.tablePane : 0;
  const gridWidth = width - (isTablet ? sizes.rail : 0) - paneWidth - 2 * spacing.md;
  return Math.max(Math.floor(gridWidth / cellWidth), 1);
}

export type GridOptions = TileHandlers & {
  /** The height of the content that floats over the end of the grid. */
  overlayHeight?: number;
  selectedTableId?: string;
};

type TableGridProps = GridOptions & {
  tables: Table[];
  /** The grid scrolls to its start when this value changes. */
  filterKey: string;
  showsRoomNames?: boolean;
};

export function TableGrid({
  tables,
  filterKey,
  showsRoomNames = false,
  overlayHeight = 0,
  selectedTableId,
  onPress,
  onLongPress,
}: TableGridProps) {
  const { bottom } = useSafeAreaInsets();
  const t = useTranslate();
  const { roomsByTableId } = useAppState(selectCatalogIndex);
  const columnCount = useGridColumnCount();
  const listRef = useScrollReset<Table>(filterKey);
  return (
    <FlashList
      ref={listRef}
      data={tables}
      numColumns={columnCount}
      keyExtractor={(table) => table.id}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.md,
        paddingBottom: Math.max(overlayHeight, bottom) + spacing.md,
      }}
      renderItem={({ item: table }) => (
        <TableTile
          table={table}
          isSelected={table.id === selectedTableId}
          roomName={
            showsRoomNames
              ? (roomsByTableId.get(table.id)?.name ?? t('connection.otherRoom'))
              : undefined
          }
          onPress={onPress}
          onLongPress={onLongPress}
        />
      )}
    />
  );
}
