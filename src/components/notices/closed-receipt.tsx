import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { selectIsReceiptMalformed } from '@/state/selectors/table-selectors';
import { selectLocalClosureCause } from '@/state/selectors/write-selectors';
import { EmptyState } from '@/ui/empty-state';
import { useAnnouncement } from '@/ui/use-announcement';
import { useAppState } from '@/components/providers/app-context';
import { FallbackContent } from '@/components/navigation/fallback-screens';
import { BannerSlot } from './banner-slot';
import { useClosureMessage } from './change-message';

/** Replaces the content of a screen whose receipt is no longer open, or is malformed. */
export function ClosedReceipt({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const isRemote = useAppState((state) => !selectLocalClosureCause(state, receiptId));
  const closureMessage = useClosureMessage(receiptId);
  const isMalformed = useAppState((state) => selectIsReceiptMalformed(state, receiptId));
  const message = isMalformed ? t('connection.malformedReceipt.message') : closureMessage;
  const closedTitle = t(isRemote ? 'common.conflictTitle' : 'order.inactive.title');
  useAnnouncement(message);
  return (
    <FallbackContent bannerSlot={<BannerSlot scope={{ receiptId }} />}>
      <EmptyState
        tone={isMalformed ? 'error' : 'warning'}
        icon={isMalformed ? TriangleAlert : RefreshCw}
        title={isMalformed ? t('connection.malformedReceipt.title') : closedTitle}
        message={message}
      />
    </FallbackContent>
  );
}
