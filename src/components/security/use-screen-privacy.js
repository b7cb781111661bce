import { useEffect, useId, useState } from 'react';

import { useServices } from '../../providers/application.js';

/**
 * Blocks screenshots, recordings and the app switcher's preview while the component is mounted.
 * Returns `hasFailed`, which is true when the system refused.
 */
export function useScreenPrivacy() {
  const { screenPrivacy } = useServices();
  const key = useId();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    screenPrivacy.protect(key).catch(() => setHasFailed(true));
    return () => {
      // A failed release leaves the screen protected, which exposes nothing.
      screenPrivacy.release(key).catch(() => {});
    };
  }, [screenPrivacy, key]);

  return { hasFailed };
}
