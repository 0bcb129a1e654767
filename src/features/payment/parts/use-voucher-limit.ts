import { useEffect, useState } from 'react';
import { useActions } from '@/components/providers/app-context';
import type { DraftPart, PaymentDraft } from '@/domain/payment/payment-draft';

/**
 * Asks the register how much of the receipt the voucher of editedPart covers beside the other parts.
 * Until it has answered, the part can only be lowered. A part without a voucher has no such limit.
 */
export function useVoucherLimit(draft: PaymentDraft, editedPart: DraftPart | undefined): number {
  const { checkVoucher } = useActions();
  const [limitCents, setLimitCents] = useState(0);

  useEffect(() => {
    if (!editedPart?.voucherCode) return;
    let isLatest = true;
    void checkVoucher(draft.receiptId, editedPart.voucherCode, editedPart.id).then((result) => {
      if (isLatest && result.ok) setLimitCents(result.value.applicableCents);
    });
    return () => {
      isLatest = false;
      setLimitCents(0);
    };
  }, [checkVoucher, draft, editedPart]);

  return editedPart?.voucherCode ? Math.max(editedPart.amountCents, limitCents) : Infinity;
}
