import { hexToBytes } from '@noble/hashes/utils.js';
import { bip32Path, Transaction } from '@scure/btc-signer';

import { getRedeemScript } from '../onchain/addresses.js';
import { decodeTransaction, encodeTransaction } from '../onchain/transaction-codec.js';
import { createYielder } from '../scheduling.js';

/** Resolves with the BIP174 PSBT of the plan that a signer receives from the on-chain wallet. */
export async function buildPsbt(plan) {
  const yieldIfDue = createYielder();
  const fingerprint = Number.parseInt(plan.fingerprint, 16);
  const transaction = new Transaction({
    version: plan.version,
    lockTime: plan.lockTime,
    // A recipient can use a future witness version.
    allowUnknownOutputs: true,
  });
  for (const input of plan.inputs) {
    transaction.addInput({
      txid: input.txid,
      index: input.vout,
      sequence: input.sequence,
      ...getUtxoFields(input),
      ...getKeyFields(input, fingerprint),
    });
    await yieldIfDue();
  }
  for (const output of plan.outputs) {
    transaction.addOutput({
      script: hexToBytes(output.script),
      amount: BigInt(output.valueSat),
      // The derivation lets the device check that change is its own, instead of displaying it.
      ...(output.role === 'change' && getKeyFields(output, fingerprint)),
    });
  }
  return transaction.toPSBT(0);
}

/**
 * Only a taproot signature commits to every input's amount, so the other types need the previous
 * transaction. Ledger's app refuses `witnessUtxo` on a legacy input.
 */
function getUtxoFields({ addressType, script, valueSat, previousTransactionHex }) {
  const witnessUtxo = { script: hexToBytes(script), amount: BigInt(valueSat) };
  if (addressType === 'p2tr') return { witnessUtxo };
  const nonWitnessUtxo = hexToBytes(removeWitnesses(previousTransactionHex));
  return addressType === 'p2pkh' ? { nonWitnessUtxo } : { nonWitnessUtxo, witnessUtxo };
}

/** Witnesses are no part of the txid, and can take minutes to cross a Bluetooth link. */
function removeWitnesses(transactionHex) {
  const transaction = decodeTransaction(transactionHex);
  const inputs = transaction.inputs.map((input) => ({ ...input, witness: [] }));
  return encodeTransaction({ ...transaction, inputs });
}

function getKeyFields({ addressType, publicKey, path }, fingerprint) {
  const derivation = { fingerprint, path: bip32Path(path) };
  const keyBytes = hexToBytes(publicKey);
  if (addressType === 'p2tr') {
    const tapInternalKey = keyBytes.slice(-32);
    const tapBip32Derivation = [[tapInternalKey, { hashes: [], der: derivation }]];
    return { tapInternalKey, tapBip32Derivation };
  }
  const fields = { bip32Derivation: [[keyBytes, derivation]] };
  if (addressType !== 'p2sh-p2wpkh') return fields;
  return { ...fields, redeemScript: hexToBytes(getRedeemScript(publicKey)) };
}
