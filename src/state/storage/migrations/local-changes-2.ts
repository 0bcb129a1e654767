import { migrateDraft } from './draft-2';
import { mapRecord, mapRecords, type StoredRecord } from './map-records';

function migrateOperation(operation: StoredRecord): StoredRecord {
  if (operation.kind !== 'lines') return operation;
  return { ...operation, payload: mapRecord(operation.payload, migrateDraft) };
}

function migrateNotice(notice: StoredRecord): StoredRecord {
  if (notice.type !== 'outcome_unknowable') return notice;
  const operation = mapRecord(notice.operation, migrateOperation);
  return { ...notice, type: 'outcome_indeterminate', operation };
}

export function migrateLocalChangesToVersion2(data: unknown): unknown {
  return mapRecord(data, (changes) => ({
    ...changes,
    drafts: mapRecords(changes.drafts, migrateDraft),
    operations: mapRecords(changes.operations, migrateOperation),
    notices: mapRecords(changes.notices, (entry) => ({
      ...entry,
      notice: mapRecord(entry.notice, migrateNotice),
    })),
  }));
}
