const START_TIME_MS = Date.parse('2027-01-08T18:00:00Z');

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function waitForDelay(clock, delayMs) {
  return new Promise((resolve) => clock.startTimer(delayMs, resolve));
}

/** A `Clock` whose time passes only in `advanceTime`. Equal expiry times fire in start order. */
export function createVirtualClock() {
  let timeMs = START_TIME_MS;
  // Sorted by expiryTimeMs.
  const timers = [];

  return {
    getTimeMs: () => timeMs,

    startTimer(delayMs, onExpire) {
      const timer = { expiryTimeMs: timeMs + delayMs, onExpire };
      const previousIndex = timers.findLastIndex(
        ({ expiryTimeMs }) => expiryTimeMs <= timer.expiryTimeMs,
      );
      timers.splice(previousIndex + 1, 0, timer);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) timers.splice(index, 1);
      };
    },

    /** Fires the timers that expire within `durationMs`, and runs the microtasks after each. */
    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await flushMicrotasks();
      while (timers[0]?.expiryTimeMs <= endTimeMs) {
        const timer = timers.shift();
        timeMs = timer.expiryTimeMs;
        timer.onExpire();
        await flushMicrotasks();
      }
      timeMs = endTimeMs;
    },
  };
}
