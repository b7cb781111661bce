import { bytesToHex } from '@noble/hashes/utils.js';

import { WalletError } from '../core/errors.js';
import { decodeBase64 } from '../core/lightning/node/base64.js';
import { encodePaymentRow } from '../core/lightning/node/payment-rows.js';
import { TICK_INTERVAL_MS } from '../core/lightning/node/protocol.js';
import { createAnchorReserve } from './anchor-reserve.js';
import { createChainUpdates } from './chain-updates.js';
import { createChannelAcceptance } from './channel-acceptance.js';
import { createChannelClosing } from './channel-closing.js';
import { hasAnchorOutputs, listLiveChannels } from './channel-details.js';
import { createChannelOpening } from './channel-opening.js';
import { createFeeBumper } from './fee-bumper.js';
import { loadLdkContext } from './ldk-context.js';
import { createEventCollector, encodeChannelId, readOutpoint } from './ldk-values.js';
import { getFundingScript } from './monitor-set.js';
import { createPaymentHistoryLimit } from './payment-history-limit.js';
import { createPeerDirectory } from './peer-directory.js';
import { createReceiving } from './receiving.js';
import { createSending } from './sending.js';
import { createSnapshot } from './snapshot.js';
import { createSweeper } from './sweeper.js';

/** LDK expects its manager's timer once a minute. */
const TICKS_PER_MANAGER_TICK = 60_000 / TICK_INTERVAL_MS;

/**
 * The Lightning node: a synchronous state machine with no clock, timer, socket or disk of its
 * own. A step is one of its `methods` followed by `finishStep`. `faults` name what made earlier
 * runs crash.
 */
