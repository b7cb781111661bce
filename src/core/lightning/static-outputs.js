import { secp256k1 } from '@noble/curves/secp256k1.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { OutScript, p2wpkh, Script, SigHash, Transaction } from '@scure/btc-signer';
import { sha256 } from '@noble/hashes/sha2.js';

import { WalletError } from '../errors.js';
import { DUST_LIMIT_SAT } from '../onchain/fees.js';
import { derivePaymentKey, PAYMENT_KEY_COUNT } from './keys.js';

const REPLACEABLE_SEQUENCE = 0xfffffffd;
// Version, locktime, counts, SegWit marker and one output's amount and script length.
const SWEEP_OVERHEAD_WEIGHT = 78;
// The larger of the two witness forms, with a 73-byte signature.
const MAX_INPUT_WEIGHT = 277;

/** The P2WPKH script of the anchor reserve, as hex. */
export function getAnchorReserveScript(keys) {
  return describeKeyHashOutput(hexToBytes(keys.anchorReserveKey)).script;
}

/**
 * Every script, as hex, that a peer's commitment transaction can pay the wallet's balance to:
 * each payment key in its static_remotekey form and in its anchors form (BOLT 3, to_remote).
 */
export function listStaticOutputScripts(keys) {
  return describeCommitmentOutputs(keys).map(({ script }) => script);
}

/**
 * Signs a replaceable transaction that moves `outputs` ({ txid, vout, valueSat, script }, each
 * with a static output script or the anchor reserve script) to `destinationScript`. An output in
 * the anchors form must be confirmed. Returns { transactionHex, txid, amountSat, feeSat }.
 */
export function buildStaticOutputSweep({ keys, outputs, destinationScript, feeRateSatVb }) {
  const descriptions = [
    describeKeyHashOutput(hexToBytes(keys.anchorReserveKey)),
    ...describeCommitmentOutputs(keys),
  ];
  const inputs = outputs.map((output) => {
    const description = descriptions.find(({ script }) => script === output.script);
    if (!description) {
      throw new WalletError('SWEEP_OUTPUT_UNKNOWN', `script ${output.script} has no known key`);
    }
    return { ...output, ...description };
  });
  const { amountSat, feeSat } = planSweep({
    valueSat: inputs.reduce((sum, { valueSat }) => sum + valueSat, 0),
    inputWeight: inputs.length * MAX_INPUT_WEIGHT,
    destinationScript,
    feeRateSatVb,
  });

  const transaction = new Transaction({ allowUnknownOutputs: true });
  for (const { txid, vout, sequence } of inputs) {
    transaction.addInput({ txid, index: vout, sequence });
  }
  transaction.addOutput({ script: hexToBytes(destinationScript), amount: BigInt(amountSat) });
  const witnesses = inputs.map((input, index) => [
    signWitnessInput({ transaction, index, ...input }),
    input.witnessItem,
  ]);
  witnesses.forEach((finalScriptWitness, index) => {
    transaction.updateInput(index, { finalScriptWitness }, true);
  });
  const transactionHex = bytesToHex(transaction.toBytes(true, true));
  return { transactionHex, txid: transaction.id, amountSat, feeSat };
}

/**
 * Splits `valueSat` into the amount and the fee of a sweep with one output. A sweep has no
 * deadline, so it is refused while the fee would take more than arrives.
 */
export function planSweep({ valueSat, inputWeight, destinationScript, feeRateSatVb }) {
  const weight = SWEEP_OVERHEAD_WEIGHT + inputWeight + (destinationScript.length / 2) * 4;
  const feeSat = Math.ceil(Math.ceil(weight / 4) * feeRateSatVb);
  if (valueSat - feeSat < Math.max(DUST_LIMIT_SAT, feeSat)) {
    throw new WalletError(
      'SWEEP_UNECONOMICAL',
      `valueSat ${valueSat} minus feeSat ${feeSat} is below the dust limit or the fee`,
      { valueSat, feeSat },
    );
  }
  return { amountSat: valueSat - feeSat, feeSat };
}

/** The BIP143 SIGHASH_ALL signature of input `index`, as it appears in a witness. */
export function signWitnessInput({ transaction, index, scriptCode, valueSat, privateKey }) {
  const digest = transaction.preimageWitnessV0(index, scriptCode, SigHash.ALL, BigInt(valueSat));
  const signature = secp256k1.sign(digest, privateKey, { prehash: false, format: 'der' });
  return concatBytes(signature, Uint8Array.of(SigHash.ALL));
}

/** How to spend the P2WPKH output of `privateKey`. */
export function describeKeyHashOutput(privateKey) {
  const publicKey = secp256k1.getPublicKey(privateKey);
  const { script, hash } = p2wpkh(publicKey);
  return {
    script: bytesToHex(script),
    scriptCode: OutScript.encode({ type: 'pkh', hash }),
    witnessItem: publicKey,
    sequence: REPLACEABLE_SEQUENCE,
    privateKey,
  };
}

function describeCommitmentOutputs(keys) {
  return Array.from({ length: PAYMENT_KEY_COUNT }, (_, index) => {
    const keyHashOutput = describeKeyHashOutput(derivePaymentKey(keys, index));
    const { witnessItem: publicKey, privateKey } = keyHashOutput;
    const witnessScript = Script.encode([publicKey, 'CHECKSIGVERIFY', 1, 'CHECKSEQUENCEVERIFY']);
    const anchorsOutput = {
      script: bytesToHex(OutScript.encode({ type: 'wsh', hash: sha256(witnessScript) })),
      scriptCode: witnessScript,
      witnessItem: witnessScript,
      sequence: 1,
      privateKey,
    };
    return [keyHashOutput, anchorsOutput];
  }).flat();
}
