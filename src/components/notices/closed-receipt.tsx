import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { selectHasSnapshot } from '@/state/selectors/status-selectors';
import { selectIsReceiptMalformed } from '@/state/selectors/table-selectors';
import { selectLocalClosureCause } from '@/state/selectors/write-selectors';
import { EmptyState } from '@/ui/empty-state';
import { useAnnouncement } from '@/ui/use-announcement';
import { useAppState } from '@/components/providers/app-context';
import { FallbackContent } from '@/components/navigation/fallback-screens';
import { BannerSlot } from './banner-slot';
import { useClosureMessage } from './change-message';

function selectTitleKey(state: AppState, receiptId: string) {
  if (selectLocalClosureCause(state, receiptId)) return 'order.inactive.title';
  return selectHasSnapshot(state) ? 'common.conflictTitle' : 'order.inactive.notLoadedTitle';
}

/** Replaces the content of a screen whose receipt is no longer open, or is malformed. */
export function ClosedReceipt({ receiptId }: { receiptId: string }) {
  const t = useTranslate();
  const closedTitleKey = useAppState((state) => selectTitleKey(state, receiptId));
  const closureMessage = useClosureMessage(receiptId);
  const isMalformed = useAppState((state) => selectIsReceiptMalformed(state, receiptId));
  const message = isMalformed ? t('connection.malformedReceipt.message') : closureMessage;
  useAnnouncement(message);
  return (
    <FallbackContent bannerSlot={<BannerSlot scope={{ receiptId }} />}>
      <EmptyState
        tone={isMalformed ? 'error' : 'warning'}
        icon={isMalformed ? TriangleAlert : RefreshCw}
        title={isMalformed ? t('connection.malformedReceipt.title') : t(closedTitleKey)}
        message={message}
      />
    </FallbackContent>
  );
}
