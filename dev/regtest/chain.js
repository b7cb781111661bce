import { bytesToHex } from '@noble/hashes/utils.js';

import { hashScript } from '../../src/core/chain/transaction-bytes.js';
import { createEmitter } from '../../src/core/emitter.js';
import { createBlock, createGenesisBlock, getMerkleSiblings } from './blocks.js';
import { createFaucet, encodeFaucetCoinbase } from './faucet.js';
import { createRejection, evaluateTransaction, findLockRejection } from './mempool-policy.js';
import { createTransactionIndex } from './transaction-index.js';
import { encodeCoinbase, getAddressScript, parseTransaction, sumValues } from './transactions.js';

const BLOCK_INTERVAL_MS = 600_000;
const DEFAULT_FEE_RATES = {
  fastestSatVb: 12,
  halfHourSatVb: 6,
  hourSatVb: 3,
  economySatVb: 2,
  minimumSatVb: 1,
};

/**
 * A regtest chain and mempool in memory, with real transactions and headers. It starts at
 * `initialHeight`, whose block is dated `startTimeMs`. `faucetTransactionHex` replaces the coinbase
 * that funds the faucet, so that another node can share the chain's coins.
 */
export function createRegtestChain({
  clock = { now: () => Date.now() },
  verifiesSignatures = true,
  startTimeMs = clock.now(),
  initialHeight = 101,
  faucetTransactionHex = encodeFaucetCoinbase(),
} = {}) {
  const emitter = createEmitter();
  const index = createTransactionIndex();
  const blocks = [createGenesisBlock()];
  // In insertion order, which puts every parent before its children.
  let mempoolTxids = new Set();
  let feeRates = DEFAULT_FEE_RATES;
  let coinbaseCount = 0;

  function addUncheckedTransaction(hex) {
    const transaction = { ...parseTransaction(hex), feeSat: 0, height: null };
    index.addTransaction(transaction);
    return transaction;
  }

  function appendBlock(txids, timeMs) {
    const block = createBlock({ parent: blocks.at(-1), txids, timeMs });
    blocks.push(block);
    txids.forEach((txid, position) => {
      Object.assign(index.getTransaction(txid), { height: block.height, position });
      mempoolTxids.delete(txid);
    });
    return block;
  }

  function mineBlock(txids, timeMs) {
    coinbaseCount += 1;
    const coinbase = addUncheckedTransaction(encodeCoinbase(coinbaseCount));
    return appendBlock([coinbase.txid, ...txids], timeMs);
  }

  function evictTransactions(transactions) {
    for (const transaction of transactions) {
      index.removeTransaction(transaction);
      mempoolTxids.delete(transaction.txid);
    }
    return transactions.map(({ txid }) => ({ type: 'drop', txid }));
  }

  /** Adds a transaction to the mempool, and returns its txid with the events to emit. */
  function acceptTransaction(hex, ignoresFees) {
    const transaction = decodeSubmission(hex);
    const { txid } = transaction;
    if (mempoolTxids.has(txid)) return { txid, events: [] };
    if (index.getTransaction(txid))
      throw createRejection('Transaction already in block chain', -27);

    const { minimumSatVb } = feeRates;
    const context = { index, blocks, minimumSatVb, verifiesSignatures, ignoresFees };
    const { feeSat, evictedTransactions } = evaluateTransaction(transaction, context);
    const dropEvents = evictTransactions(evictedTransactions);
    index.addTransaction({ ...transaction, feeSat, height: null });
    mempoolTxids.add(txid);
    return { txid, events: [...dropEvents, { type: 'transaction', txid }] };
  }

  function submitTransaction(hex, { ignoresFees = false } = {}) {
    const { txid, events } = acceptTransaction(hex, ignoresFees);
    events.forEach(emitter.emit);
    return txid;
  }

  function listMinableTxids(excludedTxids = []) {
    // A reorganization can return a transaction whose time lock is closed again.
    const lockedTxids = [...mempoolTxids].filter((txid) =>
      findLockRejection(index.getTransaction(txid), { index, blocks }),
    );
    const skippedTransactions = index.listWithDescendants([...excludedTxids, ...lockedTxids]);
    const skippedTxids = new Set(skippedTransactions.map(({ txid }) => txid));
    return [...mempoolTxids].filter((txid) => !skippedTxids.has(txid));
  }

  function mineBlocks(count = 1, { timeMs = clock.now(), excludedTxids, isEmpty = false } = {}) {
    return Array.from({ length: count }, () => {
      const block = mineBlock(isEmpty ? [] : listMinableTxids(excludedTxids), timeMs);
      emitter.emit({ type: 'block', height: block.height });
      return block.hash;
    });
  }

  function evictFromMempool(txid) {
    if (!mempoolTxids.has(txid)) throw new Error(`txid ${txid} is not in the mempool`);
    return evictTransactions(index.listWithDescendants([txid]));
  }

  function disconnectBlocks(depth) {
    const returnedTxids = blocks.splice(-depth).flatMap(({ txids: [coinbaseTxid, ...txids] }) => {
      index.removeTransaction(index.getTransaction(coinbaseTxid));
      return txids;
    });
    for (const txid of returnedTxids) index.getTransaction(txid).height = null;
    mempoolTxids = new Set([...returnedTxids, ...mempoolTxids]);
  }

  /** Replaces the last `depth` blocks with `depth + 1` others. */
  function reorganize(depth, { droppedTxids = [], transactions = [], isReconfirmed = false } = {}) {
    disconnectBlocks(depth);
    const dropEvents = droppedTxids.flatMap(evictFromMempool);
    for (let count = 0; count < depth; count += 1) mineBlock([], clock.now());
    const submissions = transactions.map((hex) => acceptTransaction(hex, true));
    const txids = isReconfirmed ? listMinableTxids() : submissions.map(({ txid }) => txid);
    const { height } = mineBlock(txids, clock.now());

    emitter.emit({ type: 'reorganization', depth });
    [...dropEvents, ...submissions.flatMap(({ events }) => events)].forEach(emitter.emit);
    emitter.emit({ type: 'block', height });
  }

  function getMerkleProof(txid) {
    const { height = null, position } = index.getTransaction(txid) ?? {};
    if (height === null) return null;
    return { height, position, siblings: getMerkleSiblings(blocks[height], position) };
  }

  function getScriptBalance(script) {
    return sumValues(index.listUnspentOutputs(bytesToHex(hashScript(script))));
  }

  const getInitialTimeMs = (height) => startTimeMs - (initialHeight - height) * BLOCK_INTERVAL_MS;
  const rootTransaction = addUncheckedTransaction(faucetTransactionHex);
  appendBlock([rootTransaction.txid], getInitialTimeMs(1));
  while (blocks.length <= initialHeight) mineBlock([], getInitialTimeMs(blocks.length));

  const faucet = createFaucet({ rootTransaction, index, submitTransaction });
  const fundScript = (script, valueSat, options) =>
    faucet.fundOutputs([{ script, valueSat }], options);

  return {
    ...faucet,
    fundScript,
    fundAddress: (address, amountSat, options) =>
      fundScript(getAddressScript(address), amountSat, options),
    submitTransaction,
    dropTransaction: (txid) => evictFromMempool(txid).forEach(emitter.emit),
    mineBlocks,
    reorganize,
    setFeeRates: (changes) => void (feeRates = { ...feeRates, ...changes }),
    getFeeRates: () => feeRates,
    getTip: () => ({ height: blocks.at(-1).height, hash: blocks.at(-1).hash }),
    getBlock: (height) => blocks[height] ?? null,
    getBlockByHash: (hash) => blocks.findLast((block) => block.hash === hash) ?? null,
    getMempoolTxids: () => [...mempoolTxids],
    getTransaction: index.getTransaction,
    getOutput: index.getOutput,
    getOutputSpend: index.getOutputSpend,
    listScriptTransactions: index.listScriptTransactions,
    listUnspentOutputs: index.listUnspentOutputs,
    getMerkleProof,
    getScriptBalance,
    getAddressBalance: (address) => getScriptBalance(getAddressScript(address)),
    subscribe: emitter.subscribe,
    clock,
  };
}

function decodeSubmission(hex) {
  try {
    return parseTransaction(hex);
  } catch {
    throw createRejection('TX decode failed', -22);
  }
}
