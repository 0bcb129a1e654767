import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useCheckoutReceipt } from '@/components/navigation/use-checkout-receipt';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { PaymentGate } from '@/components/payment/payment-gate';
import { useAppState } from '@/components/providers/app-context';
import { TableHeader } from '@/components/tables/table-header';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { useTranslate } from '@/i18n/translate-context';
import { selectIsBlockedByPayment } from '@/state/selectors/payment-selectors';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SplitEditor, type SplitStep } from './split-editor';

/** The actions of the Android back button and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function SplitScreen() {
  const { receiptId, tableId } = useReceiptRoute();
  const t = useTranslate();
  const { status, receipt } = useCheckoutReceipt(receiptId, 'split');
  const isBlocked = useAppState((state) => selectIsBlockedByPayment(state, receiptId));
  const [step, setStep] = useState<SplitStep>('items');
  const isChoosingTable = step === 'table' && receipt !== undefined;
  const returnToItems = () => setStep('items');

  // The table picker is a step of this route, so popping the route would lose the selection.
  usePreventRemove(isChoosingTable, ({ data, repeat }) => {
    returnToItems();
    if (!BACK_ACTION_TYPES.includes(data.action.type)) repeat();
  });

  return (
    <Screen>
      {isChoosingTable ? (
        <ScreenHeader title={t('split.chooseTable')} onBack={returnToItems}>
          <ConnectionStatus />
        </ScreenHeader>
      ) : (
        <TableHeader
          tableId={tableId}
          subtitle={t(receipt && !isBlocked ? 'split.subtitle' : 'table.split')}
        />
      )}
      {receipt ? (
        <PaymentGate receiptId={receiptId}>
          <SplitEditor
            receipt={receipt}
            isSubmitted={status === 'submitted'}
            step={step}
            onChangeStep={setStep}
          />
        </PaymentGate>
      ) : (
        <ClosedReceipt receiptId={receiptId} />
      )}
    </Screen>
  );
}
