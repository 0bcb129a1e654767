import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useAge } from '@/components/tables/use-age';
import type { Order } from '@/domain/order/order';
import { calculateOpenCents } from '@/domain/order/table-summary';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { maxFontScales, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { formatReceiptTitle } from './receipt-title';

const MIN_TITLE_WIDTH = 120;

/** "Anna · opened 21 min ago", or the reason why the register lacks the receipt. */
function useCaption({ receipt, status, isActive, isTakeaway, operation }: Order): string {
  const t = useTranslate();
  const age = useAge(receipt?.createdAt);
  const billAge = useAge(receipt?.billPrintedAt);
  if (status === 'malformed') return t('connection.malformedReceipt.title');
  // With an `operation`, this device may have closed the receipt itself.
  if (!isActive) return t(operation ? 'table.sections.pending' : 'table.closedRemotely');
  if (!receipt) return t('table.localOnly');
  return [
    isTakeaway && t('table.takeaway'),
    receipt.assignedDevice?.deviceLabel ?? t(`table.createdBy.${receipt.createdBy}`),
    billAge ? t('table.billPrinted', { age: billAge.long }) : t('table.opened', { age: age?.long }),
  ]
    .filter(Boolean)
    .join(' · ');
}

type CardHeaderProps = { order: Order; receiptNumber: number };

/** Names the receipt, shows its total, and opens it. */
export function CardHeader({ order, receiptNumber }: CardHeaderProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { openOrder } = useAppNavigation();
  const isOffline = useAppState(selectIsOffline);
  const fontScale = useFontScale();
  const caption = useCaption(order);
  const title = formatReceiptTitle(t, order, receiptNumber);
  const openCents = calculateOpenCents(order);
  const hasTotal = order.status !== 'malformed' && (order.isActive || openCents > 0);
  const total = hasTotal && formatMoney(openCents);
  return (
    <Touchable
      aria-label={[title, caption, total].filter(Boolean).join(', ')}
      style={styles.header}
      onPress={() => openOrder(order)}
    >
      <View style={[layout.fill, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      {total && (
        <Amount
          variant="heading"
          color={isOffline ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={maxFontScales.text}
        >
          {total}
        </Amount>
      )}
      <Icon icon={ChevronRight} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With large text, the total wraps below the title.
  header: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
