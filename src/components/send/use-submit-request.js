import { useLocalSearchParams } from 'expo-router';

import { getFirstStep } from '../../core/payments/payment-method.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useDraft } from './send-flow-context.js';
import { STEP_ROUTES } from './use-open-payment.js';

/**
 * Returns `submitRequest({ text, source })`, which gives the open flow a valid request and returns
 * the route of its next step. The wallet and the coins that the flow was opened with stay chosen.
 */
export function useSubmitRequest() {
  const { clock } = useServices();
  const { payments } = useRuntime();
  const parameters = useLocalSearchParams();
  const { walletId = parameters.walletId, selectedOutpoints } = useDraft() ?? {};
  return ({ text, source }) => {
    const draft = payments.openDraft({ text, source, walletId, selectedOutpoints });
    return STEP_ROUTES[getFirstStep(draft, clock.now())];
  };
}
