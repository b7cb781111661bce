import { usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useApplication, useRuntime, useServices } from '../../providers/application.js';
import { useOpenPayment } from './use-open-payment.js';

// Another action is waiting for the answer of these screens.
const PROMPT_ROUTES = ['/confirm-pin', '/device-approval'];

/** Opens the send flow for a `bitcoin:` or `lightning:` link. Mount it where the app is unlocked. */
export function PaymentLinkHandler() {
  const { security } = useApplication();
  const { links, appState } = useServices();
  const openPayment = useOpenPayment();
  const pendingUrl = useStore(links.store, (state) => state.pendingUrl);
  const isFlowOpen = useStore(useRuntime().payments.store, (state) => state.isFlowOpen);
  // A link arrives before the app is active, and becoming active can lock it.
  const isActive = useSyncExternalStore(appState.subscribe, appState.getState) === 'active';
  const isPrompting = PROMPT_ROUTES.includes(usePathname());
  const canOpen = pendingUrl !== null && isActive && !isFlowOpen && !isPrompting;

  useEffect(() => {
    if (!canOpen || security.store.getState().phase !== 'unlocked') return;
    const text = links.consumeUrl();
    if (text !== null) openPayment({ text, source: 'link' });
  }, [canOpen, security, links, openPayment]);

  return null;
}
