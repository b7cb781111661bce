import { getScriptAddress } from '../onchain/addresses.js';
import { createSeedSigner } from '../onchain/seed-signer.js';
import { createSerialQueue } from '../scheduling.js';
import { readImportedPayments } from './backup-data.js';
import { createChannelFunding } from './channel-funding.js';
import { createCoalescedTask } from '../coalesced-task.js';
import { loadRecovery } from './recovery/recovery.js';
import { createReminderScheduler } from './reminders.js';
import { getAnchorReserveScript } from './static-outputs.js';

/**
 * Creates the node, which is not started yet, with everything that needs it or its keys, and
 * keeps `state` current with what the node reports.
 */
export async function openNodeSession(dependencies) {
  const { services, registry, vault, chain, hotWallet, state, emitter } = dependencies;
  const { network, database, clock } = services;
  const { installationId, keys } = await vault.getEngineSecrets();
  state.setReserveAddress(getScriptAddress(getAnchorReserveScript(keys), network));
  const getSavingsScript = async () =>
    (await hotWallet.getChangeAddress({ addressType: 'p2wpkh' })).script;

  const node = services.createLightningNode({
    network,
    keys,
    installationId,
    database: services.lightningDatabase,
    routingDatabase: database,
    chain,
    clock,
    getSavingsScript,
  });
  const funding = createChannelFunding({
    hotWallet,
    signer: createSeedSigner({ vault, network }),
    node,
    recoveryTagKey: keys.recoveryTagKey,
    waitUntilReady: dependencies.waitUntilReady,
  });
  const reminders = createReminderScheduler({ ...services, chain, node });
  const recovery = await loadRecovery({
    services,
    registry,
    chain,
    hotWallet,
    node,
    keys,
    installationId,
    state,
    getSavingsScript,
  });

  // The channels in a summary that was copied from another phone are lost channels here.
  const formerSummary = state.getSummary();
  state.bindInstallation(installationId);
  if (formerSummary.installationId !== installationId) {
    await recovery.addRecords(listRecoverableRecords(formerSummary));
  }

  // Payment updates are applied in order, so a slow read never overwrites a newer event.
  const enqueueUpdate = createSerialQueue();
  let nodeStatus = 'stopped';
  let isHistoryLoaded = false;
  let isStopped = false;

  function saveAndPublish(changes) {
    if (isStopped) return;
    state.publish(changes);
    state.saveSummary();
  }

  function loadHistory() {
    return enqueueUpdate(async () => {
      await state.history.loadPayments({
        nodePayments: await node.listPayments(),
        importedPayments: await readImportedPayments(database),
      });
      isHistoryLoaded = true;
      saveAndPublish();
    });
  }

  /** An event can be lost in a crash, so 'ready' is reported only with the stored payments. */
  async function handleReady() {
    try {
      await loadHistory();
      if (nodeStatus === 'ready') saveAndPublish({ status: 'ready', unavailableError: null });
    } catch (error) {
      nodeStatus = 'unavailable';
      state.publish(describeUnavailability(error.code ?? 'ENGINE_STORAGE_FAILED'));
    }
    runMaintenance();
  }

  const savingsCatchUp = createCoalescedTask(async () => {
    const { departedItems } = state.getSummary();
    if (departedItems.length === 0) return;
    await hotWallet.sync({ isFull: true });
    if (hotWallet.store.getState().errorCode === null) state.removeDepartedItems(departedItems);
  });

  /**
   * A phone's backup restores the summary but never the node's storage. The summary is then the
   * only record of the channels that peers opened.
   */
  function recoverForgottenRecords(previousSummary) {
    // A database that refuses this write also keeps that summary, for the next start.
    recovery.addRecords(listRecoverableRecords(previousSummary)).catch(() => {});
  }

  function readNodeState() {
    if (isStopped) return;
    const { status, unavailableCode, routing, blockHeight, isChainSynced, isServerStalled } =
      node.getState();
    const hasStatusChanged = status !== nodeStatus;
    nodeStatus = status;

    if (status === 'unavailable') {
      state.publish(describeUnavailability(unavailableCode));
      if (hasStatusChanged) recovery.check();
    } else if (status === 'ready') {
      const previousSummary = state.getSummary();
      state.recordNodeState(node);
      if (hasStatusChanged) recoverForgottenRecords(previousSummary);
      saveAndPublish({ routing, blockHeight, isChainSynced, isServerStalled });
      reminders.update();
      if (state.getSummary().savingsTxids.length > previousSummary.savingsTxids.length)
        hotWallet.sync();
      if (hasStatusChanged) handleReady();
    } else {
      state.publish({ status: 'starting', unavailableError: null, routing });
    }
  }

  function handlePaymentEvent({ type, payment }) {
    return enqueueUpdate(() => {
      const { paymentHash } = payment;
      state.history.setPayment(payment);
      saveAndPublish();
      if (isStopped || type === 'paymentPending') return;
      emitter.emit({ type, paymentHash, activity: state.history.getActivity(paymentHash) });
    });
  }

  const unsubscribe = node.onEvent((event) => {
    readNodeState();
    if (event.payment) handlePaymentEvent(event);
    if (event.channel) emitter.emit({ type: event.type, channelId: event.channel.id });
  });

  /** Continues whatever waits for the chain. Never rejects. */
  async function runMaintenance() {
    if (isStopped) return;
    await Promise.all([
      funding.settleReservations(),
      recovery.check(),
      reminders.update(),
      savingsCatchUp.run(),
    ]);
  }

  return {
    node,
    funding,
    recovery,
    reminders,
    readNodeState,
    runMaintenance,
    waitForHistory: () => (isHistoryLoaded ? Promise.resolve() : loadHistory()),
    waitForPaymentEvents: () => enqueueUpdate(() => {}),
    async startNode() {
      await node.start();
      readNodeState();
    },
    async stop() {
      isStopped = true;
      unsubscribe();
      await Promise.all([recovery.stop(), node.stop()]);
      await Promise.all([enqueueUpdate(() => {}), reminders.waitUntilIdle()]);
    },
  };
}

export function describeUnavailability(code) {
  return { status: 'unavailable', unavailableError: { code, details: {} } };
}

/** The channels and approved peers in `summary` that another phone would need for a recovery. */
export function listRecoverableRecords({ channels, peers }) {
  return {
    channels: channels.filter(({ state, fundingTxid }) => state !== 'closed' && fundingTxid),
    peers: peers.filter(({ isApproved }) => isApproved),
  };
}
