import { mapValues } from 'es-toolkit/object/mapValues';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

/** Unvalidated stored data. A migration must accept any value in any field. */
export type StoredRecord = Record<string, unknown>;

type RecordMigration = (record: StoredRecord) => StoredRecord;

/** Returns a `value` that is no object unchanged, so that validation quarantines it. */
export function mapRecord(value: unknown, migrateRecord: RecordMigration): unknown {
  return isPlainObject(value) ? migrateRecord(value) : value;
}

/** Applies mapRecord to each element of an array, or each value of an object. */
export function mapRecords(collection: unknown, migrateRecord: RecordMigration): unknown {
  const migrateValue = (value: unknown) => mapRecord(value, migrateRecord);
  if (Array.isArray(collection)) return collection.map(migrateValue);
  return mapRecord(collection, (records) => mapValues(records, migrateValue));
}
