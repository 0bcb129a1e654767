import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import {
  calculateRemainingCents,
  calculateTipCents,
  paymentPartSchema,
  type PaymentMethod,
  type PaymentPart,
} from './payment';
import { counterSchema, idSchema } from '@/domain/primitives';
import type { Receipt } from '@/domain/order/receipt';
import { calculateShareCents, countShares } from './shares';

const draftPartSchema = paymentPartSchema.extend({
  id: idSchema,
  /** 0 while the typed amount is empty or above its limit. Such a part does not count. */
  amountCents: z.int().nonnegative(),
  /** True for a prefilled part until its amount or tendered cash is entered, or it may be paid. */
  isUntouched: z.boolean(),
  /** True if the part was prefilled as one guest's even share. */
  isShare: z.boolean().optional(),
  voucherBalanceCents: z.int().optional(),
  /** The largest amountCents that the register is known to accept for the voucher. */
  voucherLimitCents: z.int().optional(),
});

/** The parts entered for one receipt and not yet booked. */
export const paymentDraftSchema = z.object({
  receiptId: idSchema,
  tableId: idSchema,
  /** The receipt version that the waiter saw at the latest edit. */
  baseVersion: counterSchema,
  parts: z.array(draftPartSchema),
  /** The number of even shares, or null if the receipt is not shared evenly. */
  guestCount: z.int().positive().nullable(),
});

export type DraftPart = z.infer<typeof draftPartSchema>;
export type PaymentDraft = z.infer<typeof paymentDraftSchema>;
export type PartChanges = Partial<Pick<PaymentPart, 'amountCents' | 'tenderedCents' | 'tipCents'>>;
export type DirectMethod = Exclude<PaymentMethod, 'voucher'>;

export type VoucherApplication = {
  code: string;
  amountCents: number;
  balanceCents: number;
  /** The register's limit for this receipt. Defaults to amountCents. */
  applicableCents?: number;
};

export function createPaymentDraft({ id, tableId, version }: Receipt): PaymentDraft {
  return { receiptId: id, tableId, baseVersion: version, parts: [], guestCount: null };
}

/** Returns the parts that count toward the payment. */
export function listCountedParts(draft: PaymentDraft | undefined): DraftPart[] {
  return draft?.parts.filter((part) => part.amountCents > 0) ?? [];
}

/** Call once the guest may have paid: from then on, no other method replaces a part. */
export function markPartsTouched(draft: PaymentDraft): PaymentDraft {
  return { ...draft, parts: draft.parts.map((part) => ({ ...part, isUntouched: false })) };
}

function capAmountAtTendered(part: DraftPart): DraftPart {
  const { amountCents, tenderedCents = amountCents } = part;
  if (tenderedCents >= amountCents) return part;
  return { ...part, amountCents: tenderedCents, tipCents: undefined };
}

/**
 * Returns the parts as they stand once another method is chosen. A cash part with less tendered
 * than its amount drops to the tendered amount. If nothing remains, an untouched last part is replaced.
 */
export function listRetainedParts(
  draft: PaymentDraft | undefined,
  totalCents: number,
): DraftPart[] {
  const parts = listCountedParts(draft)
    .map(capAmountAtTendered)
    .filter((part) => part.amountCents > 0);
  const isCovered = calculateRemainingCents(totalCents, parts) === 0;
  return isCovered && parts.at(-1)?.isUntouched ? parts.slice(0, -1) : parts;
}

/** Returns the largest amountCents that a new part can have. */
export function calculateAvailableCents(
  draft: PaymentDraft | undefined,
  totalCents: number,
): number {
  return Math.max(calculateRemainingCents(totalCents, listRetainedParts(draft, totalCents)), 0);
}

/** Adds a part prefilled with the next share or the remaining amount, if any amount remains. */
export function addMethodPart(
  draft: PaymentDraft,
  totalCents: number,
  { id, method }: { id: string; method: DirectMethod },
): PaymentDraft {
  const availableCents = calculateAvailableCents(draft, totalCents);
  if (availableCents === 0) return draft;
  const countedParts = listCountedParts(draft);
  const parts = listRetainedParts(draft, totalCents);
  // The tip of a replaced or reduced part moves to the new part.
  const tipCents = calculateTipCents(countedParts) - calculateTipCents(parts) || undefined;
  const part: DraftPart = { id, method, amountCents: availableCents, tipCents, isUntouched: true };

  if (draft.guestCount !== null) {
    // A guest whose cash was short pays the rest of that share before the next share begins.
    const unpaidCents = sumBy(
      countedParts,
      (counted) => counted.amountCents - capAmountAtTendered(counted).amountCents,
    );
    part.isShare = unpaidCents === 0 || parts.length < countedParts.length;
    part.amountCents = part.isShare
      ? calculateShareCents(availableCents, draft.guestCount - countShares(parts))
      : Math.min(unpaidCents, availableCents);
  }
  return { ...draft, parts: [...parts, part] };
}

