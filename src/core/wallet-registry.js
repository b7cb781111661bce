import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from './scheduling.js';
import { decodeRecord, encodeRecord } from './storage/records.js';

const STORAGE_KEY = 'registry';
const FORMAT_VERSION = 1;
const EMPTY_REGISTRY = { wallets: [], devices: [] };

/**
 * The public description of every wallet and paired device.
 *
 * A wallet is `{ id, name, kind, addressType, backedUp, createdAt, deviceId, hasPassphrase,
 * origin, fingerprint, accounts: [{ addressType, path, xpub }] }`. `origin` is 'created' or
 * 'restored', and `fingerprint` is the master key's, as 8 hex digits.
 * A device is `{ id, label, model, fingerprint }`.
 */
export function createWalletRegistry({ database }) {
  const store = createStore(() => EMPTY_REGISTRY);
  const enqueueWrite = createSerialQueue();

  async function load() {
    store.setState(decodeRecord(FORMAT_VERSION, await database.get(STORAGE_KEY)) ?? EMPTY_REGISTRY);
  }

  function updateList(listName, getUpdatedList) {
    return enqueueWrite(async () => {
      const registry = store.getState();
      const updatedRegistry = { ...registry, [listName]: getUpdatedList(registry[listName]) };
      const value = encodeRecord(FORMAT_VERSION, updatedRegistry);
      await database.commit([{ key: STORAGE_KEY, value }]);
      store.setState(updatedRegistry);
    });
  }

  return {
    store,
    load,
    getWallet: (id) => store.getState().wallets.find((wallet) => wallet.id === id) ?? null,
    /** Adds the wallet, or updates the given fields of the wallet with this `id`. */
    saveWallet: (wallet) => updateList('wallets', (wallets) => upsertById(wallets, wallet)),
    removeWallet: (id) => updateList('wallets', (wallets) => removeById(wallets, id)),
    saveDevice: (device) => updateList('devices', (devices) => upsertById(devices, device)),
    removeDevice: (id) => updateList('devices', (devices) => removeById(devices, id)),
  };
}

function upsertById(records, changes) {
  if (!records.some((record) => record.id === changes.id)) return [...records, changes];
  return records.map((record) => (record.id === changes.id ? { ...record, ...changes } : record));
}

function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}
