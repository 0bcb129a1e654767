import { countBy, isEqual, keyBy, partition, pick, sumBy } from 'es-toolkit';
import { isReceiptActive } from '@/domain/order/receipt';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectTableSummary } from '@/state/selectors/order-selectors';
import { selectOtherTables } from '@/state/selectors/table-selectors';
import { findMalformedLine } from './malformed-records';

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

/** A record without an id can stand for any receipt. */
const isMarkedMalformed = ({ malformedReceipts }, receiptId) =>
  malformedReceipts.some(({ id, isActive }) => isActive && (id === receiptId || id === null));

/**
 * Invariants 5 and 7, during the run: within one epoch, no receipt returns to an earlier state, and
 * none leaves the phone while it is open.
 */
export function watchReplica(app, operator, reportViolation) {
  const sequenceNumbersById = new Map();
  app.subscribe((state, previous) => {
    const { epoch, receipts } = state;
    if (receipts === previous.receipts) return;
    if (epoch !== previous.epoch) sequenceNumbersById.clear();
    for (const { id, sequenceNumber } of Object.values(receipts)) {
      const wasOpen = previous.receipts[id] || isMarkedMalformed(previous, id);
      const isReopened = sequenceNumbersById.has(id) && !wasOpen;
      if (isReopened || sequenceNumber < sequenceNumbersById.get(id)) {
        reportViolation(5, `receipt ${id} returned to sequenceNumber ${sequenceNumber}`);
      }
      sequenceNumbersById.set(id, sequenceNumber);
    }

    if (epoch !== previous.epoch || epoch !== operator.getEpoch()) return;
    for (const id of Object.keys(previous.receipts)) {
      if (
        !receipts[id] &&
        !isMarkedMalformed(state, id) &&
        isReceiptActive(operator.getReceipt(id))
      ) {
        reportViolation(7, `the open receipt ${id} was dropped`);
      }
    }
  });
}

/** Invariant 12: the phone has each receipt whose last change is at or before `resumePoint`. */
export function checkResumePoint(state, resumePoint, operator, reportViolation) {
  if (resumePoint.epoch !== operator.getEpoch() || resumePoint.epoch !== state.epoch) return;
  const receiptIds = [
    ...operator.listReceipts().map(({ id }) => id),
    ...Object.keys(state.receipts),
  ];
  for (const id of receiptIds) {
    const { sequenceNumber } = operator.getReceipt(id);
    if (sequenceNumber > resumePoint.sequenceNumber) continue;
    if (state.receipts[id]?.sequenceNumber !== sequenceNumber) {
      reportViolation(
        12,
        `resuming at ${resumePoint.sequenceNumber} skips ${sequenceNumber} of receipt ${id}`,
      );
    }
  }
}

/** Invariants 5 and 7, after the faults have stopped. */
export function checkReplica(state, operator, reportViolation) {
  const [malformedReceipts, validReceipts] = partition(operator.listReceipts(), findMalformedLine);
  const catalog = operator.getCatalog();
  const products = catalog.products.filter(({ taxRatePct }) => taxRatePct !== null);
  if (state.syncStatus !== 'live') reportViolation(5, `syncStatus remains ${state.syncStatus}`);
  if (
    !isEqual(
      state.receipts,
      keyBy(validReceipts, ({ id }) => id),
    )
  ) {
    reportViolation(5, 'the receipts differ');
  }
  if (!isEqual(pick(state.catalog, Object.keys(catalog)), { ...catalog, products })) {
    reportViolation(5, 'the catalog differs');
  }

  const tableIds = [...selectCatalogIndex(state).tables, ...selectOtherTables(state)].map(
    ({ id }) => id,
  );
  for (const { id, tableId } of validReceipts) {
    if (!tableIds.includes(tableId)) reportViolation(7, `no tile leads to receipt ${id}`);
  }
  const hasMarkedTile = tableIds.some((id) => selectTableSummary(state, id).status === 'malformed');
  if (hasMarkedTile !== malformedReceipts.length > 0) {
    reportViolation(
      7,
      `hasMarkedTile is ${hasMarkedTile} with ${malformedReceipts.length} malformed receipts`,
    );
  }
}