/**
 * Returns the parts that a new guestCount leaves unchanged: all except an untouched last part that
 * takes the whole rest or is the only share and in cash. A card share may already be charged.
 */
export function listFixedParts(draft: PaymentDraft, totalCents: number): DraftPart[] {
  const parts = listRetainedParts(draft, totalCents);
  const lastPart = draft.parts.at(-1);
  const isSingleShare = lastPart?.isUntouched && lastPart.isShare && countShares(draft.parts) === 1;
  return isSingleShare && lastPart.method === 'cash'
    ? parts.filter((part) => part !== lastPart)
    : parts;
}

/** Sets guestCount, and prefills the last part again unless it is fixed. */
export function shareEvenly(
  draft: PaymentDraft,
  totalCents: number,
  guestCount: number | null,
): PaymentDraft {
  const sharedDraft = { ...draft, guestCount };
  const parts = listFixedParts(draft, totalCents);
  const lastPart = draft.parts.at(-1);
  if (!lastPart?.isUntouched || lastPart.method === 'voucher' || parts.includes(lastPart)) {
    return sharedDraft;
  }
  const { id, method } = lastPart;
  return addMethodPart({ ...sharedDraft, parts }, totalCents, { id, method });
}

/** A voucher has no tip, so a part with a tip that it replaced returns with the uncovered amount. */
function restoreTip(previousParts: DraftPart[], parts: DraftPart[]): DraftPart[] {
  const replacedPart = previousParts.find(({ id }) => parts.every((part) => part.id !== id));
  const previousCents = sumBy(previousParts, (part) => part.amountCents);
  const amountCents = calculateRemainingCents(previousCents, parts);
  if (!replacedPart?.tipCents || amountCents <= 0) return parts;
  return [...parts, { ...replacedPart, amountCents }];
}

/** Adds a voucher part, capped at its limit and the remaining amount. A code applies once. */
export function addVoucherPart(
  draft: PaymentDraft,
  totalCents: number,
  voucher: VoucherApplication & { id: string },
): PaymentDraft {
  const { id, code, balanceCents, applicableCents = voucher.amountCents } = voucher;
  const limitCents = Math.min(balanceCents, applicableCents);
  const availableCents = calculateAvailableCents(draft, totalCents);
  const amountCents = Math.min(voucher.amountCents, limitCents, availableCents);
  // applicableCents assumes the current amounts of the earlier vouchers, so those must not grow.
  const parts = listRetainedParts(draft, totalCents).map((part) =>
    part.method === 'voucher' ? { ...part, voucherLimitCents: part.amountCents } : part,
  );
  if (amountCents <= 0 || parts.some((part) => part.voucherCode === code)) return draft;
  const part: DraftPart = {
    id,
    method: 'voucher',
    amountCents,
    voucherCode: code,
    voucherBalanceCents: balanceCents,
    voucherLimitCents: limitCents,
    isUntouched: false,
  };
  return { ...draft, parts: restoreTip(listCountedParts(draft), [...parts, part]) };
}

/** Returns the largest amountCents that `part` can have beside the other parts. */
export function calculatePartLimitCents(
  draft: PaymentDraft,
  totalCents: number,
  part: DraftPart,
): number {
  const otherParts = draft.parts.filter(({ id }) => id !== part.id);
  const remainingCents = Math.max(calculateRemainingCents(totalCents, otherParts), 0);
  return Math.min(remainingCents, part.voucherLimitCents ?? Infinity);
}

/**
 * An amountCents above the limit of the part is stored as 0. A new amountCents clears the tip, which
 * the guest named for the previous amount. Only cash is tendered, and a voucher has no tip.
 */
export function updatePart(
  draft: PaymentDraft,
  totalCents: number,
  partId: string,
  changes: PartChanges,
): PaymentDraft {
  const parts = draft.parts.map((part) => {
    if (part.id !== partId) return part;
    const updated = { ...part };
    if (changes.amountCents !== undefined) {
      const isAllowed = changes.amountCents <= calculatePartLimitCents(draft, totalCents, part);
      updated.amountCents = isAllowed ? changes.amountCents : 0;
      updated.tipCents = undefined;
      updated.isUntouched = false;
    }
    if ('tenderedCents' in changes && part.method === 'cash') {
      updated.tenderedCents = changes.tenderedCents;
      updated.isUntouched = false;
    }
    if ('tipCents' in changes && part.method !== 'voucher') {
      updated.tipCents = changes.tipCents || undefined;
    }
    return updated;
  });
  return { ...draft, parts };
}
