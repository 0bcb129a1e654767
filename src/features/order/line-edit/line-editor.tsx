import { useState } from 'react';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { Allergen } from '@/domain/catalog/allergens';
import { applyLineEdit } from '@/domain/order/draft/additions';
import { copyLine, priceLine, type Line } from '@/domain/order/line';
import type { Order, SentLine } from '@/domain/order/order';
import { MAX_QTY } from '@/domain/primitives';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectAvailableQty, selectRepeatableQty } from '@/state/selectors/menu-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { LineEditSheet, type SaveFailure } from './line-edit-sheet';
import type { EditedLine, LineFormEdit } from './use-line-form';

export type EditTarget = { kind: 'new' | 'unsent'; line: Line } | { kind: 'sent'; line: SentLine };

type LineEditorProps = {
  receiptId: string;
  target: EditTarget;
  allergenFilter: readonly Allergen[];
  /** Receives the saved item, unless it is a sent line or was removed. */
  onSaved?(line: Line): void;
  onClose(): void;
};

function createEditedLine(
  target: EditTarget,
  order: Order | null,
  { productsById, discounts, voidReasons }: ReturnType<typeof selectCatalogIndex>,
  availableQty: number,
): EditedLine {
  const product = productsById.get(target.line.productId);
  const fields = { ...priceLine(copyLine(target.line, target.line.id), productsById), product };
  const getMaxQty = (orderedQty: number) => Math.min(orderedQty + availableQty, MAX_QTY);
  if (target.kind !== 'sent') {
    const { kind, line } = target;
    return { ...fields, kind, maxQty: getMaxQty(kind === 'new' ? 0 : line.qty) };
  }
  const { kind, line } = target;
  const qty = Math.max(line.qty - line.removedQty, 0) + line.addedQty;
  // A discount that has left the catalog has no key, and stays until another one replaces it.
  const bookedDiscount = line.discount && {
    ratePct: 0,
    ...line.discount,
    ...discounts.find(({ id }) => id === line.discount?.id),
  };
  const discountChange = order?.unsentDiscounts.find(({ lineId }) => lineId === line.id);
  return {
    ...fields,
    kind,
    qty,
    maxQty: getMaxQty(line.qty + line.addedQty),
    sentLine: line,
    needsReason: voidReasons.length > 0,
    reasonId: order?.unsentLines.find(({ id }) => id === line.id)?.reasonId,
    discountEdit: discountChange ?? { qty: 1, discount: bookedDiscount ?? null },
  };
}

/** Connects the Line edit sheet to the draft action for `target`. */
export function LineEditor({
  receiptId,
  target,
  allergenFilter,
  onSaved,
  onClose,
}: LineEditorProps) {
  const { addLines, editUnsentLine, editSentLine } = useActions();
  const catalog = useAppState(selectCatalogIndex);
  const availableQty = useAppState((state) =>
    target.kind === 'sent'
      ? selectRepeatableQty(state, target.line)
      : selectAvailableQty(state, target.line.productId),
  );
  const order = useAppState((state) => selectOrder(state, receiptId));
  const [lastActiveOrder, setLastActiveOrder] = useState(order);
  if (order?.isActive && order !== lastActiveOrder) setLastActiveOrder(order);
  // A receipt that has closed meanwhile still takes added units: its draft can move to a new one.
  const closedOrder = order?.isActive ? undefined : (lastActiveOrder ?? undefined);

  function saveSentLine(line: SentLine, edit: LineFormEdit): SaveFailure | null {
    const changesDiscount = edit.discountEdit?.discount?.id !== line.discount?.id;
    if (closedOrder && (edit.qty < line.qty || changesDiscount)) return 'closed';
    // The edit is relative to the displayed qty and price, which another device may have changed since.
    const currentLine = lastActiveOrder?.sentLines.find(({ id }) => id === line.id);
    if (currentLine?.qty !== line.qty || currentLine.unitCents !== line.unitCents) return 'changed';
    return editSentLine(receiptId, line, edit, closedOrder) ? null : 'qtyLimit';
  }

  function saveEdit(edit: LineFormEdit): SaveFailure | null {
    if (target.kind === 'sent') return saveSentLine(target.line, edit);
    const { kind, line } = target;
    if (kind === 'unsent' && !order?.unsentLines.some(({ id }) => id === line.id)) return 'sent';
    // A new line has no earlier options or price, so `scope` concerns only its note.
    const baseLine =
      kind === 'new'
        ? { ...line, options: edit.options, unitCents: edit.unitCents ?? line.unitCents }
        : line;
    const lines = applyLineEdit(baseLine, edit, line.id);
    const isSaved =
      kind === 'new'
        ? addLines(receiptId, lines, closedOrder)
        : editUnsentLine(receiptId, line.id, edit);
    const editedLine = lines.at(-1);
    if (isSaved && editedLine?.qty) onSaved?.(editedLine);
    return isSaved ? null : 'qtyLimit';
  }

  return (
    <LineEditSheet
      receiptId={receiptId}
      line={createEditedLine(target, order, catalog, availableQty)}
      allergenFilter={allergenFilter}
      isReceiptClosed={closedOrder !== undefined}
      onSave={saveEdit}
      onClose={onClose}
    />
  );
}
