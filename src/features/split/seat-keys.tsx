import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { calculateTotalCents, type ReceiptLine } from '@/domain/order/receipt';
import { areAllUnitsMoved, groupLinesBySeat, type SplitSelection } from '@/domain/order/split';
import { useTranslate } from '@/i18n/translate-context';
import { ChoiceButton } from '@/ui/choice';
import { spacing } from '@/ui/tokens';

type SeatKeysProps = {
  lines: ReceiptLine[];
  selection: SplitSelection;
  onToggle(seatLines: ReceiptLine[]): void;
};

/** One key per seat, and one for the lines without a seat. Renders nothing if no line has a seat. */
export function SeatKeys({ lines, selection, onToggle }: SeatKeysProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const groups = groupLinesBySeat(lines);
  if (groups.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.keys}
    >
      {groups.map(({ seatNumber, seatLines }) => (
        <View key={seatNumber ?? 'none'} style={styles.key}>
          <ChoiceButton
            role="checkbox"
            label={
              seatNumber === undefined
                ? t('split.noSeat')
                : t('service.seat', { number: seatNumber })
            }
            detail={formatMoney(calculateTotalCents(seatLines))}
            isSelected={areAllUnitsMoved(selection, seatLines)}
            onPress={() => onToggle(seatLines)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  keys: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  // At this width, a phone shows a part of the fifth key.
  key: { flexGrow: 1, minWidth: 74 },
});
