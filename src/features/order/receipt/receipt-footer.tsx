import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { hasLines, type Order } from '@/domain/order/order';
import { countUnits } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanSendAndCheckOut } from '@/state/selectors/menu-selectors';
import { selectHasSnapshot } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { Amount, Text } from '@/ui/text';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { SendButton } from '@/features/order/send-button';
import type { OrderNavigation } from '@/features/order/use-order-navigation';

/** With larger text, three buttons share a row only without their icons. */
const MAX_ICON_FONT_SCALE = 1.1;

function SecondaryButton({ icon, ...props }: ComponentProps<typeof Button>) {
  const hasIcon = useFontScale() <= MAX_ICON_FONT_SCALE;
  return <Button isCompact tone="neutral" icon={hasIcon ? icon : undefined} {...props} />;
}

function getPrimaryAction(order: Order, isMenuVisible: boolean) {
  if (!hasLines(order)) return isMenuVisible ? 'send' : 'add';
  return order.unsentUnitCount > 0 || order.operation?.kind === 'lines' ? 'send' : 'pay';
}

export function ReceiptFooter({
  order,
  navigation,
}: {
  order: Order;
  navigation: OrderNavigation;
}) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const isMenuVisible = useIsTablet();
  const canCheckOut = useAppState((state) => selectCanSendAndCheckOut(state, order.receiptId));
  const primaryAction = getPrimaryAction(order, isMenuVisible);
  // Two buttons have equal widths. Three need the widths of their labels on a small phone.
  const secondaryStyle = primaryAction === 'send' ? styles.secondary : layout.fill;
  const addProps = { icon: Plus, onPress: navigation.openAddItems };
  const payProps = {
    label: t('order.pay'),
    isDisabled: !canCheckOut,
    onPress: () => navigation.openCheckout('pay'),
  };
  const splitProps = {
    label: t('order.split'),
    isDisabled: !canCheckOut,
    onPress: () => navigation.openCheckout('split'),
  };
  // Each action has its own key, so that the second tap of a double tap cannot reach the next one.
  const primaryButton = match(primaryAction)
    .with('add', () => <Button key="add" {...addProps} label={t('order.addItems')} />)
    .with('send', () => <SendButton receiptId={order.receiptId} onPress={navigation.sendDraft} />)
    .with('pay', () => <Button key="pay" icon={Wallet} {...payProps} />)
    .exhaustive();

  return (
    <ScreenFooter>
      <Row accessible style={styles.total}>
        <Text variant="strong" style={layout.fill}>
          {t('common.total')}
        </Text>
        <Amount variant="title">{formatMoney(order.totalCents)}</Amount>
      </Row>
      {isMenuVisible ? (
        <Row style={layout.wrap}>
          <Button tone="neutral" {...splitProps} />
          {primaryAction !== 'pay' && <Button tone="neutral" {...payProps} />}
          <View style={styles.primaryAction}>{primaryButton}</View>
        </Row>
      ) : (
        <>
          <Row style={layout.wrap}>
            {primaryAction !== 'add' && (
              <SecondaryButton
                {...addProps}
                label={t('order.addItemsShort')}
                accessibleLabel={t('order.addItems')}
                style={secondaryStyle}
              />
            )}
            <SecondaryButton icon={Split} style={secondaryStyle} {...splitProps} />
            {primaryAction !== 'pay' && (
              <SecondaryButton icon={Wallet} style={secondaryStyle} {...payProps} />
            )}
          </Row>
          {primaryButton}
        </>
      )}
    </ScreenFooter>
  );
}

type InactiveReceiptFooterProps = { order: Order | null; navigation: OrderNavigation };

export function InactiveReceiptFooter({ order, navigation }: InactiveReceiptFooterProps) {
  const t = useTranslate();
  // Before the first snapshot, the receipt may still be open.
  const hasSnapshot = useAppState(selectHasSnapshot);
  const addedUnitCount = countUnits(order?.unsentLines.filter((line) => line.qty > 0) ?? []);
  return (
    <ScreenFooter>
      {hasSnapshot && addedUnitCount > 0 ? (
        <Button
          key="move"
          tone="unsent"
          label={t('order.inactive.moveDraft', { count: addedUnitCount })}
          onPress={navigation.moveDraftToNewReceipt}
        />
      ) : (
        <Button key="exit" label={t('common.backToTables')} onPress={navigation.returnToRooms} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.xs },
  secondary: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  primaryAction: { flexGrow: 1 },
});
