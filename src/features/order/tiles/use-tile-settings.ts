import { StyleSheet } from 'react-native';
import type { Allergen } from '@/domain/catalog/allergens';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { useIsTablet } from '@/ui/theme';
import { useAllergenMark } from './use-allergen-mark';
import type { TileHandlers } from './use-tile-handlers';

const VARIANT_TEXT_HEIGHT = 32;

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
    sizeStyle: isTablet ? styles.tabletSize : styles.phoneSize,
    variantHeight: VARIANT_TEXT_HEIGHT * fontScale + (isTablet ? 22 : 8),
  };
}

const styles = StyleSheet.create({
  phoneSize: { minHeight: 74 },
  tabletSize: { minHeight: 104 },
});
