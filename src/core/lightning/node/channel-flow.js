import { createSerialQueue } from '../../scheduling.js';

const PEER_ANSWER_TIMEOUT_MS = 60_000;
// Enough for channel_reestablish, or for the last round trip of a payment that has just ended.
const IDLE_TIMEOUT_MS = 3000;
const CLOSE_ALL_ATTEMPT_COUNT = 3;

/** The node's channel methods: each connects to the peer first, then drives the engine. */
export function createChannelFlow({ waitForRun }) {
  // One at a time, so that two openings do not both top up the anchor reserve.
  const enqueueOpening = createSerialQueue();
  let nextOpenId = 0;

  async function connectPeer(run, peer) {
    await run.waitUntilSynced();
    await run.connections.connect(peer);
  }

  /** Only the engine knows whether the funding was released, so it decides on a timeout too. */
  async function callPeer(run, method, parameters) {
    const abortOpening = () =>
      run.session.notify('abortChannelOpen', { openId: parameters.openId });
    const timer = setTimeout(abortOpening, PEER_ANSWER_TIMEOUT_MS);
    try {
      return await run.session.call(method, parameters);
    } finally {
      clearTimeout(timer);
    }
  }

  async function openChannel({ peer, amountSat, createFundingTransaction }) {
    const run = await waitForRun();
    await run.session.call('checkChannelOpen', { peer, amountSat });
    await connectPeer(run, peer);
    const openId = nextOpenId++;
    try {
      const request = await callPeer(run, 'negotiateChannel', { openId, peer, amountSat });
      const transactionHex = await createFundingTransaction(request);
      const channelId = await callPeer(run, 'fundChannel', { openId, transactionHex });
      await run.chainSync.waitForBroadcasts();
      return run.getSnapshot().channels.find(({ id }) => id === channelId);
    } catch (error) {
      run.session.notify('abortChannelOpen', { openId });
      throw error;
    }
  }

  /**
   * Electrum drops the connection at the first `error`, and at LDK's answer for an unknown channel,
   * before it reads the rest. One request for all channels on a new connection reaches it.
   */
  function requestCloseAllOnDrop(run, peer, attemptCount) {
    if (attemptCount === 0) return;
    run.connections.setDropListener(peer.nodeId, async () => {
      if (!run.chainSync.isSynced() || !(await run.connections.tryConnect(peer))) return;
      requestCloseAllOnDrop(run, peer, attemptCount - 1);
      run.session.notify('sendCloseAllRequest', { nodeId: peer.nodeId });
    });
  }

  return {
    openChannel: (parameters) => enqueueOpening(() => openChannel(parameters)),
    async closeChannel({ channelId, isForced, maxFeeSat }) {
      const run = await waitForRun();
      const findChannel = ({ channels }) => channels.find(({ id }) => id === channelId);
      const channel = findChannel(run.getSnapshot());
      if (channel?.peer && !isForced) {
        await run.waitUntilSynced();
        if (await run.connections.tryConnect(channel.peer)) {
          await run.waitForSnapshot((snapshot) => isIdle(findChannel(snapshot)), IDLE_TIMEOUT_MS);
        }
      }
      await run.session.call('closeChannel', { channelId, isForced, maxFeeSat });
      await run.chainSync.waitForBroadcasts();
    },
    async requestChannelClose({ peer, channelId = null }) {
      const run = await waitForRun();
      await run.session.call('checkCloseRequest', { peer, channelId });
      await connectPeer(run, peer);
      requestCloseAllOnDrop(run, peer, CLOSE_ALL_ATTEMPT_COUNT);
      // Without an id, LDK answers the peer's channel_reestablish with the same request.
      if (channelId === null) return;
      await run.session.call('sendCloseRequest', { nodeId: peer.nodeId, channelId });
    },
  };
}

function isIdle({ isPeerConnected, nextHtlcExpiryHeight }) {
  return isPeerConnected && nextHtlcExpiryHeight === null;
}
