import { weakMapMemoize } from 'reselect';
import { useAppState } from '@/components/providers/app-context';
import { qualifyName, type MenuProduct } from '@/domain/catalog/menu';
import {
  listChosenOptions,
  listDefaultOptionIds,
  listTileVariants,
} from '@/domain/catalog/options';
import type { Draft } from '@/domain/order/draft/draft';
import type { AppState } from '@/state/app-state';
import { selectAvailableQty } from '@/state/selectors/menu-selectors';
import { getCategoryTone } from '@/ui/tokens';
import { MAX_VISIBLE_STOCK_COUNT } from './tile-layout';
import type { Mark } from './mark-badge';
import type { TileSettings } from './use-tile-settings';

export type TileProps = { product: MenuProduct; settings: TileSettings };

const SOLD_OUT_TONE = { background: 'transparent', foreground: 'textSecondary' } as const;

function getQtyKey(productId: string, optionId = ''): string {
  return `${productId} ${optionId}`;
}

/** The draft's units of each product, and of each of its options. All tiles share one result. */
const indexUnsentQtys = weakMapMemoize((draft: Draft | undefined) => {
  const qtysByKey = new Map<string, number>();
  for (const { productId, options = [], qty } of draft?.additions ?? []) {
    for (const key of [
      getQtyKey(productId),
      ...options.map(({ id }) => getQtyKey(productId, id)),
    ]) {
      qtysByKey.set(key, (qtysByKey.get(key) ?? 0) + qty);
    }
  }
  return qtysByKey;
});

/** Subscribes to the unsent units of one tile or variant, so that a tap renders no other. */
export function useUnsentQty(
  receiptId: string | null,
  productId: string,
  variantId?: string,
): number {
  const key = getQtyKey(productId, variantId);
  return useAppState(
    (state) => indexUnsentQtys(state.localChanges.drafts[receiptId ?? '']).get(key) ?? 0,
  );
}

/** 0 means that this device's drafts hold the remaining units. */
function selectAvailability(state: AppState, { id, active }: MenuProduct): number | 'soldOut' {
  if (!active || state.stockCounts[id] === 0) return 'soldOut';
  return Math.min(selectAvailableQty(state, id), MAX_VISIBLE_STOCK_COUNT + 1);
}

/** What both kinds of tile show of `product`. */
export function useTile(product: MenuProduct, { t, getAllergenMark }: TileSettings) {
  const availability = useAppState((state) => selectAvailability(state, product));
  const isSoldOut = availability === 'soldOut';
  const count = isSoldOut ? 0 : availability;
  const defaultOptions = listChosenOptions(product, listDefaultOptionIds(product));

  function getStockMark(): Mark | undefined {
    if (isSoldOut) return { text: t('order.menu.soldOut'), tone: 'muted' };
    if (count > MAX_VISIBLE_STOCK_COUNT) return undefined;
    return { text: t('order.menu.stockCount', { count }), tone: 'surface' };
  }

  const stockMark = getStockMark();
  const allergenMark = getAllergenMark([product, ...defaultOptions, ...listTileVariants(product)]);
  return {
    ...(isSoldOut ? SOLD_OUT_TONE : getCategoryTone(product.categoryIndex)),
    name: qualifyName(product.name, product),
    stockMark,
    marks: [stockMark, allergenMark].filter((mark) => mark !== undefined),
    isSoldOut,
    canAdd: count > 0,
  };
}
