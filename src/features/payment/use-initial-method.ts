import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions } from '@/components/providers/app-context';
import { calculateRemainingCents, type PaymentMethod } from '@/domain/payment/payment';
import { findUncollectedPart } from '@/domain/payment/payment-draft';
import { listLinesToFire, type PayState } from '@/state/selectors/payment-selectors';

/** Applies the method that was tapped on Table once, when Pay first becomes editable. */
export function useInitialMethod(payState: PayState, method: PaymentMethod | undefined): void {
  const { addPaymentPart } = useActions();
  const { openReceipt } = useAppNavigation();
  const isAppliedRef = useRef(false);

  const applyMethod = useEffectEvent(() => {
    if (payState.status !== 'editing' || isAppliedRef.current) return;
    isAppliedRef.current = true;
    const { draft, terms } = payState.payment;
    const { receiptId } = draft;
    // The waiter has not seen the stored parts yet, so this tap must not change or collect one.
    const hasRest = calculateRemainingCents(terms.totalCents, draft.parts) > 0;
    if (!method || !hasRest || findUncollectedPart(draft) || payState.blocker === 'locked') return;
    // The held lines are listed only until the first part.
    if (listLinesToFire(payState.payment).length > 0) return;
    if (method === 'voucher') openReceipt({ receiptId }, 'voucher');
    else addPaymentPart(receiptId, method);
  });

  // A layout effect, so that the first frame already shows the part.
  useLayoutEffect(() => applyMethod(), [payState.status]);
}
