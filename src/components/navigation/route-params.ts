import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { PAYMENT_METHODS } from '@/domain/payment/payment';
import { idSchema } from '@/domain/primitives';

/**
 * A link can supply any value. An invalid id becomes '', which no record has. An id such as
 * `constructor` would read a record from Object.prototype.
 */
const routeIdSchema = idSchema.refine((id) => !(id in Object.prototype)).catch('');

const receiptParamsSchema = z.object({
  receiptId: routeIdSchema,
  /** The screen that opened Add items, which decides the targets of Send and Back. */
  origin: z.enum(['shortcut', 'table', 'receipt']).optional().catch(undefined),
  /** The part that Pay prefills. */
  method: z.enum(PAYMENT_METHODS).optional().catch(undefined),
});

export type ReceiptParams = z.infer<typeof receiptParamsSchema>;

export function parseRouteId(value: unknown): string {
  return routeIdSchema.parse(value);
}

export function useReceiptParams(): ReceiptParams {
  return receiptParamsSchema.parse(useLocalSearchParams());
}

export function useTableIdParam(): string {
  return parseRouteId(useLocalSearchParams().tableId);
}

/** An invalid number becomes 0, which no shift has. */
export function useShiftNumberParam(): number {
  return z.coerce.number().int().catch(0).parse(useLocalSearchParams().shiftNumber);
}
