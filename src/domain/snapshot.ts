import { z } from 'zod';
import { counterSchema, idSchema, timestampSchema } from './primitives';
import { receiptSchema } from './order/receipt';
import { uiReleaseSchema } from './ui-release';

/** Printable ASCII, because writes return the epoch in an HTTP header. */
export const epochSchema = z.string().regex(/^[!-~]{1,128}$/);

/** By product id. A product without an entry is unlimited. */
export const stockCountsSchema = z.record(idSchema, counterSchema);

export type StockCounts = z.infer<typeof stockCountsSchema>;

export const snapshotSchema = z.object({
  epoch: epochSchema,
  sequenceNumber: counterSchema,
  /** Marks a delta: `receipts` holds those that changed after it, closed and cancelled included. */
  baseSequenceNumber: counterSchema.optional(),
  serverTime: timestampSchema,
  catalogVersion: counterSchema,
  uiRelease: uiReleaseSchema.nullable(),
  receipts: z.array(receiptSchema),
  stockCounts: stockCountsSchema.optional(),
});

/** The readable fields of a receipt that violates the protocol. An unreadable id is null. */
export const malformedReceiptSchema = z.object({
  id: idSchema.nullable(),
  tableId: idSchema.nullable(),
  /** 0 if it is unreadable. */
  sequenceNumber: counterSchema,
  /** False only if the receipt's state is `closed` or `cancelled`. */
  isActive: z.boolean(),
});

/** A device has every change of `epoch` up to and including `sequenceNumber`. */
export type ResumePoint = { epoch: string; sequenceNumber: number };

export type MalformedReceipt = z.infer<typeof malformedReceiptSchema>;
export type Snapshot = z.infer<typeof snapshotSchema> & { malformedReceipts?: MalformedReceipt[] };
