import { sumBy } from 'es-toolkit';

const MAX_RETRY_AGE_MS = 8000;

function sumCardCents(parts = []) {
  const cardParts = parts.filter(({ method }) => method === 'debit' || method === 'credit');
  return sumBy(cardParts, ({ amountCents, tipCents = 0 }) => amountCents + tipCents);
}

/** Invariants 2 and 3, for one phone. */
export function createPaymentOracle(clock, reportViolation) {
  const tapsByReceiptId = new Map();
  const chargedCentsByReceiptId = new Map();
  const bookingsByReceiptNo = new Map();
  const unreportedKeys = new Set();

  function checkResult(payment) {
    const booking = bookingsByReceiptNo.get(payment.registerReceiptNo);
    if (JSON.stringify(booking?.payment) !== JSON.stringify(payment)) {
      reportViolation(2, `receipt ${payment.receiptId} shows a payment that was not booked`);
    }
    unreportedKeys.delete(booking?.key);
    chargedCentsByReceiptId.delete(payment.receiptId);
  }

  /** A restore can replace a result with this part of its notice before the waiter's next tap. */
  function checkReopenedPayment({ registerReceiptNo }) {
    const booking = bookingsByReceiptNo.get(registerReceiptNo);
    if (!booking) reportViolation(2, `the reopened payment ${registerReceiptNo} was not booked`);
    else if (unreportedKeys.has(booking.key)) checkResult(booking.payment);
  }

  return {
    recordFinishTap: (receiptId) => tapsByReceiptId.set(receiptId, { timeMs: clock.getTimeMs() }),
    recordPartEdit: (receiptId) => chargedCentsByReceiptId.delete(receiptId),
    /** Call when the phone goes offline, moves to the background or is killed. */
    recordInterruption: () => tapsByReceiptId.clear(),

    recordBooking(write, payment) {
      bookingsByReceiptNo.set(payment.registerReceiptNo, { key: write.id, payment });
      unreportedKeys.add(write.id);
    },

    /** One tap permits one key, for MAX_RETRY_AGE_MS or until an interruption. */
    checkTransmission({ id, receiptId, payload }) {
      const tap = { key: id, ...tapsByReceiptId.get(receiptId) };
      const isPermitted = tap.key === id && clock.getTimeMs() - tap.timeMs <= MAX_RETRY_AGE_MS;
      if (!isPermitted) reportViolation(3, `payment ${id} was sent without a tap`);
      tapsByReceiptId.set(receiptId, tap);
      chargedCentsByReceiptId.set(receiptId, sumCardCents(payload.parts));
    },

    checkState({ localChanges }) {
      for (const { payment } of localChanges.paymentResults) checkResult(payment);
      for (const { id, notice } of localChanges.notices) {
        notice.reopenedPayments?.forEach(checkReopenedPayment);
        if (notice.type !== 'payment_orphaned' && notice.operation?.kind !== 'pay') continue;
        unreportedKeys.delete(id);
        chargedCentsByReceiptId.delete(notice.receiptId);
      }
      for (const [receiptId, chargedCents] of chargedCentsByReceiptId) {
        if (sumCardCents(localChanges.paymentDrafts[receiptId]?.parts) !== chargedCents) {
          reportViolation(2, `receipt ${receiptId} lost card parts of ${chargedCents} cents`);
        }
      }
    },

    checkFinalState({ localChanges }) {
      for (const key of unreportedKeys) reportViolation(2, `booked payment ${key} was never shown`);
      for (const { id } of localChanges.operations) {
        reportViolation(3, `operation ${id} remains unknown`);
      }
    },
  };
}
