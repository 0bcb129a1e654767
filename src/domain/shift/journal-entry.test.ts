import { createJournalEntry } from './journal-entry';

const OPERATION = {
  id: 'key-1',
  receiptId: 'r-1',
  tableId: 't-1',
  createdAt: '2027-01-08T17:30:00.000Z',
};
const PAYMENT = {
  registerReceiptNo: 'R-0001',
  parts: [{ method: 'voucher', amountCents: 1000, voucherCode: 'GIFT-10' }],
};

test('omits the voucher code', () => {
  expect(createJournalEntry(OPERATION, PAYMENT, []).parts).toEqual([
    { method: 'voucher', amountCents: 1000 },
  ]);
});

test('takes the name of the paid receipt', () => {
  const receipts = [{ id: 'r-1', name: 'Maier' }];

  expect(createJournalEntry(OPERATION, PAYMENT, receipts).receiptName).toBe('Maier');
});
