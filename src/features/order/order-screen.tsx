import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { createStore } from 'zustand';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import { MenuButton } from '@/components/receipt-menu/menu-button';
import { TableHeader } from '@/components/tables/table-header';
import { useRoomName } from '@/components/tables/table-title';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import type { Line } from '@/domain/order/line';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsCounter } from '@/state/selectors/catalog-selectors';
import { selectHighestSeatNumber } from '@/state/selectors/menu-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { Screen, ScreenFooter } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { CounterMethods } from './counter/counter-methods';
import { LineEditor, type EditTarget } from './line-edit/line-editor';
import { NO_ALLERGENS } from './menu/allergen-filter';
import { MenuFooter } from './menu/menu-footer';
import { MenuPane } from './menu/menu-pane';
import { OrderMenu } from './receipt/order-menu';
import { ReceiptPane } from './receipt/receipt-pane';
import type { SeatSelection } from './seats/seat-toggle';
import { TabletLayout } from './tablet-layout';
import { useDraftRedirect } from './use-draft-redirect';
import { useOrderNavigation } from './use-order-navigation';

/** Shows `phonePane` on a phone and both panes on a tablet. An inactive receipt has no menu. */
export function OrderScreen({ phonePane }: { phonePane: 'menu' | 'receipt' }) {
  const t = useTranslate();
  const { receiptId, tableId, origin } = useReceiptRoute();
  const isActive = useAppState((state) => selectOrder(state, receiptId)?.isActive ?? false);
  const name = useAppState((state) => selectOrder(state, receiptId)?.name);
  const roomName = useRoomName(tableId);
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);
  const [orderMenuReceiptId, setOrderMenuReceiptId] = useState<string | null>(null);
  const isOrderMenuOpen = isActive && orderMenuReceiptId === receiptId;
  // The reset keeps OrderMenu closed if its receipt becomes active again.
  if (!isOrderMenuOpen && orderMenuReceiptId !== null) setOrderMenuReceiptId(null);
  // Not React state, so that a product tap does not render this screen.
  const [lastLineStore] = useState(() =>
    createStore<{ line: Line | null }>(() => ({ line: null })),
  );
  const [allergenFilter, setAllergenFilter] = useState(NO_ALLERGENS);
  const isCounter = useAppState((state) => selectIsCounter(state, tableId));
  const { getState } = useAppStore();
  const [seats, setSeats] = useState<SeatSelection>(() => ({
    isOn: !isCounter && selectHighestSeatNumber(getState(), receiptId) > 0,
  }));
  const activePane = useIsTablet() ? 'both' : phonePane;
  const pane = isActive ? activePane : 'receipt';
  const navigation = useOrderNavigation({
    receiptId,
    origin,
    isReceiptVisible: pane !== 'menu',
    isEditingLine: editTarget !== null,
  });
  useDraftRedirect(receiptId);

  /** Another unit of the same item keeps the stored line, and so renders only the strip's qty. */
  function setLastLine(line: Line) {
    if (!isEqual(lastLineStore.getState().line, line)) lastLineStore.setState({ line });
  }

  function formatSubtitle(): string {
    if (isCounter && pane !== 'receipt') return name || t('order.counter.newSale');
    if (pane !== 'menu') return compact([name, tableId && roomName]).join(' · ');
    const { seatNumber: number } = seats;
    return number ? t('order.seats.addItems', { number }) : t('order.addItems');
  }

  const paneProps = { receiptId, navigation, onEdit: setEditTarget };
  const menuButton = isActive && <MenuButton onPress={() => setOrderMenuReceiptId(receiptId)} />;
  const header = (
    <TableHeader tableId={tableId} subtitle={formatSubtitle()}>
      {pane === 'receipt' && menuButton}
    </TableHeader>
  );
  const menu = (
    <MenuPane
      receiptId={receiptId}
      isCounter={isCounter}
      seats={seats}
      onSeatsChange={setSeats}
      allergenFilter={allergenFilter}
      onAllergenFilterChange={setAllergenFilter}
      onAdded={setLastLine}
      onEdit={setEditTarget}
    />
  );
  const counterFooter = isCounter && (
    <ScreenFooter isFullWidth>
      <CounterMethods receiptId={receiptId} navigation={navigation} />
    </ScreenFooter>
  );
  const receipt = <ReceiptPane key={receiptId} {...paneProps} />;

  return (
    <Screen>
      {pane === 'both' ? (
        <TabletLayout
          header={header}
          menu={menu}
          menuFooter={counterFooter}
          menuButton={menuButton}
          receipt={receipt}
        />
      ) : (
        header
      )}
      {pane === 'receipt' && receipt}
      {pane === 'menu' && (
        <>
          {menu}
          <MenuFooter {...paneProps} isCounter={isCounter} lastLineStore={lastLineStore} />
        </>
      )}
      {/* The sheets are outside the layouts, so a rotation keeps their input. */}
      {isOrderMenuOpen && (
        <OrderMenu receiptId={receiptId} onClose={() => setOrderMenuReceiptId(null)} />
      )}
      {editTarget && (
        <LineEditor
          receiptId={receiptId}
          target={editTarget}
          allergenFilter={allergenFilter}
          onSaved={setLastLine}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Screen>
  );
}
