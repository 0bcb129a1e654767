import { z } from 'zod';
import type { KeyValueStorage } from '@/platform/storage';
import { FORMAT_VERSION } from './stored-data';

export type StoredDocument<Data> = {
  /** Returns null if nothing is stored or the stored value is unreadable. */
  loadData(): Data | null;
  /** Deletes the value if `data` is null. Returns false if the storage failed. */
  saveData(data: Data | null): boolean;
};

/** One versioned JSON value. A value that fails to load moves to a quarantine key. */
export function createStoredDocument<Data>(options: {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Data>;
  createId(): string;
  onReadError?(): void;
}): StoredDocument<Data> {
  const { storage, key, schema, createId, onReadError } = options;
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: schema });
  let needsQuarantine = false;

  function quarantineValue() {
    const text = storage.getItem(key);
    if (text !== null) storage.setItem(`${key}.quarantine.${createId()}`, text);
    needsQuarantine = false;
  }

  function saveData(data: Data | null) {
    try {
      // A failed quarantine throws, so an unreadable value is never overwritten.
      if (needsQuarantine) quarantineValue();
      if (data === null) storage.removeItem(key);
      else storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
      return true;
    } catch {
      return false;
    }
  }

  function loadData() {
    try {
      const text = storage.getItem(key);
      return text === null ? null : envelopeSchema.parse(JSON.parse(text)).data;
    } catch (error) {
      needsQuarantine = true;
      // After a storage error the value may be intact, so it stays until the next save.
      if (error instanceof SyntaxError || error instanceof z.ZodError) saveData(null);
      onReadError?.();
      return null;
    }
  }

  return { loadData, saveData };
}
