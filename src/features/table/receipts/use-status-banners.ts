import { compact } from 'es-toolkit/array/compact';
import { match } from 'ts-pattern';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useWarningBanner } from '@/components/payment/use-warning-banner';
import { useActions, useAppState } from '@/components/providers/app-context';
import { getStatusLabels } from '@/components/tables/status-labels';
import type { Order } from '@/domain/order/order';
import type { OrderStatus } from '@/domain/order/table-summary';
import { useTranslate } from '@/i18n/translate-context';
import { selectOrderStatus } from '@/state/selectors/order-selectors';
import { selectUnbookedWarning } from '@/state/selectors/payment-selectors';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { selectSendBlocker } from '@/state/selectors/write-selectors';
import type { BannerContent } from '@/ui/banner';

/** Returns the next step for an order with `status`, or undefined if it can only wait. */
function useStatusAction(order: Order, status: OrderStatus): BannerContent['action'] {
  const { receiptId } = order;
  const t = useTranslate();
  const { sendUnblockedDrafts } = useActions();
  const { openOrder, openAfterSending } = useAppNavigation();
  const canWrite = useAppState(selectCanWrite);
  const isBlocked = useAppState((state) => selectSendBlocker(state, order) !== null);
  return match({ status, canWrite, isBlocked })
    .with({ status: 'unsent', isBlocked: true }, () => ({
      label: t('tasks.actions.open'),
      onPress: () => openOrder(order),
    }))
    .with({ status: 'unsent', canWrite: true }, () => ({
      label: t('tasks.actions.send'),
      onPress: () => void sendUnblockedDrafts([receiptId]),
    }))
    .with({ status: 'unfinished' }, () => ({
      label: t('table.continuePayment'),
      onPress: () => void openAfterSending({ receiptId }, 'pay'),
    }))
    .otherwise(() => undefined);
}

/** Returns the banners of `order`: money that another device may have collected, then its status. */
export function useStatusBanners(order: Order): BannerContent[] {
  const { receiptId, unsentUnitCount } = order;
  const t = useTranslate();
  const status = useAppState((state) => selectOrderStatus(state, order));
  const warning = useAppState((state) => selectUnbookedWarning(state, receiptId));
  const warningBanner = useWarningBanner(warning);
  const action = useStatusAction(order, status);
  const lockedByDevice = order.receipt?.lock?.deviceLabel ?? null;
  const labels =
    status !== 'unbooked' && getStatusLabels(t, { status, unsentUnitCount, lockedByDevice });
  const tone = status === 'unsent' ? 'info' : 'warning';
  return compact([
    warningBanner,
    labels && { tone, icon: labels.icon, title: labels.text, action },
  ]);
}
