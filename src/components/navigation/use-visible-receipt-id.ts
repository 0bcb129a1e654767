import { useGlobalSearchParams, usePathname } from 'expo-router';

/** Returns the id of the receipt to which the focused screen belongs. */
export function useVisibleReceiptId(): string | undefined {
  const { receiptId } = useGlobalSearchParams<{ receiptId?: string }>();
  // After a deep link, Rooms inherits the parameters of the linked screen.
  return usePathname().startsWith('/receipt/') ? receiptId : undefined;
}
