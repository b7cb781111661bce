import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { HOT_WALLET_ID } from '../constants.js';
import { hasErrorCode, WalletError } from '../errors.js';
import { deriveEngineKeys } from '../lightning/keys.js';
import { buildHotWalletRecord, getIdentityXpub } from '../seed/wallet-record.js';
import { withDerivedSeed } from './vault.js';

const INSTALLATION_ID_BYTE_COUNT = 16;

/** Whether `error` means that a secure item exists, or may exist, but cannot be read. */
export function isUnreadableItemError(error) {
  return hasErrorCode(error, 'SECURE_STORAGE_UNAVAILABLE', 'STORAGE_CORRUPT');
}

/**
 * Puts a wallet on the phone. The order of writes is secret, registry record, installation; a
 * process that ends in between is found at the next start as an existing wallet.
 */
export function createWalletInstaller({ services, registry, items, pin }) {
  const { network, clock, database, lightningDatabase } = services;

  /** Derives what an installation stores, and so validates `secret`. Nothing is written. */
  function prepareWallet(secret, origin) {
    return withDerivedSeed(secret, async (seed) => ({
      secret,
      keys: await deriveEngineKeys(seed, network),
      record: await buildHotWalletRecord({
        seed,
        network,
        origin,
        hasPassphrase: secret.passphrase !== null,
        createdAt: new Date(clock.now()).toISOString(),
      }),
    }));
  }

  function getStoredRecord({ record }) {
    const storedRecord = registry.getWallet(HOT_WALLET_ID);
    const isSameWallet = storedRecord && getIdentityXpub(storedRecord) === getIdentityXpub(record);
    return isSameWallet ? storedRecord : null;
  }

  async function isInstalled(identityXpub) {
    try {
      return (await items.installation.read())?.identityXpub === identityXpub;
    } catch (error) {
      if (isUnreadableItemError(error)) return false;
      throw error;
    }
  }

  async function saveRecordAndInstallation({ record, keys }) {
    const identityXpub = getIdentityXpub(record);
    await registry.saveWallet(record);
    if (await isInstalled(identityXpub)) return;
    // Channel state without its installation is a copy, and broadcasting from it loses funds.
    await lightningDatabase.clear();
    const installationId = bytesToHex(randomBytes(INSTALLATION_ID_BYTE_COUNT));
    await items.installation.write({ installationId, identityXpub, keys });
  }

  async function writeSecret({ secret, record }) {
    await pin.remove();
    if (record.origin === 'created') await items.unusedWalletMarker.write(true);
    else await items.unusedWalletMarker.remove();
    await items.secret.write({ walletId: HOT_WALLET_ID, ...secret });
  }

  /** Stores a prepared wallet on a phone that has none. */
  async function installNewWallet(wallet) {
    if ((await items.secret.read()) !== null) {
      throw new WalletError('WALLET_EXISTS', 'secure storage already holds a secret');
    }
    await writeSecret(wallet);
    await saveRecordAndInstallation(wallet);
  }

  /** Gives the registry's wallet its secret back. The secret of any other wallet is refused. */
  async function reinstallSecret(wallet) {
    const storedRecord = getStoredRecord(wallet);
    if (storedRecord === null) {
      throw new WalletError('WALLET_MISMATCH', 'secret does not derive the registry record');
    }
    await writeSecret(wallet);
    await saveRecordAndInstallation({
      ...wallet,
      record: { ...storedRecord, origin: 'restored', backedUp: true },
    });
  }

  /** Rebuilds the record from a secret that outlived the other stores. */
  async function adoptStoredSecret() {
    const wallet = await prepareWallet(await items.secret.read(), 'restored');
    const storedRecord = getStoredRecord(wallet);
    if (storedRecord === null) {
      await database.clear();
      await registry.load();
    }
    const backedUp = storedRecord?.backedUp ?? false;
    await saveRecordAndInstallation({ ...wallet, record: { ...wallet.record, backedUp } });
  }

  return { prepareWallet, installNewWallet, reinstallSecret, adoptStoredSecret };
}
