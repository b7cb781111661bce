import { useNavigation } from 'expo-router';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { createCheckout, getOrderStatus } from '../../core/shop/checkout.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useNow } from '../../providers/use-now.js';
import { useOpenPayment } from '../send/use-open-payment.js';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

/** Turns the storefront's messages into an order, and hands each new order to Review. */
export function useCheckout() {
  const navigation = useNavigation();
  const { storefront, network, clock } = useServices();
  const { lightning, onchainWallets } = useRuntime();
  const openPayment = useOpenPayment();
  const [checkout] = useState(() => createCheckout({ storefront, network }));
  const { order, error } = useStore(checkout.store);
  const walletsById = useStore(onchainWallets.store, (state) => state.walletsById);
  const payers = useMemo(
    () => [lightning, ...Object.values(walletsById)],
    [lightning, walletsById],
  );
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);

  // Review can pay from Spending, Savings or any hardware wallet, so all of them are watched.
  const subscribeToPayers = useCallback(
    (listener) => {
      const unsubscribes = payers.map(({ store }) => store.subscribe(listener));
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
    [payers],
  );

  function getStatus(checkedOrder, timeMs) {
    const activities = payers.flatMap(({ store }) => store.getState().activities);
    return getOrderStatus(checkedOrder, { activities, nowMs: timeMs });
  }

  function reviewOrder(reviewedOrder) {
    // While another screen is on top, a new order must not replace what the user is confirming.
    if (!navigation.isFocused() || getStatus(reviewedOrder, clock.now()) !== 'unpaid') return;
    openPayment({ text: reviewedOrder.paymentText, source: 'shop' });
  }

  function receiveMessage(message) {
    const newOrder = checkout.receiveMessage(message);
    if (newOrder) reviewOrder(newOrder);
  }

  const orderStatus = useSyncExternalStore(
    subscribeToPayers,
    () => order && getStatus(order, nowMs),
  );
  return { order, orderStatus, error, receiveMessage, reviewOrder };
}
