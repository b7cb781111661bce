import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '../errors.js';

/**
 * The broadcast of one signed transaction. `status` is 'sending', then 'succeeded', 'failed'
 * (refused: no money has moved) or 'unconfirmed' (it may reach the network yet). Every retry sends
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

  function findLiveActivity() {
    const activity = wallet.store.getState().activities.find(({ id }) => id === activityId);
    return ['pending', 'confirmed'].includes(activity?.status) ? activity : null;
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
      wasUnconfirmed ||=
        hasErrorCode(error, 'BROADCAST_UNCONFIRMED') || findLiveActivity() !== null;
      store.setState({ status: wasUnconfirmed ? 'unconfirmed' : 'failed', error });
      if (wasUnconfirmed) unsubscribe = wallet.store.subscribe(updateOutcome);
    }
  }

  /** The wallet resends an unconfirmed broadcast by itself on every sync. */
  function updateOutcome() {
    const activity = findLiveActivity();
    if (activity === null || activity.isBroadcastPending) return;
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
