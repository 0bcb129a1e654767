import { isEqual, omit } from 'es-toolkit';

/** Both a journal entry and the register's payment have these fields. JSON drops undefined ones. */
function summarizePayment({ receiptId, registerReceiptNo, parts }) {
  return JSON.parse(JSON.stringify({ receiptId, registerReceiptNo, parts }));
}

/** Invariant 8, for one phone. It reads the stored shifts, which a kill would leave. */
export function createJournalOracle(storage, reportViolation) {
  const bookingsByKey = new Map();
  const indeterminateKeys = new Set();

  function listStoredEntries() {
    return storage
      .listKeys()
      .filter((key) => key.startsWith('shift-'))
      .flatMap((key) => JSON.parse(storage.getItem(key)).data.entries);
  }

  return {
    recordBooking(write, payment) {
      const parts = payment.parts.map((part) => omit(part, ['voucherCode']));
      bookingsByKey.set(write.id, summarizePayment({ ...payment, parts }));
    },

    recordNotices({ localChanges }) {
      for (const { notice } of localChanges.notices) {
        if (notice.type === 'outcome_indeterminate') indeterminateKeys.add(notice.operation.id);
      }
    },

    checkFinalState() {
      const journalKeys = new Set();
      for (const entry of listStoredEntries()) {
        if (journalKeys.has(entry.id)) reportViolation(8, `payment ${entry.id} has two entries`);
        journalKeys.add(entry.id);
        if (!isEqual(summarizePayment(entry), bookingsByKey.get(entry.id))) {
          reportViolation(8, `entry ${entry.id} differs from the register's booking`);
        }
      }
      for (const key of bookingsByKey.keys()) {
        if (journalKeys.has(key) || indeterminateKeys.has(key)) continue;
        reportViolation(8, `booked payment ${key} has no entry`);
      }
    },
  };
}
