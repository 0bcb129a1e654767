import { useGlobalSearchParams, usePathname } from 'expo-router';
import { parseRouteId } from './route-params';

/** Returns the id of the receipt to which the focused screen belongs. */
export function useVisibleReceiptId(): string | undefined {
  const { receiptId } = useGlobalSearchParams();
  // After a deep link, Rooms inherits the parameters of the linked screen.
  return usePathname().startsWith('/receipt/') ? parseRouteId(receiptId) : undefined;
}

/** Returns the id of the table if Table is the focused screen. */
export function useVisibleTableId(): string | undefined {
  const { tableId } = useGlobalSearchParams();
  return usePathname().startsWith('/table/') ? parseRouteId(tableId) : undefined;
}
