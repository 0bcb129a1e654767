import { ALLERGENS, type Product } from './catalog';

export type Allergen = (typeof ALLERGENS)[number];

/** If `isComplete` is false, the item may contain further allergens. */
export type AllergenInfo = { allergens: Allergen[]; isComplete: boolean };

/** Returns those of `filter` that one of `components`, a product and its options, contains. */
export function findAllergens(
  components: readonly Pick<Product, 'allergens'>[],
  filter: readonly Allergen[] = ALLERGENS,
): AllergenInfo {
  return {
    allergens: filter.filter((code) =>
      components.some(({ allergens }) => allergens?.includes(code)),
    ),
    isComplete: components.every(({ allergens }) => allergens !== undefined),
  };
}