export function createNode({ network, keys, rows, faults, host }) {
  const isManagerDiscarded = faults.some(({ kind }) => kind === 'manager');
  const context = loadLdkContext({ network, keys, rows, isManagerDiscarded, host });
  const { storage, chain, guard, broadcaster, monitors, records, routing, manager, sockets } =
    context;

  function savePayment(type, payment) {
    storage.writeRow(encodePaymentRow(payment));
    host.emit({ type: 'event', event: { type, payment } });
  }

  function addRecord(event, terms) {
    const id = encodeChannelId(event.channel_id);
    const { txid, vout } = readOutpoint(event.funding_txo);
    const hasAnchors = hasAnchorOutputs(event.channel_type);
    if (hasAnchors) reserve.allowRelease();
    records.add({
      ...terms,
      id,
      peerNodeId: bytesToHex(event.counterparty_node_id),
      hasAnchors,
      fundingTxid: txid,
      fundingVout: vout,
      fundingScript: getFundingScript(monitors.get(id)),
      createdAtMs: host.getNowMs(),
    });
  }

  const peers = createPeerDirectory(storage);
  const sweeper = createSweeper(context);
  const reserve = createAnchorReserve({ ...context, script: context.reserveScript, sweeper });
  const feeBumper = createFeeBumper({ ...context, reserve, logger: context.logger.ldkLogger });
  const opening = createChannelOpening({ ...context, peers, reserve, addRecord });
  const acceptance = createChannelAcceptance({ ...context, peers, reserve, addRecord });
  const closing = createChannelClosing(context);
  const nodeSecretKey = context.keysManager.get_node_secret_key();
  const receiving = createReceiving({ ...context, nodeSecretKey, savePayment });
  const { hasInvoice } = receiving;
  const sending = createSending({ ...context, hasInvoice, savePayment });
  const chainUpdates = createChainUpdates({ ...context, sweeper, reserve, sending });
  const eventHandlers = [
    routing,
    opening,
    acceptance,
    closing,
    sending,
    receiving,
    sweeper,
    feeBumper,
    createPaymentHistoryLimit(context),
  ];

  const collector = createEventCollector();
  const getSnapshot = () => createSnapshot({ ...context, peers, sweeper, reserve });
  let tickCount = 0;

  function takeEvents() {
    guard.takeRefusedOutpoints().forEach(closing.forceCloseByOutpoint);
    sockets.processEvents();
    manager.as_EventsProvider().process_pending_events(collector.handler);
    return [...collector.takeEvents(), ...monitors.takeEvents()];
  }

  function drainEvents() {
    for (let events = takeEvents(); events.length > 0; events = takeEvents()) {
      for (const event of events) eventHandlers.forEach((handler) => handler.handleEvent(event));
    }
  }

  function emitBroadcasts() {
    for (const transaction of broadcaster.takeTransactions()) {
      // Our commitment of an outdated channel is revoked: the peer would take the whole channel.
      if (records.findBySpend(transaction)?.isOutdated) continue;
      records.observeTransaction(transaction);
      const { txid, transactionHex } = transaction;
      host.emit({ type: 'broadcast', txid, transactionHex });
    }
  }

  /** Runs LDK until it is idle, and returns the rows that must be committed before the outputs. */
  function finishStep() {
    drainEvents();
    if (opening.hasOpenings()) {
      opening.failDisconnectedOpenings();
      drainEvents();
    }
    sending.finalizeAttempts();
    emitBroadcasts();
    sockets.flush();
    const hasMonitorChanges = context.monitorStorage.flush();
    if (manager.get_and_clear_needs_persistence() || hasMonitorChanges) context.saveManager();
    return { changes: storage.takeChanges(), snapshot: getSnapshot() };
  }

  function releaseUnusedReserve() {
    // Only the manager lists an accepted channel that its peer has not funded yet.
    const channels = [...getSnapshot().channels, ...listLiveChannels(manager)];
    const needsReserve = ({ hasAnchors, state }) => hasAnchors && state !== 'closed';
    const expectsChannel =
      opening.hasOpenings() || peers.list().some(({ isApproved }) => isApproved);
    if (!expectsChannel && !channels.some(needsReserve)) reserve.release();
  }

  function approvePeer(parameters) {
    // A reserve that is funded from here on is this installation's own, not another phone's.
    if (reserve.getBalanceSat() === 0) reserve.allowRelease();
    peers.approvePeer(parameters);
  }

  const methods = {
    tick() {
      sockets.tick();
      routing.tick();
      if (++tickCount % TICKS_PER_MANAGER_TICK !== 0) return;
      manager.timer_tick_occurred();
      receiving.removeExpiredInvoices();
    },
    openSocket({ socketId, nodeId }) {
      // A new channel needs the tip and a Savings script, and an HTLC needs the true height.
      if (!chain.getTip()) throw new WalletError('CHAIN_NOT_SYNCED', 'the tip is unknown');
      if (sockets.getNodeId(socketId) !== null) {
        throw new WalletError('INVALID_ARGUMENT', `socketId ${socketId} is in use`);
      }
      sockets.openSocket(socketId, nodeId);
    },
    readSocket({ socketId, data }) {
      const nodeId = sockets.getNodeId(socketId);
      if (nodeId === null) return;
      host.setFault({ kind: 'peer', id: nodeId });
      sockets.readSocket(socketId, decodeBase64(data));
    },
    closeSocket: ({ socketId }) => sockets.closeSocket(socketId),
    approvePeer,
    removePeer: peers.removePeer,

    beginChainSync: chainUpdates.beginChainSync,
    applyChainUpdate: chainUpdates.applyChainUpdate,
    finishChainSync() {
      closing.rebroadcastTransactions();
      monitors.rebroadcastClaims();
      sweeper.sweepOutputs();
      releaseUnusedReserve();
    },
    reportBroadcast: closing.reportBroadcast,
    releaseAnchorReserve() {
      reserve.allowRelease();
      releaseUnusedReserve();
    },

    createInvoice: receiving.createInvoice,
    getPaymentHash: sending.getPaymentHash,
    startPayment(parameters) {
      const payment = sending.startPayment(parameters);
      routing.pauseSync();
      return payment;
    },

    checkChannelOpen: opening.checkChannelOpen,
    negotiateChannel: opening.negotiateChannel,
    fundChannel: opening.fundChannel,
    abortChannelOpen: opening.abortChannelOpen,
    closeChannel: closing.closeChannel,
    checkCloseRequest: closing.checkCloseRequest,
    sendCloseRequest: closing.sendCloseRequest,
    sendCloseAllRequest: closing.sendCloseAllRequest,
  };

  for (const { kind, id } of faults) {
    if (kind === 'outdatedChannel') closing.abandonOutdatedChannel(id);
    if (kind !== 'peer') continue;
    peers.removePeer({ nodeId: id });
    closing.forceCloseByPeer(id);
  }
  sending.failForgottenAttempts();
  context.saveManager();

  return { nodeId: context.nodeId, methods, finishStep };
}
