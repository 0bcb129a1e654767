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

/** Only the newest result remains, so each receipt that did not print becomes a notice. */
function migrateResults(paymentResults: unknown) {
  const results: StoredRecord[] = Array.isArray(paymentResults)
    ? paymentResults.filter(isPlainObject)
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
  const paymentResult = mapRecord(results.at(-1), (result) => ({
    ...result,
    lastChangeCents: getPayment(result).changeCents,
  }));
  return { paymentResult, printNotices };
}

export function migrateLocalChangesToVersion2(data: unknown): unknown {
  return mapRecord(data, (changes) => {
    const { paymentResult, printNotices } = migrateResults(changes.paymentResults);
    const notices = mapRecords(changes.notices, (entry) => ({
      ...entry,
      notice: mapRecord(entry.notice, migrateNotice),
    }));
    return {
      drafts: mapRecords(changes.drafts, migrateDraft),
      paymentDrafts: mapRecords(changes.paymentDrafts, migratePaymentDraft),
      operations: mapRecords(changes.operations, migrateOperation),
      paymentResult,
      notices: Array.isArray(notices) ? [...notices, ...printNotices] : notices,
    };
  });
}
