import { useOnchainWallet } from '../../providers/application.js';
import { useWalletState } from '../hardware/use-wallet-state.js';

/** The wallet and its first unpaid address. Both are undefined until the wallet has started. */
export function useReceiveAddress(walletId, addressType) {
  return {
    wallet: useOnchainWallet(walletId),
    receiveAddress: useWalletState(walletId, (state) => state.receiveAddresses[addressType]),
  };
}
