import { z } from 'zod';
import { EURO_CASH_UNITS } from '@/domain/payment/cash-units';
import { counterSchema, idSchema } from '@/domain/primitives';

const roomSchema = z.object({ id: idSchema, name: z.string(), sort: z.number() });
const tableSchema = z.object({ id: idSchema, roomId: idSchema, name: z.string() });
const categorySchema = z.object({ id: idSchema, name: z.string(), sort: z.number() });

export const productSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  name: z.string(),
  priceCents: z.int(),
  taxRatePct: z.number(),
  active: z.boolean(),
});

export const catalogSchema = z.object({
  catalogVersion: counterSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  cashIncrementCents: z.int().positive().default(EURO_CASH_UNITS.cashIncrementCents),
  banknoteDenominationsCents: z
    .array(z.int().positive())
    .default(EURO_CASH_UNITS.banknoteDenominationsCents),
  capabilities: z.array(z.string()),
  rooms: z.array(roomSchema),
  tables: z.array(tableSchema),
  categories: z.array(categorySchema),
  products: z.array(productSchema),
});

export type Room = z.infer<typeof roomSchema>;
export type Table = z.infer<typeof tableSchema> & {
  /** Set by the app if `name` alone does not identify the table. */
  roomName?: string;
};
export type Product = z.infer<typeof productSchema>;
export type RecordCounts = Record<'rooms' | 'tables' | 'categories' | 'products', number>;
export type Catalog = z.infer<typeof catalogSchema> & {
  /** Present if the client left out records that violate the protocol. */
  malformedCounts?: RecordCounts;
  /** Tables of an earlier catalog that still had a receipt or a draft when this one loaded. */
  deletedTables?: Table[];
};
export type Capability = 'tips' | 'transfer';
