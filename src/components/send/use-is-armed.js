import { useEffect, useState } from 'react';

const ARMING_DELAY_MS = 600;

/**
 * False for a moment after mounting. A button that appears where the previous one was stays
 * disabled until then, so that the second half of a double tap cannot press it.
 */
export function useIsArmed() {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isArmed;
}
