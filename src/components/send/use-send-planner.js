import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useOnchainWallet } from '../../providers/application.js';

/**
 * Returns the memoized `planAtRate(feeRateSatVb)` for a payment from the wallet of `draft`, or null
 * without an address, while its coins are loading, or while the user has yet to pick some.
 * It changes with the wallet's coins.
 */
export function useSendPlanner(draft, { amountSat, isMax }) {
  const { request, walletId, autopilotStrategy, selectedOutpoints } = draft;
  const wallet = useOnchainWallet(walletId);
  const utxos = useStore(wallet.store, (state) => (state.isHistoryLoaded ? state.utxos : null));

  const planAtRate = useCallback(
    (feeRateSatVb) =>
      wallet.planSend({
        recipientAddress: request.address,
        ...(isMax ? { isMax } : { amountSat }),
        feeRateSatVb,
        ...(autopilotStrategy ? { autopilotStrategy } : { selectedOutpoints }),
      }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- planSend reads `utxos` from the wallet
    [wallet, utxos, request.address, amountSat, isMax, autopilotStrategy, selectedOutpoints],
  );
  return request.address === null || utxos === null || isAwaitingCoins(draft) ? null : planAtRate;
}

export function isAwaitingCoins({ autopilotStrategy, selectedOutpoints }) {
  return autopilotStrategy === null && selectedOutpoints.length === 0;
}
