import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitAmountVariant } from '@/components/payment/amount-variant';
import { useFormatters } from '@/components/providers/app-context';
import type { Shift } from '@/domain/shift/shift';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

/** The width inside the card at 360 dp. */
const AMOUNT_WIDTH = 296;

/** The cash sales are handed in. Whether card tips are paid out in cash differs by restaurant. */
export function HandInCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { expectedCashCents, cash, cards } = calculateShiftTotals(shift);
  const amount = formatMoney(cash.amountCents);
  const terms = [
    ['wallet', expectedCashCents],
    ['float', -shift.openingFloatCents],
    ['cashTips', -cash.tipCents],
  ] as const;

  return (
    <View style={[styles.card, { backgroundColor: colors.occupied }]}>
      <View accessible role="group" aria-label={`${t('shift.handIn.title')} ${amount}`}>
        <Text variant="label" color="onOccupiedSecondary">
          {t('shift.handIn.title')}
        </Text>
        <Amount variant={fitAmountVariant(amount, AMOUNT_WIDTH, 'display')} color="onOccupied">
          {amount}
        </Amount>
      </View>
      {terms.map(([key, cents]) => (
        <Row key={key} accessible>
          <Text variant="label" color="onOccupiedSecondary" style={layout.fill}>
            {t(`shift.handIn.${key}`)}
          </Text>
          <Amount variant="label" color="onOccupied">
            {formatMoney(cents)}
          </Amount>
        </Row>
      ))}
      {cards.tipCents > 0 && (
        <Text variant="caption" color="onOccupiedSecondary" style={styles.note}>
          {t('shift.handIn.cardTips', { amount: formatMoney(cards.tipCents) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  note: { marginTop: spacing.xs },
});
