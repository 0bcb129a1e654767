import { File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from '@/platform/storage';

function getTemporaryFile(key: string): File {
  return new File(Paths.cache, `${key}.tmp`);
}

/** Stores each value as a file in the cache directory. A key must be a valid file name. */
export const cacheStorage: KeyValueStorage = {
  getItem(key) {
    const file = new File(Paths.cache, key);
    return file.exists ? file.textSync() : null;
  },
  setItem(key, value) {
    // writeSync is not atomic. With temporaryFile, an interrupted write cannot truncate `key`'s file.
    const temporaryFile = getTemporaryFile(key);
    temporaryFile.writeSync(value);
    temporaryFile.moveSync(new File(Paths.cache, key), { overwrite: true });
  },
  removeItem(key) {
    // An interrupted setItem leaves its value in the temporary file.
    for (const file of [new File(Paths.cache, key), getTemporaryFile(key)]) {
      if (file.exists) file.delete();
    }
  },
};
