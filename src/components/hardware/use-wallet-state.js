import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useOnchainWallet } from '../../providers/application.js';

const EMPTY_STORE = createStore(() => ({}));

/**
 * Selects from an on-chain wallet's store. The result is undefined while there is no such wallet:
 * the runtime starts one a moment after its record is saved.
 */
export function useWalletState(walletId, selector) {
  const wallet = useOnchainWallet(walletId);
  return useStore(wallet?.store ?? EMPTY_STORE, (state) => wallet && selector(state));
}
