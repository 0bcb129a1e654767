import { partition } from 'es-toolkit/array/partition';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useAppState, useAppStore, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { useIsMounted } from '@/components/use-is-mounted';
import { priceLine } from '@/domain/order/line';
import type { Order } from '@/domain/order/order';
import { calculateTotalCents, countUnits } from '@/domain/order/receipt';
import { allocateStock, type RoundRow } from '@/domain/order/round';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectAvailableQty, selectRound } from '@/state/selectors/menu-selectors';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ItemRow } from './item-row';
import { ItemStepper } from './item-stepper';
import { useProblemText } from './use-problem-text';

type RepeatSheetProps = {
  order: Order;
  onClose(): void;
  /** Called after `onClose` if the register has confirmed the round. */
  onSent?(): void;
};

/** Orders a receipt's items again. Nothing enters the draft before its button is pressed. */
export function RepeatSheet({ order, onClose, onSent }: RepeatSheetProps) {
  const { receiptId } = order;
  const t = useTranslate();
  const { formatMoney, formatTime } = useFormatters();
  const { getState, actions } = useAppStore();
  const { openReceipt } = useAppNavigation();
  const isMounted = useIsMounted();
  const formatProblem = useProblemText();
  const table = useTableTitle(order.tableId);
  // Read once: a round that another device sends meanwhile must become a conflict.
  const [baseOrder] = useState(order);
  const [round] = useState(() => selectRound(getState(), order));
  const [qtysById, setQtysById] = useState<Record<string, number>>({});
  const [sentRows, setSentRows] = useState<RoundRow[] | null>(null);
  const canSend = useAppState((state) => selectCanCheckOut(state, receiptId));
  const { productsById } = useAppState(selectCatalogIndex);
  const availableCounts = useAppState(
    useShallow((state) =>
      Object.fromEntries(
        round.items.map(({ productId }) => [productId, selectAvailableQty(state, productId)]),
      ),
    ),
  );

  const requestedLines = round.items.map((item) => ({
    ...priceLine(item, productsById),
    qty: qtysById[item.id] ?? item.qty,
  }));
  // The units in flight lower the stock, which must not change the rows.
  const rows = sentRows ?? allocateStock(requestedLines, productsById, availableCounts);
  const [roundRows, otherRows] = partition(rows, ({ line }) =>
    round.items.some(({ id, qty }) => id === line.id && qty > 0),
  );
  const lines = rows.map((row) => row.line).filter((line) => line.qty > 0);

  async function sendLines() {
    setSentRows(rows);
    actions.addLines(receiptId, lines, baseOrder);
    const isConfirmed = (await actions.flushDraft(receiptId)) === 'confirmed';
    if (!isMounted()) return;
    onClose();
    if (isConfirmed) onSent?.();
    else openReceipt({ receiptId, origin: 'shortcut' });
  }

  /** Stores each displayed qty, so that the stock that one row returns raises no other. */
  function changeQty(lineId: string, qty: number) {
    const displayedQtys = Object.fromEntries(rows.map(({ line }) => [line.id, line.qty]));
    setQtysById({ ...displayedQtys, [lineId]: qty });
  }

  function renderRow({ line, maxQty, problem }: RoundRow) {
    const detailParts = [
      line.seatNumber && t('order.seats.seat', { number: line.seatNumber }),
      formatMoney(line.unitCents),
    ];
    return (
      <ItemRow
        key={line.id}
        line={line}
        detail={detailParts.filter(Boolean).join(' · ')}
        problem={problem ? formatProblem(problem, 1) : undefined}
        hasUnits={line.qty > 0}
      >
        <ItemStepper
          line={line}
          qty={line.qty}
          maxQty={maxQty}
          onChange={(qty) => changeQty(line.id, qty)}
        />
      </ItemRow>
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
  // Cancels the inset of the rows, which aligns their names with the sheet's title.
  rows: { gap: spacing.sm, marginLeft: -spacing.xs },
  locked: { pointerEvents: 'none' },
  heading: { paddingHorizontal: spacing.xs },
});
