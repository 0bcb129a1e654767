const NUMBER_BEFORE_UNIT = /(\d) (?=\S{1,3}(?: |$))/g;
const LONG_WORD = /\S{15,}/g;
/** A vowel and a closing consonant before the next syllable. The parts of most compounds end so. */
const SYLLABLE_END = /[aeiouäöü][lmnrs](?=[bdfgklmnprstwz][aeiouäöü]\S)/g;
/** A word does not break at an earlier syllable, whose few letters would be hard to recognize. */
const MIN_SYLLABLE_END_INDEX = 4;

function insertSoftHyphens(word: string): string {
  return word.replace(SYLLABLE_END, (syllableEnd, index: number) =>
    index < MIN_SYLLABLE_END_INDEX ? syllableEnd : `${syllableEnd}\u00AD`,
  );
}

/**
 * Prepares a product's `name` for a narrow column: a number stays with its unit, and a long word
 * gets soft hyphens, without which iOS breaks it after any letter.
 */
export function formatWrappingName(name: string): string {
  return name.replace(NUMBER_BEFORE_UNIT, '$1\u00A0').replace(LONG_WORD, insertSoftHyphens);
}
