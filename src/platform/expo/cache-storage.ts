import { File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from '@/platform/storage';

/** Stores each value as a file in the cache directory. A key must be a valid file name. */
export const cacheStorage: KeyValueStorage = {
  getItem(key) {
    const file = new File(Paths.cache, key);
    return file.exists ? file.textSync() : null;
  },
  setItem(key, value) {
    // writeSync is not atomic. With temporaryFile, an interrupted write cannot truncate `key`'s file.
    const temporaryFile = new File(Paths.cache, `${key}.tmp`);
    temporaryFile.writeSync(value);
    temporaryFile.moveSync(new File(Paths.cache, key), { overwrite: true });
  },
  removeItem(key) {
    const file = new File(Paths.cache, key);
    if (file.exists) file.delete();
  },
};
