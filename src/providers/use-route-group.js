import { useStore } from 'zustand';

import { useApplication } from './application.js';

/** The only routes that may show: 'loading', 'onboarding', 'locked' or 'wallet'. */
export function useRouteGroup() {
  const application = useApplication();
  const phase = useStore(application.security.store, (state) => state.phase);
  const hasRuntime = useStore(application.store, (state) => state.runtime !== null);
  if (phase !== 'unlocked') return phase;
  return hasRuntime ? 'wallet' : 'loading';
}
