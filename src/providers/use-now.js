import { useEffect, useReducer } from 'react';

import { useServices } from './application.js';

/**
 * The current time in milliseconds. The component renders again every `intervalMs`, and when the
 * app returns from the background, where timers are paused.
 */
export function useNow(intervalMs) {
  const { clock, appState } = useServices();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => appState.subscribe(requestRender), [appState]);
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now();
}
