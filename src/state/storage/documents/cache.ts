import { z } from 'zod';
import { catalogSchema } from '@/domain/catalog/catalog';
import { receiptSchema } from '@/domain/order/receipt';
import { idSchema } from '@/domain/primitives';
import { malformedReceiptSchema } from '@/domain/snapshot';

// The cache holds the register's responses, so it is validated as they are. A wire schema that
// rejects the cache of a released version needs a migration here.

export const CATALOG_CACHE = {
  key: 'catalog',
  schema: z.object({
    registerId: idSchema,
    catalog: catalogSchema.extend({ deletedTables: catalogSchema.shape.tables.optional() }),
  }),
  migrations: [],
};

export const cachedSnapshotSchema = z.object({
  registerId: idSchema,
  epoch: z.string(),
  receipts: z.array(receiptSchema),
  malformedReceipts: z.array(malformedReceiptSchema).default([]),
  lastResponseTimeMs: z.number(),
  clockOffsetMs: z.number(),
});

export type CachedSnapshot = z.infer<typeof cachedSnapshotSchema>;

/** Later segments replace most of its receipts, so only the merged result is validated in full. */
const segmentSchema = cachedSnapshotSchema.extend({
  /** Shared by the segments of one log. Version 1.0.0 stored one segment, without it. */
  logId: z.string().optional(),
  receipts: z.array(z.looseObject({ id: z.string() })),
  removedReceiptIds: z.array(z.string()).default([]),
});

/** Segment 0 holds all receipts, and each later one those that changed since its predecessor. */
export function defineSnapshotSegment(index: number) {
  const key = index === 0 ? 'snapshot' : `snapshot-${index}`;
  return { key, schema: segmentSchema, migrations: [] };
}
