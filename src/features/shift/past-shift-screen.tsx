import Wallet from 'lucide-react-native/icons/wallet';
import { useShiftNumberParam } from '@/components/navigation/route-params';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { BannerSlot } from '@/components/notices/banner-slot';
import { useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { HandInCard } from './overview/hand-in-card';
import { ShiftOverview } from './overview/shift-overview';
import { describeEndedShift } from './shift-period';
import { usePastShifts } from './use-past-shifts';

export function PastShiftScreen() {
  const t = useTranslate();
  const formatters = useFormatters();
  const { goBack } = useAppNavigation();
  const shiftNumber = useShiftNumberParam();
  const shift = usePastShifts()[shiftNumber];
  if (!shift?.closure) {
    return (
      <Screen>
        <ScreenHeader title={t('shift.past.title')} onBack={goBack} />
        <EmptyState icon={Wallet} title={t('shift.past.missing')} />
      </Screen>
    );
  }
  const { title, detail } = describeEndedShift(formatters, shift.startedAt, shift.closure);
  return (
    <Screen>
      <ScreenHeader
        title={t('shift.past.ended', { date: title })}
        subtitle={detail}
        onBack={goBack}
      />
      <ShiftOverview shift={shift} cashCard={<HandInCard shift={shift} />} />
      <BannerSlot isAtBottom />
    </Screen>
  );
}
