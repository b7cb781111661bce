import { Stack, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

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

  // A new link closes this flow, and then opens as a flow of its own.
  const hasPendingLink = useStore(useServices().links.store, (state) => state.pendingUrl !== null);
  const shouldClose = useIsFocused() && hasPendingLink && !confirmation.isPending;
  useEffect(() => {
    if (shouldClose) closeFlow();
  }, [shouldClose, closeFlow]);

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
