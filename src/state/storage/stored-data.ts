import { z } from 'zod';
import { catalogSchema } from '@/domain/catalog/catalog';
import { connectionSchema } from '@/domain/pairing/connection';
import { draftSchema } from '@/domain/order/draft';
import { persistentNoticeSchema } from '@/domain/notice';
import { paymentSchema } from '@/domain/payment/payment';
import { paymentDraftSchema } from '@/domain/payment/payment-draft';
import { pendingOpSchema } from '@/domain/pending-op';
import { idSchema } from '@/domain/primitives';
import { receiptSchema } from '@/domain/order/receipt';
import { epochSchema } from '@/domain/snapshot';
import { printStatusSchema } from '@/domain/write';

/** An incompatible change to a stored schema needs a new version and a migration. */
export const FORMAT_VERSION = 1;

export const deviceDataSchema = z.object({
  connection: connectionSchema.nullable(),
  preferences: z.object({ keepScreenOn: z.boolean(), dismissedVersion: z.string().nullable() }),
});

const paymentResultSchema = z.object({
  tableId: idSchema,
  payment: paymentSchema,
  printStatus: printStatusSchema,
});

/** Everything that only this device knows about one register. It is saved in one write. */
export const localChangesSchema = z.object({
  drafts: z.record(idSchema, draftSchema),
  paymentDrafts: z.record(idSchema, paymentDraftSchema),
  operations: z.array(pendingOpSchema),
  paymentResults: z.array(paymentResultSchema),
  notices: z.array(z.object({ id: idSchema, notice: persistentNoticeSchema })),
});

export const cachedCatalogSchema = z.object({ registerId: idSchema, catalog: catalogSchema });

export const cachedSnapshotSchema = z.object({
  registerId: idSchema,
  epoch: epochSchema,
  receipts: z.array(receiptSchema),
  lastResponseTimeMs: z.number(),
  clockOffsetMs: z.number(),
});

export type DeviceData = z.infer<typeof deviceDataSchema>;
export type PaymentResult = z.infer<typeof paymentResultSchema>;
export type LocalChanges = z.infer<typeof localChangesSchema>;
