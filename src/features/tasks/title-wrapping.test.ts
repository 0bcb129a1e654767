import { keepStatusTogether } from './title-wrapping';

test('joins the words of a short status with no-break spaces', () => {
  expect(keepStatusTogether('Table 8 · wants to pay', 1)).toBe('Table 8 · wants\u00A0to\u00A0pay');
});

test.each([
  ['Tisch 8 · Zahlung nicht abgeschlossen', 1],
  ['Table 8 · checking the order', 2],
])('lets the status of "%s" wrap at font scale %d', (title, fontScale) => {
  expect(keepStatusTogether(title, fontScale)).toBe(title);
});
