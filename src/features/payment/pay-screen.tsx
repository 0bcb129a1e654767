import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppState, useServices } from '@/components/providers/app-context';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { TableHeader } from '@/components/tables/table-header';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { createPaymentDraft } from '@/domain/payment/payment-draft';
import { selectOperation } from '@/state/selectors/status-selectors';
import { layout } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { PaymentForm } from './payment-form';
import { PaymentReceiptPane } from './payment-receipt-pane';
import { UnknownOutcome } from './unknown-outcome';
import { NegativeTotal } from './negative-total';
import { useLatchedValue } from './use-latched-value';
import { usePaymentLock } from './use-payment-lock';

export function PayScreen() {
  const { receiptId, tableId, method } = useReceiptRoute();
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { returnToRooms } = useAppNavigation();
  const isTablet = useIsTablet();
  const isPaid = useAppState((state) =>
    state.localChanges.paymentResults.some(({ payment }) => payment.receiptId === receiptId),
  );
  const current = useAppState(
    useShallow((state) => ({
      receipt: state.receipts[receiptId],
      draft: state.localChanges.paymentDrafts[receiptId],
      operation: selectOperation(state, receiptId),
    })),
  );
  const isSending = current.operation?.kind === 'pay' && current.operation.status === 'sending';
  const isWaiting = isSending || isPaid;
  // This device's payment closes the receipt and deletes the draft before Rooms is shown.
  const { receipt, draft, operation } = useLatchedValue(current, isWaiting);

  usePaymentLock(receiptId, method);

  const handlePaid = useEffectEvent(() => {
    playHaptic('success');
    returnToRooms();
  });
  useEffect(() => {
    if (isPaid) handlePaid();
  }, [isPaid]);

  function renderContent() {
    if (operation?.kind === 'pay') return <UnknownOutcome parts={operation.payload.parts} />;
    if (!receipt) return <ClosedReceipt receiptId={receiptId} />;
    if (receipt.totalCents < 0 && !draft?.parts.length) {
      return <NegativeTotal totalCents={receipt.totalCents} />;
    }
    return (
      <PaymentForm
        receipt={receipt}
        draft={draft ?? createPaymentDraft(receipt)}
        initialMethod={method}
        isWaiting={isWaiting}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.panes}>
        <View style={layout.fill}>
          <TableHeader tableId={tableId} subtitle={t('payment.title')} />
          {renderContent()}
        </View>
        {isTablet && receipt && <PaymentReceiptPane receipt={receipt} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
