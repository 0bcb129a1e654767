import { useState } from 'react';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { BannerSlot } from '@/components/notices/banner-slot';
import { LockBanner } from '@/components/notices/lock-banner';
import { ReceiptChangeBanner } from '@/components/notices/receipt-change-banner';
import { PaymentGate } from '@/components/payment/payment-gate';
import { TableHeader } from '@/components/tables/table-header';
import { TablePicker } from '@/components/tables/table-picker';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsBlockedByPayment } from '@/state/selectors/payment-selectors';
import { Screen } from '@/ui/screen';
import { TransferSheet } from './transfer-sheet';
import { useTransferSource } from './use-transfer-source';

export function TransferScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const source = useTransferSource(receiptId);
  const isBlocked = useAppState((state) => selectIsBlockedByPayment(state, receiptId));
  const [targetTableId, setTargetTableId] = useState<string | null>(null);

  if (!source) {
    return (
      <Screen>
        <TableHeader tableId={tableId} subtitle={t('table.move')} />
        <ClosedReceipt receiptId={receiptId} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TableHeader
        tableId={source.tableId}
        subtitle={
          isBlocked
            ? t('table.move')
            : t('table.transfer.subtitle', { amount: formatMoney(source.totalCents) })
        }
      />
      <PaymentGate receiptId={receiptId}>
        <TablePicker sourceTableId={tableId} onChoose={setTargetTableId} />
        <BannerSlot isAtBottom scope={{ receiptId }}>
          <LockBanner receiptId={receiptId} />
          {source.receipt && <ReceiptChangeBanner receipt={source.receipt} />}
        </BannerSlot>
        {targetTableId !== null && (
          <TransferSheet
            source={source}
            targetTableId={targetTableId}
            onClose={() => setTargetTableId(null)}
          />
        )}
      </PaymentGate>
    </Screen>
  );
}
