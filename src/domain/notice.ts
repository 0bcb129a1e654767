import { z } from 'zod';
import type { Draft } from './order/draft';
import { storedPartSchema } from './payment/stored-part';
import { pendingOpSchema } from './pending-op';
import { idSchema } from './primitives';

const receiptNoticeSchema = z.object({ receiptId: idSchema, tableId: idSchema });
const writeKindSchema = z.enum(['lines', 'split', 'transfer', 'pay']);

/** A notice about money or an order. It is stored, and stays until the waiter dismisses it. */
export const persistentNoticeSchema = z.discriminatedUnion('type', [
  receiptNoticeSchema.extend({
    type: z.literal('line_refused'),
    name: z.string(),
    /** Negative for a reduction. */
    qty: z.int(),
    message: z.string(),
  }),
  receiptNoticeSchema.extend({ type: z.literal('order_not_printed') }),
  receiptNoticeSchema.extend({
    type: z.literal('receipt_not_printed'),
    registerReceiptNo: z.string(),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('write_refused'),
    kind: writeKindSchema,
    message: z.string(),
  }),
  receiptNoticeSchema.extend({ type: z.literal('write_aborted'), kind: writeKindSchema }),
  receiptNoticeSchema.extend({
    type: z.literal('outcome_indeterminate'),
    operation: pendingOpSchema,
  }),
  /** The receipt was closed elsewhere, so the guest gets back the cash and card parts. */
  receiptNoticeSchema.extend({
    type: z.literal('payment_orphaned'),
    parts: z.array(storedPartSchema),
  }),
]);

export type PersistentNotice = z.infer<typeof persistentNoticeSchema>;

/** A notice that is held in memory only. */
export type SessionNotice =
  | { type: 'conflict'; receiptId: string; tableId: string }
  | {
      type: 'order_sent';
      receiptId: string;
      tableId: string;
      unitCount: number;
      hasReductions: boolean;
    }
  | { type: 'draft_discarded'; draft: Draft }
  | { type: 'products_unavailable'; names: string[] }
  | { type: 'qty_limit' }
  | { type: 'register_reset' }
  | { type: 'storage_write_failed' }
  | { type: 'change_invalid' }
  | { type: 'records_quarantined' };

export type Notice = PersistentNotice | SessionNotice;

export type NoticeEntry<Content extends Notice = Notice> = { id: string; notice: Content };
