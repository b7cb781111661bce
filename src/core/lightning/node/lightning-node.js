import { createEmitter } from '../../emitter.js';
import { createChannelFlow } from './channel-flow.js';
import { createEngineRun } from './engine-run.js';
import { createPaymentFlow } from './payment-flow.js';
import { readPayment, readPayments } from './payment-rows.js';
import { createSupervisor } from './supervisor.js';

const EMPTY_SNAPSHOT = {
  blockHeight: null,
  routing: { status: 'idle', progress: 0 },
  channels: [],
  balances: {
    totalSat: 0,
    canSendSat: 0,
    inboundCapacitySat: 0,
    anchorReserveSat: 0,
    anchorReserveTxids: [],
    items: [],
  },
  peers: [],
};

/**
 * The `LightningNode` over the LDK engine; docs/lightning.md describes its interface.
 *
 * `options` are { network, keys, installationId, database, routingDatabase, chain, clock,
 * getSavingsScript }, and the two that differ by platform:
 * - startEngine({ onMessage, onExit }) returns { send(text), terminate() }.
 * - connectTcp({ host, port, onOpen, onData, onClose }) returns { write(bytes), close() }.
 */
export function createEngineLightningNode(options) {
  const { keys, database, clock } = options;
  const events = createEmitter();
  let snapshot = EMPTY_SNAPSHOT;
  let syncState = { isChainSynced: false, isServerStalled: false };

  const supervisor = createSupervisor({
    clock,
    createRun: ({ onFailure }) =>
      createEngineRun({
        options,
        onSnapshot: handleSnapshot,
        onEvent: emitEvent,
        onSyncChange: handleSyncChange,
        onFailure,
      }),
    onStatusChange: handleStatusChange,
  });
  const { waitForRun } = supervisor;

  function readSyncState() {
    const chainSync = supervisor.getRun()?.chainSync;
    return {
      isChainSynced: chainSync?.isSynced() ?? false,
      isServerStalled: chainSync?.isServerStalled() ?? false,
    };
  }

  /** Listeners run outside the release of a batch, so that a faulty one cannot interrupt it. */
  function emitEvent(event) {
    queueMicrotask(() => events.emit(event));
  }

  function handleSnapshot(newSnapshot) {
    const channelEvents =
      snapshot === EMPTY_SNAPSHOT ? [] : listChannelEvents(snapshot.channels, newSnapshot.channels);
    snapshot = newSnapshot;
    emitEvent({ type: 'stateChanged' });
    channelEvents.forEach(emitEvent);
  }

  function handleStatusChange() {
    if (snapshot !== EMPTY_SNAPSHOT && !supervisor.getRun()) snapshot = markDisconnected(snapshot);
    syncState = readSyncState();
    emitEvent({ type: 'stateChanged' });
  }

  function handleSyncChange() {
    if (JSON.stringify(readSyncState()) === JSON.stringify(syncState)) return;
    syncState = readSyncState();
    emitEvent({ type: 'stateChanged' });
  }

  async function callEngine(method, parameters) {
    return (await waitForRun()).session.call(method, parameters);
  }

  return {
    start: supervisor.start,
    stop: supervisor.stop,
    onEvent: events.subscribe,
    getState: () => ({
      ...supervisor.getStatus(),
      nodeId: keys.nodeId,
      blockHeight: snapshot.blockHeight,
      ...readSyncState(),
      routing: snapshot.routing,
    }),
    listChannels: () => snapshot.channels,
    getBalances: () => snapshot.balances,
    listPeers: () => snapshot.peers,
    listPayments: () => readPayments(database),
    getPayment: (paymentHash) => readPayment(database, paymentHash),
    createInvoice: (parameters) => callEngine('createInvoice', parameters),
    pay: createPaymentFlow({ database, clock, waitForRun }),
    ...createChannelFlow({ waitForRun }),
    async approvePeer(peer) {
      const run = await waitForRun();
      await run.session.call('approvePeer', { peer });
      if (run.chainSync.isSynced()) run.connections.tryConnect(peer);
    },
    async removePeer(peer) {
      await callEngine('removePeer', { nodeId: peer.nodeId });
    },
    async releaseAnchorReserve() {
      await callEngine('releaseAnchorReserve');
    },
    async sync() {
      if (supervisor.getStatus().status === 'stopped') return;
      await supervisor.start();
      const run = supervisor.getRun();
      if (!run) return;
      if (!run.chainSync.isSynced()) run.connections.disconnectPeers();
      await run.chainSync.sync();
      if (run.chainSync.isSynced()) await run.connections.connectPeers();
    },
  };
}

function listChannelEvents(previousChannels, channels) {
  const isEnded = (state) => state === 'closing' || state === 'closed';
  return channels.flatMap((channel) => {
    const previousState = previousChannels.find(({ id }) => id === channel.id)?.state;
    if (channel.state === 'open' && previousState !== 'open')
      return { type: 'channelOpened', channel };
    if (isEnded(channel.state) && !isEnded(previousState))
      return { type: 'channelClosed', channel };
    return [];
  });
}

/** The last committed state, as it stands while no engine runs. */
function markDisconnected(snapshot) {
  return {
    ...snapshot,
    channels: snapshot.channels.map((channel) => ({ ...channel, isPeerConnected: false })),
    peers: snapshot.peers.map((peer) => ({ ...peer, isConnected: false })),
  };
}
