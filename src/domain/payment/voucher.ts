import { z } from 'zod';

export const MAX_VOUCHER_CODE_LENGTH = 128;

export const voucherKindSchema = z.enum(['multi', 'single']);

export const voucherCheckSchema = z.object({
  code: z.string(),
  kind: voucherKindSchema,
  balanceCents: z.int().nonnegative(),
  applicableCents: z.int().nonnegative(),
  valid: z.boolean(),
  message: z.string().optional(),
});

export type VoucherKind = z.infer<typeof voucherKindSchema>;
export type VoucherCheck = z.infer<typeof voucherCheckSchema>;
export type SampleVoucher = { code: string; kind: VoucherKind };
