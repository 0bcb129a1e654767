import { canKeepChange, deriveTipCents, suggestChargeCents } from './tips';

test.each([
  [1, []],
  [900, [950, 1000]],
  [1820, [1900, 2000]],
  [2340, [2500, 2600]],
  [5610, [6000, 6200]],
  [12_850, [13_500, 14_000]],
])('suggests for %i cents the totals %j', (amountCents, expectedCents) => {
  expect(suggestChargeCents(amountCents)).toEqual(expectedCents);
});

test('derives the tip from the total that the guest names', () => {
  expect(deriveTipCents(1820, 2000)).toBe(180);
});

test('derives no tip from a total below the amount', () => {
  expect(deriveTipCents(1820, 200)).toBe(0);
});

test.each([
  [{ tenderedCents: 2500 }, true],
  [{ tenderedCents: 2400, tipCents: 160 }, true],
  [{ tenderedCents: 2500, tipCents: 160 }, false],
  [{ tenderedCents: 2000 }, false],
  [{}, false],
])('canKeepChange for 2340 cents with %j is %s', (fields, isExpected) => {
  expect(canKeepChange({ method: 'cash', amountCents: 2340, ...fields })).toBe(isExpected);
});
