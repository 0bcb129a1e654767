export type CancelTimer = () => void;

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  startTimer(delayMs: number, onExpire: () => void): CancelTimer;
};

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, onExpire) {
    const timerId = setTimeout(onExpire, delayMs);
    return () => clearTimeout(timerId);
  },
};
