import { createStore } from 'zustand/vanilla';

import { WalletError } from '../errors.js';
import { getChainKey } from './address-book.js';
import { createBoostPlanner } from './boost-planner.js';
import { createBroadcaster } from './broadcaster.js';
import { assertPlanIsCurrent } from './plans.js';
import { createSendPlanner } from './send-planner.js';
import { signPlan } from './signing.js';
import { forEachInSteps, runInSlices } from './steps.js';
import { COMPLETE_SCAN, createSynchronizer, INITIAL_SCAN, INITIAL_SEARCH } from './synchronizer.js';
import { formatOutpoint } from './transaction-codec.js';
import { createWalletState } from './wallet-state.js';
import { createWalletStorage } from './wallet-storage.js';

const INITIAL_VIEW = {
  balanceSat: 0,
  spendableSat: 0,
  pendingSat: 0,
  utxos: [],
  activities: [],
  receiveAddresses: {},
  reservedTxids: [],
  unreadableAddressCount: 0,
  tipHeight: null,
  isHistoryLoaded: false,
  isSyncing: false,
  lastSyncedAtMs: null,
  errorCode: null,
  scan: INITIAL_SCAN,
  search: INITIAL_SEARCH,
};

/**
 * The on-chain side of one wallet `record`, hot or hardware. It works from the account xpubs and
 * never holds a private key: `signPlan` is given a signer. docs/onchain.md describes its rules.
 */
export function createOnchainWallet({ record, services, chain, labels, settings }) {
  const { network, database, clock } = services;
  const store = createStore(() => INITIAL_VIEW);
  const { id, fingerprint, accounts } = record;
  const storage = createWalletStorage({ database, walletId: id, fingerprint });
  const state = createWalletState({ record, network, storage, labels, store });
  const context = {
    record,
    network,
    clock,
    chain,
    labels,
    settings,
    store,
    storage,
    state,
    getChangeAddress: () => state.getNextAddress(getChainKeyOrDefault({ isChange: true })),
    assertPlanIsCurrent: (plan, history) =>
      assertPlanIsCurrent(plan, { walletId: id, history, utxos: store.getState().utxos }),
  };
  const { resendTransactions, ...broadcaster } = createBroadcaster(context);
  const synchronizer = createSynchronizer({ ...context, resendTransactions });
  const signingsByPlan = new WeakMap();
  let unsubscribers = [];

  async function start() {
    const summary = await state.loadSummary();
    const scan = state.getCheckpoint().isScanComplete ? COMPLETE_SCAN : INITIAL_SCAN;
    store.setState({ ...summary, scan });
    if (state.isStopped()) return;
    unsubscribers = [
      chain.onChange(() => synchronizer.sync()),
      labels.store.subscribe(state.refreshUtxos),
    ];
    synchronizer.sync();
  }

  function stop() {
    for (const unsubscribe of unsubscribers) unsubscribe();
    synchronizer.cancelSearch();
    return state.stop();
  }

  function getChainKeyOrDefault({ addressType, isChange }) {
    const defaultType =
      record.kind === 'hot' ? settings.store.getState().addressType : record.addressType;
    const chainKey = getChainKey({ addressType: addressType ?? defaultType, isChange });
    if (!state.addressBook.getChain(chainKey)) {
      throw new WalletError('ADDRESS_TYPE_UNKNOWN', `wallet ${id} has no chain ${chainKey}`);
    }
    return chainKey;
  }

  async function getNextAddress({ addressType, isChange }) {
    const chainKey = getChainKeyOrDefault({ addressType, isChange });
    await state.getHistory();
    return state.getNextAddress(chainKey);
  }

  /** A second tap, or a Retry, gets the first signature instead of a second transaction. */
  function signPlanOnce(plan, signer) {
    if (!signingsByPlan.has(plan)) {
      const signing = signCurrentPlan(plan, signer);
      signingsByPlan.set(plan, signing);
      signing.catch(() => signingsByPlan.delete(plan));
    }
    return signingsByPlan.get(plan);
  }

  async function signCurrentPlan(plan, signer) {
    context.assertPlanIsCurrent(plan, await state.getHistory());
    return signPlan({ plan, signer, accounts, readTransactionHex: storage.readTransactionHex });
  }

  async function listTransactions() {
    const { activities, entriesByTxid } = await state.getHistory();
    const transactions = [];
    await runInSlices(
      forEachInSteps(activities, ({ txidOrHash: txid, height, status }) => {
        const { record: transaction, isOwnFunded } = entriesByTxid.get(txid);
        const { inputs, outputs } = transaction;
        transactions.push({ txid, height, status, isOwnFunded, inputs, outputs });
      }),
    );
    return transactions;
  }

  return {
    id,
    store,
    start,
    stop,
    async erase() {
      await stop();
      await storage.erase();
    },
    ...synchronizer,
    getReceiveAddress: ({ addressType } = {}) => getNextAddress({ addressType, isChange: false }),
    getChangeAddress: ({ addressType } = {}) => getNextAddress({ addressType, isChange: true }),
    ...createSendPlanner(context),
    ...createBoostPlanner(context),
    signPlan: signPlanOnce,
    ...broadcaster,
    listTransactions,
    getTransactionHex: storage.readTransactionHex,
    // These three answer at once, for the history that `store` shows.
    isOwnScript: (script) => Boolean(state.addressBook.getByScript(script)),
    hasTransaction: (txid) => state.getPublishedHistory()?.entriesByTxid.get(txid)?.isLive ?? false,
    getSpendingTxid: (outpoint) =>
      state.getPublishedHistory()?.spendersByOutpoint.get(formatOutpoint(outpoint))?.txid ?? null,
  };
}
