import { sortBy } from 'es-toolkit/array/sortBy';
import type { StoreServices } from '@/state/store-services';

const KEY_MARKER = '.quarantine.';
const MAX_ENTRY_COUNT = 10;

export function isQuarantineKey(key: string): boolean {
  return key.includes(KEY_MARKER);
}

/** A key of format version 1 has no time, and sorts first. */
function parseTimeMs(key: string): number {
  return Number(/\.quarantine\.(\d+)\./.exec(key)?.[1] ?? 0);
}

/** Stores `text` beside `documentKey`, and deletes the oldest entries above MAX_ENTRY_COUNT. */
export function quarantineText(services: StoreServices, documentKey: string, text: string): void {
  const { storage, clock, createId } = services;
  storage.setItem(`${documentKey}${KEY_MARKER}${clock.getTimeMs()}.${createId()}`, text);
  const entries = storage
    .listKeys()
    .filter(isQuarantineKey)
    .map((key) => ({ key, timeMs: parseTimeMs(key) }));
  for (const { key } of sortBy(entries, ['timeMs']).slice(0, -MAX_ENTRY_COUNT)) {
    storage.removeItem(key);
  }
}
