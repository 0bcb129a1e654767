import { z } from 'zod';
import { draftSchema } from './order/draft';
import { counterSchema, idSchema, timestampSchema } from './primitives';
import { epochSchema } from './snapshot';
import { payPayloadSchema, splitPayloadSchema, transferPayloadSchema } from './write';

const baseSchema = z.object({
  /** The idempotency key. */
  id: idSchema,
  epoch: epochSchema,
  receiptId: idSchema,
  tableId: idSchema,
  baseVersion: counterSchema,
  createdAt: timestampSchema,
  status: z.enum(['sending', 'unknown']),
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

/** Writes are serial per receipt, so at most one operation matches. */
export function findOperation(
  operations: readonly PendingOp[],
  receiptId: string,
): PendingOp | undefined {
  return operations.find((operation) => getBaseVersion(operation, receiptId) !== undefined);
}
