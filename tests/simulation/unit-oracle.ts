import { groupBy, sumBy } from 'es-toolkit';
import { listChangeLines } from '@/domain/order/order';
import { selectAlertOrders } from '@/state/selectors/order-selectors';

/** Returns `receipt` with the units that `discounts` moved to a new line back on their own. */
function mergeDiscountedLines(receipt, discounts = []) {
  const getOriginId = (line) =>
    discounts.find(({ newLineId }) => newLineId === line.id)?.lineId ?? line.id;
  const lines = Object.values(groupBy(receipt.lines, getOriginId)).map((parts) => ({
    ...parts[0],
    qty: sumBy(parts, ({ qty }) => qty),
  }));
  return { ...receipt, lines };
}

/** Returns the additions, and the reductions with a negative qty, between two receipt states. */
function diffLines(before, after) {
  const getQty = (receipt, id) => receipt?.lines.find((line) => line.id === id)?.qty ?? 0;
  const addedLines = after.lines.filter(({ id }) => getQty(before, id) === 0);
  const changedLines = (before?.lines ?? []).map((line) => ({
    ...line,
    qty: getQty(after, line.id) - line.qty,
  }));
  return [...addedLines, ...changedLines.filter(({ qty }) => qty !== 0)];
}

/** Returns, with a negative qty, the units of reductions that have left their open receipt already. */
function listObsoleteReductions({ localChanges, receipts }) {
  const reductions = Object.values(localChanges.drafts).flatMap(({ receiptId, reductions }) => {
    if (reductions.length === 0) return [];
    const receipt = Object.values(receipts).find(({ id, mergedReceiptIds }) =>
      [id, ...mergedReceiptIds].includes(receiptId),
    );
    return receipt ? reductions.map((reduction) => ({ ...reduction, receipt })) : [];
  });
  const groups = groupBy(reductions, ({ receipt, lineId }) => `${receipt.id} ${lineId}`);
  return Object.values(groups).flatMap((group) => {
    const [{ receipt, lineId, name }] = group;
    const removedQty = sumBy(group, (reduction) => reduction.removedQty);
    const seenQty = removedQty + sumBy(group, (reduction) => reduction.keptQty);
    const missingQty = seenQty - (receipt.lines.find(({ id }) => id === lineId)?.qty ?? 0);
    return missingQty > 0 ? [{ name, qty: -Math.min(missingQty, removedQty) }] : [];
  });
}

function addCounts(countsByItem, lines, factor) {
  for (const line of lines) {
    const { name, note, qty, courseId, seatNumber } = line;
    const { options = [], optionIds = options.map(({ id }) => id) } = line;
    const item =
      qty < 0 ? `reduction of ${name}` : `${name} (${[note, courseId, seatNumber, ...optionIds]})`;
    const count = (countsByItem.get(item) ?? 0) + Math.abs(qty) * factor;
    if (count === 0) countsByItem.delete(item);
    else countsByItem.set(item, count);
  }
}

/**
 * Invariant 1, for one phone. The units that the waiter entered, less those that the waiter removed,
 * the register booked or a notice reported, must equal the units that the phone shows as unsent.
 * The phone may drop an obsolete reduction, and must never book one.
 */
