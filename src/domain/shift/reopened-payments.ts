import type { ReopenedPayment } from '@/domain/notice';
import type { Receipt } from '@/domain/order/receipt';
import { sumChargeCents } from '@/domain/payment/payment';
import type { JournalEntry } from './journal-entry';

/**
 * Returns the `entries` whose receipt is among the open `receipts` again. `clockOffsetMs` is the
 * register's time minus the device's time.
 */
export function listReopenedPayments(
  entries: readonly JournalEntry[],
  receipts: Readonly<Record<string, Receipt>>,
  clockOffsetMs: number,
): ReopenedPayment[] {
  return entries.flatMap(({ receiptId, registerReceiptNo, paidAt, parts }) => {
    const receipt = receipts[receiptId];
    // A restored register can give the same id to a later receipt.
    if (!receipt || Date.parse(receipt.createdAt) > Date.parse(paidAt) + clockOffsetMs) return [];
    return { tableId: receipt.tableId, registerReceiptNo, chargeCents: sumChargeCents(parts) };
  });
}
