import { applyKeypadKey, countImpliedCharacters } from './keypad';

test.each([
  ['appends a digit', '2', '5', '25'],
  ['starts a fraction with a zero', '', '.', '0.'],
  ['replaces a leading zero', '0', '7', '7'],
  ['keeps a zero in the fraction', '0.0', '5', '0.05'],
  ['ignores a second leading zero', '0', '0', '0'],
  ['ignores a second separator', '2.5', '.', '2.5'],
  ['ignores a third fraction digit', '2.50', '1', '2.50'],
  ['ignores a tenth integer digit', '123456789', '0', '123456789'],
  ['deletes the last character', '2.', 'backspace', '2'],
  ['ignores backspace on empty text', '', 'backspace', ''],
])('%s', (_title, text, key, expectedText) => {
  expect(applyKeypadKey(text, key)).toBe(expectedText);
});

test.each([
  ['25', 3],
  ['25.', 2],
  ['25.5', 1],
  ['25.50', 0],
])('formatting adds to "%s" %i characters', (text, expectedCount) => {
  expect(countImpliedCharacters(text)).toBe(expectedCount);
});
