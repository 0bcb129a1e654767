import Hourglass from 'lucide-react-native/icons/hourglass';
import { BannerSlot } from '@/components/notices/banner-slot';
import { useChangeMessage } from '@/components/notices/change-message';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import { useActions, useAppState } from '@/components/providers/app-context';
import { LockBanner } from '@/components/notices/lock-banner';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { listRepricedLines, type Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectCompetingReceipt } from '@/state/selectors/conflict-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { RepricedBanner, SoldOutBanner } from './menu-change-banners';

/** Without `areLinesVisible`, the banners also say what the receipt's lines would. */
type DraftBannersProps = { order: Order; areLinesVisible: boolean };

function DraftConflictBanner({ receiptId }: { receiptId: string }) {
  const t = useTranslate();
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

function UnknownOutcomeBanner({ order, areLinesVisible }: DraftBannersProps) {
  const t = useTranslate();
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

function needsBanner({ hasConflict, operation, soldOutLines, unsentLines }: Order): boolean {
  return (
    hasConflict ||
    operation?.status === 'unknown' ||
    soldOutLines.length > 0 ||
    listRepricedLines(unsentLines).length > 0
  );
}

function DraftBanners({ order, areLinesVisible }: DraftBannersProps) {
  const { receiptId, hasConflict, operation, soldOutLines, unsentLines } = order;
  const repricedLines = listRepricedLines(unsentLines);
  return (
    <>
      {hasConflict && <DraftConflictBanner receiptId={receiptId} />}
      {operation?.status === 'unknown' && (
        <UnknownOutcomeBanner order={order} areLinesVisible={areLinesVisible} />
      )}
      {soldOutLines.length > 0 && <SoldOutBanner order={order} areLinesVisible={areLinesVisible} />}
      {repricedLines.length > 0 && !areLinesVisible && <RepricedBanner lines={repricedLines} />}
    </>
  );
}

type OrderBannersProps = { receiptId: string; areLinesVisible: boolean };

/** The reasons why an active order cannot simply be sent or paid. */
export function OrderBanners({ receiptId, areLinesVisible }: OrderBannersProps) {
  // Null without a reason, so that a product tap does not render the slot.
  const order = useAppState((state) => {
    const currentOrder = selectOrder(state, receiptId);
    return currentOrder && needsBanner(currentOrder) ? currentOrder : null;
  });
  return (
    <BannerSlot scope={{ receiptId }}>
      <LockBanner receiptId={receiptId} />
      {order && <DraftBanners order={order} areLinesVisible={areLinesVisible} />}
    </BannerSlot>
  );
}
