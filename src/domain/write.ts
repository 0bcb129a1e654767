import { z } from 'zod';
import { paymentPartSchema, type Payment } from './payment/payment';
import { counterSchema, idSchema, qtySchema, seatNumberSchema } from './primitives';
import type { Receipt } from './order/receipt';
import type { MalformedReceipt } from './snapshot';

export const MAX_RECEIPT_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 200;

const additionSchema = z.object({
  id: idSchema,
  productId: idSchema,
  qty: qtySchema,
  // Not limited to MAX_NOTE_LENGTH: a repeated line can have a longer note from the register.
  note: z.string(),
  optionIds: z.array(idSchema).optional(),
  /** Only for a product with an open price. It includes the surcharges. */
  unitCents: z.int().optional(),
  /** The register refuses the line if it would book another price. */
  expectedUnitCents: z.int().optional(),
  courseId: idSchema.optional(),
  isHeld: z.boolean().optional(),
  seatNumber: seatNumberSchema.optional(),
});

const reductionSchema = z.object({
  lineId: idSchema,
  removedQty: qtySchema,
  reasonId: idSchema.optional(),
});

/** An omitted `discountId` removes the discount. Fewer units than the line has become `newLineId`. */
const discountChangeSchema = z.object({
  lineId: idSchema,
  qty: qtySchema,
  discountId: idSchema.optional(),
  newLineId: idSchema.optional(),
});

export const linesPayloadSchema = z.object({
  tableId: idSchema,
  additions: z.array(additionSchema),
  reductions: z.array(reductionSchema),
  discounts: z.array(discountChangeSchema).optional(),
  /** An empty text removes the name. */
  name: z.string().max(MAX_RECEIPT_NAME_LENGTH).optional(),
  isTakeaway: z.boolean().optional(),
});

export const splitPayloadSchema = z.object({
  newReceiptId: idSchema,
  /** The table of the new receipt. Defaults to that of the source. */
  tableId: idSchema.optional(),
  lines: z.array(z.object({ lineId: idSchema, qty: qtySchema })),
});

export const transferPayloadSchema = z.object({
  tableId: idSchema,
  mergeTarget: z.object({ receiptId: idSchema, baseVersion: counterSchema }).optional(),
});

export const payPayloadSchema = z.object({ parts: z.array(paymentPartSchema) });

export const kitchenStatusPayloadSchema = z.object({
  lineIds: z.array(idSchema),
  status: z.enum(['fired', 'served']),
});

export const printPayloadSchema = z.object({
  kind: z.enum(['interim_bill', 'kitchen_message', 'receipt_copy', 'business_receipt']),
  /** Required for kind `kitchen_message`. */
  text: z.string().min(1).max(MAX_MESSAGE_LENGTH).optional(),
});

export const printStatusSchema = z.enum(['printed', 'failed']);

export type LinesPayload = z.infer<typeof linesPayloadSchema>;
export type SplitPayload = z.infer<typeof splitPayloadSchema>;
export type TransferPayload = z.infer<typeof transferPayloadSchema>;
export type PayPayload = z.infer<typeof payPayloadSchema>;
type KitchenStatusPayload = z.infer<typeof kitchenStatusPayloadSchema>;
export type PrintPayload = z.infer<typeof printPayloadSchema>;
export type PrintStatus = z.infer<typeof printStatusSchema>;

/** The register checks `baseVersion` and locks, and advances the receipt's version. */
type VersionedWrite = { baseVersion: number } & (
  | { kind: 'lines'; payload: LinesPayload }
  | { kind: 'split'; payload: SplitPayload }
  | { kind: 'transfer'; payload: TransferPayload }
  | { kind: 'pay'; payload: PayPayload }
);

/** The register ignores locks and leaves the version unchanged, so these cause no conflict. */
type UnversionedWrite = { baseVersion?: undefined } & (
  | { kind: 'kitchen_status'; payload: KitchenStatusPayload }
  | { kind: 'assignment'; payload: object }
  | { kind: 'print'; payload: PrintPayload }
);

/** A write that the register applies at most once. `id` is its idempotency key. */
export type WriteRequest = { id: string; epoch: string; receiptId: string } & (
  VersionedWrite | UnversionedWrite
);

/** `payment` is present for kind `pay`, and `kitchenPrintStatus` if that fired held lines. */
export type WriteResponse = {
  receipts: Receipt[];
  malformedReceipts?: MalformedReceipt[];
  printStatus?: PrintStatus;
  kitchenPrintStatus?: PrintStatus;
  payment?: Payment;
};
