import { EURO_CASH_UNITS, suggestTenderedCents } from './cash-units';

test.each([
  [450, [500, 1000]],
  [1000, [2000, 5000]],
  [1820, [2000, 5000]],
  [2340, [3000, 5000]],
  [5610, [6000, 10_000]],
  [12_850, [13_000, 15_000]],
  [21_290, [22_000, 25_000]],
  [30_000, [40_000]],
])('suggests for %i euro cents the amounts %j', (chargeCents, expectedCents) => {
  expect(suggestTenderedCents(chargeCents, EURO_CASH_UNITS.banknoteDenominationsCents)).toEqual(
    expectedCents,
  );
});

test('suggests ¥5,000 and ¥10,000 for ¥4,300', () => {
  expect(suggestTenderedCents(430_000, [100_000, 200_000, 500_000, 1_000_000])).toEqual([
    500_000, 1_000_000,
  ]);
});
