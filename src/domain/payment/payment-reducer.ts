import { match } from 'ts-pattern';
import { calculateRemainingCents, calculateShortfallCents, sumTipCents } from './payment';
import {
  calculatePartLimitCents,
  capPartAtTendered,
  findUncollectedPart,
  isPartEmpty,
  listCollectedParts,
  type DirectMethod,
  type DraftPart,
  type PaymentDraft,
  type PaymentTerms,
} from './payment-draft';
import {
  assignCollectedParts,
  calculateGuestRestCents,
  calculateMinGuestCount,
  findNextGuestIndex,
  listPaidGuestIndexes,
} from './shares';

export type VoucherApplication = { code: string; amountCents: number; balanceCents: number };

/** An action that names a part. Only these change a collected part or the amount of a tip. */
export type PartAction = { partId: string } & (
  | { type: 'change_method'; method: DirectMethod }
  | { type: 'set_amount'; amountCents: number }
  | { type: 'set_tip'; tipCents: number }
  /** Without tenderedCents, the cash is exact. */
  | { type: 'set_tendered'; tenderedCents: number | undefined }
  | { type: 'collect_part' }
  | { type: 'remove_part' }
);

export type PaymentAction =
  | PartAction
  | { type: 'choose_method'; newPartId: string; method: DirectMethod }
  | { type: 'apply_voucher'; newPartId: string; voucher: VoucherApplication }
  | { type: 'set_guest_count'; guestCount: number };

/** Returns `draft` after `action`. An action that the rules do not allow changes no part. */
export function reducePayment(
  draft: PaymentDraft,
  action: PaymentAction,
  terms: PaymentTerms,
): PaymentDraft {
  const nextDraft = match(action)
    .with({ type: 'choose_method' }, ({ newPartId, method }) =>
      chooseMethod(draft, terms, newPartId, method),
    )
    .with({ type: 'apply_voucher' }, ({ newPartId, voucher }) =>
      applyVoucher(draft, terms, newPartId, voucher),
    )
    .with({ type: 'set_guest_count' }, ({ guestCount }) => setGuestCount(draft, terms, guestCount))
    .otherwise((partAction) => reducePart(draft, partAction, terms));
  return { ...nextDraft, paidGuestIndexes: listPaidGuestIndexes(nextDraft, terms) };
}

function reducePart(draft: PaymentDraft, action: PartAction, terms: PaymentTerms): PaymentDraft {
  const part = draft.parts.find(({ id }) => id === action.partId);
  if (!part) return draft;
  return match(action)
    .with({ type: 'change_method' }, ({ method }) => changeMethod(draft, part, method))
    .with({ type: 'set_amount' }, ({ amountCents }) => setAmount(draft, terms, part, amountCents))
    .with({ type: 'set_tip' }, ({ tipCents }) =>
      terms.allowsTips && part.method !== 'voucher'
        ? replacePart(draft, { ...part, tipCents: tipCents || undefined })
        : draft,
    )
    .with({ type: 'set_tendered' }, ({ tenderedCents }) =>
      part.method === 'cash' ? replacePart(draft, { ...part, tenderedCents }) : draft,
    )
    .with({ type: 'collect_part' }, () => collectPart(draft, part))
    .with({ type: 'remove_part' }, () => removePart(draft, part))
    .exhaustive();
}

function chooseMethod(draft: PaymentDraft, terms: PaymentTerms, id: string, method: DirectMethod) {
  const previousPart = findUncollectedPart(draft);
  const collectedDraft = previousPart ? collectPart(draft, previousPart) : draft;
  if (calculateRemainingCents(terms.totalCents, collectedDraft.parts) <= 0) {
    if (previousPart) return changeMethod(draft, previousPart, method);
    // A new part would have amountCents 0, which only a tip allows.
    if (!terms.allowsTips) return draft;
  }

  // The tip that short cash did not cover passes to the same guest's next part.
  const tipCents = sumTipCents(draft.parts) - sumTipCents(collectedDraft.parts) || undefined;
  const tipGuestIndex = tipCents && previousPart?.guestIndex;
  const guestIndex = tipGuestIndex ?? findNextGuestIndex(collectedDraft, terms);
  const amountCents = calculateGuestRestCents(collectedDraft, terms, guestIndex);
  const part: DraftPart = { id, method, amountCents, tipCents, guestIndex, status: 'uncollected' };
  return { ...collectedDraft, parts: [...collectedDraft.parts, part] };
}

/**
 * Returns whose share a new voucher pays, and its largest amount. `shrinkingPart` is the uncollected
 * part if it makes room for the voucher: it covers all that remains, or its cash is short.
 */
