import { StyleSheet, View } from 'react-native';
import { fitAmount, type AmountFit } from '@/components/payment/amount-fit';
import { useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import type { SplitSummary } from '@/domain/order/split';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { radii, spacing, textStyles, tones, type Tone } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** The width inside a card at 360 dp and at `sizes.tabletWidth`. */
const AMOUNT_WIDTHS = { phone: 136, tablet: 332 };

type TotalProps = { amount: string; fit: AmountFit };

function TotalCard({ label, tone, amount, fit }: TotalProps & { label: string; tone: Tone }) {
  const colors = useColors();
  const isTablet = useIsTablet();
  const { background, foreground } = tones[tone];
  const { lineHeight } = textStyles[isTablet ? 'display' : 'title'];
  // The same height for every `fit`, so that the rows below do not move.
  const amountStyle = { lineHeight, minHeight: lineHeight * useFontScale() };
  return (
    <View
      accessible
      style={[styles.card, isTablet && styles.tabletCard, { backgroundColor: colors[background] }]}
    >
      <Text variant={isTablet ? 'label' : 'caption'} color={foreground}>
        {label}
      </Text>
      <Amount {...fit} color={foreground} style={amountStyle}>
        {amount}
      </Amount>
    </View>
  );
}

function OtherTableTotal({ tableId, ...total }: TotalProps & { tableId: string }) {
  const t = useTranslate();
  const table = useTableTitle(tableId);
  return <TotalCard label={t('split.targetTable', { table })} tone="success" {...total} />;
}

type SplitTotalsProps = { summary: SplitSummary; targetTableId: string | undefined };

export function SplitTotals({
  summary: { keptCents, movedCents },
  targetTableId,
}: SplitTotalsProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const kept = formatMoney(keptCents);
  const moved = formatMoney(movedCents);
  // Both cards use the text style of the longer amount.
  const longerAmount = kept.length > moved.length ? kept : moved;
  const fit = useIsTablet()
    ? fitAmount(longerAmount, AMOUNT_WIDTHS.tablet, 'display')
    : fitAmount(longerAmount, AMOUNT_WIDTHS.phone, 'title');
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
  tabletCard: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
