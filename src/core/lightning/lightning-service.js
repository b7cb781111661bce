import { HOT_WALLET_ID } from '../constants.js';
import { createEmitter } from '../emitter.js';
import { WalletError } from '../errors.js';
import { decodeInvoice } from '../payments/bolt11.js';
import { MSAT_PER_SAT } from '../payments/lightning-amounts.js';
import { addImportedPayments, buildBackupData, validateBackupData } from './backup-data.js';
import { describeUnavailability, listRecoverableRecords, openNodeSession } from './node-session.js';
import { createSpendingState } from './spending-state.js';
import { createTransferQuoter } from './transfer-quote.js';
import { listWipeBlockers } from './wipe-blockers.js';

/**
 * Spending: the Lightning node as the wallet uses it. At every moment the wallet's total is the
 * on-chain wallet's `balanceSat` plus this store's. Start it after `hotWallet`.
 */
export function createLightningService({ services, registry, vault, chain, hotWallet }) {
  const { database, notifications, appState } = services;
  const state = createSpendingState({ database, hotWallet });
  const { store } = state;
  const emitter = createEmitter();
  const transfersByQuote = new WeakMap();
  let unsubscribers = [];
  let sessionOpening = null;
  let session = null;
  let isStopped = false;

  async function start() {
    await state.load();
    unsubscribers = [
      hotWallet.store.subscribe(handleSavingsChange),
      chain.onChange(() => session?.runMaintenance()),
      appState.subscribe((appStatus) => appStatus === 'active' && handleForeground()),
    ];
    refreshNotificationPermission();
    restartNode();
  }

  async function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    await sessionOpening?.catch(() => {});
    await session?.stop();
    await state.waitUntilSaved();
    state.publish(describeUnavailability('LIGHTNING_UNAVAILABLE'));
  }

  /** Resolves once the node exists, whether or not it runs. */
  async function getSession() {
    if (isStopped) throw new WalletError('LIGHTNING_UNAVAILABLE', 'the service is stopped');
    sessionOpening ??= openSession().catch((error) => {
      sessionOpening = null;
      throw error;
    });
    return sessionOpening;
  }

  async function openSession() {
    const dependencies = { services, registry, vault, chain, hotWallet, state, emitter };
    session = await openNodeSession({ ...dependencies, waitUntilReady });
    return session;
  }

  /** Starts the node, or tries again when it is unavailable. Never rejects. */
  async function restartNode() {
    try {
      await getSession();
      // The history shows before the node is ready, and even if it never is.
      if (!isStopped) await Promise.all([session.startNode(), session.waitForHistory()]);
    } catch (error) {
      state.publish(describeUnavailability(error.code ?? 'LIGHTNING_UNAVAILABLE'));
    }
  }

  function handleSavingsChange(savings, previousSavings) {
    state.publish();
    const hasHistoryChanged =
      savings.activities !== previousSavings.activities ||
      savings.scan.status !== previousSavings.scan.status;
    if (hasHistoryChanged) session?.recovery.check();
  }

  function handleForeground() {
    refreshNotificationPermission();
    refresh();
  }

  /** Syncs the node with the chain and reconnects to its peers. Never rejects. */
  async function refresh() {
    if (store.getState().status === 'unavailable') await restartNode();
    if (store.getState().status !== 'ready') return;
    await session.node.sync();
    await session.runMaintenance();
  }

  async function refreshNotificationPermission(readPermission = notifications.getPermission) {
    const notificationPermission = await readPermission().catch(() => 'denied');
    const hasChanged = notificationPermission !== store.getState().notificationPermission;
    state.publish({ notificationPermission });
    if (hasChanged && !isStopped) await session?.reminders.update({ isForced: true });
  }

  /** Resolves when the node is ready, and rejects with the reason when it is unavailable. */
  function waitUntilReady() {
    session?.readNodeState();
    return new Promise((resolve, reject) => {
      const settle = ({ status, unavailableError }) => {
        if (status === 'starting') return;
        unsubscribe();
        if (status === 'ready') resolve();
        else reject(new WalletError(unavailableError.code, 'the Lightning node is unavailable'));
      };
      const unsubscribe = store.subscribe(settle);
      settle(store.getState());
    });
  }

  async function getReadyNode() {
    await waitUntilReady();
    return session.node;
  }

  async function createInvoice({ amountSat = null, note = '' } = {}) {
    const node = await getReadyNode();
    const amountMsat = amountSat ? amountSat * MSAT_PER_SAT : null;
    const { invoice, paymentHash, expiresAtMs } = await node.createInvoice({
      amountMsat,
      description: note,
    });
    return { encoded: invoice, paymentHash, amountSat, expiresAtMs };
  }

  /** Resolves with the payment's activity once the attempt is stored. */
  async function pay({ invoice, amountMsat, maxFeeMsat }) {
    const node = await getReadyNode();
    // The node knows its own payments, but not those imported from a backup file.
    const { paymentHash } = decodeInvoice(invoice);
    const previous = state.history.getActivity(paymentHash);
    if (previous?.status === 'confirmed' && previous.direction === 'out') {
      throw new WalletError('INVOICE_ALREADY_PAID', `payment ${paymentHash} has succeeded`);
    }
    // After ENGINE_INTERRUPTED the store must not say 'ready' until the outcome is in it.
    const payment = await node
      .pay({ invoice, amountMsat, maxFeeMsat })
      .finally(session.readNodeState);
    await session.waitForPaymentEvents();
    state.history.addPayment(payment);
    state.publish();
    return state.history.getActivity(paymentHash);
  }

  /** Opens the channel of `quote` and resolves with it. One quote opens at most one channel. */
  function startTransfer(quote) {
    if (!transfersByQuote.has(quote)) {
      const transfer = runTransfer(quote);
      transfersByQuote.set(quote, transfer);
      // A retry is safe after a failure: the quote's coins can be spent only once.
      transfer.catch(() => transfersByQuote.delete(quote));
    }
    return transfersByQuote.get(quote);
  }

  async function runTransfer(quote) {
    if (!registry.getWallet(HOT_WALLET_ID).backedUp) {
      throw new WalletError('TRANSFER_NEEDS_BACKUP', 'backedUp is false');
    }
    await waitUntilReady();
    await session.recovery.preparePeerContact(quote.peer);
    return session.funding.openChannel(quote);
  }

  async function approvePeer({ nodeId, host, port }) {
    const node = await getReadyNode();
    if (nodeId === node.getState().nodeId) {
      throw new WalletError('NODE_ID_IS_OWN', `nodeId ${nodeId} is this node's own`);
    }
    await session.recovery.preparePeerContact({ nodeId });
    await node.approvePeer({ nodeId, host, port });
  }

  async function exportBackupData() {
    const { recovery, waitForHistory } = await getSession();
    await waitForHistory();
    const { channels, peers } = listRecoverableRecords(state.getSummary());
    return buildBackupData({
      channels: [...channels, ...recovery.getLostChannels().filter(({ isFinal }) => !isFinal)],
      peers: [...recovery.getPeers(), ...peers],
      activities: state.history.listActivities(),
    });
  }

  /** Merges a backup file's channels, peers and payments. Contacts no peer. */
  async function importBackupData(data) {
    const { channels, peers, payments } = validateBackupData(data);
    const { recovery } = await getSession();
    await addImportedPayments(database, payments);
    await state.history.loadPayments({ importedPayments: payments });
    state.publish();
    await recovery.addRecords({ channels, peers });
  }

  return {
    store,
    start,
    stop,
    refresh,
    restartNode,
    waitUntilReady,
    onEvent: emitter.subscribe,

    createInvoice,
    pay,
    getActivity: state.history.getActivity,

    ...createTransferQuoter({ hotWallet, getSummary: state.getSummary }),
    startTransfer,
    closeChannel: async (request) => (await getReadyNode()).closeChannel(request),
    approvePeer,
    removePeer: async ({ nodeId }) => (await getReadyNode()).removePeer({ nodeId }),
    requestNotificationPermission: () =>
      refreshNotificationPermission(notifications.requestPermission),

    checkRecovery: async () => (await getSession()).recovery.checkNow(),
    approveRecovery: async (channelIds) =>
      (await getSession()).recovery.approveRecovery(channelIds),
    recoverFromPeer: async (peer) => (await getSession()).recovery.recoverFromPeer(peer),
    postponeRecovery: async () => (await getSession()).recovery.postpone(),

    getWipeBlockers: () => listWipeBlockers(store.getState()),
    exportBackupData,
    validateBackupData,
    importBackupData,
  };
}
