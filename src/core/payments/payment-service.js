import { createStore } from 'zustand/vanilla';

import { HOT_WALLET_ID } from '../constants.js';
import { createLightningAttempt } from './lightning-attempt.js';
import { fetchPayInvoice, fetchPayTerms } from './lnurl-pay.js';
import { createOnchainAttempt } from './onchain-attempt.js';
import { inspectPaymentRequest } from './payment-request.js';

/**
 * Holds the payment that the user is preparing (`store.draft`) and runs payment attempts. Both live
 * outside React: a request never travels in a route parameter, where a link could supply it, and
 * an attempt continues when its screen closes or the app locks.
 *
 * A draft is `{ request, requestError, source, walletId, preferredLayer, payTerms, amountSat,
 * isMax, autopilotStrategy, selectedOutpoints }`.
 */
export function createPaymentService({ services, settings, lightning, quickPay, labels }) {
  const { network, clock } = services;
  const store = createStore(() => ({ draft: null, isFlowOpen: false }));
  const attempts = new Set();
  let lastValid = null;

  /** Starts a draft from `text`. Text that does not parse gives a draft with `requestError`. */
  function openDraft({
    text,
    source = 'paste',
    walletId = HOT_WALLET_ID,
    layer = null,
    selectedOutpoints = [],
  }) {
    const hasSelection = selectedOutpoints.length > 0;
    const draft = {
      ...readRequest(text),
      source,
      walletId,
      preferredLayer: hasSelection ? 'onchain' : layer,
      payTerms: null,
      amountSat: null,
      isMax: false,
      autopilotStrategy: hasSelection ? null : settings.store.getState().autopilotStrategy,
      selectedOutpoints,
    };
    store.setState({ draft });
    return draft;
  }

  /** Returns `{ request, requestError }`; both are null without `text`. */
  function readRequest(text) {
    if (text === undefined) return { request: null, requestError: null };
    try {
      // A screen checks the text and then opens it, and an invoice's signature check is slow.
      if (lastValid?.text !== text)
        lastValid = { text, request: inspectPaymentRequest(text, network) };
      return { request: lastValid.request, requestError: null };
    } catch (error) {
      return { request: null, requestError: error };
    }
  }

  function updateDraft(changes) {
    store.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
  }

  /** Marks the send flow as shown. Returns the function that ends it and discards the draft. */
  function openFlow() {
    store.setState({ isFlowOpen: true });
    return () => store.setState({ draft: null, isFlowOpen: false });
  }

  /**
   * 'pending', 'confirmed' or 'failed' for an invoice that the user has paid, and otherwise null.
   * A payment that waits for a route has no activity yet, and is pending all the same.
   */
  function getPaymentStatus(paymentHash) {
    const isStarting = [...attempts].some(
      (attempt) =>
        attempt.paymentHash === paymentHash && attempt.store.getState().status === 'sending',
    );
    if (isStarting) return 'pending';
    const activity = lightning.getActivity(paymentHash);
    return activity?.direction === 'out' ? activity.status : null;
  }

  function trackAttempt(attempt) {
    attempts.add(attempt);
    return attempt;
  }

  return {
    store,
    readRequest,
    openDraft,
    updateDraft,
    openFlow,
    getPaymentStatus,
    fetchPayTerms: (endpoint) => fetchPayTerms({ fetch: services.fetch, endpoint }),
    fetchPayInvoice: ({ terms, amountSat }) =>
      fetchPayInvoice({ fetch: services.fetch, network, terms, amountSat }),
    /** `payment` is `{ invoice, amountMsat, note, source }`. Nothing is paid until `send()`. */
    createLightningAttempt: (payment) =>
      trackAttempt(createLightningAttempt({ clock, lightning, quickPay, labels }, payment)),
    /** `payment` is `{ wallet, signed, note }`. Nothing is broadcast until `send()`. */
    createOnchainAttempt: (payment) => trackAttempt(createOnchainAttempt({ labels }, payment)),
    /** The service stores nothing, so it has nothing to load. */
    start() {},
    stop() {
      for (const attempt of attempts) attempt.stop();
      attempts.clear();
    },
  };
}
