import Calculator from 'lucide-react-native/icons/calculator';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useFormatters } from '@/components/providers/app-context';
import type { Shift } from '@/domain/shift/shift';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { CountCashSheet } from '@/features/shift/sheets/count-cash-sheet';
import { OpeningFloatSheet } from '@/features/shift/sheets/opening-float-sheet';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { CashCard } from './cash-card';
import { useHasTips } from './use-has-tips';

const MIN_BUTTON_WIDTH = 140;

export function WalletCard({ shift }: { shift: Shift }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useFontScale() };
  const { openEndShift } = useAppNavigation();
  const [sheet, setSheet] = useState<'count_cash' | 'opening_float' | null>(null);
  const closeSheet = () => setSheet(null);

  const totals = calculateShiftTotals(shift);
  const { expectedCashCents, cash } = totals;
  const hasTips = useHasTips(totals);
  const breakdown = t(hasTips ? 'shift.wallet.breakdown' : 'shift.wallet.breakdownWithoutTips', {
    float: formatMoney(shift.openingFloatCents),
    sales: formatMoney(cash.amountCents),
    tips: formatMoney(cash.tipCents),
  });

  return (
    <CashCard label={t('shift.wallet.title')} cents={expectedCashCents} maxVariant="hero">
      <Touchable
        aria-label={`${t('shift.float.edit')}: ${breakdown}`}
        style={styles.breakdown}
        onPress={() => setSheet('opening_float')}
      >
        <Text variant="caption" color="onOccupiedSecondary" style={styles.breakdownText}>
          {breakdown}
        </Text>
        <Icon icon={Pencil} size={16} color="onOccupiedSecondary" />
      </Touchable>
      <Row style={layout.wrap}>
        <Button
          isCompact
          tone="occupiedRaised"
          icon={Calculator}
          style={buttonStyle}
          label={t('shift.count.title')}
          onPress={() => setSheet('count_cash')}
        />
        <Button
          isCompact
          tone="occupiedRaised"
          icon={LogOut}
          style={buttonStyle}
          label={t('shift.end.title')}
          onPress={openEndShift}
        />
      </Row>
      {sheet === 'count_cash' && (
        <CountCashSheet
          entries={shift.entries}
          expectedCashCents={expectedCashCents}
          onClose={closeSheet}
        />
      )}
      {sheet === 'opening_float' && (
        <OpeningFloatSheet openingFloatCents={shift.openingFloatCents} onClose={closeSheet} />
      )}
    </CashCard>
  );
}

const styles = StyleSheet.create({
  breakdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  breakdownText: { flexShrink: 1 },
});
