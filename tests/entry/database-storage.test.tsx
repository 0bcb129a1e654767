import { nativeModules } from './native-modules';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { Storage as defaultStorage } from 'expo-sqlite/kv-store';

// Version 1.0.0 stored its data in expo-sqlite's default key-value store, with a rollback journal.
defaultStorage.setItemSync('device', '{"formatVersion":1}');
defaultStorage.closeSync();

const { databaseStorage } = jest.requireActual('@/platform/expo/database-storage');

test('reads a value that the default key-value store wrote', () => {
  expect(databaseStorage.getItem('device')).toBe('{"formatVersion":1}');
});

test('writes a value that an embedded bundle reads through the default key-value store', () => {
  databaseStorage.setItem('updates.launchCount', '2');

  expect(defaultStorage.getItemSync('updates.launchCount')).toBe('2');
});

test('switches the database file to the write-ahead log', () => {
  const { defaultDatabaseDirectory } = nativeModules.ExpoSQLite;
  const database = new DatabaseSync(path.join(defaultDatabaseDirectory, 'ExpoSQLiteStorage'));

  expect(database.prepare('PRAGMA journal_mode').get().journal_mode).toBe('wal');
});

test('lists the key of a stored value', () => {
  databaseStorage.setItem('draft', 'Käsespätzle');

  expect(databaseStorage.listKeys()).toContain('draft');
});

test('returns null for a removed value', () => {
  databaseStorage.setItem('draft', 'Käsespätzle');

  databaseStorage.removeItem('draft');

  expect(databaseStorage.getItem('draft')).toBeNull();
});
