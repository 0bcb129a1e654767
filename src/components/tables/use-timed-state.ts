import { useSyncExternalStore } from 'react';
import { weakMapMemoize } from 'reselect';
import { useAppStore, useServices } from '@/components/providers/app-context';
import type { Clock } from '@/platform/clock';
import type { AppState } from '@/state/app-state';
import type { AppStore } from '@/state/app-store';
import { createTicker } from './ticker';

const getSubscribe = weakMapMemoize((store: AppStore, clock: Clock) => {
  const subscribeToTicks = createTicker(clock);
  return (listener: () => void) => {
    const cleanups = [store.subscribe(listener), subscribeToTicks(listener)];
    return () => cleanups.forEach((unsubscribe) => unsubscribe());
  };
});

/** `timeMs` is the current time of the register. */
type TimedState = { state: AppState; timeMs: number };

/** Like `useAppState`, but `selector` also runs as time passes. */
export function useTimedState<Selection>(selector: (input: TimedState) => Selection): Selection {
  const store = useAppStore();
  const { clock } = useServices();
  return useSyncExternalStore(getSubscribe(store, clock), () => {
    const state = store.getState();
    return selector({ state, timeMs: clock.getTimeMs() + state.clockOffsetMs });
  });
}
