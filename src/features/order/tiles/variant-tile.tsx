import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { findAllergens } from '@/domain/catalog/allergens';
import type { ProductOption } from '@/domain/catalog/catalog';
import {
  listChosenOptions,
  listDefaultOptionIds,
  listTileVariants,
} from '@/domain/catalog/options';
import { createLine } from '@/domain/order/line';
import { Amount, Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { maxFontScales, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TILE_MARGIN, useMinTileHeight } from './tile-layout';
import { MarkBadge, TileCount, TileName } from './tile-parts';
import { useAllergenMark } from './use-allergen-mark';
import { useTile, useUnsentQty, type TileProps } from './use-tile';

const PANEL_INSET = 3;
const PANEL_TEXT_HEIGHT = 32;

type VariantButtonProps = TileProps & {
  tile: ReturnType<typeof useTile>;
  variant: ProductOption;
  panelHeight: number;
  isNarrow: boolean;
};

function VariantButton({
  product,
  receiptId,
  allergenFilter,
  tile,
  variant,
  panelHeight,
  isNarrow,
  onAdd,
  onEdit,
}: VariantButtonProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const qty = useUnsentQty(receiptId, product.id, variant.id);
  const optionIds = listDefaultOptionIds(product, variant.id);
  const allergenMark = useAllergenMark(allergenFilter)([
    product,
    ...listChosenOptions(product, optionIds),
  ]);
  const hasOwnAllergen = findAllergens([variant], allergenFilter).allergens.length > 0;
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
  const idleColor = isSoldOut ? 'textSecondary' : tile.foreground;

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={!canAdd}
      style={styles.button}
      onPress={() => onAdd(product, variant.id)}
      longPress={
        canAdd
          ? { label: t('order.menu.edit'), onLongPress: () => onEdit(product, variant.id) }
          : undefined
      }
    >
      <View
        style={[
          styles.panel,
          isNarrow && styles.narrowPanel,
          {
            height: panelHeight,
            backgroundColor: colors[isSoldOut ? 'transparent' : 'tileInset'],
            borderColor: colors[qty > 0 ? 'info' : 'transparent'],
          },
        ]}
      >
        <Amount
          variant={isNarrow ? 'smallStrong' : 'captionStrong'}
          color={hasOwnAllergen ? 'error' : idleColor}
          style={styles.panelText}
        >
          {hasOwnAllergen ? `! ${variant.name}` : variant.name}
        </Amount>
        <Amount variant="small" color={idleColor}>
          {variant.active ? price : t('order.menu.soldOutShort')}
        </Amount>
        {qty > 0 && <TileCount qty={qty} style={isNarrow ? styles.narrowCount : styles.count} />}
      </View>
    </Touchable>
  );
}

/** Each variant takes its share of the whole tile as its touch target. */
export function VariantTile(props: TileProps) {
  const { product, allergenFilter } = props;
  const colors = useColors();
  const minHeight = useMinTileHeight();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.text);
  const panelHeight = PANEL_TEXT_HEIGHT * fontScale + (useIsTablet() ? 22 : 8);
  const tile = useTile(product, allergenFilter);
  const variants = listTileVariants(product);
  return (
    <View
      style={[
        styles.tile,
        tile.isSoldOut && [styles.soldOut, { borderColor: colors.border }],
        {
          minHeight,
          paddingBottom: panelHeight + 2 * PANEL_INSET,
          backgroundColor: colors[tile.background],
        },
      ]}
    >
      <View aria-hidden style={[styles.header, tile.marks.length > 0 && styles.wrapping]}>
        <TileName name={tile.name} color={tile.foreground} />
        {tile.marks.map((mark) => (
          <MarkBadge key={mark.text} mark={mark} />
        ))}
        {tile.marks.length === 0 && product.productNumber !== undefined && (
          <Text variant="small" color={tile.foreground}>{`#${product.productNumber}`}</Text>
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.buttons]}>
        {variants.map((variant, index) => (
          // The index as the key lets a recycled tile keep its buttons.
          <VariantButton
            key={index}
            {...props}
            tile={tile}
            variant={variant}
            panelHeight={panelHeight}
            isNarrow={variants.length > 2}
          />
        ))}
      </View>
    </View>
  );
}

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
  panelText: { lineHeight: 16 },
  count: { right: 3 },
  narrowCount: { top: -14, right: -4 },
});
