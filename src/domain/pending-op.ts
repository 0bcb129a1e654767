import { z } from 'zod';
import { draftSchema } from './order/draft/draft';
import { storedPartSchema } from './payment/stored-part';
import { counterSchema, idSchema, qtySchema, timestampSchema } from './primitives';

// These payloads are a stored format. They repeat the wire schemas, which the protocol can change.

const splitPayloadSchema = z.object({
  newReceiptId: idSchema,
  /** The table of the new receipt, if it is not that of the source. */
  tableId: idSchema.optional(),
  lines: z.array(z.object({ lineId: idSchema, qty: qtySchema })),
});

const transferPayloadSchema = z.object({
  tableId: idSchema,
  mergeTarget: z.object({ receiptId: idSchema, baseVersion: counterSchema }).optional(),
});

const payPayloadSchema = z.object({ parts: z.array(storedPartSchema) });

const kitchenStatusPayloadSchema = z.object({
  lineIds: z.array(idSchema),
  status: z.enum(['fired', 'served']),
});

export const printPayloadSchema = z.object({
  kind: z.enum(['interim_bill', 'kitchen_message', 'receipt_copy', 'business_receipt']),
  text: z.string().optional(),
});

const unversionedSchema = z.object({
  /** The idempotency key. */
  id: idSchema,
  epoch: z.string(),
  receiptId: idSchema,
  tableId: idSchema,
  createdAt: timestampSchema,
  status: z.enum(['sending', 'unknown']),
  /** The register has answered a request for this operation with status 5xx. */
  hasServerError: z.boolean().optional(),
});

const versionedSchema = unversionedSchema.extend({ baseVersion: counterSchema });

/** A write whose outcome this device has not applied yet. It is persisted before it is sent. */
export const pendingOpSchema = z.discriminatedUnion('kind', [
  versionedSchema.extend({ kind: z.literal('lines'), payload: draftSchema }),
  versionedSchema.extend({ kind: z.literal('split'), payload: splitPayloadSchema }),
  versionedSchema.extend({ kind: z.literal('transfer'), payload: transferPayloadSchema }),
  versionedSchema.extend({ kind: z.literal('pay'), payload: payPayloadSchema }),
  unversionedSchema.extend({
    kind: z.literal('kitchen_status'),
    payload: kitchenStatusPayloadSchema,
  }),
  unversionedSchema.extend({ kind: z.literal('assignment'), payload: z.object({}) }),
  unversionedSchema.extend({ kind: z.literal('print'), payload: printPayloadSchema }),
]);

export type PendingOp = z.infer<typeof pendingOpSchema>;

export type VersionedOp = Extract<PendingOp, { baseVersion: number }>;

/** An operation without `baseVersion` neither blocks nor waits for other writes to its receipt. */
export function isVersioned(operation: PendingOp): operation is VersionedOp {
  return 'baseVersion' in operation;
}

/** Returns the version that `operation` expects of `receiptId`, if it writes to that receipt. */
export function getBaseVersion(operation: PendingOp, receiptId: string): number | undefined {
  if (!isVersioned(operation)) return undefined;
  if (operation.receiptId === receiptId) return operation.baseVersion;
  const mergeTarget = operation.kind === 'transfer' ? operation.payload.mergeTarget : undefined;
  return mergeTarget?.receiptId === receiptId ? mergeTarget.baseVersion : undefined;
}

/** Returns the cause for a receipt that `operation` has closed or cancelled. */
export function getOwnClosureCause({ kind }: PendingOp) {
  if (kind === 'pay') return 'own_payment';
  return kind === 'transfer' ? 'own_merge' : 'own_removal';
}

/** Versioned writes are serial per receipt, so at most one operation matches. */
export function findOperation(
  operations: readonly PendingOp[],
  receiptId: string,
): VersionedOp | undefined {
  return operations
    .filter(isVersioned)
    .find((operation) => getBaseVersion(operation, receiptId) !== undefined);
}
