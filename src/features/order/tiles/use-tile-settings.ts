import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Allergen } from '@/domain/catalog/allergens';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { useIsTablet } from '@/ui/theme';
import { TILE_MARGIN } from './tile-layout';
import { COUNT_SIZE, MAX_COUNT_FONT_SCALE } from './tile-text';
import { useAllergenMark } from './use-allergen-mark';
import type { TileHandlers } from './use-tile-handlers';

const VARIANT_TEXT_HEIGHT = 32;
const MIN_HEIGHTS = { phone: 74, tablet: 104 };

export type TileSettings = ReturnType<typeof useTileSettings>;

/**
 * What all tiles of a grid share, so that no tile subscribes to the language or the window itself.
 * `receiptId` is null on a free table before the first press.
 */
export function useTileSettings(
  receiptId: string | null,
  allergenFilter: readonly Allergen[],
  { onAdd, onEdit }: TileHandlers,
) {
  const t = useTranslate();
  const isTablet = useIsTablet();
  const fontScale = useFontScale();
  const getAllergenMark = useAllergenMark(allergenFilter);
  return {
    receiptId,
    t,
    editLabel: t('order.menu.edit'),
    isTablet,
    getAllergenMark,
    onAdd,
    onEdit,
    nameLineCount: isTablet ? 4 : 3,
    sizeStyle: (isTablet ? styles.tabletSize : styles.phoneSize) as StyleProp<ViewStyle>,
    minRowHeight: MIN_HEIGHTS[isTablet ? 'tablet' : 'phone'] + 2 * TILE_MARGIN,
    countMinWidth: COUNT_SIZE * Math.min(fontScale, MAX_COUNT_FONT_SCALE),
    variantHeight: VARIANT_TEXT_HEIGHT * fontScale + (isTablet ? 22 : 8),
  };
}

const styles = StyleSheet.create({
  phoneSize: { minHeight: MIN_HEIGHTS.phone },
  tabletSize: { minHeight: MIN_HEIGHTS.tablet },
});
