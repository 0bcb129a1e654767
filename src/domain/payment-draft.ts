import { z } from 'zod';
import {
  calculateRemainingCents,
  calculateTipCents,
  paymentPartSchema,
  type PaymentMethod,
  type PaymentPart,
} from './payment';
import { counterSchema, idSchema } from './primitives';
import type { Receipt } from './receipt';

const draftPartSchema = paymentPartSchema.extend({
  id: idSchema,
  /** 0 while the typed amount is empty or above its limit. Such a part does not count. */
  amountCents: z.int().nonnegative(),
  /** True until the waiter changes the prefilled part. */
  isUntouched: z.boolean(),
  voucherBalanceCents: z.int().optional(),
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
export type VoucherApplication = { code: string; amountCents: number; balanceCents: number };

export function createPaymentDraft({ id, tableId, version }: Receipt): PaymentDraft {
  return { receiptId: id, tableId, baseVersion: version, parts: [], guestCount: null };
}

/** Returns the parts that count toward the payment. */
export function listCountedParts(draft: PaymentDraft | undefined): DraftPart[] {
  return draft?.parts.filter((part) => part.amountCents > 0) ?? [];
}

/**
 * Returns the parts as they stand once another method is chosen: a sole untouched part that covers
 * the total is replaced, and a cash part with less tendered than its amount drops to that amount.
 */
export function listRetainedParts(draft: PaymentDraft, totalCents: number): DraftPart[] {
  const parts = listCountedParts(draft);
  const [firstPart] = parts;
  if (parts.length === 1 && firstPart?.isUntouched && firstPart.amountCents === totalCents) {
    return [];
  }
  return parts
    .map((part) =>
      part.tenderedCents !== undefined && part.tenderedCents < part.amountCents
        ? { ...part, amountCents: part.tenderedCents, tipCents: undefined }
        : part,
    )
    .filter((part) => part.amountCents > 0);
}

/** Rounding up gives the extra cents to the first shares: 1000 by 3 is 334, 333, 333. */
export function calculateShareCents(remainingCents: number, remainingGuestCount: number): number {
  return Math.ceil(remainingCents / Math.max(remainingGuestCount, 1));
}

/** Each part except a voucher is one guest's share. */
export function countPaidShares(parts: readonly PaymentPart[]): number {
  return parts.filter((part) => part.method !== 'voucher').length;
}

/** Adds a part prefilled with the next share or the remaining amount, if any amount remains. */
export function addMethodPart(
  draft: PaymentDraft,
  totalCents: number,
  { id, method }: { id: string; method: DirectMethod },
): PaymentDraft {
  const parts = listRetainedParts(draft, totalCents);
  const remainingCents = calculateRemainingCents(totalCents, parts);
  if (remainingCents <= 0) return draft;
  const remainingGuestCount = (draft.guestCount ?? 1) - countPaidShares(parts);
  // The tip of a cash part that dropped to its tendered amount moves to the new part.
  const movedTipCents = calculateTipCents(listCountedParts(draft)) - calculateTipCents(parts);
  const part = {
    id,
    method,
    amountCents: calculateShareCents(remainingCents, remainingGuestCount),
    tipCents: movedTipCents || undefined,
    isUntouched: true,
  };
  return { ...draft, parts: [...parts, part] };
}

/** Adds a voucher part, capped at its balance and the remaining amount. A code applies once. */
export function addVoucherPart(
  draft: PaymentDraft,
  totalCents: number,
  voucher: VoucherApplication & { id: string },
): PaymentDraft {
  const parts = listRetainedParts(draft, totalCents);
  const remainingCents = calculateRemainingCents(totalCents, parts);
  const amountCents = Math.min(voucher.amountCents, voucher.balanceCents, remainingCents);
  if (amountCents <= 0 || parts.some((part) => part.voucherCode === voucher.code)) return draft;
  const part: DraftPart = {
    id: voucher.id,
    method: 'voucher',
    amountCents,
    voucherCode: voucher.code,
    voucherBalanceCents: voucher.balanceCents,
    isUntouched: false,
  };
  return { ...draft, parts: [...parts, part] };
}

/** Returns the largest amountCents that `part` can have beside the other parts. */
export function calculatePartLimitCents(
  draft: PaymentDraft,
  totalCents: number,
  part: DraftPart,
): number {
  const otherParts = draft.parts.filter(({ id }) => id !== part.id);
  const remainingCents = Math.max(calculateRemainingCents(totalCents, otherParts), 0);
  return Math.min(remainingCents, part.voucherBalanceCents ?? Infinity);
}

/** A changed amountCents above the limit of the part is stored as 0. */
export function updatePart(
  draft: PaymentDraft,
  totalCents: number,
  partId: string,
  changes: PartChanges,
): PaymentDraft {
  const parts = draft.parts.map((part) => {
    if (part.id !== partId) return part;
    const updated = { ...part, ...changes, isUntouched: false };
    const limitCents = calculatePartLimitCents(draft, totalCents, part);
    return (changes.amountCents ?? 0) > limitCents ? { ...updated, amountCents: 0 } : updated;
  });
  return { ...draft, parts };
}