export function planVoucher(draft: PaymentDraft, terms: PaymentTerms) {
  const part = findUncollectedPart(draft);
  const isCovered = calculateRemainingCents(terms.totalCents, draft.parts) <= 0;
  const isShort = part !== undefined && calculateShortfallCents([part]) > 0;
  const shrinkingPart = isCovered || isShort ? part : undefined;
  const reducedDraft = shrinkingPart ? removePart(draft, shrinkingPart) : draft;
  const guestIndex = shrinkingPart?.guestIndex ?? findNextGuestIndex(draft, terms);
  const restCents = calculateGuestRestCents(reducedDraft, terms, guestIndex);
  const cashCents = isShort ? capPartAtTendered(part).amountCents : 0;
  return { shrinkingPart, guestIndex, restCents, limitCents: Math.max(restCents - cashCents, 0) };
}

function applyVoucher(
  draft: PaymentDraft,
  terms: PaymentTerms,
  id: string,
  { code, balanceCents, ...voucher }: VoucherApplication,
): PaymentDraft {
  const { shrinkingPart, guestIndex, restCents, limitCents } = planVoucher(draft, terms);
  const amountCents = Math.min(voucher.amountCents, balanceCents, limitCents);
  if (amountCents <= 0 || draft.parts.some((part) => part.voucherCode === code)) return draft;
  const voucherPart: DraftPart = {
    id,
    method: 'voucher',
    amountCents,
    guestIndex,
    status: 'collected',
    voucherCode: code,
    voucherBalanceCents: balanceCents,
  };

  if (!shrinkingPart) {
    const previousPart = findUncollectedPart(draft);
    const { parts } = previousPart ? collectPart(draft, previousPart) : draft;
    return { ...draft, parts: [...parts, voucherPart] };
  }
  const shrunkCents = Math.min(shrinkingPart.amountCents, restCents - amountCents);
  const shrunkPart = { ...shrinkingPart, amountCents: shrunkCents };
  const lastParts = isPartEmpty(shrunkPart) ? [voucherPart] : [voucherPart, shrunkPart];
  return { ...draft, parts: [...listCollectedParts(draft), ...lastParts] };
}

/** Divides all that is not collected. The uncollected part takes the rest of the next share. */
function setGuestCount(draft: PaymentDraft, terms: PaymentTerms, guestCount: number): PaymentDraft {
  if (guestCount === draft.guestCount || guestCount < calculateMinGuestCount(draft)) return draft;
  const sharedDraft = { ...assignCollectedParts(draft), guestCount };
  const part = findUncollectedPart(draft);
  if (!part) return sharedDraft;
  const guestIndex = findNextGuestIndex(sharedDraft, terms);
  const amountCents = calculateGuestRestCents(sharedDraft, terms, guestIndex);
  return { ...sharedDraft, parts: [...sharedDraft.parts, { ...part, guestIndex, amountCents }] };
}

function changeMethod(draft: PaymentDraft, part: DraftPart, method: DirectMethod): PaymentDraft {
  if (part.status === 'collected' || part.method === method) return draft;
  return replacePart(draft, { ...part, method, tenderedCents: undefined });
}

function setAmount(draft: PaymentDraft, terms: PaymentTerms, part: DraftPart, amountCents: number) {
  if (amountCents > calculatePartLimitCents(draft, terms.totalCents, part)) return draft;
  const reopenedDraft = amountCents < part.amountCents ? reopenShare(draft, part) : draft;
  return replacePart(reopenedDraft, { ...part, amountCents });
}

/** Of short cash, only what was tendered has changed hands. */
function collectPart(draft: PaymentDraft, part: DraftPart): PaymentDraft {
  const collectedPart: DraftPart = { ...capPartAtTendered(part), status: 'collected' };
  return isPartEmpty(collectedPart) ? removePart(draft, part) : replacePart(draft, collectedPart);
}

/** After a refund, the guest of a collected part owes an even share again. */
function reopenShare(draft: PaymentDraft, part: DraftPart): PaymentDraft {
  if (part.status === 'uncollected') return draft;
  const paidGuestIndexes = draft.paidGuestIndexes.filter((index) => index !== part.guestIndex);
  return { ...draft, paidGuestIndexes };
}

function replacePart(draft: PaymentDraft, part: DraftPart): PaymentDraft {
  return { ...draft, parts: draft.parts.map((other) => (other.id === part.id ? part : other)) };
}

export function removePart(draft: PaymentDraft, part: DraftPart): PaymentDraft {
  return { ...reopenShare(draft, part), parts: draft.parts.filter(({ id }) => id !== part.id) };
}
