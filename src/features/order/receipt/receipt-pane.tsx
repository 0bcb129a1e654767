import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClosureMessage } from '@/components/notices/change-message';
import { ConflictBanner } from '@/components/notices/conflict-banner';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { useAppState } from '@/components/providers/app-context';
import { hasLines, type Order } from '@/domain/order/order';
import { selectIsReceiptMalformed } from '@/state/selectors/table-selectors';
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
  isClosedRemotely: boolean;
  onEdit(target: EditTarget): void;
};

function ActiveContent({ order, onEdit }: { order: Order } & Pick<ContentProps, 'onEdit'>) {
  const { t } = useTranslation();
  return (
    <>
      {hasLines(order) || order.unsentUnitCount > 0 ? (
        <ReceiptList order={order} onEdit={onEdit} />
      ) : (
        <ScreenContent>
          <EmptyState
            icon={ReceiptText}
            title={t('order.empty.title')}
            message={t('order.empty.message')}
          />
        </ScreenContent>
      )}
      <OrderBanners order={order} areLinesVisible />
    </>
  );
}

function InactiveContent({ receiptId, order, isClosedRemotely, onEdit }: ContentProps) {
  const { t } = useTranslation();
  const text = useClosureMessage(receiptId);
  const hasList = order !== null && hasLines(order);
  return (
    <>
      {hasList ? (
        <ReceiptList order={order} onEdit={onEdit} />
      ) : (
        <ScreenContent>
          <EmptyState icon={ReceiptText} title={t('order.inactive.title')} message={text} />
        </ScreenContent>
      )}
      <BannerSlot scope={{ receiptId }}>
        {isClosedRemotely && <ConflictBanner message={hasList ? text : undefined} />}
        {!isClosedRemotely && hasList && (
          <ScreenBanner tone="neutral" icon={ReceiptText} title={text} />
        )}
      </BannerSlot>
    </>
  );
}

function MalformedContent({ receiptId, order, onEdit }: ContentProps) {
  const { t } = useTranslation();
  const notice = {
    tone: 'error',
    icon: TriangleAlert,
    title: t('connection.malformedReceipt.title'),
    message: t('connection.malformedReceipt.message'),
  } as const;
  const hasList = order !== null && hasLines(order);
  return (
    <>
      {hasList ? (
        <ReceiptList order={order} onEdit={onEdit} />
      ) : (
        <ScreenContent>
          <EmptyState {...notice} />
        </ScreenContent>
      )}
      <BannerSlot scope={{ receiptId }}>{hasList && <ScreenBanner {...notice} />}</BannerSlot>
    </>
  );
}

export function ReceiptPane({
  navigation,
  ...contentProps
}: ContentProps & { navigation: OrderNavigation }) {
  const { receiptId, order, onEdit } = contentProps;
  const isMalformed = useAppState((state) => selectIsReceiptMalformed(state, receiptId));
  const Content = isMalformed ? MalformedContent : InactiveContent;
  return (
    <>
      <View style={layout.readableColumn}>
        {order?.isActive ? (
          <ActiveContent order={order} onEdit={onEdit} />
        ) : (
          <Content {...contentProps} />
        )}
      </View>
      {order?.isActive ? (
        <ReceiptFooter order={order} navigation={navigation} />
      ) : (
        <InactiveReceiptFooter order={order} navigation={navigation} />
      )}
    </>
  );
}
