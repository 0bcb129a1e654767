import { uniqBy } from 'es-toolkit/array/uniqBy';
import { MAX_QTY } from '@/domain/primitives';

/** Returns null unless `text` is an integer from 0 to MAX_QTY. */
export function parseQty(text: string): number | null {
  const qty = Number(text);
  return /^\d+$/.test(text.trim()) && qty <= MAX_QTY ? qty : null;
}

export function normalizeNote(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Appends the comma-separated requests of `addition` that `note` does not have yet. */
export function appendNote(note: string, addition: string): string {
  // A comma before a digit is a decimal separator.
  const requests = `${note}, ${addition}`
    .split(/,(?!\d)/)
    .map(normalizeNote)
    .filter(Boolean);
  return uniqBy(requests, (request) => request.toLowerCase()).join(', ');
}
