import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import type { Line } from '@/domain/order/line';
import type { Order } from '@/domain/order/order';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { CounterMethods } from '@/features/order/counter/counter-methods';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { OrderBanners } from '@/features/order/order-banners';
import { SendButton } from '@/features/order/send-button';
import type { OrderNavigation } from '@/features/order/use-order-navigation';
import { LineStrip } from './line-strip';

type MenuFooterProps = {
  order: Order;
  isCounter: boolean;
  /** The line that was last added or edited on this screen. */
  lastLine: Line | null;
  navigation: OrderNavigation;
  onEdit(target: EditTarget): void;
};

/** The banners are below the products, so that no tile moves when one appears. */
export function MenuFooter({ order, isCounter, lastLine, navigation, onEdit }: MenuFooterProps) {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(order.totalCents);
  return (
    <>
      <OrderBanners order={order} areLinesVisible={false} />
      <ScreenFooter>
        {lastLine ? (
          <LineStrip receiptId={order.receiptId} item={lastLine} onEdit={onEdit} />
        ) : (
          <Row style={styles.hint}>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {t('order.menu.hint')}
            </Text>
          </Row>
        )}
        {isCounter && <CounterMethods order={order} navigation={navigation} />}
        <Row>
          <Button
            tone="neutral"
            icon={ReceiptText}
            label={amount}
            accessibleLabel={t('order.showReceipt', { amount })}
            style={styles.total}
            onPress={navigation.showReceipt}
          />
          <SendButton
            order={order}
            isPayingLater={isCounter}
            style={styles.send}
            onPress={navigation.sendDraft}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the strip, so that the first tap covers no tile.
  hint: { justifyContent: 'center', minHeight: sizes.touchTarget },
  total: { paddingHorizontal: spacing.md },
  send: { flex: 1, paddingHorizontal: spacing.xs },
});
