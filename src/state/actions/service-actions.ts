import type { Receipt } from '@/domain/order/receipt';
import type { PrintPayload } from '@/domain/write';
import type { SessionManager } from '@/state/session/session-manager';

type ReceiptReference = Pick<Receipt, 'id' | 'tableId'>;

/** The unversioned writes. They cause no conflict with a draft or a payment. */
export function createServiceActions({ submitWrite }: SessionManager) {
  return {
    setKitchenStatus: (
      { id, tableId }: ReceiptReference,
      lineIds: string[],
      status: 'fired' | 'served',
    ) =>
      submitWrite({ kind: 'kitchen_status', receiptId: id, tableId, payload: { lineIds, status } }),

    takeOverReceipt: ({ id, tableId }: ReceiptReference) =>
      submitWrite({ kind: 'assignment', receiptId: id, tableId, payload: {} }),

    requestPrint: ({ id, tableId }: ReceiptReference, payload: PrintPayload) =>
      submitWrite({ kind: 'print', receiptId: id, tableId, payload }),
  };
}
