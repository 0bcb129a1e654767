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

export type Snapshot = z.infer<typeof snapshotSchema>;
