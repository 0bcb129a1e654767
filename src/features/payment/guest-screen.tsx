import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { ConnectionBanner } from '@/components/notices/connection-banner';
import { TableHeader } from '@/components/tables/table-header';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { calculateTotalCents, type Receipt } from '@/domain/order/receipt';
import { layout, Row } from '@/ui/row';
import { Screen, ScreenFooter } from '@/ui/screen';
import { Amount, Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { LineList } from './line-list';

function GuestBill({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <ConnectionBanner />
      <LineList
        lines={receipt.lines}
        renderLine={(line) => (
          <Row accessible style={styles.line}>
            <Amount variant="heading" color="textSecondary">{`${line.qty}×`}</Amount>
            <Text variant="heading" style={layout.fill}>
              {line.name}
            </Text>
            <Amount variant="heading">{formatMoney(calculateTotalCents([line]))}</Amount>
          </Row>
        )}
      />
      <ScreenFooter>
        <Text variant="heading" color="textSecondary" style={styles.centered}>
          {t('common.total')}
        </Text>
        <Amount variant="hero" style={styles.centered}>
          {formatMoney(receipt.totalCents)}
        </Amount>
        <Text variant="label" color="textSecondary" style={styles.centered}>
          {t('payment.guest.disclaimer')}
        </Text>
      </ScreenFooter>
    </>
  );
}

/** The lines and total in large type. It has no action that a guest could tap by accident. */
export function GuestScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const receipt = useAppState((state) => state.receipts[receiptId]);
  return (
    <Screen>
      <TableHeader tableId={tableId} subtitle={t('payment.guest.subtitle')} />
      {receipt ? <GuestBill receipt={receipt} /> : <ClosedReceipt receiptId={receiptId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
  centered: { textAlign: 'center' },
});
