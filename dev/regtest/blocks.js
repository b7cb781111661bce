import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { hashMerklePair } from '../../src/core/chain/block-header.js';
import { getDisplayHash } from '../../src/core/chain/transaction-bytes.js';
import { NULL_TXID } from './transactions.js';

const REGTEST_BITS = 0x207fffff;
const REGTEST_TARGET = '7fffff'.padEnd(64, '0');
const BLOCK_VERSION = 0x20000000;
const GENESIS_TXID = '4a5e1e4baab89f3a32518a88c31bc87f618f76673e2cc77ab2127b7afdeda33b';
const GENESIS_TIME_MS = 1_296_688_602_000;

/** The levels of the merkle tree of `txids`, from the leaves to the root. */
function buildMerkleLevels(txids) {
  const levels = [txids];
  while (levels.at(-1).length > 1) {
    const hashes = levels.at(-1);
    const parents = [];
    for (let index = 0; index < hashes.length; index += 2) {
      parents.push(hashMerklePair(hashes[index], hashes[index + 1] ?? hashes[index]));
    }
    levels.push(parents);
  }
  return levels;
}

export function getMerkleSiblings({ merkleLevels }, position) {
  return merkleLevels.slice(0, -1).map((hashes, level) => {
    const index = position >> level;
    return hashes[index ^ 1] ?? hashes[index];
  });
}

function solveBlock({ height, version, previousHash, txids, timeMs, firstNonce = 0 }) {
  const merkleLevels = buildMerkleLevels(txids);
  const timeSeconds = Math.floor(timeMs / 1000);
  const header = new Uint8Array(80);
  const view = new DataView(header.buffer);
  view.setUint32(0, version, true);
  header.set(hexToBytes(previousHash).reverse(), 4);
  header.set(hexToBytes(merkleLevels.at(-1)[0]).reverse(), 36);
  view.setUint32(68, timeSeconds, true);
  view.setUint32(72, REGTEST_BITS, true);

  for (let nonce = firstNonce; ; nonce += 1) {
    view.setUint32(76, nonce, true);
    const hash = getDisplayHash(header);
    if (hash > REGTEST_TARGET) continue;
    return {
      height,
      hash,
      header: bytesToHex(header),
      timeMs: timeSeconds * 1000,
      txids,
      merkleLevels,
    };
  }
}

export function createGenesisBlock() {
  return solveBlock({
    height: 0,
    version: 1,
    previousHash: NULL_TXID,
    txids: [GENESIS_TXID],
    timeMs: GENESIS_TIME_MS,
    firstNonce: 2,
  });
}

/** A block on top of `parent` with valid regtest proof of work. */
export function createBlock({ parent, txids, timeMs }) {
  const { height, hash: previousHash } = parent;
  return solveBlock({ height: height + 1, version: BLOCK_VERSION, previousHash, txids, timeMs });
}

/** The median time of the 11 blocks up to `height`, against which time locks are measured. */
export function getMedianTimeSeconds(blocks, height) {
  const timesMs = blocks.slice(Math.max(0, height - 10), height + 1).map(({ timeMs }) => timeMs);
  return timesMs.sort((first, second) => first - second)[timesMs.length >> 1] / 1000;
}
