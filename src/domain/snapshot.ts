import { z } from 'zod';
import { counterSchema, timestampSchema } from './primitives';
import { receiptSchema } from './order/receipt';
import { uiReleaseSchema } from './ui-release';

/** Printable ASCII, because writes return the epoch in an HTTP header. */
export const epochSchema = z.string().regex(/^[!-~]{1,128}$/);

export const snapshotSchema = z.object({
  epoch: epochSchema,
  sequenceNumber: counterSchema,
  serverTime: timestampSchema,
  catalogVersion: counterSchema,
  uiRelease: uiReleaseSchema.nullable(),
  receipts: z.array(receiptSchema),
});

/** The readable fields of a receipt that violates the protocol. An unreadable id is null. */
export type MalformedReceipt = {
  id: string | null;
  tableId: string | null;
  /** 0 if it is unreadable. */
  sequenceNumber: number;
  /** False only if the receipt's state is `closed` or `cancelled`. */
  isActive: boolean;
};

export type Snapshot = z.infer<typeof snapshotSchema> & { malformedReceipts?: MalformedReceipt[] };
