import { equalBytes } from '@noble/curves/utils.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { createView, NODE_ID_BYTES, POLICY_BYTES } from './channel-record.js';

// Both readers take the payload of a BOLT 7 message, of at most 65,533 bytes. They return null
// for one that is malformed, of another chain or of no use for routing.

const SIGNATURE_BYTES = 64;
const CHAIN_HASH_BYTES = 32;
const CHANNEL_ID_BYTES = 8;
const FEATURES_OFFSET = 4 * SIGNATURE_BYTES + 2;
/** BOLT 9: even bits are required, and no channel feature is defined. */
const REQUIRED_FEATURE_MASK = 0b0101_0101;

/** Reads a `channel_announcement` into { channelId, nodeIds }. */
export function readAnnouncement(payload, chainHash) {
  if (payload.length < FEATURES_OFFSET) return null;
  const featuresEnd = FEATURES_OFFSET + createView(payload).getUint16(FEATURES_OFFSET - 2);
  const features = payload.subarray(FEATURES_OFFSET, featuresEnd);
  if (features.some((byte) => byte & REQUIRED_FEATURE_MASK)) return null;
  const channel = readChannel(payload.subarray(featuresEnd), chainHash, 2 * NODE_ID_BYTES);
  if (!channel) return null;
  const nodeIds = [channel.body.subarray(0, NODE_ID_BYTES), channel.body.subarray(NODE_ID_BYTES)];
  // The order of the ids decides which policy belongs to which node.
  const isAscending = bytesToHex(nodeIds[0]) < bytesToHex(nodeIds[1]);
  return isAscending ? { channelId: channel.channelId, nodeIds } : null;
}

/** Reads a `channel_update` into { channelId, policy }. */
export function readUpdate(payload, chainHash) {
  const channel = readChannel(payload.subarray(SIGNATURE_BYTES), chainHash, POLICY_BYTES);
  return channel && { channelId: channel.channelId, policy: channel.body };
}

function readChannel(bytes, chainHash, bodyLength) {
  const bodyOffset = CHAIN_HASH_BYTES + CHANNEL_ID_BYTES;
  if (bytes.length < bodyOffset + bodyLength) return null;
  if (!equalBytes(bytes.subarray(0, CHAIN_HASH_BYTES), chainHash)) return null;
  return {
    channelId: createView(bytes).getBigUint64(CHAIN_HASH_BYTES),
    body: bytes.subarray(bodyOffset, bodyOffset + bodyLength),
  };
}
