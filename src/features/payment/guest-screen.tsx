import { FlashList } from '@shopify/flash-list';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { fitAmount } from '@/components/payment/amount-fit';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { formatFullName } from '@/domain/order/line';
import { calculateTotalCents } from '@/domain/order/receipt';
import { calculateRemainingCents } from '@/domain/payment/payment';
import { listCollectedParts } from '@/domain/payment/payment-draft';
import { useTranslate } from '@/i18n/translate-context';
import { selectOpenPayment, type OpenPayment } from '@/state/selectors/payment-selectors';
import { CardSegment, getSegmentType } from '@/ui/card-segment';
import { FontScaleLimit } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing, textStyles, type ColorName } from '@/ui/tokens';
import { useHeightClass } from '@/ui/use-height-class';

function BillRow({ label, cents, color }: { label: string; cents: number; color?: ColorName }) {
  const { formatMoney } = useFormatters();
  const isTall = useHeightClass() === 'tall';
  const variant = isTall ? 'title' : 'heading';
  return (
    <Row accessible style={[styles.row, isTall && styles.tallRow]}>
      <Text variant={variant} color={color} style={[layout.fill, styles.rowText]}>
        {label}
      </Text>
      <Amount variant={variant} color={color} style={styles.rowText}>
        {formatMoney(cents)}
      </Amount>
    </Row>
  );
}

function BillHeading({ tableId }: { tableId: string }) {
  const colors = useColors();
  const heightClass = useHeightClass();
  const isTall = heightClass === 'tall';
  const registerName = useAppState((state) => state.pairing.connection?.registerName);
  return (
    <View style={[styles.heading, isTall && styles.tallHeading]}>
      {heightClass !== 'short' && (
        <View style={[styles.logo, { backgroundColor: colors.primary }]}>
          <Icon icon={ConciergeBell} size={30} color="onPrimary" />
        </View>
      )}
      <Text role="heading" variant={isTall ? 'display' : 'title'} style={styles.centered}>
        {registerName}
      </Text>
      <Text variant="label" color="textSecondary">
        {useTableTitle(tableId)}
      </Text>
    </View>
  );
}

function GuestBill({ payment: { receipt, draft } }: { payment: OpenPayment }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTall = useHeightClass() === 'tall';
  const amountWidth = Math.min(width, sizes.readableWidth) - spacing.xxl;
  const collectedParts = listCollectedParts(draft).filter((part) => part.amountCents > 0);
  const amount = formatMoney(calculateRemainingCents(receipt.totalCents, collectedParts));
  return (
    <View style={layout.readableColumn}>
      <FlashList
        data={receipt.lines}
        keyExtractor={(line) => line.id}
        getItemType={getSegmentType}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<BillHeading tableId={receipt.tableId} />}
        renderItem={({ item: line, index }) => (
          <CardSegment
            isJoined
            isFirst={index === 0}
            isLast={false}
            style={[styles.line, index === 0 && styles.firstLine]}
          >
            <BillRow
              label={`${line.qty}× ${formatFullName(line)}`}
              cents={calculateTotalCents([line])}
            />
          </CardSegment>
        )}
        ListFooterComponent={
          <CardSegment isFirst={false} isLast style={styles.totals}>
            <View style={[styles.divider, { backgroundColor: colors.border }]} />
            <BillRow label={t('common.total')} cents={receipt.totalCents} />
            {collectedParts.map(({ id, method, amountCents }) => (
              <BillRow
                key={id}
                label={t(`common.methods.${method}`)}
                cents={-amountCents}
                color="textSecondary"
              />
            ))}
          </CardSegment>
        }
      />
      <FontScaleLimit kind="bar">
        <View
          style={[
            styles.footer,
            isTall && styles.tallFooter,
            { paddingBottom: bottom + spacing.xl },
          ]}
        >
          <View accessible role="group" aria-label={`${t('payment.guest.toPay')} ${amount}`}>
            <Text variant="heading" color="textSecondary" style={styles.centered}>
              {t('payment.guest.toPay')}
            </Text>
            <Amount
              {...fitAmount(amount, amountWidth, isTall ? 'jumbo' : 'hero')}
              style={styles.centered}
            >
              {amount}
            </Amount>
          </View>
          <Text variant="label" color="textSecondary" style={styles.centered}>
            {t('payment.guest.disclaimer')}
          </Text>
        </View>
      </FontScaleLimit>
    </View>
  );
}

/** The lines and what is left to pay, in large type. A guest can tap nothing but Close. */
export function GuestScreen() {
  const { receiptId } = useReceiptRoute();
  const t = useTranslate();
  const { goBack } = useAppNavigation();
  const payment = useAppState((state) => selectOpenPayment(state, receiptId));
  return (
    <Screen>
      <IconButton
        icon={X}
        label={t('common.close')}
        background="surfaceMuted"
        style={styles.close}
        onPress={goBack}
      />
      {payment ? <GuestBill payment={payment} /> : <ClosedReceipt receiptId={receiptId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end', marginTop: spacing.xs, marginRight: spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  heading: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  tallHeading: { gap: spacing.sm, paddingTop: 64, paddingBottom: spacing.xxl },
  logo: { marginBottom: spacing.xs, padding: 13, borderRadius: radii.card },
  line: { flexDirection: 'column' },
  firstLine: { paddingTop: spacing.md },
  totals: { flexDirection: 'column', paddingBottom: spacing.md },
  divider: { height: 1, marginHorizontal: 20, marginVertical: spacing.sm },
  row: {
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
  tallRow: { paddingVertical: spacing.md },
  rowText: { fontFamily: textStyles.item.fontFamily },
  footer: { gap: spacing.xs, paddingTop: spacing.lg },
  tallFooter: { justifyContent: 'center', minHeight: '36%' },
  centered: { textAlign: 'center' },
});
