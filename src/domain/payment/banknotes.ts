import { uniq } from 'es-toolkit/array/uniq';

const BANKNOTES_CENTS = [500, 1000, 2000, 5000, 10_000, 20_000];
/** Several banknotes usually add up to a multiple of one of these. */
const ROUNDING_STEPS_CENTS = [1000, 5000, 10_000];
const SUGGESTION_COUNT = 3;

/** Returns the likeliest amounts of cash above chargeCents, in ascending order. */
export function suggestTenderedCents(chargeCents: number): number[] {
  const roundedAmounts = ROUNDING_STEPS_CENTS.map((step) => Math.ceil(chargeCents / step) * step);
  return uniq([...BANKNOTES_CENTS, ...roundedAmounts])
    .filter((cents) => cents > chargeCents)
    .sort((first, second) => first - second)
    .slice(0, SUGGESTION_COUNT);
}
