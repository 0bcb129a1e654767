import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatters } from '@/components/app-context';
import { ClosedReceipt } from '@/components/closed-receipt';
import { ConnectionBanner } from '@/components/connection-banner';
import { LockBanner } from '@/components/lock-banner';
import { TableHeader } from '@/components/table-header';
import { useAppNavigation } from '@/components/use-app-navigation';
import { useReceiptRoute } from '@/components/use-receipt-route';
import { calculateAvailableCents, type VoucherApplication } from '@/domain/payment-draft';
import { Screen } from '@/ui/screen';
import { useFrozenValue } from './use-frozen-value';
import { VoucherForm } from './voucher-form';

export function VoucherScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { applyVoucher } = useActions();
  const { goBack } = useAppNavigation();
  const [isApplied, setIsApplied] = useState(false);
  const receipt = useAppState((state) => state.receipts[receiptId]);
  const draft = useAppState((state) => state.work.paymentDrafts[receiptId]);
  // The figures must not count the voucher a second time while the screen closes.
  const availableCents = useFrozenValue(
    calculateAvailableCents(draft, receipt?.totalCents ?? 0),
    isApplied,
  );

  function handleApply(application: VoucherApplication) {
    if (isApplied) return;
    setIsApplied(true);
    applyVoucher(receiptId, application);
    goBack();
  }

  if (!receipt) {
    return (
      <Screen>
        <TableHeader tableId={tableId} subtitle={t('common.methods.voucher')} />
        <ClosedReceipt receiptId={receiptId} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TableHeader
        tableId={tableId}
        subtitle={t('payment.voucher.subtitle', { amount: formatMoney(availableCents) })}
      />
      <ConnectionBanner />
      <LockBanner receiptId={receiptId} />
      <VoucherForm receipt={receipt} availableCents={availableCents} onApply={handleApply} />
    </Screen>
  );
}
