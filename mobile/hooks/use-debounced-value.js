import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`. */
export const useDebouncedValue = (value, delayMs = 250) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
};
