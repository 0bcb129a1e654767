import { z } from 'zod';
import { draftSchema } from './order/draft';
import { storedPartSchema } from './payment/stored-part';
import { counterSchema, idSchema, qtySchema, timestampSchema } from './primitives';

// These payloads are a stored format. They repeat the wire schemas, which the protocol can change.

const splitPayloadSchema = z.object({
  newReceiptId: idSchema,
  lines: z.array(z.object({ lineId: idSchema, qty: qtySchema })),
});

const transferPayloadSchema = z.object({
  tableId: idSchema,
  mergeTarget: z.object({ receiptId: idSchema, baseVersion: counterSchema }).optional(),
});

const payPayloadSchema = z.object({ parts: z.array(storedPartSchema) });

const baseSchema = z.object({
  /** The idempotency key. */
  id: idSchema,
  epoch: z.string(),
  receiptId: idSchema,
  tableId: idSchema,
  baseVersion: counterSchema,
  createdAt: timestampSchema,
  status: z.enum(['sending', 'unknown']),
  /** The register has answered a request for this operation with status 5xx. */
  hasServerError: z.boolean().optional(),
});

/** A write whose outcome this device has not applied yet. It is persisted before it is sent. */
export const pendingOpSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({ kind: z.literal('lines'), payload: draftSchema }),
  baseSchema.extend({ kind: z.literal('split'), payload: splitPayloadSchema }),
  baseSchema.extend({ kind: z.literal('transfer'), payload: transferPayloadSchema }),
  baseSchema.extend({ kind: z.literal('pay'), payload: payPayloadSchema }),
]);

export type PendingOp = z.infer<typeof pendingOpSchema>;

/** Returns the version that `operation` expects of `receiptId`, if it writes to that receipt. */
export function getBaseVersion(operation: PendingOp, receiptId: string): number | undefined {
  if (operation.receiptId === receiptId) return operation.baseVersion;
  const mergeTarget = operation.kind === 'transfer' ? operation.payload.mergeTarget : undefined;
  return mergeTarget?.receiptId === receiptId ? mergeTarget.baseVersion : undefined;
}

/** Returns the cause for a receipt that `operation` has closed or cancelled. */
export function getOwnClosureCause({ kind }: PendingOp) {
  if (kind === 'pay') return 'own_payment';
  return kind === 'transfer' ? 'own_merge' : 'own_removal';
}

/** Writes are serial per receipt, so at most one operation matches. */
export function findOperation(
  operations: readonly PendingOp[],
  receiptId: string,
): PendingOp | undefined {
  return operations.find((operation) => getBaseVersion(operation, receiptId) !== undefined);
}
