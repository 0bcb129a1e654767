import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import type { Product } from '@/domain/catalog/catalog';
import { idSchema, qtySchema } from '@/domain/primitives';

/** The fields that identify what is ordered. Lines merge only if all of them are equal. */
const itemSchema = z.object({ productId: idSchema, note: z.string() });

/** `name` and `unitCents` keep a line readable after its product leaves the catalog. */
export const lineSchema = itemSchema.extend({
  id: idSchema,
  qty: qtySchema,
  name: z.string(),
  unitCents: z.int(),
});

export type Item = z.infer<typeof itemSchema>;

/** A draft holds these. A receipt's lines have the register's own fields in addition. */
export type Line = z.infer<typeof lineSchema>;

export type ProductIndex = ReadonlyMap<string, Product>;

const ITEM_FIELDS = itemSchema.keyof().options;
const LINE_FIELDS = lineSchema.keyof().options;

/** Returns one unit of `product` without a note. */
export function createLine(id: string, { id: productId, name, priceCents }: Product): Line {
  return { id, productId, name, unitCents: priceCents, qty: 1, note: '' };
}

/** Copies each field of lineSchema and no other, so the copy of a sent line is unsent. */
export function copyLine(line: Line, id: string, qty = line.qty): Line {
  return { ...pick(line, LINE_FIELDS), id, qty };
}

export function isSameItem(first: Item, second: Item): boolean {
  return ITEM_FIELDS.every((field) => isEqual(first[field], second[field]));
}

/** Returns the price that the register charges for a new unit of `line`. */
export function getCurrentUnitCents(line: Line, productsById: ProductIndex): number {
  return productsById.get(line.productId)?.priceCents ?? line.unitCents;
}
