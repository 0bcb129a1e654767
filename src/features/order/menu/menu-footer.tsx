import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import type { Line } from '@/domain/order/line';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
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

type LastLineProps = {
  receiptId: string;
  /** Holds the line that was last added or edited on this screen. */
  lastLineStore: StoreApi<{ line: Line | null }>;
  onEdit(target: EditTarget): void;
};

function MenuHint() {
  const t = useTranslate();
  const hasProducts = useAppState((state) => selectCatalogIndex(state).products.length > 0);
  if (!hasProducts) return null;
  return (
    <Row style={styles.hint}>
      <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.hintText}>
        {t('order.menu.hint')}
      </Text>
    </Row>
  );
}

function LastLine({ receiptId, lastLineStore, onEdit }: LastLineProps) {
  const { line } = useStore(lastLineStore);
  return line ? (
    <LineStrip isCompact receiptId={receiptId} item={line} onEdit={onEdit} />
  ) : (
    <MenuHint />
  );
}

function OrderTotal({ receiptId }: { receiptId: string }) {
  const totalCents = useAppState((state) => selectOrder(state, receiptId)?.totalCents ?? 0);
  return useFormatters().formatMoney(totalCents);
}

type MenuFooterProps = LastLineProps & { isCounter: boolean; navigation: OrderNavigation };

/**
 * The banners are below the products, so that no tile moves when one appears. Each part subscribes
 * to what it shows, so that a product tap renders none of their containers.
 */
export function MenuFooter({
  receiptId,
  isCounter,
  lastLineStore,
  navigation,
  onEdit,
}: MenuFooterProps) {
  const t = useTranslate();
  return (
    <>
      <OrderBanners receiptId={receiptId} areLinesVisible={false} />
      <ScreenFooter>
        <LastLine receiptId={receiptId} lastLineStore={lastLineStore} onEdit={onEdit} />
        {isCounter && <CounterMethods receiptId={receiptId} navigation={navigation} />}
        <Row>
          <Button
            tone="neutral"
            icon={ReceiptText}
            iconLabel={t('order.showReceipt')}
            label={<OrderTotal receiptId={receiptId} />}
            style={styles.total}
            onPress={navigation.showReceipt}
          />
          <SendButton
            receiptId={receiptId}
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
  hintText: { textAlign: 'center' },
  total: { paddingHorizontal: spacing.md },
  send: { flex: 1, paddingHorizontal: spacing.xs },
});
