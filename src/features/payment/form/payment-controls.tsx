import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { MethodButtons } from '@/components/payment/method-buttons';
import { useAppStore, useServices } from '@/components/providers/app-context';
import {
  calculateRemainingCents,
  findPaymentError,
  sumChargeCents,
  type PaymentMethod,
} from '@/domain/payment/payment';
import { findUncollectedPart } from '@/domain/payment/payment-draft';
import { planVoucher } from '@/domain/payment/payment-reducer';
import { usePreview } from '@/features/payment/parts/preview-context';
import type { PartCommands } from '@/features/payment/parts/use-part-editor';
import { selectOpenPayment, type PayFormState } from '@/state/selectors/payment-selectors';
import { FinishBar } from './finish-bar';

type PaymentControlsProps = { payState: PayFormState; commands: PartCommands };

/** The methods and Finish, which have the same position in every state. */
export function PaymentControls({ payState, commands }: PaymentControlsProps) {
  const { draft, input } = usePreview();
  const { receiptId, parts } = draft;
  const { totalCents } = payState.payment.terms;
  const { getState, actions } = useAppStore();
  const { playHaptic } = useServices();
  const { openReceipt } = useAppNavigation();
  const blocker = payState.status === 'editing' ? payState.blocker : null;
  const currentMethod = findUncollectedPart(draft)?.method;
  const hasError = input.error !== null || findPaymentError(totalCents, parts) !== null;

  function openVoucher() {
    // closeField may have changed the draft earlier in the same event handler.
    const payment = selectOpenPayment(getState(), receiptId);
    const hasRest = payment && planVoucher(payment.draft, payment.terms).limitCents > 0;
    if (hasRest) openReceipt({ receiptId }, 'voucher');
    else playHaptic('error');
  }

  function handleMethod(method: PaymentMethod) {
    if (!commands.closeField()) return;
    if (method === 'voucher') return openVoucher();
    playHaptic('light');
    actions.addPaymentPart(receiptId, method);
  }

  return (
    <>
      <MethodButtons
        currentMethod={currentMethod}
        isDisabled={payState.status === 'sending' || blocker === 'locked'}
        onSelect={handleMethod}
      />
      <FinishBar
        remainingCents={calculateRemainingCents(totalCents, parts)}
        chargeCents={sumChargeCents(parts)}
        isDisabled={hasError || blocker !== null}
        isSending={payState.status === 'sending'}
        onFinish={() => commands.closeField() && void actions.finishPayment(receiptId)}
      />
    </>
  );
}
