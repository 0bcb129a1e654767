import { produce } from 'immer';
import type { Connection } from '@/domain/pairing/connection';
import { hasChanges, type DraftLine } from '@/domain/order/draft';
import { orderHistorySchema, recordOrderedLines } from '@/domain/catalog/order-history';
import { EMPTY_LOCAL_CHANGES } from '@/state/app-state';
import type { BaseContext } from '@/state/base-context';
import { localChangesSchema, type LocalChanges } from './stored-data';
import { createStoredDocument } from './stored-document';

type ChangesRecipe = (localChanges: LocalChanges) => void;

export type LocalChangesRepository = {
  /** Loads the local changes of `connection.registerId`, unless it is loaded already. */
  loadChanges(connection: Connection): void;
  /** Applies `recipe`. If the storage fails, the change stays in memory and the waiter is told. */
  updateChanges(recipe: ChangesRecipe): void;
  /** Applies `recipe` only if its result is persisted. */
  commitChanges(recipe: ChangesRecipe): boolean;
  /** Saves the changes that a storage failure left in memory. Returns false if any remain. */
  flushChanges(): boolean;
  recordOrder(lines: DraftLine[]): void;
  deleteChanges(): void;
};

export function disableAutoSend(localChanges: LocalChanges): void {
  for (const draft of Object.values(localChanges.drafts)) draft.holdReason ??= 'outage';
}

/** A restart ends every request, and counts as an outage for every draft. */
function recoverChanges(localChanges: LocalChanges): void {
  for (const operation of localChanges.operations) operation.status = 'unknown';
  for (const draft of Object.values(localChanges.drafts)) {
    if (!hasChanges(draft)) delete localChanges.drafts[draft.receiptId];
  }
  disableAutoSend(localChanges);
}

/** Keeps `state.localChanges` and `state.history` equal to their stored documents. */
export function createLocalChangesRepository({
  store,
  services,
  showNotice,
}: BaseContext): LocalChangesRepository {
  // Null in demo mode, which persists no work.
  let documents: ReturnType<typeof openDocuments> | null = null;
  let isPersisted = true;

  function openDocuments(registerId: string) {
    const options = {
      storage: services.storage,
      createId: services.createId,
      onReadError: () => showNotice({ type: 'storage_read_failed' }),
    };
    const changesKey = `work.${registerId}`;
    const historyKey = `history.${registerId}`;
    return {
      registerId,
      localChanges: createStoredDocument({
        ...options,
        key: changesKey,
        schema: localChangesSchema,
      }),
      history: createStoredDocument({ ...options, key: historyKey, schema: orderHistorySchema }),
    };
  }

  function saveChanges(localChanges: LocalChanges | null) {
    const isSaved = documents?.localChanges.saveData(localChanges) ?? true;
    if (isSaved) isPersisted = true;
    else showNotice({ type: 'storage_write_failed' });
    return isSaved;
  }

  return {
    loadChanges({ registerId, demo }) {
      if (documents?.registerId === registerId) return;
      documents = demo ? null : openDocuments(registerId);
      isPersisted = true;
      store.setState({
        localChanges: produce(
          documents?.localChanges.loadData() ?? EMPTY_LOCAL_CHANGES,
          recoverChanges,
        ),
        history: documents?.history.loadData() ?? {},
      });
    },

    updateChanges(recipe) {
      const localChanges = produce(store.getState().localChanges, recipe);
      if (localChanges === store.getState().localChanges) return;
      isPersisted = saveChanges(localChanges);
      store.setState({ localChanges });
    },

    commitChanges(recipe) {
      const localChanges = produce(store.getState().localChanges, recipe);
      const isSaved = saveChanges(localChanges);
      if (isSaved) store.setState({ localChanges });
      return isSaved;
    },

    flushChanges() {
      isPersisted ||= documents?.localChanges.saveData(store.getState().localChanges) ?? true;
      return isPersisted;
    },

    recordOrder(lines) {
      const history = recordOrderedLines(store.getState().history, lines);
      documents?.history.saveData(history);
      store.setState({ history });
    },

    deleteChanges() {
      saveChanges(null);
      documents?.history.saveData(null);
      documents = null;
      store.setState({ localChanges: EMPTY_LOCAL_CHANGES, history: {} });
    },
  };
}
