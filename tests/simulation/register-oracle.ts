import { countBy, isEqual, keyBy, sumBy } from 'es-toolkit';

/** Invariants 2 and 4, on the register's payments, print jobs and vouchers. */
export function createRegisterOracle(operator, reportViolation) {
  const issuedCentsByCode = new Map();
  let checkedPaymentCount = 0;
  let checkedPrintJobCount = 0;

  function checkAtMostOnce(records, verb) {
    const counts = countBy(records, ({ receiptId }) => receiptId);
    for (const [receiptId, count] of Object.entries(counts)) {
      if (count > 1) reportViolation(2, `receipt ${receiptId} was ${verb} ${count} times`);
    }
  }

  return {
    recordVoucher: (code, issuedCents) => issuedCentsByCode.set(code, issuedCents),

    /** Call at the end of each epoch: a reset frees the receipt ids. */
    checkEpoch() {
      const payments = operator.listPayments();
      const printJobs = operator.listPrintJobs().filter(({ kind }) => kind === 'receipt');
      checkAtMostOnce(payments.slice(checkedPaymentCount), 'paid');
      checkAtMostOnce(printJobs.slice(checkedPrintJobCount), 'printed');
      checkedPaymentCount = payments.length;
      checkedPrintJobCount = printJobs.length;

      const parts = payments.flatMap((payment) => payment.parts);
      for (const [code, issuedCents] of issuedCentsByCode) {
        const voucherParts = parts.filter(({ voucherCode }) => voucherCode === code);
        const paidCents = sumBy(voucherParts, ({ amountCents }) => amountCents);
        if (paidCents > issuedCents) {
          reportViolation(4, `voucher ${code} of ${issuedCents} cents paid ${paidCents} cents`);
        }
      }
    },
  };
}

/** Invariant 5, during the run: within one epoch, no receipt returns to an earlier state. */
export function watchReplica(app, reportViolation) {
  const sequenceNumbersById = new Map();
  app.subscribe(({ epoch, receipts }, previous) => {
    if (receipts === previous.receipts) return;
    if (epoch !== previous.epoch) sequenceNumbersById.clear();
    for (const { id, sequenceNumber } of Object.values(receipts)) {
      const isRevived = sequenceNumbersById.has(id) && !previous.receipts[id];
      if (isRevived || sequenceNumber < sequenceNumbersById.get(id)) {
        reportViolation(5, `receipt ${id} returned to sequenceNumber ${sequenceNumber}`);
      }
      sequenceNumbersById.set(id, sequenceNumber);
    }
  });
}

/** Invariant 5, after the faults have stopped. */
export function checkReplica({ syncStatus, receipts, catalog }, operator, reportViolation) {
  const registerReceipts = keyBy(operator.listReceipts(), ({ id }) => id);
  if (syncStatus !== 'live') reportViolation(5, `syncStatus remains ${syncStatus}`);
  if (!isEqual(receipts, registerReceipts)) reportViolation(5, 'the receipts differ');
  if (!isEqual(catalog, operator.getCatalog())) reportViolation(5, 'the catalog differs');
}
