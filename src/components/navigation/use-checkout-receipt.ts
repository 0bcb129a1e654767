import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import type { PendingOp } from '@/domain/pending-op';
import { selectCheckoutReceipt, type CheckoutReceipt } from '@/state/selectors/write-selectors';

/** The receipt of a screen that ends with a write of `kind`. It is constant once that is submitted. */
export function useCheckoutReceipt(receiptId: string, kind: PendingOp['kind']): CheckoutReceipt {
  const { getState } = useAppStore();
  const [earlierOperationId] = useState(() => getState().ownWrites[receiptId]?.operation.id);
  return useAppState(
    useShallow((state) => selectCheckoutReceipt(state, receiptId, kind, earlierOperationId)),
  );
}
