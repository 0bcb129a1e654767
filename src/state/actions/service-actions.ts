import type { Receipt } from '@/domain/order/receipt';
import type { PrintPayload } from '@/domain/write';
import type { GetSession } from '@/state/session/session';
import type { WriteIntent, WriteOutcome } from '@/state/writes/writer';

type ReceiptReference = Pick<Receipt, 'id' | 'tableId'>;

/** The unversioned writes. They cause no conflict with a draft or a payment. */
export function createServiceActions(getSession: GetSession) {
  async function submitWrite(intent: WriteIntent): Promise<WriteOutcome> {
    return getSession()?.writer.submitWrite(intent) ?? 'not_sent';
  }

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
