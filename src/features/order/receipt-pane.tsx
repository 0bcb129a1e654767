import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '@/components/connection-banner';
import { ScreenBanner } from '@/components/screen-banner';
import { hasLines, type Order } from '@/domain/order';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';
import { sizes } from '@/ui/tokens';
import type { EditTarget } from './line-editor';
import { OrderBanners } from './order-banners';
import { InactiveReceiptFooter, ReceiptFooter } from './receipt-footer';
import { ReceiptList } from './receipt-list';
import type { OrderNavigation } from './use-order-navigation';

type InactiveProps = { order: Order | null; isClosedElsewhere: boolean };

function InactiveBanners({ order, isClosedElsewhere }: InactiveProps) {
  const { t } = useTranslation();
  const status = order?.status;
  const text = t(
    `order.inactive.${status === 'closed' || status === 'cancelled' ? status : 'missing'}`,
  );
  return (
    <>
      <ConnectionBanner />
      {isClosedElsewhere ? (
        <ScreenBanner
          tone="warning"
          icon={RefreshCw}
          title={t('common.conflictTitle')}
          message={text}
        />
      ) : (
        <ScreenBanner tone="neutral" icon={ReceiptText} title={text} />
      )}
    </>
  );
}

type ReceiptPaneProps = InactiveProps & {
  navigation: OrderNavigation;
  onEdit(target: EditTarget): void;
};

/** `order` is null if the receipt has left the register and this device has no changes to it. */
export function ReceiptPane({ order, isClosedElsewhere, navigation, onEdit }: ReceiptPaneProps) {
  const { t } = useTranslation();
  const emptyVariant = order?.isActive ? 'empty' : 'inactive';
  return (
    <>
      <View style={styles.content}>
        {order?.isActive ? (
          <OrderBanners order={order} areLinesShown />
        ) : (
          <InactiveBanners order={order} isClosedElsewhere={isClosedElsewhere} />
        )}
        {order && hasLines(order) ? (
          <ReceiptList order={order} onEdit={onEdit} />
        ) : (
          <ScreenContent>
            <EmptyState
              icon={ReceiptText}
              title={t(`order.${emptyVariant}.title`)}
              message={t(`order.${emptyVariant}.message`)}
            />
          </ScreenContent>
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

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
});
