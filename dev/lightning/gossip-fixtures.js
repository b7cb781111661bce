import { secp256k1 } from '@noble/curves/secp256k1.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

// A channel here is { channelId, nodeIds (hex, ascending), timestamp, feeBaseMsat, ... }, with one
// policy for both directions. Its messages carry zeros as signatures.

export const REGTEST_CHAIN_HASH = hexToBytes(
  '06226e46111a0b59caaf126043eb5bbf28c34f3a5e332a1fc7b2b73cf188910f',
);

const SIGNATURE_BYTES = 64;
const FIRST_HEIGHT = 600_000n;
const CHANNELS_PER_NODE = 4;

export function createChannel({ channelId, nodeIds, ...policy }) {
  return {
    channelId,
    nodeIds: [...nodeIds].sort(),
    timestamp: Math.floor(Date.now() / 1000),
    cltvExpiryDelta: 80,
    htlcMinimumMsat: 1n,
    htlcMaximumMsat: 400_000_000n,
    feeBaseMsat: 1000,
    feeMillionths: 0,
    ...policy,
  };
}

/** The public keys of the private keys 1 to `count`. */
export function generateNodeIds(count) {
  const { BASE } = secp256k1.Point;
  const points = [BASE];
  while (points.length < count) points.push(points.at(-1).add(BASE));
  return points.map((point) => point.toHex(true));
}

/** A connected network with a few large hubs, as the real one has. It is the same on each call. */
export function generateChannels(count) {
  const nodeIds = generateNodeIds(Math.ceil(count / CHANNELS_PER_NODE) + 1);
  return Array.from({ length: count }, (_, index) => {
    const nodeIndex = Math.floor(index / CHANNELS_PER_NODE) + 1;
    const hubIndex = Math.floor(nodeIndex * (((index * 7919) % 1000) / 1000) ** 4);
    const height = FIRST_HEIGHT + BigInt(index);
    return createChannel({
      channelId: (height << 40n) | (BigInt((index * 31) % 3000) << 16n),
      nodeIds: [nodeIds[nodeIndex], nodeIds[hubIndex]],
      feeMillionths: index % 500,
    });
  });
}

/** The payload of a BOLT 7 `channel_announcement`. The node ids double as funding keys. */
export function encodeAnnouncement({ channelId, nodeIds }) {
  const keys = nodeIds.map(hexToBytes);
  return concatBytes(
    new Uint8Array(4 * SIGNATURE_BYTES),
    encodeInteger(0, 2),
    REGTEST_CHAIN_HASH,
    encodeInteger(channelId, 8),
    ...keys,
    ...keys,
  );
}

/** The payload of a BOLT 7 `channel_update`. */
export function encodeUpdate(channel, direction) {
  return concatBytes(
    new Uint8Array(SIGNATURE_BYTES),
    REGTEST_CHAIN_HASH,
    encodeInteger(channel.channelId, 8),
    encodeInteger(channel.timestamp, 4),
    Uint8Array.of(1, direction),
    encodeInteger(channel.cltvExpiryDelta, 2),
    encodeInteger(channel.htlcMinimumMsat, 8),
    encodeInteger(channel.feeBaseMsat, 4),
    encodeInteger(channel.feeMillionths, 4),
    encodeInteger(channel.htlcMaximumMsat, 8),
  );
}

/** The payload of a BOLT 7 `reply_channel_range`, whose `channelIds` ascend. */
export function encodeIdList({ channelIds, firstHeight, heightCount, isComplete }) {
  return concatBytes(
    REGTEST_CHAIN_HASH,
    encodeInteger(firstHeight, 4),
    encodeInteger(heightCount, 4),
    encodeInteger(Number(isComplete), 1),
    encodeInteger(1 + 8 * channelIds.length, 2),
    encodeInteger(0, 1),
    ...channelIds.map((channelId) => encodeInteger(channelId, 8)),
  );
}

function encodeInteger(value, byteCount) {
  return hexToBytes(value.toString(16).padStart(2 * byteCount, '0'));
}
