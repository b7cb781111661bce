import { createCoalescedTask } from './coalesced-task.js';

/** Whether an on-chain activity or transaction still counts toward the balance. */
export function isLiveTransaction({ status }) {
  return status === 'pending' || status === 'confirmed';
}

/**
 * The on-chain wallet's knowledge, in the form that `computeBalanceBreakdown` takes.
 * `onChange` is called when `repaidChannelIds` changes, which takes an asynchronous read.
 */
export function createSavingsView({ hotWallet, getChannels, onChange }) {
  let indexedActivities = null;
  let txids = new Set();
  let repaidChannelIds = new Set();

  // A cooperative close can reach Savings before the node knows its txid, or while it cannot run.
  const repaymentSearch = createCoalescedTask(async () => {
    const channels = getChannels().filter(({ state }) => state !== 'closed');
    const transactions = channels.length > 0 ? await hotWallet.listTransactions() : [];
    const outpoints = new Set(
      transactions.filter(isLiveTransaction).map(({ inputs }) => inputs[0]),
    );
    const channelIds = channels
      .filter(({ fundingTxid, fundingVout }) => outpoints.has(`${fundingTxid}:${fundingVout}`))
      .map(({ id }) => id);
    if (channelIds.join() === [...repaidChannelIds].join()) return;
    repaidChannelIds = new Set(channelIds);
    onChange();
  });

  function getSavings() {
    const { activities, reservedTxids } = hotWallet.store.getState();
    if (activities !== indexedActivities) {
      indexedActivities = activities;
      txids = new Set(activities.filter(isLiveTransaction).map(({ txidOrHash }) => txidOrHash));
      // The on-chain wallet reports its own read failure; the next change searches again.
      repaymentSearch.run().catch(() => {});
    }
    return { txids, reservedTxids: new Set(reservedTxids), repaidChannelIds };
  }

  return { getSavings };
}
