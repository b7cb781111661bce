import { bytesToHex } from '@noble/hashes/utils.js';
import { RawTx } from '@scure/btc-signer';

import { decodeRawTransaction, hashRawTransaction } from '../core/chain/transaction-bytes.js';

/** Parses a transaction. LDK panics on bytes that it cannot decode, so this always runs first. */
export function parseTransaction(transactionHex) {
  const transaction = decodeRawTransaction(transactionHex);
  return {
    transactionHex,
    txid: hashRawTransaction(transaction),
    inputs: transaction.inputs.map(({ txid, index }, inputIndex) => ({
      txid: bytesToHex(txid),
      vout: index,
      witness: transaction.witnesses?.[inputIndex] ?? [],
    })),
    outputs: transaction.outputs.map(({ script, amount }) => ({
      script: bytesToHex(script),
      valueSat: Number(amount),
    })),
  };
}

/** The outputs of a parsed `transaction` that pay `script`: { txid, vout, script, valueSat }. */
export function listOutputsTo(transaction, script) {
  return transaction.outputs
    .map((output, vout) => ({ txid: transaction.txid, vout, ...output }))
    .filter((output) => output.script === script);
}

/** Serializes `unsignedBytes` with one witness stack per input. */
export function attachWitnesses(unsignedBytes, witnesses) {
  if (witnesses.every((witness) => witness.length === 0)) return unsignedBytes;
  return RawTx.encode({ ...RawTx.decode(unsignedBytes), segwitFlag: true, witnesses });
}
