import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { TableHeader } from '@/components/tables/table-header';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { planVoucher, type VoucherApplication } from '@/domain/payment/payment-reducer';
import { selectOpenPayment } from '@/state/selectors/payment-selectors';
import { Screen } from '@/ui/screen';
import { useLatchedValue } from './use-latched-value';
import { VoucherForm } from './voucher-form';

export function VoucherScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { applyVoucher } = useActions();
  const { goBack } = useAppNavigation();
  const [isApplied, setIsApplied] = useState(false);
  // The figures must not count the voucher a second time while the screen closes.
  const payment = useLatchedValue(
    useAppState((state) => selectOpenPayment(state, receiptId)),
    isApplied,
  );

  function handleApply(application: VoucherApplication) {
    if (isApplied) return;
    setIsApplied(true);
    applyVoucher(receiptId, application);
    goBack();
  }

  if (!payment) {
    return (
      <Screen>
        <TableHeader tableId={tableId} subtitle={t('common.methods.voucher')} />
        <ClosedReceipt receiptId={receiptId} />
      </Screen>
    );
  }

  const { receipt, draft, terms } = payment;
  const { guestIndex, limitCents } = planVoucher(draft, terms);
  const subtitle = t(
    draft.guestCount > 1 ? 'payment.voucher.guestSubtitle' : 'payment.voucher.subtitle',
    { amount: formatMoney(limitCents), number: guestIndex + 1 },
  );
  return (
    <Screen>
      <TableHeader tableId={tableId} subtitle={subtitle} />
      <VoucherForm receipt={receipt} availableCents={limitCents} onApply={handleApply} />
    </Screen>
  );
}
