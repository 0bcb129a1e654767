import { z } from 'zod';

/** A payment part in stored data. It does not extend the wire schema, which the protocol can change. */
export const storedPartSchema = z.object({
  method: z.enum(['cash', 'debit', 'credit', 'voucher']),
  amountCents: z.int().nonnegative(),
  tenderedCents: z.int().nonnegative().optional(),
  tipCents: z.int().nonnegative().optional(),
  voucherCode: z.string().optional(),
});
