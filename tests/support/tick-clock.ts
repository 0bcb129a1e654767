import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { createVirtualClock } from './virtual-clock';

const TICK_INTERVAL_MS = 50;

/**
 * A `Clock` with the real time, whose timers advance by `getSpeedFactor()` times TICK_INTERVAL_MS per
 * tick. A blocked event loop counts as one tick, so a slow machine does not take the app offline.
 */
export function startTickClock(getSpeedFactor) {
  const { startTimer, advanceTime } = createVirtualClock();
  let isStopped = false;

  async function runTicks() {
    while (!isStopped) {
      await advanceTime(TICK_INTERVAL_MS * getSpeedFactor());
      await waitForTimeout(TICK_INTERVAL_MS);
    }
  }

  void runTicks();
  return { getTimeMs: () => Date.now(), startTimer, stopTicks: () => (isStopped = true) };
}
