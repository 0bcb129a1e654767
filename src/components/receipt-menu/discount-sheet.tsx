import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';
import { LineSummary } from '@/components/lines/line-summary';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { useTableTitle } from '@/components/tables/table-title';
import { previewDiscount, type DiscountEdit } from '@/domain/service/discount';
import type { Order } from '@/domain/order/order';
import { calculateTotalCents } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { layout, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCorrection } from './use-correction';

/** Sets one discount on all sent lines, and lists each line at the price that it will have. */
export function DiscountSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { discountReceipt } = useActions();
  const submitCorrection = useCorrection(order);
  const table = useTableTitle(order.tableId);
  const { discounts } = useAppState(selectCatalogIndex);
  // Undefined until the waiter has chosen. Null removes the discounts.
  const [choice, setChoice] = useState<DiscountEdit['discount']>();

  const currentLines = order.sentLines
    .map((line) => ({ ...line, qty: line.qty - line.removedQty }))
    .filter(({ qty }) => qty > 0);
  const lines = currentLines.map((line) =>
    choice === undefined ? line : previewDiscount(line, choice),
  );
  const changeCount = sumBy(lines, (line, index) =>
    Number(line.discount?.id !== currentLines[index]?.discount?.id),
  );
  const differenceCents = calculateTotalCents(lines) - calculateTotalCents(currentLines);
  const difference = `${differenceCents > 0 ? '+' : ''}${formatMoney(differenceCents)}`;
  const choices = currentLines.some((line) => line.discount) ? [...discounts, null] : discounts;

  function applyChoice() {
    if (choice === undefined) return;
    if (submitCorrection(() => discountReceipt(order.receiptId, choice))) onClose();
  }

  const footer = (
    <>
      <Row role="radiogroup" style={layout.wrap}>
        {choices.map((discount) => (
          <Chip
            key={discount?.id ?? ''}
            role="radio"
            label={discount?.name ?? t('table.discount.none')}
            isSelected={choice !== undefined && discount?.id === choice?.id}
            onPress={() => setChoice(discount)}
          />
        ))}
      </Row>
      <Button
        label={
          changeCount > 0 ? t('table.discount.apply', { difference }) : t('table.discount.choose')
        }
        isDisabled={changeCount === 0 || order.operation !== undefined}
        onPress={applyChoice}
      />
    </>
  );

  return (
    <Sheet
      title={t('table.discount.title')}
      subtitle={`${table} · ${formatMoney(calculateTotalCents(lines))}`}
      footer={footer}
      onClose={onClose}
    >
      {order.additions.length > 0 && (
        <Text variant="label" color="info">
          {t('table.discount.unsentExcluded')}
        </Text>
      )}
      <ListCard>
        {lines.map((line) => (
          <LineSummary key={line.id} line={line} />
        ))}
      </ListCard>
    </Sheet>
  );
}
