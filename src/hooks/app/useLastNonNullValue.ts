import { useState } from "react";

/** `value`, or its last non-null value while it is null. `value` must keep its identity between renders. */
export function useLastNonNullValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
