import type { CancelTimer, Clock } from '@/platform/clock';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Spaces the retries of one kind of request by 1, 2, 4 and 8 s, then by 15 s. */
export function createBackoff(clock: Clock) {
  let failureCount = 0;
  // A timer, because the device's time can be set back.
  let cancelDelay: CancelTimer | null = null;

  return {
    /** Returns the delay until `canRetry` is true. */
    recordFailure(): number {
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
      failureCount += 1;
      cancelDelay?.();
      cancelDelay = clock.startTimer(delayMs, () => (cancelDelay = null));
      return delayMs;
    },

    clearFailures() {
      failureCount = 0;
      cancelDelay?.();
      cancelDelay = null;
    },

    canRetry: () => cancelDelay === null,
  };
}
