import { useTranslation } from 'react-i18next';
import { useAppState } from '@/components/app-context';
import { ClosedReceipt } from '@/components/closed-receipt';
import { ConnectionBanner } from '@/components/connection-banner';
import { TableHeader } from '@/components/table-header';
import { useReceiptRoute } from '@/components/use-receipt-route';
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
