import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { SplitSummary } from '@/domain/order/split';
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
      <Text variant="caption" color={foreground}>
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

function OtherTableTotal({ tableId, amount }: { tableId: string; amount: string }) {
  const { t } = useTranslation();
  const table = useTableTitle(tableId);
  return <TotalCard label={t('split.targetTable', { table })} amount={amount} tone="success" />;
}

type SplitTotalsProps = { summary: SplitSummary; targetTableId: string | undefined };

export function SplitTotals({
  summary: { keptCents, movedCents },
  targetTableId,
}: SplitTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  useAnnouncement(`${t('split.target')} ${formatMoney(movedCents)}`);
  return (
    <Row style={styles.row}>
      <TotalCard label={t('split.source')} amount={formatMoney(keptCents)} tone="neutral" />
      {targetTableId === undefined ? (
        <TotalCard label={t('split.target')} amount={formatMoney(movedCents)} tone="success" />
      ) : (
        <OtherTableTotal tableId={targetTableId} amount={formatMoney(movedCents)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  // The same height in both sizes, so the rows below do not move.
  amount: { lineHeight: 34 },
});
