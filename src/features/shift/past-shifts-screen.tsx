import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { listPastShiftNumbers, MAX_PAST_SHIFT_COUNT, type Shift } from '@/domain/shift/shift';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { useTranslate } from '@/i18n/translate-context';
import { ListCard } from '@/ui/card';
import { Screen, ScreenContent } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { MoneyRow } from './overview/money-row';
import { describeEndedShift } from './shift-period';
import { usePastShifts } from './use-past-shifts';

function PastShiftRow({ shift }: { shift: Shift | undefined }) {
  const t = useTranslate();
  const formatters = useFormatters();
  const { openPastShift } = useAppNavigation();
  if (!shift?.closure) {
    return (
      <Text variant="label" color="textSecondary" style={styles.unreadable}>
        {t('shift.past.unreadable')}
      </Text>
    );
  }
  return (
    <MoneyRow
      icon={Wallet}
      {...describeEndedShift(formatters, shift.startedAt, shift.closure)}
      {...calculateShiftTotals(shift).all}
      onPress={() => openPastShift(shift.shiftNumber)}
    />
  );
}

export function PastShiftsScreen() {
  const t = useTranslate();
  const { goBack } = useAppNavigation();
  const pastShifts = usePastShifts();
  const shiftNumbers = listPastShiftNumbers(useAppState((state) => state.shift.shiftNumber));
  return (
    <Screen>
      <ScreenHeader title={t('shift.past.title')} onBack={goBack} />
      <ScreenContent>
        {shiftNumbers.length > 0 && (
          <ListCard>
            {shiftNumbers.map((shiftNumber) => (
              <PastShiftRow key={shiftNumber} shift={pastShifts[shiftNumber]} />
            ))}
          </ListCard>
        )}
        <Text variant="caption" color="textSecondary" style={styles.limit}>
          {t('shift.past.limit', { max: MAX_PAST_SHIFT_COUNT })}
        </Text>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unreadable: { padding: spacing.lg },
  limit: { textAlign: 'center' },
});
