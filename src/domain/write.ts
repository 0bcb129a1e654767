import { z } from 'zod';
import { paymentPartSchema, type Payment } from './payment/payment';
import { counterSchema, idSchema, qtySchema } from './primitives';
import type { Receipt } from './order/receipt';
import type { MalformedReceipt } from './snapshot';

const additionSchema = z.object({
  id: idSchema,
  productId: idSchema,
  qty: qtySchema,
  // Not limited to MAX_NOTE_LENGTH: a repeated line can have a longer note from the register.
  note: z.string(),
});

const reductionSchema = z.object({ lineId: idSchema, removedQty: qtySchema });

export const linesPayloadSchema = z.object({
  tableId: idSchema,
  additions: z.array(additionSchema),
  reductions: z.array(reductionSchema),
});

export const splitPayloadSchema = z.object({
  newReceiptId: idSchema,
  lines: z.array(z.object({ lineId: idSchema, qty: qtySchema })),
});

export const transferPayloadSchema = z.object({
  tableId: idSchema,
  mergeTarget: z.object({ receiptId: idSchema, baseVersion: counterSchema }).optional(),
});

export const payPayloadSchema = z.object({ parts: z.array(paymentPartSchema) });

export const printStatusSchema = z.enum(['printed', 'failed']);

export type LinesPayload = z.infer<typeof linesPayloadSchema>;
export type SplitPayload = z.infer<typeof splitPayloadSchema>;
export type TransferPayload = z.infer<typeof transferPayloadSchema>;
export type PayPayload = z.infer<typeof payPayloadSchema>;
export type PrintStatus = z.infer<typeof printStatusSchema>;

/** A write that the register applies at most once. `id` is its idempotency key. */
export type WriteRequest = { id: string; epoch: string; receiptId: string; baseVersion: number } & (
  | { kind: 'lines'; payload: LinesPayload }
  | { kind: 'split'; payload: SplitPayload }
  | { kind: 'transfer'; payload: TransferPayload }
  | { kind: 'pay'; payload: PayPayload }
);

/** `printStatus` is present for kinds `lines` and `pay`; `payment` for kind `pay`. */
export type WriteResponse = {
  receipts: Receipt[];
  malformedReceipts?: MalformedReceipt[];
  printStatus?: PrintStatus;
  payment?: Payment;
};
