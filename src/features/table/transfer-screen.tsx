import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { ConnectionBanner } from '@/components/notices/connection-banner';
import { LockBanner } from '@/components/notices/lock-banner';
import { PaymentGate } from '@/components/payment/payment-gate';
import { RoomBrowser } from '@/components/tables/room-browser';
import { TableHeader } from '@/components/tables/table-header';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { useCheckoutReceipt } from '@/components/navigation/use-checkout-receipt';
import { selectTable } from '@/state/selectors/catalog-selectors';
import { Screen } from '@/ui/screen';
import { TransferSheet } from './transfer-sheet';

export function TransferScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { receipt } = useCheckoutReceipt(receiptId, 'transfer');
  const sourceRoomId = useAppState((state) => selectTable(state, tableId)?.roomId);
  const [roomId, setRoomId] = useState(sourceRoomId);
  const [targetTableId, setTargetTableId] = useState<string | null>(null);

  if (!receipt) {
    return (
      <Screen>
        <TableHeader tableId={tableId} />
        <ClosedReceipt receiptId={receiptId} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TableHeader
        tableId={receipt.tableId}
        subtitle={t('table.transfer.subtitle', { amount: formatMoney(receipt.totalCents) })}
      />
      <ConnectionBanner />
      <PaymentGate receiptId={receiptId}>
        <LockBanner receiptId={receiptId} />
        <RoomBrowser
          roomId={roomId}
          onSelectRoom={setRoomId}
          onPress={({ id }) => setTargetTableId(id)}
        />
        {targetTableId !== null && (
          <TransferSheet
            receipt={receipt}
            targetTableId={targetTableId}
            onClose={() => setTargetTableId(null)}
          />
        )}
      </PaymentGate>
    </Screen>
  );
}
