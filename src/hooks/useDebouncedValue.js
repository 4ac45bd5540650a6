// Returns `value` once it has stopped changing, so that typing sends one request and not one a key.
import { useEffect, useState } from 'react';

const DELAY_MS = 250;

export const useDebouncedValue = value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return debouncedValue;
};
