import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';
import { useScrollReset } from '@/components/use-scroll-reset';
import { listTileVariants } from '@/domain/catalog/options';
import { renderTile } from '@/features/order/tiles/render-tile';
import { TILE_MARGIN, useColumnCount } from '@/features/order/tiles/tile-layout';
import type { TileSettings } from '@/features/order/tiles/use-tile-settings';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { isHeading, type GridItem } from './grid-items';
import { useMenuWidth } from './use-menu-width';

/** Until the waiter scrolls, the grid mounts no tile beyond the viewport. */
const SCROLLING_DRAW_DISTANCE = 250;

type ProductGridProps = {
  tileSettings: TileSettings;
  items: GridItem[];
  /** The grid scrolls to its start when this value changes. */
  filterKey: string;
};

/** Most keystrokes of a word leave the results as they are, and so render no grid. */
function haveEqualTiles(previous: ProductGridProps, next: ProductGridProps): boolean {
  return previous.tileSettings === next.tileSettings && shallow(previous.items, next.items);
}

function renderHeading(name: string) {
  return (
    <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.heading}>
      {name}
    </Text>
  );
}

export const ProductGrid = memo(function ProductGrid({
  items,
  filterKey,
  tileSettings,
}: ProductGridProps) {
  const { bottom } = useSafeAreaInsets();
  const listRef = useScrollReset<GridItem>(filterKey);
  const columnCount = useColumnCount(useMenuWidth());
  const [scrolledFilterKey, setScrolledFilterKey] = useState<string | null>(null);

  function handleScrollStart() {
    Keyboard.dismiss();
    setScrolledFilterKey(filterKey);
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      drawDistance={scrolledFilterKey === filterKey ? SCROLLING_DRAW_DISTANCE : 0}
      keyExtractor={(item) => (isHeading(item) ? `heading ${item.id}` : item.id)}
      getItemType={(item) => (isHeading(item) ? 'heading' : listTileVariants(item).length)}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isHeading(item) ? columnCount : 1;
      }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleScrollStart}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - TILE_MARGIN,
        paddingBottom: bottom + spacing.sm,
      }}
      renderItem={({ item }) =>
        isHeading(item) ? renderHeading(item.name) : renderTile(item, tileSettings)
      }
    />
  );
}, haveEqualTiles);

const styles = StyleSheet.create({
  heading: { padding: spacing.xs, paddingTop: spacing.md, paddingLeft: spacing.xs + TILE_MARGIN },
});
