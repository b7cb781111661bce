/** The address of each peer, and whether the user lets it open channels. */
export function createPeerDirectory(storage) {
  const table = storage.openTable('peer');
  const isApproved = (nodeId) => table.get(nodeId)?.isApproved ?? false;

  return {
    list: table.list,
    isApproved,
    getAddress(nodeId) {
      const peer = table.get(nodeId);
      return peer && { nodeId, host: peer.host, port: peer.port };
    },
    saveAddress(peer) {
      table.set(peer.nodeId, { ...peer, isApproved: isApproved(peer.nodeId) });
    },
    approvePeer({ peer }) {
      table.set(peer.nodeId, { ...peer, isApproved: true });
    },
    /** The address stays: the peer's channels still need it. */
    removePeer({ nodeId }) {
      if (isApproved(nodeId)) table.update(nodeId, { isApproved: false });
    },
  };
}
