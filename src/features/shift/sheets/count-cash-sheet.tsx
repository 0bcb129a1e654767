import { StyleSheet, View } from 'react-native';
import { AmountKeypad } from '@/components/payment/amount-keypad';
import { fitAmount } from '@/components/payment/amount-fit';
import { useAmountInput } from '@/components/payment/use-amount-input';
import { useFormatters } from '@/components/providers/app-context';
import { explainCashDifference } from '@/domain/shift/cash-difference';
import type { JournalEntry } from '@/domain/shift/journal-entry';
import { EntryRow } from '@/features/shift/overview/entry-row';
import { useTranslate } from '@/i18n/translate-context';
import { ListCard } from '@/ui/card';
import { FontScaleLimit } from '@/ui/font-scale';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Amount, Text } from '@/ui/text';
import { spacing, tones } from '@/ui/tokens';
import { AmountBox, AmountInputBox, BOX_AMOUNT_WIDTH } from './amount-box';

const STATUS_TONES = { empty: 'muted', exact: 'success', short: 'error', over: 'warning' } as const;

/** The height of one explanation with one payment, so that the boxes above it stay in position. */
const MIN_EXPLANATION_HEIGHT = 90;

function getCountStatus(differenceCents: number | null) {
  if (differenceCents === null) return 'empty';
  if (differenceCents === 0) return 'exact';
  return differenceCents < 0 ? 'short' : 'over';
}

type CountCashSheetProps = { entries: JournalEntry[]; expectedCashCents: number; onClose(): void };

export function CountCashSheet({ entries, expectedCashCents, onClose }: CountCashSheetProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const input = useAmountInput(0, Infinity);
  const differenceCents = input.cents === null ? null : input.cents - expectedCashCents;
  const status = getCountStatus(differenceCents);
  const tone = STATUS_TONES[status];
  const difference = differenceCents === null ? '–' : formatMoney(Math.abs(differenceCents));
  const explanations = explainCashDifference(entries, differenceCents ?? 0);

  return (
    <Sheet
      title={t('shift.count.title')}
      subtitle={t('shift.count.expected', { amount: formatMoney(expectedCashCents) })}
      footer={<AmountKeypad onKey={input.pressKey} />}
      onClose={onClose}
    >
      <FontScaleLimit kind="bar">
        <Row style={styles.boxes}>
          <AmountInputBox label={t('shift.count.counted')} initialCents={0} input={input} />
          <AmountBox tone={tone} label={t(`shift.count.labels.${status}`)} amount={difference}>
            <Amount
              {...fitAmount(difference, BOX_AMOUNT_WIDTH, 'title')}
              color={tones[tone].foreground}
            >
              {difference}
            </Amount>
          </AmountBox>
        </Row>
        <View style={styles.explanations}>
          {explanations.length === 0 && (
            <Text variant="label" color="textSecondary" style={styles.hint}>
              {t(`shift.count.hints.${status}`)}
            </Text>
          )}
          {explanations.map(({ cause, entries: matches }) => (
            <View key={cause} style={styles.explanation}>
              <Text role="heading" variant="label" color="textSecondary">
                {t(`shift.count.causes.${cause}`, { count: matches.length })}
              </Text>
              <ListCard>
                {matches.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </ListCard>
            </View>
          ))}
        </View>
      </FontScaleLimit>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  boxes: { alignItems: 'stretch' },
  hint: { paddingHorizontal: spacing.lg, textAlign: 'center' },
  explanations: { justifyContent: 'center', gap: spacing.md, minHeight: MIN_EXPLANATION_HEIGHT },
  explanation: { gap: spacing.sm },
});
