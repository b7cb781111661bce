import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { RawTx } from '@scure/btc-signer';

import { WalletError } from '../errors.js';
import { decodeTransaction, getTxid } from '../onchain/transaction-codec.js';

/** The double SHA-256 of `bytes` in display order, the form of txids and block hashes. */
export function getDisplayHash(bytes) {
  return bytesToHex(sha256(sha256(bytes)).reverse());
}

/** The txid of a transaction in the form that `RawTx` encodes. A txid omits the witnesses. */
export function hashRawTransaction({ version, inputs, outputs, lockTime }) {
  return getDisplayHash(RawTx.encode({ version, inputs, outputs, lockTime, segwitFlag: false }));
}

/** Decodes a serialized transaction into the form that `RawTx` encodes. */
export function decodeRawTransaction(hex) {
  try {
    return RawTx.decode(hexToBytes(hex));
  } catch (error) {
    throw new WalletError('TRANSACTION_MALFORMED', `hex is not a transaction: ${error.message}`);
  }
}

/** The txid of a serialized transaction. */
export function getTransactionId(hex) {
  return getTxid(decodeTransaction(hex));
}

/** The SHA-256 of an output script. Esplora indexes by it, and Electrum by its reverse. */
export function hashScript(script) {
  return sha256(hexToBytes(script));
}

/** Whether a serialized transaction spends the output `vout` of `txid`. */
export function hasInput(hex, { txid, vout }) {
  return decodeTransaction(hex).inputs.some((input) => input.txid === txid && input.vout === vout);
}
