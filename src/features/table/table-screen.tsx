import { sumBy } from 'es-toolkit/math/sumBy';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { BannerSlot } from '@/components/notices/banner-slot';
import { FallbackContent } from '@/components/navigation/fallback-screens';
import { TableHeader } from '@/components/tables/table-header';
import { useRoomName } from '@/components/tables/table-title';
import { useTableIdParam } from '@/components/navigation/route-params';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { calculateOpenCents } from '@/domain/order/table-summary';
import { selectRoom } from '@/state/selectors/catalog-selectors';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import { selectHasMalformedReceipt } from '@/state/selectors/table-selectors';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { ReceiptCard } from './receipt-card';

function UnlistedTableScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <FallbackContent>
        <EmptyState
          icon={MapPinOff}
          title={t('connection.unlistedTable.title')}
          message={t('connection.unlistedTable.message')}
        />
      </FallbackContent>
    </Screen>
  );
}

type TableScreenProps = {
  /** Takes the first order in place. The route supplies it, because it belongs to another feature. */
  FreeTable: ComponentType<{
    tableId: string;
    receiptId: string | null;
    onReceiptIdChange(receiptId: string | null): void;
  }>;
};

export function TableScreen({ FreeTable }: TableScreenProps) {
  const tableId = useTableIdParam();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { startReceipt } = useActions();
  const { openReceipt } = useAppNavigation();
  const room = useRoomName(tableId);
  const orders = useAppState(useShallow((state) => selectTableOrders(state, tableId)));
  const isListed = useAppState((state) => selectRoom(state, tableId) !== undefined);
  const hasMalformedReceipt = useAppState((state) => selectHasMalformedReceipt(state, tableId));
  const isFree = orders.length === 0 && !hasMalformedReceipt;
  const [startedReceiptId, setStartedReceiptId] = useState<string | null>(null);
  const isStarting = orders.some(
    ({ receiptId, status }) => receiptId === startedReceiptId && status === 'new',
  );
  const amount = formatMoney(sumBy(orders, calculateOpenCents));

  if (isFree && !isListed) return <UnlistedTableScreen />;

  if (isFree || isStarting) {
    return (
      <Screen>
        <TableHeader tableId={tableId} subtitle={room} />
        <FreeTable
          tableId={tableId}
          receiptId={startedReceiptId}
          onReceiptIdChange={setStartedReceiptId}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <TableHeader
        tableId={tableId}
        subtitle={hasMalformedReceipt ? room : t('table.openTotal', { room, amount })}
      />
      <ScreenContent>
        {hasMalformedReceipt && (
          <Banner
            tone="error"
            icon={TriangleAlert}
            title={t('connection.malformedReceipt.title')}
            message={t('connection.malformedReceipt.tableMessage')}
          />
        )}
        {orders.map((order, index) => (
          <ReceiptCard key={order.receiptId} order={order} receiptNumber={index + 1} />
        ))}
      </ScreenContent>
      <BannerSlot scope={{ tableId }} isAtBottom={!isListed} />
      {isListed && (
        <ScreenFooter>
          <Button
            tone="neutral"
            icon={Plus}
            label={t('table.newReceipt')}
            onPress={() =>
              openReceipt({ receiptId: startReceipt(tableId), origin: 'table' }, 'add')
            }
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
