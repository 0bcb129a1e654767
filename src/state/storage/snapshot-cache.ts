import { keyBy } from 'es-toolkit/array/keyBy';
import type { CancelTimer } from '@/platform/clock';
import type { BaseContext } from '@/state/base-context';
import { cachedCatalogSchema, cachedSnapshotSchema } from './stored-data';
import { createStoredDocument } from './stored-document';

const SAVE_DELAY_MS = 5000;

/**
 * Restores the last catalog and receipts of `registerId`, then saves them as they change. Failures
 * raise no notice: the register holds the same data.
 */
export function openSnapshotCache({ store, services }: BaseContext, registerId: string) {
  const { clock, cacheStorage: storage, createId } = services;
  const documents = {
    catalog: createStoredDocument({
      storage,
      createId,
      key: 'catalog',
      schema: cachedCatalogSchema,
    }),
    snapshot: createStoredDocument({
      storage,
      createId,
      key: 'snapshot',
      schema: cachedSnapshotSchema,
    }),
  };
  let cancelSave: CancelTimer | null = null;

  function restoreState() {
    const cachedCatalog = documents.catalog.loadData();
    const snapshot = documents.snapshot.loadData();
    // A catalog without its receipts would show every table as free.
    if (cachedCatalog?.registerId !== registerId || snapshot?.registerId !== registerId) return;
    store.setState({
      catalog: cachedCatalog.catalog,
      epoch: snapshot.epoch,
      receipts: keyBy(snapshot.receipts, (receipt) => receipt.id),
      lastResponseTimeMs: snapshot.lastResponseTimeMs,
      clockOffsetMs: snapshot.clockOffsetMs,
    });
  }

  function saveSnapshot() {
    cancelSave?.();
    cancelSave = null;
    const { epoch, receipts, syncStatus, lastResponseTimeMs, clockOffsetMs } = store.getState();
    const timeMs = syncStatus === 'live' ? clock.getTimeMs() : lastResponseTimeMs;
    if (epoch === null || timeMs === null) return;
    documents.snapshot.saveData({
      registerId,
      epoch,
      receipts: Object.values(receipts),
      lastResponseTimeMs: timeMs,
      clockOffsetMs,
    });
  }

  restoreState();
  const unsubscribe = store.subscribe(({ catalog, receipts, syncStatus }, previous) => {
    if (catalog && catalog !== previous.catalog) {
      documents.catalog.saveData({ registerId, catalog });
      saveSnapshot();
    } else if (previous.syncStatus === 'live' && syncStatus !== 'live') {
      // This includes the move to the background, where timers stop.
      saveSnapshot();
    } else if (receipts !== previous.receipts) {
      cancelSave ??= clock.startTimer(SAVE_DELAY_MS, saveSnapshot);
    }
  });

  return {
    deleteCache() {
      unsubscribe();
      cancelSave?.();
      documents.catalog.saveData(null);
      documents.snapshot.saveData(null);
    },
  };
}
