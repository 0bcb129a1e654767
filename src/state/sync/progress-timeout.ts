import type { CancelTimer, Clock } from '@/platform/clock';
import { REQUEST_TIMEOUT_MS } from '@/register/register-client';

/** The register sends a heartbeat each second, so a working link is never idle for this long. */
export const IDLE_TIMEOUT_MS = 2000;

/**
 * Calls `onExpire` once, `timeoutMs` after the last `restartTimeout`. While bytes arrive it waits longer,
 * until they pause for IDLE_TIMEOUT_MS, and at most until REQUEST_TIMEOUT_MS after that call.
 */
export function createProgressTimeout(clock: Clock, timeoutMs: number, onExpire: () => void) {
  let startTimeMs = 0;
  let cancelTimer: CancelTimer | null = null;

  function cancelTimeout() {
    cancelTimer?.();
    cancelTimer = null;
  }

  function startTimer(delayMs: number) {
    cancelTimeout();
    cancelTimer = clock.startTimer(delayMs, () => {
      cancelTimer = null;
      onExpire();
    });
  }

  return {
    cancelTimeout,

    restartTimeout() {
      startTimeMs = clock.getTimeMs();
      startTimer(timeoutMs);
    },

    reportProgress() {
      if (!cancelTimer) return;
      const elapsedMs = clock.getTimeMs() - startTimeMs;
      const delayMs = Math.min(IDLE_TIMEOUT_MS, REQUEST_TIMEOUT_MS - elapsedMs);
      if (elapsedMs + delayMs > timeoutMs) startTimer(delayMs);
    },
  };
}
