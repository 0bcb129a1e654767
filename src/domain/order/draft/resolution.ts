import type { Catalog, Table } from '@/domain/catalog/catalog';
import type { Menu } from '@/domain/catalog/menu';
import { calculateDifferenceCents, type DiscountChange } from '@/domain/service/discount';
import type { Draft, DraftLine } from './draft';
import { listCoursesToHold } from '@/domain/service/hold';
import { priceLine, type Line } from '@/domain/order/line';
import type { ReceiptLine } from '@/domain/order/receipt';

// What the register will book for a draft, given the current catalog.

/** The records of the catalog that an order depends on. */
export type OrderCatalog = Pick<Menu, 'productsById' | 'courses'> &
  Pick<Catalog, 'discounts'> & { tablesById: ReadonlyMap<string, Table> };

export type PricedDiscount = DiscountChange & {
  /** What the change adds to the total. It is negative for a price cut. */
  differenceCents: number;
};

/** Returns the additions as Send submits them: at the current price, and with `willBeHeld`. */
export function resolveAdditions(
  draft: Draft,
  { productsById, courses }: OrderCatalog,
  /** The receipt's held lines, or null if this receipt holds no line. */
  heldLines: readonly Pick<Line, 'courseId'>[] | null,
): DraftLine[] {
  const holdableLines = draft.additions.filter(
    ({ productId }) => productsById.get(productId)?.category.kind !== 'drink',
  );
  const courseIdsToHold: (string | undefined)[] = heldLines
    ? listCoursesToHold(holdableLines, {
        courseIds: courses.map(({ id }) => id),
        heldCourseIds: heldLines.map(({ courseId }) => courseId),
        holdOverrides: draft.holdOverrides,
      })
    : [];
  return draft.additions.map((line) => ({
    ...priceLine(line, productsById),
    // The register would refuse a course that has left the catalog. Without a catalog, it stays.
    courseId:
      productsById.size === 0 ? line.courseId : courses.find(({ id }) => id === line.courseId)?.id,
    willBeHeld: courseIdsToHold.includes(line.courseId) && holdableLines.includes(line),
  }));
}

/** Each discount takes the catalog's current rate, as it will on the register. */
export function priceDiscounts(
  draft: Draft | undefined,
  sentLines: readonly ReceiptLine[],
  catalog: OrderCatalog,
): PricedDiscount[] {
  return (draft?.discounts ?? []).map((change) => {
    const line = sentLines.find(({ id }) => id === change.lineId);
    const discount = catalog.discounts.find(({ id }) => id === change.discount?.id);
    const current = { ...change, discount: discount ?? change.discount };
    return { ...current, differenceCents: line ? calculateDifferenceCents(line, current) : 0 };
  });
}
