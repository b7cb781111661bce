import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { FEE_TARGETS } from '../../src/core/chain/fee-estimate.js';

const MAX_BATCH_LENGTH = 20;
const MAX_HEADER_COUNT = 2016;
const SAT_VB_PER_BTC_KVB = 100_000;
const BAD_REQUEST = 1;
const DAEMON_ERROR = 2;
const METHOD_NOT_FOUND = -32601;
const INVALID_REQUEST = -32600;

const createRpcError = (rpcCode, message) => Object.assign(new Error(message), { rpcCode });
const reverseHex = (hex) => bytesToHex(hexToBytes(hex).reverse());

function listHistory(chain, scriptHash) {
  return chain.listScriptTransactions(reverseHex(scriptHash)).map((transaction) => {
    const { txid, height, inputs, feeSat } = transaction;
    if (height !== null) return { tx_hash: txid, height };
    const hasUnconfirmedParent = inputs.some(
      (input) => chain.getTransaction(input.txid).height === null,
    );
    return { tx_hash: txid, height: hasUnconfirmedParent ? -1 : 0, fee: feeSat };
  });
}

function getStatus(chain, scriptHash) {
  const text = listHistory(chain, scriptHash)
    .map((entry) => `${entry.tx_hash}:${entry.height}:`)
    .join('');
  return text === '' ? null : bytesToHex(sha256(utf8ToBytes(text)));
}

function describeTip(chain) {
  const { height, header } = chain.getBlock(chain.getTip().height);
  return { height, hex: header };
}

function requireValue(value, rpcCode, message) {
  if (!value) throw createRpcError(rpcCode, message);
  return value;
}

function createQueryMethods(chain) {
  const getBlock = (height) =>
    requireValue(chain.getBlock(height), BAD_REQUEST, `height ${height} out of range`);

  return {
    'server.version': () => ['Holdfast regtest', '1.4'],
    'server.ping': () => null,
    'server.banner': () => '',
    'server.donation_address': () => '',
    'server.peers.subscribe': () => [],
    'server.features': () => ({ genesis_hash: getBlock(0).hash, hash_function: 'sha256' }),
    'mempool.get_fee_histogram': () => [],
    'blockchain.relayfee': () => chain.getFeeRates().minimumSatVb / SAT_VB_PER_BTC_KVB,
    'blockchain.estimatefee'(target) {
      const [tier] = Object.entries(FEE_TARGETS).findLast(([, blockCount]) => blockCount <= target);
      return chain.getFeeRates()[tier] / SAT_VB_PER_BTC_KVB;
    },
    'blockchain.block.header': (height) => getBlock(height).header,
    'blockchain.block.headers'(startHeight, requestedCount) {
      const availableCount = Math.max(chain.getTip().height + 1 - startHeight, 0);
      const count = Math.min(requestedCount, availableCount, MAX_HEADER_COUNT);
      const headers = Array.from(
        { length: count },
        (_, index) => getBlock(startHeight + index).header,
      );
      return { count, hex: headers.join(''), max: MAX_HEADER_COUNT };
    },
    'blockchain.scripthash.listunspent': (scriptHash) =>
      chain.listUnspentOutputs(reverseHex(scriptHash)).map(({ txid, vout, height, valueSat }) => ({
        tx_hash: txid,
        tx_pos: vout,
        height: height ?? 0,
        value: valueSat,
      })),
    'blockchain.transaction.get'(txid) {
      const message = 'No such mempool or blockchain transaction.';
      return requireValue(chain.getTransaction(txid), DAEMON_ERROR, message).hex;
    },
    'blockchain.transaction.get_merkle'(txid, height) {
      const proof = chain.getMerkleProof(txid);
      requireValue(proof?.height === height, BAD_REQUEST, `tx not in block at height ${height}`);
      return { block_height: height, merkle: proof.siblings, pos: proof.position };
    },
    'blockchain.transaction.id_from_pos'(height, position, includesProof) {
      const txid = requireValue(getBlock(height).txids[position], BAD_REQUEST, 'no such position');
      return includesProof ? { tx_hash: txid, merkle: chain.getMerkleProof(txid).siblings } : txid;
    },
    'blockchain.transaction.broadcast'(hex) {
      try {
        return chain.submitTransaction(hex);
      } catch (error) {
        const message = `the transaction was rejected by network rules.\n\n${error.message}`;
        throw createRpcError(BAD_REQUEST, message);
      }
    },
  };
}

