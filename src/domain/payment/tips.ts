import { uniq } from 'es-toolkit/array/uniq';
import { calculatePartChangeCents, type PaymentPart } from './payment';

const TIP_RATES = [0.05, 0.1];
const TIP_RATE_TOLERANCE = 0.025;
const ROUNDING_STEPS_CENTS = [1000, 500, 100, 50, 10];

/** Returns the roundest total whose tip is within TIP_RATE_TOLERANCE of tipRate, if one exists. */
function findRoundTotalCents(amountCents: number, tipRate: number): number | undefined {
  const exactCents = amountCents * (1 + tipRate);
  return ROUNDING_STEPS_CENTS.map((step) => Math.round(exactCents / step) * step).find(
    (cents) => Math.abs(cents - exactCents) <= amountCents * TIP_RATE_TOLERANCE,
  );
}

/** Returns the totals, tip included, that a guest is likely to name for amountCents. */
export function suggestChargeCents(amountCents: number): number[] {
  const totals = TIP_RATES.flatMap((tipRate) => findRoundTotalCents(amountCents, tipRate) ?? []);
  return uniq(totals).filter((cents) => cents > amountCents);
}

/** Guests name the total, not the tip. A chargeCents below amountCents has no tip. */
export function deriveTipCents(amountCents: number, chargeCents: number): number {
  return Math.max(chargeCents - amountCents, 0);
}

/** True if the tendered cash covers the amount and is not yet the total that the guest pays. */
export function canKeepChange(part: PaymentPart): boolean {
  return (part.tenderedCents ?? 0) > part.amountCents && calculatePartChangeCents(part) !== 0;
}
