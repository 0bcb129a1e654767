import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Catalog, Product } from './catalog';
import { createSearch } from './search';

/** A product with what the screens need of the records that it refers to. */
export type MenuProduct = Product & {
  categoryName: string;
  categoryIndex: number;
  /** True if a product of another category has the same name. */
  isNameAmbiguous: boolean;
};

export type MenuCategory = { id: string; name: string; index: number; products: MenuProduct[] };

export type Menu = {
  categories: MenuCategory[];
  /** All products in menu order. */
  products: MenuProduct[];
  productsById: ReadonlyMap<string, MenuProduct>;
};

function getNameKey({ name }: Product): string {
  return name.trim().toLowerCase();
}

export function buildMenu(catalog: Catalog | null): Menu {
  const productsByCategoryId = groupBy(catalog?.products ?? [], ({ categoryId }) => categoryId);
  const productsByName = groupBy(catalog?.products ?? [], getNameKey);
  const categories = sortBy(catalog?.categories ?? [], ['sort']).map(({ id, name }, index) => ({
    id,
    name,
    index,
    products: (productsByCategoryId[id] ?? []).map((product) => ({
      ...product,
      categoryName: name,
      categoryIndex: index,
      isNameAmbiguous:
        productsByName[getNameKey(product)]?.some(({ categoryId }) => categoryId !== id) ?? false,
    })),
  }));
  const products = categories.flatMap((category) => category.products);
  return { categories, products, productsById: new Map(products.map((item) => [item.id, item])) };
}

/** Appends the category to `name` if that alone does not identify `product`. */
export function qualifyName(name: string, product: MenuProduct | undefined): string {
  return product?.isNameAmbiguous ? `${name} (${product.categoryName})` : name;
}

export function createMenuSearch({ products }: Menu) {
  return createSearch(products, (product) => [product.name, product.categoryName]);
}
