import {
  applySteps,
  applyVoucher,
  changeMethod,
  changeTerms,
  chooseMethod,
  collectPart,
  removePart,
  setAmount,
  setGuestCount,
  setTendered,
  setTip,
} from './payment.fixtures';

/** Returns each part as "guest 1: cash 1000 + 180 ✓". The guest appears with even shares only. */
function formatParts({ draft }) {
  return draft.parts.map(({ guestIndex, method, amountCents, tipCents, status }) => {
    const guest = draft.guestCount > 1 && guestIndex !== null ? `guest ${guestIndex + 1}: ` : '';
    const tip = tipCents ? ` + ${tipCents}` : '';
    return `${guest}${method} ${amountCents}${tip}${status === 'collected' ? ' ✓' : ''}`;
  });
}

const listParts = (totalCents, ...steps) => formatParts(applySteps(totalCents, ...steps));

const [CASH, DEBIT, CREDIT] = ['cash', 'debit', 'credit'].map(chooseMethod);

describe('choose_method', () => {
  test('adds an uncollected part for the remaining amount', () => {
    expect(listParts(2340, DEBIT)).toEqual(['debit 2340']);
  });

  test('changes the method of a part that covers all that remains, and keeps its tip', () => {
    expect(listParts(2340, CASH, setTip(160), setTendered(5000), DEBIT)).toEqual([
      'debit 2340 + 160',
    ]);
  });

  test('drops the tendered cash of a part that becomes a card part', () => {
    expect(
      applySteps(2340, CASH, setTendered(5000), DEBIT).draft.parts[0].tenderedCents,
    ).toBeUndefined();
  });

  test('collects a part that leaves a rest, and adds one for that rest', () => {
    expect(listParts(2340, CASH, setAmount(1000), CREDIT)).toEqual(['cash 1000 ✓', 'credit 1340']);
  });

  test('collects a part that the total has outgrown', () => {
    expect(listParts(2000, DEBIT, changeTerms({ totalCents: 2450 }), CASH)).toEqual([
      'debit 2000 ✓',
      'cash 450',
    ]);
  });

  test('drops short cash to the tendered amount, and passes its tip to the new part', () => {
    expect(listParts(2340, CASH, setTip(160), setTendered(1000), CREDIT)).toEqual([
      'cash 1000 ✓',
      'credit 1340 + 160',
    ]);
  });

  test('leaves the tip on a part whose amount was lowered', () => {
    expect(listParts(1820, CASH, setTip(180), setAmount(1000), DEBIT)).toEqual([
      'cash 1000 + 180 ✓',
      'debit 820',
    ]);
  });

  test('adds a part with amountCents 0 for a tip once a voucher covers the total', () => {
    expect(listParts(1500, applyVoucher(5000), CASH, setTip(200))).toEqual([
      'voucher 1500 ✓',
      'cash 0 + 200',
    ]);
  });

  test('adds no part to a covered total on a register without tips', () => {
    expect(listParts(1500, changeTerms({ allowsTips: false }), DEBIT, collectPart(), CASH)).toEqual(
      ['debit 1500 ✓'],
    );
  });
});

describe('actions that name a part', () => {
  test('change_method replaces the declined card of a share without collecting it', () => {
    expect(listParts(6000, setGuestCount(3), DEBIT, changeMethod('cash'))).toEqual([
      'guest 1: cash 2000',
    ]);
  });

  test('change_method ignores a collected part', () => {
    expect(listParts(2340, DEBIT, collectPart(), changeMethod('cash'))).toEqual(['debit 2340 ✓']);
  });

  test('set_amount ignores an amount above the limit', () => {
    expect(listParts(2500, DEBIT, setTip(200), setAmount(25_000))).toEqual(['debit 2500 + 200']);
  });

  test('set_tip ignores a voucher', () => {
    expect(listParts(1500, applyVoucher(1000), setTip(200))).toEqual(['voucher 1000 ✓']);
  });

  test('collect_part collects only what was tendered', () => {
    expect(listParts(2340, CASH, setTip(160), setTendered(2400), collectPart())).toEqual([
      'cash 2340 + 60 ✓',
    ]);
  });

  test('remove_part leaves the collected part and its tip', () => {
    expect(
      listParts(3990, DEBIT, setAmount(2100), setTip(200), collectPart(), CREDIT, removePart()),
    ).toEqual(['debit 2100 + 200 ✓']);
  });
});

describe('apply_voucher', () => {
  test('caps the voucher at the remaining amount', () => {
    expect(listParts(450, applyVoucher(1000))).toEqual(['voucher 450 ✓']);
  });

  test('applies a code once', () => {
    expect(listParts(2500, applyVoucher(1000), applyVoucher(1000))).toEqual(['voucher 1000 ✓']);
  });

  test('shrinks a part that covered all that remained', () => {
    expect(listParts(3000, CASH, setTip(300), applyVoucher(1000))).toEqual([
      'voucher 1000 ✓',
      'cash 2000 + 300',
    ]);
  });

  test('removes a part that shrinks to nothing', () => {
    expect(listParts(3000, CASH, applyVoucher(5000))).toEqual(['voucher 3000 ✓']);
  });

  test('keeps the tip of a part that shrinks to 0', () => {
    expect(listParts(3000, CASH, setTip(300), applyVoucher(5000))).toEqual([
      'voucher 3000 ✓',
      'cash 0 + 300',
    ]);
  });

  test('collects a part that left a rest', () => {
    expect(listParts(1800, CASH, setAmount(1000), applyVoucher(4450))).toEqual([
      'cash 1000 ✓',
      'voucher 800 ✓',
    ]);
  });

  test('covers only what short cash leaves', () => {
    expect(listParts(3000, CASH, setTendered(1000), applyVoucher(5000))).toEqual([
      'voucher 2000 ✓',
      'cash 1000',
    ]);
  });
});

describe('even shares', () => {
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
