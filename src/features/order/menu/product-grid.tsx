import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';
import { useScrollReset } from '@/components/use-scroll-reset';
import type { MenuProduct } from '@/domain/catalog/menu';
import { listTileVariants } from '@/domain/catalog/options';
import { renderTile } from '@/features/order/tiles/render-tile';
import { TILE_MARGIN, useColumnCount } from '@/features/order/tiles/tile-layout';
import type { TileSettings } from '@/features/order/tiles/use-tile-settings';
import { spacing } from '@/ui/tokens';
import { useMenuWidth } from './use-menu-width';

/** Until the waiter scrolls, the grid mounts no tile beyond the viewport. */
const SCROLLING_DRAW_DISTANCE = 250;

type ProductGridProps = {
  tileSettings: TileSettings;
  products: MenuProduct[];
  /** The grid scrolls to its start when this value changes. */
  filterKey: string;
};

/** Most keystrokes of a word leave the results as they are, and so render no grid. */
function haveEqualTiles(previous: ProductGridProps, next: ProductGridProps): boolean {
  return previous.tileSettings === next.tileSettings && shallow(previous.products, next.products);
}

export const ProductGrid = memo(function ProductGrid({
  products,
  filterKey,
  tileSettings,
}: ProductGridProps) {
  const { bottom } = useSafeAreaInsets();
  const listRef = useScrollReset<MenuProduct>(filterKey);
  const columnCount = useColumnCount(useMenuWidth());
  const [scrolledFilterKey, setScrolledFilterKey] = useState<string | null>(null);

  function handleScrollStart() {
    Keyboard.dismiss();
    setScrolledFilterKey(filterKey);
  }

  return (
    <FlashList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      drawDistance={scrolledFilterKey === filterKey ? SCROLLING_DRAW_DISTANCE : 0}
      keyExtractor={(product) => product.id}
      getItemType={(product) => listTileVariants(product).length}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleScrollStart}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - TILE_MARGIN,
        paddingBottom: bottom + spacing.sm,
      }}
      renderItem={({ item }) => renderTile(item, tileSettings)}
    />
  );
}, haveEqualTiles);
