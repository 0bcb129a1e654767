import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type { StoredRecord } from './map-records';

/** Any part of version 1 may have been paid, except a last one that was still being entered. */
function isBeingEntered({ isUntouched, amountCents, tenderedCents }: StoredRecord): boolean {
  return isUntouched === true || amountCents === 0 || Number(tenderedCents) < Number(amountCents);
}

/** A share began the next guest. Cash or a card without isShare completed the previous share. */
function findGuestIndex(parts: StoredRecord[], partIndex: number, guestCount: number) {
  if (guestCount === 1) return 0;
  const shareCount = parts.slice(0, partIndex + 1).filter((part) => part.isShare).length;
  const isUnshared = shareCount === 0 || parts[partIndex]?.method === 'voucher';
  return isUnshared ? null : Math.min(shareCount, guestCount) - 1;
}

/** Replaces isUntouched with `status`, and isShare with guestIndex. It keeps every part. */
export function migratePaymentDraft(draft: StoredRecord): StoredRecord {
  if (!Array.isArray(draft.parts)) return draft;
  const guestCount = Number(draft.guestCount ?? 1);
  const previousParts: StoredRecord[] = draft.parts.filter(isPlainObject);
  const parts = previousParts.map((part, index) => {
    const isLast = index === previousParts.length - 1;
    const status = isLast && isBeingEntered(part) ? 'uncollected' : 'collected';
    return { ...part, status, guestIndex: findGuestIndex(previousParts, index, guestCount) };
  });
  const currentPart = parts.find(({ status }) => status === 'uncollected');
  const guestIndexes = new Set(parts.map(({ guestIndex }) => guestIndex));
  const paidGuestIndexes = [...guestIndexes].filter(
    (guestIndex) => guestIndex !== null && guestIndex !== currentPart?.guestIndex,
  );
  return { ...draft, parts, guestCount, paidGuestIndexes };
}
