/** Whether an on-chain activity or transaction still counts toward the balance. */
export function isLiveTransaction({ status }) {
  return status === 'pending' || status === 'confirmed';
}

/** What the on-chain wallet's current `balanceSat` already accounts for. */
export function createSavingsView(hotWallet) {
  return {
    hasTransaction(txid) {
      const { isHistoryLoaded, activities } = hotWallet.store.getState();
      if (isHistoryLoaded) return hotWallet.hasTransaction(txid);
      return activities.some(
        (activity) => activity.txidOrHash === txid && isLiveTransaction(activity),
      );
    },
    /** Whether the wallet still counts the coins that fund `channel`. */
    holdsFunding: (channel) =>
      hotWallet.store.getState().reservedTxids.includes(channel.fundingTxid),
    /** A cooperative close can arrive before the node knows its txid, or while it cannot run. */
    hasClosingTransaction: ({ fundingTxid: txid, fundingVout: vout }) =>
      hotWallet.getSpendingTxid({ txid, vout }) !== null,
  };
}
