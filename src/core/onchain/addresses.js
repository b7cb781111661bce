import { normalizeZ } from '@noble/curves/abstract/curve.js';
import { schnorr } from '@noble/curves/secp256k1.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { ripemd160 } from '@noble/hashes/legacy.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { HARDENED_OFFSET, HDKey } from '@scure/bip32';

import { ADDRESS_TYPES } from '../constants.js';
import { WalletError } from '../errors.js';
import { getNetworkParameters } from '../networks.js';
import {
  getP2pkhScript,
  getP2shScript,
  getScriptAddress,
  getWitnessScript,
} from './address-encoding.js';
import { Point } from './curve.js';
import { runToCompletion } from './steps.js';

export { getAddressScript, getScriptAddress } from './address-encoding.js';

const MAX_ADDRESS_COUNT = 100_000;

/**
 * Returns `addressCount` addresses of one chain of an account, from `startIndex`, each as
 * `{ address, script, publicKey, addressType, isChange, index }`.
 */
export function deriveAddresses(options) {
  const { startIndex, addressCount, ...chainOptions } = options ?? {};
  return runToCompletion(createAddressChain(chainOptions).deriveInSteps(startIndex, addressCount));
}

/**
 * The receive or change chain of an account. Compared with `HDKey.deriveChild`, it decodes the
 * parent point once and shares one field inversion among a batch of children. It multiplies in
 * variable time, which is safe because every input comes from the extended public key.
 */
export function createAddressChain({ accountXpub, addressType, network, isChange = false }) {
  if (!ADDRESS_TYPES.includes(addressType)) {
    throw new WalletError('ADDRESS_TYPE_UNKNOWN', `addressType ${addressType} is not supported`);
  }
  if (typeof isChange !== 'boolean') {
    throw new WalletError(
      'ADDRESS_INDEX_INVALID',
      `isChange is a ${typeof isChange}, not a boolean`,
    );
  }
  const accountKey = parseAccountXpub(accountXpub, network);
  const accountNode = createNode(Point.fromBytes(accountKey.publicKey), accountKey.chainCode);
  const chainChild = deriveChild(accountNode, isChange ? 1 : 0);
  const chainNode = createNode(normalizeZ(Point, [chainChild.point])[0], chainChild.chainCode);

  function* deriveInSteps(startIndex, addressCount) {
    assertIndexRange(startIndex, addressCount);
    const points = [];
    for (let index = startIndex; index < startIndex + addressCount; index++) {
      yield;
      points.push(deriveChild(chainNode, index).point);
    }
    const publicKeys = normalizeZ(Point, points);
    const outputKeys = addressType === 'p2tr' ? yield* tweakTaprootKeys(publicKeys) : publicKeys;

    const addresses = [];
    for (let offset = 0; offset < addressCount; offset++) {
      const script = getOutputScript(addressType, encodePoint(outputKeys[offset]));
      addresses.push({
        address: getScriptAddress(script, network),
        script,
        publicKey: bytesToHex(encodePoint(publicKeys[offset])),
        addressType,
        isChange,
        index: startIndex + offset,
      });
      yield;
    }
    return addresses;
  }

  return { deriveInSteps };
}

/** The P2WPKH script of `publicKey` (hex), which is also the redeem script of P2SH-P2WPKH. */
export function getRedeemScript(publicKey) {
  return getWitnessScript(0, hash160(hexToBytes(publicKey)));
}

/**
 * Returns BIP32's HMAC as a function of the index: 32 bytes of tweak, then the child's
 * chain code. What the children have in common is hashed once.
 */
function createChildHasher(keyData, chainCode) {
  const hasher = hmac.create(sha512, chainCode).update(keyData);
  return function hashChild(index) {
    const indexBytes = new Uint8Array(4);
    new DataView(indexBytes.buffer).setUint32(0, index);
    return hasher.clone().update(indexBytes).digest();
  };
}

/** BIP86's tweak for a compressed internal key. */
export function getTaprootTweak(publicKeyBytes) {
  return schnorr.utils.taggedHash('TapTweak', publicKeyBytes.subarray(1));
}

/** Returns the `{ publicKey, chainCode }` of an extended public key. */
export function parseAccountXpub(accountXpub, network) {
  const { bip32Versions } = getNetworkParameters(network);
  let key;
  try {
    key = HDKey.fromExtendedKey(accountXpub, bip32Versions);
  } catch {
    key = null;
  }
  if (key === null || key.privateKey) {
    throw new WalletError('XPUB_INVALID', `accountXpub is not a public key of network ${network}`);
  }
  return { publicKey: key.publicKey, chainCode: key.chainCode };
}

function assertIndexRange(startIndex, addressCount) {
  const isValid =
    [startIndex, addressCount].every((value) => Number.isInteger(value) && value >= 0) &&
    addressCount <= MAX_ADDRESS_COUNT &&
    startIndex + addressCount <= HARDENED_OFFSET;
  if (!isValid) {
    throw new WalletError(
      'ADDRESS_INDEX_INVALID',
      `startIndex ${startIndex} and addressCount ${addressCount} are not a non-hardened range ` +
        `of at most ${MAX_ADDRESS_COUNT} addresses`,
    );
  }
}

function createNode(point, chainCode) {
  return { point, hashChild: createChildHasher(encodePoint(point), chainCode) };
}

/** BIP32's CKDpub. A tweak above the curve order (1 in 2^127) makes the library throw. */
function deriveChild({ point, hashChild }, index) {
  const digest = hashChild(index);
  return { point: addTweak(point, digest.subarray(0, 32)), chainCode: digest.subarray(32) };
}

/** BIP86: the output keys of internal keys that have no script tree. */
function* tweakTaprootKeys(internalKeys) {
  const outputKeys = [];
  for (const internalKey of internalKeys) {
    yield;
    const evenKey = internalKey.Y % 2n === 0n ? internalKey : internalKey.negate();
    outputKeys.push(addTweak(evenKey, getTaprootTweak(encodePoint(internalKey))));
  }
  return normalizeZ(Point, outputKeys);
}

function addTweak(point, tweakBytes) {
  return Point.BASE.multiplyUnsafe(bytesToNumberBE(tweakBytes)).add(point);
}

function encodePoint(point) {
  return point.toBytes(true);
}

function getOutputScript(addressType, outputKey) {
  if (addressType === 'p2tr') return getWitnessScript(1, outputKey.subarray(1));
  const keyHash = hash160(outputKey);
  if (addressType === 'p2pkh') return getP2pkhScript(bytesToHex(keyHash));
  const witnessScript = getWitnessScript(0, keyHash);
  if (addressType === 'p2wpkh') return witnessScript;
  return getP2shScript(bytesToHex(hash160(hexToBytes(witnessScript))));
}

function hash160(bytes) {
  return ripemd160(sha256(bytes));
}
