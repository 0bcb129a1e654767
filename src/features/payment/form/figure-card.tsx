import { StyleSheet, View } from 'react-native';
import { fitAmount } from '@/components/payment/amount-fit';
import { useFormatters } from '@/components/providers/app-context';
import { layout } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { useIsShortWindow } from './use-is-short-window';

/** The share of the card's width that the amount has beside its label. */
const INLINE_AMOUNT_RATIO = 0.55;

type FigureCardProps = {
  label: string;
  cents: number;
  detail?: string;
  tone: Tone;
  width: number;
  /** True if a second card stands beside this one. */
  isPaired?: boolean;
};

/** A large amount with its label. It fills a Row. */
export function FigureCard({ label, cents, detail, tone, width, isPaired }: FigureCardProps) {
  const amount = useFormatters().formatMoney(cents);
  const colors = useColors();
  const isShort = useIsShortWindow();
  const isInline = isShort && !isPaired;
  const amountWidth = isInline ? width * INLINE_AMOUNT_RATIO : width - spacing.xl;
  const maxVariant = isInline ? 'display' : isShort ? 'title' : 'hero';
  const { background, foreground } = tones[tone];
  useAnnouncement(`${label} ${amount}`);

  return (
    <View
      accessible
      role="status"
      aria-label={`${label} ${amount}`}
      style={[
        styles.card,
        !isShort && styles.tallCard,
        isInline && styles.inlineCard,
        { backgroundColor: colors[background] },
      ]}
    >
      <View style={isInline ? layout.fill : styles.labelRow}>
        <Text variant={isShort && isPaired ? 'caption' : 'label'} color={foreground}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant={isInline ? 'small' : 'label'} color={foreground}>
            {detail}
          </Text>
        )}
      </View>
      <Amount {...fitAmount(amount, amountWidth, maxVariant)} color={foreground}>
        {amount}
      </Amount>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tallCard: { minHeight: 100, paddingTop: spacing.sm },
});
