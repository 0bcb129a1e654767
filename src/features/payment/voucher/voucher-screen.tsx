import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { ConnectionBanner } from '@/components/notices/connection-banner';
import { LockBanner } from '@/components/notices/lock-banner';
import { TableHeader } from '@/components/tables/table-header';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { calculateAvailableCents, type VoucherApplication } from '@/domain/payment/payment-draft';
import { Screen } from '@/ui/screen';
import { useLatchedValue } from '@/features/payment/use-latched-value';
import { VoucherForm } from './voucher-form';

export function VoucherScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { applyVoucher } = useActions();
  const { goBack } = useAppNavigation();
  const [isApplied, setIsApplied] = useState(false);
  const receipt = useAppState((state) => state.receipts[receiptId]);
  const draft = useAppState((state) => state.localChanges.paymentDrafts[receiptId]);
  // The figures must not count the voucher a second time while the screen closes.
  const availableCents = useLatchedValue(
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
