import { StyleSheet } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import type { Shift } from '@/domain/shift/shift';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { useTranslate } from '@/i18n/translate-context';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { CashCard } from './cash-card';
import { useHasTips } from './use-has-tips';

function TermRow({ label, cents }: { label: string; cents: number }) {
  const { formatMoney } = useFormatters();
  return (
    <Row accessible style={styles.term}>
      <Text variant="label" color="onOccupiedSecondary" style={layout.fill}>
        {label}
      </Text>
      <Amount variant="label" color="onOccupied">
        {formatMoney(cents)}
      </Amount>
    </Row>
  );
}

/** The cash sales are handed in. Whether card tips are paid out in cash differs by restaurant. */
export function HandInCard({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const totals = calculateShiftTotals(shift);
  const hasTips = useHasTips(totals);
  const { expectedCashCents, cash, cards } = totals;
  return (
    <CashCard label={t('shift.handIn.title')} cents={cash.amountCents} maxVariant="display">
      <TermRow label={t('shift.handIn.wallet')} cents={expectedCashCents} />
      <TermRow label={t('shift.handIn.float')} cents={-shift.openingFloatCents} />
      {hasTips && <TermRow label={t('shift.handIn.cashTips')} cents={-cash.tipCents} />}
      {cards.tipCents > 0 && (
        <Text variant="caption" color="onOccupiedSecondary" style={styles.note}>
          {t('shift.handIn.cardTips', { amount: formatMoney(cards.tipCents) })}
        </Text>
      )}
    </CashCard>
  );
}

const styles = StyleSheet.create({
  term: { marginTop: spacing.xs },
  note: { marginTop: spacing.sm },
});
