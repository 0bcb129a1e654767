import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { FallbackContent } from '@/components/navigation/fallback-screens';
import { Banner } from '@/ui/banner';
import { AmountDue } from './amount-due';

export function NegativeTotal({ totalCents }: { totalCents: number }) {
  const { t } = useTranslation();
  return (
    <FallbackContent>
      <AmountDue totalCents={totalCents} />
      <Banner
        tone="neutral"
        icon={HandCoins}
        title={t('payment.negative.title')}
        message={t('payment.negative.message')}
      />
    </FallbackContent>
  );
}
