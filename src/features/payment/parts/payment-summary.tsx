import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import type { PaymentStatus } from '@/domain/payment/payment-status';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** Only change is green, so that no other amount is handed back by mistake. */
const STATUS_TONES: Record<PaymentStatus['type'], Tone> = {
  change: 'success',
  totalChange: 'success',
  terminal: 'neutral',
  short: 'neutral',
  unpaid: 'neutral',
  overpaid: 'error',
};

/** A longer amount takes the next smaller text style, so that both fit at 360 dp. */
const MAX_LARGE_AMOUNT_LENGTH = 7;

type PaymentSummaryProps = { totalCents: number; tipCents: number; status: PaymentStatus };

export function PaymentSummary({ totalCents, tipCents, status }: PaymentSummaryProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { background, foreground } = tones[STATUS_TONES[status.type]];
  const label = t(`payment.status.${status.type}`);
  const amount = formatMoney(status.cents);
  const total = formatMoney(totalCents);
  useAnnouncement(`${label} ${amount}`);

  return (
    <Row>
      <View accessible style={styles.due}>
        <Text variant="label" color="textSecondary">
          {t('payment.amountDue')}
        </Text>
        <Amount variant={total.length > MAX_LARGE_AMOUNT_LENGTH ? 'heading' : 'title'}>
          {total}
        </Amount>
        {tipCents > 0 && (
          <Amount variant="captionStrong" color="primary">
            {t('payment.addedTip', { amount: formatMoney(tipCents) })}
          </Amount>
        )}
      </View>
      <View
        accessible
        role="status"
        aria-label={`${label} ${amount}`}
        style={[styles.status, { backgroundColor: colors[background] }]}
      >
        <Text variant="label" color={foreground}>
          {label}
        </Text>
        <Amount
          variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'display'}
          color={foreground}
        >
          {amount}
        </Amount>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  due: { minWidth: '38%', maxWidth: '50%', paddingLeft: spacing.xs },
  status: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: 78,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
  },
});
