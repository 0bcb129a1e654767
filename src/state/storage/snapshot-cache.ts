import { keyBy } from 'es-toolkit/array/keyBy';
import type { CancelTimer } from '@/platform/clock';
import type { BaseContext } from '@/state/base-context';
import { decodeDocument, encodeDocument, type DocumentFormat } from './document-format';
import { CATALOG_CACHE, SNAPSHOT_CACHE } from './documents/cache';
import { attemptRead, attemptWrite } from './storage-result';

type CacheDefinition<Data> = DocumentFormat<Data> & { key: string };

const SAVE_DELAY_MS = 5000;

/**
 * Restores the last catalog and receipts of `registerId`, then saves them as they change. Failures
 * raise no notice: the register holds the same data.
 */
export function openSnapshotCache({ store, services }: BaseContext, registerId: string) {
  const { clock, cacheStorage } = services;
  let cancelSave: CancelTimer | null = null;

  /** Returns null unless the whole document is valid: an omitted receipt would free its table. */
  function loadData<Data>(definition: CacheDefinition<Data>): Data | null {
    const result = attemptRead(() => {
      const text = cacheStorage.getItem(definition.key);
      const decoded = text === null ? null : decodeDocument(definition, text);
      return decoded?.status === 'migrated' ? definition.schema.parse(decoded.data) : null;
    });
    return result.ok ? result.value : null;
  }

  /** Does not validate `data`, which the client has validated with the same schemas. */
  function saveData<Data>(definition: CacheDefinition<Data>, data: Data) {
    attemptWrite(() => cacheStorage.setItem(definition.key, encodeDocument(definition, data)));
  }

  function restoreState() {
    const cachedCatalog = loadData(CATALOG_CACHE);
    const snapshot = loadData(SNAPSHOT_CACHE);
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
    saveData(SNAPSHOT_CACHE, {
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
      saveData(CATALOG_CACHE, { registerId, catalog });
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
  for (const { key } of [CATALOG_CACHE, SNAPSHOT_CACHE]) {
    attemptWrite(() => services.cacheStorage.removeItem(key));
  }
}
