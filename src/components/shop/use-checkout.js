import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { useNow } from '../../providers/use-now.js';
import { useOpenPayment } from '../send/use-open-payment.js';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

/** Follows the order of `checkout`, and hands each new order to Review while `isShown`. */
export function useCheckout(checkout, isShown) {
  const { shop, payments, lightning, onchainWallets } = useRuntime();
  const openPayment = useOpenPayment();
  const { order, error } = useStore(checkout.store);
  const walletsById = useStore(onchainWallets.store, (state) => state.walletsById);
  useNow(EXPIRY_CHECK_INTERVAL_MS);

  const subscribeToPayers = useCallback(
    (listener) => {
      const payers = [lightning, ...Object.values(walletsById)];
      const unsubscribes = payers.map(({ store }) => store.subscribe(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [lightning, walletsById],
  );
  const orderStatus = useSyncExternalStore(subscribeToPayers, () => order && shop.getStatus(order));

  function reviewOrder(reviewedOrder) {
    if (shop.getStatus(reviewedOrder) !== 'unpaid') return;
    openPayment({ text: reviewedOrder.paymentText, source: 'shop' });
  }

  function receiveMessage(message) {
    // A hidden page must not interrupt another screen. A second order, as from a double tap, would
    // be offered for payment once the one under review is paid.
    const acceptsOrders = isShown && payments.store.getState().draft === null;
    const newOrder = checkout.receiveMessage(message, { acceptsOrders });
    if (newOrder) reviewOrder(newOrder);
    return newOrder;
  }

  return { order, orderStatus, error, receiveMessage, reviewOrder };
}
