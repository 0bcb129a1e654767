import type { AppState, StateStore } from './app-state';
import { selectCanWrite } from './selectors/status-selectors';

export function waitForState(store: StateStore, isExpected: (state: AppState) => boolean) {
  return new Promise<void>((resolve) => {
    if (isExpected(store.getState())) return resolve();
    const unsubscribe = store.subscribe((state) => {
      if (!isExpected(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Calls `onReconnect` when writes become possible, as at the first sync, and in a new epoch. */
export function subscribeToReconnect(store: StateStore, onReconnect: () => void): void {
  store.subscribe((state, previousState) => {
    const isContinuous = selectCanWrite(previousState) && state.epoch === previousState.epoch;
    if (selectCanWrite(state) && !isContinuous) onReconnect();
  });
}
