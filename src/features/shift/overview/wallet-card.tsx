import Calculator from 'lucide-react-native/icons/calculator';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { fitAmountVariant } from '@/components/payment/amount-variant';
import { useFormatters } from '@/components/providers/app-context';
import type { Shift } from '@/domain/shift/shift';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { CountCashSheet } from '@/features/shift/sheets/count-cash-sheet';
import { OpeningFloatSheet } from '@/features/shift/sheets/opening-float-sheet';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ButtonRow } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** The width inside the card at 360 dp. */
const AMOUNT_WIDTH = 296;

export function WalletCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { openEndShift } = useAppNavigation();
  const [sheet, setSheet] = useState<'count_cash' | 'opening_float' | null>(null);
  const closeSheet = () => setSheet(null);

  const { expectedCashCents, cash } = calculateShiftTotals(shift);
  const amount = formatMoney(expectedCashCents);
  const breakdown = t('shift.wallet.breakdown', {
    float: formatMoney(shift.openingFloatCents),
    sales: formatMoney(cash.amountCents),
    tips: formatMoney(cash.tipCents),
  });

  return (
    <View style={[styles.card, { backgroundColor: colors.occupied }]}>
      <View accessible role="group" aria-label={`${t('shift.wallet.title')} ${amount}`}>
        <Text variant="label" color="onOccupiedSecondary">
          {t('shift.wallet.title')}
        </Text>
        <Amount variant={fitAmountVariant(amount, AMOUNT_WIDTH, 'hero')} color="onOccupied">
          {amount}
        </Amount>
      </View>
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
      <ButtonRow>
        <Button
          isCompact
          tone="occupiedRaised"
          icon={Calculator}
          label={t('shift.count.title')}
          onPress={() => setSheet('count_cash')}
        />
        <Button
          isCompact
          tone="occupiedRaised"
          icon={LogOut}
          label={t('shift.end.title')}
          onPress={openEndShift}
        />
      </ButtonRow>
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
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  breakdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  breakdownText: { flexShrink: 1 },
});
