import { createStore } from 'zustand/vanilla';

import { HOT_WALLET_ID } from '../constants.js';
import { hasErrorCode, WalletError } from '../errors.js';
import { getLightningFeeLimitSat, MSAT_PER_SAT, roundUpToSat } from './lightning-amounts.js';

/** Failures that another attempt with the same invoice cannot change. */
const PERMANENT_ERROR_CODES = [
  'INVOICE_EXPIRED',
  'INVOICE_ALREADY_PAID',
  'INVOICE_INVALID',
  'INVOICE_WRONG_NETWORK',
  'PAYMENT_TO_SELF',
];

/**
 * One Lightning payment as the user follows it. `status` is 'sending' until the node has stored
 * the payment, 'pending' while it is in flight, and then 'succeeded' or 'failed'. 'failed' is
 * always final: no money has moved.
 */
export function createLightningAttempt({ clock, lightning, quickPay, labels }, payment) {
  const { invoice, amountMsat, note, source, successMessage } = payment;
  const { paymentHash } = invoice;
  const amountSat = roundUpToSat(amountMsat);
  const activityId = `payment:${paymentHash}`;
  const store = createStore(() => ({ status: 'idle', error: null }));
  let isPinVerified = false;
  let startedAtMs;
  let unsubscribe = null;

  function isPinRequired() {
    return !isPinVerified && !quickPay.canPay({ amountSat, source });
  }

  function canRetry(nowMs) {
    const { status, error } = store.getState();
    const isExpired = nowMs >= invoice.expiresAtMs;
    return status === 'failed' && !isExpired && !hasErrorCode(error, ...PERMANENT_ERROR_CODES);
  }

  function getSentStatus() {
    const activity = lightning.getActivity(paymentHash);
    return activity?.direction === 'out' ? activity.status : null;
  }

  function startPayment() {
    return lightning.pay({
      invoice: invoice.encoded,
      amountMsat: invoice.amountMsat === null ? amountMsat : undefined,
      maxFeeMsat: getLightningFeeLimitSat(amountSat) * MSAT_PER_SAT,
    });
  }

  async function submitPayment() {
    if (getSentStatus() === 'confirmed') {
      throw new WalletError('INVOICE_ALREADY_PAID', `paymentHash ${paymentHash} is already paid`);
    }
    if (getSentStatus() === 'pending') return;
    if (clock.now() >= invoice.expiresAtMs) {
      throw new WalletError('INVOICE_EXPIRED', `invoice expired at ${invoice.expiresAtMs}`);
    }
    if (isPinRequired()) throw new WalletError('PIN_REQUIRED', 'quick pay does not apply');
    if (note) await labels.mergeLabels([[activityId, { note }]]);
    if (isPinVerified) await startPayment();
    else await quickPay.payWithinAllowance({ paymentHash, amountSat }, startPayment);
  }

  /** An error can also follow the moment at which the node stored the payment. */
  function mayBeInFlight(error) {
    return (
      hasErrorCode(error, 'PAYMENT_IN_PROGRESS', 'ENGINE_INTERRUPTED') ||
      getSentStatus() === 'pending'
    );
  }

  /** Starts the payment, or retries a failed one. Any other call does nothing. Never rejects. */
  async function send(options = {}) {
    if (!['idle', 'failed'].includes(store.getState().status)) return;
    isPinVerified ||= options.isPinVerified === true;
    startedAtMs = clock.getMonotonicMs();
    store.setState({ status: 'sending', error: null, isQuickPay: !isPinVerified });
    try {
      await submitPayment();
    } catch (error) {
      if (!mayBeInFlight(error)) {
        store.setState({ status: 'failed', error });
        return;
      }
    }
    store.setState({ status: 'pending' });
    unsubscribe = lightning.store.subscribe(updateOutcome);
    updateOutcome();
  }

  /** Only a ready node's activities are complete, so an engine restart leaves it pending. */
  function updateOutcome() {
    const activity = lightning.getActivity(paymentHash);
    if (lightning.store.getState().status !== 'ready' || activity?.status === 'pending') return;
    stop();
    if (activity?.status === 'confirmed') {
      const durationMs = clock.getMonotonicMs() - startedAtMs;
      store.setState({ status: 'succeeded', feeSat: activity.feeSat, durationMs });
      return;
    }
    const code = activity?.failureCode ?? 'PAYMENT_NOT_STARTED';
    store.setState({ status: 'failed', error: new WalletError(code, `payment failed: ${code}`) });
  }

  function stop() {
    unsubscribe?.();
    unsubscribe = null;
  }

  return {
    layer: 'lightning',
    walletId: HOT_WALLET_ID,
    activityId,
    paymentHash,
    amountSat,
    successMessage,
    store,
    isPinRequired,
    canRetry,
    send,
    stop,
  };
}
