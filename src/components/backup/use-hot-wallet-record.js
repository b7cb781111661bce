import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useApplication } from '../../providers/application.js';

/** The hot wallet's registry record. It is undefined once a wipe has begun. */
export function useHotWalletRecord() {
  return useStore(useApplication().registry.store, ({ wallets }) =>
    wallets.find(({ id }) => id === HOT_WALLET_ID),
  );
}
