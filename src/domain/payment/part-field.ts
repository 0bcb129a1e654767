import { match } from 'ts-pattern';
import { calculateChargeCents, type PaymentPart } from './payment';
import type { PartChanges } from './payment-draft';
import { deriveTipCents } from './tips';

/** An editable amount of a part. `charge` is the amount plus the tip. */
export type PartField = 'amount' | 'charge' | 'tendered';

export function getFieldCents(part: PaymentPart, field: PartField): number {
  return match(field)
    .with('amount', () => part.amountCents)
    .with('charge', () => calculateChargeCents(part))
    .with('tendered', () => part.tenderedCents ?? calculateChargeCents(part))
    .exhaustive();
}

/** `cents` is null for an empty field, which means no amount, no tip or exact cash. */
export function createFieldChanges(
  part: PaymentPart,
  field: PartField,
  cents: number | null,
): PartChanges {
  return match(field)
    .with('amount', () => ({ amountCents: cents ?? 0 }))
    .with('charge', () => ({ tipCents: deriveTipCents(part.amountCents, cents ?? 0) }))
    .with('tendered', () => ({ tenderedCents: cents ?? undefined }))
    .exhaustive();
}