/**
 * The server side of one Electrum protocol 1.4 connection. Pass received text to `handleData`;
 * `sendMessage` gets each response, batch of responses and notification as a value. A script with
 * more than `limits.maxHistoryLength` transactions is refused, as ElectrumX refuses it.
 */
export function createElectrumHandler(chain, sendMessage, limits = {}) {
  const statusesByScriptHash = new Map();
  let notifiedHeader = null;
  let partialLine = '';
  let isNotificationScheduled = false;

  const isServed = (scriptHash) =>
    listHistory(chain, scriptHash).length <= (limits.maxHistoryLength ?? Infinity);
  const assertServed = (scriptHash) =>
    requireValue(isServed(scriptHash), BAD_REQUEST, 'history too large');

  const methods = {
    ...createQueryMethods(chain),
    'blockchain.scripthash.get_history'(scriptHash) {
      assertServed(scriptHash);
      return listHistory(chain, scriptHash);
    },
    'blockchain.headers.subscribe'() {
      const tip = describeTip(chain);
      notifiedHeader = tip.hex;
      return tip;
    },
    'blockchain.scripthash.subscribe'(scriptHash) {
      assertServed(scriptHash);
      statusesByScriptHash.set(scriptHash, getStatus(chain, scriptHash));
      return statusesByScriptHash.get(scriptHash);
    },
  };

  function handleRequest({ id, method, params = [] }) {
    try {
      requireValue(Object.hasOwn(methods, method), METHOD_NOT_FOUND, `unknown method ${method}`);
      return { jsonrpc: '2.0', id, result: methods[method](...params) };
    } catch ({ rpcCode = BAD_REQUEST, message }) {
      return { jsonrpc: '2.0', id, error: { code: rpcCode, message } };
    }
  }

  function handleLine(line) {
    try {
      const request = JSON.parse(line);
      if (!Array.isArray(request)) return handleRequest(request);
      requireValue(
        request.length <= MAX_BATCH_LENGTH,
        INVALID_REQUEST,
        'too many requests in batch',
      );
      // The protocol allows any order, so a client that matches by position fails here.
      return request.map(handleRequest).reverse();
    } catch ({ message }) {
      return { jsonrpc: '2.0', id: null, error: { code: INVALID_REQUEST, message } };
    }
  }

  function handleData(text) {
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop();
    for (const line of lines) sendMessage(handleLine(line));
  }

  function sendNotifications() {
    isNotificationScheduled = false;
    const notify = (method, params) => sendMessage({ jsonrpc: '2.0', method, params });
    const tip = describeTip(chain);
    if (notifiedHeader !== null && notifiedHeader !== tip.hex) {
      notifiedHeader = tip.hex;
      notify('blockchain.headers.subscribe', [tip]);
    }
    for (const [scriptHash, notifiedStatus] of statusesByScriptHash) {
      const status = isServed(scriptHash) ? getStatus(chain, scriptHash) : null;
      if (status === notifiedStatus) continue;
      statusesByScriptHash.set(scriptHash, status);
      notify('blockchain.scripthash.subscribe', [scriptHash, status]);
    }
  }

  const unsubscribe = chain.subscribe(() => {
    if (isNotificationScheduled) return;
    isNotificationScheduled = true;
    Promise.resolve().then(sendNotifications);
  });

  return { handleData, close: unsubscribe };
}
