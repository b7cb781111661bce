import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApplication } from '../../providers/application.js';

export function useHardwareWallets() {
  return useStore(
    useApplication().registry.store,
    useShallow(({ wallets }) => wallets.filter(({ kind }) => kind === 'hardware')),
  );
}

/** The Wallet record, or undefined for an id that is not paired. */
export function useHardwareWallet(walletId) {
  return useHardwareWallets().find(({ id }) => id === walletId);
}

export function usePairedDevices() {
  return useStore(useApplication().registry.store, ({ devices }) => devices);
}

/** The PairedDevice record, or undefined for an id that is not paired. */
export function usePairedDevice(deviceId) {
  return usePairedDevices().find(({ id }) => id === deviceId);
}
