/** Returns the canonical form of a typed or scanned pairing code or voucher code. */
export function normalizeCode(text: string): string {
  // iOS smart punctuation replaces a hyphen with a dash.
  return text
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .toUpperCase();
}
