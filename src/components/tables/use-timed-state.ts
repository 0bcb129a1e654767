import { useAppState, useServices } from '@/components/providers/app-context';
import type { AppState } from '@/state/app-state';

/** `timeMs` is the current time of the register. */
type TimedState = { state: AppState; timeMs: number };

/** Like `useAppState`, for a `selector` whose result changes as time passes. */
export function useTimedState<Selection>(selector: (input: TimedState) => Selection): Selection {
  const { clock } = useServices();
  return useAppState((state) =>
    selector({ state, timeMs: clock.getTimeMs() + state.clockOffsetMs }),
  );
}
