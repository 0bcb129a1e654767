import { useAppStore, useServices } from '@/components/providers/app-context';
import type { MenuProduct } from '@/domain/catalog/menu';
import { findEqualLine } from '@/domain/order/draft';
import { createLine, type Line } from '@/domain/order/line';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import type { TileHandlers } from './product-tile';

type Options = {
  /** Called at each press, so that a free table can start its receipt then. */
  getReceiptId(): string;
  onAdded?(line: Line): void;
  onEdit(target: EditTarget): void;
};

/** What a tap and a long press on a product tile do. */
export function useTileHandlers({ getReceiptId, onAdded, onEdit }: Options): TileHandlers {
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();
  return {
    onAdd(product: MenuProduct) {
      if (!actions.addProductUnit(getReceiptId(), product)) return;
      playHaptic('light');
      onAdded?.(createLine(product.id, product));
    },

    /** Units that differ from a tapped one stay as they are: the edit then starts a new line. */
    onEdit(product: MenuProduct) {
      const receiptId = getReceiptId();
      const newLine = createLine(product.id, product);
      const line = findEqualLine(
        getState().localChanges.drafts[receiptId]?.additions ?? [],
        newLine,
      );
      onEdit(line ? { kind: 'unsent', line } : { kind: 'new', line: newLine });
    },
  };
}
