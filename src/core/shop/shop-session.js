import { createStore } from 'zustand/vanilla';
import { createCheckout, getOrderStatus, isPurchased } from './checkout.js';

/**
 * Decides how long the storefront's page lives. The private WebView is the only copy of an order
 * and of what it delivers, so a visit that has an order outlasts its screen and the lock.
 *
 * `visit` is `{ id, page, checkout }` or null. `requestedPage` is the page that waits for the
 * user's consent to replace a visit with a purchase.
 */
export function createShopSession({ services, lightning, onchainWallets }) {
  const { storefront, network, clock } = services;
  const store = createStore(() => ({ visit: null, isVisible: false, requestedPage: null }));
  let visitCount = 0;

  /** Review can pay from Spending, Savings or any hardware wallet. */
  function getStatus(order) {
    const payers = [lightning, ...onchainWallets.listWallets()];
    const activities = payers.flatMap((payer) => payer.store.getState().activities);
    return getOrderStatus(order, { activities, nowMs: clock.now() });
  }

  function listOrders() {
    return store.getState().visit?.checkout.listOrders() ?? [];
  }

  function startVisit(page) {
    visitCount += 1;
    const checkout = createCheckout({ storefront, network });
    store.setState({ visit: { id: visitCount, page, checkout }, requestedPage: null });
  }

  return {
    store,
    getStatus,
    setVisible: (isVisible) => store.setState({ isVisible }),
    replaceVisit: () => startVisit(store.getState().requestedPage),
    keepVisit: () => store.setState({ requestedPage: null }),

    /** Opens the storefront at `page`. Without `page`, the kept visit continues. */
    enter(page = null) {
      if (page === null && store.getState().visit !== null) return;
      if (listOrders().map(getStatus).some(isPurchased)) store.setState({ requestedPage: page });
      else startVisit(page);
    },

    leave() {
      const visit = listOrders().length > 0 ? store.getState().visit : null;
      store.setState({ visit, requestedPage: null });
    },
  };
}
