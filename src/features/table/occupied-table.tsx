import { sumBy } from 'es-toolkit/math/sumBy';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import { RepeatSheet } from '@/components/lines/repeat-sheet';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { BannerSlot } from '@/components/notices/banner-slot';
import { ScreenBanner } from '@/components/notices/screen-banner';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { MenuButton } from '@/components/receipt-menu/menu-button';
import { ReceiptMenu } from '@/components/receipt-menu/receipt-menu';
import type { TableHeaderProps } from '@/components/tables/table-header';
import { useRoomName } from '@/components/tables/table-title';
import type { Order } from '@/domain/order/order';
import { calculateOpenCents } from '@/domain/order/table-summary';
import { useTranslate } from '@/i18n/translate-context';
import { selectRoom } from '@/state/selectors/catalog-selectors';
import { selectHasMalformedReceipt } from '@/state/selectors/table-selectors';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { layout } from '@/ui/row';
import { ScreenFooter } from '@/ui/screen';
import { SheetModal } from '@/ui/sheet-modal';
import { spacing } from '@/ui/tokens';
import { ActionBar } from './receipts/action-bar';
import { CardMenu } from './receipts/card-menu';
import { ReceiptCards } from './receipts/receipt-cards';
import { useStatusBanners } from './receipts/use-status-banners';

type OpenSheet = { type: 'menu' | 'cardMenu' | 'repeat'; receiptId: string };

type TableSheetProps = {
  sheet: OpenSheet;
  orders: Order[];
  onChange(sheet: OpenSheet | null): void;
};

/** Outside the list, so that another device's change to the table cannot unmount a sheet. */
function TableSheet({ sheet: { type, receiptId }, orders, onChange }: TableSheetProps) {
  const t = useTranslate();
  const { returnToRooms } = useAppNavigation();
  const index = orders.findIndex((order) => order.receiptId === receiptId);
  const order = orders[index];
  if (!order?.isActive) return null;
  const props = { order, onClose: () => onChange(null) };
  const content = match(type)
    .with('menu', () => <ReceiptMenu {...props} />)
    .with('cardMenu', () => (
      <CardMenu
        {...props}
        receiptNumber={index + 1}
        onRepeat={() => onChange({ type: 'repeat', receiptId })}
      />
    ))
    .with('repeat', () => <RepeatSheet {...props} onSent={returnToRooms} />)
    .exhaustive();
  const label = t(type === 'repeat' ? 'order.repeat.title' : 'table.more');
  return <SheetModal label={label}>{content}</SheetModal>;
}

function StatusBanners({ order }: { order: Order }) {
  return useStatusBanners(order).map((banner) => <ScreenBanner key={banner.title} {...banner} />);
}

function NewReceiptFooter({ tableId }: { tableId: string }) {
  const t = useTranslate();
  const { startReceipt } = useActions();
  const { openReceipt } = useAppNavigation();
  return (
    <ScreenFooter>
      <Button
        tone="neutral"
        icon={Plus}
        label={t('table.newReceipt')}
        onPress={() => openReceipt({ receiptId: startReceipt(tableId), origin: 'table' }, 'add')}
      />
    </ScreenFooter>
  );
}

type OccupiedTableProps = {
  tableId: string;
  orders: Order[];
  Header: ComponentType<TableHeaderProps>;
};

/** One open receipt has the action bar. Of several, each card has its own actions. */
export function OccupiedTable({ tableId, orders, Header }: OccupiedTableProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const room = useRoomName(tableId);
  const isListed = useAppState((state) => selectRoom(state, tableId) !== undefined);
  const hasMalformedReceipt = useAppState((state) => selectHasMalformedReceipt(state, tableId));
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const singleOrder = orders.length === 1 ? orders[0] : undefined;
  const barOrder = singleOrder?.isActive ? singleOrder : undefined;
  const amount = formatMoney(sumBy(orders, calculateOpenCents));

  return (
    <>
      <Header
        tableId={tableId}
        subtitle={
          singleOrder || hasMalformedReceipt ? room : room && t('table.openTotal', { room, amount })
        }
      >
        {barOrder && (
          <MenuButton onPress={() => setSheet({ type: 'menu', receiptId: barOrder.receiptId })} />
        )}
      </Header>
      <View style={layout.readableColumn}>
        {hasMalformedReceipt && (
          <Banner
            tone="error"
            icon={TriangleAlert}
            title={t('connection.malformedReceipt.title')}
            message={t('connection.malformedReceipt.tableMessage')}
            style={styles.banner}
          />
        )}
        <ReceiptCards
          orders={orders}
          onOpenMenu={(receiptId) => setSheet({ type: 'cardMenu', receiptId })}
        />
      </View>
      <BannerSlot scope={{ tableId }} isAtBottom={!barOrder && !isListed}>
        {singleOrder && <StatusBanners order={singleOrder} />}
      </BannerSlot>
      {barOrder && (
        <ActionBar
          // A press that began on one receipt must not end on the receipt that replaces it.
          key={barOrder.receiptId}
          order={barOrder}
          onRepeat={() => setSheet({ type: 'repeat', receiptId: barOrder.receiptId })}
        />
      )}
      {!barOrder && isListed && <NewReceiptFooter tableId={tableId} />}
      {sheet && <TableSheet sheet={sheet} orders={orders} onChange={setSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
