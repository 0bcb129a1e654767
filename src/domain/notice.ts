import { z } from 'zod';
import type { Draft } from './order/draft/draft';
import { formatFullName, type Line } from './order/line';
import { storedPartSchema } from './payment/stored-part';
import { pendingOpSchema, printPayloadSchema } from './pending-op';
import { idSchema } from './primitives';
import type { PrintPayload } from './write';

const receiptNoticeSchema = z.object({ receiptId: idSchema, tableId: idSchema });
const writeKindSchema = z.enum([
  'lines',
  'split',
  'transfer',
  'pay',
  'kitchen_status',
  'assignment',
  'print',
]);
const lineSummarySchema = z.object({
  /** Supplies the category if `name` is not unique. */
  productId: idSchema.optional(),
  name: z.string(),
  /** Negative for a reduction. */
  qty: z.int(),
  note: z.string(),
});

export type LineSummary = z.infer<typeof lineSummarySchema>;

export function summarizeLine(line: LineSummary & Pick<Line, 'options'>): LineSummary {
  const { productId, qty, note } = line;
  return { productId, name: formatFullName(line), qty, note };
}

/** A payment of this device whose receipt a backup has reopened. `chargeCents` includes the tips. */
const reopenedPaymentSchema = z.object({
  tableId: idSchema,
  registerReceiptNo: z.string(),
  chargeCents: z.int(),
});

export type ReopenedPayment = z.infer<typeof reopenedPaymentSchema>;

/** A notice about money or an order. It is stored until it is dismissed or obsolete. */
export const persistentNoticeSchema = z.discriminatedUnion('type', [
  receiptNoticeSchema.extend({
    type: z.literal('line_refused'),
    productId: idSchema.optional(),
    name: z.string(),
    /** Negative for a reduction. */
    qty: z.int(),
    message: z.string(),
    /** True if the register refused the discount on `qty` units of a sent line. */
    isDiscount: z.boolean().optional(),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('order_not_printed'),
    /** Absent in format version 1. */
    lines: z.array(lineSummarySchema).optional(),
    /** Present for the ticket that reports a move of `lines` to `tableId`. */
    sourceTableId: idSchema.optional(),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('request_not_printed'),
    printKind: printPayloadSchema.shape.kind,
    text: z.string().optional(),
  }),
  /** A Fire has skipped `lines`, which had left the receipt. */
  receiptNoticeSchema.extend({
    type: z.literal('lines_still_held'),
    lineIds: z.array(idSchema),
    lines: z.array(lineSummarySchema),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('receipt_not_printed'),
    registerReceiptNo: z.string(),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('write_refused'),
    kind: writeKindSchema,
    message: z.string(),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('write_aborted'),
    kind: writeKindSchema,
    hasServerError: z.boolean().optional(),
  }),
  /** `tableId` is the source. After a merge or a split, `receiptId` is the target. */
  receiptNoticeSchema.extend({
    type: z.literal('receipt_moved'),
    targetTableId: idSchema,
    isSplit: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('register_reset'),
    /** `lines` are those that the new epoch lacks. It is empty if they are on another receipt there. */
    lostReceipts: z.array(receiptNoticeSchema.extend({ lines: z.array(lineSummarySchema) })),
    reopenedPayments: z.array(reopenedPaymentSchema).default([]),
  }),
  receiptNoticeSchema.extend({
    type: z.literal('outcome_indeterminate'),
    operation: pendingOpSchema,
  }),
  /** The receipt was closed remotely, so the cash and card `parts` need a refund. */
  receiptNoticeSchema.extend({
    type: z.literal('payment_orphaned'),
    parts: z.array(storedPartSchema),
  }),
]);

export type PersistentNotice = z.infer<typeof persistentNoticeSchema>;

/** A notice that ends with its toast. */
export type TransientNotice =
  | { type: 'receipt_locked'; receiptId: string; tableId: string; deviceLabel: string }
  | { type: 'lines_sold_out'; receiptId: string; tableId: string; lines: LineSummary[] }
  | { type: 'conflict'; receiptId: string; tableId: string }
  | {
      type: 'order_sent';
      receiptId: string;
      tableId: string;
      unitCount: number;
      hasCorrections: boolean;
    }
  | { type: 'request_confirmed'; request: PrintPayload['kind'] | 'fire' | 'assignment' }
  | { type: 'draft_discarded'; draft: Draft }
  | { type: 'products_unavailable'; names: string[] }
  | { type: 'qty_limit' }
  | { type: 'change_invalid' };

/** These report a fault of the storage, so they cannot be stored. */
type StorageNotice = { type: 'storage_write_failed' } | { type: 'records_quarantined' };

/** A notice that is held in memory only. */
export type SessionNotice = TransientNotice | StorageNotice;

/** A notice that needs action, and is a task of To do. */
export type TaskNotice = PersistentNotice | StorageNotice;

type Notice = PersistentNotice | SessionNotice;

export type NoticeOf<Type extends Notice['type']> = Extract<Notice, { type: Type }>;

export type NoticeEntry<Content extends Notice = Notice> = { id: string; notice: Content };

export function isStorageEntry(entry: NoticeEntry): entry is NoticeEntry<StorageNotice> {
  const { type } = entry.notice;
  return type === 'storage_write_failed' || type === 'records_quarantined';
}

export function isTransientEntry(
  entry: NoticeEntry<SessionNotice>,
): entry is NoticeEntry<TransientNotice> {
  return !isStorageEntry(entry);
}

/** True if `notice` only confirms a write, and needs no action. */
export function isConfirmation({ type }: Notice): boolean {
  return type === 'order_sent' || type === 'request_confirmed';
}
