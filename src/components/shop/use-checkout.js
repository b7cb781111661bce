import { useNavigation } from 'expo-router';
import { useState } from 'react';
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
  const { lightning, hotWallet } = useRuntime();
  const openPayment = useOpenPayment();
  const [checkout] = useState(() => createCheckout({ storefront, network }));
  const { order, error } = useStore(checkout.store);
  const lightningActivities = useStore(lightning.store, (state) => state.activities);
  const onchainActivities = useStore(hotWallet.store, (state) => state.activities);
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const activities = [...lightningActivities, ...onchainActivities];

  function reviewOrder(reviewedOrder) {
    // While another screen is on top, a new order must not replace what the user is confirming.
    if (!navigation.isFocused()) return;
    if (getOrderStatus(reviewedOrder, { activities, nowMs: clock.now() }) !== 'unpaid') return;
    openPayment({ text: reviewedOrder.paymentText, source: 'shop' });
  }

  function receiveMessage(message) {
    const newOrder = checkout.receiveMessage(message);
    if (newOrder) reviewOrder(newOrder);
  }

  const orderStatus = order && getOrderStatus(order, { activities, nowMs });
  return { order, orderStatus, error, receiveMessage, reviewOrder };
}
