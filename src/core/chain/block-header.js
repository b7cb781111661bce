import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { getDisplayHash } from './transaction-bytes.js';

/** Reads an 80-byte header. Hashes are returned in display order. */
export function parseBlockHeader(hex) {
  const bytes = hexToBytes(hex);
  const view = new DataView(bytes.buffer);
  return {
    hash: getDisplayHash(bytes),
    previousHash: bytesToHex(bytes.slice(4, 36).reverse()),
    merkleRoot: bytesToHex(bytes.slice(36, 68).reverse()),
    timeMs: view.getUint32(68, true) * 1000,
    bits: view.getUint32(72, true),
  };
}

/** The parent of two merkle tree nodes. All three are in display order. */
export function hashMerklePair(leftHash, rightHash) {
  return getDisplayHash(
    concatBytes(hexToBytes(leftHash).reverse(), hexToBytes(rightHash).reverse()),
  );
}

/** The root that a merkle proof leads to. The proof holds if it equals the header's. */
export function computeMerkleRoot({ txid, position, siblings }) {
  return siblings.reduce((hash, sibling, level) => {
    const isRightChild = (position >>> level) % 2 === 1;
    return isRightChild ? hashMerklePair(sibling, hash) : hashMerklePair(hash, sibling);
  }, txid);
}
