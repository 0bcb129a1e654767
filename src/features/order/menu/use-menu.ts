import { useState } from 'react';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import type { MenuCategory } from '@/domain/catalog/menu';
import { listFrequentProducts } from '@/domain/catalog/order-history';
import { useColumnCount } from '@/features/order/tiles/tile-layout';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { useMenuWidth } from './use-menu-width';

/** idSchema rejects this value, so no category of the register has it. */
const FREQUENT_CATEGORY_ID = '#frequent';
const MIN_FREQUENT_PRODUCT_COUNT = 12;
/** A grid with more columns fills this many rows. */
const FREQUENT_ROW_COUNT = 5;

/** Frequent has no `index`, and so no colour. */
export type MenuTab = Pick<MenuCategory, 'id' | 'name' | 'products'> & { index?: number };

/** The categories that have products, with Frequent first. */
export function useMenu() {
  const t = useTranslate();
  const { getState } = useAppStore();
  const menu = useAppState(selectCatalogIndex);
  const columnCount = useColumnCount(useMenuWidth());
  const frequentCount = Math.max(MIN_FREQUENT_PRODUCT_COUNT, columnCount * FREQUENT_ROW_COUNT);
  // Read once, so that a Send does not change the tiles of Frequent while the screen is open.
  const [history] = useState(() => getState().history);

  const frequentTab: MenuTab = {
    id: FREQUENT_CATEGORY_ID,
    name: t('order.menu.frequent'),
    products: listFrequentProducts(menu.products, history, frequentCount),
  };
  return {
    tabs: [frequentTab, ...menu.categories].filter((tab) => tab.products.length > 0),
    hasAllergens: menu.hasAllergens,
  };
}
