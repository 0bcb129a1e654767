import { calculateDiscountedCents } from '@/domain/service/discount';

const ORDER_ROW_PATTERN = /^(\d+) x (.+)$/gm;

const isHeld = ({ kitchenStatus }) => kitchenStatus === 'held';

function listTicketLines(printJobs) {
  return printJobs
    .filter(({ kind }) => kind === 'order')
    .flatMap(({ text }) => [...text.matchAll(ORDER_ROW_PATTERN)])
    .map(([, qty, name]) => ({ name, qty: Number(qty) }));
}

/** Returns the units that `write` adds, and with a negative qty those that it voids while held. */
function listExpectedTicketLines({ payload }, before, after) {
  const findLine = (receipt, lineId) => receipt.lines.find(({ id }) => id === lineId);
  return [
    ...payload.additions.map(({ id }) => findLine(after, id)),
    ...payload.reductions
      .map(({ lineId, removedQty }) => ({ ...findLine(before, lineId), qty: -removedQty }))
      .filter(isHeld),
  ];
}

/** Invariants 9 to 11, on the register's state before and after each request. */
export function createKitchenOracle(operator, reportViolation) {
  const printedRequests = new Set();
  const bookedDiscountIds = new Set();

  function readRegister() {
    const receipts = operator.listReceipts();
    return {
      receipts,
      heldLines: receipts.flatMap(({ lines }) => lines.filter(isHeld)),
      printJobCount: operator.listPrintJobs().length,
    };
  }

  /** Each unit that is new or no longer held is on a ticket, and no other. Paying holds nothing. */
  function checkTickets(before, after, expectedLines) {
    if (!operator.getSwitches().hasPaper) return;
    const ticketLines = listTicketLines(operator.listPrintJobs().slice(before.printJobCount));
    const missingQtyByName = new Map();
    const addUnits = (lines, factor) => {
      for (const { name, qty } of lines) {
        missingQtyByName.set(name, (missingQtyByName.get(name) ?? 0) + qty * factor);
      }
    };
    addUnits([...expectedLines, ...before.heldLines], 1);
    addUnits([...ticketLines, ...after.heldLines], -1);
    for (const [name, qty] of missingQtyByName) {
      if (qty === 0) continue;
      reportViolation(9, `${Math.abs(qty)} x ${name} ${qty > 0 ? 'not printed' : 'printed again'}`);
    }
  }

  function checkVersions(before, after, kind) {
    const formatVersions = ({ receipts }) =>
      receipts
        .map(({ id, version }) => [id, version])
        .sort()
        .join();
    if (formatVersions(before) !== formatVersions(after)) {
      reportViolation(10, `${kind} changed the version of a receipt`);
    }
  }

  function checkPrintRequest({ id, payload }, printJobCount) {
    const request = payload.text ?? id;
    if (printJobCount + Number(printedRequests.has(request)) > 1) {
      reportViolation(11, `the ${payload.kind} of write ${id} was printed twice`);
    }
    if (printJobCount > 0) printedRequests.add(request);
  }

  function checkDiscounts({ payload, epoch }, before, after) {
    for (const { lineId, newLineId, discountId } of payload.discounts ?? []) {
      const key = `${epoch} ${newLineId}`;
      if (bookedDiscountIds.has(key)) reportViolation(11, `discount ${newLineId} was booked twice`);
      bookedDiscountIds.add(key);

      const { discount, unitCents } = before.lines.find(({ id }) => id === lineId);
      const ratePct = operator.getCatalog().discounts.find(({ id }) => id === discountId)?.ratePct;
      const expectedCents = calculateDiscountedCents(
        discount?.originalUnitCents ?? unitCents,
        ratePct ?? 0,
      );
      const line =
        after.lines.find(({ id }) => id === newLineId) ??
        after.lines.find(({ id }) => id === lineId);
      if (line.unitCents !== expectedCents) {
        reportViolation(
          11,
          `${line.name} is discounted to ${line.unitCents} cents, expected ${expectedCents}`,
        );
      }
    }
  }

  return {
    /** Returns the result of `applyWrite`, which changes the register synchronously. */
    observeWrite(write, applyWrite) {
      const before = readRegister();
      const receiptBefore = operator.getReceipt(write.receiptId);
      const result = applyWrite();
      const after = readRegister();
      const receiptAfter = operator.getReceipt(write.receiptId);

      const booksLines = write.kind === 'lines' && receiptBefore?.version !== receiptAfter?.version;
      checkTickets(
        before,
        after,
        booksLines ? listExpectedTicketLines(write, receiptBefore, receiptAfter) : [],
      );
      if (booksLines) checkDiscounts(write, receiptBefore, receiptAfter);
      if (['kitchen_status', 'assignment', 'print'].includes(write.kind)) {
        checkVersions(before, after, write.kind);
      }
      if (write.kind === 'print') {
        checkPrintRequest(write, after.printJobCount - before.printJobCount);
      }
      return result;
    },
  };
}

/** Invariant 10, for one phone: a draft has no conflict while its receipt keeps the base version. */
export function watchConflicts(app, reportViolation) {
  // Undo restores an earlier conflict, even if a backup has returned the receipt to baseVersion.
  const conflictedBaseReceipts = new Set();
  app.subscribe(({ localChanges, receipts }, previous) => {
    if (localChanges.drafts === previous.localChanges.drafts) return;
    for (const draft of Object.values(localChanges.drafts)) {
      const { receiptId, baseReceipt, baseVersion, autoSendBlocker } = draft;
      const previousDraft = previous.localChanges.drafts[receiptId];
      if (previousDraft?.autoSendBlocker === 'conflict') {
        conflictedBaseReceipts.add(previousDraft.baseReceipt);
      }
      const isNewConflict =
        autoSendBlocker === 'conflict' &&
        previousDraft?.baseReceipt === baseReceipt &&
        !conflictedBaseReceipts.has(baseReceipt);
      if (
        isNewConflict &&
        baseReceipt?.id === receiptId &&
        receipts[receiptId]?.version === baseVersion
      ) {
        reportViolation(
          10,
          `the draft of ${receiptId} has a conflict at its base version ${baseVersion}`,
        );
      }
    }
  });
}
