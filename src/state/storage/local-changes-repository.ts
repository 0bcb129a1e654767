import { produce } from 'immer';
import { recordOrderedLines } from '@/domain/catalog/order-history';
import { hasChanges } from '@/domain/order/draft/draft';
import type { Line } from '@/domain/order/line';
import type { Connection } from '@/domain/pairing/connection';
import type { BaseContext } from '@/state/base-context';
import { removeSessionNotice } from '@/state/session-notices';
import { EMPTY_LOCAL_CHANGES, type LocalChanges } from './documents/local-changes';
import { deleteRegisterDocuments, openRegisterDocuments } from './register-documents';
import type { LoadError, SaveError } from './storage-result';

type ChangesRecipe = (localChanges: LocalChanges) => void;

export type LocalChangesRepository = {
  /** Loads the documents of `connection.registerId`, unless they are loaded already. */
  loadChanges(connection: Connection): LoadError | null;
  /** Applies `recipe` if its result is valid. If the write fails, the result stays in memory. */
  updateChanges(recipe: ChangesRecipe): void;
  /** Applies `recipe` only if its result is persisted. */
  commitChanges(recipe: ChangesRecipe): boolean;
  /** Saves the changes that a failed write left in memory. Returns false if any remain. */
  flushChanges(): boolean;
  recordOrder(lines: Line[]): void;
  /** Deletes the documents of every register, and the quarantine. */
  deleteChanges(): void;
};

const NOT_LOADED: SaveError = { type: 'not_loaded' };

export function disableAutoSend(localChanges: LocalChanges): void {
  for (const draft of Object.values(localChanges.drafts)) draft.autoSendBlocker ??= 'outage';
}

/** On load, set each operation.status to 'unknown' and disable auto-send for each draft. */
function recoverChanges(localChanges: LocalChanges): void {
  for (const operation of localChanges.operations) operation.status = 'unknown';
  for (const draft of Object.values(localChanges.drafts)) {
    if (!hasChanges(draft)) delete localChanges.drafts[draft.receiptId];
  }
  disableAutoSend(localChanges);
}

/** Keeps `state.localChanges` and `state.history` equal to their stored documents. */
export function createLocalChangesRepository(context: BaseContext): LocalChangesRepository {
  const { store, showNotice } = context;
  /** Null until loadChanges has succeeded. */
  let documents: ReturnType<typeof openRegisterDocuments> | null = null;
  let isPersisted = true;

  function markPersisted() {
    if (!isPersisted) removeSessionNotice(store, 'storage_write_failed');
    isPersisted = true;
  }

  function saveChanges(localChanges: LocalChanges): SaveError | null {
    const error = documents ? documents.localChanges.saveData(localChanges) : NOT_LOADED;
    if (error === null) markPersisted();
    if (error?.type === 'write_failed') showNotice({ type: 'storage_write_failed' });
    if (error?.type === 'invalid_data') showNotice({ type: 'change_invalid' });
    return error;
  }

  function unloadChanges() {
    documents = null;
    isPersisted = true;
    store.setState({ localChanges: EMPTY_LOCAL_CHANGES, history: {} });
  }

  return {
    loadChanges(connection) {
      if (documents?.registerId === connection.registerId) return null;
      unloadChanges();
      const openedDocuments = openRegisterDocuments(context, connection);
      const localChanges = openedDocuments.localChanges.loadData();
      if (!localChanges.ok) return localChanges.error;
      const history = openedDocuments.history.loadData();
      if (!history.ok) return history.error;
      documents = openedDocuments;
      store.setState({
        localChanges: produce(localChanges.value, recoverChanges),
        history: history.value,
      });
      return null;
    },

    updateChanges(recipe) {
      const localChanges = produce(store.getState().localChanges, recipe);
      if (localChanges === store.getState().localChanges) return;
      const error = saveChanges(localChanges);
      if (error && error.type !== 'write_failed') return;
      isPersisted = error === null;
      store.setState({ localChanges });
    },

    commitChanges(recipe) {
      const localChanges = produce(store.getState().localChanges, recipe);
      const isSaved = saveChanges(localChanges) === null;
      if (isSaved) store.setState({ localChanges });
      return isSaved;
    },

    flushChanges() {
      if (isPersisted) return true;
      const error = documents?.localChanges.saveData(store.getState().localChanges);
      if (error === null) markPersisted();
      return isPersisted;
    },

    recordOrder(lines) {
      const history = recordOrderedLines(store.getState().history, lines);
      documents?.history.saveData(history);
      store.setState({ history });
    },

    deleteChanges() {
      if (deleteRegisterDocuments(context)) showNotice({ type: 'storage_write_failed' });
      unloadChanges();
    },
  };
}
