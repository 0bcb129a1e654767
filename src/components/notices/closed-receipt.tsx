import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { getClosureCause } from '@/domain/order/order';
import { EmptyState } from '@/ui/empty-state';
import { useAnnouncement } from '@/ui/use-announcement';
import { useAppState } from '@/components/providers/app-context';
import { FallbackContent } from '@/components/navigation/fallback-screens';

/** Replaces the content of a screen whose receipt is no longer open. */
export function ClosedReceipt({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const cause = useAppState((state) => getClosureCause(state.closedReceipts[receiptId]?.state));
  const message = t(`common.receiptClosed.${cause}`);
  useAnnouncement(message);
  return (
    <FallbackContent>
      <EmptyState
        tone="warning"
        icon={RefreshCw}
        title={t('common.conflictTitle')}
        message={message}
      />
    </FallbackContent>
  );
}
