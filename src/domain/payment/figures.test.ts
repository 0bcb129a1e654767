import { calculateLastChangeCents, listFigures } from './figures';
import {
  applySteps,
  applyVoucher,
  CASH,
  changeTerms,
  collectPart,
  DEBIT,
  setAmount,
  setGuestCount,
  setTendered,
  setTip,
} from './payment.fixtures';

const TEN_FROM_TWENTY = [CASH, setAmount(1000), setTendered(2000)];

test.each([
  ['the total before any part', [], { due: 2340 }],
  ['the first share before any part', [setGuestCount(2)], { due: 1170 }],
  ['the cash to collect, not a change of 0', [CASH, setTip(160)], { cash: 2500 }],
  ['the change', [CASH, setTip(260), setTendered(5000)], { change: 2400 }],
  ['the terminal amount with its tip', [DEBIT, setTip(160)], { terminal: 2500 }],
  [
    'both the terminal amount and the change',
    [...TEN_FROM_TWENTY, DEBIT],
    { terminal: 1340, change: 1000 },
  ],
  [
    'the change of the last cash part alone',
    [...TEN_FROM_TWENTY, CASH, setTendered(1500)],
    { change: 160 },
  ],
  [
    'no change of an earlier guest',
    [setGuestCount(2), CASH, setTendered(5000), DEBIT],
    { terminal: 1170 },
  ],
  ['the rest while a part has no amount', [DEBIT, setAmount(0)], { unpaid: 2340 }],
  ['the missing cash', [CASH, setTendered(1000)], { short: 1340 }],
  ['the rest after a voucher', [applyVoucher(1000)], { unpaid: 1340 }],
  ['a collected card, not as a terminal amount', [DEBIT, collectPart()], { collected: 2340 }],
  ['the excess over a lowered total', [DEBIT, changeTerms({ totalCents: 1840 })], { excess: 500 }],
])('for a total of 2340 cents shows %s', (_, steps, expectedFigures) => {
  const { draft, terms } = applySteps(2340, ...steps);

  expect(listFigures(draft, terms).map(({ type, cents }) => [type, cents])).toEqual(
    Object.entries(expectedFigures),
  );
});

test('returns the change of the last of three guests, not the sum', () => {
  const firstGuests = [setGuestCount(3), CASH, setTendered(5000), DEBIT];
  const { draft } = applySteps(6000, ...firstGuests, CASH, setTip(200), setTendered(3000));

  expect(calculateLastChangeCents(draft)).toBe(800);
});
