import { WalletError } from '../../errors.js';
import { createSerialQueue } from '../../scheduling.js';
import { createCoalescedTask } from '../../coalesced-task.js';
import { createChainReader } from './chain-reader.js';

/** With an older view of the chain, the node could accept an HTLC that has already expired. */
const MAX_CHAIN_AGE_MS = 10 * 60_000;
const MAX_POLL_AGE_MS = 30_000;
// A server with an older tip has stopped following the chain. Regtest mines only on demand.
const MAX_TIP_AGES_MS = { mainnet: 6 * 3_600_000, regtest: Infinity };

/** Brings the engine to the tip after every poll of `chain`, and broadcasts its transactions. */
export function createChainSync({ session, chain, clock, network, getSavingsScript, onPassEnd }) {
  const enqueueBroadcast = createSerialQueue();
  let syncedTip = null;
  let syncedAtMs = null;
  let isServerStalled = false;
  let hasFailedBroadcast = false;
  let isClosed = false;
  let unsubscribe = null;

  const isRecent = (timeMs, maxAgeMs) =>
    timeMs !== null && Math.abs(clock.now() - timeMs) < maxAgeMs;
  const isSynced = () => isRecent(syncedAtMs, MAX_CHAIN_AGE_MS);

  async function applyChain(reader, firstWatchList) {
    const [tipWithHeader, unconfirmedTxids, reserveTransactions] = await Promise.all([
      reader.readTip(),
      reader.findUnconfirmedTxids(firstWatchList),
      reader.readScriptTransactions(firstWatchList.reserveScript),
    ]);
    let update = {
      unconfirmedTxids,
      confirmations: await reader.findConfirmations(firstWatchList),
    };
    // Each confirmation can add outputs to watch, whose spends may have confirmed as well.
    do {
      if (update.unconfirmedTxids.length + update.confirmations.length > 0) await reader.checkTip();
      const parameters = { ...update, tip: tipWithHeader, reserveTransactions };
      const watchList = await session.call('applyChainUpdate', parameters);
      update = { unconfirmedTxids: [], confirmations: await reader.findConfirmations(watchList) };
    } while (update.confirmations.length > 0);
  }

  async function runPass() {
    const { tip, feeEstimate, lastOnlineAtMs } = chain.store.getState();
    // The server setting has just changed, and its first poll starts another pass.
    if (tip === null) return;
    const savingsScript = await getSavingsScript();
    const watchList = await session.call('beginChainSync', { feeEstimate, savingsScript });
    const reader = createChainReader({ client: chain.client, network, tip });
    await reader.checkProgress(watchList.tip);
    const isNewTip = tip.hash !== syncedTip?.hash;
    if (isNewTip) await applyChain(reader, watchList);
    if (isNewTip || hasFailedBroadcast) {
      hasFailedBroadcast = false;
      await session.call('finishChainSync');
    }
    reader.checkComplete();
    if (isNewTip) syncedTip = await reader.readTip();
    isServerStalled = clock.now() - syncedTip.timeMs > MAX_TIP_AGES_MS[network];
    if (!isServerStalled) syncedAtMs = lastOnlineAtMs;
  }

  const passes = createCoalescedTask(async () => {
    if (isClosed) return;
    try {
      await runPass();
    } catch {
      // The next poll repeats the whole pass; until one succeeds, `isSynced` tells.
      syncedTip = null;
    }
    if (!isClosed) onPassEnd();
  });

  /** Polls the server, syncs, and sends the transactions that follow from it. Never rejects. */
  async function sync() {
    await chain.refresh();
    await passes.waitUntilIdle();
    await enqueueBroadcast(() => {});
  }

  async function broadcastTransaction({ txid, transactionHex }) {
    if (isClosed) return;
    try {
      await chain.client.broadcastTransaction(transactionHex);
      session.notify('reportBroadcast', { txid, isConflicted: false });
    } catch (error) {
      // A refusal is tried again at the next block, and an unknown outcome at the next poll.
      if (error.code !== 'BROADCAST_REJECTED') hasFailedBroadcast = true;
      else if (error.details.reason === 'inputsSpent') {
        session.notify('reportBroadcast', { txid, isConflicted: true });
      }
    }
  }

  return {
    isSynced,
    isServerStalled: () => isServerStalled,
    sync,
    start() {
      unsubscribe = chain.onChange(passes.run);
      const { status, lastOnlineAtMs } = chain.store.getState();
      if (status === 'online' && isRecent(lastOnlineAtMs, MAX_POLL_AGE_MS)) passes.run();
      else chain.refresh();
    },
    async waitUntilSynced() {
      if (!isSynced()) await passes.waitUntilIdle();
      if (!isSynced()) await sync();
      if (!isSynced())
        throw new WalletError('CHAIN_NOT_SYNCED', 'the chain sync has not succeeded');
    },
    /** In order, because a child needs its parent in the mempool. */
    broadcast: (output) => enqueueBroadcast(() => broadcastTransaction(output)),
    waitForBroadcasts: () => enqueueBroadcast(() => {}),
    close() {
      isClosed = true;
      unsubscribe?.();
    },
  };
}
