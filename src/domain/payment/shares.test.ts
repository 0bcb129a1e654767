import {
  applySteps,
  applyVoucher,
  CASH,
  changeTerms,
  collectPart,
  CREDIT,
  DEBIT,
  listParts,
  removePart,
  setAmount,
  setGuestCount,
  setTendered,
} from './payment.fixtures';
import { divideEvenly } from './shares';

test.each([
  [1000, 1, [334, 333, 333]],
  [10_000, 5, [3335, 3335, 3330]],
  [430_000, 100, [143_400, 143_300, 143_300]],
  [10_002, 5, [3335, 3335, 3332]],
  [2, 1, [1, 1, 0]],
])(
  'divides %i cents by 3 with an increment of %i into %j',
  (totalCents, incrementCents, expectedCents) => {
    expect(divideEvenly(totalCents, 3, incrementCents)).toEqual(expectedCents);
  },
);

describe('the parts of even shares', () => {
  test('gives each method tap the next share', () => {
    expect(listParts(1000, setGuestCount(3), CASH, DEBIT, CASH)).toEqual([
      'guest 1: cash 334 ✓',
      'guest 2: debit 333 ✓',
      'guest 3: cash 333',
    ]);
  });

  test('limits a voucher to one share', () => {
    expect(listParts(6000, setGuestCount(3), DEBIT, applyVoucher(5000), CREDIT)).toEqual([
      'guest 1: debit 2000 ✓',
      'guest 2: voucher 2000 ✓',
      'guest 3: credit 2000',
    ]);
  });

  test('lets a guest complete a voucher with a card', () => {
    expect(listParts(6000, setGuestCount(3), applyVoucher(500), DEBIT)).toEqual([
      'guest 1: voucher 500 ✓',
      'guest 1: debit 1500',
    ]);
  });

  test('divides the uncollected part again when 3 guests are corrected to 4', () => {
    expect(listParts(6000, DEBIT, setGuestCount(3), setGuestCount(4), DEBIT, DEBIT, DEBIT)).toEqual(
      [
        'guest 1: debit 1500 ✓',
        'guest 2: debit 1500 ✓',
        'guest 3: debit 1500 ✓',
        'guest 4: debit 1500',
      ],
    );
  });

  test.each([
    ['amount', setAmount(1000)],
    ['tendered cash', setTendered(1000)],
  ])('gives the rest of a share to the same guest after a lower %s', (_, step) => {
    expect(listParts(6000, setGuestCount(3), CASH, step, DEBIT)).toEqual([
      'guest 1: cash 1000 ✓',
      'guest 1: debit 1000',
    ]);
  });

  test('counts the guests who have paid in a new guestCount', () => {
    expect(listParts(6000, setGuestCount(4), DEBIT, CASH, setGuestCount(3))).toEqual([
      'guest 1: debit 1500 ✓',
      'guest 2: cash 2250',
    ]);
  });

  test('ignores a guestCount that leaves nobody for the rest', () => {
    expect(
      applySteps(6000, setGuestCount(4), DEBIT, DEBIT, CASH, setGuestCount(2)).draft.guestCount,
    ).toBe(4);
  });

  test('counts a part from before the sharing as a guest who has paid', () => {
    expect(listParts(6000, CASH, setAmount(1000), DEBIT, setGuestCount(3))).toEqual([
      'guest 1: cash 1000 ✓',
      'guest 2: debit 2500',
    ]);
  });

  test('deducts a voucher from before the sharing for all guests', () => {
    expect(listParts(7000, applyVoucher(1000), setGuestCount(3), DEBIT)).toEqual([
      'voucher 1000 ✓',
      'guest 1: debit 2000',
    ]);
  });

  test('lowers the other shares when a guest pays more', () => {
    expect(listParts(6000, setGuestCount(3), DEBIT, setAmount(3000), CASH)).toEqual([
      'guest 1: debit 3000 ✓',
      'guest 2: cash 1500',
    ]);
  });

  test('asks a refunded guest again, and no other guest for more', () => {
    expect(listParts(6000, setGuestCount(3), DEBIT, DEBIT, DEBIT, removePart(0), CASH)).toEqual([
      'guest 2: debit 2000 ✓',
      'guest 3: debit 2000 ✓',
      'guest 1: cash 2000',
    ]);
  });

  test('divides a later order among the guests who have not paid', () => {
    expect(
      listParts(
        6000,
        setGuestCount(3),
        DEBIT,
        collectPart(),
        changeTerms({ totalCents: 7000 }),
        CASH,
      ),
    ).toEqual(['guest 1: debit 2000 ✓', 'guest 2: cash 2500']);
  });
});
