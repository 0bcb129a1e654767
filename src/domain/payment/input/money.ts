export const MAX_INTEGER_DIGIT_COUNT = 9;

const AMOUNT_PATTERN = new RegExp(`^(\\d{0,${MAX_INTEGER_DIGIT_COUNT}})(?:[.,](\\d{0,2}))?$`);

/**
 * Parses an amount that is typed units first, with a decimal point or comma: `25` is 2500.
 * Returns null for any other text, including more than 9 integer or 2 fraction digits.
 */
export function parseAmountCents(text: string): number | null {
  const [, units = '', fraction = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (units === '' && fraction === '') return null;
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'));
}
