import {
  calculateChangeCents,
  calculateChargeCents,
  calculateRemainingCents,
  calculateShortfallCents,
  countPartsWithChange,
  isCardPart,
} from './payment';
import type { DraftPart } from './payment-draft';

export type PaymentStatus = {
  type: 'overpaid' | 'short' | 'change' | 'totalChange' | 'terminal' | 'unpaid';
  cents: number;
};

/** Returns the one amount that the waiter has to act on next. */
export function getPaymentStatus(
  totalCents: number,
  parts: readonly DraftPart[],
  selectedPart: DraftPart,
): PaymentStatus {
  const remainingCents = calculateRemainingCents(totalCents, parts);
  if (remainingCents < 0) return { type: 'overpaid', cents: -remainingCents };

  const shortfallCents = calculateShortfallCents(parts);
  if (shortfallCents > 0) return { type: 'short', cents: shortfallCents };

  // Guests who share pay one after the other, and the earlier ones already have their change.
  const guestParts = selectedPart.isShare
    ? parts.filter((part) => part === selectedPart)
    : parts.filter((part) => !part.isShare);
  const changeCents = calculateChangeCents(guestParts);
  if (changeCents > 0) {
    return {
      type: countPartsWithChange(guestParts) > 1 ? 'totalChange' : 'change',
      cents: changeCents,
    };
  }

  if (isCardPart(selectedPart) && selectedPart.amountCents > 0) {
    return { type: 'terminal', cents: calculateChargeCents(selectedPart) };
  }
  if (selectedPart.method === 'cash' && remainingCents === 0) return { type: 'change', cents: 0 };
  return { type: 'unpaid', cents: remainingCents };
}
