import { useAppState } from '@/components/providers/app-context';
import { qualifyName, type MenuProduct } from '@/domain/catalog/menu';
import {
  listChosenOptions,
  listDefaultOptionIds,
  listTileVariants,
} from '@/domain/catalog/options';
import { listProductLines } from '@/domain/order/draft/additions';
import { listOptionIds } from '@/domain/order/line';
import { countUnits } from '@/domain/order/receipt';
import { selectAvailableQty } from '@/state/selectors/menu-selectors';
import { getCategoryTone } from '@/ui/tokens';
import { MAX_VISIBLE_STOCK_COUNT } from './tile-layout';
import type { Mark } from './mark-badge';
import type { TileSettings } from './use-tile-settings';

export type TileProps = { product: MenuProduct; settings: TileSettings };

const SOLD_OUT_TONE = { background: 'transparent', foreground: 'textSecondary' } as const;

/** Subscribes to the unsent units of one tile or variant, so that a tap renders no other. */
export function useUnsentQty(
  receiptId: string | null,
  productId: string,
  variantId?: string,
): number {
  return useAppState((state) =>
    countUnits(
      listProductLines(state.localChanges.drafts[receiptId ?? ''], productId).filter(
        (line) => variantId === undefined || listOptionIds(line).includes(variantId),
      ),
    ),
  );
}

/** What both kinds of tile show of `product`. */
export function useTile(product: MenuProduct, { t, getAllergenMark }: TileSettings) {
  const count = useAppState((state) =>
    Math.min(selectAvailableQty(state, product.id), MAX_VISIBLE_STOCK_COUNT + 1),
  );
  const isSoldOut = useAppState((state) => !product.active || state.stockCounts[product.id] === 0);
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
