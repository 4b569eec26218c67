import { useEffect, useState } from 'react';

const TYPING_PAUSE_MILLISECONDS = 300;

/** For search text that is sent to the server. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_PAUSE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}
