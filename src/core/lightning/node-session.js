import { createSeedSigner } from '../onchain/seed-signer.js';
import { sanitizeNote } from '../payments/untrusted-text.js';
import { createSerialQueue } from '../scheduling.js';
import { readImportedPayments } from './backup-data.js';
import { createChannelFunding } from './channel-funding.js';
import { loadRecovery } from './recovery/recovery.js';
import { createReminderScheduler } from './reminders.js';

/**
 * Creates the node, which is not started yet, with everything that needs it or its keys, and
 * keeps `state` current with what the node reports.
 */
export async function openNodeSession(dependencies) {
  const { services, registry, vault, chain, hotWallet, labels, state, emitter } = dependencies;
  const { network, database, clock } = services;
  const { installationId, keys } = await vault.getEngineSecrets();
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
  let isStopped = false;

  function updateHistory(readPayments, changes) {
    return enqueueUpdate(async () => {
      const payments = await readPayments();
      if (isStopped) return;
      state.history.setPayments(payments);
      state.publish(changes?.());
      state.saveSummary();
    });
  }

  async function loadHistory() {
    await updateHistory(() => node.listPayments());
    state.history.addPayments(await readImportedPayments(database));
    state.publish();
  }

  /** An event can be lost in a crash, so 'ready' is reported only with the stored payments. */
  async function handleReady() {
    try {
      await updateHistory(
        () => node.listPayments(),
        () => (nodeStatus === 'ready' ? { status: 'ready', unavailableError: null } : {}),
      );
    } catch (error) {
      nodeStatus = 'unavailable';
      state.publish(describeUnavailability(error.code ?? 'ENGINE_STORAGE_FAILED'));
    }
    runMaintenance();
  }

  function handleStateChange() {
    const { status, unavailableCode, routing, blockHeight } = node.getState();
    const hasStatusChanged = status !== nodeStatus;
    const { savingsTxids, departedItems } = state.getSummary();
    nodeStatus = status;

    if (status === 'unavailable') {
      state.publish(describeUnavailability(unavailableCode));
      if (hasStatusChanged) recovery.check();
    } else if (status === 'ready') {
      state.recordNodeState(node);
      state.publish({ routing, blockHeight });
      state.saveSummary();
      reminders.update();
      if (hasStatusChanged) handleReady();
    } else {
      state.publish({ status: 'starting', unavailableError: null, routing });
    }

    const summary = state.getSummary();
    const isSavingsBehind =
      summary.savingsTxids.length > savingsTxids.length ||
      summary.departedItems.length > departedItems.length;
    if (isSavingsBehind) hotWallet.sync();
  }

  async function handlePaymentEvent({ type, payment }) {
    const { paymentHash } = payment;
    await updateHistory(() => [payment]);
    if (isStopped || type === 'paymentPending') return;
    emitter.emit({ type, paymentHash, activity: state.history.getActivity(paymentHash) });

    const note = type === 'paymentReceived' && sanitizeNote(payment.description ?? '');
    // Without its label the activity still shows the invoice's description.
    if (note) await labels.mergeLabels([[`payment:${paymentHash}`, { note }]]).catch(() => {});
  }

  const unsubscribe = node.onEvent((event) => {
    handleStateChange();
    if (event.payment) handlePaymentEvent(event);
    if (event.channel) emitter.emit({ type: event.type, channelId: event.channel.id });
  });

  /** Continues whatever waits for the chain. Never rejects. */
  async function runMaintenance() {
    if (isStopped) return;
    await Promise.all([funding.settleReservations(), recovery.check(), reminders.update()]);
  }

  return {
    node,
    funding,
    recovery,
    reminders,
    loadHistory,
    runMaintenance,
    waitForPaymentEvents: () => enqueueUpdate(() => {}),
    async startNode() {
      await node.start();
      if (!isStopped) handleStateChange();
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
