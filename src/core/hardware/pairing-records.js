import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';

export const MAX_NAME_LENGTH = 40;

/** The same account always has the same id, so pairing twice or after a restore adds nothing. */
function getWalletId({ xpub }) {
  return `hardware-${bytesToHex(sha256(utf8ToBytes(xpub))).slice(0, 16)}`;
}

/** Returns the trimmed name of a wallet or device. */
export function parseName(text) {
  const name = text.trim();
  if (name.length === 0 || name.length > MAX_NAME_LENGTH) {
    throw new WalletError(
      'HARDWARE_NAME_INVALID',
      `name length ${name.length} is outside 1 to ${MAX_NAME_LENGTH}`,
      { maxLength: MAX_NAME_LENGTH },
    );
  }
  return name;
}

/** The records among `wallets` whose account is one of the identity's. */
export function findWalletsOfIdentity(wallets, identity) {
  const xpubs = identity.accounts.map(({ xpub }) => xpub);
  return wallets.filter(({ accounts }) => accounts.some(({ xpub }) => xpubs.includes(xpub)));
}

/** Keeps the registry's hardware Wallet and PairedDevice records. */
export function createPairingRecords({ registry, clock }) {
  const enqueueWrite = createSerialQueue();

  const getWallets = () => registry.store.getState().wallets;
  const getDeviceWallets = (id) => getWallets().filter(({ deviceId }) => deviceId === id);
  const getDevice = (deviceId) =>
    registry.store.getState().devices.find(({ id }) => id === deviceId);

  function getHardwareWallet(walletId) {
    const wallet = registry.getWallet(walletId);
    if (wallet?.kind !== 'hardware') {
      throw new WalletError('HARDWARE_WALLET_UNKNOWN', `walletId ${walletId} is not paired`);
    }
    return wallet;
  }

  /**
   * Saves the identity's device, and moves to it the wallets of any record with the same keys.
   * A Bluetooth id changes with the phone, and with a replacement for a lost device.
   */
  async function attachDevice(identity) {
    const { id, name, model } = identity.device;
    const knownWallets = findWalletsOfIdentity(getWallets(), identity);
    // Two wallets on one account would spend each other's coins, reserved ones included.
    if (knownWallets.some(({ kind }) => kind !== 'hardware')) {
      throw new WalletError('DEVICE_HOLDS_HOT_WALLET', 'device accounts equal the hot accounts');
    }
    const formerIds = [...new Set(knownWallets.map(({ deviceId }) => deviceId))].filter(
      (deviceId) => deviceId !== id,
    );
    const { label = name.slice(0, MAX_NAME_LENGTH), fingerprint = identity.fingerprint } =
      getDevice(id) ?? getDevice(formerIds[0]) ?? {};
    await registry.saveDevice({ id, label, model, fingerprint });
    for (const formerId of formerIds) {
      for (const wallet of getDeviceWallets(formerId)) {
        await registry.saveWallet({ id: wallet.id, deviceId: id });
      }
      await registry.removeDevice(formerId);
    }
  }

  /** Makes the identity's paired wallets use its device. Stores nothing for an unknown identity. */
  async function reattachWallets(identity) {
    if (findWalletsOfIdentity(getWallets(), identity).length > 0) await attachDevice(identity);
  }

  /** Adds the identity's account of `addressType`. One that is already paired keeps its name. */
  async function pairWallet({ identity, addressType, name, hasPassphrase }) {
    const account = identity.accounts.find((candidate) => candidate.addressType === addressType);
    if (!account) {
      throw new WalletError('ADDRESS_TYPE_UNKNOWN', `identity has no ${addressType} account`);
    }
    const wallet = {
      id: getWalletId(account),
      name: parseName(name),
      kind: 'hardware',
      addressType,
      backedUp: true,
      createdAt: new Date(clock.now()).toISOString(),
      deviceId: identity.device.id,
      hasPassphrase,
      origin: 'restored',
      fingerprint: identity.fingerprint,
      accounts: [account],
    };
    await attachDevice(identity);
    if (!registry.getWallet(wallet.id)) await registry.saveWallet(wallet);
    await updateDevice(wallet.deviceId);
    return registry.getWallet(wallet.id);
  }

  /** A device lasts as long as its wallets, and keeps no fingerprint of a forgotten one. */
  async function updateDevice(deviceId) {
    const wallets = getDeviceWallets(deviceId);
    if (wallets.length === 0) return registry.removeDevice(deviceId);
    if (!getDevice(deviceId)) return;
    const { fingerprint } = wallets.find(({ hasPassphrase }) => !hasPassphrase) ?? wallets[0];
    await registry.saveDevice({ id: deviceId, fingerprint });
  }

  async function renameWallet(walletId, name) {
    await registry.saveWallet({ id: getHardwareWallet(walletId).id, name: parseName(name) });
  }

  async function renameDevice(deviceId, label) {
    if (!getDevice(deviceId)) {
      throw new WalletError('HARDWARE_WALLET_UNKNOWN', `deviceId ${deviceId} is not paired`);
    }
    await registry.saveDevice({ id: deviceId, label: parseName(label) });
  }

  async function forgetWallet(walletId) {
    const { deviceId } = getHardwareWallet(walletId);
    await registry.removeWallet(walletId);
    await updateDevice(deviceId);
  }

  async function forgetDevice(deviceId) {
    for (const { id } of getDeviceWallets(deviceId)) await registry.removeWallet(id);
    await registry.removeDevice(deviceId);
  }

  return {
    getHardwareWallet,
    reattachWallets: (identity) => enqueueWrite(() => reattachWallets(identity)),
    pairWallet: (options) => enqueueWrite(() => pairWallet(options)),
    renameWallet: (walletId, name) => enqueueWrite(() => renameWallet(walletId, name)),
    renameDevice: (deviceId, label) => enqueueWrite(() => renameDevice(deviceId, label)),
    forgetWallet: (walletId) => enqueueWrite(() => forgetWallet(walletId)),
    forgetDevice: (deviceId) => enqueueWrite(() => forgetDevice(deviceId)),
  };
}
