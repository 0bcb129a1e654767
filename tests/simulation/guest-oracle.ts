import { sumBy } from 'es-toolkit';

/**
 * Invariant 6: the money that guests hand over for a receipt never exceeds its total and tips,
 * unless a device has confirmed a warning or shown a refund notice. The ledger records what the
 * waiters do, and reads no device's payment draft.
 */
export function createGuestOracle(reportViolation) {
  const paymentsByPartId = new Map();
  const exemptReceiptIds = new Set();

  return {
    /**
     * The money for `receipt` includes that for the receipts merged into it. Each epoch counts alone,
     * because a restored backup reopens paid receipts.
     */
    recordPayment(epoch, receipt, { id, amountCents }) {
      paymentsByPartId.set(id, { epoch, receiptId: receipt.id, amountCents });
      const receiptIds = [receipt.id, ...receipt.mergedReceiptIds];
      if (receiptIds.some((receiptId) => exemptReceiptIds.has(receiptId))) return;
      const paidCents = sumBy([...paymentsByPartId.values()], (payment) =>
        payment.epoch === epoch && receiptIds.includes(payment.receiptId) ? payment.amountCents : 0,
      );
      if (paidCents <= receipt.totalCents) return;
      reportViolation(
        6,
        `guests paid ${paidCents} cents for ${receipt.totalCents} on receipt ${receipt.id}`,
      );
    },

    recordRefund: (part) => paymentsByPartId.delete(part.id),
    recordAcceptedWarning: (receiptId) => exemptReceiptIds.add(receiptId),
    /** A revoked device loses its lock, and can no longer report the sum that it has just taken. */
    recordRevokedLock: (receiptId) => exemptReceiptIds.add(receiptId),

    recordRefundNotices({ localChanges }) {
      for (const { notice } of localChanges.notices) {
        if (notice.type === 'payment_orphaned') exemptReceiptIds.add(notice.receiptId);
      }
    },
  };
}
