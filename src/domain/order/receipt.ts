import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { unbookedPaymentSchema } from '@/domain/payment/unbooked-payment';
import {
  counterSchema,
  idSchema,
  qtySchema,
  seatNumberSchema,
  timestampSchema,
} from '@/domain/primitives';

/** In the order in which a line's status advances. */
export const KITCHEN_STATUSES = ['held', 'fired', 'ready', 'served'] as const;

const receiptLineSchema = z.object({
  id: idSchema,
  productId: idSchema,
  name: z.string(),
  qty: qtySchema,
  unitCents: z.int(),
  note: z.string(),
  sent: z.boolean(),
  orderedAt: timestampSchema,
  /** `unitCents` includes the surcharges. */
  options: z
    .array(z.object({ id: idSchema, name: z.string(), surchargeCents: z.int() }))
    .optional(),
  seatNumber: seatNumberSchema.optional(),
  courseId: idSchema.optional(),
  /** Present on a line with a `courseId`. */
  kitchenStatus: z.enum(KITCHEN_STATUSES).optional(),
  kitchenStatusUpdatedAt: timestampSchema.optional(),
  discount: z.object({ id: idSchema, name: z.string(), originalUnitCents: z.int() }).optional(),
});

export const receiptSchema = z.object({
  id: idSchema,
  tableId: idSchema,
  state: z.enum(['open', 'paying', 'closed', 'cancelled']),
  lines: z.array(receiptLineSchema),
  totalCents: z.int(),
  version: z.int().positive(),
  sequenceNumber: counterSchema,
  createdBy: z.enum(['register', 'device']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lock: z
    .object({ deviceId: idSchema, deviceLabel: z.string(), expiresAt: timestampSchema })
    .nullable(),
  unbookedPayments: z.array(unbookedPaymentSchema).default([]),
  assignedDevice: z.object({ deviceId: idSchema, deviceLabel: z.string() }).optional(),
  name: z.string().optional(),
  isTakeaway: z.boolean().optional(),
  /** The time of the latest interim bill. A change of the lines removes it. */
  billPrintedAt: timestampSchema.optional(),
  /** The ids of all receipts that were merged into this one, directly or through other merges. */
  mergedReceiptIds: z.array(idSchema).default([]),
});

export type KitchenStatus = (typeof KITCHEN_STATUSES)[number];
export type ReceiptLine = z.infer<typeof receiptLineSchema>;
export type Receipt = z.infer<typeof receiptSchema>;

/** The baseVersion of a receipt that does not exist on the register yet. */
export const NEW_RECEIPT_VERSION = 0;

export type LockStatus = 'none' | 'own' | 'own_expired' | 'foreign' | 'foreign_expired';

export function calculateTotalCents(lines: readonly { qty: number; unitCents: number }[]): number {
  return sumBy(lines, (line) => line.qty * line.unitCents);
}

export function countUnits(lines: readonly { qty: number }[]): number {
  return sumBy(lines, (line) => line.qty);
}

export function isReceiptActive(receipt: Receipt): boolean {
  return receipt.state === 'open' || receipt.state === 'paying';
}

/** The register expires locks: an expired lock is one that remains on an `open` receipt. */
export function getLockStatus(receipt: Receipt, deviceId: string | undefined): LockStatus {
  if (!receipt.lock) return 'none';
  const isExpired = receipt.state !== 'paying';
  if (receipt.lock.deviceId === deviceId) return isExpired ? 'own_expired' : 'own';
  return isExpired ? 'foreign_expired' : 'foreign';
}

/** A receipt without an `assignedDevice` belongs to every device. */
export function isOwnReceipt({ assignedDevice }: Receipt, deviceId: string | undefined): boolean {
  return assignedDevice === undefined || assignedDevice.deviceId === deviceId;
}
