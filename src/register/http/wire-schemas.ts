import { z } from 'zod';
import { MAX_DEVICE_LABEL_LENGTH } from '@/domain/pairing/connection';
import { counterSchema, idSchema, timestampSchema } from '@/domain/primitives';
import { receiptSchema } from '@/domain/order/receipt';
import { snapshotSchema, stockCountsSchema } from '@/domain/snapshot';
import { uiReleaseSchema } from '@/domain/ui-release';

export const deviceLabelSchema = z.string().min(1).max(MAX_DEVICE_LABEL_LENGTH);

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  lineId: idSchema.optional(),
  voucherCode: z.string().optional(),
});

export const conflictBodySchema = z.object({
  code: z.enum(['version_conflict', 'receipt_locked', 'receipt_closed']),
  message: z.string(),
  receipt: receiptSchema,
});

export const catalogEventSchema = z.object({
  type: z.literal('catalog.updated'),
  catalogVersion: counterSchema,
});

export const heartbeatSchema = z.object({
  type: z.literal('heartbeat'),
  serverTime: timestampSchema,
});

export const stockEventSchema = z.object({
  type: z.literal('stock.updated'),
  stockCounts: stockCountsSchema,
  sequenceNumber: counterSchema,
});

export const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snapshot'), snapshot: snapshotSchema }),
  z.object({ type: z.literal('receipt.updated'), receipt: receiptSchema }),
  catalogEventSchema,
  stockEventSchema,
  z.object({ type: z.literal('ui.updated'), uiRelease: uiReleaseSchema.nullable() }),
  heartbeatSchema,
]);
