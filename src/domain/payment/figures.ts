import {
  calculateChangeCents,
  calculateChargeCents,
  calculateRemainingCents,
  calculateShortfallCents,
  sumChargeCents,
} from './payment';
import {
  findUncollectedPart,
  isPartEmpty,
  type DraftPart,
  type PaymentDraft,
  type PaymentTerms,
} from './payment-draft';
import { calculateGuestRestCents, findCurrentGuestIndex } from './shares';

/** An amount that the waiter has to act on next. */
export type Figure = {
  type: 'due' | 'unpaid' | 'cash' | 'terminal' | 'change' | 'short' | 'excess' | 'collected';
  cents: number;
};

/** Returns the part whose change a guest gets. That of an earlier cash part was handed back. */
export function findChangePart(
  draft: PaymentDraft,
  guestIndex: number | null,
): DraftPart | undefined {
  return draft.parts.findLast((part) => part.method === 'cash' && part.guestIndex === guestIndex);
}

function calculateGuestChangeCents(draft: PaymentDraft, guestIndex: number | null): number {
  const part = findChangePart(draft, guestIndex);
  return part ? calculateChangeCents([part]) : 0;
}

/** Returns the change of the guest who paid last. The earlier guests already have theirs. */
export function calculateLastChangeCents(draft: PaymentDraft | undefined): number {
  const lastPart = draft?.parts.at(-1);
  return draft && lastPart ? calculateGuestChangeCents(draft, lastPart.guestIndex) : 0;
}

/** Returns one or two figures. Unless they name an error, they belong to the current guest. */
export function listFigures(draft: PaymentDraft, terms: PaymentTerms): Figure[] {
  const remainingCents = calculateRemainingCents(terms.totalCents, draft.parts);
  if (remainingCents < 0) return [{ type: 'excess', cents: -remainingCents }];
  const shortfallCents = calculateShortfallCents(draft.parts);
  if (shortfallCents > 0) return [{ type: 'short', cents: shortfallCents }];

  const guestIndex = findCurrentGuestIndex(draft, terms);
  const change: Figure = { type: 'change', cents: calculateGuestChangeCents(draft, guestIndex) };
  const addChange = (figure: Figure) => (change.cents > 0 ? [figure, change] : [figure]);
  const preferChange = (figure: Figure) => [change.cents > 0 ? change : figure];

  const part = findUncollectedPart(draft);
  if (part && !isPartEmpty(part)) {
    const cents = calculateChargeCents(part);
    return part.method === 'cash'
      ? preferChange({ type: 'cash', cents })
      : addChange({ type: 'terminal', cents });
  }
  const restCents = calculateGuestRestCents(draft, terms, guestIndex);
  if (draft.parts.length === 0) return [{ type: 'due', cents: restCents }];
  if (restCents > 0) return addChange({ type: 'unpaid', cents: restCents });
  return preferChange({ type: 'collected', cents: sumChargeCents(draft.parts) });
}
