const NO_REQUEST = { isApproved: false, requestedAtMs: null, errorCode: null };

/**
 * The peers that may hold a channel which they opened themselves, and which the chain does not show
 * while it is open: the `peers` of the recovery, those of its `channels`, and `bundledPeers`. Each is
 * `{ nodeId, host, port, isApproved, requestedAtMs, errorCode }`, and `host` can be null.
 */
export function listKnownPeers({ peers, channels, bundledPeers }) {
  // Connecting for one channel also closes every other channel with its peer.
  const channelPeers = channels
    .filter(({ peer }) => peer)
    .map(({ peer, requestedAtMs }) => ({
      ...(bundledPeers.find(({ nodeId }) => nodeId === peer.nodeId) ?? peer),
      ...NO_REQUEST,
      ...(requestedAtMs !== null && { isApproved: true, requestedAtMs }),
    }));
  const candidates = [
    ...peers,
    ...channelPeers,
    ...bundledPeers.map((peer) => ({ ...peer, ...NO_REQUEST })),
  ];
  const isFirst = ({ nodeId }, index) =>
    candidates.findIndex((candidate) => candidate.nodeId === nodeId) === index;
  // Such a peer is contacted for its open channel, which has a row of its own.
  const hasOpenChannel = ({ nodeId }) =>
    channels.some(({ peer, stage }) => stage === 'open' && peer?.nodeId === nodeId);
  return candidates.filter(isFirst).filter((peer) => !hasOpenChannel(peer));
}
