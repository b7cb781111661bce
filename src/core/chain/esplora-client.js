import { bytesToHex } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { createYielder } from '../scheduling.js';
import { parseBlockHeader } from './block-header.js';
import { createBroadcastRejectedError, isAlreadyKnownMessage } from './broadcast-rejection.js';
import * as schemas from './esplora-schemas.js';
import { createEsploraTransport, DEFAULT_ESPLORA_LIMITS } from './esplora-transport.js';
import { buildFeeEstimate } from './fee-estimate.js';
import {
  catchHistoryTooLarge,
  createHistoryTooLargeError,
  isHistoryRefusal,
  MAX_HISTORY_LENGTH,
  UNREADABLE_STATUS,
} from './history-limit.js';
import { mapConcurrently } from './map-concurrently.js';
import {
  createBlockNotFoundError,
  createInvalidResponseError,
  createTransactionNotFoundError,
  hashSchema,
  headerSchema,
  merkleProofSchema,
  parseJsonResponse,
  parseResponse,
  sortHistory,
  verifyTransactionHex,
} from './responses.js';
import { getTransactionId, hashScript } from './transaction-bytes.js';
import { createTransactionCache } from './transaction-cache.js';

const HTTP_BAD_REQUEST = 400;
const HTTP_NOT_FOUND = 404;
/** Operators choose the page size. A page shorter than this is taken as possibly the last. */
const MIN_FULL_PAGE_LENGTH = 10;

