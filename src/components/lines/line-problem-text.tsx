import { useTranslation } from 'react-i18next';
import { match } from 'ts-pattern';
import { useFormatters } from '@/components/providers/app-context';
import type { ChangeLine } from '@/domain/order/order';
import { Text } from '@/ui/text';

/** Says what has changed at the register since `line` was entered. */
export function LineProblemText({ line: { problem, qty } }: { line: ChangeLine }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (!problem) return null;
  const text = match(problem)
    .with({ type: 'sold_out' }, ({ soldOutQty: count }) =>
      count === qty ? t('order.menu.soldOut') : t('order.line.soldOutCount', { count }),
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
  return (
    <Text variant="captionStrong" color={problem.type === 'price' ? 'onWarningContainer' : 'error'}>
      {text}
    </Text>
  );
}
