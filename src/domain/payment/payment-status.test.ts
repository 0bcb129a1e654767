import { getPaymentStatus } from './payment-status';

const CASH = { method: 'cash', amountCents: 1000 };
const CASH_WITH_CHANGE = { ...CASH, tenderedCents: 5000 };
const CARD = { method: 'debit', amountCents: 1000, tipCents: 200 };

test.each([
  ['the excess over a lowered total', 1500, [CASH_WITH_CHANGE, CARD], 'overpaid', 500],
  ['the missing cash', 1000, [{ ...CASH, tenderedCents: 400 }], 'short', 600],
  ['the change beside a card part', 2000, [CASH_WITH_CHANGE, CARD], 'change', 4000],
  ['the sum of two changes', 2000, [CASH_WITH_CHANGE, CASH_WITH_CHANGE], 'totalChange', 8000],
  ['a change of zero for exact cash', 1000, [CASH], 'change', 0],
  ['the terminal amount with its tip', 2000, [CASH, CARD], 'terminal', 1200],
  ['the rest after exact cash', 2500, [CASH], 'unpaid', 1500],
])('shows %s', (_title, totalCents, parts, type, cents) => {
  expect(getPaymentStatus(totalCents, parts, parts.at(-1))).toEqual({ type, cents });
});

test.each([
  [{ ...CASH, tenderedCents: 2000 }, 'change', 1000],
  [CARD, 'terminal', 1200],
])("omits another guest's change from the share %j", (part, type, cents) => {
  const parts = [CASH_WITH_CHANGE, part].map((share) => ({ ...share, isShare: true }));
  expect(getPaymentStatus(3000, parts, parts[1])).toEqual({ type, cents });
});
