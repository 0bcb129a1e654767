import { FlashList } from '@shopify/flash-list';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollReset } from '@/components/use-scroll-reset';
import type { MenuProduct } from '@/domain/catalog/menu';
import { listTileVariants } from '@/domain/catalog/options';
import { ProductTile } from '@/features/order/tiles/product-tile';
import { TILE_MARGIN, useColumnCount } from '@/features/order/tiles/tile-layout';
import type { TileProps } from '@/features/order/tiles/use-tile';
import { spacing } from '@/ui/tokens';
import { useMenuWidth } from './use-menu-width';

/** One row of tiles. FlashList's default mounts three times as many beyond the screen. */
const DRAW_DISTANCE = 80;

type ProductGridProps = Omit<TileProps, 'product'> & {
  products: MenuProduct[];
  /** The grid scrolls to its start when this value changes. */
  filterKey: string;
};

export function ProductGrid({
  products,
  filterKey,
  receiptId,
  allergenFilter,
  onAdd,
  onEdit,
}: ProductGridProps) {
  const { bottom } = useSafeAreaInsets();
  const listRef = useScrollReset<MenuProduct>(filterKey);
  const columnCount = useColumnCount(useMenuWidth());
  return (
    <FlashList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(product) => product.id}
      getItemType={(product) => listTileVariants(product).length}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - TILE_MARGIN,
        paddingBottom: bottom + spacing.sm,
      }}
      renderItem={({ item }) => (
        <ProductTile
          product={item}
          receiptId={receiptId}
          allergenFilter={allergenFilter}
          onAdd={onAdd}
          onEdit={onEdit}
        />
      )}
    />
  );
}
