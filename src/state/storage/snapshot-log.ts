import { difference } from 'es-toolkit/array/difference';
import type { Receipt } from '@/domain/order/receipt';
import type { StoreServices } from '@/state/store-services';
import { loadCacheDocument } from './cache-document';
import { encodeDocument } from './document-format';
import {
  cachedSnapshotSchema,
  defineSnapshotSegment,
  type CachedSnapshot,
} from './documents/cache';
import { attemptWrite } from './storage-result';

// The cached snapshot is a log of segments. Each is written atomically, and each prefix of the log is
// a state that the device has had. So a kill or a missing segment only makes the cache older.

const MAX_SEGMENT_COUNT = 32;

/** The limit of the log's length, as a multiple of the length of segment 0. */
const MAX_LENGTH_FACTOR = 3;

type Log = {
  logId: string;
  segmentCount: number;
  /** The number of characters that later segments may still take. */
  remainingLength: number;
  receipts: Receipt[];
};

type Services = Pick<StoreServices, 'cacheStorage' | 'createId'>;

function listIds(receipts: Receipt[]): string[] {
  return receipts.map(({ id }) => id);
}

export function loadSnapshot({ cacheStorage }: Services): CachedSnapshot | null {
  const receiptsById = new Map<string, unknown>();
  let lastSegment;
  for (let index = 0; index < MAX_SEGMENT_COUNT; index += 1) {
    const segment = loadCacheDocument(cacheStorage, defineSnapshotSegment(index));
    if (!segment || (lastSegment && segment.logId !== lastSegment.logId)) break;
    for (const receipt of segment.receipts) receiptsById.set(receipt.id, receipt);
    for (const receiptId of segment.removedReceiptIds) receiptsById.delete(receiptId);
    lastSegment = segment;
  }
  const snapshot = { ...lastSegment, receipts: [...receiptsById.values()] };
  return cachedSnapshotSchema.safeParse(snapshot).data ?? null;
}

export function deleteSegments({ cacheStorage }: Services, firstIndex = 0): void {
  for (let index = firstIndex; index < MAX_SEGMENT_COUNT; index += 1) {
    attemptWrite(() => cacheStorage.removeItem(defineSnapshotSegment(index).key));
  }
}

/** Does not validate a snapshot, which the client has validated with the same schemas. */
export function createSnapshotWriter(services: Services) {
  /** Null before the first write and after a failed one, when the stored segments are unknown. */
  let currentLog: Log | null = null;

  /** Returns null if the write fails. */
  function startLog(snapshot: CachedSnapshot): Log | null {
    const logId = services.createId();
    const segment = defineSnapshotSegment(0);
    const text = encodeDocument(segment, { ...snapshot, logId, removedReceiptIds: [] });
    if (attemptWrite(() => services.cacheStorage.setItem(segment.key, text))) return null;
    deleteSegments(services, 1);
    const remainingLength = (MAX_LENGTH_FACTOR - 1) * text.length;
    return { logId, segmentCount: 1, remainingLength, receipts: snapshot.receipts };
  }

  /** Returns null if `log` is full or the write fails. */
  function appendSegment(log: Log, snapshot: CachedSnapshot): Log | null {
    const { logId, segmentCount } = log;
    const segment = defineSnapshotSegment(segmentCount);
    const text = encodeDocument(segment, {
      ...snapshot,
      logId,
      // An unchanged receipt keeps its identity.
      receipts: difference(snapshot.receipts, log.receipts),
      removedReceiptIds: difference(listIds(log.receipts), listIds(snapshot.receipts)),
    });
    const remainingLength = log.remainingLength - text.length;
    if (segmentCount === MAX_SEGMENT_COUNT || remainingLength < 0) return null;
    if (attemptWrite(() => services.cacheStorage.setItem(segment.key, text))) return null;
    return { logId, segmentCount: segmentCount + 1, remainingLength, receipts: snapshot.receipts };
  }

  return {
    writeSnapshot(snapshot: CachedSnapshot) {
      currentLog = (currentLog && appendSegment(currentLog, snapshot)) ?? startLog(snapshot);
    },
  };
}
