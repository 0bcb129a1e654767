import { partition } from 'es-toolkit/array/partition';
import {
  clearDraft,
  createNewReceiptDraft,
  createSuccessorDraft,
  hasChanges,
  rebaseDraft,
  removeChange,
  type Draft,
  type ReceiptLabel,
} from '@/domain/order/draft/draft';
import { mergeDrafts } from '@/domain/order/draft/merge';
import {
  addLines,
  createRaisingLine,
  editUnsentLine,
  exceedsMaxQty,
  removeUnits,
  type LineEdit,
} from '@/domain/order/draft/additions';
import type { DiscountEdit } from '@/domain/service/discount';
import {
  editSentLine,
  omitBookedLabel,
  setDiscounts,
  type SentLineEdit,
} from '@/domain/order/draft/corrections';
import { normalizeNote } from '@/domain/order/line-input';
import { MAX_QTY } from '@/domain/primitives';
import { MAX_RECEIPT_NAME_LENGTH } from '@/domain/write';
import { copyLine, formatFullName, priceLine, type Line } from '@/domain/order/line';
import type { Order } from '@/domain/order/order';
import { findOperation } from '@/domain/pending-op';
import { NEW_RECEIPT_VERSION, type ReceiptLine } from '@/domain/order/receipt';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectRepeatableQty } from '@/state/selectors/menu-selectors';
import { selectIsFreeTable, selectOrder } from '@/state/selectors/order-selectors';
import { detectConflicts } from '@/state/writes/conflict-detection';
import { selectIsOffline } from '@/state/selectors/status-selectors';
import type { StoreContext } from '@/state/store-context';

