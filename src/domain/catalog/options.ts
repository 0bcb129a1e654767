import type { OptionGroup, Product, ProductOption } from './catalog';

/** `optionGroups` is empty unless the register has the capability `options`. */
export type ProductWithOptions = Product & { optionGroups: OptionGroup[] };

const TILE_VARIANT_COUNTS = [2, 3];

function listGroupChoices(group: OptionGroup, optionIds: readonly string[]): ProductOption[] {
  return group.options.filter(({ id, active }) => active && optionIds.includes(id));
}

/** Returns the available options among `optionIds`, in catalog order. */
export function listChosenOptions(
  product: ProductWithOptions,
  optionIds: readonly string[],
): ProductOption[] {
  return product.optionGroups.flatMap((group) => listGroupChoices(group, optionIds));
}

/** `choiceId`, such as a size on the tile, replaces the defaults of its group. */
export function listDefaultOptionIds(product: ProductWithOptions, choiceId?: string): string[] {
  return product.optionGroups.flatMap(({ options, maxCount }) => {
    const choice = options.find(({ id }) => id === choiceId);
    const chosen = choice
      ? [choice]
      : options.filter(({ isDefault, active }) => isDefault && active);
    return chosen.slice(0, maxCount).map(({ id }) => id);
  });
}

export function isGroupSatisfied(group: OptionGroup, optionIds: readonly string[]): boolean {
  const { length } = listGroupChoices(group, optionIds);
  return length >= group.minCount && length <= group.maxCount;
}

/** True if the register accepts `optionIds` for `product`. */
export function isValidSelection(
  product: ProductWithOptions,
  optionIds: readonly string[],
): boolean {
  return (
    listChosenOptions(product, optionIds).length === optionIds.length &&
    product.optionGroups.every((group) => isGroupSatisfied(group, optionIds))
  );
}

/** In a single-choice group, `optionId` replaces the earlier choice. A required one stays chosen. */
export function toggleOption(
  group: OptionGroup,
  optionIds: readonly string[],
  optionId: string,
): string[] {
  const isSingle = group.maxCount === 1;
  if (optionIds.includes(optionId) && !(isSingle && group.minCount > 0)) {
    return optionIds.filter((id) => id !== optionId);
  }
  const replacedIds = isSingle ? group.options.map(({ id }) => id) : [];
  return [...optionIds.filter((id) => !replacedIds.includes(id)), optionId];
}

/** Returns the last required single choice that `optionIds` leaves open. */
export function findFinalGroup(
  product: ProductWithOptions,
  optionIds: readonly string[],
): OptionGroup | undefined {
  return product.optionGroups.findLast(
    (group) => group.maxCount === 1 && !isGroupSatisfied(group, optionIds),
  );
}

/** Returns the options that share the product's tile, or none. */
export function listTileVariants({ optionGroups }: ProductWithOptions): ProductOption[] {
  const group = optionGroups.find(
    ({ isVariant, options }) => isVariant && TILE_VARIANT_COUNTS.includes(options.length),
  );
  return group?.options ?? [];
}

export function listVariants({ optionGroups }: ProductWithOptions): ProductOption[] {
  return optionGroups.filter(({ isVariant }) => isVariant).flatMap(({ options }) => options);
}
