import { hasErrorCode, WalletError } from '../../errors.js';
import { readPayment } from './payment-rows.js';
import { isRoutingLoading } from './protocol.js';

const REESTABLISH_TIMEOUT_MS = 5000;
// A payment must not start long after the user has stopped watching.
const ROUTING_TIMEOUT_MS = 3 * 60_000;

/** Returns the node's `pay`: it refuses a second payment, and waits for what the first one needs. */
export function createPaymentFlow({ database, clock, waitForRun }) {
  const startingHashes = new Set();

  async function checkUnpaid(paymentHash) {
    const payment = await readPayment(database, paymentHash);
    if (payment?.status === 'pending') throw createInProgressError();
    if (payment?.status === 'succeeded') {
      const code = payment.direction === 'out' ? 'INVOICE_ALREADY_PAID' : 'PAYMENT_TO_SELF';
      throw new WalletError(code, `payment ${paymentHash} has already succeeded`);
    }
  }

  async function startWhenConnected(run, parameters) {
    if (!run.chainSync.isSynced()) await run.waitUntilSynced();
    try {
      return await run.session.call('startPayment', parameters);
    } catch (error) {
      if (!hasErrorCode(error, 'PEER_OFFLINE')) throw error;
    }
    await run.connections.connectPeers();
    await run.waitForSnapshot(areChannelsReestablished, REESTABLISH_TIMEOUT_MS);
    return run.session.call('startPayment', parameters);
  }

  async function startWhenRouted(run, parameters) {
    const deadlineMs = clock.getMonotonicMs() + ROUTING_TIMEOUT_MS;
    for (;;) {
      const { routing: earlierRouting } = run.getSnapshot();
      try {
        return await startWhenConnected(run, parameters);
      } catch (error) {
        const { routing } = run.getSnapshot();
        const isFinal = routing.status === earlierRouting.status && !isRoutingLoading(routing);
        if (!hasErrorCode(error, 'NO_ROUTE') || isFinal) throw error;
      }
      const hasProgressed = ({ routing }) =>
        routing.status !== earlierRouting.status || routing.progress !== earlierRouting.progress;
      const timeoutMs = deadlineMs - clock.getMonotonicMs();
      if (timeoutMs <= 0 || !(await run.waitForSnapshot(hasProgressed, timeoutMs))) {
        throw new WalletError('ROUTING_NOT_READY', 'the routing data is still loading');
      }
    }
  }

  return async function pay({ invoice, amountMsat, maxFeeMsat }) {
    const run = await waitForRun();
    const paymentHash = await run.session.call('getPaymentHash', { invoice });
    // The row is read under this lock, which is held until the pending row is committed.
    if (startingHashes.has(paymentHash)) throw createInProgressError();
    startingHashes.add(paymentHash);
    try {
      await checkUnpaid(paymentHash);
      return await startWhenRouted(run, { invoice, amountMsat, maxFeeMsat });
    } finally {
      startingHashes.delete(paymentHash);
    }
  };
}

function areChannelsReestablished({ channels, peers }) {
  const isConnected = (nodeId) => peers.some((peer) => peer.nodeId === nodeId && peer.isConnected);
  return channels.every(
    ({ state, peerNodeId, isPeerConnected }) =>
      state !== 'open' || isPeerConnected || !isConnected(peerNodeId),
  );
}

function createInProgressError() {
  return new WalletError('PAYMENT_IN_PROGRESS', 'a payment with this hash is in flight');
}
