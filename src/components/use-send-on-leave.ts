import { useEffect, useRef } from 'react';
import { useActions } from './app-context';
import { useShownReceiptId } from './use-shown-receipt-id';

/** Watches the route, so the header button, the Android back button and the iOS swipe act alike. */
export function useSendOnLeave(): void {
  const { leaveReceipt } = useActions();
  const receiptId = useShownReceiptId();
  const previousReceiptId = useRef(receiptId);

  useEffect(() => {
    const exitedReceiptId = previousReceiptId.current;
    previousReceiptId.current = receiptId;
    if (exitedReceiptId && exitedReceiptId !== receiptId) void leaveReceipt(exitedReceiptId);
  }, [leaveReceipt, receiptId]);
}
