import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatWrappingName } from '@/components/lines/name-wrapping';
import { useFormatters } from '@/components/providers/app-context';
import type { ProductOption } from '@/domain/catalog/catalog';
import {
  listChosenOptions,
  listDefaultOptionIds,
  listTileVariants,
} from '@/domain/catalog/options';
import { createLine } from '@/domain/order/line';
import { useColorStyles } from '@/ui/theme';
import { radii, spacing, textStyles } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { MarkBadge } from './mark-badge';
import { TILE_MARGIN } from './tile-layout';
import { getNameStyle, NAME_PROPS, TEXT_PROPS, TileCount } from './tile-text';
import { useTile, useUnsentQty, type TileProps } from './use-tile';

const PANEL_INSET = 3;
/** The count would cover a longer price, so it moves above it. */
const MAX_SHORT_PRICE_LENGTH = 6;
const PANEL_TEXT_PROPS = { ...TEXT_PROPS, numberOfLines: 1, adjustsFontSizeToFit: true };

type VariantButtonProps = TileProps & {
  tile: ReturnType<typeof useTile>;
  variant: ProductOption;
  isNarrow: boolean;
};

function VariantButton({ product, settings, tile, variant, isNarrow }: VariantButtonProps) {
  const { t, receiptId, variantHeight, getAllergenMark, onAdd, onEdit } = settings;
  const { formatMoney } = useFormatters();
  const { textColors, backgrounds, borders } = useColorStyles();
  const qty = useUnsentQty(receiptId, product.id, variant.id);
  const optionIds = listDefaultOptionIds(product, variant.id);
  const allergenMark = getAllergenMark([product, ...listChosenOptions(product, optionIds)]);
  const hasOwnAllergen = getAllergenMark([variant])?.tone === 'alert';
  const isSoldOut = tile.isSoldOut || !variant.active;
  const canAdd = tile.canAdd && variant.active;
  const price = product.hasOpenPrice
    ? t('order.menu.openPrice')
    : formatMoney(createLine(product.id, product, optionIds).unitCents);
  const labelParts = [
    `${tile.name} ${variant.name}`,
    price,
    variant.active ? tile.stockMark?.text : t('order.menu.soldOut'),
    allergenMark?.label ?? allergenMark?.text,
    qty > 0 && t('order.menu.unsentCount', { count: qty }),
  ];
  const isCountRaised = isNarrow || price.length > MAX_SHORT_PRICE_LENGTH;
  const idleColor = textColors[isSoldOut ? 'textSecondary' : tile.foreground];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!canAdd}
      style={styles.button}
      onPress={() => onAdd(product, variant.id)}
      longPress={
        canAdd
          ? { label: settings.editLabel, onLongPress: () => onEdit(product, variant.id) }
          : undefined
      }
    >
      <View
        style={[
          styles.panel,
          isNarrow && styles.narrowPanel,
          backgrounds[isSoldOut ? 'transparent' : 'tileInset'],
          borders[qty > 0 ? 'info' : 'transparent'],
          { height: variantHeight },
        ]}
      >
        <Text
          {...PANEL_TEXT_PROPS}
          style={[
            isNarrow ? styles.narrowVariantName : styles.variantName,
            hasOwnAllergen ? textColors.error : idleColor,
          ]}
        >
          {hasOwnAllergen ? `! ${variant.name}` : variant.name}
        </Text>
        <Text {...PANEL_TEXT_PROPS} style={[styles.detail, idleColor]}>
          {variant.active ? price : t('order.menu.soldOutShort')}
        </Text>
        {qty > 0 && (
          <TileCount
            qty={qty}
            minWidth={settings.countMinWidth}
            style={isCountRaised ? styles.raisedCount : styles.count}
          />
        )}
      </View>
    </Touchable>
  );
}

/** Each variant takes its share of the whole tile as its touch target. */
export const VariantTile = memo(function VariantTile({ product, settings }: TileProps) {
  const { isTablet, sizeStyle, variantHeight } = settings;
  const { textColors, backgrounds, borders } = useColorStyles();
  const tile = useTile(product, settings);
  const textColor = textColors[tile.foreground];
  const variants = listTileVariants(product);
  return (
    <View
      style={[
        styles.tile,
        tile.isSoldOut && [styles.soldOut, borders.border],
        sizeStyle,
        backgrounds[tile.background],
        { paddingBottom: variantHeight + 2 * PANEL_INSET },
      ]}
    >
      <View aria-hidden style={[styles.header, tile.marks.length > 0 && styles.wrapping]}>
        <Text
          {...NAME_PROPS}
          numberOfLines={settings.nameLineCount}
          style={[getNameStyle(tile.name, isTablet), styles.name, textColor]}
        >
          {formatWrappingName(tile.name)}
        </Text>
        {tile.marks.map((mark) => (
          <MarkBadge key={mark.text} mark={mark} />
        ))}
        {tile.marks.length === 0 && product.productNumber !== undefined && (
          <Text
            {...TEXT_PROPS}
            style={[styles.detail, textColor]}
          >{`#${product.productNumber}`}</Text>
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.buttons]}>
        {variants.map((variant, index) => (
          // The index as the key lets a recycled tile keep its buttons.
          <VariantButton
            key={index}
            product={product}
            settings={settings}
            tile={tile}
            variant={variant}
            isNarrow={variants.length > 2}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN, borderRadius: radii.tile },
  soldOut: { borderWidth: 2, borderStyle: 'dashed' },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: 10,
  },
  wrapping: { flexWrap: 'wrap' },
  buttons: { flexDirection: 'row', paddingHorizontal: PANEL_INSET / 2 },
  button: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: PANEL_INSET / 2,
    paddingBottom: PANEL_INSET,
  },
  panel: {
    justifyContent: 'center',
    paddingLeft: 5,
    borderRadius: radii.tile - PANEL_INSET,
    borderWidth: 2,
  },
  narrowPanel: { paddingLeft: 2 },
  name: { flexGrow: 1, flexShrink: 1 },
  variantName: { ...textStyles.captionStrong, lineHeight: 16 },
  narrowVariantName: textStyles.smallStrong,
  detail: { ...textStyles.small, fontVariant: ['tabular-nums'] },
  count: { right: 3 },
  raisedCount: { top: -14, right: -4 },
});
