import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

function TotalCard({ label, amount, tone }: { label: string; amount: string; tone: Tone }) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View accessible style={[styles.card, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground}>
        {label}
      </Text>
      <Amount
        variant={amount.length > 8 ? 'heading' : 'title'}
        color={foreground}
        style={styles.amount}
      >
        {amount}
      </Amount>
    </View>
  );
}

export function SplitTotals({ keptCents, movedCents }: { keptCents: number; movedCents: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  useAnnouncement(`${t('split.target')} ${formatMoney(movedCents)}`);
  return (
    <Row style={styles.row}>
      <TotalCard label={t('split.source')} amount={formatMoney(keptCents)} tone="neutral" />
      <TotalCard label={t('split.target')} amount={formatMoney(movedCents)} tone="success" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: { flex: 1, padding: spacing.md, borderRadius: radii.card },
  // The same height in both sizes, so the rows below do not move.
  amount: { lineHeight: 34 },
});
