import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

const directory = mkdtempSync(path.join(tmpdir(), 'tableside-sqlite-'));
afterAll(() => rmSync(directory, { recursive: true }));

class NativeDatabase {
  constructor(databasePath) {
    this.connection = new DatabaseSync(databasePath, { open: false, returnArrays: true });
  }
  initSync = () => this.connection.open();
  closeSync = () => this.connection.close();
  execSync = (source) => this.connection.exec(source);
  prepareSync = (statement, source) => (statement.prepared = this.connection.prepare(source));
}

class NativeStatement {
  runSync(_database, paramsByIndex) {
    this.rows = this.prepared.all(...Object.values(paramsByIndex));
    return { firstRowValues: this.rows.shift() ?? [] };
  }
  stepSync = () => this.rows.shift();
  getAllSync = () => this.rows.splice(0);
  getColumnNamesSync = () => this.prepared.columns().map(({ name }) => name);
  finalizeSync() {}
}

/** The synchronous part of expo-sqlite's native module, on real files through node:sqlite. */
export const sqliteModule = {
  defaultDatabaseDirectory: directory,
  ensureDatabasePathExistsSync() {},
  NativeDatabase,
  NativeStatement,
};
