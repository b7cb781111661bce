import { createStore } from 'zustand/vanilla';
import { hasErrorCode, WalletError } from '../errors.js';
import { roundUpToSat } from '../payments/lightning-amounts.js';
import { parsePaymentRequest } from '../payments/payment-request.js';
import { parseStorefrontMessage } from './storefront-message.js';

const MAX_ORDER_COUNT = 200;
const STATUSES_BY_UPDATE = new Map([
  ['payment_detected', 'paid'],
  ['payment_confirmed', 'paid'],
  ['expired', 'expired'],
  ['refunded', 'refunded'],
]);

/**
 * Follows the checkout of one storefront visit. It never pays: it only turns a message into an
 * order for Review. An order is `{ paymentText, amountSat, paymentHash, address, expiresAtMs,
 * invoiceId, storefrontStatus }`.
 */
export function createCheckout({ storefront, network }) {
  const store = createStore(() => ({ order: null, error: null }));
  const ordersByKey = new Map();

  function addOrder(message) {
    const order = createOrder(message, network);
    const knownOrder = ordersByKey.get(getOrderKey(order));
    if (!knownOrder && ordersByKey.size >= MAX_ORDER_COUNT) {
      throw createOrderError(`exceeds ${MAX_ORDER_COUNT} orders in one visit`);
    }
    // A repeated order becomes the current one again, since it is the one that the page shows.
    setCurrentOrder(knownOrder ?? order);
    return knownOrder ? null : order;
  }

  function updateOrder({ event, invoiceId, status }) {
    const { order } = store.getState();
    const storefrontStatus = event === 'invoice_complete' ? 'paid' : STATUSES_BY_UPDATE.get(status);
    if (storefrontStatus && order?.invoiceId === invoiceId)
      setCurrentOrder({ ...order, storefrontStatus });
  }

  function setCurrentOrder(order) {
    ordersByKey.set(getOrderKey(order), order);
    store.setState({ order, error: null });
  }

  return {
    store,
    listOrders: () => [...ordersByKey.values()],

    /**
     * Takes `{ data, senderUrl }`. Returns the order when the message opens a new one, else null.
     * Without `acceptsOrders`, only updates of the current order are heard.
     */
    receiveMessage(rawMessage, { acceptsOrders = true } = {}) {
      try {
        const message = parseStorefrontMessage(storefront, rawMessage);
        if (message.event === 'payment_intent') return acceptsOrders ? addOrder(message) : null;
        updateOrder(message);
      } catch (error) {
        // Pages post many messages that are not meant for the wallet; those are not failures.
        const isForeign = hasErrorCode(error, 'SHOP_ORIGIN_UNTRUSTED', 'SHOP_MESSAGE_INVALID');
        if (!isForeign) store.setState({ order: null, error });
      }
      return null;
    },
  };
}

/**
 * Returns 'unpaid', 'sending', 'paid', 'expired' or 'refunded'. The wallet's own activities count
 * before the storefront's word, so an order that was paid on one layer is not offered on the other.
 */
export function getOrderStatus(order, { activities, nowMs }) {
  if (order.storefrontStatus === 'refunded') return 'refunded';
  const statuses = activities
    .filter((activity) => isPaymentOfOrder(activity, order))
    .map((activity) => activity.status);
  if (statuses.includes('confirmed') || order.storefrontStatus === 'paid') return 'paid';
  if (statuses.includes('pending')) return 'sending';
  const isPastExpiry = order.expiresAtMs !== null && nowMs >= order.expiresAtMs;
  return isPastExpiry || order.storefrontStatus === 'expired' ? 'expired' : 'unpaid';
}

/** Whether money has left for an order with this status. */
export function isPurchased(orderStatus) {
  return orderStatus === 'sending' || orderStatus === 'paid';
}

function getOrderKey({ paymentHash, address }) {
  return paymentHash ?? address;
}

function isPaymentOfOrder(activity, { paymentHash, address }) {
  if (activity.direction !== 'out') return false;
  if (activity.layer === 'lightning') return activity.txidOrHash === paymentHash;
  return address !== null && activity.address === address;
}

function createOrder({ paymentUri, paymentAddress, invoiceId }, network) {
  const paymentText = paymentUri ?? paymentAddress ?? '';
  const { address, amountSat: addressAmountSat, invoice } = parseRequest(paymentText, network);
  if (invoice === null && address === null) throw createOrderError('has no invoice or address');
  // The amount comes from what is signed or paid, never from the message's other fields.
  const amountSat = invoice?.amountMsat ? roundUpToSat(invoice.amountMsat) : addressAmountSat;
  if (!amountSat) throw createOrderError('has no amount');
  return {
    paymentText,
    amountSat,
    paymentHash: invoice?.paymentHash ?? null,
    address,
    expiresAtMs: invoice?.expiresAtMs ?? null,
    invoiceId,
    storefrontStatus: null,
  };
}

function parseRequest(paymentText, network) {
  try {
    return parsePaymentRequest(paymentText, network);
  } catch (error) {
    throw createOrderError(`has an unreadable payment request (${error.code})`);
  }
}

function createOrderError(reason) {
  return new WalletError('SHOP_ORDER_INVALID', `storefront order ${reason}`);
}
