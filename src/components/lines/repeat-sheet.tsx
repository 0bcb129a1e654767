import { partition } from 'es-toolkit/array/partition';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useAppStore, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { priceLine, type Line } from '@/domain/order/line';
import type { Order } from '@/domain/order/order';
import { calculateTotalCents, countUnits } from '@/domain/order/receipt';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectRepeatableQty, selectRound } from '@/state/selectors/menu-selectors';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ItemStepperRow } from './item-stepper-row';

type RepeatRow = { line: Line; maxQty: number; isPreselected: boolean };

type RepeatSheetProps = {
  order: Order;
  onClose(): void;
  /** Called after `onClose` if the register has confirmed the round. */
  onSent?(): void;
};

/** Orders a receipt's items again. Nothing enters the draft before its button is pressed. */
export function RepeatSheet({ order, onClose, onSent }: RepeatSheetProps) {
  const { receiptId } = order;
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const { getState, actions } = useAppStore();
  const { openReceipt } = useAppNavigation();
  const table = useTableTitle(order.tableId);
  // Read once: a round that another device sends meanwhile must become a conflict.
  const [baseOrder] = useState(order);
  const [round] = useState(() => selectRound(getState(), order));
  const [qtysById, setQtysById] = useState<Record<string, number>>({});
  const [sentRows, setSentRows] = useState<RepeatRow[] | null>(null);
  const canSend = useAppState((state) => selectCanCheckOut(state, receiptId));
  const { productsById } = useAppState(selectCatalogIndex);
  const availableQtys = useAppState(
    useShallow((state) => round.items.map((item) => selectRepeatableQty(state, item))),
  );

  const isOpenRef = useRef(false);
  useEffect(() => {
    isOpenRef.current = true;
    return () => void (isOpenRef.current = false);
  }, []);

  const currentRows = round.items.map((item, index) => {
    const maxQty = availableQtys[index] ?? 0;
    const qty = Math.min(qtysById[item.id] ?? item.qty, maxQty);
    return { line: { ...priceLine(item, productsById), qty }, maxQty, isPreselected: item.qty > 0 };
  });
  // The units in flight lower the stock, which must not change the rows.
  const rows = sentRows ?? currentRows;
  const [roundRows, otherRows] = partition(rows, (row) => row.isPreselected);
  const lines = rows.map((row) => row.line).filter((line) => line.qty > 0);

  async function sendLines() {
    setSentRows(rows);
    actions.addLines(receiptId, lines, baseOrder);
    const isConfirmed = (await actions.flushDraft(receiptId)) === 'confirmed';
    if (!isOpenRef.current) return;
    onClose();
    if (isConfirmed) onSent?.();
    else openReceipt({ receiptId, origin: 'shortcut' });
  }

  function renderRow({ line, maxQty }: RepeatRow) {
    return (
      <ItemStepperRow
        key={line.id}
        line={line}
        detail={maxQty > 0 ? formatMoney(line.unitCents) : t('order.menu.soldOut')}
        qty={line.qty}
        maxQty={maxQty}
        onChange={(qty) => setQtysById({ ...qtysById, [line.id]: qty })}
      />
    );
  }

  const count = countUnits(lines);
  const amount = formatMoney(calculateTotalCents(lines));
  return (
    <Sheet
      title={t('order.repeat.title')}
      subtitle={
        round.orderedAtMs === undefined
          ? table
          : t('order.repeat.subtitle', { table, time: formatTime(round.orderedAtMs) })
      }
      onClose={onClose}
      footer={
        <Button
          tone="unsent"
          icon={canSend ? Send : undefined}
          label={
            count === 0
              ? t('order.send.empty')
              : t(canSend ? 'order.repeat.send' : 'order.repeat.add', { count, amount })
          }
          isBusy={sentRows !== null}
          isDisabled={count === 0}
          onPress={sendLines}
        />
      }
    >
      <View style={[styles.rows, sentRows && styles.locked]}>
        {roundRows.map(renderRow)}
        {roundRows.length > 0 && otherRows.length > 0 && (
          <Text variant="captionStrong" color="textSecondary" style={styles.heading}>
            {t('order.repeat.others')}
          </Text>
        )}
        {otherRows.map(renderRow)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  locked: { pointerEvents: 'none' },
  heading: { paddingHorizontal: spacing.xs },
});
