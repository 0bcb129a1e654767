import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import { TabBannerSlot } from '@/components/notices/banner-slot';
import { RoomBrowser } from '@/components/tables/room-browser';
import { useTableSelection } from '@/components/navigation/table-selection';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useHardwareBack } from '@/components/navigation/use-hardware-back';
import type { Table } from '@/domain/catalog/catalog';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import { selectHasMalformedReceipt } from '@/state/selectors/table-selectors';
import { layout } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useStableCallback } from '@/ui/use-stable-callback';
import { DemoOffer } from './demo-offer';
import { PaymentResultOverlay } from './payment-result-overlay';
import { RoomsHeader } from './rooms-header';
import { RoomsPlaceholder } from './rooms-placeholder';
import { SidePane, type SidePaneProps } from './side-pane';
import { TableSearchResults } from './table-search-results';
import { UpdateNotice } from './update-notice';

export function RoomsScreen({ TableContent }: Pick<SidePaneProps, 'TableContent'>) {
  const { getState, actions } = useAppStore();
  const { openTable, openReceipt } = useAppNavigation();
  const hasCatalog = useAppState((state) => state.catalog !== null);
  const result = useAppState((state) => state.localChanges.paymentResults.at(-1));
  const [roomId, setRoomId] = useState<string>();
  const [query, setQuery] = useState<string | null>(null);
  const [resultHeight, setResultHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const selection = useTableSelection();
  const selectedTableId = selection?.tableId;
  const isSearching = query !== null;

  useHardwareBack(isSearching, () => setQuery(null));

  // Both keep their identity, so that a payment's result renders no tile.
  const handlePress = useStableCallback((table: Table) => {
    setQuery(null);
    if (!selection) return openTable(table.id);
    selection.selectTable(table.id);
    // Rooms keeps the focus, so the overlay does not dismiss its result.
    if (result) actions.dismissPaymentResult(result.payment.receiptId);
  });

  const handleLongPress = useStableCallback((table: Table) => {
    const [order, secondOrder] = selectTableOrders(getState(), table.id);
    const isMalformed = selectHasMalformedReceipt(getState(), table.id);
    if (secondOrder || order?.isActive === false || isMalformed) return handlePress(table);
    setQuery(null);
    selection?.selectTable(table.id);
    const receiptId = order?.receiptId ?? actions.startReceipt(table.id);
    openReceipt({ receiptId, origin: 'shortcut' }, 'add');
  });

  const gridOptions = {
    overlayHeight: result ? resultHeight : 0,
    selectedTableId,
    onPress: handlePress,
    onLongPress: handleLongPress,
  };

  return (
    <Screen>
      <View style={styles.columns}>
        <View style={layout.fill}>
          <RoomsHeader query={query} onChangeQuery={setQuery} />
          <View style={layout.fill}>
            {!hasCatalog && <RoomsPlaceholder />}
            {hasCatalog && isSearching && <TableSearchResults query={query} {...gridOptions} />}
            {hasCatalog && !isSearching && (
              <RoomBrowser
                showsOtherTables
                roomId={roomId}
                onSelectRoom={setRoomId}
                {...gridOptions}
              />
            )}
            {result && !isSearching && (
              <PaymentResultOverlay result={result} onHeightChange={setResultHeight} />
            )}
          </View>
          {!isSearching && !result && <DemoOffer />}
          {/* A selected table has its own banners. */}
          {selectedTableId === undefined ? <TabBannerSlot /> : <View style={{ height: bottom }} />}
          <UpdateNotice />
        </View>
        {selection && <SidePane tableId={selectedTableId} TableContent={TableContent} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
