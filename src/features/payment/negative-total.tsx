import HandCoins from 'lucide-react-native/icons/hand-coins';
import { FallbackContent } from '@/components/navigation/fallback-screens';
import { useFormatters } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { EmptyState } from '@/ui/empty-state';

export function NegativeTotal({ totalCents }: { totalCents: number }) {
  const t = useTranslate();
  const amount = useFormatters().formatMoney(-totalCents);
  return (
    <FallbackContent>
      <EmptyState
        icon={HandCoins}
        title={t('payment.negative.title')}
        message={t('payment.negative.message', { amount })}
      />
    </FallbackContent>
  );
}
