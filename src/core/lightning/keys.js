import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { HDKey } from '@scure/bip32';

import { getNetworkParameters } from '../networks.js';

/** A restore finds a channel's balance by trying every payment key, so the set is small. */
export const PAYMENT_KEY_COUNT = 20;

const LIGHTNING_INDEX = 535;

/**
 * Derives everything that the engine holds from the 64-byte BIP39 `seed`, as hex. Each path is
 * behind a hardened step, so none of these keys reveals a Savings key. `c` is the coin type.
 *
 * - nodeSeed, m/535'/c'/0': the seed of LDK's KeysManager (node key and channel keys).
 * - paymentKeySeed, m/535'/c'/1': the input of `derivePaymentKey`.
 * - recoveryTagKey, m/535'/c'/2': encrypts the peer's address in a funding transaction.
 * - anchorReserveKey, m/84'/c'/535'/0/0: the fee reserve, a BIP84 address of account 535.
 * - nodeId: public. It is kept with the keys, so that a start needs no curve arithmetic.
 *
 * Funds depend on these paths: they can never change.
 */
export function deriveEngineKeys(seed, network) {
  const { coinType } = getNetworkParameters(network);
  const root = HDKey.fromMasterSeed(seed);
  const lightningRoot = root.derive(`m/${LIGHTNING_INDEX}'/${coinType}'`);
  const keys = {
    nodeSeed: derivePrivateKey(lightningRoot, "m/0'"),
    paymentKeySeed: derivePrivateKey(lightningRoot, "m/1'"),
    recoveryTagKey: derivePrivateKey(lightningRoot, "m/2'"),
    anchorReserveKey: derivePrivateKey(root, `m/84'/${coinType}'/${LIGHTNING_INDEX}'/0/0`),
  };
  lightningRoot.wipePrivateData();
  root.wipePrivateData();
  return { ...keys, nodeId: deriveNodeId(keys) };
}

/**
 * The private key that a peer's commitment transaction pays the wallet's balance to:
 * HMAC-SHA256 of the single byte `index` under paymentKeySeed.
 */
export function derivePaymentKey(keys, index) {
  return hmac(sha256, hexToBytes(keys.paymentKeySeed), Uint8Array.of(index));
}

/** The node id of `keys`. LDK's node key is m/0' of a BIP32 tree seeded with nodeSeed. */
export function deriveNodeId(keys) {
  return bytesToHex(HDKey.fromMasterSeed(hexToBytes(keys.nodeSeed)).derive("m/0'").publicKey);
}

function derivePrivateKey(parent, path) {
  return bytesToHex(parent.derive(path).privateKey);
}
