import { useState } from 'react';
import { selectNoticeTableId } from '@/state/selectors/notice-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { useAppState } from '@/components/providers/app-context';
import { useReceiptParams, type ReceiptParams } from './route-params';

/** The parameters of a receipt's screen. `tableId` keeps its last value once the receipt is gone. */
export function useReceiptRoute(): ReceiptParams & { tableId: string } {
  const params = useReceiptParams();
  const currentTableId = useAppState(
    (state) =>
      selectOrder(state, params.receiptId)?.tableId ?? selectNoticeTableId(state, params.receiptId),
  );
  const [tableId, setTableId] = useState(currentTableId ?? '');
  if (currentTableId !== undefined && currentTableId !== tableId) setTableId(currentTableId);
  return { ...params, tableId };
}
