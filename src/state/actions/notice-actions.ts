import { createSuccessorDraft, rebaseDraft } from '@/domain/order/draft/draft';
import { mergeDrafts } from '@/domain/order/draft/merge';
import { addLines } from '@/domain/order/draft/additions';
import { omitBookedLabel } from '@/domain/order/draft/corrections';
import { copyLine } from '@/domain/order/line';
import type { StoreContext } from '@/state/store-context';

export function createNoticeActions({ store, services, localChangesRepository }: StoreContext) {
  return {
    dismissNotice(...noticeIds: string[]) {
      const isKept = ({ id }: { id: string }) => !noticeIds.includes(id);
      const { sessionNotices, localChanges } = store.getState();
      if (!sessionNotices.every(isKept)) {
        store.setState({ sessionNotices: sessionNotices.filter(isKept) });
      }
      if (localChanges.notices.every(isKept)) return;
      localChangesRepository.updateChanges((nextChanges) => {
        nextChanges.notices = localChanges.notices.filter(isKept);
      });
    },

    /**
     * Replaces the notice of an indeterminate order with a draft that only an explicit Send sends.
     * Returns the id of the draft's receipt, or null if `noticeId` is no such notice.
     */
    restoreOrder(noticeId: string): string | null {
      const { localChanges, receipts } = store.getState();
      const notice = localChanges.notices.find(({ id }) => id === noticeId)?.notice;
      if (notice?.type !== 'outcome_indeterminate' || notice.operation.kind !== 'lines') {
        return null;
      }
      const receipt = receipts[notice.receiptId];
      const { payload } = notice.operation;
      const emptyDraft = createSuccessorDraft(payload, receipt?.id ?? services.createId());
      // A backup of the register can contain the lines already, after a merge on another receipt.
      const bookedLines = Object.values(receipts).flatMap(({ lines }) => lines);
      const lines = payload.additions
        .filter(({ id }) => !bookedLines.some((line) => line.id === id))
        .map((line) => copyLine(line, services.createId()));
      const draft = addLines(
        receipt ? omitBookedLabel(rebaseDraft(emptyDraft, receipt), receipt) : emptyDraft,
        lines,
      );
      localChangesRepository.updateChanges((nextChanges) => {
        nextChanges.notices = localChanges.notices.filter(({ id }) => id !== noticeId);
        nextChanges.drafts[draft.receiptId] = mergeDrafts(
          { ...draft, autoSendBlocker: 'register_reset' },
          localChanges.drafts[draft.receiptId],
        );
      });
      return draft.receiptId;
    },
  };
}
