import { schnorr, secp256k1 } from '@noble/curves/secp256k1.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { deriveMasterKey } from '../seed/derivation.js';
import { createChildHasher, deriveAddresses, getTaprootTweak } from './addresses.js';
import { createSighasher, SIGHASH_ALL } from './sighash.js';
import { runInSlices } from './steps.js';

const { Fn } = secp256k1.Point;

/** Signs with the keys of the vault's seed. No key outlives the call. */
export function createSeedSigner({ vault, network }) {
  return {
    isInProcess: true,
    signPlan: (plan) => vault.withSeed((seed) => runInSlices(signInputs(plan, seed, network))),
  };
}

function* signInputs(plan, seed, network) {
  const masterKey = deriveMasterKey(seed, network);
  const keysByPath = new Map([['m', masterKey]]);

  /** Each key above the addresses is derived once, however many inputs share it. */
  function* deriveKey(path) {
    if (!keysByPath.has(path)) {
      const separatorIndex = path.lastIndexOf('/');
      const parentKey = yield* deriveKey(path.slice(0, separatorIndex));
      yield;
      keysByPath.set(path, parentKey.derive(`m${path.slice(separatorIndex)}`));
    }
    return keysByPath.get(path);
  }

  try {
    const changeOutputs = plan.outputs.filter((output) => output.role === 'change');
    const usedTypes = new Set([...plan.inputs, ...changeOutputs].map((item) => item.addressType));
    const accountsByType = new Map(plan.accounts.map((account) => [account.addressType, account]));
    for (const addressType of usedTypes) {
      const { path, xpub } = accountsByType.get(addressType);
      if ((yield* deriveKey(path)).publicExtendedKey !== xpub) throwMismatch(`account ${path}`);
    }
    for (const output of changeOutputs) {
      yield;
      assertOwnChange(output, accountsByType.get(output.addressType).xpub, network);
    }

    const getSighash = createSighasher(plan);
    const signatures = [];
    for (const [inputIndex, input] of plan.inputs.entries()) {
      const chainKey = yield* deriveKey(input.path.slice(0, input.path.lastIndexOf('/')));
      yield;
      const signature = signInput(input, chainKey, getSighash(inputIndex));
      signatures.push({ inputIndex, signature });
    }
    return signatures;
  } finally {
    for (const key of keysByPath.values()) key.wipePrivateData();
  }
}

/** The plan's change address comes from the database, so it is derived again before it is paid. */
function assertOwnChange({ addressType, isChange, index, script, path }, accountXpub, network) {
  const range = { startIndex: index, addressCount: 1 };
  const [derived] = deriveAddresses({ accountXpub, addressType, network, isChange, ...range });
  if (derived.script !== script) throwMismatch(`change output ${path}`);
}

function signInput(input, chainKey, sighash) {
  const scalar = deriveChildScalar(chainKey, input.index);
  const isTaproot = input.addressType === 'p2tr';
  const secretKey = Fn.toBytes(isTaproot ? tweakTaprootScalar(scalar, input.publicKey) : scalar);
  try {
    if (isTaproot) return schnorr.sign(sighash, secretKey);
    const signature = secp256k1.sign(sighash, secretKey, { prehash: false, format: 'der' });
    return concatBytes(signature, Uint8Array.of(SIGHASH_ALL));
  } finally {
    secretKey.fill(0);
  }
}

/**
 * BIP32's CKDpriv for an address. `HDKey.deriveChild` would also compute the public key, which
 * the plan already has and which costs as much as the signature.
 */
function deriveChildScalar({ privateKey, publicKey, chainCode }, index) {
  const digest = createChildHasher(publicKey, chainCode)(index);
  const scalar = Fn.add(Fn.fromBytes(privateKey), Fn.fromBytes(digest.subarray(0, 32)));
  privateKey.fill(0);
  return scalar;
}

/** BIP86. The branch depends on the public key alone. */
function tweakTaprootScalar(scalar, publicKey) {
  const evenScalar = publicKey.startsWith('02') ? scalar : Fn.neg(scalar);
  return Fn.add(evenScalar, Fn.fromBytes(getTaprootTweak(hexToBytes(publicKey))));
}

function throwMismatch(subject) {
  throw new WalletError('SIGNER_MISMATCH', `${subject} does not belong to the signer's seed`);
}
