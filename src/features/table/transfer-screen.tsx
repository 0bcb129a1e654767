import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState, useFormatters } from '@/components/app-context';
import { ConnectionBanner } from '@/components/connection-banner';
import { LockBanner } from '@/components/lock-banner';
import { RoomBrowser } from '@/components/room-browser';
import { TableHeader } from '@/components/table-header';
import { useAppNavigation } from '@/components/use-app-navigation';
import { useReceiptRoute } from '@/components/use-receipt-route';
import { selectTable } from '@/state/catalog-selectors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { TransferSheet } from './transfer-sheet';

export function TransferScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { returnToRooms } = useAppNavigation();
  const receipt = useAppState((state) => state.receipts[receiptId]);
  const sourceRoomId = useAppState((state) => selectTable(state, tableId)?.roomId);
  const [roomId, setRoomId] = useState(sourceRoomId);
  const [targetTableId, setTargetTableId] = useState<string | null>(null);

  if (!receipt) {
    return (
      <Screen>
        <TableHeader tableId={tableId} />
        <ScreenContent>
          <EmptyState
            icon={ReceiptText}
            title={t('table.transfer.closed.title')}
            message={t('table.transfer.closed.message')}
          />
        </ScreenContent>
        <ScreenFooter>
          <Button label={t('common.backToTables')} onPress={returnToRooms} />
        </ScreenFooter>
      </Screen>
    );
  }

  return (
    <Screen>
      <TableHeader
        tableId={tableId}
        subtitle={t('table.transfer.subtitle', { amount: formatMoney(receipt.totalCents) })}
      />
      <ConnectionBanner />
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
    </Screen>
  );
}
