import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { weakMapMemoize } from 'reselect';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import type { Product } from '@/domain/catalog/catalog';
import { listFrequentProducts } from '@/domain/catalog/order-history';
import { createSearch } from '@/domain/catalog/search';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { categoryColors } from '@/ui/tokens';

/** idSchema rejects this value, so no category of the register has it. */
export const FREQUENT_CATEGORY_ID = '#frequent';

export type MenuCategory = { id: string; name: string; products: Product[] };

const getProductSearch = weakMapMemoize((products: Product[]) =>
  createSearch(products, (product) => [product.name]),
);

/** The categories that have products, with Frequent first, and the search over all products. */
export function useMenu() {
  const { t } = useTranslation();
  const { getState } = useAppStore();
  const { categories, products, productsByCategoryId } = useAppState(selectCatalogIndex);
  // Read once, so that a Send does not change the rows of Frequent while the screen is open.
  const [history] = useState(() => getState().history);

  // Builds the search index before the first keystroke, once per catalog.
  useEffect(() => void getProductSearch(products), [products]);

  const menuCategories: MenuCategory[] = [
    {
      id: FREQUENT_CATEGORY_ID,
      name: t('order.menu.frequent'),
      products: listFrequentProducts(products, history),
    },
    ...categories.map(({ id, name }) => ({ id, name, products: productsByCategoryId[id] ?? [] })),
  ];
  return {
    categories: menuCategories.filter((category) => category.products.length > 0),
    searchProducts: (query: string) => getProductSearch(products)(query),
  };
}

export function useCategoryColor(categoryId: string): string | undefined {
  const { categories } = useAppState(selectCatalogIndex);
  const index = categories.findIndex(({ id }) => id === categoryId);
  return index === -1 ? undefined : categoryColors[index % categoryColors.length];
}
