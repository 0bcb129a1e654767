import Pencil from 'lucide-react-native/icons/pencil';
import { ItemRow } from '@/components/lines/item-row';
import { ItemStepper } from '@/components/lines/item-stepper';
import { useLineText } from '@/components/lines/use-line-text';
import { useTranslate } from '@/i18n/translate-context';
import {
  useActions,
  useAppState,
  useAppStore,
  useFormatters,
} from '@/components/providers/app-context';
import type { DraftLine } from '@/domain/order/draft/draft';
import { findEqualLine } from '@/domain/order/draft/additions';
import { priceLine } from '@/domain/order/line';
import { MAX_QTY } from '@/domain/primitives';
import type { EditTarget } from '@/features/order/line-edit/line-editor';
import type { AppState } from '@/state/app-state';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectRepeatableQty } from '@/state/selectors/menu-selectors';
import { selectOrder } from '@/state/selectors/order-selectors';
import { IconButton } from '@/ui/icon-button';

type ItemProps = { receiptId: string; item: DraftLine };

function selectUnsentLine(state: AppState, receiptId: string, item: DraftLine) {
  return findEqualLine(state.localChanges.drafts[receiptId]?.additions ?? [], item);
}

function selectItemStatus(state: AppState, receiptId: string, item: DraftLine) {
  const line = selectUnsentLine(state, receiptId, item);
  if (!line) return 'removed';
  const addition = selectOrder(state, receiptId)?.additions.find(({ id }) => id === line.id);
  return addition?.willBeHeld ? 'held' : 'added';
}

/** Subscribes to the qty, so that another unit of `item` renders no other part of the strip. */
function UnsentStepper({ receiptId, item, pricedItem }: ItemProps & { pricedItem: DraftLine }) {
  const { addLines, editUnsentLine } = useActions();
  const availableQty = useAppState((state) => selectRepeatableQty(state, item));
  const line = useAppState((state) => selectUnsentLine(state, receiptId, item));
  const qty = line?.qty ?? 0;

  function changeQty(nextQty: number) {
    if (line) editUnsentLine(receiptId, line.id, { qty: nextQty, note: line.note, scope: 'all' });
    else addLines(receiptId, [{ ...item, qty: nextQty }]);
  }

  return (
    <ItemStepper
      line={pricedItem}
      qty={qty}
      maxQty={Math.min(qty + availableQty, MAX_QTY)}
      onChange={changeQty}
    />
  );
}

type LineStripProps = ItemProps & {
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
  const { getState } = useAppStore();
  const name = useLineText().formatTitle(item);
  const { productsById, courses } = useAppState(selectCatalogIndex);
  const status = useAppState((state) => selectItemStatus(state, receiptId, item));
  const pricedItem = priceLine(item, productsById);

  /** "Seat 2 · Mains, held", or the unit price of an item without a seat and a course. */
  function formatDetail(): string {
    const course = courses.find(({ id }) => id === item.courseId)?.name;
    const detailParts = [
      item.seatNumber && t('order.seats.seat', { number: item.seatNumber }),
      status === 'held' ? t('order.courses.held', { course }) : course,
    ].filter(Boolean);
    const amount = formatMoney(pricedItem.unitCents);
    return detailParts.join(' · ') || t('order.edit.unitPrice', { amount });
  }

  function openEditor() {
    const line = selectUnsentLine(getState(), receiptId, item);
    onEdit(line ? { kind: 'unsent', line } : { kind: 'new', line: { ...item, qty: 1 } });
  }

  return (
    <ItemRow
      isCompact={isCompact}
      line={pricedItem}
      detail={formatDetail()}
      hasUnits={status !== 'removed'}
    >
      <IconButton
        icon={Pencil}
        label={t('order.menu.editLine', { name })}
        color="textSecondary"
        onPress={openEditor}
      />
      <UnsentStepper receiptId={receiptId} item={item} pricedItem={pricedItem} />
    </ItemRow>
  );
}
