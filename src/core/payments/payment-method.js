import { HOT_WALLET_ID } from '../constants.js';
import { MSAT_PER_SAT, roundUpToSat } from './lightning-amounts.js';

/** The amount that `request` fixes on `layer`, in msat, or null when the payer chooses it. */
function getRequestedAmountMsat(request, layer) {
  const invoiceAmountMsat = request.invoice?.amountMsat ?? null;
  const uriAmountMsat = request.amountSat === null ? null : request.amountSat * MSAT_PER_SAT;
  // A shop can ask for a different amount on each layer, so each layer prefers its own.
  return layer === 'lightning'
    ? (invoiceAmountMsat ?? uriAmountMsat)
    : (uriAmountMsat ?? invoiceAmountMsat);
}

/** The whole sats that `draft` pays on `layer`, or null while the payer has not chosen them. */
export function getDraftAmountSat({ request, amountSat }, layer) {
  if (layer === 'onchain' && request.amountSat !== null) return request.amountSat;
  const requestedMsat = getRequestedAmountMsat(request, layer);
  return requestedMsat === null ? amountSat : roundUpToSat(requestedMsat);
}

export function hasLightningDestination(request) {
  return request.invoice !== null || request.lnurlEndpoint !== null;
}

/**
 * Why Lightning cannot pay now: 'paid', 'inFlight', 'expired', 'unavailable' or 'balance'; or
 * null when it can. `paymentStatus` is that of an earlier payment of the same invoice, or null.
 */
export function getLightningBlocker({ invoice, amountSat, paymentStatus, lightningState, nowMs }) {
  if (paymentStatus === 'confirmed') return 'paid';
  if (paymentStatus === 'pending') return 'inFlight';
  if (invoice && nowMs >= invoice.expiresAtMs) return 'expired';
  if (lightningState.status === 'unavailable') return 'unavailable';
  return lightningState.canSendSat < (amountSat ?? 1) ? 'balance' : null;
}

/**
 * Chooses how `draft` is paid. Returns `{ layer, fallbackReason }`, where `fallbackReason` says
 * why a request that offers Lightning is paid on-chain against that preference.
 */
export function choosePaymentMethod({ request, preferredLayer, walletId }, lightningBlocker) {
  if (!hasLightningDestination(request)) {
    return { layer: 'onchain', fallbackReason: request.hasInvalidLightningPart ? 'invalid' : null };
  }
  // Offering the address of a request whose invoice is paid or in flight would pay it twice.
  const isSettling = lightningBlocker === 'paid' || lightningBlocker === 'inFlight';
  if (request.address === null || isSettling) return { layer: 'lightning', fallbackReason: null };
  if (preferredLayer === 'onchain' || walletId !== HOT_WALLET_ID) {
    return { layer: 'onchain', fallbackReason: null };
  }
  return { layer: lightningBlocker ? 'onchain' : 'lightning', fallbackReason: lightningBlocker };
}

/** The first step of the send flow that needs the user: 'recipient', 'amount' or 'review'. */
export function getFirstStep({ request }, nowMs) {
  if (request === null) return 'recipient';
  // Review explains an expired invoice before the user types an amount for it.
  const isExpired = request.invoice !== null && nowMs >= request.invoice.expiresAtMs;
  if (isExpired && request.address === null) return 'review';
  return getRequestedAmountMsat(request, 'lightning') === null ? 'amount' : 'review';
}

/** A live payment of `amountSat` to `address` from any of the on-chain `wallets`, or null. */
export function findEarlierPayment(wallets, { address, amountSat }) {
  if (address === null) return null;
  const isSamePayment = (activity) =>
    activity.direction === 'out' &&
    activity.address === address &&
    activity.amountSat === amountSat &&
    ['pending', 'confirmed'].includes(activity.status);
  const payments = wallets.map(({ store }) => store.getState().activities.find(isSamePayment));
  return payments.find(Boolean) ?? null;
}
