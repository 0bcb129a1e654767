import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { qualifyName, type MenuProduct } from '@/domain/catalog/menu';
import { listProductLines } from '@/domain/order/draft';
import { countUnits } from '@/domain/order/receipt';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { getCategoryTone, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TILE_MARGIN, useMinTileHeight } from './tile-layout';
import { COUNT_SIZE, TileCount, TileMarks, type TileMark } from './tile-parts';

export type TileHandlers = {
  onAdd(product: MenuProduct): void;
  onEdit(product: MenuProduct): void;
};

type ProductTileProps = TileHandlers & { product: MenuProduct; receiptId: string | undefined };

const SOLD_OUT_TONE = { background: 'transparent', foreground: 'textSecondary' } as const;

/** Subscribes to its own unsent units, so a tap renders no other tile. */
export function ProductTile({ product, receiptId = '', onAdd, onEdit }: ProductTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const minHeight = useMinTileHeight();
  const price = useFormatters().formatMoney(product.priceCents);
  const qty = useAppState((state) =>
    countUnits(listProductLines(state.localChanges.drafts[receiptId], product.id)),
  );
  const name = qualifyName(product.name, product);
  const { background, foreground } = product.active
    ? getCategoryTone(product.categoryIndex)
    : SOLD_OUT_TONE;
  const marks: TileMark[] = product.active
    ? []
    : [{ text: t('order.menu.soldOut'), color: 'textSecondary', background: 'surfaceMuted' }];
  const labelParts = [
    name,
    price,
    ...marks.map(({ text }) => text),
    qty > 0 && t('order.menu.unsentCount', { count: qty }),
  ];
  const idleBorder = product.active ? background : 'border';

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!product.active}
      style={[
        styles.tile,
        !product.active && styles.soldOut,
        {
          minHeight,
          backgroundColor: colors[background],
          borderColor: colors[qty > 0 ? 'info' : idleBorder],
        },
      ]}
      onPress={() => onAdd(product)}
      longPress={
        product.active
          ? { label: t('order.menu.edit'), onLongPress: () => onEdit(product) }
          : undefined
      }
    >
      <Text
        variant="labelStrong"
        color={foreground}
        numberOfLines={3}
        android_hyphenationFrequency="normal"
        style={styles.name}
      >
        {name}
      </Text>
      <View style={styles.details}>
        <Text variant="caption" color={foreground} style={styles.price}>
          {price}
        </Text>
        <TileMarks marks={marks} />
      </View>
      {qty > 0 && <TileCount qty={qty} style={styles.count} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    margin: TILE_MARGIN,
    padding: 6,
    paddingLeft: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 2,
  },
  soldOut: { borderStyle: 'dashed' },
  name: { paddingRight: COUNT_SIZE - spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  price: { flexGrow: 1, paddingVertical: 1, fontVariant: ['tabular-nums'] },
  count: { top: 3, right: 3 },
});
