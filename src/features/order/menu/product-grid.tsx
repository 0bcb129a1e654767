import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollReset } from '@/components/use-scroll-reset';
import { listTileVariants } from '@/domain/catalog/options';
import { renderTile } from '@/features/order/tiles/render-tile';
import { GRID_PADDING, TILE_MARGIN, useColumnCount } from '@/features/order/tiles/tile-layout';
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
  tabId: string;
};

function renderHeading(name: string) {
  return (
    <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.heading}>
      {name}
    </Text>
  );
}

export function ProductGrid({ items, tabId, tileSettings }: ProductGridProps) {
  const { bottom } = useSafeAreaInsets();
  const listRef = useScrollReset<GridItem>(tabId);
  const columnCount = useColumnCount(useMenuWidth());
  const [scrolledTabId, setScrolledTabId] = useState<string | null>(null);

  function handleScrollStart() {
    Keyboard.dismiss();
    setScrolledTabId(tabId);
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      drawDistance={scrolledTabId === tabId ? SCROLLING_DRAW_DISTANCE : 0}
      keyExtractor={(item) => (isHeading(item) ? `heading ${item.id}` : item.id)}
      getItemType={(item) => (isHeading(item) ? 'heading' : listTileVariants(item).length)}
      overrideItemLayout={(itemLayout, item) => {
        itemLayout.span = isHeading(item) ? columnCount : 1;
      }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleScrollStart}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GRID_PADDING,
        paddingBottom: bottom + spacing.sm,
      }}
      renderItem={({ item }) =>
        isHeading(item) ? renderHeading(item.name) : renderTile(item, tileSettings)
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.xs, paddingTop: spacing.md, paddingLeft: spacing.xs + TILE_MARGIN },
});
