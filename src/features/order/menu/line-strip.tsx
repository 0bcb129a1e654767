import Pencil from 'lucide-react-native/icons/pencil';
import { ItemStepperRow } from '@/components/lines/item-stepper-row';
import { useLineText } from '@/components/lines/use-line-text';
import { useTranslate } from '@/i18n/translate-context';
import { useStableCallback } from '@/ui/use-stable-callback';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import type { DraftLine } from '@/domain/order/draft/draft';
import { findEqualLine } from '@/domain/order/draft/additions';
import { priceLine } from '@/domain/order/line';
import { MAX_QTY } from '@/domain/primitives';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectRepeatableQty } from '@/state/selectors/menu-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { IconButton } from '@/ui/icon-button';

type LineStripProps = {
  receiptId: string;
  item: DraftLine;
  /** Truncates the texts, for a footer. */
  isCompact?: boolean;
  onEdit(target: EditTarget): void;
};

/**
 * Edits the draft's units of `item`. It stays at 0 units, so that a tap too many on minus removes
 * no other line, and plus takes it back.
 */
export function LineStrip({ receiptId, item, isCompact, onEdit }: LineStripProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { addLines, editUnsentLine } = useActions();
  const name = useLineText().formatTitle(item);
  const { productsById, courses } = useAppState(selectCatalogIndex);
  const availableQty = useAppState((state) => selectRepeatableQty(state, item));
  const line = useAppState((state) =>
    findEqualLine(state.localChanges.drafts[receiptId]?.additions ?? [], item),
  );
  const willBeHeld = useAppState(
    (state) =>
      selectOrder(state, receiptId)?.additions.find(({ id }) => id === line?.id)?.willBeHeld,
  );
  const pricedItem = priceLine(item, productsById);
  const qty = line?.qty ?? 0;

  /** "Seat 2 · Mains, held", or the unit price of an item without a seat and a course. */
  function formatDetail(): string {
    const course = courses.find(({ id }) => id === item.courseId)?.name;
    const detailParts = [
      item.seatNumber && t('order.seats.seat', { number: item.seatNumber }),
      willBeHeld ? t('order.courses.held', { course }) : course,
    ].filter(Boolean);
    const amount = formatMoney(pricedItem.unitCents);
    return detailParts.join(' · ') || t('order.edit.unitPrice', { amount });
  }

  function changeQty(nextQty: number) {
    if (line) editUnsentLine(receiptId, line.id, { qty: nextQty, note: line.note, scope: 'all' });
    else addLines(receiptId, [{ ...item, qty: nextQty }]);
  }

  const openEditor = useStableCallback(() => {
    onEdit(line ? { kind: 'unsent', line } : { kind: 'new', line: { ...item, qty: 1 } });
  });

  return (
    <ItemStepperRow
      isCompact={isCompact}
      line={pricedItem}
      detail={formatDetail()}
      qty={qty}
      maxQty={Math.min(qty + availableQty, MAX_QTY)}
      onChange={changeQty}
    >
      <IconButton
        icon={Pencil}
        label={t('order.menu.editLine', { name })}
        color="textSecondary"
        onPress={openEditor}
      />
    </ItemStepperRow>
  );
}
