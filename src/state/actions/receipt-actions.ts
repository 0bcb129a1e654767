import { summarizeLine } from '@/domain/notice';
import { hasChanges, rebaseDraft, type Draft } from '@/domain/order/draft/draft';
import type { Receipt } from '@/domain/order/receipt';
import type { SplitPayload, TransferPayload } from '@/domain/write';
import { selectIsFreeTable, selectOrder } from '@/state/selectors/order-selectors';
import { selectUnblockedDraftIds } from '@/state/selectors/write-selectors';
import type { SessionManager } from '@/state/session/session-manager';
import type { StoreContext } from '@/state/store-context';
import { moveDraftToReceipt } from '@/state/writes/draft-conflicts';
import type { WriteOutcome } from '@/state/writes/writer';

/** The writes that change a receipt's content: lines, split and transfer. */
export function createReceiptActions(
  context: StoreContext,
  { getSession, submitWrite }: SessionManager,
) {
  const { store, services, localChangesRepository, showNotice } = context;

  function getUnsentDraft(receiptId: string): Draft | undefined {
    const draft = store.getState().localChanges.drafts[receiptId];
    return draft && hasChanges(draft) ? draft : undefined;
  }

  function disableDraftAutoSend(receiptId: string, blocker: Draft['autoSendBlocker'] = 'outage') {
    localChangesRepository.updateChanges((localChanges) => {
      const draft = localChanges.drafts[receiptId];
      if (draft) draft.autoSendBlocker ??= blocker;
    });
  }

  async function submitDraft(draft: Draft): Promise<WriteOutcome> {
    const { receiptId, tableId, baseVersion } = draft;
    const order = selectOrder(store.getState(), receiptId);
    if (order?.status === 'malformed') return 'not_sent';

    // The register would name only the first of these lines.
    const lines = order?.soldOutLines.map(summarizeLine) ?? [];
    if (lines.length > 0) {
      disableDraftAutoSend(receiptId, 'refusal');
      showNotice({ type: 'lines_sold_out', receiptId, tableId, lines });
      return 'refused';
    }
    // The holds depend on the catalog's courses, which a new pairing has to load first.
    if (!store.getState().catalog && draft.additions.some(({ courseId }) => courseId)) {
      disableDraftAutoSend(receiptId);
      return 'not_sent';
    }
    const outcome = await submitWrite({
      kind: 'lines',
      receiptId,
      tableId,
      baseVersion,
      // The register books the prices and holds that `order` displays.
      payload: { ...draft, additions: order?.additions ?? draft.additions },
    });
    if (outcome === 'not_sent') disableDraftAutoSend(receiptId);
    return outcome;
  }

  /**
   * Waits for the pending write to `receiptId`, then sends its draft unless isAutoSendDisabled is set.
   * Resolves with `confirmed` if the register has every change to the receipt.
   */
  async function flushDraft(receiptId: string): Promise<WriteOutcome> {
    const pendingOutcome = getSession()?.writer.getPendingOutcome(receiptId);
    if (pendingOutcome) {
      const outcome = await pendingOutcome;
      if (outcome === 'confirmed') return flushDraft(receiptId);
      disableDraftAutoSend(receiptId);
      return outcome;
    }
    const draft = getUnsentDraft(receiptId);
    if (!draft) return 'confirmed';
    const isAutoSendDisabled = selectOrder(store.getState(), receiptId)?.isAutoSendDisabled;
    return isAutoSendDisabled ? 'not_sent' : submitDraft(draft);
  }

  function submitTransfer({ id, tableId, version }: Receipt, payload: TransferPayload) {
    // Leaving the Move screen calls autoSendDraft.
    disableDraftAutoSend(id, 'transfer');
    return submitWrite({ kind: 'transfer', receiptId: id, tableId, baseVersion: version, payload });
  }

  /** Returns the draft of `receiptId` if that receipt exists only on this device. */
  function getNewReceiptDraft(receiptId: string): Draft | undefined {
    const order = selectOrder(store.getState(), receiptId);
    return order?.status === 'new' && !order.operation ? getUnsentDraft(receiptId) : undefined;
  }

  return {
    flushDraft,

    /** The explicit Send. It ignores autoSendBlocker, and rebases a draft with a conflict. */
    async sendDraft(receiptId: string): Promise<WriteOutcome> {
      const draft = getUnsentDraft(receiptId);
      const pendingOutcome = getSession()?.writer.getPendingOutcome(receiptId);
      // The second tap of a double tap must not send the changes that are entered after it.
      if (!draft) return pendingOutcome ?? 'confirmed';
      if (pendingOutcome) return flushDraft(receiptId);
      const receipt = store.getState().receipts[receiptId];
      const acceptsConflict = receipt && draft.autoSendBlocker === 'conflict';
      return submitDraft(acceptsConflict ? rebaseDraft(draft, receipt) : draft);
    },

    /** Sends each draft of `receiptIds` that still has no SendBlocker. It accepts no conflict. */
    async sendUnblockedDrafts(receiptIds: string[]): Promise<void> {
      const drafts = selectUnblockedDraftIds(store.getState())
        .filter((receiptId) => receiptIds.includes(receiptId))
        .flatMap((receiptId) => getUnsentDraft(receiptId) ?? []);
      await Promise.all(drafts.map(submitDraft));
    },

    /** Call when the screens of `receiptId` lose the focus. Deletes a draft without changes. */
    async autoSendDraft(receiptId: string): Promise<void> {
      if (getUnsentDraft(receiptId)) {
        await flushDraft(receiptId);
        return;
      }
      localChangesRepository.updateChanges((localChanges) => {
        delete localChanges.drafts[receiptId];
      });
    },

    /** `version` is the one that the waiter saw. `targetTableId` needs the capability `seats`. */
    async splitReceipt(
      { id, tableId, version }: Receipt,
      lines: SplitPayload['lines'],
      targetTableId?: string,
    ) {
      const newReceiptId = services.createId();
      const outcome = await submitWrite({
        kind: 'split',
        receiptId: id,
        tableId,
        baseVersion: version,
        payload: { newReceiptId, tableId: targetTableId, lines },
      });
      return { outcome, newReceiptId };
    },

    transferReceipt: (receipt: Receipt, tableId: string) => submitTransfer(receipt, { tableId }),

    async mergeReceipts(source: Receipt, target: Receipt): Promise<WriteOutcome> {
      if (getSession()?.writer.getPendingOutcome(target.id)) return 'not_sent';
      const mergeTarget = { receiptId: target.id, baseVersion: target.version };
      return submitTransfer(source, { tableId: target.tableId, mergeTarget });
    },

    /** Like transferReceipt, without a request, for a receipt with status `new`. */
    transferNewReceipt(receiptId: string, tableId: string): boolean {
      const draft = getNewReceiptDraft(receiptId);
      if (!draft) return false;
      const wasTableFree = selectIsFreeTable(store.getState(), tableId);
      localChangesRepository.updateChanges(({ drafts }) => {
        drafts[receiptId] = { ...draft, tableId, wasTableFree, autoSendBlocker: 'transfer' };
      });
      return true;
    },

    /** Like mergeReceipts, without a request, for a receipt with status `new`. */
    mergeNewReceipt(receiptId: string, targetId: string): boolean {
      const draft = getNewReceiptDraft(receiptId);
      const target = store.getState().receipts[targetId];
      if (!draft || !target) return false;
      moveDraftToReceipt(context, draft, target, true);
      return true;
    },
  };
}
