import { sumBy } from 'es-toolkit/math/sumBy';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { ConnectionBanner } from '@/components/notices/connection-banner';
import { NotFoundScreen } from '@/components/navigation/fallback-screens';
import { TableHeader } from '@/components/tables/table-header';
import { useRoomName } from '@/components/tables/table-title';
import { useTableIdParam } from '@/components/navigation/route-params';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { calculateOpenCents } from '@/domain/order/table-summary';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { ReceiptCard } from './receipt-card';

export function TableScreen() {
  const tableId = useTableIdParam();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { startReceipt } = useActions();
  const { openReceipt } = useAppNavigation();
  const room = useRoomName(tableId);
  const orders = useAppState(useShallow((state) => selectTableOrders(state, tableId)));
  const isFree = orders.length === 0;
  const amount = formatMoney(sumBy(orders, calculateOpenCents));

  if (isFree && room === undefined) return <NotFoundScreen />;

  return (
    <Screen>
      <TableHeader
        tableId={tableId}
        subtitle={isFree ? room : t('table.openTotal', { room, amount })}
      />
      <ConnectionBanner />
      <ScreenContent>
        {isFree && (
          <EmptyState
            icon={Utensils}
            title={t('table.free.title')}
            message={t('table.free.message')}
          />
        )}
        {orders.map((order, index) => (
          <ReceiptCard key={order.receiptId} order={order} receiptNumber={index + 1} />
        ))}
      </ScreenContent>
      <ScreenFooter>
        <Button
          tone={isFree ? 'primary' : 'neutral'}
          icon={Plus}
          label={t('table.newReceipt')}
          onPress={() => openReceipt({ receiptId: startReceipt(tableId), origin: 'table' }, 'add')}
        />
      </ScreenFooter>
    </Screen>
  );
}
