import { migrateDraft } from './draft-2';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { mapRecord, mapRecords, type StoredRecord } from './map-records';
import { migratePaymentDraft } from './payment-draft-2';

function migrateOperation(operation: StoredRecord): StoredRecord {
  if (operation.kind !== 'lines') return operation;
  return { ...operation, payload: mapRecord(operation.payload, migrateDraft) };
}

function migrateNotice(notice: StoredRecord): StoredRecord {
  if (notice.type !== 'outcome_unknowable') return notice;
  const operation = mapRecord(notice.operation, migrateOperation);
  return { ...notice, type: 'outcome_indeterminate', operation };
}

/** Adds lastChangeCents to each result, and returns a notice for each receipt that did not print. */
function migrateResults(storedResults: unknown) {
  const results: StoredRecord[] = Array.isArray(storedResults)
    ? storedResults.filter(isPlainObject)
    : [];
  const getPayment = ({ payment }: StoredRecord): StoredRecord =>
    isPlainObject(payment) ? payment : {};
  const printNotices = results
    .filter(({ printStatus }) => printStatus === 'failed')
    .map((result) => {
      const { receiptId, registerReceiptNo } = getPayment(result);
      const { tableId } = result;
      return {
        id: receiptId,
        notice: { type: 'receipt_not_printed', receiptId, tableId, registerReceiptNo },
      };
    });
  const paymentResults = results.map((result) => ({
    ...result,
    lastChangeCents: getPayment(result).changeCents,
  }));
  return { paymentResults, printNotices };
}

export function migrateLocalChangesToVersion2(data: unknown): unknown {
  return mapRecord(data, (changes) => {
    const { paymentResults, printNotices } = migrateResults(changes.paymentResults);
    const notices = mapRecords(changes.notices, (entry) => ({
      ...entry,
      notice: mapRecord(entry.notice, migrateNotice),
    }));
    return {
      drafts: mapRecords(changes.drafts, migrateDraft),
      paymentDrafts: mapRecords(changes.paymentDrafts, migratePaymentDraft),
      operations: mapRecords(changes.operations, migrateOperation),
      paymentResults,
      notices: Array.isArray(notices) ? [...notices, ...printNotices] : notices,
    };
  });
}
