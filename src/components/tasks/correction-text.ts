import { compact } from 'es-toolkit/array/compact';
import type { TFunction } from 'i18next';
import type { Draft } from '@/domain/order/draft/draft';

/** Returns one text for each change of `draft` that listChangeLines omits: discounts and the label. */
export function listCorrectionTexts(t: TFunction, draft: Draft | undefined): string[] {
  const { discounts = [], name, isTakeaway } = draft ?? {};
  return compact([
    ...discounts.map(
      (change) =>
        `${change.qty}×\u00A0${change.name} (${change.discount?.name ?? t('order.corrections.fullPrice')})`,
    ),
    name !== undefined && t(name ? 'order.corrections.name' : 'order.corrections.noName', { name }),
    isTakeaway !== undefined &&
      t(isTakeaway ? 'order.corrections.takeaway' : 'order.corrections.dineIn'),
  ]);
}
