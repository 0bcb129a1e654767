import { parseAmountCents } from './money';

export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

/** Returns `text` after one key press. A key that would make it unparsable is ignored. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') return text.slice(0, -1);
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return parseAmountCents(nextText) === null ? text : nextText;
}

/** True if `key` is ignored because `text` has no room for another digit before the separator. */
export function exceedsIntegerDigits(text: string, key: KeypadKey): boolean {
  return /^\d+$/.test(text + key) && parseAmountCents(text + key) === null;
}

/** Counts the trailing characters that formatting adds to `text`: 3 for `25`, 1 for `25.5`. */
export function countImpliedCharacters(text: string): number {
  const fraction = text.split('.')[1];
  return fraction === undefined ? 3 : 2 - fraction.length;
}
