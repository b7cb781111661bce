import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { bytesToHex } from '@noble/hashes/utils.js';

import { createEventCollector } from '../../src/engine/ldk-values.js';
import { createPeerSockets } from '../../src/engine/peer-sockets.js';
import { waitUntil } from '../wait-until.js';
import { loadLdk } from './load-ldk.js';
import { createPeerChannels } from './peer-channels.js';
import { createPeerNode } from './peer-node.js';
import { createPeerPayments } from './peer-payments.js';

const TICK_INTERVAL_MS = 60_000;

/**
 * A Lightning routing node on the regtest `chain`, in memory. `name` selects its keys, and the
 * remaining options are those of `createPeerConfig`.
 */
export async function createRegtestPeer(options) {
  let peer = await startPeer(options);
  const { nodeId, address } = peer;
  const methodNames = Object.keys(peer).filter((name) => typeof peer[name] === 'function');
  return {
    ...Object.fromEntries(methodNames.map((name) => [name, (argument) => peer[name](argument)])),
    nodeId,
    address,
    /** A stopped peer lets go of LDK's objects, so that a test's hooks do not keep them alive. */
    async stop() {
      const stoppedPeer = peer;
      peer = null;
      await stoppedPeer?.stop();
    },
  };
}

async function startPeer({
  chain,
  name = 'peer',
  host = '127.0.0.1',
  port = 0,
  clock = Date,
  ...configOptions
}) {
  await loadLdk();
  const node = createPeerNode({ chain, name, ...configOptions });
  const { manager, monitors, broadcaster } = node;
  const payments = createPeerPayments({ ...node, clock });
  const channels = createPeerChannels({ ...node, chain, configOptions });
  const collector = createEventCollector();
  const connections = new Map();
  const sockets = createPeerSockets({
    manager,
    routingHandler: node.gossipSync.as_RoutingMessageHandler(),
    nodeSigner: node.keysManager.as_NodeSigner(),
    logger: node.logger,
    nowSeconds: Math.floor(clock.now() / 1000),
    onWrite: (socketId, bytes) => connections.get(socketId)?.write(bytes),
    onClose: (socketId) => connections.get(socketId)?.end(),
  });
  let nextSocketId = 1;
  let isOnline = true;
  let isChainStale = false;

  function takeEvents() {
    sockets.processEvents();
    manager.as_EventsProvider().process_pending_events(collector.handler);
    return [...collector.takeEvents(), ...monitors.takeEvents()];
  }

  function submitTransaction({ transactionHex }) {
    try {
      chain.submitTransaction(transactionHex);
    } catch {
      // LDK also broadcasts transactions that are already known, conflicting or not yet final.
    }
  }

  function runStep(action) {
    if (isChainStale) {
      isChainStale = false;
      node.followChain();
    }
    const result = action();
    for (let events = takeEvents(); events.length > 0; events = takeEvents()) {
      for (const event of events) [payments, channels].forEach((part) => part.handleEvent(event));
    }
    broadcaster.takeTransactions().forEach(submitTransaction);
    sockets.flush();
    return result;
  }

  function scheduleChainStep() {
    if (!isChainStale) queueMicrotask(() => runStep(() => {}));
    isChainStale = true;
  }

  function addConnection(connection, nodeId) {
    const socketId = nextSocketId++;
    connections.set(socketId, connection);
    connection.on('data', (bytes) => runStep(() => sockets.readSocket(socketId, bytes)));
    // 'close' follows every error.
    connection.on('error', () => {});
    connection.on('close', () => {
      connections.delete(socketId);
      runStep(() => sockets.closeSocket(socketId));
    });
    runStep(() => sockets.openSocket(socketId, nodeId));
  }

  function setOnline(value) {
    isOnline = value;
    if (isOnline) return;
    for (const [socketId, connection] of connections) {
      connection.destroy();
      runStep(() => sockets.closeSocket(socketId));
    }
  }

  const server = createServer({ noDelay: true }, (connection) =>
    isOnline ? addConnection(connection) : connection.destroy(),
  );
  await once(server.listen(port, host), 'listening');
  const unsubscribe = chain.subscribe(({ type }) => {
    if (type === 'block' || type === 'reorganization') scheduleChainStep();
  });
  scheduleChainStep();
  // Only the manager's timer runs: pings would drop a wallet that a debugger has paused.
  const tick = () => runStep(() => manager.timer_tick_occurred());
  const tickTimer = setInterval(tick, TICK_INTERVAL_MS);

  const nodeId = bytesToHex(manager.get_our_node_id());
  const stepMethods = Object.entries({ ...payments.methods, ...channels.methods }).map(
    ([methodName, method]) => [methodName, (argument) => runStep(() => method(argument))],
  );
  return {
    ...Object.fromEntries(stepMethods),
    nodeId,
    address: { nodeId, host, port: server.address().port },
    getGraph: () => node.graph,
    isConnected: sockets.isConnected,
    signCommitment: node.signCommitment,
    sendMessage: ({ nodeId: recipientId, typeId, payload }) =>
      runStep(() => sockets.sendMessage(recipientId, typeId, payload)),
    setOnline,
    tick,
    async connect(address) {
      addConnection(
        connect({ host: address.host, port: address.port, noDelay: true }),
        address.nodeId,
      );
      await waitUntil(() => sockets.isConnected(address.nodeId));
    },
    async stop() {
      clearInterval(tickTimer);
      unsubscribe();
      setOnline(false);
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
