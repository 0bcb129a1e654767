import { match } from 'ts-pattern';
import { useShallow } from 'zustand/react/shallow';
import { useReceiptRoute } from '@/components/navigation/use-receipt-route';
import { ClosedReceipt } from '@/components/notices/closed-receipt';
import { WarningQuestion } from '@/components/payment/warning-question';
import { useAppState } from '@/components/providers/app-context';
import { TableHeader } from '@/components/tables/table-header';
import { useTranslate } from '@/i18n/translate-context';
import { selectPayState } from '@/state/selectors/payment-selectors';
import { Screen } from '@/ui/screen';
import { PaymentForm } from './form/payment-form';
import { NegativeTotal } from './negative-total';
import { PaidOutcome } from './paid-outcome';
import { NavigationGuard } from './sheets/navigation-guard';
import { UnknownOutcome } from './unknown-outcome';
import { useInitialMethod } from './use-initial-method';
import { usePaymentLock } from './use-payment-lock';

export function PayScreen() {
  const { receiptId, tableId, method } = useReceiptRoute();
  const t = useTranslate();
  const payState = useAppState(useShallow((state) => selectPayState(state, receiptId)));
  usePaymentLock(receiptId);
  useInitialMethod(payState, method);

  if (payState.status === 'editing' || payState.status === 'sending') {
    return (
      <Screen>
        <PaymentForm payState={payState} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TableHeader tableId={tableId} subtitle={t('payment.title')} />
      {match(payState)
        .with({ status: 'paid' }, () => <PaidOutcome />)
        .with({ status: 'unknown' }, ({ parts, changeCents }) => (
          <UnknownOutcome parts={parts} changeCents={changeCents} />
        ))
        .with({ status: 'warning' }, ({ warning }) => (
          <>
            <WarningQuestion receiptId={receiptId} warning={warning} />
            <NavigationGuard receiptId={receiptId} />
          </>
        ))
        .with({ status: 'negative_total' }, ({ totalCents }) => (
          <NegativeTotal totalCents={totalCents} />
        ))
        .with({ status: 'closed' }, () => <ClosedReceipt receiptId={receiptId} />)
        .exhaustive()}
    </Screen>
  );
}
