import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppState, useServices } from '@/components/app-context';
import { ClosedReceipt } from '@/components/closed-receipt';
import { TableHeader } from '@/components/table-header';
import { useAppNavigation } from '@/components/use-app-navigation';
import { useReceiptRoute } from '@/components/use-receipt-route';
import { createPaymentDraft } from '@/domain/payment-draft';
import { selectOperation } from '@/state/selectors';
import { layout } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useIsTablet } from '@/ui/theme';
import { PaymentForm } from './payment-form';
import { PaymentReceiptPane } from './payment-receipt-pane';
import { UnknownOutcome } from './unknown-outcome';
import { NegativeTotal } from './negative-total';
import { useFrozenValue } from './use-frozen-value';
import { usePaymentVisit } from './use-payment-visit';

export function PayScreen() {
  const { receiptId, tableId, method } = useReceiptRoute();
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { returnToRooms } = useAppNavigation();
  const isTablet = useIsTablet();
  const isPaid = useAppState((state) =>
    state.work.paymentResults.some(({ payment }) => payment.receiptId === receiptId),
  );
  const current = useAppState(
    useShallow((state) => ({
      receipt: state.receipts[receiptId],
      draft: state.work.paymentDrafts[receiptId],
      operation: selectOperation(state, receiptId),
    })),
  );
  const isSending = current.operation?.kind === 'pay' && current.operation.status === 'sending';
  const isWaiting = isSending || isPaid;
  // This device's payment closes the receipt and deletes the draft before Rooms is shown.
  const { receipt, draft, operation } = useFrozenValue(current, isWaiting);

  usePaymentVisit(receiptId, method);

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
