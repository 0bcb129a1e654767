import { findAllergens, type Allergen } from '@/domain/catalog/allergens';
import type { Product } from '@/domain/catalog/catalog';
import { useTranslate } from '@/i18n/translate-context';
import { formatAllergens } from './allergen-text';
import type { Mark } from './mark-badge';

/** Returns the function that marks a product with its options, or one option, for `filter`. */
export function useAllergenMark(filter: readonly Allergen[]) {
  const t = useTranslate();
  return function getAllergenMark(components: Pick<Product, 'allergens'>[]): Mark | undefined {
    if (filter.length === 0) return undefined;
    const { allergens, isComplete } = findAllergens(components, filter);
    if (allergens.length === 0) {
      return isComplete ? undefined : { text: t('order.allergens.noData'), tone: 'surface' };
    }
    const names = formatAllergens(t, allergens);
    return { text: names, label: t('order.allergens.contains', { names }), tone: 'alert' };
  };
}
