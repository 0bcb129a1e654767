import { sumBy } from 'es-toolkit/math/sumBy';
import type { OptionGroup, Product } from '@/domain/catalog/catalog';
import type { ReceiptLine } from '@/domain/order/receipt';
import type { LinesPayload } from '@/domain/write';
import { createSoldOutMessage, MESSAGES } from '@dev/fake-register/messages';
import type { RegisterState } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';
import { hasCapability } from './capabilities';
import { SERVICE_MESSAGES } from './messages';

export type Addition = LinesPayload['additions'][number];

function listOptionGroups(state: RegisterState, product: Product | undefined): OptionGroup[] {
  const groups = hasCapability(state, 'options') ? state.catalog.optionGroups : [];
  return (product?.optionGroupIds ?? []).flatMap(
    (id) => groups.find((group) => group.id === id) ?? [],
  );
}

/** Returns the chosen options in catalog order. */
function resolveOptions(
  state: RegisterState,
  product: Product,
  { id: lineId, optionIds = [] }: Addition,
) {
  const choices = listOptionGroups(state, product).map((group) => ({
    group,
    options: group.options.filter(({ id, active }) => active && optionIds.includes(id)),
  }));
  const options = choices.flatMap((choice) => choice.options);
  const hasValidCounts = choices.every(
    ({ group, options: { length } }) => length >= group.minCount && length <= group.maxCount,
  );
  if (!hasValidCounts || options.length !== optionIds.length) {
    throw createRefusal('options_invalid', SERVICE_MESSAGES.optionsInvalid, { lineId });
  }
  return options.map(({ id, name, surchargeCents }) => ({ id, name, surchargeCents }));
}

function resolveUnitCents(product: Product, surchargeCents: number, addition: Addition): number {
  const { id: lineId, expectedUnitCents } = addition;
  const unitCents = product.hasOpenPrice ? addition.unitCents : product.priceCents + surchargeCents;
  if (unitCents === undefined) {
    throw createRefusal('price_changed', SERVICE_MESSAGES.priceMissing, { lineId });
  }
  if ((expectedUnitCents ?? addition.unitCents ?? unitCents) !== unitCents) {
    throw createRefusal('price_changed', SERVICE_MESSAGES.priceChanged, { lineId });
  }
  return unitCents;
}

function resolveCourse(
  state: RegisterState,
  addition: Addition,
  orderedAt: string,
): Partial<ReceiptLine> {
  const { id: lineId, courseId, isHeld } = addition;
  if (courseId === undefined || !hasCapability(state, 'courses')) return {};
  if (!state.catalog.courses.some(({ id }) => id === courseId)) {
    throw createRefusal('course_invalid', SERVICE_MESSAGES.courseNotFound, { lineId });
  }
  return { courseId, kitchenStatus: isHeld ? 'held' : 'fired', kitchenStatusUpdatedAt: orderedAt };
}

export function createLine(
  state: RegisterState,
  addition: Addition,
  orderedAt: string,
): ReceiptLine {
  const { id, productId, qty, note, seatNumber } = addition;
  const product = state.productsById.get(productId);
  if (!product?.active) {
    const message = product ? createSoldOutMessage(product.name) : MESSAGES.productNotFound;
    throw createRefusal('product_unavailable', message, { lineId: id });
  }
  const options = resolveOptions(state, product, addition);
  const surchargeCents = sumBy(options, (option) => option.surchargeCents);
  return {
    id,
    productId,
    name: product.name,
    qty,
    unitCents: resolveUnitCents(product, surchargeCents, addition),
    note,
    sent: true,
    orderedAt,
    ...(options.length > 0 && { options }),
    ...(seatNumber !== undefined && hasCapability(state, 'seats') && { seatNumber }),
    ...resolveCourse(state, addition, orderedAt),
  };
}

/** The options and the course of an item that is entered at the register without a choice. */
export function getDefaultChoices(state: RegisterState, productId: string): Partial<Addition> {
  const product = state.productsById.get(productId);
  const optionIds = listOptionGroups(state, product).flatMap(({ options, minCount }) => {
    const activeOptions = options.filter(({ active }) => active);
    const defaults = activeOptions.filter(({ isDefault }) => isDefault);
    return (defaults.length < minCount ? activeOptions.slice(0, minCount) : defaults).map(
      ({ id }) => id,
    );
  });
  const category = state.catalog.categories.find(({ id }) => id === product?.categoryId);
  const unitCents = product?.hasOpenPrice ? product.priceCents : undefined;
  return { optionIds, courseId: category?.courseId, unitCents };
}
