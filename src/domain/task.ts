import { groupBy } from 'es-toolkit/array/groupBy';
import type { RecordCounts } from './catalog/catalog';
import type { TaskNotice, NoticeEntry, NoticeOf } from './notice';
import type { Order } from './order/order';
import type { PendingOp } from './pending-op';

export type PrintNotice = NoticeOf<'order_not_printed' | 'receipt_not_printed'>;
export type WriteFailure = NoticeOf<'write_refused' | 'write_aborted'>;

/** One row of To do. Dismissing it removes the notices in `noticeIds`. */
export type Task = { id: string; noticeIds: string[] } & (
  | { type: 'notice'; notice: Exclude<TaskNotice, PrintNotice> }
  | { type: 'not_printed'; notices: PrintNotice[] }
  | { type: 'unsent'; order: Order; failure: WriteFailure | undefined }
  | { type: 'pending'; operation: PendingOp }
  | { type: 'unfinished_payment'; receiptId: string; tableId: string }
  | { type: 'malformed_receipt'; tableId: string }
  | { type: 'omitted_records'; counts: RecordCounts }
);

export type TaskOf<Type extends Task['type']> = Extract<Task, { type: Type }>;

function isPrintNotice(notice: TaskNotice): notice is PrintNotice {
  return notice.type === 'order_not_printed' || notice.type === 'receipt_not_printed';
}

export function isWriteFailure(notice: TaskNotice): notice is WriteFailure {
  return notice.type === 'write_refused' || notice.type === 'write_aborted';
}

export function isFailureOf(notice: TaskNotice, kind: PendingOp['kind'], receiptId: string) {
  return isWriteFailure(notice) && notice.kind === kind && notice.receiptId === receiptId;
}

/** Equal refunds and refused lines add up, so each keeps its own task. */
function getMergeKey({ id, notice }: NoticeEntry<TaskNotice>): string {
  if (isPrintNotice(notice)) return 'not_printed';
  if (notice.type === 'payment_orphaned' || notice.type === 'line_refused') return `notice ${id}`;
  return JSON.stringify(notice);
}

/** Returns one task for all print failures, and one for each group of equal notices. */
export function mergeNotices(entries: NoticeEntry<TaskNotice>[]): Task[] {
  return Object.values(groupBy(entries, getMergeKey)).flatMap((group): Task[] => {
    const [firstEntry] = group;
    if (!firstEntry) return [];
    const { id, notice } = firstEntry;
    const noticeIds = group.map((entry) => entry.id);
    if (!isPrintNotice(notice)) return [{ type: 'notice', id, noticeIds, notice }];
    const notices = group.map((entry) => entry.notice).filter(isPrintNotice);
    return [{ type: 'not_printed', id, noticeIds, notices }];
  });
}
