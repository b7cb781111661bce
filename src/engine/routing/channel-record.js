// A public channel is 142 big-endian bytes, in memory and in storage:
//   0  short channel id (8)
//   8  node id 1 and node id 2 (33 each)
//  74  the time of the last announcement from a peer, in seconds (4)
//  78  the policy of each direction (32 each), all zero until one is known
// A policy is a BOLT 7 `channel_update` from its timestamp to its `htlc_maximum_msat`.

export const NODE_ID_BYTES = 33;
export const POLICY_BYTES = 32;
export const DIRECTIONS = [0, 1];

const NODE_IDS_OFFSET = 8;
const FETCH_TIME_OFFSET = NODE_IDS_OFFSET + 2 * NODE_ID_BYTES;
const POLICIES_OFFSET = FETCH_TIME_OFFSET + 4;
const CHANNEL_FLAGS_OFFSET = 5;

export const RECORD_BYTES = POLICIES_OFFSET + 2 * POLICY_BYTES;

export function createRecord(channelId, nodeIds) {
  const record = new Uint8Array(RECORD_BYTES);
  createView(record).setBigUint64(0, channelId);
  nodeIds.forEach((nodeId, index) => record.set(nodeId, NODE_IDS_OFFSET + index * NODE_ID_BYTES));
  return record;
}

export function getChannelId(record) {
  return createView(record).getBigUint64(0);
}

/** The node that forwards in `direction`. */
export function getNodeId(record, direction) {
  const offset = NODE_IDS_OFFSET + direction * NODE_ID_BYTES;
  return record.subarray(offset, offset + NODE_ID_BYTES);
}

/** Whether the channel joins the two nodes, in either order. */
export function joinsNodes(record, [first, second]) {
  const isSource = (nodeId, direction) =>
    getNodeId(record, direction).every((byte, index) => byte === nodeId[index]);
  return DIRECTIONS.some(
    (direction) => isSource(first, direction) && isSource(second, 1 - direction),
  );
}

export function getFetchSeconds(record) {
  return createView(record).getUint32(FETCH_TIME_OFFSET);
}

export function setFetchSeconds(record, seconds) {
  createView(record).setUint32(FETCH_TIME_OFFSET, seconds);
}

/** The policy's bytes inside `record`: writing to them changes the record. */
export function getPolicy(record, direction) {
  const offset = POLICIES_OFFSET + direction * POLICY_BYTES;
  return record.subarray(offset, offset + POLICY_BYTES);
}

export function getPolicyDirection(policy) {
  return policy[CHANNEL_FLAGS_OFFSET] & 1;
}

export function getPolicySeconds(policy) {
  return createView(policy).getUint32(0);
}

export function decodePolicy(policy) {
  const view = createView(policy);
  return {
    timestamp: view.getUint32(0),
    channelFlags: view.getUint8(CHANNEL_FLAGS_OFFSET),
    cltvExpiryDelta: view.getUint16(6),
    htlcMinimumMsat: view.getBigUint64(8),
    feeBaseMsat: view.getUint32(16),
    feeMillionths: view.getUint32(20),
    htlcMaximumMsat: view.getBigUint64(24),
  };
}

/** LDK routes over a channel only when it has the policies of both directions. */
export function isComplete(record) {
  return DIRECTIONS.every((direction) => getPolicySeconds(getPolicy(record, direction)) > 0);
}

export function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
