import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import type { Product } from '@/domain/catalog/catalog';
import { idSchema, qtySchema, seatNumberSchema } from '@/domain/primitives';
import type { ReceiptLine } from './receipt';

/** With the option ids and an open price, these fields identify what is ordered. */
const itemSchema = z.object({
  productId: idSchema,
  note: z.string(),
  courseId: idSchema.optional(),
  seatNumber: seatNumberSchema.optional(),
});

/** `name` and `unitCents` keep a line readable after its product leaves the catalog. */
export const lineSchema = itemSchema.extend({
  id: idSchema,
  qty: qtySchema,
  name: z.string(),
  /** Includes the surcharges of `options`. */
  unitCents: z.int(),
  options: z
    .array(z.object({ id: idSchema, name: z.string(), surchargeCents: z.int() }))
    .optional(),
  /** If true, the waiter entered `unitCents`. */
  hasOpenPrice: z.boolean().optional(),
});

/** A draft holds these. A receipt's lines have the register's own fields in addition. */
export type Line = z.infer<typeof lineSchema>;

export type Item = z.infer<typeof itemSchema> & Partial<Line>;

export type ProductIndex = ReadonlyMap<string, Product>;

const ITEM_FIELDS = itemSchema.keyof().options;
const LINE_FIELDS = lineSchema.keyof().options;

/** Returns one unit of `product` without a note. */
export function createLine(id: string, { id: productId, name, priceCents }: Product): Line {
  return { id, productId, name, unitCents: priceCents, qty: 1, note: '' };
}

/** Copies each field of lineSchema and no other, so a copy has no kitchen status and no discount. */
export function copyLine(
  line: Line & Pick<ReceiptLine, 'discount'>,
  id: string,
  qty = line.qty,
): Line {
  const unitCents = line.discount?.originalUnitCents ?? line.unitCents;
  return { ...pick(line, LINE_FIELDS), id, qty, unitCents };
}

function listOptionIds({ options = [] }: Item): string[] {
  return options.map(({ id }) => id).sort();
}

/** Lines merge only if this is true. */
export function isSameItem(first: Item, second: Item): boolean {
  const hasOpenPrice = first.hasOpenPrice || second.hasOpenPrice;
  return (
    ITEM_FIELDS.every((field) => first[field] === second[field]) &&
    (!hasOpenPrice || first.unitCents === second.unitCents) &&
    isEqual(listOptionIds(first), listOptionIds(second))
  );
}

/** Returns the price that the register charges for a new unit of `line`. */
export function getCurrentUnitCents(line: Line, productsById: ProductIndex): number {
  return productsById.get(line.productId)?.priceCents ?? line.unitCents;
}
