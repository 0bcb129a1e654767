import {
  addMethodPart,
  addVoucherPart,
  createPaymentDraft,
  shareEvenly,
  updatePart,
} from './payment-draft';

const addMethod = (method) => (draft, totalCents, id) =>
  addMethodPart(draft, totalCents, { id, method });
const setGuestCount = (guestCount) => (draft, totalCents) =>
  shareEvenly(draft, totalCents, guestCount);
const changePart = (index, changes) => (draft, totalCents) =>
  updatePart(draft, totalCents, draft.parts[index].id, changes);
const addVoucher = (voucher) => (draft, totalCents, id) =>
  addVoucherPart(draft, totalCents, {
    id,
    code: 'A',
    amountCents: 1000,
    balanceCents: 1000,
    ...voucher,
  });

function applyEdits(totalCents, ...edits) {
  const emptyDraft = createPaymentDraft({ id: 'r-1', tableId: 't-1', version: 1 });
  return edits.reduce(
    (draft, applyEdit, index) => applyEdit(draft, totalCents, `p-${index}`),
    emptyDraft,
  );
}

function describeParts({ parts }) {
  return parts.map(
    ({ method, amountCents, tipCents }) =>
      `${method} ${amountCents}${tipCents ? ` + ${tipCents}` : ''}`,
  );
}

describe('choosing a method', () => {
  test('prefills the remaining amount', () => {
    const draft = applyEdits(
      2340,
      addMethod('cash'),
      changePart(0, { amountCents: 1000 }),
      addMethod('credit'),
    );
    expect(describeParts(draft)).toEqual(['cash 1000', 'credit 1340']);
  });

  test('replaces a sole untouched part', () => {
    expect(describeParts(applyEdits(2340, addMethod('cash'), addMethod('debit')))).toEqual([
      'debit 2340',
    ]);
  });

  test('replaces an untouched part that took the rest', () => {
    const draft = applyEdits(1500, addVoucher(), addMethod('cash'), addMethod('debit'));
    expect(describeParts(draft)).toEqual(['voucher 1000', 'debit 500']);
  });

  test('keeps the tip of a replaced part', () => {
    const draft = applyEdits(
      2340,
      addMethod('cash'),
      changePart(0, { tipCents: 160 }),
      addMethod('debit'),
    );
    expect(describeParts(draft)).toEqual(['debit 2340 + 160']);
  });

  test('keeps a cash part for which enough was tendered', () => {
    const draft = applyEdits(
      2340,
      addMethod('cash'),
      changePart(0, { tenderedCents: 5000 }),
      addMethod('debit'),
    );
    expect(describeParts(draft)).toEqual(['cash 2340']);
  });

  test('keeps an untouched card part once the total has risen', () => {
    const draft = addMethodPart(applyEdits(2000, addMethod('debit')), 2450, {
      id: 'p',
      method: 'cash',
    });
    expect(describeParts(draft)).toEqual(['debit 2000', 'cash 450']);
  });

  test('gives the rest of short cash, and its tip, to the new part', () => {
    const draft = applyEdits(
      2340,
      addMethod('cash'),
      changePart(0, { tipCents: 160, tenderedCents: 1000 }),
      addMethod('credit'),
    );
    expect(describeParts(draft)).toEqual(['cash 1000', 'credit 1340 + 160']);
  });

  test('drops a rejected part', () => {
    const draft = applyEdits(
      1000,
      addMethod('credit'),
      changePart(0, { amountCents: 1200 }),
      addMethod('cash'),
    );
    expect(describeParts(draft)).toEqual(['cash 1000']);
  });
});

test('a new amount clears the tip that was named for the previous one', () => {
  const draft = applyEdits(
    2340,
    addMethod('cash'),
    changePart(0, { tipCents: 160 }),
    changePart(0, { amountCents: 1000 }),
  );
  expect(describeParts(draft)).toEqual(['cash 1000']);
});

describe('even shares', () => {
  test('gives the extra cent to the first share', () => {
    const draft = applyEdits(1000, setGuestCount(3), ...['cash', 'debit', 'cash'].map(addMethod));
    expect(describeParts(draft)).toEqual(['cash 334', 'debit 333', 'cash 333']);
  });

  test('turns a prefilled part into the first share', () => {
    expect(describeParts(applyEdits(1000, addMethod('debit'), setGuestCount(3)))).toEqual([
      'debit 334',
    ]);
  });

  test('shares only what earlier parts leave', () => {
    const draft = applyEdits(
      5000,
      addMethod('cash'),
      changePart(0, { amountCents: 2000 }),
      setGuestCount(3),
      addMethod('debit'),
    );
    expect(describeParts(draft)).toEqual(['cash 2000', 'debit 1000']);
  });

  test('keeps a paid share when guestCount changes', () => {
    const draft = applyEdits(
      1000,
      setGuestCount(3),
      addMethod('debit'),
      setGuestCount(4),
      addMethod('cash'),
    );
    expect(describeParts(draft)).toEqual(['debit 334', 'cash 222']);
  });

  test('completes a share with short cash before the next one', () => {
    const draft = applyEdits(
      3000,
      setGuestCount(3),
      addMethod('cash'),
      changePart(0, { tenderedCents: 400 }),
      addMethod('debit'),
      addMethod('credit'),
    );
    expect(describeParts(draft)).toEqual(['cash 400', 'debit 600', 'credit 1000']);
  });
});

describe('vouchers', () => {
  const FOOD_VOUCHER = { amountCents: 500, balanceCents: 2000, applicableCents: 1200 };

  test('caps a voucher at the remaining amount', () => {
    expect(describeParts(applyEdits(450, addVoucher()))).toEqual(['voucher 450']);
  });

  test('applies a code once', () => {
    expect(describeParts(applyEdits(2500, addVoucher(), addVoucher()))).toEqual(['voucher 1000']);
  });

  test.each([
    [1200, 'voucher 1200'],
    [1201, 'voucher 0'],
  ])('limits an edit to applicableCents: %i gives "%s"', (amountCents, expectedPart) => {
    const draft = applyEdits(3000, addVoucher(FOOD_VOUCHER), changePart(0, { amountCents }));
    expect(describeParts(draft)).toEqual([expectedPart]);
  });

  test('rejects raising a voucher after a later one was checked against it', () => {
    const draft = applyEdits(
      3000,
      addVoucher(FOOD_VOUCHER),
      addVoucher({ code: 'B', amountCents: 700 }),
      changePart(0, { amountCents: 600 }),
    );
    expect(describeParts(draft)).toEqual(['voucher 0', 'voucher 700']);
  });
});

describe('changing an earlier choice', () => {
  test('keeps the tip when a voucher covers part of the amount', () => {
    const draft = applyEdits(
      3000,
      addMethod('cash'),
      changePart(0, { tipCents: 300 }),
      addVoucher(),
    );
    expect(describeParts(draft)).toEqual(['voucher 1000', 'cash 2000 + 300']);
  });

  test('recalculates a sole untouched cash share for a corrected guest count', () => {
    const draft = applyEdits(6000, addMethod('cash'), setGuestCount(2), setGuestCount(4));
    expect(describeParts(draft)).toEqual(['cash 1500']);
  });
});
