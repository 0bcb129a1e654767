import type { CancelTimer, Clock } from '@/platform/clock';

const TICK_INTERVAL_MS = 10_000;

/** Returns a subscribe function. All listeners share one timer, which runs only while one exists. */
export function createTicker(clock: Clock) {
  const listeners = new Set<() => void>();
  let cancelTimer: CancelTimer | undefined;

  function scheduleTick() {
    cancelTimer = clock.startTimer(TICK_INTERVAL_MS, () => {
      scheduleTick();
      for (const listener of listeners) listener();
    });
  }

  return (listener: () => void) => {
    if (listeners.size === 0) scheduleTick();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) cancelTimer?.();
    };
  };
}
