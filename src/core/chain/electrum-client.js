import * as v from 'valibot';

import { createEmitter } from '../emitter.js';
import { WalletError } from '../errors.js';
import { createYielder } from '../scheduling.js';
import { parseBlockHeader } from './block-header.js';
import { createBroadcastRejectedError, isAlreadyKnownMessage } from './broadcast-rejection.js';
import { DEFAULT_ELECTRUM_LIMITS } from './electrum-rpc.js';
import {
  createServerError,
  getElectrumScriptHash,
  openElectrumSession,
} from './electrum-session.js';
import { buildFeeEstimate, FEE_TARGETS } from './fee-estimate.js';
import {
  catchHistoryTooLarge,
  createHistoryTooLargeError,
  MAX_HISTORY_LENGTH,
  UNREADABLE_STATUS,
} from './history-limit.js';
import {
  createBlockNotFoundError,
  createInvalidResponseError,
  createTransactionNotFoundError,
  getSortHeight,
  hashSchema,
  headerSchema,
  hexSchema,
  merkleProofSchema,
  parseResponse,
  sortHistory,
  uint32Schema,
  verifyTransactionHex,
} from './responses.js';
import { getTransactionId, hasInput } from './transaction-bytes.js';
import { createTransactionCache } from './transaction-cache.js';

const SAT_VB_PER_BTC_KVB = 100_000;
/** The time of a block this deep is cached. A reorganization could replace a newer block. */
const SETTLED_BLOCK_DEPTH = 6;
const INTERNAL_ERROR_CODE = -32603;
const MISSING_TRANSACTION_PATTERN = /no such mempool|missing transaction|not found/i;
const URGENT = { isUrgent: true };

const tipSchema = v.object({ height: uint32Schema, hex: headerSchema });
// An unconfirmed transaction has height 0, or -1 when it has an unconfirmed parent.
const historySchema = v.array(
  v.object({ tx_hash: hashSchema, height: v.union([v.literal(-1), uint32Schema]) }),
);

/**
 * The ChainClient for an Electrum server over TLS. It connects on the first call, and again on the
 * first call after a disconnection. Listeners get `{ type: 'change' }` or `{ type: 'disconnect' }`.
 */
