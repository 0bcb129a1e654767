import { moveUnits, summarizeSplit } from './split';

const LAGERS = { id: 'lagers', qty: 4, unitCents: 450 };

test('splits one line of four units after one unit has moved', () => {
  expect(summarizeSplit([LAGERS], moveUnits({}, LAGERS, 1))).toEqual({
    movedLines: [{ lineId: 'lagers', qty: 1 }],
    movedCents: 450,
    keptCents: 1350,
    isValid: true,
  });
});

test.each([0, 4])('is invalid with %i of four units moved', (movedQty) => {
  expect(summarizeSplit([LAGERS], { lagers: movedQty }).isValid).toBe(false);
});

test('moves a unit back', () => {
  expect(moveUnits({ lagers: 2 }, LAGERS, -1)).toEqual({ lagers: 1 });
});

test('moves no more units than the line has', () => {
  expect(moveUnits({ lagers: 4 }, LAGERS, 1)).toEqual({ lagers: 4 });
});

test('caps the selection of a line that another device has reduced', () => {
  expect(summarizeSplit([{ ...LAGERS, qty: 2 }], { lagers: 3 }).movedCents).toBe(900);
});
