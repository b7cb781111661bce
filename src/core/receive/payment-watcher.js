export const ADDRESS_POLL_INTERVAL_MS = 5000;

// A confirmed transaction carries its block's time, which can lag behind the phone's clock.
const BLOCK_TIME_TOLERANCE_MS = 10 * 60_000;

/**
 * Calls `onPayment(activity)` when one of the watched invoices or addresses is paid. Payments to
 * other requests are ignored, so that an unrelated one is never taken for the one being awaited.
 */
export function createPaymentWatcher({ services, chain, lightning, onPayment }) {
  const startedAtMs = services.clock.now();
  const paymentHashes = new Set();
  const addresses = new Set();
  const unsubscribesByWallet = new Map();
  let latestRequest = null;
  let isPolling = false;

  const pollTimer = setInterval(pollAddress, ADDRESS_POLL_INTERVAL_MS);
  const unsubscribeFromLightning = lightning.store.subscribe(checkActivities);

  function isAwaitedPayment({ layer, direction, txidOrHash, address, status, createdAt }) {
    if (direction !== 'in') return false;
    if (layer === 'lightning') return status === 'confirmed' && paymentHashes.has(txidOrHash);
    if (!addresses.has(address)) return false;
    // A cached address can turn out to have been paid long ago. That payment is not a new one.
    const isRecent = Date.parse(createdAt) >= startedAtMs - BLOCK_TIME_TOLERANCE_MS;
    return status === 'pending' || (status === 'confirmed' && isRecent);
  }

  /** Reads the stores, because an event can be lost when the Lightning engine restarts. */
  function checkActivities({ activities }, previousState) {
    if (activities === previousState.activities) return;
    const payment = activities.find(isAwaitedPayment);
    if (!payment) return;
    paymentHashes.delete(payment.txidOrHash);
    addresses.delete(payment.address);
    onPayment(payment);
  }

  /** One request for one script, so that a payment shows long before the next routine sync. */
  async function pollAddress() {
    const isActive = services.appState.getState() === 'active';
    if (!latestRequest || isPolling || !isActive || chain.store.getState().status !== 'online') {
      return;
    }
    const { wallet, address, script } = latestRequest;
    if (!addresses.has(address)) return;
    isPolling = true;
    // A failed request marks the connection offline, which the screen shows.
    const [status] = await chain.client.getScriptStatuses([script]).catch(() => [null]);
    if (status !== null) await wallet.sync();
    isPolling = false;
  }

  function watchAddress(wallet, { address, script }) {
    addresses.add(address);
    latestRequest = { wallet, address, script };
    if (unsubscribesByWallet.has(wallet)) return;
    unsubscribesByWallet.set(wallet, wallet.store.subscribe(checkActivities));
  }

  function stop() {
    clearInterval(pollTimer);
    unsubscribeFromLightning();
    for (const unsubscribe of unsubscribesByWallet.values()) unsubscribe();
  }

  return { watchAddress, watchInvoice: (paymentHash) => paymentHashes.add(paymentHash), stop };
}
