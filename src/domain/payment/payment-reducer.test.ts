import {
  applySteps,
  applyVoucher,
  CASH,
  changeMethod,
  changeTerms,
  collectPart,
  CREDIT,
  DEBIT,
  listParts,
  removePart,
  setAmount,
  setGuestCount,
  setTendered,
  setTip,
} from './payment.fixtures';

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
