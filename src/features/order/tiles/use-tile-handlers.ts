import { useAppStore, useServices } from '@/components/providers/app-context';
import type { Allergen } from '@/domain/catalog/allergens';
import type { MenuProduct } from '@/domain/catalog/menu';
import { listDefaultOptionIds } from '@/domain/catalog/options';
import { findEqualLine } from '@/domain/order/draft/additions';
import { createLine, needsEditing, type Line } from '@/domain/order/line';
import { useTranslate } from '@/i18n/translate-context';
import { formatAllergens } from './allergen-text';
import type { EditTarget } from '@/features/order/line-edit/line-editor';

/** `variantId` is the option whose share of the tile was pressed. */
export type TileHandlers = {
  onAdd(product: MenuProduct, variantId?: string): void;
  onEdit(product: MenuProduct, variantId?: string): void;
};

type Options = {
  /** Called at each press, so that a free table can start its receipt then. */
  getReceiptId(): string;
  allergenFilter: readonly Allergen[];
  seatNumber?: number;
  onAdded?(line: Line): void;
  onEdit(target: EditTarget): void;
};

/** What a tap and a long press on a product tile do. */
export function useTileHandlers({
  getReceiptId,
  allergenFilter,
  seatNumber,
  onAdded,
  onEdit,
}: Options): TileHandlers {
  const t = useTranslate();
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();

  /** An item of a category without a kind may be food, so it gets the allergy too. */
  function createTileLine(product: MenuProduct, variantId: string | undefined): Line {
    const optionIds = listDefaultOptionIds(product, variantId);
    const line = { ...createLine(product.id, product, optionIds), seatNumber };
    if (allergenFilter.length === 0 || product.category.kind === 'drink') return line;
    const names = formatAllergens(t, allergenFilter);
    return { ...line, note: t('order.allergens.note', { names }) };
  }

  return {
    onAdd(product, variantId) {
      const receiptId = getReceiptId();
      const line = createTileLine(product, variantId);
      if (needsEditing(line, product)) return onEdit({ kind: 'new', line });
      if (!actions.addLines(receiptId, [line])) return;
      playHaptic('light');
      onAdded?.(line);
    },

    /** Units that differ from a tapped one stay as they are: the edit then starts a new line. */
    onEdit(product, variantId) {
      const receiptId = getReceiptId();
      const newLine = createTileLine(product, variantId);
      const line = findEqualLine(
        getState().localChanges.drafts[receiptId]?.additions ?? [],
        newLine,
      );
      onEdit(line ? { kind: 'unsent', line } : { kind: 'new', line: newLine });
    },
  };
}
