import { useState } from 'react';

/** Returns `value`, or, while `isLatched`, the last value from before. */
export function useLatchedValue<Value>(value: Value, isLatched: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isLatched && value !== lastValue) setLastValue(value);
  return isLatched ? lastValue : value;
}
