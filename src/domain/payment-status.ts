import {
  calculateChangeCents,
  calculateChargeCents,
  calculateRemainingCents,
  calculateShortfallCents,
  countPartsWithChange,
  isCardPart,
  type PaymentPart,
} from './payment';

export type PaymentStatus = {
  type: 'overpaid' | 'short' | 'change' | 'totalChange' | 'terminal' | 'unpaid';
  cents: number;
};

/** Returns the one amount that the waiter has to act on next. */
export function getPaymentStatus(
  totalCents: number,
  parts: readonly PaymentPart[],
  selectedPart: PaymentPart,
): PaymentStatus {
  const remainingCents = calculateRemainingCents(totalCents, parts);
  if (remainingCents < 0) return { type: 'overpaid', cents: -remainingCents };

  const shortfallCents = calculateShortfallCents(parts);
  if (shortfallCents > 0) return { type: 'short', cents: shortfallCents };

  const changeCents = calculateChangeCents(parts);
  if (changeCents > 0) {
    return { type: countPartsWithChange(parts) > 1 ? 'totalChange' : 'change', cents: changeCents };
  }

  if (isCardPart(selectedPart) && selectedPart.amountCents > 0) {
    return { type: 'terminal', cents: calculateChargeCents(selectedPart) };
  }
  if (selectedPart.method === 'cash' && remainingCents === 0) return { type: 'change', cents: 0 };
  return { type: 'unpaid', cents: remainingCents };
}
