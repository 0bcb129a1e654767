import { z } from 'zod';
import { persistentNoticeSchema } from '@/domain/notice';
import { draftSchema } from '@/domain/order/draft/draft';
import { paymentDraftSchema } from '@/domain/payment/payment-draft';
import { storedPartSchema } from '@/domain/payment/stored-part';
import { pendingOpSchema } from '@/domain/pending-op';
import { counterSchema, idSchema } from '@/domain/primitives';
import { journalEntrySchema } from '@/domain/shift/journal-entry';
import { migrateLocalChangesToVersion2 } from '@/state/storage/migrations/local-changes-2';
import type { DocumentDefinition } from '@/state/storage/stored-document';

const paymentResultSchema = z.object({
  tableId: idSchema,
  payment: z.object({
    receiptId: idSchema,
    parts: z.array(storedPartSchema),
    changeCents: z.int().nonnegative(),
    status: z.literal('confirmed'),
    registerReceiptNo: z.string(),
  }),
  printStatus: z.enum(['printed', 'failed']),
  /** The change of the guest who paid last. payment.changeCents adds up that of all guests. */
  lastChangeCents: z.int().nonnegative(),
});

const localChangesSchema = z.object({
  drafts: z.record(idSchema, draftSchema).default({}),
  paymentDrafts: z.record(idSchema, paymentDraftSchema).default({}),
  operations: z.array(pendingOpSchema).default([]),
  /** The confirmed payments that the document of the open shift may still lack. */
  journalOutbox: z.array(journalEntrySchema).default([]),
  /** Undismissed results, oldest first. An invalid list is dropped: the register has the payments. */
  paymentResults: z.array(paymentResultSchema).catch([]),
  /** The revision of the latest report of an unbooked sum. */
  unbookedRevision: counterSchema.catch(0),
  /** The lines that were held when the latest epoch began. Absent before the first reset. */
  restoredHeldLineIds: z.array(idSchema).optional(),
  notices: z.array(z.object({ id: idSchema, notice: persistentNoticeSchema })).default([]),
});

export type PaymentResult = z.infer<typeof paymentResultSchema>;

/** The data for one register that exists only on this device. It is saved in one write. */
export type LocalChanges = z.infer<typeof localChangesSchema>;

export const EMPTY_LOCAL_CHANGES = localChangesSchema.parse({});

export function defineLocalChangesDocument(registerId: string): DocumentDefinition<LocalChanges> {
  return {
    key: `local-changes.${registerId}`,
    previousKey: `work.${registerId}`,
    schema: localChangesSchema,
    migrations: [migrateLocalChangesToVersion2],
    emptyData: EMPTY_LOCAL_CHANGES,
    recordDepth: 2,
  };
}
