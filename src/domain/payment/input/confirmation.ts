import { calculateChargeCents } from '@/domain/payment/payment';
import type { PaymentDraft, PaymentTerms } from '@/domain/payment/payment-draft';
import { reducePayment, type PartAction } from '@/domain/payment/payment-reducer';

/** A tip up to this amount is never questioned. */
const PLAUSIBLE_TIP_CENTS = 1000;

/** A question that the waiter answers before an action applies. `cents` is the amount it names. */
export type Confirmation = { type: 'refund' | 'voucher_reduction' | 'large_tip'; cents: number };

/** Returns null if `action` can apply without a question. */
export function findConfirmation(
  draft: PaymentDraft,
  action: PartAction,
  terms: PaymentTerms,
): Confirmation | null {
  const findPart = ({ parts }: PaymentDraft) => parts.find(({ id }) => id === action.partId);
  const part = findPart(draft);
  const nextPart = findPart(reducePayment(draft, action, terms));
  if (!part) return null;

  const refundCents = calculateChargeCents(part) - (nextPart ? calculateChargeCents(nextPart) : 0);
  if (part.status === 'collected' && refundCents > 0) {
    return { type: part.method === 'voucher' ? 'voucher_reduction' : 'refund', cents: refundCents };
  }

  const tipCents = nextPart?.tipCents ?? 0;
  const isLargeTip = tipCents > PLAUSIBLE_TIP_CENTS && tipCents > part.amountCents / 2;
  return isLargeTip && tipCents !== part.tipCents ? { type: 'large_tip', cents: tipCents } : null;
}
