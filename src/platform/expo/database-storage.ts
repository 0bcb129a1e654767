import { attempt } from 'es-toolkit/util/attempt';
import { openDatabaseSync } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { ListableStorage } from '@/platform/storage';

// The embedded bundle and every UI release open this file, so its name must never change.
const DATABASE_NAME = 'ExpoSQLiteStorage';

/** The journal mode is stored in the file, so it also applies to the connection of SQLiteStorage. */
function enableWriteAheadLog(): void {
  const database = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
  try {
    database.execSync('PRAGMA journal_mode = WAL');
  } finally {
    database.closeSync();
  }
}

// On a full disk this throws. The rollback journal is equally durable, and the next launch retries.
attempt(enableWriteAheadLog);

const storage = new SQLiteStorage(DATABASE_NAME);

/** Each call is one SQLite transaction. plugins/with-backup-exclusion.ts excludes it from backups. */
export const databaseStorage: ListableStorage = {
  getItem: (key) => storage.getItemSync(key),
  setItem: (key, value) => storage.setItemSync(key, value),
  removeItem: (key) => storage.removeItemSync(key),
  listKeys: () => storage.getAllKeysSync(),
};
