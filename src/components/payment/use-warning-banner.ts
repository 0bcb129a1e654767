import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useFormatters } from '@/components/providers/app-context';
import type { UnbookedWarning } from '@/domain/payment/unbooked-warning';
import { useTranslate } from '@/i18n/translate-context';
import type { BannerContent } from '@/ui/banner';
import { formatWarning } from './payment-labels';

/** Returns the content of the banner for `warning`, or null without one. */
export function useWarningBanner(warning: UnbookedWarning | null): BannerContent | null {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  if (!warning) return null;
  const title = formatWarning(t, formatMoney, warning);
  return { tone: 'warning', icon: HandCoins, title, message: t('payment.warning.message') };
}
