import { isStorageEntry, type TaskNotice, type NoticeEntry } from '@/domain/notice';
import { hasChanges } from '@/domain/order/draft/draft';
import { listHeldLines } from '@/domain/service/line-groups';
import { isWriteFailure } from '@/domain/task';
import type { AppState } from '@/state/app-state';
import { selectHasSnapshot } from './status-selectors';
import { selectIsReceiptMalformed } from './table-selectors';

/** The receipt or the table that a screen shows. */
export type NoticeScope = { receiptId?: string; tableId?: string };

function selectIsReceiptInactive(state: AppState, receiptId: string): boolean {
  return (
    selectHasSnapshot(state) &&
    !state.receipts[receiptId] &&
    !selectIsReceiptMalformed(state, receiptId)
  );
}

/** False if no open receipt has one of `lineIds`: the event of their split may not have arrived. */
function selectAreLinesFired({ receipts }: AppState, lineIds: string[]): boolean {
  const lines = Object.values(receipts).flatMap((receipt) =>
    receipt.lines.filter(({ id }) => lineIds.includes(id)),
  );
  return lines.length > 0 && listHeldLines(lines).length === 0;
}

/** A copy and a business receipt are printed for a closed receipt, and a message stays valid after it. */
function needsOpenReceipt(notice: TaskNotice): notice is TaskNotice & { receiptId: string } {
  if (isWriteFailure(notice)) return notice.kind !== 'print';
  if (notice.type === 'request_not_printed') return notice.printKind === 'interim_bill';
  return notice.type === 'receipt_moved';
}

/** True if `notice` no longer applies. Any other notice stays until it is dismissed. */
export function selectIsNoticeObsolete(state: AppState, notice: TaskNotice): boolean {
  if (isWriteFailure(notice) && notice.kind === 'lines') {
    const draft = state.localChanges.drafts[notice.receiptId];
    return !draft || !hasChanges(draft);
  }
  if (notice.type === 'lines_still_held') return selectAreLinesFired(state, notice.lineIds);
  return needsOpenReceipt(notice) && selectIsReceiptInactive(state, notice.receiptId);
}

/** The notices that need action, oldest first. Compare the result shallowly. */
export function selectTaskEntries(state: AppState): NoticeEntry<TaskNotice>[] {
  return [...state.sessionNotices.filter(isStorageEntry), ...state.localChanges.notices].filter(
    ({ notice }) => !selectIsNoticeObsolete(state, notice),
  );
}

export function isNoticeInScope(notice: TaskNotice, scope: NoticeScope): boolean {
  if (!('receiptId' in notice)) return false;
  return notice.receiptId === scope.receiptId || notice.tableId === scope.tableId;
}

/** Returns the tableId that the latest notice about `receiptId` has stored. */
export function selectNoticeTableId({ localChanges }: AppState, receiptId: string) {
  return localChanges.notices
    .flatMap<NoticeScope>(({ notice }) =>
      notice.type === 'register_reset' ? notice.lostReceipts : [notice],
    )
    .findLast((receipt) => receipt.receiptId === receiptId)?.tableId;
}
