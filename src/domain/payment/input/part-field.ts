import { match } from 'ts-pattern';
import { calculateChargeCents, type PaymentPart } from '@/domain/payment/payment';
import type { DraftPart, PaymentDraft, PaymentTerms } from '@/domain/payment/payment-draft';
import { reducePayment, type PartAction } from '@/domain/payment/payment-reducer';
import { calculateGuestRestCents } from '@/domain/payment/shares';
import { deriveTipCents } from '@/domain/payment/tips';

/** An editable amount of a part. `charge` is the amount plus the tip. */
export type PartField = 'amount' | 'charge' | 'tendered';

/** Returns the field that a waiter most often types. */
export function getDefaultField({ method }: PaymentPart, terms: PaymentTerms): PartField {
  if (method === 'cash') return 'tendered';
  return terms.allowsTips && method !== 'voucher' ? 'charge' : 'amount';
}

export function getFieldCents(part: PaymentPart, field: PartField): number {
  return match(field)
    .with('amount', () => part.amountCents)
    .with('charge', () => calculateChargeCents(part))
    .with('tendered', () => part.tenderedCents ?? calculateChargeCents(part))
    .exhaustive();
}

/** `cents` is null for an empty field, which means no amount, no tip or exact cash. */
export function createFieldAction(
  part: DraftPart,
  field: PartField,
  cents: number | null,
): PartAction {
  const partId = part.id;
  return match(field)
    .returnType<PartAction>()
    .with('amount', () =>
      cents || part.tipCents
        ? { type: 'set_amount', partId, amountCents: cents ?? 0 }
        : { type: 'remove_part', partId },
    )
    .with('charge', () => ({
      type: 'set_tip',
      partId,
      tipCents: deriveTipCents(part.amountCents, cents ?? 0),
    }))
    .with('tendered', () => ({ type: 'set_tendered', partId, tenderedCents: cents ?? undefined }))
    .exhaustive();
}

/** Returns the draft to display during an edit. A removed part stays, and counts as nothing. */
export function previewAction(
  draft: PaymentDraft,
  action: PartAction,
  terms: PaymentTerms,
): PaymentDraft {
  if (action.type !== 'remove_part') return reducePayment(draft, action, terms);
  const emptyFields = { amountCents: 0, tipCents: undefined, tenderedCents: undefined };
  const parts = draft.parts.map((part) =>
    part.id === action.partId ? { ...part, ...emptyFields } : part,
  );
  return { ...draft, parts };
}

/** True if `part` holds nothing but the amount that a method tap gives it. */
export function isPartPrefilled(
  draft: PaymentDraft,
  terms: PaymentTerms,
  part: DraftPart,
): boolean {
  const hasInput = part.tipCents !== undefined || part.tenderedCents !== undefined;
  if (part.status === 'collected' || part.guestIndex === null || hasInput) return false;
  const reducedDraft = reducePayment(draft, { type: 'remove_part', partId: part.id }, terms);
  return part.amountCents === calculateGuestRestCents(reducedDraft, terms, part.guestIndex);
}
