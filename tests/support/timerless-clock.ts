import { noop } from 'es-toolkit';

/** A `Clock` whose timers never fire, so that a slow test machine causes no reconnect. */
export function createTimerlessClock() {
  return { getTimeMs: Date.now, startTimer: jest.fn(() => noop) };
}
