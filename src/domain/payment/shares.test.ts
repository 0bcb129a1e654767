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
