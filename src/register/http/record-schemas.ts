import { uniqBy } from 'es-toolkit/array/uniqBy';
import { pickBy } from 'es-toolkit/object/pickBy';
import { z } from 'zod';
import { catalogSchema, type Catalog } from '@/domain/catalog/catalog';
import {
  calculateTotalCents,
  isReceiptActive,
  receiptSchema,
  type Receipt,
} from '@/domain/order/receipt';
import { counterSchema, idSchema } from '@/domain/primitives';
import {
  snapshotSchema,
  type MalformedReceipt,
  type Snapshot,
  type StockCounts,
} from '@/domain/snapshot';
import { uiReleaseSchema } from '@/domain/ui-release';
import type { WriteResponse } from '@/domain/write';
import type { RegisterEvent } from '@/register/events';
import {
  catalogEventSchema,
  conflictBodySchema,
  heartbeatSchema,
  stockEventSchema,
} from './wire-schemas';

// ENDPOINTS states what a register must send. The client parses with the schemas below, which
// validate each record alone, so that a malformed record invalidates only itself.

const recordsSchema = z.array(z.unknown());
const tolerantUiReleaseSchema = uiReleaseSchema.nullable().catch(null);

/** A product with a malformed count is shown as unlimited, and the register still limits it. */
const tolerantStockCountsSchema = z
  .record(z.string(), z.unknown())
  .catch({})
  .transform(
    (counts) => pickBy(counts, (count) => counterSchema.safeParse(count).success) as StockCounts,
  );

const consistentReceiptSchema = receiptSchema.refine(
  (receipt) =>
    !isReceiptActive(receipt) || receipt.totalCents === calculateTotalCents(receipt.lines),
);

/** Accepts any value. */
const readableFieldsSchema = z
  .object({
    id: idSchema.nullable().catch(null),
    tableId: idSchema.nullable().catch(null),
    sequenceNumber: counterSchema.catch(0),
    state: receiptSchema.shape.state.catch('open'),
  })
  .catch({ id: null, tableId: null, sequenceNumber: 0, state: 'open' })
  .transform(({ state, ...fields }): MalformedReceipt => ({
    ...fields,
    isActive: state !== 'closed' && state !== 'cancelled',
  }));

function partitionReceipts(records: unknown[]): Pick<Snapshot, 'receipts' | 'malformedReceipts'> {
  const receipts: Receipt[] = [];
  const malformedReceipts: MalformedReceipt[] = [];
  for (const record of records) {
    const parsed = consistentReceiptSchema.safeParse(record);
    if (parsed.success) receipts.push(parsed.data);
    else malformedReceipts.push(readableFieldsSchema.parse(record));
  }
  return malformedReceipts.length > 0 ? { receipts, malformedReceipts } : { receipts };
}

export const tolerantSnapshotSchema = snapshotSchema
  .extend({
    uiRelease: tolerantUiReleaseSchema,
    receipts: recordsSchema,
    stockCounts: tolerantStockCountsSchema.optional(),
  })
  .transform((snapshot): Snapshot => ({ ...snapshot, ...partitionReceipts(snapshot.receipts) }));

export function createTolerantWriteSchema(responseSchema: z.ZodObject<{ receipts: z.ZodType }>) {
  return responseSchema
    .extend({ receipts: recordsSchema })
    .transform((response): WriteResponse => ({
      ...response,
      ...partitionReceipts(response.receipts),
    }));
}

/** A 409 rejects its write even if the client cannot read the current receipt. */
export const malformedConflictSchema = conflictBodySchema.extend({
  receipt: z.object({}),
});

/** Without `id` and `sequenceNumber` a change has no order, and only a whole snapshot repairs that. */
export function isOrderable({ id, sequenceNumber }: MalformedReceipt): boolean {
  return id !== null && sequenceNumber > 0;
}

const malformedReceiptEventSchema = z
  .object({
    type: z.literal('receipt.updated'),
    receipt: readableFieldsSchema.refine(isOrderable),
  })
  .transform(({ receipt }) => ({ type: 'receipt.malformed', receipt }) as const);

export const tolerantEventSchema: z.ZodType<RegisterEvent> = z.union([
  heartbeatSchema,
  z.object({ type: z.literal('receipt.updated'), receipt: consistentReceiptSchema }),
  malformedReceiptEventSchema,
  z.object({ type: z.literal('snapshot'), snapshot: tolerantSnapshotSchema }),
  z.object({ type: z.literal('ui.updated'), uiRelease: tolerantUiReleaseSchema }),
  catalogEventSchema,
  stockEventSchema.extend({ stockCounts: tolerantStockCountsSchema }),
]);

/** Returns the valid `records`. Of several with one id, only the first is valid. */
function filterValidRecords<Item extends { id: string }>(
  schema: z.ZodArray<z.ZodType<Item>>,
  records: unknown[],
): Item[] {
  const items = records.flatMap((record) => schema.element.safeParse(record).data ?? []);
  return uniqBy(items, ({ id }) => id);
}

export const tolerantCatalogSchema = catalogSchema
  .extend({
    capabilities: recordsSchema,
    rooms: recordsSchema,
    tables: recordsSchema,
    categories: recordsSchema,
    products: recordsSchema,
    optionGroups: recordsSchema.default([]),
    courses: recordsSchema.default([]),
    discounts: recordsSchema.default([]),
    voidReasons: recordsSchema.default([]),
  })
  .transform((input): Catalog => {
    const { shape } = catalogSchema;
    const optionGroups = filterValidRecords(shape.optionGroups.unwrap(), input.optionGroups);
    const groupIds = new Set(optionGroups.map(({ id }) => id));
    const catalog = {
      ...input,
      capabilities: input.capabilities.filter((capability) => typeof capability === 'string'),
      rooms: filterValidRecords(shape.rooms, input.rooms),
      tables: filterValidRecords(shape.tables, input.tables),
      categories: filterValidRecords(shape.categories, input.categories),
      // Without one of its option groups, a product cannot be ordered correctly.
      products: filterValidRecords(shape.products, input.products).filter(
        ({ optionGroupIds = [] }) => optionGroupIds.every((id) => groupIds.has(id)),
      ),
      optionGroups,
      courses: filterValidRecords(shape.courses.unwrap(), input.courses),
      discounts: filterValidRecords(shape.discounts.unwrap(), input.discounts),
      voidReasons: filterValidRecords(shape.voidReasons.unwrap(), input.voidReasons),
    };
    const malformedCounts = {
      rooms: input.rooms.length - catalog.rooms.length,
      tables: input.tables.length - catalog.tables.length,
      categories: input.categories.length - catalog.categories.length,
      products: input.products.length - catalog.products.length,
    };
    const hasMalformedRecords = Object.values(malformedCounts).some((count) => count > 0);
    return hasMalformedRecords ? { ...catalog, malformedCounts } : catalog;
  });
