import { createStore } from 'zustand/vanilla';

const PAYMENT_SCHEME = /^(bitcoin|lightning|lnurlp):/i;

/** Keeps the newest payment link until the unlocked wallet consumes it. Other links are dropped. */
export function createLinkInbox() {
  const store = createStore(() => ({ pendingUrl: null }));
  return {
    store,
    receiveUrl(url) {
      if (PAYMENT_SCHEME.test(url)) store.setState({ pendingUrl: url });
    },
    consumeUrl() {
      const { pendingUrl } = store.getState();
      store.setState({ pendingUrl: null });
      return pendingUrl;
    },
  };
}
