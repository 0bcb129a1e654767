import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useAppStore } from '@/components/providers/app-context';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { calculateRemainingCents, type PaymentMethod } from '@/domain/payment/payment';
import { listCountedParts } from '@/domain/payment/payment-draft';
import type { AppState } from '@/state/app-state';
import { selectCanWrite, selectLockStatus } from '@/state/selectors/status-selectors';

function selectIsLockable(state: AppState, receiptId: string): boolean {
  return selectCanWrite(state) && selectLockStatus(state, receiptId) === 'none';
}

/** Prefills `method` once, and holds the lock of the receipt while Pay is mounted. */
export function usePaymentLock(receiptId: string, method: PaymentMethod | undefined): void {
  const { getState, subscribe, actions } = useAppStore();
  const { openReceipt } = useAppNavigation();

  const prefillMethod = useEffectEvent(() => {
    const { receipts, localChanges } = getState();
    const restoredParts = listCountedParts(localChanges.paymentDrafts[receiptId]);
    const totalCents = receipts[receiptId]?.totalCents ?? 0;
    // Without a remaining amount, the method would replace a part from an earlier visit.
    if (!method || calculateRemainingCents(totalCents, restoredParts) <= 0) return;
    if (method === 'voucher') openReceipt({ receiptId }, 'voucher');
    else actions.addPaymentPart(receiptId, method);
  });

  // A layout effect, so that the first frame already shows the part.
  useLayoutEffect(() => prefillMethod(), [receiptId]);

  useEffect(() => {
    actions.openPayment(receiptId);
    // The first request fails during an outage or under another device's lock.
    const unsubscribe = subscribe((state, previousState) => {
      if (selectIsLockable(state, receiptId) && !selectIsLockable(previousState, receiptId)) {
        actions.renewPaymentLock(receiptId);
      }
    });
    return () => {
      unsubscribe();
      actions.closePayment(receiptId);
    };
  }, [actions, receiptId, subscribe]);
}
