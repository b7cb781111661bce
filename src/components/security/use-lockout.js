import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '../../providers/application.js';

const TICK_INTERVAL_MS = 1000;

/** The whole seconds left of the PIN lockout, or 0. */
export function useLockoutSeconds() {
  const { pin } = useApplication().security;
  const lockoutEndMs = useStore(pin.store, (state) => state.lockoutEndMs);
  const [, renderAgain] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (lockoutEndMs === null) return undefined;
    const timer = setInterval(() => {
      renderAgain();
      if (pin.getLockoutRemainingMs() === 0) clearInterval(timer);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pin, lockoutEndMs]);

  return Math.ceil(pin.getLockoutRemainingMs() / 1000);
}
