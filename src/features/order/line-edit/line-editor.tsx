import { match } from 'ts-pattern';
import { useActions, useAppState } from '@/components/providers/app-context';
import type { Product } from '@/domain/catalog/catalog';
import type { DraftLine } from '@/domain/order/draft';
import type { SentLine } from '@/domain/order/order';
import { MAX_QTY } from '@/domain/primitives';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { LineEditSheet } from './line-edit-sheet';

export type EditTarget =
  | { kind: 'new'; product: Product }
  | { kind: 'unsent'; line: DraftLine }
  | { kind: 'sent'; line: SentLine };

type LineEditorProps = { receiptId: string; target: EditTarget; onClose(): void };

/** Connects the Line edit sheet to the draft action for `target`. */
export function LineEditor({ receiptId, target, onClose }: LineEditorProps) {
  const { addEditedLine, editUnsentLine, setSentLineQty } = useActions();
  const { productsById } = useAppState(selectCatalogIndex);
  const sentLines = useAppState((state) => selectOrder(state, receiptId)?.sentLines);

  /** The qty of a sold-out product cannot be raised. */
  function getMaxQty({ productId, qty }: DraftLine) {
    return productsById.get(productId)?.active ? MAX_QTY : qty;
  }

  return match(target)
    .with({ kind: 'new' }, ({ kind, product }) => (
      <LineEditSheet
        line={{
          kind,
          productId: product.id,
          name: product.name,
          unitCents: product.priceCents,
          qty: 1,
          note: '',
          maxQty: MAX_QTY,
        }}
        onSave={(edit) => addEditedLine(receiptId, product, edit)}
        onClose={onClose}
      />
    ))
    .with({ kind: 'unsent' }, ({ kind, line }) => {
      const unitCents = productsById.get(line.productId)?.priceCents ?? line.unitCents;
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
      const qty = Math.max(line.qty - line.removedQty, 0);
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
