import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { getFirstStep } from '../../core/payments/payment-method.js';
import { useRuntime, useServices } from '../../providers/application.js';

export const STEP_ROUTES = { recipient: '/send', amount: '/send/amount', review: '/send/review' };

/**
 * Returns `openPayment({ text, source, walletId, layer, selectedOutpoints, isReplacing })`, which
 * opens the send flow at the first step that needs the user. Every field is optional. A call while
 * the flow is open is ignored, so nothing can swap the request that the user is reviewing.
 */
export function useOpenPayment() {
  const router = useRouter();
  const { clock } = useServices();
  const { payments } = useRuntime();
  return useCallback(
    ({ isReplacing = false, ...options } = {}) => {
      if (payments.store.getState().isFlowOpen) return;
      const route = STEP_ROUTES[getFirstStep(payments.openDraft(options), clock.now())];
      if (isReplacing) router.replace(route);
      else router.navigate(route);
    },
    [router, clock, payments],
  );
}
