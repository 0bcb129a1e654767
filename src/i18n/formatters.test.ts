import { createFormatters } from './formatters';

test.each([
  ['en-GB', 123450, '€1,234.50'],
  ['de-DE', 123450, '1.234,50\u00a0€'],
  ['en-GB', -150, '−€1.50'],
  ['en-GB', -0, '€0.00'],
])('formats for %s the amount %d as %s', (formatTag, cents, expected) => {
  expect(createFormatters(formatTag, 'EUR').formatMoney(cents)).toBe(expected);
});

test.each([
  [2000, '€20'],
  [2050, '€20.50'],
])('shortens %d to %s', (cents, expected) => {
  expect(createFormatters('en-GB', 'EUR').formatShortMoney(cents)).toBe(expected);
});

test.each([
  ['de-DE', ','],
  ['de-CH', '.'],
])('uses for %s the decimal separator %s', (formatTag, expected) => {
  expect(createFormatters(formatTag, 'EUR').decimalSeparator).toBe(expected);
});

test.each([
  [430_000, '¥4,300'],
  [430_050, '¥4,300.50'],
])('with a smallest coin of 100 cents formats %d as %s', (cents, expected) => {
  expect(createFormatters('en-US', 'JPY', 100).formatMoney(cents)).toBe(expected);
});
