import { decodeTransaction, formatOutpoint } from './transaction-codec.js';

// A transaction record is what the wallet stores about one transaction:
//   txid, inputs ['txid:vout'], outputs [{ script, valueSat }], vsize, isReplaceable
//   presence        'confirmed' | 'mempool'   a server has it
//                   'unsent'     signed here; no server is known to have it
//                   'reserved'   a signed funding transaction that must not be broadcast yet
//                   'refused'    its first broadcast was refused; it has no activity
//                   'missing'    a server had it or refused a resend, and does not have it now
//   height          null unless confirmed
//   watchScript     a script of the wallet that it pays or spends
//   createdAt       its block's time, or when it was first seen unconfirmed
//   sequenceNumber  the order in which the records were created
//   revision        the order in which they were last seen; the later of two conflicts wins
//   local           null, or { kind, estimatedVsize } for a transaction signed here
// Records are immutable: a change is a new object.

export const REPLACEABLE_SEQUENCE = 0xfffffffd;
export const NON_REPLACEABLE_SEQUENCE = 0xfffffffe;

const COINBASE_OUTPOINT = `${'0'.repeat(64)}:${0xffffffff}`;

/** `hex` must be known to hash to `txid`. */
export function createTransactionRecord({
  txid,
  hex,
  presence,
  height = null,
  watchScript,
  timeMs,
  revision,
  local = null,
}) {
  const { inputs, outputs, vsize } = decodeTransaction(hex);
  return {
    txid,
    inputs: inputs.map(formatOutpoint),
    outputs,
    vsize,
    isReplaceable: inputs.some((input) => input.sequence <= REPLACEABLE_SEQUENCE),
    presence,
    height,
    watchScript,
    createdAt: new Date(timeMs).toISOString(),
    sequenceNumber: revision,
    revision,
    local,
  };
}

export const getPresence = (height) => (height === null ? 'mempool' : 'confirmed');

export const isOnServer = ({ presence }) => presence === 'confirmed' || presence === 'mempool';

export const isCoinbase = (record) => record.inputs[0] === COINBASE_OUTPOINT;

export const isDataScript = (script) => script.startsWith('6a');

/**
 * Returns the record after a server has reported `status`: `{ height }`, or null for an unknown
 * transaction. The result is `record` itself when the report changes nothing.
 */
export function applyServerStatus(record, status, getNextRevision) {
  if (status === null) {
    if (!isOnServer(record)) return record;
    // A payment signed here stays valid when a mempool evicts it, so it is sent again.
    return { ...record, presence: record.local ? 'unsent' : 'missing', height: null };
  }
  const presence = getPresence(status.height);
  if (presence === record.presence && status.height === record.height) return record;
  return { ...record, presence, height: status.height, revision: getNextRevision() };
}
