import { useGlobalSearchParams, usePathname } from 'expo-router';
import { parseRouteId } from './route-params';
import { useTableSelection } from './table-selection';

/** Returns the id of the receipt to which the focused screen belongs. */
export function useVisibleReceiptId(): string | undefined {
  const { receiptId } = useGlobalSearchParams();
  return usePathname().startsWith('/receipt/') ? parseRouteId(receiptId) : undefined;
}

/** Returns the id of the table beside Rooms if Rooms is the focused screen. */
export function useVisiblePaneTableId(): string | undefined {
  const selection = useTableSelection();
  return usePathname() === '/' ? selection?.tableId : undefined;
}

/** Returns the id of the table that the focused screen shows, as Table or beside Rooms. */
export function useVisibleTableId(): string | undefined {
  const { tableId } = useGlobalSearchParams();
  const paneTableId = useVisiblePaneTableId();
  return usePathname().startsWith('/table/') ? parseRouteId(tableId) : paneTableId;
}
