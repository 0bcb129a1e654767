import Sigma from 'lucide-react-native/icons/sigma';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import { PAYMENT_METHODS } from '@/domain/payment/payment';
import type { ShiftTotals } from '@/domain/shift/shift-totals';
import { useTranslate } from '@/i18n/translate-context';
import { ListCard } from '@/ui/card';
import { MoneyRow } from './money-row';

export function MethodTotals({ totals }: { totals: ShiftTotals }) {
  const t = useTranslate();
  return (
    <ListCard>
      {PAYMENT_METHODS.map((method) => (
        <MoneyRow
          key={method}
          icon={METHOD_ICONS[method]}
          title={t(`common.methods.${method}`)}
          detail={t('shift.totals.partCount', { count: totals[method].partCount })}
          {...totals[method]}
        />
      ))}
      <MoneyRow icon={Sigma} title={t('common.total')} {...totals.all} />
    </ListCard>
  );
}
