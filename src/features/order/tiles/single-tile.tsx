import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { createLine, needsEditing } from '@/domain/order/line';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TILE_MARGIN, useMinTileHeight } from './tile-layout';
import { COUNT_SIZE, MarkBadge, TileCount, TileName } from './tile-parts';
import { useTile, useUnsentQty, type TileProps } from './use-tile';

/** A product without variants on its tile. The whole tile is one button. */
export function SingleTile({ product, receiptId, allergenFilter, onAdd, onEdit }: TileProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const minHeight = useMinTileHeight();
  const { name, marks, background, foreground, isSoldOut, canAdd } = useTile(
    product,
    allergenFilter,
  );
  const qty = useUnsentQty(receiptId, product.id);
  const line = createLine(product.id, product);
  const price = product.hasOpenPrice ? t('order.menu.openPrice') : formatMoney(line.unitCents);
  const hasChoice = !product.hasOpenPrice && needsEditing(line, product);
  const number =
    marks.length === 0 && product.productNumber !== undefined && `#${product.productNumber}`;
  const labelParts = [
    name,
    price,
    number,
    ...marks.map(({ text, label }) => label ?? text),
    qty > 0 && t('order.menu.unsentCount', { count: qty }),
  ];
  const idleBorder = isSoldOut ? 'border' : background;

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!canAdd}
      style={[
        styles.tile,
        isSoldOut && styles.soldOut,
        {
          minHeight,
          backgroundColor: colors[background],
          borderColor: colors[qty > 0 ? 'info' : idleBorder],
        },
      ]}
      onPress={() => onAdd(product)}
      longPress={
        canAdd ? { label: t('order.menu.edit'), onLongPress: () => onEdit(product) } : undefined
      }
    >
      <View style={styles.name}>
        <TileName name={name} color={foreground} />
      </View>
      <View style={styles.details}>
        <Text variant="caption" color={foreground} style={styles.price}>
          {hasChoice ? `${price} ›` : price}
        </Text>
        {marks.map((mark) => (
          <MarkBadge key={mark.text} mark={mark} />
        ))}
        {number && (
          <Text variant="small" color={foreground} style={styles.number}>
            {number}
          </Text>
        )}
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
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  price: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  number: { paddingRight: 2 },
  count: { top: 3, right: 3 },
});
