import { useAppState, useFormatters } from '@/components/providers/app-context';
import { findAllergens } from '@/domain/catalog/allergens';
import { formatAllergens } from '@/features/order/tiles/allergen-text';
import { MAX_VISIBLE_STOCK_COUNT } from '@/features/order/tiles/tile-layout';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectAvailableQty } from '@/state/selectors/menu-selectors';
import type { EditedLine, LineForm } from './use-line-form';

/** The unit price, a low stock count, and the allergens of the product and its chosen options. */
export function useLineSubtitle(line: EditedLine, form: LineForm): string {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { hasAllergens } = useAppState(selectCatalogIndex);
  const count = useAppState((state) => selectAvailableQty(state, line.productId));

  function formatPrice() {
    if (line.kind === 'sent') {
      const { unitCents, qty } = line.sentLine;
      return t('order.edit.sentUnitPrice', { amount: formatMoney(unitCents), count: qty });
    }
    if (line.hasOpenPrice) return t('order.menu.openPrice');
    return t('order.edit.unitPrice', { amount: formatMoney(form.choices.unitCents) });
  }

  function describeAllergens() {
    const options = line.product?.optionGroups.flatMap((group) => group.options) ?? [];
    const chosenOptions = options.filter(({ id }) => form.values.optionIds.includes(id));
    const { allergens, isComplete } = findAllergens([line.product ?? {}, ...chosenOptions]);
    const names = formatAllergens(t, allergens);
    if (names === '') return t(isComplete ? 'order.allergens.none' : 'order.allergens.unknown');
    return isComplete ? names : t('order.allergens.incomplete', { names });
  }

  const isLow = count > 0 && count <= MAX_VISIBLE_STOCK_COUNT;
  return [
    formatPrice(),
    isLow && t('order.menu.stockCount', { count }),
    hasAllergens && describeAllergens(),
  ]
    .filter(Boolean)
    .join(' · ');
}
