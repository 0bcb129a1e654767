import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useClosureMessage } from '@/components/notices/change-message';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { useAppState } from '@/components/providers/app-context';
import { hasLines, type Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrder } from '@/state/selectors/order-selectors';
import { selectHasSnapshot } from '@/state/selectors/status-selectors';
import { selectIsReceiptMalformed } from '@/state/selectors/table-selectors';
import { selectIsClosedRemotely } from '@/state/selectors/write-selectors';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/row';
import { ScreenContent } from '@/ui/screen';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { OrderBanners } from '@/features/order/order-banners';
import { InactiveReceiptFooter, ReceiptFooter } from './receipt-footer';
import { ReceiptList } from './receipt-list';
import type { OrderNavigation } from '@/features/order/use-order-navigation';

type ContentProps = {
  receiptId: string;
  /** Null if the receipt has left the register and this device has no changes to it. */
  order: Order | null;
  onEdit(target: EditTarget): void;
};

/** Shows `notice` instead of the list if the order has nothing to list. */
function ListOrNotice({
  order,
  notice,
  onEdit,
}: ContentProps & { notice: ComponentProps<typeof EmptyState> }) {
  if (hasList(order)) return <ReceiptList order={order} onEdit={onEdit} />;
  return (
    <ScreenContent>
      <EmptyState {...notice} />
    </ScreenContent>
  );
}

function hasList(order: Order | null): order is Order {
  return order !== null && (hasLines(order) || order.unsentUnitCount > 0);
}

function ActiveContent(props: ContentProps) {
  const t = useTranslate();
  const notice = {
    icon: ReceiptText,
    title: t('order.empty.title'),
    message: t('order.empty.message'),
  };
  return (
    <>
      <ListOrNotice {...props} notice={notice} />
      <OrderBanners receiptId={props.receiptId} areLinesVisible />
    </>
  );
}

function InactiveContent(props: ContentProps) {
  const { receiptId, order } = props;
  const t = useTranslate();
  const message = useClosureMessage(receiptId);
  const hasSnapshot = useAppState(selectHasSnapshot);
  const title = t(hasSnapshot ? 'order.inactive.title' : 'order.inactive.notLoadedTitle');
  const isClosedRemotely = useAppState(
    (state) => hasSnapshot && selectIsClosedRemotely(state, receiptId),
  );
  return (
    <>
      <ListOrNotice {...props} notice={{ icon: ReceiptText, title, message }} />
      <BannerSlot scope={{ receiptId }}>
        {isClosedRemotely && <ConflictBanner message={hasList(order) ? message : undefined} />}
        {!isClosedRemotely && hasList(order) && (
          <ScreenBanner tone="neutral" icon={ReceiptText} title={message} />
        )}
      </BannerSlot>
    </>
  );
}

function MalformedContent(props: ContentProps) {
  const { receiptId, order } = props;
  const t = useTranslate();
  const notice = {
    tone: 'error',
    icon: TriangleAlert,
    title: t('connection.malformedReceipt.title'),
    message: t('connection.malformedReceipt.message'),
  } as const;
  return (
    <>
      <ListOrNotice {...props} notice={notice} />
      <BannerSlot scope={{ receiptId }}>
        {hasList(order) && <ScreenBanner {...notice} />}
      </BannerSlot>
    </>
  );
}

type ReceiptPaneProps = Omit<ContentProps, 'order'> & { navigation: OrderNavigation };

export function ReceiptPane({ receiptId, navigation, onEdit }: ReceiptPaneProps) {
  const order = useAppState((state) => selectOrder(state, receiptId));
  const isMalformed = useAppState((state) => selectIsReceiptMalformed(state, receiptId));
  const ReadOnlyContent = isMalformed ? MalformedContent : InactiveContent;
  const Content = order?.isActive ? ActiveContent : ReadOnlyContent;
  return (
    <>
      <View style={layout.readableColumn}>
        <Content receiptId={receiptId} order={order} onEdit={onEdit} />
      </View>
      {order?.isActive ? (
        <ReceiptFooter order={order} navigation={navigation} />
      ) : (
        <InactiveReceiptFooter order={order} navigation={navigation} />
      )}
    </>
  );
}
