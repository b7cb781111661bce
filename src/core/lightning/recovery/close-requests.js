import { hasErrorCode, WalletError } from '../../errors.js';
import { updateChannels, updatePeers } from './recovery-state.js';

const RETRY_DELAY_MS = 10 * 60_000;

/** Asks the peers that the user approved to publish their commitment transactions. */
export function createCloseRequests({ services, node, update, getLostChannels, getPeers }) {
  const { clock, lightningPeers } = services;
  let lastAttemptAtMs = null;

  /** Tries the recorded address of `peer`, then the bundled one, which can be newer. */
  async function requestClose(peer, channelId) {
    const bundledPeer = lightningPeers.find(({ nodeId }) => nodeId === peer?.nodeId);
    const isSameAddress = bundledPeer?.host === peer?.host && bundledPeer?.port === peer?.port;
    const addresses = (isSameAddress ? [peer] : [peer, bundledPeer]).filter((entry) => entry?.host);
    let lastError = new WalletError('RECOVERY_ADDRESS_UNKNOWN', 'the peer has no known address');
    for (const { nodeId, host, port } of addresses) {
      try {
        await node.requestChannelClose({ peer: { nodeId, host, port }, channelId });
        await update((recovery) => ({ ...recovery, peerContactAtMs: clock.now() }));
        return { requestedAtMs: clock.now(), errorCode: null };
      } catch (error) {
        if (!hasErrorCode(error, 'PEER_UNREACHABLE')) throw error;
        lastError = error;
      }
    }
    return { errorCode: lastError.code };
  }

  async function sendDueRequests() {
    const channels = getLostChannels().filter(
      ({ isApproved, stage }) => isApproved && stage === 'open',
    );
    const peers = getPeers().filter((peer) => peer.isApproved && peer.requestedAtMs === null);
    if (channels.length === 0 && peers.length === 0) return;
    if (lastAttemptAtMs !== null && clock.getMonotonicMs() - lastAttemptAtMs < RETRY_DELAY_MS) {
      return;
    }

    for (const { id, peer } of channels) {
      const outcome = await requestClose(peer, id);
      await update((recovery) => updateChannels(recovery, (entry) => entry.id === id, outcome));
    }
    for (const peer of peers) {
      const outcome = await requestClose(peer, null);
      await update((recovery) =>
        updatePeers(recovery, (entry) => entry.nodeId === peer.nodeId, outcome),
      );
    }
    lastAttemptAtMs = clock.getMonotonicMs();
  }

  return {
    sendDueRequests,
    clearRetryDelay() {
      lastAttemptAtMs = null;
    },
  };
}
