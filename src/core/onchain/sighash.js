import { schnorr } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { getP2pkhScript } from './address-encoding.js';
import { getRedeemScript } from './addresses.js';
import {
  encodeInteger,
  encodeOutpoint,
  encodeOutput,
  encodeTransaction,
  encodeVariableHex,
} from './transaction-codec.js';

export const SIGHASH_DEFAULT = 0;
export const SIGHASH_ALL = 1;

const hashHex = (hex) => bytesToHex(sha256(hexToBytes(hex)));
const hashTwice = (hex) => sha256(sha256(hexToBytes(hex)));

/**
 * Returns `getSighash(inputIndex, taprootHashType)`, the message that an input of `plan` signs.
 * Every signature commits to all inputs and outputs. The hashes that the inputs share are computed
 * once; @scure/btc-signer computes them for each input, which is quadratic.
 */
export function createSighasher({ version, lockTime, inputs, outputs }) {
  const sharedParts = {
    outpoints: () => inputs.map(encodeOutpoint),
    amounts: () => inputs.map((input) => encodeInteger(input.valueSat, 8)),
    scripts: () => inputs.map((input) => encodeVariableHex(input.script)),
    sequences: () => inputs.map((input) => encodeInteger(input.sequence, 4)),
    outputs: () => outputs.map(encodeOutput),
  };
  const getSingleHash = memoize((name) => hashHex(sharedParts[name]().join('')));
  const getDoubleHash = memoize((name) => hashHex(getSingleHash(name)));

  function getLegacySighash(inputIndex) {
    const signedInputs = inputs.map(({ txid, vout, sequence, script }, index) => ({
      txid,
      vout,
      sequence,
      scriptSig: index === inputIndex ? script : '',
    }));
    const hex = encodeTransaction({ version, lockTime, inputs: signedInputs, outputs });
    return hashTwice(hex + encodeInteger(SIGHASH_ALL, 4));
  }

  /** BIP143. */
  function getSegwitSighash(input) {
    const witnessScript =
      input.addressType === 'p2wpkh' ? input.script : getRedeemScript(input.publicKey);
    const parts = [
      encodeInteger(version, 4),
      getDoubleHash('outpoints'),
      getDoubleHash('sequences'),
      encodeOutpoint(input),
      encodeVariableHex(getP2pkhScript(witnessScript.slice(4))),
      encodeInteger(input.valueSat, 8),
      encodeInteger(input.sequence, 4),
      getDoubleHash('outputs'),
      encodeInteger(lockTime, 4),
      encodeInteger(SIGHASH_ALL, 4),
    ];
    return hashTwice(parts.join(''));
  }

  /** BIP341, for a key-path spend with no annex. */
  function getTaprootSighash(inputIndex, hashType) {
    const epoch = '00';
    const spendType = '00';
    const parts = [
      epoch,
      encodeInteger(hashType, 1),
      encodeInteger(version, 4),
      encodeInteger(lockTime, 4),
      ...['outpoints', 'amounts', 'scripts', 'sequences', 'outputs'].map(getSingleHash),
      spendType,
      encodeInteger(inputIndex, 4),
    ];
    return schnorr.utils.taggedHash('TapSighash', hexToBytes(parts.join('')));
  }

  return function getSighash(inputIndex, taprootHashType = SIGHASH_DEFAULT) {
    const input = inputs[inputIndex];
    if (input.addressType === 'p2pkh') return getLegacySighash(inputIndex);
    if (input.addressType === 'p2tr') return getTaprootSighash(inputIndex, taprootHashType);
    return getSegwitSighash(input);
  };
}

function memoize(computeValue) {
  const valuesByKey = new Map();
  return function getValue(key) {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key);
  };
}
