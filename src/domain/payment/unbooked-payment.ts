import { z } from 'zod';
import { counterSchema, idSchema } from '@/domain/primitives';

/** Cash and card money that a device may have collected and that the register has not booked. */
export const unbookedPaymentSchema = z.object({
  deviceId: idSchema,
  deviceLabel: z.string(),
  amountCents: z.int().positive(),
});

/** Of one device's reports for a receipt, the one with the highest revision wins. */
export const unbookedReportSchema = z.object({
  amountCents: z.int().nonnegative(),
  revision: counterSchema,
});

export type UnbookedPayment = z.infer<typeof unbookedPaymentSchema>;
export type UnbookedReport = z.infer<typeof unbookedReportSchema>;
