import {
  findPairingCodeError,
  formatCodeEdit,
  formatPairingCode,
  parsePairingCode,
} from './pairing-code';

test.each([
  '7KQ4-M2XD-9HTB-W301',
  '7kq4m2xd9htbw301',
  ' 7KQ4 M2XD 9HTB W301\n',
  '7KQ4\u2013M2XD\u20139HTB\u2013W301',
  '7KQ4-M2XD-9HTB-W3OI',
  '7kq4-m2xd-9htb-w3ol',
])('reads %j as its canonical form', (text) => {
  expect(parsePairingCode(text)).toBe('7KQ4M2XD9HTBW301');
});

test.each([
  ['7KQ4M2XD9HTBW3RC', null],
  ['', 'code_missing'],
  ['481930', 'code_length_invalid'],
  ['7KQ4M2XD9HTBW3RCC', 'code_length_invalid'],
  ['7KQ4M2XD9HTBW3RU', 'code_character_invalid'],
  ['7KQ4M2XD9HTBW3RÄ', 'code_character_invalid'],
])('finds in %j the error %s', (code, expectedError) => {
  expect(findPairingCodeError(code)).toBe(expectedError);
});

test.each([
  ['', ''],
  ['7kq4', '7KQ4'],
  ['7KQ4-', '7KQ4'],
  ['7KQ4m', '7KQ4-M'],
  ['7K4-M2XD', '7K4M-2XD'],
  [' 7kq4 m2xd 9htb w3rc\n', '7KQ4-M2XD-9HTB-W3RC'],
])('formats %j as %j', (text, expectedText) => {
  expect(formatPairingCode(text)).toBe(expectedText);
});

test.each([
  ['7KQ4', '7KQ4m', '7KQ4-M'],
  ['7KQ4-M', '7KQ4-', '7KQ4'],
  ['7KQ4-M2XD', '7K4-M2XD', '7K4-M2XD'],
])('turns the edit from %j to %j into %j', (previousText, text, expectedText) => {
  expect(formatCodeEdit(previousText, text)).toBe(expectedText);
});
