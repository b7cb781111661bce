/**
 * Whether a request for `amountSat` (null for any amount) can include a Lightning invoice.
 * `lightning` is the Lightning service's state. The result is 'available', 'starting', or the
 * reason for an on-chain-only request: 'offline', 'unavailable', 'channelOpening', 'noChannel',
 * 'noCapacity' or 'overCapacity'.
 */
export function getLightningAvailability({ lightning, isOffline, amountSat }) {
  const { status, inboundCapacitySat, channels } = lightning;
  if (isOffline) return 'offline';
  if (status === 'unavailable') return 'unavailable';
  // The capacity is cached while the node starts, so a wallet without any has nothing to wait for.
  if (amountSat !== null && amountSat > inboundCapacitySat) return 'overCapacity';
  if (inboundCapacitySat === 0) return getZeroCapacityReason(channels);
  return status === 'ready' ? 'available' : 'starting';
}

function getZeroCapacityReason(channels) {
  if (channels.some(({ state }) => state === 'open')) return 'noCapacity';
  return channels.some(({ state }) => state === 'opening') ? 'channelOpening' : 'noChannel';
}
