import { listReopenedPayments } from './reopened-payments';

const ENTRY = {
  receiptId: 'r-1',
  tableId: 't-1',
  registerReceiptNo: 'R-0007',
  paidAt: '2027-01-08T18:00:00Z',
  parts: [{ method: 'debit', amountCents: 2340, tipCents: 160 }],
};

function listPayments(createdAt, clockOffsetMs = 0) {
  return listReopenedPayments([ENTRY], { 'r-1': { tableId: 't-2', createdAt } }, clockOffsetMs);
}

test('lists a payment with its tip, on the table where its receipt is open again', () => {
  expect(listPayments('2027-01-08T17:00:00Z')).toEqual([
    { tableId: 't-2', registerReceiptNo: 'R-0007', chargeCents: 2500 },
  ]);
});

test('omits a payment whose receipt is not open', () => {
  expect(listReopenedPayments([ENTRY], {}, 0)).toEqual([]);
});

test('omits a payment whose receipt id a later receipt has', () => {
  expect(listPayments('2027-01-08T18:05:00Z')).toEqual([]);
});

test('compares the times on the clock of the register', () => {
  expect(listPayments('2027-01-08T18:05:00Z', 600_000)).toHaveLength(1);
});
