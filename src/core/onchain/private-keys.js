import { numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { HARDENED_OFFSET } from '@scure/bip32';

import { getPublicKey, Point } from './curve.js';

const { Fn } = Point;

/**
 * The BIP32 keys of `seed`, each derived once. `HDKey` computes the public key at every level,
 * which costs as much as a signature; here only the parents of non-hardened keys need one.
 * A tweak above the curve order (1 in 2^127) makes the library throw.
 */
export function createKeyTree(seed) {
  const masterDigest = hmac(sha512, utf8ToBytes('Bitcoin seed'), seed);
  const nodesByPath = new Map([['m', splitDigest(masterDigest)]]);

  /** Returns `{ secretKey, chainCode }` for a path such as m/84'/0'/0'/0/5. */
  function getNode(path) {
    if (!nodesByPath.has(path)) {
      const [, parentPath, index, hardenedMark] = /^(.+)\/(\d+)('?)$/.exec(path);
      nodesByPath.set(path, deriveChild(parentPath, Number(index), hardenedMark !== ''));
    }
    return nodesByPath.get(path);
  }

  function getNodePublicKey(path) {
    const node = getNode(path);
    node.publicKey ??= getPublicKey(node.secretKey);
    return node.publicKey;
  }

  /** BIP32's CKDpriv. */
  function deriveChild(parentPath, index, isHardened) {
    const parent = getNode(parentPath);
    const message = isHardened
      ? concatBytes(Uint8Array.of(0), parent.secretKey, numberToBytesBE(index + HARDENED_OFFSET, 4))
      : concatBytes(getNodePublicKey(parentPath), numberToBytesBE(index, 4));
    const child = splitDigest(hmac(sha512, parent.chainCode, message));
    message.fill(0);
    const scalar = Fn.add(Fn.fromBytes(parent.secretKey), Fn.fromBytes(child.secretKey));
    child.secretKey.fill(0);
    return { secretKey: Fn.toBytes(scalar), chainCode: child.chainCode };
  }

  function wipe() {
    for (const { secretKey } of nodesByPath.values()) secretKey.fill(0);
    nodesByPath.clear();
  }

  return { getNode, getPublicKey: getNodePublicKey, wipe };
}

function splitDigest(digest) {
  return { secretKey: digest.subarray(0, 32), chainCode: digest.subarray(32) };
}
