import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollReset } from '@/components/use-scroll-reset';
import type { Product } from '@/domain/catalog/catalog';
import { Text } from '@/ui/text';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { ProductRow } from './product-row';
import { RECEIPT_PANE_WIDTH } from '@/features/order/tablet-layout';

const MIN_TILE_WIDTH = 200;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - RECEIPT_PANE_WIDTH - 2 * spacing.md;
  const tileCount = Math.floor(gridWidth / (MIN_TILE_WIDTH * Math.max(fontScale, 1)));
  return useIsTablet() ? Math.max(tileCount, 1) : 1;
}

type ProductListProps = {
  products: Product[];
  /** The list scrolls to its start when this value changes. */
  filterKey: string;
  receiptId: string;
  onEdit(target: EditTarget): void;
};

export function ProductList({ products, filterKey, receiptId, onEdit }: ProductListProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const listRef = useScrollReset<Product>(filterKey);
  const columnCount = useColumnCount();
  const isGrid = columnCount > 1;

  return (
    <FlashList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      keyExtractor={(product) => product.id}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: isGrid ? spacing.md : spacing.lg,
        paddingBottom: bottom,
      }}
      ListFooterComponent={
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('order.menu.hint')}
        </Text>
      }
      renderItem={({ item: product, index }) => (
        <ProductRow
          product={product}
          receiptId={receiptId}
          isTile={isGrid}
          isFirst={isGrid || index === 0}
          isLast={isGrid || index === products.length - 1}
          onEdit={onEdit}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.md, textAlign: 'center' },
});
