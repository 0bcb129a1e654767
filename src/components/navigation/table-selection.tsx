import { createContext, use, useState, type PropsWithChildren } from 'react';
import { useAppState } from '@/components/providers/app-context';
import { useHasTablePane } from '@/ui/theme';

type TableSelection = {
  tableId: string | undefined;
  selectTable(tableId: string | undefined): void;
};

const TableSelectionContext = createContext<TableSelection | null>(null);

/** Holds the table that a wide window shows beside Rooms. */
export function TableSelectionProvider({ children }: PropsWithChildren) {
  const hasPane = useHasTablePane();
  const [tableId, selectTable] = useState<string>();
  const isPaired = useAppState(({ pairing }) => pairing.status === 'paired');
  // The next register may have no such table.
  if (!isPaired && tableId !== undefined) selectTable(undefined);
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
