const HASH_MULTIPLIER = 48_271;
const HASH_MODULUS = 2 ** 31 - 1;

/** Hashes `seed` to digitCount decimal digits. digitCount is at most 9. */
export function deriveDigits(seed: string, digitCount: number): string {
  let hash = 0;
  for (const character of seed) {
    hash = ((hash + character.charCodeAt(0)) * HASH_MULTIPLIER) % HASH_MODULUS;
  }
  return String(hash % 10 ** digitCount).padStart(digitCount, '0');
}
