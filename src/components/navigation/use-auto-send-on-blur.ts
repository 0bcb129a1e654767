import { useEffect, useRef } from 'react';
import { useActions, useAppStore } from '@/components/providers/app-context';
import { selectTableOrders } from '@/state/selectors/order-selectors';
import { useHasTablePane } from '@/ui/theme';
import { useVisiblePaneTableId, useVisibleReceiptId } from './use-visible-scope';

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

/** Sends the drafts of the table that leaves the pane, except that of the receipt that opens. */
export function useAutoSendOnPaneBlur(): void {
  const { getState, actions } = useAppStore();
  const hasPane = useHasTablePane();
  const tableId = useVisiblePaneTableId();
  const visibleReceiptId = useVisibleReceiptId();
  const previousTableId = useRef(tableId);

  useEffect(() => {
    const exitedTableId = previousTableId.current;
    previousTableId.current = tableId;
    // A rotation also removes the pane, although the waiter is still ordering.
    if (!hasPane || !exitedTableId || exitedTableId === tableId) return;
    for (const { receiptId, unsentUnitCount } of selectTableOrders(getState(), exitedTableId)) {
      if (unsentUnitCount > 0 && receiptId !== visibleReceiptId) {
        void actions.autoSendDraft(receiptId);
      }
    }
  }, [actions, getState, hasPane, tableId, visibleReceiptId]);
}
