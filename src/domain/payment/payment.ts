import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { idSchema } from '@/domain/primitives';

export const PAYMENT_METHODS = ['cash', 'debit', 'credit', 'voucher'] as const;

export const paymentPartSchema = z.object({
  method: z.enum(PAYMENT_METHODS),
  /** 0 only for a part with a tip. */
  amountCents: z.int().nonnegative(),
  tenderedCents: z.int().nonnegative().optional(),
  tipCents: z.int().nonnegative().optional(),
  voucherCode: z.string().optional(),
});

/** A payment that the register has booked. */
export const paymentSchema = z.object({
  receiptId: idSchema,
  parts: z.array(paymentPartSchema),
  changeCents: z.int().nonnegative(),
  status: z.literal('confirmed'),
  registerReceiptNo: z.string(),
});

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentPart = z.infer<typeof paymentPartSchema>;
export type Payment = z.infer<typeof paymentSchema>;

export type PaymentError = 'negative_total' | 'underpaid' | 'overpaid' | 'short_tender';

export function sumAmountCents(parts: readonly PaymentPart[]): number {
  return sumBy(parts, (part) => part.amountCents);
}

/** Negative if the parts exceed totalCents. Tips never count. */
export function calculateRemainingCents(totalCents: number, parts: readonly PaymentPart[]): number {
  return totalCents - sumAmountCents(parts);
}

/** What the guest pays for a part: its amount plus its tip. */
export function calculateChargeCents(part: PaymentPart): number {
  return part.amountCents + (part.tipCents ?? 0);
}

export function sumChargeCents(parts: readonly PaymentPart[]): number {
  return sumBy(parts, calculateChargeCents);
}

/** Negative if tenderedCents is short. A part without tenderedCents is exact. */
export function calculatePartChangeCents(part: PaymentPart): number {
  return part.tenderedCents === undefined ? 0 : part.tenderedCents - calculateChargeCents(part);
}

export function calculateChangeCents(parts: readonly PaymentPart[]): number {
  return sumBy(parts, (part) => Math.max(calculatePartChangeCents(part), 0));
}

/** The cash that is missing from the parts with too little tendered. */
export function calculateShortfallCents(parts: readonly PaymentPart[]): number {
  return sumBy(parts, (part) => Math.max(-calculatePartChangeCents(part), 0));
}

export function sumTipCents(parts: readonly PaymentPart[]): number {
  return sumBy(parts, (part) => part.tipCents ?? 0);
}

/** Returns why the parts cannot settle totalCents, or null if they can. */
export function findPaymentError(
  totalCents: number,
  parts: readonly PaymentPart[],
): PaymentError | null {
  if (totalCents < 0) return 'negative_total';
  if (calculateShortfallCents(parts) > 0) return 'short_tender';
  const remainingCents = calculateRemainingCents(totalCents, parts);
  if (remainingCents > 0) return 'underpaid';
  return remainingCents < 0 ? 'overpaid' : null;
}
