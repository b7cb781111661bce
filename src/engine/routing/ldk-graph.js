import * as ldk from 'lightningdevkit';

import { getLdkNetwork, unwrapResult } from '../ldk-values.js';
import {
  decodePolicy,
  DIRECTIONS,
  getChannelId,
  getNodeId,
  getPolicy,
  NODE_ID_BYTES,
} from './channel-record.js';

const MAX_NODE_COUNT = 40_000;

const FIRST_RESERVATION_COUNT = 256;
const CHANNELS_PER_RESERVATION = 2048;
const RESERVATION_BYTES = 16 * 1024 * 1024;

/** LDK's `NetworkGraph`, filled from channel records without signatures. */
export function createLdkGraph(network) {
  // The graph logs every change, and the engine's logger would inspect each line.
  const logger = ldk.Logger.new_impl({ log() {} });
  const networkGraph = ldk.NetworkGraph.constructor_new(getLdkNetwork(network), logger);
  const chainHash = networkGraph.get_chain_hash();
  const features = ldk.ChannelFeatures.constructor_empty();
  const noLookup = ldk.Option_UtxoLookupZ.constructor_none();
  // The bindings keep every message given to the graph alive, so one of each kind is reused.
  const announcement = createAnnouncement(chainHash, features);
  const update = createUpdate(chainHash);
  const ldkNodeIds = new Map();
  const removedChannelIds = new Set();
  let addedChannelCount = 0;

  function getLdkNodeId(nodeId) {
    const key = getNodeKey(nodeId);
    if (!ldkNodeIds.has(key)) ldkNodeIds.set(key, createLdkNodeId(nodeId));
    return ldkNodeIds.get(key);
  }

  function announceChannel(channelId, nodeIds) {
    // LDK refuses the full announcement of a channel that it has removed.
    if (removedChannelIds.has(channelId)) {
      networkGraph.add_channel_from_partial_announcement(channelId, 0n, features, ...nodeIds);
      return;
    }
    announcement.set_short_channel_id(channelId);
    announcement.set_node_id_1(getLdkNodeId(nodeIds[0]));
    announcement.set_node_id_2(getLdkNodeId(nodeIds[1]));
    networkGraph.update_channel_from_unsigned_announcement(announcement, noLookup);
  }

  function setPolicy(channelId, policyBytes) {
    const policy = decodePolicy(policyBytes);
    if (policy.timestamp === 0) return;
    update.set_short_channel_id(channelId);
    update.set_timestamp(policy.timestamp);
    update.set_channel_flags(policy.channelFlags);
    update.set_cltv_expiry_delta(policy.cltvExpiryDelta);
    update.set_htlc_minimum_msat(policy.htlcMinimumMsat);
    update.set_htlc_maximum_msat(policy.htlcMaximumMsat);
    update.set_fee_base_msat(policy.feeBaseMsat);
    update.set_fee_proportional_millionths(policy.feeMillionths);
    networkGraph.update_channel_unsigned(update);
  }

  return {
    networkGraph,
    chainHash,
    setPolicy,
    /** A node id that is not a curve point fails every route search whose best path has it. */
    admitNode(nodeId) {
      const key = getNodeKey(nodeId);
      if (ldkNodeIds.has(key)) return true;
      if (ldkNodeIds.size >= MAX_NODE_COUNT) return false;
      const ldkNodeId = createLdkNodeId(nodeId);
      if (!ldkNodeId.as_pubkey().is_ok()) return false;
      ldkNodeIds.set(key, ldkNodeId);
      return true;
    },
    /** Both nodes of `record` must have passed `admitNode`, in this run or before it was stored. */
    addChannel(record) {
      if (++addedChannelCount % CHANNELS_PER_RESERVATION === FIRST_RESERVATION_COUNT) reserveHeap();
      const channelId = getChannelId(record);
      announceChannel(channelId, [getNodeId(record, 0), getNodeId(record, 1)]);
      for (const direction of DIRECTIONS) setPolicy(channelId, getPolicy(record, direction));
    },
    removeChannel(channelId) {
      removedChannelIds.add(channelId);
      networkGraph.channel_failed_permanent(channelId);
    },
  };
}

/**
 * LDK's allocator grows its memory by 64 KB at a time, and each growth can start a full garbage
 * collection. An argument that LDK copies, rejects and frees grows the memory in one step.
 */
export function reserveHeap() {
  ldk.NodeId.constructor_from_slice(new Uint8Array(RESERVATION_BYTES));
}

function getNodeKey(nodeId) {
  return String.fromCharCode.apply(null, nodeId);
}

function createLdkNodeId(nodeId) {
  return unwrapResult(ldk.NodeId.constructor_from_slice(nodeId), 'reading a node id');
}

/** Without a lookup on the chain, LDK asks only that the two funding keys differ. */
function createAnnouncement(chainHash, features) {
  const keys = [2, 3].map((byte) => createLdkNodeId(new Uint8Array(NODE_ID_BYTES).fill(byte)));
  const excessData = new Uint8Array();
  return ldk.UnsignedChannelAnnouncement.constructor_new(
    features,
    chainHash,
    0n,
    ...keys,
    ...keys,
    excessData,
  );
}

function createUpdate(chainHash) {
  const excessData = new Uint8Array();
  return ldk.UnsignedChannelUpdate.constructor_new(
    chainHash,
    0n,
    0,
    1,
    0,
    0,
    0n,
    0n,
    0,
    0,
    excessData,
  );
}
