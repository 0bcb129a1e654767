import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { BannerSlot } from '@/components/notices/banner-slot';
import { useChangeMessage } from '@/components/notices/change-message';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import { useActions, useAppState } from '@/components/providers/app-context';
import { LockBanner } from '@/components/notices/lock-banner';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { listRepricedLines, type Order } from '@/domain/order/order';
import { selectCompetingReceipt } from '@/state/selectors/conflict-selectors';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { RepricedBanner, SoldOutBanner } from './menu-change-banners';

/** Without `areLinesVisible`, the banners also say what the receipt's lines would. */
type OrderBannersProps = { order: Order; areLinesVisible: boolean };

function DraftConflictBanner({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const { mergeNewReceipt } = useActions();
  const message = useChangeMessage(receiptId) || t('order.conflict.message');
  const competingId = useAppState((state) => selectCompetingReceipt(state, receiptId)?.id);
  const action =
    competingId === undefined
      ? undefined
      : {
          label: t('order.conflict.addToReceipt'),
          onPress: () => mergeNewReceipt(receiptId, competingId),
        };
  return <ConflictBanner message={message} action={action} />;
}

function UnknownOutcomeBanner({ order, areLinesVisible }: OrderBannersProps) {
  const { t } = useTranslation();
  const { resetBackoff } = useActions();
  const isOffline = useAppState(selectIsOffline);
  const hasPendingLines = order.pendingLines.length > 0;
  const hasServerError = order.operation?.hasServerError === true;
  if (hasPendingLines && areLinesVisible && !hasServerError) return null;
  // While offline, ConnectionBanner has the explanation and the action.
  const details = !isOffline && {
    message: t(hasServerError ? 'notices.serverError' : 'order.unknown.message'),
    action: { label: t('order.unknown.checkNow'), onPress: resetBackoff },
  };
  const title = t(hasPendingLines ? 'order.sections.unknown' : 'table.unknown');
  return <ScreenBanner tone="warning" icon={Hourglass} title={title} {...details} />;
}

/** The reasons why an active order cannot simply be sent or paid. */
export function OrderBanners(props: OrderBannersProps) {
  const { receiptId, hasConflict, operation, soldOutLines } = props.order;
  const repricedLines = listRepricedLines(props.order.unsentLines);
  return (
    <BannerSlot scope={{ receiptId }}>
      <LockBanner receiptId={receiptId} />
      {hasConflict && <DraftConflictBanner receiptId={receiptId} />}
      {operation?.status === 'unknown' && <UnknownOutcomeBanner {...props} />}
      {soldOutLines.length > 0 && <SoldOutBanner order={props.order} />}
      {repricedLines.length > 0 && !props.areLinesVisible && (
        <RepricedBanner lines={repricedLines} />
      )}
    </BannerSlot>
  );
}
