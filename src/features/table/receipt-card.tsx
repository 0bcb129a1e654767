import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useWarningBanner } from '@/components/payment/use-warning-banner';
import { getStatusLabels } from '@/components/tables/status-labels';
import { useAge } from '@/components/tables/use-age';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Order } from '@/domain/order/order';
import { calculateOpenCents } from '@/domain/order/table-summary';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { selectOrderStatus } from '@/state/selectors/order-selectors';
import { selectUnbookedWarning } from '@/state/selectors/payment-selectors';
import { selectCanCheckOut, selectIsOffline } from '@/state/selectors/status-selectors';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { LinePreview } from './line-preview';
import { ReceiptShortcuts } from './receipt-shortcuts';

export function ReceiptCard({ order, receiptNumber }: { order: Order; receiptNumber: number }) {
  const { receiptId, receipt, unsentUnitCount } = order;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { openOrder, openReceipt, openAfterSending } = useAppNavigation();
  const age = useAge(receipt?.createdAt);
  const isOffline = useAppState(selectIsOffline);
  const status = useAppState((state) => selectOrderStatus(state, order));
  const warning = useAppState((state) => selectUnbookedWarning(state, receiptId));
  const warningBanner = useWarningBanner(warning);
  const canTransfer = useAppState(
    (state) =>
      order.isActive &&
      !(order.status === 'new' && order.operation) &&
      selectHasCapability(state, 'transfer') &&
      selectCanCheckOut(state, receiptId),
  );

  const lockedByDevice = receipt?.lock?.deviceLabel ?? null;
  const statusLabels = getStatusLabels(t, { status, unsentUnitCount, lockedByDevice });
  const title = t('table.receiptTitle', { number: receiptNumber });
  const total = formatMoney(calculateOpenCents(order));
  const origin = receipt
    ? `${t(`table.createdBy.${receipt.createdBy}`)} · ${age?.long}`
    : t('table.localOnly');
  const inactiveCause = t(
    order.status === 'malformed' ? 'connection.malformedReceipt.title' : 'table.closedRemotely',
  );
  const continueAction = {
    label: t('table.continuePayment'),
    onPress: () => void openAfterSending({ receiptId }, 'pay'),
  };

  return (
    <Card style={styles.card}>
      <View>
        <Touchable style={styles.summary} onPress={() => openOrder(order)}>
          <Row>
            <View style={layout.fill}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {order.isActive ? origin : inactiveCause}
              </Text>
            </View>
            {order.status !== 'malformed' && (
              <Amount variant="heading" color={isOffline ? 'textSecondary' : 'text'}>
                {total}
              </Amount>
            )}
            <Icon icon={ChevronRight} size={20} color="textSecondary" />
          </Row>
          <View style={styles.lines}>
            <LinePreview order={order} isStale={isOffline} />
          </View>
        </Touchable>
        {canTransfer && (
          <Touchable style={styles.transfer} onPress={() => openReceipt({ receiptId }, 'transfer')}>
            <Icon icon={ArrowRightLeft} size={18} color="textSecondary" />
            <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.1}>
              {t('table.move')}
            </Text>
          </Touchable>
        )}
      </View>
      {warningBanner && <Banner {...warningBanner} />}
      {statusLabels && status !== 'unbooked' && (
        <Banner
          tone={status === 'unsent' ? 'info' : 'warning'}
          icon={statusLabels.icon}
          title={statusLabels.text}
          action={status === 'unfinished' ? continueAction : undefined}
        />
      )}
      {order.isActive && <ReceiptShortcuts order={order} />}
    </Card>
  );
}

const TRANSFER_BUTTON_WIDTH = 76;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  summary: { gap: spacing.sm },
  lines: { minHeight: sizes.touchTarget, paddingRight: TRANSFER_BUTTON_WIDTH },
  // A sibling of the summary, because a screen reader cannot reach a button inside another.
  transfer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: TRANSFER_BUTTON_WIDTH,
    minHeight: sizes.touchTarget,
  },
});
