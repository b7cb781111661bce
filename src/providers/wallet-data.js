import { useMemo } from 'react';
import { useStore } from 'zustand';

import { mergeActivities } from '../core/activity/activity-feed.js';
import { HOT_WALLET_ID } from '../core/constants.js';
import { useOnchainWallet, useRuntime } from './application.js';

/**
 * A wallet's activities, newest first. The phone's wallet includes its Lightning payments unless
 * `layer` is 'onchain'.
 */
export function useActivities(walletId, layer) {
  const onchainActivities = useStore(useOnchainWallet(walletId).store, (state) => state.activities);
  const lightningActivities = useStore(useRuntime().lightning.store, (state) => state.activities);
  return useMemo(
    () =>
      walletId === HOT_WALLET_ID && layer !== 'onchain'
        ? mergeActivities(onchainActivities, lightningActivities)
        : onchainActivities,
    [walletId, layer, onchainActivities, lightningActivities],
  );
}

export function useLabels(selector) {
  return useStore(useRuntime().labels.store, (state) => selector(state.labelsByKey));
}

/** 'toSpending' or 'toSavings' for a transfer between the two balances, otherwise null. */
export function useTransferDirection(activity) {
  return useStore(
    useRuntime().lightning.store,
    (state) => state.transfersByTxid[activity.txidOrHash]?.direction ?? null,
  );
}

export function useBalances() {
  const { hotWallet, lightning } = useRuntime();
  const onchainBalanceSat = useStore(hotWallet.store, (state) => state.balanceSat);
  const lightningBalanceSat = useStore(lightning.store, (state) => state.balanceSat);
  return {
    onchainBalanceSat,
    lightningBalanceSat,
    totalBalanceSat: onchainBalanceSat + lightningBalanceSat,
  };
}
