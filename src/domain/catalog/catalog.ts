import { z } from 'zod';
import { EURO_CASH_UNITS } from '@/domain/payment/cash-units';
import { counterSchema, idSchema } from '@/domain/primitives';

/** The 14 allergens of the EU's food information regulation. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;

const roomSchema = z.object({ id: idSchema, name: z.string(), sort: z.number() });
const tableSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  name: z.string(),
  kind: z.literal('counter').optional(),
});

const categorySchema = z.object({
  id: idSchema,
  name: z.string(),
  sort: z.number(),
  kind: z.enum(['drink', 'food']).optional(),
  /** The default course of its products. */
  courseId: idSchema.optional(),
});

/** An omitted list means that the register has no data, not that the item has no allergen. */
const allergensSchema = z.array(z.enum(ALLERGENS)).optional();

const optionSchema = z.object({
  id: idSchema,
  name: z.string(),
  surchargeCents: z.int(),
  active: z.boolean(),
  isDefault: z.boolean().optional(),
  allergens: allergensSchema,
});

const optionGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  minCount: counterSchema,
  maxCount: z.int().positive(),
  isVariant: z.boolean().optional(),
  options: z.array(optionSchema),
});

const courseSchema = z.object({ id: idSchema, name: z.string(), sort: z.number() });
const discountSchema = z.object({
  id: idSchema,
  name: z.string(),
  ratePct: z.number().positive().max(100),
});
const voidReasonSchema = z.object({ id: idSchema, name: z.string() });

export const productSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  name: z.string(),
  priceCents: z.int(),
  taxRatePct: z.number(),
  active: z.boolean(),
  productNumber: z.string().optional(),
  optionGroupIds: z.array(idSchema).optional(),
  allergens: allergensSchema,
  hasOpenPrice: z.boolean().optional(),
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
  optionGroups: z.array(optionGroupSchema).default([]),
  courses: z.array(courseSchema).default([]),
  discounts: z.array(discountSchema).default([]),
  voidReasons: z.array(voidReasonSchema).default([]),
});

export type Room = z.infer<typeof roomSchema>;
export type Table = z.infer<typeof tableSchema> & {
  /** Set by the app if `name` alone does not identify the table. */
  roomName?: string;
};
export type Category = z.infer<typeof categorySchema>;
export type ProductOption = z.infer<typeof optionSchema>;
export type OptionGroup = z.infer<typeof optionGroupSchema>;
export type Product = z.infer<typeof productSchema>;
export type RecordCounts = Record<'rooms' | 'tables' | 'categories' | 'products', number>;
export type Catalog = z.infer<typeof catalogSchema> & {
  /** Present if the client left out records that violate the protocol. */
  malformedCounts?: RecordCounts;
  /** Tables of an earlier catalog that still had a receipt or a draft when this one loaded. */
  deletedTables?: Table[];
};
export type Capability =
  'tips' | 'transfer' | 'options' | 'courses' | 'seats' | 'discounts' | 'prints' | 'names';
