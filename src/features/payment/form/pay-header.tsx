import { useFormatters } from '@/components/providers/app-context';
import { TableHeader } from '@/components/tables/table-header';
import { useTranslate } from '@/i18n/translate-context';
import type { OpenPayment } from '@/state/selectors/payment-selectors';
import { useHeightClass } from '@/ui/use-height-class';

/** Names the amount due once the figure shows something else. */
export function PayHeader({ payment: { receipt, draft } }: { payment: OpenPayment }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const isShortWindow = useHeightClass() === 'short';

  function getSubtitle() {
    const { parts, guestCount } = draft;
    const due = t('payment.subtitle', { amount: formatMoney(receipt.totalCents) });
    if (guestCount === 1) return parts.length > 0 ? due : t('payment.title');
    return isShortWindow ? due : `${due} · ${t('payment.shares.guests', { count: guestCount })}`;
  }

  return <TableHeader tableId={receipt.tableId} subtitle={getSubtitle()} />;
}
