import { uniq } from 'es-toolkit/array/uniq';
import { deburr } from 'es-toolkit/string/deburr';

/** Hebrew and Arabic vowel marks, the tatweel, variation selectors and apostrophes. */
const OPTIONAL_CHARACTERS = /[\u0591-\u05c7\u064b-\u065f\u0670\ufe0e\ufe0f]|['’\u0640]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

function foldCharacters(text: string): string {
  return deburr(text.replace(OPTIONAL_CHARACTERS, '').replace(HIRAGANA, convertToKatakana))
    .normalize('NFC')
    .replace(/\p{So}+/gu, ' $& ');
}

/**
 * Returns `text` as words between single spaces, without case, accents and punctuation: once with
 * ä as a, and once as ae. A run of emoji is a word.
 */
export function listSpellings(text: string): string[] {
  const decomposed = text.normalize('NFKD').toLowerCase();
  const transliterated = decomposed.replace(/([aou])\u0308/g, '$1e');
  return uniq([decomposed, transliterated]).map((spelling) =>
    spelling
      // foldCharacters loops over characters, so it receives no other ASCII ones.
      .replace(/[^ -&(-~]+/g, foldCharacters)
      .replace(/[^\p{L}\p{M}\p{N}\p{So}]+/gu, ' ')
      .trim(),
  );
}
