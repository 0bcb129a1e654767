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

export const SNAPSHOT_CACHE = {
  key: 'snapshot',
  schema: z.object({
    registerId: idSchema,
    epoch: z.string(),
    receipts: z.array(receiptSchema),
    malformedReceipts: z.array(malformedReceiptSchema).default([]),
    lastResponseTimeMs: z.number(),
    clockOffsetMs: z.number(),
  }),
  migrations: [],
};
