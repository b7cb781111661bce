import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ApplicationContext = createContext(null);

// The runtime has its own context so that a screen keeps it until it unmounts after a wipe.
export const RuntimeContext = createContext(null);

export function useApplication() {
  return useContext(ApplicationContext);
}

export function useServices() {
  return useApplication().services;
}

export function useSettings(selector) {
  return useStore(useApplication().settings.store, selector);
}

/** The running wallet. Available in the (wallet) route group. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

/** The on-chain wallet with this id, or undefined once it has been forgotten. */
export function useOnchainWallet(walletId) {
  return useStore(useRuntime().onchainWallets.store, (state) => state.walletsById[walletId]);
}

export function useIsOffline() {
  return useStore(useRuntime().chain.store, (state) => state.status === 'offline');
}
