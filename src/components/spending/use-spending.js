import { useStore } from 'zustand';

import { abbreviateId } from '../../lib/format.js';
import { useRuntime, useServices } from '../../providers/application.js';

export function useSpending(selector) {
  return useStore(useRuntime().lightning.store, selector);
}

/** The channel with this id, or undefined once it has closed. */
export function useChannel(channelId) {
  return useSpending(({ channels }) => channels.find(({ id }) => id === channelId));
}

/** Returns `getPeerName(nodeId)`: the name of a bundled peer, or else the abbreviated id. */
export function usePeerNames() {
  const { lightningPeers } = useServices();
  return (nodeId) =>
    lightningPeers.find((peer) => peer.nodeId === nodeId)?.name ?? abbreviateId(nodeId);
}
