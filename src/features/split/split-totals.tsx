import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitAmount, type AmountFit } from '@/components/payment/amount-fit';
import { useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { SplitSummary } from '@/domain/order/split';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** The width inside a card at 360 dp. */
const AMOUNT_WIDTH = 136;

type TotalProps = { amount: string; fit: AmountFit };

function TotalCard({ label, tone, amount, fit }: TotalProps & { label: string; tone: Tone }) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View accessible style={[styles.card, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
      <Amount {...fit} color={foreground} style={styles.amount}>
        {amount}
      </Amount>
    </View>
  );
}

function OtherTableTotal({ tableId, ...total }: TotalProps & { tableId: string }) {
  const { t } = useTranslation();
  const table = useTableTitle(tableId);
  return <TotalCard label={t('split.targetTable', { table })} tone="success" {...total} />;
}

type SplitTotalsProps = { summary: SplitSummary; targetTableId: string | undefined };

export function SplitTotals({
  summary: { keptCents, movedCents },
  targetTableId,
}: SplitTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const kept = formatMoney(keptCents);
  const moved = formatMoney(movedCents);
  // Both cards use the text style of the longer amount.
  const fit = fitAmount(kept.length > moved.length ? kept : moved, AMOUNT_WIDTH, 'title');
  useAnnouncement(`${t('split.target')} ${moved}`);
  return (
    <Row style={styles.row}>
      <TotalCard label={t('split.source')} tone="neutral" amount={kept} fit={fit} />
      {targetTableId === undefined ? (
        <TotalCard label={t('split.target')} tone="success" amount={moved} fit={fit} />
      ) : (
        <OtherTableTotal tableId={targetTableId} amount={moved} fit={fit} />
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
