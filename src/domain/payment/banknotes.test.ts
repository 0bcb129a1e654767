import { suggestTenderedCents } from './banknotes';

test.each([
  [450, [500, 1000, 2000]],
  [900, [1000, 2000, 5000]],
  [1000, [2000, 5000, 10_000]],
  [1820, [2000, 5000, 10_000]],
  [2340, [3000, 5000, 10_000]],
  [5610, [6000, 10_000, 20_000]],
  [12_850, [13_000, 15_000, 20_000]],
  [21_290, [22_000, 25_000, 30_000]],
])('suggests for %i cents the amounts %j', (chargeCents, expectedCents) => {
  expect(suggestTenderedCents(chargeCents)).toEqual(expectedCents);
});
