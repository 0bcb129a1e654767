import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValueStorage } from '@/platform/storage';

/** Each call is one SQLite transaction. */
export const databaseStorage: KeyValueStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};
