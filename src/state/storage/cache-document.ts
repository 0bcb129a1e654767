import type { KeyValueStorage } from '@/platform/storage';
import { decodeDocument, type DocumentFormat } from './document-format';
import { attemptRead } from './storage-result';

/** Returns null unless the whole document is valid: an omitted receipt would free its table. */
export function loadCacheDocument<Data>(
  cacheStorage: KeyValueStorage,
  definition: DocumentFormat<Data> & { key: string },
): Data | null {
  const result = attemptRead(() => {
    const text = cacheStorage.getItem(definition.key);
    const decoded = text === null ? null : decodeDocument(definition, text);
    return decoded?.status === 'migrated' ? definition.schema.parse(decoded.data) : null;
  });
  return result.ok ? result.value : null;
}
