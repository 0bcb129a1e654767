import { AsyncLocalStorage } from 'node:async_hooks';
import { mapValues } from 'es-toolkit';

const callStorage = new AsyncLocalStorage();

// ky accepts no clock, so within a call its three globals use the clock of that call.
const { setTimeout, clearTimeout, performance } = globalThis;
Object.assign(globalThis, {
  setTimeout(onExpire, delayMs, ...parameters) {
    const call = callStorage.getStore();
    if (!call) return setTimeout(onExpire, delayMs, ...parameters);
    return { cancelTimer: call.clock.startTimer(delayMs, onExpire) };
  },
  clearTimeout: (timer) => (timer?.cancelTimer ? timer.cancelTimer() : clearTimeout(timer)),
  performance: { now: () => callStorage.getStore()?.clock.getTimeMs() ?? performance.now() },
});

/** Returns the `method` and `parameters` of the client call that is running. */
export function getCurrentCall() {
  const { method, parameters } = callStorage.getStore();
  return { method, parameters };
}

/** Moves the timeouts and retry delays of `httpClient` to `clock`. */
export function createVirtualClient(clock, httpClient) {
  return mapValues(
    httpClient,
    (callMethod, method) =>
      (...parameters) =>
        callStorage.run({ clock, method, parameters }, callMethod, ...parameters),
  );
}
