import { weakMapMemoize } from 'reselect';
import { buildMenu, type Menu } from '@/domain/catalog/menu';
import type { Order } from '@/domain/order/order';
import { buildRound, type Round } from '@/domain/order/round';
import { MAX_QTY } from '@/domain/primitives';
import type { AppState } from '@/state/app-state';
import { selectProduct } from './catalog-selectors';

const buildMemoizedMenu = weakMapMemoize(buildMenu);

/** The result keeps its identity until the catalog changes. */
export function selectMenu(state: AppState): Menu {
  return buildMemoizedMenu(state.catalog);
}

/** Returns how many more units of the product this device can add. */
export function selectAvailableQty(state: AppState, productId: string): number {
  return selectProduct(state, productId)?.active ? MAX_QTY : 0;
}

/** Returns what Repeat offers for `order`. */
export function selectRound(_state: AppState, order: Order): Round {
  return buildRound(order.sentLines, () => true);
}
