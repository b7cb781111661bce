import { HOT_WALLET_ID } from '../constants.js';
import { yieldToEventLoop } from '../scheduling.js';
import { DEFAULT_HOT_WALLET_NAME } from '../seed/wallet-record.js';
import { getBackupSettings, planSettingsImport } from './backup-settings.js';

const LABELS_PER_COMMIT = 200;

/** What a backup made now would hold. `labels` is the store's own Map, which iterates as entries. */
export async function collectContents({ services, settings, registry, labels, lightning }) {
  const lightningData = await lightning.exportBackupData();
  const { wallets, devices } = registry.store.getState();
  return {
    createdAt: new Date(services.clock.now()).toISOString(),
    settings: getBackupSettings(settings),
    hotWalletName: registry.getWallet(HOT_WALLET_ID).name,
    wallets: wallets.filter(({ kind }) => kind === 'hardware'),
    devices,
    labels: labels.store.getState().labelsByKey,
    lightning: lightningData,
  };
}

/**
 * Adds `contents` to the wallet; where both have a value, the local one stays. Repeating a merge
 * changes nothing. Resolves with the settings that were held back for the PIN.
 */
export async function mergeContents({ settings, registry, labels, lightning }, contents) {
  for (let offset = 0; offset < contents.labels.length; offset += LABELS_PER_COMMIT) {
    await labels.mergeLabels(contents.labels.slice(offset, offset + LABELS_PER_COMMIT));
    await yieldToEventLoop();
  }
  await mergeRegistry(registry, contents);
  await lightning.importBackupData(contents.lightning);

  const { changes, protectedChanges } = planSettingsImport(settings, contents.settings);
  await settings.update(changes);
  return protectedChanges;
}

async function mergeRegistry(registry, { hotWalletName, wallets, devices }) {
  if (registry.getWallet(HOT_WALLET_ID).name === DEFAULT_HOT_WALLET_NAME) {
    await registry.saveWallet({ id: HOT_WALLET_ID, name: hotWalletName });
  }
  const missingWallets = wallets.filter(({ id }) => registry.getWallet(id) === null);
  for (const device of devices) {
    const localDevices = registry.store.getState().devices;
    const isKnown = localDevices.some(({ id }) => id === device.id);
    // A device that was paired again has another Bluetooth id, and its wallets moved to that one.
    const isNeeded = missingWallets.some(({ deviceId }) => deviceId === device.id);
    if (!isKnown && isNeeded) await registry.saveDevice(device);
  }
  for (const wallet of missingWallets) await registry.saveWallet(wallet);
}
