import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useWarningBanner } from '@/components/payment/use-warning-banner';
import { useAppState } from '@/components/providers/app-context';
import { getStatusLabels } from '@/components/tables/status-labels';
import type { Order } from '@/domain/order/order';
import { selectOrderStatus } from '@/state/selectors/order-selectors';
import { selectUnbookedWarning } from '@/state/selectors/payment-selectors';
import type { BannerContent } from '@/ui/banner';

/** Returns the reasons why `order` needs the waiter's attention. */
export function useStatusBanners(order: Order): BannerContent[] {
  const { receiptId, unsentUnitCount } = order;
  const { t } = useTranslation();
  const { openAfterSending } = useAppNavigation();
  const status = useAppState((state) => selectOrderStatus(state, order));
  const warning = useAppState((state) => selectUnbookedWarning(state, receiptId));
  const warningBanner = useWarningBanner(warning);
  const lockedByDevice = order.receipt?.lock?.deviceLabel ?? null;
  const labels = getStatusLabels(t, { status, unsentUnitCount, lockedByDevice });
  const continueAction = {
    label: t('table.continuePayment'),
    onPress: () => void openAfterSending({ receiptId }, 'pay'),
  };

  const banners = warningBanner ? [warningBanner] : [];
  if (!labels || status === 'unbooked') return banners;
  return [
    ...banners,
    {
      tone: status === 'unsent' ? 'info' : 'warning',
      icon: labels.icon,
      title: labels.text,
      action: status === 'unfinished' ? continueAction : undefined,
    },
  ];
}
