import { range } from 'es-toolkit';
import { createPairedFixture } from '../store-fixture';

export const SHIFT_KEY = 'shift-1.register-1';

export function createEntries(entryCount) {
  return range(entryCount).map((index) => ({
    id: `payment-${index}`,
    receiptId: `receipt-${index}`,
    tableId: 't-1',
    registerReceiptNo: `A-${index}`,
    paidAt: '2027-01-08T17:30:00.000Z',
    parts: [{ method: index % 2 ? 'debit' : 'cash', amountCents: 2340 + index, tipCents: 160 }],
  }));
}

/** A paired fixture whose phone takes payments of 450 cents in cash. */
export async function createShiftFixture() {
  const fixture = await createPairedFixture();
  const { phone, createReceipt, waitForResult } = fixture;

  /** Returns the receipt's id, before Finish. */
  async function enterPayment() {
    const receiptId = await createReceipt({ lager: 1 });
    phone.actions.addPaymentPart(receiptId, 'cash');
    return receiptId;
  }

  return {
    ...fixture,
    enterPayment,
    takePayment: async () => waitForResult(phone.actions.finishPayment(await enterPayment())),
    listReceiptNumbers: (shift = phone.getState().shift) =>
      shift.entries.map(({ registerReceiptNo }) => registerReceiptNo),
  };
}
