import { Storage } from 'expo-sqlite/kv-store';
import type { ListableStorage } from '@/platform/storage';

/** Each call is one SQLite transaction. */
export const databaseStorage: ListableStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
  listKeys: () => Storage.getAllKeysSync(),
};
