import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime, useServices } from '../../providers/application.js';
import { ModalStack } from '../common/modal-stack.js';
import { useFeeChoice } from '../fees/use-fee-choice.js';
import { SendFlowContext, useDraft } from './send-flow-context.js';
import { useCloseRoute } from './use-close-route.js';
import { useConfirmation } from './use-confirmation.js';

/** The send flow. Once a payment has started, its result is the only screen left to go back to. */
export function SendLayout() {
  const { payments } = useRuntime();
  const hasRequest = Boolean(useDraft()?.request);
  const feeChoice = useFeeChoice();
  const confirmation = useConfirmation();
  const closeFlow = useCloseRoute();

  useEffect(() => payments.openFlow(), [payments]);

  useCloseOnLink(confirmation, closeFlow);

  return (
    <SendFlowContext value={{ feeChoice, confirmation, closeFlow }}>
      <ModalStack>
        <Stack.Protected guard={confirmation.attempt === null}>
          <Stack.Screen name="index" />
          <Stack.Screen name="scan" />
          <Stack.Protected guard={hasRequest}>
            <Stack.Screen name="amount" />
            <Stack.Screen name="review" />
            <Stack.Screen name="source" />
            <Stack.Screen name="coins" />
            <Stack.Screen name="coin" />
          </Stack.Protected>
        </Stack.Protected>
        <Stack.Protected guard={confirmation.attempt !== null}>
          <Stack.Screen name="result" />
        </Stack.Protected>
      </ModalStack>
    </SendFlowContext>
  );
}

/**
 * A new link closes this flow, and then opens as a flow of its own. From the confirmation until
 * Success it waits for the user to close the flow, so that they see the result of their payment.
 */
function useCloseOnLink({ isPending, attempt }, closeFlow) {
  const { links } = useServices();
  useEffect(() => {
    if (isPending) return undefined;
    return links.store.subscribe(({ pendingUrl }) => {
      const canClose = attempt === null || attempt.store.getState().status === 'succeeded';
      if (pendingUrl !== null && canClose) closeFlow();
    });
  }, [links, isPending, attempt, closeFlow]);
}
