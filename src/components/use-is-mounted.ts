import { useEffect, useRef } from 'react';

/** Returns a check for after an await: the `onClose` of an unmounted sheet would close a later one. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);
  return () => isMountedRef.current;
}
