import { StyleSheet, View } from 'react-native';
import { fitAmount } from '@/components/payment/amount-fit';
import { useFormatters } from '@/components/providers/app-context';
import { layout } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColorStyles } from '@/ui/theme';
import { radii, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { useHeightClass } from '@/ui/use-height-class';

/** The share of the card's width that the amount has beside its label. */
const INLINE_AMOUNT_RATIO = 0.55;
/** A longer amount stands below its label, where it has the whole width. */
const MAX_INLINE_AMOUNT_LENGTH = 10;

const MAX_VARIANTS = { short: 'title', regular: 'hero', tall: 'jumbo' } as const;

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
  const { backgrounds } = useColorStyles();
  const heightClass = useHeightClass();
  const isShort = heightClass === 'short';
  const isInline = isShort && !isPaired && amount.length <= MAX_INLINE_AMOUNT_LENGTH;
  const labelVariant = isShort && !isInline ? 'caption' : 'label';
  const amountWidth = isInline ? width * INLINE_AMOUNT_RATIO : width - spacing.xl;
  const maxVariant = isInline ? 'display' : MAX_VARIANTS[heightClass];
  const { background, foreground } = tones[tone];
  useAnnouncement(`${label} ${amount}`);

  return (
    <View
      accessible
      role="status"
      aria-label={`${label} ${amount}`}
      style={[
        styles.card,
        styles[heightClass],
        isInline && styles.inlineCard,
        backgrounds[background],
      ]}
    >
      <View style={isInline ? layout.fill : styles.labelRow}>
        <Text variant={labelVariant} color={foreground}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant={isInline ? 'small' : labelVariant} color={foreground}>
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
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  inlineCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The bottom padding leaves room for a decimal comma, which descends below the line.
  short: { minHeight: 62, paddingVertical: 5 },
  regular: { minHeight: 106, paddingTop: 10, paddingBottom: spacing.sm },
  tall: { minHeight: 160, paddingVertical: spacing.lg },
});
