import { useLayoutEffect } from 'react';
import { useActions } from '@/components/providers/app-context';

/** Holds the lock of the receipt while Pay is mounted, which includes Voucher and Show guest. */
export function usePaymentLock(receiptId: string): void {
  const { openPayment, closePayment } = useActions();
  useLayoutEffect(() => {
    openPayment(receiptId);
    return () => closePayment(receiptId);
  }, [openPayment, closePayment, receiptId]);
}
