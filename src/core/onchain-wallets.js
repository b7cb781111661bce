import { createStore } from 'zustand/vanilla';

import { createOnchainWallet } from './onchain/onchain-wallet.js';
import { createSerialQueue } from './scheduling.js';

/** Keeps one running on-chain wallet for each record of the registry. */
export function createOnchainWallets({ registry, ...walletDependencies }) {
  const store = createStore(() => ({ walletsById: {} }));
  const enqueueTask = createSerialQueue();
  let unsubscribe = null;

  const listWallets = () => Object.values(store.getState().walletsById);

  async function addWallet(record) {
    const wallet = createOnchainWallet({ record, ...walletDependencies });
    await wallet.start();
    store.setState(({ walletsById }) => ({ walletsById: { ...walletsById, [record.id]: wallet } }));
  }

  async function removeWallet(wallet) {
    const remainingWallets = listWallets().filter((other) => other !== wallet);
    store.setState({
      walletsById: Object.fromEntries(remainingWallets.map((other) => [other.id, other])),
    });
    await wallet.erase();
  }

  async function applyRegistry() {
    for (const record of registry.store.getState().wallets) {
      if (!store.getState().walletsById[record.id]) await addWallet(record);
    }
    for (const wallet of listWallets()) {
      if (!registry.getWallet(wallet.id)) await removeWallet(wallet);
    }
  }

  function start() {
    unsubscribe = registry.store.subscribe(() => enqueueTask(applyRegistry));
    return enqueueTask(applyRegistry);
  }

  function stop() {
    unsubscribe?.();
    return enqueueTask(() => Promise.all(listWallets().map((wallet) => wallet.stop())));
  }

  return { store, start, stop, listWallets };
}
