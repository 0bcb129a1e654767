import type { MenuProduct } from '@/domain/catalog/menu';
import type { MenuTab } from './use-menu';

/** About as many tiles fill the menu of a tablet. */
const TABLET_TILE_COUNT = 12;

/** A tab is the heading of the products after it. */
export type GridItem = MenuProduct | MenuTab;

export function isHeading(item: GridItem): item is MenuTab {
  return 'products' in item;
}

/** The products of `tab`, and of as many following categories as fill the menu of a tablet. */
export function listTabletItems(tabs: MenuTab[], tab: MenuTab): GridItem[] {
  // The categories would repeat the products of Frequent.
  if (tab.index === undefined) return tab.products;
  const items: GridItem[] = [...tab.products];
  for (const nextTab of tabs.slice(tabs.indexOf(tab) + 1)) {
    if (items.length > TABLET_TILE_COUNT) break;
    items.push(nextTab, ...nextTab.products);
  }
  return items;
}
