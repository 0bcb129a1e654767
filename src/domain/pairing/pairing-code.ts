import { chunk } from 'es-toolkit/array/chunk';
import { normalizeCode } from '@/domain/code';

/** Crockford's base32. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_CODE_LENGTH = 16;

const GROUP_LENGTH = 4;

export type PairingCodeError = 'code_missing' | 'code_character_invalid' | 'code_length_invalid';

function removeSeparators(text: string): string {
  return normalizeCode(text).replaceAll('-', '');
}

/** Returns the canonical form, from which the pairing key derives. */
export function parsePairingCode(text: string): string {
  return removeSeparators(text).replaceAll('O', '0').replace(/[IL]/g, '1');
}

/** `code` must be in canonical form. */
export function findPairingCodeError(code: string): PairingCodeError | null {
  if (code === '') return 'code_missing';
  if ([...code].some((character) => !PAIRING_CODE_ALPHABET.includes(character))) {
    return 'code_character_invalid';
  }
  return code.length === PAIRING_CODE_LENGTH ? null : 'code_length_invalid';
}

/** Groups the characters of `text`. It appends no hyphen, so Backspace always deletes a character. */
export function formatPairingCode(text: string): string {
  const groups = chunk([...removeSeparators(text)], GROUP_LENGTH);
  return groups.map((group) => group.join('')).join('-');
}

/** Groups `text` unless it changes the middle of `previousText`, where that would move the caret. */
export function formatCodeEdit(previousText: string, text: string): string {
  const isEditAtEnd = text.startsWith(previousText) || previousText.startsWith(text);
  return isEditAtEnd ? formatPairingCode(text) : text;
}