/** Local edits to a draft. They work offline, and each is persisted. */
export function createDraftActions(context: StoreContext) {
  const { store, services, localChangesRepository, showNotice } = context;
  const { createId } = services;

  function saveDraft(draft: Draft) {
    localChangesRepository.updateChanges((localChanges) => {
      localChanges.drafts[draft.receiptId] = draft;
    });
  }

  function disableAutoSendIfOffline(draft: Draft): Draft {
    const isOffline = selectIsOffline(store.getState());
    return isOffline ? { ...draft, autoSendBlocker: draft.autoSendBlocker ?? 'outage' } : draft;
  }

  /** The first edit bases the draft on `baseOrder`, or else on the order as it is now. */
  function getEditableDraft(receiptId: string, baseOrder?: Order): Draft | null {
    const state = store.getState();
    const draft = state.localChanges.drafts[receiptId];
    if (draft && hasChanges(draft)) return draft;
    const order = baseOrder ?? selectOrder(state, receiptId);
    if (!order?.isActive) return null;
    const emptyDraft = createNewReceiptDraft(receiptId, order.tableId);
    if (order.receipt) return rebaseDraft(emptyDraft, order.receipt);
    const { wasTableFree = false, name, isTakeaway } = draft ?? {};
    return { ...emptyDraft, wasTableFree, name, isTakeaway };
  }

  /** A copy of a sent line starts at the current price, so only a later change is reported. */
  function priceNewLines(edited: Draft, previous: Draft): Draft {
    const { productsById } = selectCatalogIndex(store.getState());
    const additions = edited.additions.map((line) =>
      previous.additions.some(({ id }) => id === line.id) ? line : priceLine(line, productsById),
    );
    return { ...edited, additions };
  }

  /**
   * Returns false if the edit was not applied. `baseOrder` is an earlier state of the order on
   * which the waiter decided; a change since then is a conflict.
   */
  function editDraft(
    receiptId: string,
    applyEdit: (draft: Draft) => Draft,
    baseOrder?: Order,
  ): boolean {
    const draft = getEditableDraft(receiptId, baseOrder);
    if (!draft) return false;
    const edited = priceNewLines(applyEdit(draft), draft);
    if (exceedsMaxQty(edited)) {
      showNotice({ type: 'qty_limit' });
      return false;
    }
    saveDraft(
      hasChanges(edited) ? disableAutoSendIfOffline(edited) : { ...edited, autoSendBlocker: null },
    );
    detectConflicts(context);
    return true;
  }

  function editLabel(receiptId: string, label: ReceiptLabel): boolean {
    const order = selectOrder(store.getState(), receiptId);
    const pendingDraft = order?.operation?.kind === 'lines' ? order.operation.payload : undefined;
    const bookedLabel = {
      name: pendingDraft?.name ?? order?.receipt?.name,
      isTakeaway: pendingDraft?.isTakeaway ?? order?.receipt?.isTakeaway,
    };
    return editDraft(receiptId, (draft) => omitBookedLabel({ ...draft, ...label }, bookedLabel));
  }

  return {
    /** Returns the id of a new receipt, which the first Send creates on the register. */
    startReceipt(tableId: string): string {
      const state = store.getState();
      const { drafts, operations } = state.localChanges;
      // A double tap starts one receipt.
      const unusedDraft = Object.values(drafts).find(
        (draft) =>
          draft.tableId === tableId &&
          draft.baseVersion === NEW_RECEIPT_VERSION &&
          !hasChanges(draft) &&
          !findOperation(operations, draft.receiptId),
      );
      const receiptId = unusedDraft?.receiptId ?? createId();
      const wasTableFree = selectIsFreeTable(state, tableId);
      saveDraft({ ...createNewReceiptDraft(receiptId, tableId), wasTableFree });
      return receiptId;
    },

    /** Adds a copy of each of `lines`, with a new id. */
    addLines: (receiptId: string, lines: Line[], baseOrder?: Order) =>
      editDraft(
        receiptId,
        (draft) =>
          addLines(
            draft,
            lines.map((line) => copyLine(line, createId())),
          ),
        baseOrder,
      ),

    /** Returns false if the draft no longer has `lineId`, so that the caller reports the failure. */
    editUnsentLine(receiptId: string, lineId: string, edit: LineEdit): boolean {
      const additions = store.getState().localChanges.drafts[receiptId]?.additions;
      if (!additions?.some(({ id }) => id === lineId)) return false;
      return editDraft(receiptId, (draft) => editUnsentLine(draft, lineId, edit, createId()));
    },

    /** Replaces the draft's reduction, added units and discount change of `line`. */
    editSentLine: (receiptId: string, line: ReceiptLine, edit: SentLineEdit, baseOrder?: Order) =>
      editDraft(receiptId, (draft) => editSentLine(draft, line, edit, createId), baseOrder),

    /**
     * Sets `discount` on all units of each sent line; null removes their discounts. The protocol
     * cannot discount unsent lines, so send those first. Returns false while a write is pending.
     */
    discountReceipt(receiptId: string, discount: DiscountEdit['discount']): boolean {
      const order = selectOrder(store.getState(), receiptId);
      if (!order || order.operation) return false;
      return editDraft(receiptId, (draft) =>
        setDiscounts(draft, order.sentLines, { qty: MAX_QTY, discount }, createId),
      );
    },

    /** Overrides the automatic hold for the draft's lines of `courseId`. */
    setCourseHeld: (receiptId: string, courseId: string, isHeld: boolean) =>
      editDraft(receiptId, (draft) => ({
        ...draft,
        holdOverrides: { ...draft.holdOverrides, [courseId]: isHeld },
      })),

    /** An empty `name` removes it. Returns false if it exceeds MAX_RECEIPT_NAME_LENGTH. */
    setReceiptName(receiptId: string, name: string): boolean {
      const normalizedName = normalizeNote(name);
      if (normalizedName.length > MAX_RECEIPT_NAME_LENGTH) return false;
      return editLabel(receiptId, { name: normalizedName });
    },

    setTakeaway: (receiptId: string, isTakeaway: boolean) => editLabel(receiptId, { isTakeaway }),

    /** Removes an unsent line or discount change, or cancels the reduction of a sent line. */
    removeChange: (receiptId: string, lineId: string) =>
      editDraft(receiptId, (draft) => removeChange(draft, lineId)),

    /** Lowers each unsent line that `units` names by its `qty`. */
    removeUnits: (receiptId: string, units: Pick<Line, 'id' | 'qty'>[]) =>
      editDraft(receiptId, (draft) => removeUnits(draft, units)),

    reorderOneUnit(receiptId: string, line: ReceiptLine): boolean {
      if (selectRepeatableQty(store.getState(), line) === 0) {
        showNotice({ type: 'products_unavailable', names: [formatFullName(line)] });
        return false;
      }
      return editDraft(receiptId, (draft) =>
        addLines(draft, [createRaisingLine(line, createId(), 1)]),
      );
    },

    discardDraft(receiptId: string) {
      const draft = store.getState().localChanges.drafts[receiptId];
      if (!draft || !hasChanges(draft)) return;
      saveDraft(clearDraft(draft));
      showNotice({ type: 'draft_discarded', draft });
    },

    /** Undoes the discard that the notice `noticeId` reports. A second call does nothing. */
    undoDiscard(noticeId: string) {
      const { sessionNotices, localChanges } = store.getState();
      const [[entry], otherEntries] = partition(sessionNotices, ({ id }) => id === noticeId);
      if (entry?.notice.type !== 'draft_discarded') return;
      const { draft } = entry.notice;
      store.setState({ sessionNotices: otherEntries });
      saveDraft(disableAutoSendIfOffline(mergeDrafts(draft, localChanges.drafts[draft.receiptId])));
      detectConflicts(context);
    },

    /** Moves the additions of a closed receipt's draft to a new receipt, and returns its id. */
    moveDraftToNewReceipt(receiptId: string): string | null {
      const draft = store.getState().localChanges.drafts[receiptId];
      if (!draft) return null;
      const newDraft: Draft = {
        ...createSuccessorDraft(draft, createId()),
        additions: draft.additions,
        // The closed receipt may already include these lines, so only an explicit Send sends them.
        autoSendBlocker: 'closure',
      };
      localChangesRepository.updateChanges((localChanges) => {
        delete localChanges.drafts[receiptId];
        localChanges.drafts[newDraft.receiptId] = newDraft;
      });
      return newDraft.receiptId;
    },
  };
}
