import { maxFontScales } from '@/ui/tokens';

const SEPARATOR = ' · ';
/** A longer status may not fit one line of a row, and would then break inside a word. */
const MAX_STATUS_LENGTHS = { regularText: 18, largeText: 16 };

/** Makes "Table 8 · not printed" wrap before its status, so that no line reads "printed". */
export function keepStatusTogether(title: string, fontScale: number): string {
  const status = title.split(SEPARATOR).at(-1) ?? '';
  const maxLength = MAX_STATUS_LENGTHS[fontScale > maxFontScales.bar ? 'largeText' : 'regularText'];
  if (status.length > maxLength) return title;
  return title.slice(0, -status.length) + status.replaceAll(' ', '\u00A0');
}
