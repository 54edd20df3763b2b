import {useEffect, useState} from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, and a function that skips the delay. */
export function useDebouncedValue(value: string, delayMs: number): [string, () => void] {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) {
      return;
    }
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, debouncedValue, delayMs]);

  return [debouncedValue, () => setDebouncedValue(value)];
}
