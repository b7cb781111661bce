import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useOnchainWallet } from '../../providers/application.js';

const PENDING_WALLET_STORE = createStore(() => ({ receiveAddresses: {} }));

/** The wallet and its first unpaid address. Both are undefined until the wallet has started. */
export function useReceiveAddress(walletId, addressType) {
  const wallet = useOnchainWallet(walletId);
  const receiveAddress = useStore(
    wallet?.store ?? PENDING_WALLET_STORE,
    ({ receiveAddresses }) => receiveAddresses[addressType],
  );
  return { wallet, receiveAddress };
}
