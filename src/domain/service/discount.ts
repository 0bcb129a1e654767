import { z } from 'zod';
import { idSchema, qtySchema } from '@/domain/primitives';
import type { ReceiptLine } from '@/domain/order/receipt';

/** Changes the discount of `qty` units of the sent line `lineId`. This is a stored format. */
export const discountChangeSchema = z.object({
  /** Becomes the id of a new line if `qty` is not the whole line. */
  id: idSchema,
  lineId: idSchema,
  qty: qtySchema,
  /** The line's name, which keeps the change readable after its line leaves the receipt. */
  name: z.string(),
  /** Null removes the line's discount. */
  discount: z.object({ id: idSchema, name: z.string(), ratePct: z.number() }).nullable(),
});

export type DiscountChange = z.infer<typeof discountChangeSchema>;

/** The waiter's choice for one line. */
export type DiscountEdit = Pick<DiscountChange, 'qty' | 'discount'>;

type PricedLine = Pick<ReceiptLine, 'unitCents' | 'discount'>;

/** Takes `ratePct` off `originalUnitCents`, and rounds half up. */
export function calculateDiscountedCents(originalUnitCents: number, ratePct: number): number {
  return Math.round((originalUnitCents * (100 - ratePct)) / 100);
}

export function getOriginalUnitCents({ discount, unitCents }: PricedLine): number {
  return discount?.originalUnitCents ?? unitCents;
}

/** Returns the amount that `edit` adds to the total of `line`. It is negative for a price cut. */
export function calculateDifferenceCents(
  line: PricedLine,
  { qty, discount }: DiscountEdit,
): number {
  const unitCents = calculateDiscountedCents(getOriginalUnitCents(line), discount?.ratePct ?? 0);
  return qty * (unitCents - line.unitCents);
}

/** The register skips negative lines, and a free line has nothing to take off. */
export function isDiscountable(line: PricedLine): boolean {
  return getOriginalUnitCents(line) > 0;
}

/** Returns `line` as the register books it once all its units have `discount`. */
export function previewDiscount<Line extends PricedLine>(
  line: Line,
  discount: DiscountEdit['discount'],
): Line {
  if (!isDiscountable(line)) return line;
  const originalUnitCents = getOriginalUnitCents(line);
  return {
    ...line,
    unitCents: calculateDiscountedCents(originalUnitCents, discount?.ratePct ?? 0),
    discount: discount ? { id: discount.id, name: discount.name, originalUnitCents } : undefined,
  };
}

/** Lowers each qty to the units of its line in `lines`, and drops each change without an effect. */
export function capDiscounts(
  changes: readonly DiscountChange[],
  lines: readonly ReceiptLine[],
): DiscountChange[] {
  return changes.flatMap((change) => {
    const line = lines.find(({ id }) => id === change.lineId);
    const isBooked = lines.some(({ id }) => id === change.id);
    if (!line || isBooked || !isDiscountable(line)) return [];
    const qty = Math.min(change.qty, line.qty);
    return qty > 0 && line.discount?.id !== change.discount?.id ? [{ ...change, qty }] : [];
  });
}