export function createElectrumClient({ limits, ...socketOptions }) {
  const emitter = createEmitter();
  const transactionCache = createTransactionCache();
  const scriptHashesByScript = new Map();
  const blockTimesByHeight = new Map();
  const closedError = new WalletError('SERVER_UNREACHABLE', 'the Electrum client is closed');
  let session = null;
  let isClosed = false;
  let tipHeight = 0;

  function getSession() {
    if (isClosed) throw closedError;
    session ??= openElectrumSession({
      ...socketOptions,
      limits: { ...DEFAULT_ELECTRUM_LIMITS, ...limits },
      onNotification: () => emitter.emit({ type: 'change' }),
      onClose() {
        session = null;
        if (!isClosed) emitter.emit({ type: 'disconnect' });
      },
    });
    return session;
  }

  // The subscription is repeated at every poll, which also proves that the socket is alive.
  async function getTip() {
    const { height, hex } = await getSession().call(
      'blockchain.headers.subscribe',
      [],
      tipSchema,
      URGENT,
    );
    tipHeight = height;
    return { height, hash: parseBlockHeader(hex).hash };
  }

  async function getBlockHeader(height) {
    const { result, error } = await getSession().tryCall('blockchain.block.header', [height]);
    if (error) throw createBlockNotFoundError(height);
    return parseResponse(headerSchema, result);
  }

  async function getBlockTime(height) {
    if (blockTimesByHeight.has(height)) return blockTimesByHeight.get(height);
    const { timeMs } = parseBlockHeader(await getBlockHeader(height));
    if (height <= tipHeight - SETTLED_BLOCK_DEPTH) blockTimesByHeight.set(height, timeMs);
    return timeMs;
  }

  async function getScriptStatuses(scripts) {
    const yieldIfDue = createYielder();
    for (const script of scripts.filter((other) => !scriptHashesByScript.has(other))) {
      scriptHashesByScript.set(script, getElectrumScriptHash(script));
      await yieldIfDue();
    }
    const getStatus = (script) => getSession().getScriptStatus(scriptHashesByScript.get(script));
    return Promise.all(
      scripts.map((script) => catchHistoryTooLarge(getStatus(script), UNREADABLE_STATUS)),
    );
  }

  async function listScriptEntries(script) {
    const params = [getElectrumScriptHash(script)];
    const entries = await getSession().call(
      'blockchain.scripthash.get_history',
      params,
      historySchema,
    );
    if (entries.length > MAX_HISTORY_LENGTH) throw createHistoryTooLargeError();
    const heightsByTxid = new Map(entries.map(({ tx_hash, height }) => [tx_hash, height]));
    return [...heightsByTxid].map(([txid, height]) => ({
      txid,
      height: height > 0 ? height : null,
    }));
  }

  async function getScriptHistory(script) {
    const entries = await listScriptEntries(script);
    const heights = [...new Set(entries.map(({ height }) => height))].filter(Boolean);
    const timesMs = await Promise.all(heights.map(getBlockTime));
    const timesByHeight = new Map(heights.map((height, index) => [height, timesMs[index]]));
    return sortHistory(
      entries.map((entry) => ({ ...entry, blockTimeMs: timesByHeight.get(entry.height) ?? null })),
    );
  }

  /** Asks the server, whatever is cached. Returns null when it does not have the transaction. */
  async function findTransaction(txid) {
    const method = 'blockchain.transaction.get';
    const { result, error } = await getSession().tryCall(method, [txid]);
    if (error && MISSING_TRANSACTION_PATTERN.test(error.message)) return null;
    if (error) throw createServerError(method, error);
    const hex = verifyTransactionHex(txid, parseResponse(hexSchema, result));
    transactionCache.set(txid, hex);
    return hex;
  }

  async function getTransaction(txid) {
    const hex = transactionCache.get(txid) ?? (await findTransaction(txid));
    if (hex === null) throw createTransactionNotFoundError(txid);
    return hex;
  }

  async function getTransactionStatus({ txid, script }) {
    const entry = (await listScriptEntries(script)).find((other) => other.txid === txid);
    if (!entry) return null;
    const { height } = entry;
    return { height, blockTimeMs: height === null ? null : await getBlockTime(height) };
  }

  async function getMerkleProof({ txid, height }) {
    const method = 'blockchain.transaction.get_merkle';
    const { result, error } = await getSession().tryCall(method, [txid, height]);
    const proof = error ? null : parseResponse(merkleProofSchema, result);
    if (proof === null || proof.height !== height) throw createTransactionNotFoundError(txid);
    return proof;
  }

  // The protocol has no lookup by outpoint, but a spender is in the history of the spent script,
  // no earlier than the output.
  async function getOutputSpend({ txid, vout, script }) {
    const history = await listScriptEntries(script);
    const source = history.find((entry) => entry.txid === txid);
    const minHeight = source ? getSortHeight(source) : 0;
    const entries = history.filter(
      (entry) => entry !== source && getSortHeight(entry) >= minHeight,
    );
    const hexes = await Promise.all(entries.map((entry) => getTransaction(entry.txid)));
    const yieldIfDue = createYielder();
    for (const [index, hex] of hexes.entries()) {
      if (hasInput(hex, { txid, vout })) return entries[index];
      await yieldIfDue();
    }
    return null;
  }

  async function getFeeEstimate() {
    const entries = Object.values(FEE_TARGETS).map(async (target) => {
      const rate = await getSession().call('blockchain.estimatefee', [target], v.number(), URGENT);
      return [target, rate * SAT_VB_PER_BTC_KVB];
    });
    return buildFeeEstimate(Object.fromEntries(await Promise.all(entries)));
  }

  async function broadcastTransaction(hex) {
    const txid = getTransactionId(hex);
    const method = 'blockchain.transaction.broadcast';
    const { result, error } = await getSession().tryCall(method, [hex], URGENT);
    if (!error) {
      if (result === txid) return txid;
      throw createInvalidResponseError('broadcast response is not the txid');
    }
    if (error.code === INTERNAL_ERROR_CODE) throw createServerError(method, error);
    // A node reports missing inputs for a confirmed transaction whose outputs are all spent.
    if (isAlreadyKnownMessage(error.message) || (await findTransaction(txid))) return txid;
    throw createBroadcastRejectedError(error.message);
  }

  function close() {
    isClosed = true;
    session?.close(closedError);
  }

  return {
    hasSubscriptions: true,
    subscribe: emitter.subscribe,
    getTip,
    getBlockHash: async (height) => parseBlockHeader(await getBlockHeader(height)).hash,
    getBlockHeader,
    getScriptStatuses,
    getScriptHistory,
    getTransactions: (txids) => Promise.all(txids.map(getTransaction)),
    getTransactionStatus,
    getMerkleProof,
    getOutputSpend,
    getFeeEstimate,
    broadcastTransaction,
    close,
  };
}