export function createUnitOracle(reportViolation) {
  const expectedCounts = new Map();
  const obsoleteCounts = new Map();
  const bookedKeys = new Set();
  const indeterminateKeys = new Set();
  const refusedLinesByKey = new Map();
  const reportedLineIdsByKey = new Map();
  let unsavedEdits = [];

  function recordEdit(lines, factor) {
    addCounts(expectedCounts, lines, factor);
    unsavedEdits.push({ lines, factor });
  }

  function recordRefusalNotice(key, { name, qty }) {
    const line = refusedLinesByKey.get(key);
    if (!line || !name.startsWith(line.name) || line.qty !== qty) {
      reportViolation(1, `a notice reports ${qty} x ${name}, which the register did not refuse`);
    } else if (!reportedLineIdsByKey.has(key)) {
      reportedLineIdsByKey.set(key, line.id);
      addCounts(expectedCounts, [line], -1);
    }
  }

  function recordIndeterminateNotice(key, { operation }) {
    if (operation.kind !== 'lines' || bookedKeys.has(key) || indeterminateKeys.has(key)) return;
    indeterminateKeys.add(key);
    const lines = listChangeLines(operation.payload);
    const unreportedLines = lines.filter(({ id }) => id !== reportedLineIdsByKey.get(key));
    addCounts(expectedCounts, unreportedLines, -1);
  }

  return {
    recordEntry: (lines) => recordEdit(lines, 1),
    recordRemoval: (lines) => recordEdit(lines, -1),
    recordSave: () => (unsavedEdits = []),

    /** A kill may lose the tap that it interrupts, and the edits reported as unsaved. */
    recordKill() {
      for (const { lines, factor } of unsavedEdits) addCounts(expectedCounts, lines, -factor);
      unsavedEdits = [];
    },

    recordBooking(write, before, bookedReceipt) {
      bookedKeys.add(write.id);
      if (write.kind !== 'lines') return;
      const after = mergeDiscountedLines(bookedReceipt, write.payload.discounts);
      addCounts(expectedCounts, diffLines(before, after), -1);
      for (const { id, name, expectedUnitCents } of write.payload.additions) {
        const { unitCents } = after.lines.find((line) => line.id === id);
        if (unitCents === expectedUnitCents) continue;
        reportViolation(
          1,
          `${name} is booked at ${unitCents} cents, expected ${expectedUnitCents}`,
        );
      }
      for (const { lineId, keptQty, name } of write.payload.reductions) {
        const qty = after.lines.find(({ id }) => id === lineId)?.qty ?? 0;
        if (qty < keptQty) reportViolation(1, `${name} is reduced to ${qty}, expected ${keptQty}`);
      }
    },

    recordTransition(state, previousState) {
      if (state.localChanges.drafts === previousState.localChanges.drafts) return;
      const droppedCounts = new Map();
      addCounts(droppedCounts, listObsoleteReductions(previousState), 1);
      addCounts(droppedCounts, listObsoleteReductions(state), -1);
      for (const [item, count] of droppedCounts) {
        if (count > 0) obsoleteCounts.set(item, (obsoleteCounts.get(item) ?? 0) + count);
      }
    },

    recordRefusal(write, { lineId }) {
      if (write.kind !== 'lines' || !lineId) return;
      const line = listChangeLines(write.payload).find(({ id }) => id === lineId);
      refusedLinesByKey.set(write.id, line);
    },

    checkState(state) {
      for (const { id, notice } of state.localChanges.notices) {
        if (notice.type === 'line_refused' && !notice.isDiscount) recordRefusalNotice(id, notice);
        if (notice.type === 'outcome_indeterminate') recordIndeterminateNotice(id, notice);
        if (['write_aborted', 'write_refused'].includes(notice.type) && bookedKeys.has(id)) {
          reportViolation(1, `${notice.type} is shown for the booked ${notice.kind} write ${id}`);
        }
      }
      const noticeTypes = state.sessionNotices.map(({ notice }) => notice.type);
      if (unsavedEdits.some((edit) => !edit.isReported)) {
        if (!noticeTypes.includes('storage_write_failed')) {
          reportViolation(1, 'an edit is neither saved nor reported as unsaved');
        }
        unsavedEdits = unsavedEdits.map((edit) => ({ ...edit, isReported: true }));
      }

      // The units of a pending operation may be booked or not.
      if (state.localChanges.operations.length > 0) return;
      const differences = new Map(expectedCounts);
      for (const order of selectAlertOrders(state)) {
        addCounts(differences, order.unsentLines, -1);
      }
      for (const [item, count] of differences) {
        if (count > 0 && count <= obsoleteCounts.get(item)) continue;
        reportViolation(1, `${Math.abs(count)} x ${item} ${count > 0 ? 'lost' : 'duplicated'}`);
      }
    },
  };
}
