import { useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a constant identity that calls the latest `callback`. Unlike the result
 * of useEffectEvent, it can be passed to a memoized child. Do not call it during a render.
 */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return (...args) => callbackRef.current(...args);
}
