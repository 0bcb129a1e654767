import { uniq } from 'es-toolkit/array/uniq';

/** The coins and banknotes of the register's currency. The catalog has these fields. */
export type CashUnits = {
  /** The smallest coin. */
  cashIncrementCents: number;
  banknoteDenominationsCents: number[];
};

export const EURO_CASH_UNITS: CashUnits = {
  cashIncrementCents: 1,
  banknoteDenominationsCents: [500, 1000, 2000, 5000, 10_000, 20_000],
};

const SUGGESTION_COUNT = 2;

function sortAscending(amounts: number[]): number[] {
  return [...amounts].sort((first, second) => first - second);
}

/** Returns the likeliest amounts of cash above chargeCents, in ascending order. */
export function suggestTenderedCents(chargeCents: number, banknotesCents: number[]): number[] {
  const roundUp = (stepCents: number) => Math.ceil(chargeCents / stepCents) * stepCents;
  // Several banknotes usually add up to a multiple of a 10, 50 or 100, and seldom of a 5 or a 20.
  const roundBanknotesCents = sortAscending(banknotesCents)
    .slice(1)
    .filter((cents) => /^[15]/.test(String(cents)));
  const likelyCents = sortAscending([...banknotesCents, ...roundBanknotesCents.map(roundUp)]);
  const possibleCents = sortAscending(banknotesCents.map(roundUp));
  const candidates = uniq([...likelyCents, ...possibleCents]).filter(
    (cents) => cents > chargeCents,
  );
  return sortAscending(candidates.slice(0, SUGGESTION_COUNT));
}
