import { useTranslation } from 'react-i18next';
import { useAppState } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { ConnectionBanner } from '@/components/notices/connection-banner';
import { TableHeader } from '@/components/tables/table-header';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { Screen } from '@/ui/screen';
import { SplitEditor } from './split-editor';

export function SplitScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const receipt = useAppState((state) => state.receipts[receiptId]);
  return (
    <Screen>
      <TableHeader tableId={tableId} subtitle={t('split.subtitle')} />
      <ConnectionBanner />
      {receipt ? <SplitEditor currentReceipt={receipt} /> : <ClosedReceipt receiptId={receiptId} />}
    </Screen>
  );
}
