import { keyBy } from 'es-toolkit/array/keyBy';
import type { CancelTimer } from '@/platform/clock';
import type { BaseContext } from '@/state/base-context';
import { loadCacheDocument } from './cache-document';
import { encodeDocument } from './document-format';
import { CATALOG_CACHE } from './documents/cache';
import { createSnapshotWriter, deleteSegments, loadSnapshot } from './snapshot-log';
import { attemptWrite } from './storage-result';

const SAVE_DELAY_MS = 5000;

/**
 * Restores the last catalog and receipts of `registerId`, then saves them as they change. Failures
 * raise no notice: the register holds the same data.
 */
export function openSnapshotCache({ store, services }: BaseContext, registerId: string) {
  const { clock, cacheStorage } = services;
  const { writeSnapshot } = createSnapshotWriter(services);
  let cancelSave: CancelTimer | null = null;

  function restoreState() {
    const cachedCatalog = loadCacheDocument(cacheStorage, CATALOG_CACHE);
    const snapshot = loadSnapshot(services);
    // A catalog without its receipts would show every table as free.
    if (cachedCatalog?.registerId !== registerId || snapshot?.registerId !== registerId) return;
    store.setState({
      catalog: cachedCatalog.catalog,
      epoch: snapshot.epoch,
      receipts: keyBy(snapshot.receipts, (receipt) => receipt.id),
      malformedReceipts: snapshot.malformedReceipts,
      lastResponseTimeMs: snapshot.lastResponseTimeMs,
      clockOffsetMs: snapshot.clockOffsetMs,
    });
  }

  function saveSnapshot() {
    cancelSave?.();
    cancelSave = null;
    const { epoch, receipts, malformedReceipts, syncStatus, lastResponseTimeMs, clockOffsetMs } =
      store.getState();
    const timeMs = syncStatus === 'live' ? clock.getTimeMs() : lastResponseTimeMs;
    if (epoch === null || timeMs === null) return;
    writeSnapshot({
      registerId,
      epoch,
      receipts: Object.values(receipts),
      malformedReceipts,
      lastResponseTimeMs: timeMs,
      clockOffsetMs,
    });
  }

  restoreState();
  const unsubscribe = store.subscribe(({ catalog, receipts, syncStatus }, previous) => {
    if (catalog && catalog !== previous.catalog) {
      const text = encodeDocument(CATALOG_CACHE, { registerId, catalog });
      attemptWrite(() => cacheStorage.setItem(CATALOG_CACHE.key, text));
      saveSnapshot();
    } else if (previous.syncStatus === 'live' && syncStatus !== 'live') {
      // This includes the move to the background, where timers stop.
      saveSnapshot();
    } else if (receipts !== previous.receipts) {
      cancelSave ??= clock.startTimer(SAVE_DELAY_MS, saveSnapshot);
    }
  });

  return {
    closeCache() {
      unsubscribe();
      cancelSave?.();
    },
  };
}

export function deleteSnapshotCache({ services }: BaseContext): void {
  attemptWrite(() => services.cacheStorage.removeItem(CATALOG_CACHE.key));
  deleteSegments(services);
}
