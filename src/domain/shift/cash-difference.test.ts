import { explainCashDifference } from './cash-difference';

const CASH = { parts: [{ method: 'cash', amountCents: 2340, tipCents: 160, tenderedCents: 3000 }] };
const DEBIT = { parts: [{ method: 'debit', amountCents: 8620, tipCents: 880 }] };
const MIXED = {
  parts: [
    { method: 'voucher', amountCents: 1000 },
    { method: 'cash', amountCents: 700 },
  ],
};
const ENTRIES = [CASH, DEBIT, MIXED];

test.each([
  [-2500, 'paid_by_card', CASH],
  [-700, 'paid_by_card', MIXED],
  [9500, 'paid_in_cash', DEBIT],
  [-500, 'change_given_twice', CASH],
  [500, 'change_not_given', CASH],
])('explains a difference of %i cents as %s', (differenceCents, cause, entry) => {
  expect(explainCashDifference(ENTRIES, differenceCents)).toEqual([{ cause, entries: [entry] }]);
});

test.each([0, -2499, 2500, -9500, 1000])('has no explanation for %i cents', (differenceCents) => {
  expect(explainCashDifference(ENTRIES, differenceCents)).toEqual([]);
});

test('lists every cause that matches', () => {
  const exactCash = { parts: [{ method: 'cash', amountCents: 500 }] };

  expect(explainCashDifference([CASH, exactCash], -500)).toEqual([
    { cause: 'paid_by_card', entries: [exactCash] },
    { cause: 'change_given_twice', entries: [CASH] },
  ]);
});
