import { z } from 'zod';
import type { Receipt } from '@/domain/order/receipt';
import { counterSchema, idSchema } from '@/domain/primitives';
import { calculateChargeCents, calculateRemainingCents, sumAmountCents } from './payment';
import { storedPartSchema } from './stored-part';

const draftPartSchema = storedPartSchema.extend({
  id: idSchema,
  /** `collected`: the money has changed hands. At most one part, the last, is `uncollected`. */
  status: z.enum(['uncollected', 'collected']),
  /** Null for a part that reduces the total before it is shared, such as the table's voucher. */
  guestIndex: counterSchema.nullable(),
  voucherBalanceCents: z.int().optional(),
});

/** The parts entered for one receipt and not yet booked. */
export const paymentDraftSchema = z.object({
  receiptId: idSchema,
  tableId: idSchema,
  /** The receipt version that the waiter saw at the latest edit. */
  baseVersion: counterSchema,
  parts: z.array(draftPartSchema),
  /** The number of even shares. It is 1 if the receipt is not shared. */
  guestCount: z.int().positive(),
  /** The guests whose share is collected. A new guestCount or total leaves their shares unchanged. */
  paidGuestIndexes: z.array(counterSchema),
});

export type DraftPart = z.infer<typeof draftPartSchema>;
export type PaymentDraft = z.infer<typeof paymentDraftSchema>;

/** The methods whose money changes hands at the table. */
export const DIRECT_METHODS = ['cash', 'debit', 'credit'] as const;
export type DirectMethod = (typeof DIRECT_METHODS)[number];

/** What the register prescribes for a payment. */
export type PaymentTerms = { totalCents: number; cashIncrementCents: number; allowsTips: boolean };

export function createPaymentDraft({ id, tableId, version }: Receipt): PaymentDraft {
  return {
    receiptId: id,
    tableId,
    baseVersion: version,
    parts: [],
    guestCount: 1,
    paidGuestIndexes: [],
  };
}

export function findUncollectedPart(draft: PaymentDraft): DraftPart | undefined {
  return draft.parts.find((part) => part.status === 'uncollected');
}

export function listCollectedParts(draft: PaymentDraft): DraftPart[] {
  return draft.parts.filter((part) => part.status === 'collected');
}

/** True for a part without an amount or a tip, such as one that was just added for a tip. */
export function isPartEmpty(part: DraftPart): boolean {
  return calculateChargeCents(part) === 0;
}

export function listNonEmptyParts(draft: PaymentDraft | undefined): DraftPart[] {
  return draft?.parts.filter((part) => !isPartEmpty(part)) ?? [];
}

/** The sum that other devices are warned about. Only Finish debits a voucher, so it has none. */
export function calculateUnbookedCents(draft: PaymentDraft | undefined): number {
  return sumAmountCents(draft?.parts.filter((part) => part.method !== 'voucher') ?? []);
}

/** Returns the largest amountCents that `part` can have beside the other parts. */
export function calculatePartLimitCents(
  draft: PaymentDraft,
  totalCents: number,
  part: DraftPart,
): number {
  const otherParts = draft.parts.filter(({ id }) => id !== part.id);
  return Math.max(calculateRemainingCents(totalCents, otherParts), 0);
}

/** Returns `part` as far as its tendered cash covers it: first the amount, then the tip. */
export function capPartAtTendered(part: DraftPart): DraftPart {
  const { tenderedCents } = part;
  if (tenderedCents === undefined || tenderedCents >= calculateChargeCents(part)) return part;
  const amountCents = Math.min(part.amountCents, tenderedCents);
  return { ...part, amountCents, tipCents: tenderedCents - amountCents || undefined };
}
