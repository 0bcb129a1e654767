import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ComponentType } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { FallbackContent } from '@/components/navigation/fallback-screens';
import { useTableSelection } from '@/components/navigation/table-selection';
import { useAppState } from '@/components/providers/app-context';
import { TablePaneHeader, type TableHeaderProps } from '@/components/tables/table-header';
import { useRoomName } from '@/components/tables/table-title';
import { useTranslate } from '@/i18n/translate-context';
import { selectRoom } from '@/state/selectors/catalog-selectors';
import { selectOrder, selectTableOrders } from '@/state/selectors/order-selectors';
import { selectHasMalformedReceipt } from '@/state/selectors/table-selectors';
import { EmptyState } from '@/ui/empty-state';
import { OccupiedTable } from './occupied-table';

export type TablePaneProps = {
  tableId: string;
  /** Takes the first order in place. The route supplies it, because it belongs to another feature. */
  FreeTable: ComponentType<{
    tableId: string;
    receiptId: string | null;
    onReceiptIdChange(receiptId: string | null): void;
    onEditingChange(isEditingLine: boolean): void;
  }>;
  /** Defaults to the header beside Rooms, which has no Back button. */
  Header?: ComponentType<TableHeaderProps>;
};

/** The header, content and footer of Table, for a column. Give it `tableId` as its key. */
export function TablePane({ tableId, FreeTable, Header = TablePaneHeader }: TablePaneProps) {
  const t = useTranslate();
  const selection = useTableSelection();
  const room = useRoomName(tableId);
  const orders = useAppState(useShallow((state) => selectTableOrders(state, tableId)));
  const isListed = useAppState((state) => selectRoom(state, tableId) !== undefined);
  const hasMalformedReceipt = useAppState((state) => selectHasMalformedReceipt(state, tableId));
  const isFree = orders.length === 0 && !hasMalformedReceipt;
  const [startedReceiptId, setStartedReceiptId] = useState<string | null>(null);
  // FreeTable stays until its Line edit closes, whatever happens to the table meanwhile.
  const [isEditingLine, setIsEditingLine] = useState(false);
  // Beside Rooms the pane stays mounted after Send, and that receipt can then be paid or moved.
  const newReceiptId = useAppState((state) =>
    isEditingLine || (startedReceiptId && selectOrder(state, startedReceiptId)?.status === 'new')
      ? startedReceiptId
      : null,
  );
  const isStarting = isEditingLine || orders.some(({ receiptId }) => receiptId === newReceiptId);

  if (isFree && !isListed && !isEditingLine) {
    return (
      <FallbackContent onExit={() => selection?.selectTable(undefined)}>
        <EmptyState
          icon={MapPinOff}
          title={t('connection.unlistedTable.title')}
          message={t('connection.unlistedTable.message')}
        />
      </FallbackContent>
    );
  }
  if (!isFree && !isStarting) {
    return <OccupiedTable tableId={tableId} orders={orders} Header={Header} />;
  }
  return (
    <>
      <Header tableId={tableId} subtitle={room} />
      <FreeTable
        tableId={tableId}
        receiptId={newReceiptId}
        onReceiptIdChange={setStartedReceiptId}
        onEditingChange={setIsEditingLine}
      />
    </>
  );
}