/** The ChainClient for an Esplora HTTP API, as Blockstream's and mempool's servers provide it. */
export function createEsploraClient({ baseUrl, fetch, limits: limitOverrides }) {
  const limits = { ...DEFAULT_ESPLORA_LIMITS, ...limitOverrides };
  const transport = createEsploraTransport({ baseUrl, fetch, limits });
  const transactionCache = createTransactionCache();
  const confirmedCountsByScript = new Map();
  let lastTip = null;

  /** Returns the body, or null for HTTP 404. */
  async function findText(path, options) {
    const response = await transport.sendRequest(path, options);
    return response.status === HTTP_NOT_FOUND ? null : readSuccessText(response);
  }

  async function getText(path, options) {
    return readSuccessText(await transport.sendRequest(path, options));
  }

  async function getJson(path, schema, options) {
    return parseResponse(schema, parseJsonResponse(await getText(path, options)));
  }

  /** `getJson` for the routes whose cost grows with the history of a script. */
  async function getScriptJson(path, schema) {
    const response = await transport.sendRequest(path).catch((error) => {
      throw error.details?.isOversized ? createHistoryTooLargeError() : error;
    });
    if (response.status >= HTTP_BAD_REQUEST && isHistoryRefusal(response.text)) {
      throw createHistoryTooLargeError();
    }
    return parseResponse(schema, parseJsonResponse(readSuccessText(response)));
  }

  // The height is read from the block, since a second tip request could describe a newer block.
  async function getTip() {
    const hash = parseResponse(hashSchema, await getText('/blocks/tip/hash', { isUrgent: true }));
    if (hash !== lastTip?.hash) {
      const { height } = await getJson(`/block/${hash}`, schemas.blockSchema, { isUrgent: true });
      lastTip = { height, hash };
    }
    return lastTip;
  }

  async function getBlockHash(height) {
    const text = await findText(`/block-height/${height}`);
    if (text === null) throw createBlockNotFoundError(height);
    return parseResponse(hashSchema, text);
  }

  async function getBlockHeader(height) {
    const hash = await getBlockHash(height);
    const header = parseResponse(headerSchema, await getText(`/block/${hash}/header`));
    if (parseBlockHeader(header).hash !== hash) {
      throw createInvalidResponseError(`header at height ${height} does not match its hash`);
    }
    return header;
  }

  async function getScriptStatus(script) {
    const path = getScriptPath(script);
    const { chain_stats: chain, mempool_stats: mempool } = await getScriptJson(
      path,
      schemas.scriptSchema,
    );
    confirmedCountsByScript.set(script, chain.tx_count);
    if (chain.tx_count + mempool.tx_count === 0) return null;
    // A replacement can leave every statistic as it was, so unconfirmed txids are part of the status.
    const unconfirmedEntries =
      mempool.tx_count > 0 ? await getHistoryPage(`${path}/txs/mempool`) : [];
    const unconfirmedTxids = unconfirmedEntries.map(({ txid }) => txid).sort();
    return [chain.tx_count, chain.funded_txo_sum, chain.spent_txo_sum, ...unconfirmedTxids].join();
  }

  async function getHistoryPage(path) {
    const yieldIfDue = createYielder();
    const entries = [];
    for (const transaction of await getScriptJson(path, schemas.transactionListSchema)) {
      transactionCache.set(transaction.txid, schemas.serializeTransaction(transaction));
      entries.push({ txid: transaction.txid, ...transaction.status });
      await yieldIfDue();
    }
    return entries;
  }

  async function getScriptHistory(script) {
    const path = getScriptPath(script);
    if (confirmedCountsByScript.get(script) > MAX_HISTORY_LENGTH)
      throw createHistoryTooLargeError();
    const expectedCount = confirmedCountsByScript.get(script) ?? Infinity;
    const entriesByTxid = new Map();
    const confirmedTxids = new Set();
    let cursor = '';
    let page = await getHistoryPage(`${path}/txs`);

    while (page.length > 0) {
      for (const entry of page) {
        entriesByTxid.set(entry.txid, entry);
        if (entry.height === null) continue;
        if (confirmedTxids.has(entry.txid)) throw createPagingError('repeats a transaction');
        confirmedTxids.add(entry.txid);
        cursor = `/${entry.txid}`;
      }
      if (entriesByTxid.size > MAX_HISTORY_LENGTH) throw createHistoryTooLargeError();
      // The count alone is not enough: a block may have arrived since it was read.
      if (page.length < MIN_FULL_PAGE_LENGTH && confirmedTxids.size >= expectedCount) break;
      page = await getHistoryPage(`${path}/txs/chain${cursor}`);
      if (page.some(({ height }) => height === null)) {
        throw createPagingError('has an unconfirmed transaction in a confirmed page');
      }
    }

    // A reorganization that removes the cursor ends the paging early, with an empty page.
    if (Number.isFinite(expectedCount) && confirmedTxids.size < expectedCount) {
      await getScriptStatus(script);
      if (confirmedTxids.size < confirmedCountsByScript.get(script)) {
        throw createPagingError('is shorter than its tx_count');
      }
    }
    return sortHistory([...entriesByTxid.values()].reverse());
  }

  async function getTransaction(txid) {
    const cachedHex = transactionCache.get(txid);
    if (cachedHex) return cachedHex;
    const text = await findText(`/tx/${txid}/hex`);
    if (text === null) throw createTransactionNotFoundError(txid);
    return verifyTransactionHex(txid, text);
  }

  // `/tx/:txid/status` is not used: it describes an unknown transaction as unconfirmed.
  async function getTransactionStatus({ txid }) {
    const text = await findText(`/tx/${txid}`);
    if (text === null) return null;
    const transaction = parseResponse(schemas.transactionSchema, parseJsonResponse(text));
    transactionCache.set(txid, schemas.serializeTransaction({ ...transaction, txid }));
    return transaction.status;
  }

  async function getMerkleProof({ txid, height }) {
    const text = await findText(`/tx/${txid}/merkle-proof`);
    const proof = text === null ? null : parseResponse(merkleProofSchema, parseJsonResponse(text));
    if (proof === null || proof.height !== height) throw createTransactionNotFoundError(txid);
    return proof;
  }

  async function getOutputSpend({ txid, vout }) {
    const spend = await getJson(`/tx/${txid}/outspend/${vout}`, schemas.outputSpendSchema);
    return spend.spent ? { txid: spend.txid, height: spend.status.height } : null;
  }

  async function getFeeEstimate() {
    const options = { isUrgent: true };
    return buildFeeEstimate(await getJson('/fee-estimates', schemas.feeEstimatesSchema, options));
  }

  async function broadcastTransaction(hex) {
    const txid = getTransactionId(hex);
    const options = { method: 'POST', body: hex, isUrgent: true };
    const response = await transport.sendRequest('/tx', options);
    if (response.status !== HTTP_BAD_REQUEST) {
      if (readSuccessText(response) === txid) return txid;
      throw createInvalidResponseError('broadcast response is not the txid');
    }
    // A node reports missing inputs for a confirmed transaction whose outputs are all spent.
    if (isAlreadyKnownMessage(response.text) || (await getTransactionStatus({ txid }))) return txid;
    throw createBroadcastRejectedError(response.text);
  }

  return {
    hasSubscriptions: false,
    subscribe: () => () => {},
    getTip,
    getBlockHash,
    getBlockHeader,
    getScriptStatuses: (scripts) =>
      mapConcurrently(scripts, limits.maxConcurrentCount, (script) =>
        catchHistoryTooLarge(getScriptStatus(script), UNREADABLE_STATUS),
      ),
    getScriptHistory,
    getTransactions: (txids) => mapConcurrently(txids, limits.maxConcurrentCount, getTransaction),
    getTransactionStatus,
    getMerkleProof,
    getOutputSpend,
    getFeeEstimate,
    broadcastTransaction,
    close: transport.close,
  };
}

function getScriptPath(script) {
  return `/scripthash/${bytesToHex(hashScript(script))}`;
}

// Any 2xx is a success: mempool's servers answer `/fee-estimates` with 203.
function readSuccessText({ status, text }) {
  if (status >= 200 && status < 300) return text.trim();
  throw new WalletError('SERVER_FAILED', `unexpected HTTP status ${status}`, { status });
}

function createPagingError(problem) {
  return createInvalidResponseError(`script history ${problem}`);
}
