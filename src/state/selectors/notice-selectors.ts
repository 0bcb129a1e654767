import { isStorageEntry, type LastingNotice, type NoticeEntry } from '@/domain/notice';
import { hasChanges } from '@/domain/order/draft';
import { isWriteFailure } from '@/domain/task';
import { EMPTY_REPLICA, type AppState } from '@/state/app-state';
import { selectIsReceiptMalformed } from './table-selectors';

/** The receipt or the table that a screen shows. */
export type NoticeScope = { receiptId?: string; tableId?: string };

/** False until the first snapshot, before which `receipts` is empty or cached. */
function selectIsReceiptGone(state: AppState, receiptId: string): boolean {
  return (
    state.snapshotSequenceNumber !== EMPTY_REPLICA.snapshotSequenceNumber &&
    !state.receipts[receiptId] &&
    !selectIsReceiptMalformed(state, receiptId)
  );
}

/** True if the cause of `notice` is gone. Any other notice stays until it is dismissed. */
export function selectIsNoticeObsolete(state: AppState, notice: LastingNotice): boolean {
  if (isWriteFailure(notice) && notice.kind === 'lines') {
    const draft = state.localChanges.drafts[notice.receiptId];
    return !draft || !hasChanges(draft);
  }
  const needsOpenReceipt = isWriteFailure(notice) || notice.type === 'receipt_moved';
  return needsOpenReceipt && selectIsReceiptGone(state, notice.receiptId);
}

/** The notices that need action, oldest first. Compare the result shallowly. */
export function selectLastingEntries(state: AppState): NoticeEntry<LastingNotice>[] {
  return [...state.sessionNotices.filter(isStorageEntry), ...state.localChanges.notices].filter(
    ({ notice }) => !selectIsNoticeObsolete(state, notice),
  );
}

export function isNoticeInScope(notice: LastingNotice, scope: NoticeScope): boolean {
  if (!('receiptId' in notice)) return false;
  return notice.receiptId === scope.receiptId || notice.tableId === scope.tableId;
}

/** Returns the table of a receipt that only a notice still knows. */
export function selectNoticeTableId({ localChanges }: AppState, receiptId: string) {
  return localChanges.notices
    .flatMap<NoticeScope>(({ notice }) =>
      notice.type === 'register_reset' ? notice.lostReceipts : [notice],
    )
    .findLast((receipt) => receipt.receiptId === receiptId)?.tableId;
}
