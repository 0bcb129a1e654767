import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { calculatePartChangeCents, type PaymentPart } from './payment';

const TIP_RATES = [0.05, 0.1];
const TIP_RATE_TOLERANCE = 0.025;
/** 5 and 1 times each power of ten, in descending order down to 10 cents. */
const ROUNDING_STEPS_CENTS = range(9, 0, -1).flatMap((power) => [5 * 10 ** power, 10 ** power]);

/** Returns the roundest total whose tip is within TIP_RATE_TOLERANCE of tipRate, if one exists. */
function findRoundTotalCents(amountCents: number, tipRate: number, incrementCents: number) {
  const exactCents = amountCents * (1 + tipRate);
  return ROUNDING_STEPS_CENTS.filter((step) => step % incrementCents === 0)
    .map((step) => Math.round(exactCents / step) * step)
    .find((cents) => Math.abs(cents - exactCents) <= amountCents * TIP_RATE_TOLERANCE);
}

/** Returns the tips that give the totals which a guest is likely to name for amountCents. */
export function suggestTipCents(amountCents: number, incrementCents: number): number[] {
  const totals = TIP_RATES.flatMap(
    (tipRate) => findRoundTotalCents(amountCents, tipRate, incrementCents) ?? [],
  );
  return uniq(totals)
    .map((cents) => cents - amountCents)
    .filter((cents) => cents > 0);
}

/** Guests name the total, not the tip. A chargeCents below amountCents has no tip. */
export function deriveTipCents(amountCents: number, chargeCents: number): number {
  return Math.max(chargeCents - amountCents, 0);
}

/** True if the tendered cash covers the amount and is not yet the total that the guest pays. */
export function canKeepChange(part: PaymentPart): boolean {
  return (part.tenderedCents ?? 0) > part.amountCents && calculatePartChangeCents(part) !== 0;
}
