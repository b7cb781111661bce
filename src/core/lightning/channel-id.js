import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

/** BOLT 2: the funding txid in internal byte order, its last two bytes XOR the output index. */
export function deriveChannelId({ fundingTxid, fundingVout }) {
  const bytes = hexToBytes(fundingTxid).reverse();
  bytes[30] ^= fundingVout >> 8;
  bytes[31] ^= fundingVout & 0xff;
  return bytesToHex(bytes);
}
