import { useLayoutEffect } from 'react';
import { useActions, useAppState } from '@/components/providers/app-context';

/** Loads the past shifts before the first paint. A shift that cannot be read is absent. */
export function usePastShifts() {
  const { loadPastShifts } = useActions();
  useLayoutEffect(() => loadPastShifts(), [loadPastShifts]);
  return useAppState((state) => state.pastShifts);
}
