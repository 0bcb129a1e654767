import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useActions } from './app-context';

/** Watches the route, so the header button, the Android back button and the iOS swipe act alike. */
export function useSendOnLeave(): void {
  const { leaveReceipt } = useActions();
  const { receiptId } = useGlobalSearchParams<{ receiptId?: string }>();
  const previousReceiptId = useRef(receiptId);

  useEffect(() => {
    const leftReceiptId = previousReceiptId.current;
    previousReceiptId.current = receiptId;
    if (leftReceiptId && leftReceiptId !== receiptId) void leaveReceipt(leftReceiptId);
  }, [leaveReceipt, receiptId]);
}
