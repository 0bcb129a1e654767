export const MAX_GUEST_COUNT = 20;

/** Rounding up gives the extra cents to the first shares: 1000 by 3 is 334, 333, 333. */
export function calculateShareCents(remainingCents: number, remainingGuestCount: number): number {
  return Math.ceil(remainingCents / Math.max(remainingGuestCount, 1));
}

export function countShares(parts: readonly { isShare?: boolean }[]): number {
  return parts.filter((part) => part.isShare).length;
}
