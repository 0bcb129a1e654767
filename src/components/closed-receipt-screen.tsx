import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from './fallback-screens';
import { TableHeader } from './table-header';
import { useAppNavigation } from './use-app-navigation';

/** Replaces a screen whose receipt is no longer open. */
export function ClosedReceiptScreen({ tableId }: { tableId: string }) {
  const { t } = useTranslation();
  const { returnToRooms } = useAppNavigation();
  return (
    <FallbackScreen
      header={<TableHeader tableId={tableId} />}
      tone="warning"
      icon={RefreshCw}
      title={t('common.conflictTitle')}
      message={t('common.receiptClosed')}
      onLeave={returnToRooms}
    />
  );
}
