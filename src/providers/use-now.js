import { useEffect, useState } from 'react';

import { useServices } from './application.js';

/** The current time in milliseconds, renewed every `intervalMs`. */
export function useNow(intervalMs) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowMs;
}
