import { createContext } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

type Press = { controlId: string; isRepeatable: boolean; timeMs: number; x: number; y: number };

/** Returns false if `press` must be ignored. */
export type PressGuard = (press: Press) => boolean;

/**
 * Rejects a press within DOUBLE_TAP_INTERVAL_MS and DOUBLE_TAP_RADIUS of the last accepted one,
 * unless it has the same `controlId` and `isRepeatable`.
 */
export function createPressGuard(): PressGuard {
  let previous: Press | undefined;
  return (press) => {
    if (
      previous &&
      !(press.isRepeatable && previous.controlId === press.controlId) &&
      Math.abs(press.timeMs - previous.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(press.x - previous.x, press.y - previous.y) < DOUBLE_TAP_RADIUS
    ) {
      return false;
    }
    previous = press;
    return true;
  };
}

export const PressGuardContext = createContext<PressGuard>(() => true);
