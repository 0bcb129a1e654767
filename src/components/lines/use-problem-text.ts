import { match } from 'ts-pattern';
import { useFormatters } from '@/components/providers/app-context';
import type { LineProblem } from '@/domain/order/line-problem';
import { useTranslate } from '@/i18n/translate-context';

export function useProblemText() {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  /** `qty` is that of the line with `problem`. */
  return function formatProblem(problem: LineProblem, qty: number): string {
    return match(problem)
      .with({ type: 'sold_out' }, ({ soldOutQty: count }) =>
        count < qty ? t('order.line.soldOutCount', { count }) : t('order.menu.soldOut'),
      )
      .with({ type: 'options' }, ({ optionNames }) =>
        optionNames.length > 0
          ? t('order.line.optionsUnavailable', { names: optionNames.join(', ') })
          : t('order.line.optionsChanged'),
      )
      .with({ type: 'price' }, ({ previousUnitCents }) =>
        t('order.line.repriced', { amount: formatMoney(previousUnitCents) }),
      )
      .exhaustive();
  };
}
