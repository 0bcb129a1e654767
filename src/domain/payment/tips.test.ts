import { canKeepChange, deriveTipCents, suggestTipCents } from './tips';

test.each([
  [1, []],
  [900, [50, 100]],
  [1820, [80, 180]],
  [2340, [160, 260]],
  [5610, [390, 590]],
  [12_850, [650, 1150]],
])('suggests for %i cents the tips %j', (amountCents, expectedCents) => {
  expect(suggestTipCents(amountCents, 1)).toEqual(expectedCents);
});

test.each([
  [430_000, [20_000, 40_000]],
  [900, [100]],
])(
  'suggests for %i cents only totals that are multiples of 100: tips of %j',
  (amountCents, expectedCents) => {
    expect(suggestTipCents(amountCents, 100)).toEqual(expectedCents);
  },
);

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
