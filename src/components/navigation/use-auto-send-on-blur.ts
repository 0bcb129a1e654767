import { useEffect, useRef } from 'react';
import { useActions } from '@/components/providers/app-context';
import { useVisibleReceiptId } from './use-visible-scope';

/** Watches the route, so the header button, the Android back button and the iOS swipe act alike. */
export function useAutoSendOnBlur(): void {
  const { autoSendDraft } = useActions();
  const receiptId = useVisibleReceiptId();
  const previousReceiptId = useRef(receiptId);

  useEffect(() => {
    const exitedReceiptId = previousReceiptId.current;
    previousReceiptId.current = receiptId;
    if (exitedReceiptId && exitedReceiptId !== receiptId) void autoSendDraft(exitedReceiptId);
  }, [autoSendDraft, receiptId]);
}
