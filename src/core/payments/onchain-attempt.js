import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '../errors.js';

/**
 * The broadcast of one signed transaction. `status` is 'sending', then 'succeeded', 'failed'
 * (refused: no money has moved) or 'unconfirmed' (the server's answer was lost). Every retry sends
 * the same bytes, so the recipient cannot be paid twice.
 */
export function createOnchainAttempt({ labels }, { wallet, signed, note }) {
  const activityId = `tx:${signed.txid}`;
  const store = createStore(() => ({ status: 'idle', error: null, feeSat: signed.plan.feeSat }));
  let unsubscribe = null;
  let wasUnconfirmed = false;

  function canRetry() {
    const { status, error } = store.getState();
    return status === 'unconfirmed' || (status === 'failed' && !hasErrorCode(error, 'PLAN_STALE'));
  }

  /** Broadcasts, or retries after a failure. Any other call does nothing. Never rejects. */
  async function send() {
    if (store.getState().status !== 'idle' && !canRetry()) return;
    stop();
    store.setState({ status: 'sending', error: null });
    try {
      if (note) await labels.mergeLabels([[activityId, { note }]]);
      await wallet.broadcastSigned(signed);
      store.setState({ status: 'succeeded' });
    } catch (error) {
      // Once a server may have the transaction, a later refusal does not prove that it is gone.
      wasUnconfirmed ||= hasErrorCode(error, 'BROADCAST_UNCONFIRMED');
      store.setState({ status: wasUnconfirmed ? 'unconfirmed' : 'failed', error });
      if (wasUnconfirmed) unsubscribe = wallet.store.subscribe(updateOutcome);
    }
  }

  /** The wallet resends an unconfirmed broadcast by itself on every sync. */
  function updateOutcome({ activities }) {
    const activity = activities.find(({ id }) => id === activityId);
    const isAccepted = ['pending', 'confirmed'].includes(activity?.status);
    if (!isAccepted || activity.isBroadcastPending) return;
    stop();
    store.setState({ status: 'succeeded', error: null });
  }

  function stop() {
    unsubscribe?.();
    unsubscribe = null;
  }

  return {
    layer: 'onchain',
    walletId: wallet.id,
    activityId,
    amountSat: signed.plan.amountSat,
    plan: signed.plan,
    store,
    isPinRequired: () => false,
    canRetry,
    send,
    stop,
  };
}
