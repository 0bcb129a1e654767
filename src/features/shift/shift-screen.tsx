import History from 'lucide-react-native/icons/history';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { TabBannerSlot } from '@/components/notices/banner-slot';
import { useAppState, useFormatters, useServices } from '@/components/providers/app-context';
import { FIRST_SHIFT } from '@/domain/shift/shift';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { ShiftOverview } from './overview/shift-overview';
import { WalletCard } from './overview/wallet-card';
import { formatRelativeToDay } from './shift-period';

function PastShiftsButton() {
  const t = useTranslate();
  const { openPastShifts } = useAppNavigation();
  const props = { icon: History, label: t('shift.past.title'), onPress: openPastShifts };
  return useIsTablet() ? (
    <Button isCompact tone="neutral" style={styles.tabletButton} {...props} />
  ) : (
    <IconButton style={styles.iconButton} {...props} />
  );
}

export function ShiftScreen() {
  const t = useTranslate();
  const formatters = useFormatters();
  const { clock } = useServices();
  const shift = useAppState((state) => state.shift);
  const deviceLabel = useAppState((state) => state.pairing.connection?.deviceLabel);
  // As a selector, this gains its date at the first state change after midnight.
  const time = useAppState(
    ({ shift: { startedAt } }) =>
      startedAt && formatRelativeToDay(formatters, Date.parse(startedAt), clock.getTimeMs()),
  );
  return (
    <Screen>
      <TabHeader title={t('shift.title')}>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.waiter}>
          {time ? t('shift.since', { label: deviceLabel, time }) : deviceLabel}
        </Text>
        {shift.shiftNumber > FIRST_SHIFT.shiftNumber && <PastShiftsButton />}
      </TabHeader>
      <ShiftOverview
        key={shift.shiftNumber}
        shift={shift}
        cashCard={<WalletCard shift={shift} />}
      />
      <TabBannerSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiter: { maxWidth: '50%', textAlign: 'right' },
  iconButton: { marginRight: -spacing.sm },
  tabletButton: { marginLeft: spacing.md, paddingHorizontal: spacing.lg },
});
