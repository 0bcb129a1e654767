import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';
import type { Receipt } from '@/domain/order/receipt';
import type { Payment } from '@/domain/payment/payment';
import { storedPartSchema } from '@/domain/payment/stored-part';
import type { PendingOp } from '@/domain/pending-op';
import { idSchema, timestampSchema } from '@/domain/primitives';

const journalPartSchema = storedPartSchema.omit({ voucherCode: true });

/** A payment that the register has booked for this device. */
export const journalEntrySchema = z.object({
  /** The idempotency key of the payment. Receipt ids and numbers can repeat in a new epoch. */
  id: idSchema,
  receiptId: idSchema,
  tableId: idSchema,
  receiptName: z.string().optional(),
  registerReceiptNo: z.string(),
  /** The device time of the tap on Finish, which can precede the confirmation by an outage. */
  paidAt: timestampSchema,
  parts: z.array(journalPartSchema),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** `receipts` are those of the response that confirmed `operation`. */
export function createJournalEntry(
  { id, receiptId, tableId, createdAt }: PendingOp,
  { registerReceiptNo, parts }: Payment,
  receipts: readonly Receipt[],
): JournalEntry {
  return {
    id,
    receiptId,
    tableId,
    receiptName: receipts.find((receipt) => receipt.id === receiptId)?.name,
    registerReceiptNo,
    paidAt: createdAt,
    parts: parts.map((part) => pick(part, journalPartSchema.keyof().options)),
  };
}
