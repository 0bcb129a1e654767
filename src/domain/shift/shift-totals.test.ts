import { FIRST_SHIFT } from './shift';
import { calculateShiftTotals } from './shift-totals';

const SHIFT = {
  ...FIRST_SHIFT,
  openingFloatCents: 10_000,
  entries: [
    { parts: [{ method: 'cash', amountCents: 2340, tipCents: 160, tenderedCents: 5000 }] },
    { parts: [{ method: 'debit', amountCents: 8620, tipCents: 880 }] },
    {
      parts: [
        { method: 'voucher', amountCents: 1000 },
        { method: 'cash', amountCents: 500 },
      ],
    },
  ],
};

test('totals the wallet, the cards, the vouchers and the tips', () => {
  expect(calculateShiftTotals(SHIFT)).toMatchObject({
    expectedCashCents: 13_000,
    cards: { amountCents: 8620 },
    voucher: { amountCents: 1000 },
    all: { amountCents: 12_460, tipCents: 1040 },
  });
});

test('counts debit and credit apart and together', () => {
  const creditEntry = { parts: [{ method: 'credit', amountCents: 1200, tipCents: 100 }] };

  expect(
    calculateShiftTotals({ ...SHIFT, entries: [...SHIFT.entries, creditEntry] }),
  ).toMatchObject({
    debit: { amountCents: 8620, tipCents: 880, partCount: 1 },
    credit: { amountCents: 1200, tipCents: 100, partCount: 1 },
    cards: { amountCents: 9820, tipCents: 980, partCount: 2 },
  });
});
