import { sumBy } from 'es-toolkit';

/**
 * Invariant 6: the money that guests hand over for a receipt never exceeds its total and tips,
 * unless a device has confirmed a warning or shown a refund notice. The ledger records what the
 * waiters do, and reads no device's payment draft.
 */
export function createGuestOracle(reportViolation) {
  const handoversByPartId = new Map();
  const excusedReceiptIds = new Set();

  return {
    /**
     * The money for `receipt` includes that for the receipts merged into it. Each epoch counts alone,
     * because a restored backup reopens paid receipts.
     */
    recordHandover(epoch, receipt, { id, amountCents }) {
      handoversByPartId.set(id, { epoch, receiptId: receipt.id, amountCents });
      const receiptIds = [receipt.id, ...receipt.mergedReceiptIds];
      if (receiptIds.some((receiptId) => excusedReceiptIds.has(receiptId))) return;
      const handedCents = sumBy([...handoversByPartId.values()], (handover) =>
        handover.epoch === epoch && receiptIds.includes(handover.receiptId)
          ? handover.amountCents
          : 0,
      );
      if (handedCents <= receipt.totalCents) return;
      reportViolation(
        6,
        `guests handed over ${handedCents} cents for ${receipt.totalCents} on receipt ${receipt.id}`,
      );
    },

    recordRefund: (part) => handoversByPartId.delete(part.id),
    recordAcceptedWarning: (receiptId) => excusedReceiptIds.add(receiptId),
    /** A revoked device loses its lock, and can no longer report the sum that it has just taken. */
    recordRevokedLock: (receiptId) => excusedReceiptIds.add(receiptId),

    recordRefundNotices({ localChanges }) {
      for (const { notice } of localChanges.notices) {
        if (notice.type === 'payment_orphaned') excusedReceiptIds.add(notice.receiptId);
      }
    },
  };
}
