import { sumBy } from 'es-toolkit/math/sumBy';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import type { Order } from '@/domain/order/order';
import { countUnits } from '@/domain/order/receipt';
import { calculateOpenCents } from '@/domain/order/table-summary';
import { useTranslate } from '@/i18n/translate-context';
import { selectCanCheckOut } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';

type RemainingReceiptsProps = { tableId: string; orders: Order[] };

/** Leads from one guest's payment straight to the next one at the same table. */
export function RemainingReceipts({ tableId, orders }: RemainingReceiptsProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { openTable, openAfterSending } = useAppNavigation();
  const singleOrder = orders.length === 1 ? orders[0] : undefined;
  const canCheckOut = useAppState(
    (state) => singleOrder && selectCanCheckOut(state, singleOrder.receiptId),
  );

  return (
    <>
      <Text variant="label" color="onInverseSecondary">
        {t('rooms.result.stillOpen', { amount: formatMoney(sumBy(orders, calculateOpenCents)) })}
      </Text>
      {singleOrder && canCheckOut ? (
        <Row>
          <Button
            isCompact
            tone="neutral"
            label={t('rooms.result.payRest')}
            style={layout.fill}
            onPress={() => void openAfterSending({ receiptId: singleOrder.receiptId }, 'pay')}
          />
          {countUnits(singleOrder.sentLines) > 1 && (
            <Button
              isCompact
              tone="success"
              label={t('rooms.result.splitNext')}
              style={layout.fill}
              onPress={() => void openAfterSending({ receiptId: singleOrder.receiptId }, 'split')}
            />
          )}
        </Row>
      ) : (
        <Button
          isCompact
          tone="success"
          label={t('rooms.result.openTable')}
          onPress={() => openTable(tableId)}
        />
      )}
    </>
  );
}
