import { calculateChangeCents, calculateRemainingCents, findPaymentError } from './payment';

test('subtracts the tip from the change', () => {
  const part = { method: 'cash', amountCents: 1820, tipCents: 180, tenderedCents: 5000 };
  expect(calculateChangeCents([part])).toBe(3000);
});

test('treats cash without a tendered amount as exact', () => {
  expect(calculateChangeCents([{ method: 'cash', amountCents: 1820, tipCents: 180 }])).toBe(0);
});

test('never counts a tip toward the amount due', () => {
  expect(
    calculateRemainingCents(1000, [{ method: 'debit', amountCents: 800, tipCents: 200 }]),
  ).toBe(200);
});

test('does not offset short cash with the change of another part', () => {
  const parts = [
    { method: 'cash', amountCents: 1000, tenderedCents: 5000 },
    { method: 'cash', amountCents: 1000, tenderedCents: 500 },
  ];
  expect(findPaymentError(2000, parts)).toBe('short_tender');
});

test.each([
  [1000, [1000], null],
  [1000, [999], 'underpaid'],
  [1000, [600, 401], 'overpaid'],
  [0, [], null],
  [-150, [], 'negative_total'],
])(
  'a total of %i cents with the parts %j has the error %s',
  (totalCents, amounts, expectedError) => {
    const parts = amounts.map((amountCents) => ({ method: 'debit', amountCents }));
    expect(findPaymentError(totalCents, parts)).toBe(expectedError);
  },
);
