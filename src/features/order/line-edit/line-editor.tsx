import { match } from 'ts-pattern';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { Product } from '@/domain/catalog/catalog';
import { createLine, getCurrentUnitCents, type Line } from '@/domain/order/line';
import type { SentLine } from '@/domain/order/order';
import { MAX_QTY } from '@/domain/primitives';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { LineEditSheet } from './line-edit-sheet';

export type EditTarget =
  | { kind: 'new'; product: Product }
  | { kind: 'unsent'; line: Line }
  | { kind: 'sent'; line: SentLine };

type LineEditorProps = { receiptId: string; target: EditTarget; onClose(): void };

/** Connects the Line edit sheet to the draft action for `target`. */
export function LineEditor({ receiptId, target, onClose }: LineEditorProps) {
  const { addEditedLine, editUnsentLine, setSentLineQty } = useActions();
  const { productsById } = useAppState(selectCatalogIndex);
  const sentLines = useAppState((state) => selectOrder(state, receiptId)?.sentLines);

  /** The qty of a sold-out product cannot be raised. */
  function getMaxQty({ productId, qty }: Line) {
    return productsById.get(productId)?.active ? MAX_QTY : qty;
  }

  return match(target)
    .with({ kind: 'new' }, ({ kind, product }) => (
      <LineEditSheet
        line={{ ...createLine(product.id, product), kind, maxQty: MAX_QTY }}
        onSave={(edit) => addEditedLine(receiptId, product, edit)}
        onClose={onClose}
      />
    ))
    .with({ kind: 'unsent' }, ({ kind, line }) => {
      const unitCents = getCurrentUnitCents(line, productsById);
      return (
        <LineEditSheet
          line={{ ...line, kind, unitCents, maxQty: getMaxQty(line) }}
          onSave={(edit) => editUnsentLine(receiptId, line.id, edit)}
          onClose={onClose}
        />
      );
    })
    .with({ kind: 'sent' }, ({ kind, line }) => {
      // The edit is relative to the displayed qty, which another device may have changed since.
      const isCurrent = sentLines?.find(({ id }) => id === line.id)?.qty === line.qty;
      const qty = Math.max(line.qty - line.removedQty, 0) + line.addedQty;
      return (
        <LineEditSheet
          line={{ ...line, kind, qty, sentQty: line.qty, maxQty: getMaxQty(line) }}
          onSave={(edit) => isCurrent && setSentLineQty(receiptId, line, edit.qty)}
          onClose={onClose}
        />
      );
    })
    .exhaustive();
}
