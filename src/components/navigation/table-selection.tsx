import { createContext, use, useState, type PropsWithChildren } from 'react';
import { useAppStore } from '@/components/providers/app-context';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import { useHasTablePane } from '@/ui/theme';

type TableSelection = { tableId: string | undefined; selectTable(tableId: string): void };

const TableSelectionContext = createContext<TableSelection | null>(null);

/** Holds the table that a wide window shows beside Rooms. */
export function TableSelectionProvider({ children }: PropsWithChildren) {
  const { getState, actions } = useAppStore();
  const hasPane = useHasTablePane();
  const [tableId, setTableId] = useState<string>();

  /** Sends the drafts of the previous table, as leaving the screens of a receipt does. */
  function selectTable(nextTableId: string) {
    setTableId(nextTableId);
    if (tableId === undefined || tableId === nextTableId) return;
    for (const { receiptId, unsentUnitCount } of selectTableOrders(getState(), tableId)) {
      if (unsentUnitCount > 0) void actions.autoSendDraft(receiptId);
    }
  }

  return (
    <TableSelectionContext value={hasPane ? { tableId, selectTable } : null}>
      {children}
    </TableSelectionContext>
  );
}

/** Returns null if the window has no pane, and Table is a screen of its own. */
export function useTableSelection(): TableSelection | null {
  return use(TableSelectionContext);
}
