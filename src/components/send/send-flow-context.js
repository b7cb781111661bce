import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';

export const SendFlowContext = createContext(null);

/** `{ feeChoice, confirmation, closeFlow }`, shared by the steps of the send flow. */
export function useSendFlow() {
  return useContext(SendFlowContext);
}

/** The payment that the user is preparing, or null before the first step has one. */
export function useDraft() {
  return useStore(useRuntime().payments.store, (state) => state.draft);
}
