import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useServices } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { EmptyState } from '@/ui/empty-state';

/** Returns to Rooms, which shows the result. It is visible during that transition. */
export function PaidOutcome() {
  const t = useTranslate();
  const { playHaptic } = useServices();
  const { returnToRooms } = useAppNavigation();

  const showResult = useEffectEvent(() => {
    playHaptic('success');
    returnToRooms();
  });
  useEffect(() => showResult(), []);

  return (
    <EmptyState
      tone="success"
      icon={Check}
      title={t('payment.paid.title')}
      message={t('payment.paid.message')}
    />
  );
}
