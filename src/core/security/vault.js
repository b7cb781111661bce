import { equalBytes } from '@noble/ciphers/utils.js';

import { WalletError } from '../errors.js';
import { deriveSeed } from '../seed/derivation.js';

/** Runs `callback` with the seed of a mnemonic and passphrase, and zeroes the seed afterwards. */
export async function withDerivedSeed({ mnemonic, passphrase }, callback) {
  const seed = await deriveSeed(mnemonic, passphrase);
  try {
    return await callback(seed);
  } finally {
    seed.fill(0);
  }
}

/** The only reader of the wallet's secrets. Nothing is cached: each call reads secure storage. */
export function createVault(items) {
  async function withSeed(callback) {
    return withDerivedSeed(await readRequiredItem(items, 'secret'), callback);
  }

  /** The words, for the backup screens. The passphrase is never shown again. */
  async function readMnemonic() {
    const { mnemonic } = await readRequiredItem(items, 'secret');
    return mnemonic;
  }

  /** The Lightning engine's keys, which are readable while the phone is locked. */
  async function getEngineSecrets() {
    const { installationId, keys } = await readRequiredItem(items, 'installation');
    return { installationId, keys };
  }

  /** Rejects with WALLET_MISMATCH unless `{ mnemonic, passphrase }` gives the stored seed. */
  async function verifySecret(secret) {
    const isMatch = await withDerivedSeed(secret, (candidateSeed) =>
      withSeed((seed) => equalBytes(seed, candidateSeed)),
    );
    if (!isMatch) {
      throw new WalletError('WALLET_MISMATCH', 'mnemonic and passphrase derive another seed');
    }
  }

  return { withSeed, readMnemonic, getEngineSecrets, verifySecret };
}

async function readRequiredItem(items, itemName) {
  const data = await items[itemName].read();
  if (data === null) {
    throw new WalletError('SECURE_STORAGE_UNAVAILABLE', `item ${itemName} is missing`);
  }
  return data;
}
