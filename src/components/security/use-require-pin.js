import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useApplication } from '../../providers/application.js';
import { getPendingPinRequest, openPinRequest } from './pin-request.js';

/**
 * Returns `requirePin({ title })`, which asks for the PIN above the current screen and resolves
 * with true, or with false when the user cancels. The prompt has closed by then.
 */
export function useRequirePin() {
  const router = useRouter();
  const { security } = useApplication();
  return useCallback(
    async ({ title = 'Enter your PIN' } = {}) => {
      // One PIN authorises one action, so a second tap does not share the first one's answer.
      if (getPendingPinRequest() || security.store.getState().phase !== 'unlocked') return false;
      const result = openPinRequest({ title, securityStore: security.store });
      router.push('/confirm-pin');
      return result;
    },
    [router, security],
  );
}
