import { useState } from 'react';

/** Returns `value` or, while it is null or undefined, the last one that was not. */
export function useLastPresentValue<Value>(value: Value): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
