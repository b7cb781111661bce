import { schnorr, secp256k1 } from '@noble/curves/secp256k1.js';
import { bytesToHex, hexToBytes, isBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { getRedeemScript } from './addresses.js';
import { createSighasher, SIGHASH_ALL, SIGHASH_DEFAULT } from './sighash.js';
import { yieldIfDue } from './steps.js';
import {
  decodeTransaction,
  encodeTransaction,
  encodeVariableHex,
  getTxid,
} from './transaction-codec.js';

const SCHNORR_SIGNATURE_BYTE_COUNT = 64;

/**
 * Has `signer` sign `plan` and resolves with `{ txid, hex, plan }`. A signer returns nothing but
 * signatures, and the transaction is built from the plan, so it cannot differ from what the user
 * reviewed. Signatures are verified unless the signer computed them in this process.
 */
export async function signPlan({ plan, signer, accounts, readTransactionHex }) {
  const inputs = await attachPreviousTransactions(plan.inputs, readTransactionHex);
  const results = await signer.signPlan({ ...plan, accounts, inputs });
  const signatures = orderSignatures(results, inputs.length);
  if (!signer.isInProcess) await verifySignatures(plan, signatures);

  const transaction = {
    version: plan.version,
    lockTime: plan.lockTime,
    inputs: plan.inputs.map((input, index) => unlockInput(input, bytesToHex(signatures[index]))),
    outputs: plan.outputs,
  };
  return Object.freeze({ txid: getTxid(transaction), hex: encodeTransaction(transaction), plan });
}

/** A legacy signature does not commit to the amount, so an understated one would become fee. */
async function attachPreviousTransactions(inputs, readTransactionHex) {
  const parentsByTxid = new Map();
  for (const txid of new Set(inputs.map((input) => input.txid))) {
    const hex = await readTransactionHex(txid);
    const transaction = decodeTransaction(hex);
    const outputs = getTxid(transaction) === txid ? transaction.outputs : [];
    parentsByTxid.set(txid, { hex, outputs });
    await yieldIfDue();
  }
  return inputs.map((input) => {
    const { hex, outputs } = parentsByTxid.get(input.txid);
    const output = outputs[input.vout];
    if (output?.valueSat !== input.valueSat || output.script !== input.script) {
      throw new WalletError(
        'INPUT_UNVERIFIED',
        `input ${input.outpoint} differs from the bytes of its previous transaction`,
      );
    }
    return { ...input, previousTransactionHex: hex };
  });
}

function orderSignatures(results, inputCount) {
  const signaturesByIndex = new Map(results.map((item) => [item.inputIndex, item.signature]));
  return Array.from({ length: inputCount }, (_item, inputIndex) => {
    const signature = signaturesByIndex.get(inputIndex);
    if (!isBytes(signature)) throwInvalidSignature(inputIndex, 'is missing');
    return signature;
  });
}

async function verifySignatures(plan, signatures) {
  const getSighash = createSighasher(plan);
  for (const [inputIndex, input] of plan.inputs.entries()) {
    const verify = input.addressType === 'p2tr' ? verifySchnorr : verifyEcdsa;
    if (!verify(input, signatures[inputIndex], (hashType) => getSighash(inputIndex, hashType))) {
      throwInvalidSignature(inputIndex, 'does not sign the planned transaction');
    }
    await yieldIfDue();
  }
}

function verifyEcdsa({ publicKey }, signature, getSighash) {
  if (signature[signature.length - 1] !== SIGHASH_ALL) return false;
  const options = { prehash: false, format: 'der', lowS: true };
  return secp256k1.verify(signature.subarray(0, -1), getSighash(), hexToBytes(publicKey), options);
}

function verifySchnorr({ script }, signature, getSighash) {
  const hasHashType =
    signature.length === SCHNORR_SIGNATURE_BYTE_COUNT + 1 &&
    signature[SCHNORR_SIGNATURE_BYTE_COUNT] === SIGHASH_ALL;
  if (signature.length !== SCHNORR_SIGNATURE_BYTE_COUNT && !hasHashType) return false;
  const sighash = getSighash(hasHashType ? SIGHASH_ALL : SIGHASH_DEFAULT);
  const outputKey = hexToBytes(script.slice(4));
  return schnorr.verify(signature.subarray(0, SCHNORR_SIGNATURE_BYTE_COUNT), sighash, outputKey);
}

function unlockInput({ txid, vout, sequence, addressType, publicKey }, signature) {
  const input = { txid, vout, sequence };
  // A push of under 76 bytes is encoded like a length prefix.
  const push = encodeVariableHex;
  if (addressType === 'p2tr') return { ...input, witness: [signature] };
  if (addressType === 'p2pkh') return { ...input, scriptSig: push(signature) + push(publicKey) };
  const scriptSig = addressType === 'p2sh-p2wpkh' ? push(getRedeemScript(publicKey)) : '';
  return { ...input, scriptSig, witness: [signature, publicKey] };
}

function throwInvalidSignature(inputIndex, reason) {
  throw new WalletError('SIGNATURE_INVALID', `signature of inputIndex ${inputIndex} ${reason}`);
}
