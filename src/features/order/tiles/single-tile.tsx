import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { formatWrappingName } from '@/components/lines/name-wrapping';
import { useFormatters } from '@/components/providers/app-context';
import { createLine, needsEditing } from '@/domain/order/line';
import { useColorStyles } from '@/ui/theme';
import { radii, spacing, textStyles } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { MarkBadge } from './mark-badge';
import { TILE_MARGIN } from './tile-layout';
import { COUNT_SIZE, getNameStyle, NAME_PROPS, TEXT_PROPS, TileCount } from './tile-text';
import { useTile, useUnsentQty, type TileProps } from './use-tile';

/** A product without variants on its tile. The whole tile is one button. */
export const SingleTile = memo(function SingleTile({ product, settings }: TileProps) {
  const { t, receiptId, isTablet, sizeStyle, onAdd, onEdit } = settings;
  const { formatMoney } = useFormatters();
  const { textColors, backgrounds, borders } = useColorStyles();
  const { name, marks, background, foreground, isSoldOut, canAdd } = useTile(product, settings);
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
  const textColor = textColors[foreground];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!canAdd}
      style={[
        styles.tile,
        isSoldOut && styles.soldOut,
        sizeStyle,
        backgrounds[background],
        borders[qty > 0 ? 'info' : idleBorder],
      ]}
      onPress={() => onAdd(product)}
      longPress={
        canAdd ? { label: settings.editLabel, onLongPress: () => onEdit(product) } : undefined
      }
    >
      <Text
        {...NAME_PROPS}
        numberOfLines={settings.nameLineCount}
        style={[getNameStyle(name, isTablet), styles.name, textColor]}
      >
        {formatWrappingName(name)}
      </Text>
      <Text {...TEXT_PROPS} style={[styles.price, textColor]}>
        {hasChoice ? `${price} ›` : price}
      </Text>
      {marks.map((mark) => (
        <MarkBadge key={mark.text} mark={mark} />
      ))}
      {number && (
        <Text {...TEXT_PROPS} style={[styles.number, textColor]}>
          {number}
        </Text>
      )}
      {qty > 0 && <TileCount qty={qty} minWidth={settings.countMinWidth} style={styles.count} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.xs,
    margin: TILE_MARGIN,
    padding: 6,
    paddingLeft: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 2,
  },
  soldOut: { borderStyle: 'dashed' },
  name: { width: '100%', paddingRight: COUNT_SIZE - 2 },
  price: { ...textStyles.caption, flexGrow: 1, fontVariant: ['tabular-nums'] },
  number: { ...textStyles.small, paddingRight: 2 },
  count: { top: 3, right: 3 },
});
