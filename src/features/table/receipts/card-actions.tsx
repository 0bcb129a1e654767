import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@/domain/order/order';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FontScaleLimit } from '@/ui/font-scale';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { radii, spacing } from '@/ui/tokens';
import { useReceiptActions } from './use-receipt-actions';
import { useStatusBanners } from './use-status-banners';

/** The last row of a card among several receipts: its banners, then Add, Pay and the menu. */
export function CardActions({ order, onOpenMenu }: { order: Order; onOpenMenu(): void }) {
  const t = useTranslate();
  const { add, canCheckOut, openPay } = useReceiptActions(order);
  const banners = useStatusBanners(order);
  return (
    <View style={styles.actions}>
      {banners.map((banner) => (
        <Banner key={banner.title} isCompact {...banner} />
      ))}
      {order.isActive && (
        // A press that began before the list recycled this row must not reach another receipt.
        <FontScaleLimit key={order.receiptId} kind="bar">
          <Row>
            <Button isCompact tone="neutral" style={layout.fill} {...add} />
            <Button
              isCompact
              tone="success"
              icon={Wallet}
              label={t('order.pay')}
              isDisabled={!canCheckOut}
              style={layout.fill}
              onPress={() => openPay()}
            />
            <IconButton
              icon={Ellipsis}
              label={t('table.more')}
              background="surfaceMuted"
              style={styles.menuButton}
              onPress={onOpenMenu}
            />
          </Row>
        </FontScaleLimit>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  menuButton: { borderRadius: radii.field },
});
