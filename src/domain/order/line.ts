import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';
import {
  isValidSelection,
  listChosenOptions,
  listDefaultOptionIds,
  type ProductWithOptions,
} from '@/domain/catalog/options';
import { idSchema, qtySchema, seatNumberSchema } from '@/domain/primitives';
import { getOriginalUnitCents } from '@/domain/service/discount';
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

export type ProductIndex = ReadonlyMap<string, ProductWithOptions>;

const ITEM_FIELDS = itemSchema.keyof().options;
const OPTION_FIELDS = ['id', 'name', 'surchargeCents'] as const;
const LINE_FIELDS = lineSchema.keyof().options;

/** Returns the available options among `optionIds`, and `baseCents` with their surcharges. */
export function chooseOptions(
  product: ProductWithOptions,
  optionIds: readonly string[],
  baseCents: number,
): Pick<Line, 'options' | 'unitCents'> {
  const options = listChosenOptions(product, optionIds).map((option) =>
    pick(option, OPTION_FIELDS),
  );
  return {
    options: options.length > 0 ? options : undefined,
    unitCents: baseCents + sumSurcharges(options),
  };
}

/** Returns one unit of `product` in its default course, without a note. */
export function createLine(
  id: string,
  product: ProductWithOptions & Pick<Line, 'courseId'>,
  optionIds = listDefaultOptionIds(product),
): Line {
  const { id: productId, name, priceCents, hasOpenPrice, courseId } = product;
  const choices = chooseOptions(product, optionIds, priceCents);
  return { id, productId, name, qty: 1, note: '', hasOpenPrice, courseId, ...choices };
}

/** True if the waiter has to enter a price or choose an option before `line` can be added. */
export function needsEditing(line: Line, product: ProductWithOptions): boolean {
  return product.hasOpenPrice === true || !isValidSelection(product, listOptionIds(line));
}

/** Copies each field of lineSchema and no other, so a copy has no kitchen status and no discount. */
export function copyLine(
  line: Line & Pick<ReceiptLine, 'discount'>,
  id: string,
  qty = line.qty,
): Line {
  return { ...pick(line, LINE_FIELDS), id, qty, unitCents: getOriginalUnitCents(line) };
}

export function listOptionIds({ options = [] }: Item): string[] {
  return options.map(({ id }) => id).sort();
}

/** Lines merge only if this is true. No id has a comma, so the joined option ids are unambiguous. */
export function isSameItem(first: Item, second: Item): boolean {
  const hasOpenPrice = first.hasOpenPrice || second.hasOpenPrice;
  return (
    ITEM_FIELDS.every((field) => first[field] === second[field]) &&
    (!hasOpenPrice || first.unitCents === second.unitCents) &&
    listOptionIds(first).join() === listOptionIds(second).join()
  );
}

/** True for the parts of one ordered line, to which a discount or a merge can give different ids. */
export function hasSameOrigin(first: ReceiptLine, second: ReceiptLine): boolean {
  return first.orderedAt === second.orderedAt && isSameItem(first, second);
}

function sumSurcharges(options: Line['options'] = []): number {
  return sumBy(options, ({ surchargeCents }) => surchargeCents);
}

/** Returns the unit price without surcharges. */
export function calculateBaseCents({ unitCents, options }: Line): number {
  return unitCents - sumSurcharges(options);
}

/** Returns `line` at the price that the register charges for a new unit. An open price stays. */
export function priceLine<Priced extends Line>(line: Priced, productsById: ProductIndex): Priced {
  const product = productsById.get(line.productId);
  if (!product) return line;
  const currentOptions = listChosenOptions(product, listOptionIds(line));
  const options = line.options?.map((option) =>
    pick(currentOptions.find(({ id }) => id === option.id) ?? option, OPTION_FIELDS),
  );
  const { hasOpenPrice, priceCents } = product;
  const baseCents = hasOpenPrice ? calculateBaseCents(line) : priceCents;
  return { ...line, options, hasOpenPrice, unitCents: baseCents + sumSurcharges(options) };
}

/** "Rump steak · Fries · Rare", for a text that has no second line for the options. */
export function formatFullName({ name, options = [] }: Pick<Line, 'name' | 'options'>): string {
  return [name, ...options.map((option) => option.name)].join(' · ');
}
