import { schnorr } from '@noble/curves/secp256k1.js';
import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { deriveAddresses, getTaprootTweak, parseAccountXpub } from './addresses.js';
import { Point, signEcdsa } from './curve.js';
import { createKeyTree } from './private-keys.js';
import { createSighasher, SIGHASH_ALL } from './sighash.js';
import { runInSlices } from './steps.js';

const { Fn } = Point;

/** Signs with the keys of the vault's seed, and zeroes them afterwards. */
export function createSeedSigner({ vault, network }) {
  async function signWithSeed(plan, seed) {
    const keyTree = createKeyTree(seed);
    try {
      await runInSlices(assertOwnPlan(plan, keyTree, network));
      return await runInSlices(signInputs(plan, keyTree));
    } finally {
      keyTree.wipe();
    }
  }

  return {
    isInProcess: true,
    signPlan: (plan) => vault.withSeed((seed) => signWithSeed(plan, seed)),
  };
}

/** The plan's xpubs and change address come from the database, which is not secure storage. */
function* assertOwnPlan({ accounts, inputs, outputs }, keyTree, network) {
  const changeOutputs = outputs.filter((output) => output.role === 'change');
  const usedTypes = new Set([...inputs, ...changeOutputs].map((item) => item.addressType));
  const accountsByType = new Map(accounts.map((account) => [account.addressType, account]));

  for (const addressType of usedTypes) {
    const { path, xpub } = accountsByType.get(addressType);
    const { publicKey, chainCode } = parseAccountXpub(xpub, network);
    const isOwnAccount =
      equalBytes(publicKey, keyTree.getPublicKey(path)) &&
      equalBytes(chainCode, keyTree.getNode(path).chainCode);
    if (!isOwnAccount) throwMismatch(`account ${path}`);
    yield;
  }
  for (const { addressType, isChange, index, script, path } of changeOutputs) {
    const accountXpub = accountsByType.get(addressType).xpub;
    const range = { startIndex: index, addressCount: 1 };
    const [derived] = deriveAddresses({ accountXpub, addressType, network, isChange, ...range });
    if (derived.script !== script) throwMismatch(`change output ${path}`);
    yield;
  }
}

function* signInputs(plan, keyTree) {
  const getSighash = createSighasher(plan);
  const signatures = [];
  for (const [inputIndex, { path, addressType, publicKey }] of plan.inputs.entries()) {
    const { secretKey } = keyTree.getNode(path);
    const sighash = getSighash(inputIndex);
    const signature =
      addressType === 'p2tr'
        ? signTaprootInput(sighash, secretKey, publicKey)
        : signEcdsaInput(sighash, secretKey);
    signatures.push({ inputIndex, signature });
    yield;
  }
  return signatures;
}

function signEcdsaInput(sighash, secretKey) {
  const signature = signEcdsa(sighash, secretKey, { prehash: false, format: 'der' });
  return concatBytes(signature, Uint8Array.of(SIGHASH_ALL));
}

/** BIP86. The branch depends on the public key alone. */
function signTaprootInput(sighash, secretKey, publicKey) {
  const scalar = Fn.fromBytes(secretKey);
  const evenScalar = publicKey.startsWith('02') ? scalar : Fn.neg(scalar);
  const tweak = Fn.fromBytes(getTaprootTweak(hexToBytes(publicKey)));
  const tweakedKey = Fn.toBytes(Fn.add(evenScalar, tweak));
  try {
    return schnorr.sign(sighash, tweakedKey);
  } finally {
    tweakedKey.fill(0);
  }
}

function throwMismatch(subject) {
  throw new WalletError('SIGNER_MISMATCH', `${subject} does not belong to the signer's seed`);
}
