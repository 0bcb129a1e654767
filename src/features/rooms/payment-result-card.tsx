import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { fitAmount } from '@/components/payment/amount-fit';
import { PaidReceiptButtons } from '@/components/payment/paid-receipt-buttons';
import { formatPart } from '@/components/payment/payment-labels';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { sumChargeCents } from '@/domain/payment/payment';
import { useTranslate } from '@/i18n/translate-context';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import type { PaymentResult } from '@/state/storage/documents/local-changes';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { darkColors, durationsMs, lightColors, radii, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { RemainingReceipts } from './remaining-receipts';

/** More parts would cover the tables. */
const MAX_PART_COUNT = 4;
/** The width beside the label at 360 dp. */
const AMOUNT_WIDTH = 220;

const ENTRY_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.xxl }] } },
  animationDuration: durationsMs.slow,
  animationTimingFunction: 'ease-out',
} as const;

type PaymentResultCardProps = { result: PaymentResult; onDismiss(): void };

export function PaymentResultCard({ result, onDismiss }: PaymentResultCardProps) {
  const { tableId, payment, printStatus, lastChangeCents } = result;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const table = useTableTitle(tableId);
  const remainingOrders = useAppState(useShallow((state) => selectTableOrders(state, tableId)));

  const isPrinted = printStatus === 'printed';
  const StatusIcon = isPrinted ? Check : Printer;
  const hasChange = lastChangeCents > 0;
  const isTruncated = payment.parts.length > MAX_PART_COUNT;
  const visibleParts = isTruncated ? payment.parts.slice(1 - MAX_PART_COUNT) : payment.parts;
  const title = t(
    remainingOrders.length > 0 ? 'rooms.result.receiptPaid' : 'rooms.result.tablePaid',
    { table },
  );
  const amountLabel = t(hasChange ? 'rooms.result.change' : 'rooms.result.paid');
  const amount = formatMoney(hasChange ? lastChangeCents : sumChargeCents(payment.parts));
  useAnnouncement(`${title}. ${amountLabel} ${amount}`);

  return (
    <Animated.View
      style={[
        styles.card,
        { backgroundColor: colors.inverse },
        !isMotionReduced && ENTRY_ANIMATION,
      ]}
    >
      <Row style={styles.header}>
        <View
          style={[
            styles.statusCircle,
            { backgroundColor: isPrinted ? darkColors.primary : darkColors.onWarningContainer },
          ]}
        >
          <StatusIcon size={24} color={lightColors.text} />
        </View>
        <View style={layout.fill}>
          <Text variant="strong" color="onInverse">
            {title}
          </Text>
          {isTruncated && (
            <Text variant="caption" color="onInverseSecondary">
              {t('rooms.result.moreParts', { count: payment.parts.length - visibleParts.length })}
            </Text>
          )}
          {visibleParts.map((part, index) => (
            <Text key={index} variant="caption" color="onInverseSecondary">
              {formatPart(t, formatMoney, part)}
            </Text>
          ))}
          <Text
            variant={isPrinted ? 'caption' : 'captionStrong'}
            color={isPrinted ? 'onInverseSecondary' : 'onInverse'}
          >
            {t(`rooms.result.${printStatus}`, { number: payment.registerReceiptNo })}
          </Text>
        </View>
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          color="onInverse"
          style={styles.dismiss}
          onPress={onDismiss}
        />
      </Row>
      <View style={[styles.divider, { backgroundColor: colors.onInverse }]} />
      <Row style={styles.amountRow}>
        <Text variant="strong" color="onInverse" style={layout.grow}>
          {amountLabel}
        </Text>
        <Amount
          {...fitAmount(amount, AMOUNT_WIDTH, hasChange ? 'display' : 'title')}
          color="onInverse"
        >
          {amount}
        </Amount>
      </Row>
      <PaidReceiptButtons receiptId={payment.receiptId} tableId={tableId} tone="inverseRaised" />
      {remainingOrders.length > 0 && (
        <>
          <View style={[styles.divider, { backgroundColor: colors.onInverse }]} />
          <RemainingReceipts tableId={tableId} orders={remainingOrders} />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: 24,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  },
  header: { gap: spacing.md },
  statusCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
  },
  // With large text, a long amount moves below its label.
  amountRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  dismiss: { marginRight: -spacing.md },
  divider: { height: 1, opacity: 0.15 },
});
