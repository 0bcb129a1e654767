import { produce } from 'immer';
import type { Connection } from '@/domain/connection';
import { hasChanges, type DraftLine } from '@/domain/draft';
import { orderHistorySchema, recordOrderedLines } from '@/domain/order-history';
import { EMPTY_WORK } from './app-state';
import type { BaseContext } from './store-context';
import { localWorkSchema, type LocalWork } from './stored-data';
import { createStoredDocument } from './stored-document';

type WorkRecipe = (work: LocalWork) => void;

export type WorkRepository = {
  /** Loads the work of `connection.registerId`, unless it is loaded already. */
  loadWork(connection: Connection): void;
  /** Applies `recipe`. If the storage fails, the change stays in memory and the waiter is told. */
  updateWork(recipe: WorkRecipe): void;
  /** Applies `recipe` only if its result is persisted. */
  commitWork(recipe: WorkRecipe): boolean;
  /** Saves the changes that a storage failure left in memory. Returns false if any remain. */
  flushWork(): boolean;
  recordOrder(lines: DraftLine[]): void;
  deleteWork(): void;
};

export function holdDrafts(work: LocalWork): void {
  for (const draft of Object.values(work.drafts)) draft.holdReason ??= 'outage';
}

/** A restart ends every request, and counts as an outage for every draft. */
function recoverWork(work: LocalWork): void {
  for (const operation of work.operations) operation.status = 'unknown';
  for (const draft of Object.values(work.drafts)) {
    if (!hasChanges(draft)) delete work.drafts[draft.receiptId];
  }
  holdDrafts(work);
}

/** Keeps `state.work` and `state.history` equal to their stored documents. */
export function createWorkRepository({ store, services, showNotice }: BaseContext): WorkRepository {
  // Null in demo mode, which persists no work.
  let documents: ReturnType<typeof openDocuments> | null = null;
  let isPersisted = true;

  function openDocuments(registerId: string) {
    const options = {
      storage: services.storage,
      createId: services.createId,
      onReadError: () => showNotice({ type: 'storage_read_failed' }),
    };
    const workKey = `work.${registerId}`;
    const historyKey = `history.${registerId}`;
    return {
      registerId,
      work: createStoredDocument({ ...options, key: workKey, schema: localWorkSchema }),
      history: createStoredDocument({ ...options, key: historyKey, schema: orderHistorySchema }),
    };
  }

  function saveWork(work: LocalWork | null) {
    const isSaved = documents?.work.saveData(work) ?? true;
    if (isSaved) isPersisted = true;
    else showNotice({ type: 'storage_write_failed' });
    return isSaved;
  }

  return {
    loadWork({ registerId, demo }) {
      if (documents?.registerId === registerId) return;
      documents = demo ? null : openDocuments(registerId);
      isPersisted = true;
      store.setState({
        work: produce(documents?.work.loadData() ?? EMPTY_WORK, recoverWork),
        history: documents?.history.loadData() ?? {},
      });
    },

    updateWork(recipe) {
      const work = produce(store.getState().work, recipe);
      if (work === store.getState().work) return;
      isPersisted = saveWork(work);
      store.setState({ work });
    },

    commitWork(recipe) {
      const work = produce(store.getState().work, recipe);
      const isSaved = saveWork(work);
      if (isSaved) store.setState({ work });
      return isSaved;
    },

    flushWork() {
      isPersisted ||= documents?.work.saveData(store.getState().work) ?? true;
      return isPersisted;
    },

    recordOrder(lines) {
      const history = recordOrderedLines(store.getState().history, lines);
      documents?.history.saveData(history);
      store.setState({ history });
    },

    deleteWork() {
      saveWork(null);
      documents?.history.saveData(null);
      documents = null;
      store.setState({ work: EMPTY_WORK, history: {} });
    },
  };
}
