import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import { calculateRemainingCents, sumAmountCents } from './payment';
import {
  findUncollectedPart,
  listCollectedParts,
  type DraftPart,
  type PaymentDraft,
  type PaymentTerms,
} from './payment-draft';

export const MAX_GUEST_COUNT = 20;

/**
 * Divides totalCents into multiples of incrementCents, the larger ones first: 1000 by 3 is 334,
 * 333, 333. A remainder below incrementCents goes to the last share.
 */
export function divideEvenly(totalCents: number, count: number, incrementCents: number): number[] {
  const incrementCount = Math.floor(totalCents / incrementCents);
  return range(count).map((index) => {
    const remainderCents = index === count - 1 ? totalCents % incrementCents : 0;
    return Math.ceil((incrementCount - index) / count) * incrementCents + remainderCents;
  });
}

/** Returns the sum of the amounts in `parts` for each guest. */
function listGuestSums(parts: readonly DraftPart[], guestCount: number): number[] {
  const partsByGuest = groupBy(parts, (part) => part.guestIndex ?? 'table');
  return range(guestCount).map((guestIndex) => sumAmountCents(partsByGuest[guestIndex] ?? []));
}

/**
 * Returns the share of each guest. For a guest who has paid, or who pays more than an even share,
 * it is the sum of that guest's parts. The others divide the rest evenly.
 */
export function listShareCents(draft: PaymentDraft, terms: PaymentTerms): number[] {
  const guestIndexes = range(draft.guestCount);
  const guestSums = listGuestSums(draft.parts, draft.guestCount);
  const getGuestSum = (guestIndex: number) => guestSums[guestIndex] ?? 0;
  const remainingCents = calculateRemainingCents(terms.totalCents, draft.parts);

  function divideAmong(indexes: number[]): number[] {
    const restCents = Math.max(remainingCents + sumBy(indexes, getGuestSum), 0);
    const evenCents = divideEvenly(restCents, indexes.length, terms.cashIncrementCents);
    const isWithinShare = (guestIndex: number, index: number) =>
      getGuestSum(guestIndex) <= (evenCents[index] ?? 0);
    if (!indexes.every(isWithinShare)) return divideAmong(indexes.filter(isWithinShare));
    return guestSums.map(
      (sumCents, guestIndex) => evenCents[indexes.indexOf(guestIndex)] ?? sumCents,
    );
  }

  const unpaidIndexes = guestIndexes.filter((index) => !draft.paidGuestIndexes.includes(index));
  // If the total rises after every guest has paid, the last guest owes the difference.
  return divideAmong(unpaidIndexes.length > 0 ? unpaidIndexes : guestIndexes.slice(-1));
}

/** Returns for each guest the amount of the share for which no part exists. */
function listGuestRestCents(draft: PaymentDraft, terms: PaymentTerms): number[] {
  const guestSums = listGuestSums(draft.parts, draft.guestCount);
  return listShareCents(draft, terms).map((cents, index) => cents - (guestSums[index] ?? 0));
}

export function calculateGuestRestCents(
  draft: PaymentDraft,
  terms: PaymentTerms,
  guestIndex: number,
): number {
  return listGuestRestCents(draft, terms)[guestIndex] ?? 0;
}

/** Returns the guest of a new part: that of the last part, unless only other guests have a rest. */
export function findNextGuestIndex(draft: PaymentDraft, terms: PaymentTerms): number {
  const lastIndex = draft.parts.at(-1)?.guestIndex ?? 0;
  const restCents = listGuestRestCents(draft, terms);
  const hasRest = (guestIndex: number) => (restCents[guestIndex] ?? 0) > 0;
  return [lastIndex, ...range(draft.guestCount)].find(hasRest) ?? lastIndex;
}

/** Returns the guest who is paying now. */
export function findCurrentGuestIndex(draft: PaymentDraft, terms: PaymentTerms): number {
  return findUncollectedPart(draft)?.guestIndex ?? findNextGuestIndex(draft, terms);
}

/** Returns the guests whose collected parts cover their share. */
export function listPaidGuestIndexes(draft: PaymentDraft, terms: PaymentTerms): number[] {
  const collectedSums = listGuestSums(listCollectedParts(draft), draft.guestCount);
  return listShareCents(draft, terms).flatMap((shareCents, guestIndex) => {
    const collectedCents = collectedSums[guestIndex] ?? 0;
    return collectedCents > 0 && collectedCents >= shareCents ? [guestIndex] : [];
  });
}

/**
 * Returns the collected parts of `draft`, each with the guest that it has under even shares. When
 * sharing begins, a cash or card part counts as one guest who has paid, and a voucher as the table's.
 */
export function assignCollectedParts(draft: PaymentDraft): PaymentDraft {
  const parts = listCollectedParts(draft);
  if (draft.guestCount > 1) return { ...draft, parts };
  const guestParts = parts.filter((part) => part.method !== 'voucher' && part.amountCents > 0);
  return {
    ...draft,
    parts: parts.map((part) => ({
      ...part,
      guestIndex: guestParts.includes(part) ? guestParts.indexOf(part) : null,
    })),
    paidGuestIndexes: range(guestParts.length),
  };
}

/** A new guestCount includes each guest with a collected part, and one who has not paid. */
export function calculateMinGuestCount(draft: PaymentDraft): number {
  const { parts, paidGuestIndexes } = assignCollectedParts(draft);
  return Math.max(paidGuestIndexes.length, ...parts.map((part) => part.guestIndex ?? 0)) + 1;
}
