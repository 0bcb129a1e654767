import { parseAmountCents } from './money';

test.each([
  ['25', 2500],
  ['13,4', 1340],
  ['13,40', 1340],
  ['13.40', 1340],
  ['2.30', 230],
  ['19.90', 1990],
  [' 7. ', 700],
  [',5', 50],
  ['0', 0],
  ['999999999.99', 99_999_999_999],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each(['', '.', '-5', '1e3', 'ten', '1.000', '1,000.00', '1 0', '1000000000'])(
  'rejects "%s"',
  (text) => {
    expect(parseAmountCents(text)).toBeNull();
  },
);
