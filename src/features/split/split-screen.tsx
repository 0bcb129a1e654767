import { useTranslation } from 'react-i18next';
import { useCheckoutReceipt } from '@/components/navigation/use-checkout-receipt';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { PaymentGate } from '@/components/payment/payment-gate';
import { TableHeader } from '@/components/tables/table-header';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { Screen } from '@/ui/screen';
import { SplitEditor } from './split-editor';

export function SplitScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const { t } = useTranslation();
  const { status, receipt } = useCheckoutReceipt(receiptId, 'split');
  return (
    <Screen>
      <TableHeader tableId={tableId} subtitle={t('split.subtitle')} />
      {receipt ? (
        <PaymentGate receiptId={receiptId}>
          <SplitEditor receipt={receipt} isSubmitted={status === 'submitted'} />
        </PaymentGate>
      ) : (
        <ClosedReceipt receiptId={receiptId} />
      )}
    </Screen>
  );
}
