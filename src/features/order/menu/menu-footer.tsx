import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import type { Order } from '@/domain/order/order';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { spacing } from '@/ui/tokens';
import { OrderBanners } from '@/features/order/order-banners';
import { SendButton } from '@/features/order/send-button';
import type { OrderNavigation } from '@/features/order/use-order-navigation';

/** The banners are below the products, so that no row moves when one appears. */
export function MenuFooter({ order, navigation }: { order: Order; navigation: OrderNavigation }) {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(order.totalCents);
  return (
    <>
      <OrderBanners order={order} areLinesVisible={false} />
      <ScreenFooter>
        <Row>
          <Button
            tone="neutral"
            icon={ReceiptText}
            label={amount}
            accessibleLabel={t('order.showReceipt', { amount })}
            style={styles.total}
            onPress={navigation.showReceipt}
          />
          <SendButton order={order} style={styles.send} onPress={navigation.sendDraft} />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.md },
  send: { flex: 1, paddingHorizontal: spacing.xs },
});
