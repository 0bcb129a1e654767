import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Catalog, Category, Product } from './catalog';
import { listVariants, type ProductWithOptions } from './options';
import { createSearch } from './search';

/** A product with the records that it refers to. */
export type MenuProduct = ProductWithOptions & {
  category: Category;
  /** The default course. Undefined for a drink, and without the capability `courses`. */
  courseId: string | undefined;
  /** The sort index of `category`. */
  categoryIndex: number;
  /** True if a product of another category has the same name. */
  isNameAmbiguous: boolean;
};

export type MenuCategory = Category & { index: number; products: MenuProduct[] };

export type Menu = {
  categories: MenuCategory[];
  /** All products in menu order. */
  products: MenuProduct[];
  productsById: ReadonlyMap<string, MenuProduct>;
  /** In serving order. Empty without the capability `courses`. */
  courses: Catalog['courses'];
  /** False if the register has no allergen data at all. */
  hasAllergens: boolean;
};

function getNameKey({ name }: Product): string {
  return name.trim().toLowerCase();
}

/** Leaves out a product whose category is missing. */
export function buildMenu(catalog: Catalog | null): Menu {
  const productsByCategoryId = groupBy(catalog?.products ?? [], ({ categoryId }) => categoryId);
  const productsByName = groupBy(catalog?.products ?? [], getNameKey);
  const groups = catalog?.capabilities.includes('options') ? catalog.optionGroups : [];
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const courses = sortBy(catalog?.capabilities.includes('courses') ? catalog.courses : [], [
    'sort',
  ]);

  function resolveProduct(
    product: Product,
    category: Category,
    categoryIndex: number,
  ): MenuProduct {
    const sameNameProducts = productsByName[getNameKey(product)] ?? [];
    const course = courses.find(({ id }) => id === category.courseId);
    return {
      ...product,
      courseId: category.kind === 'drink' ? undefined : course?.id,
      category,
      categoryIndex,
      optionGroups: product.optionGroupIds?.flatMap((id) => groupsById.get(id) ?? []) ?? [],
      isNameAmbiguous: sameNameProducts.some(({ categoryId }) => categoryId !== category.id),
    };
  }

  const categories = sortBy(catalog?.categories ?? [], ['sort']).map((category, index) => ({
    ...category,
    index,
    products: (productsByCategoryId[category.id] ?? []).map((product) =>
      resolveProduct(product, category, index),
    ),
  }));
  const products = categories.flatMap((category) => category.products);
  return {
    categories,
    products,
    productsById: new Map(products.map((product) => [product.id, product])),
    courses,
    hasAllergens: products.some(({ allergens }) => allergens !== undefined),
  };
}

/** Appends the category to `name` if that alone does not identify `product`. */
export function qualifyName(name: string, product: MenuProduct | undefined): string {
  return product?.isNameAmbiguous ? `${name} (${product.category.name})` : name;
}

export function createMenuSearch({ products }: Menu) {
  return createSearch(products, (product) => [
    product.name,
    product.productNumber ?? '',
    product.category.name,
    ...listVariants(product).map(({ name }) => name),
  ]);
}
