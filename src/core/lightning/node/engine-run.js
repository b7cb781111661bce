import { createEmitter } from '../../emitter.js';
import { WalletError } from '../../errors.js';
import { createChainSync } from './chain-sync.js';
import { createEngineSession, createInterruptionError } from './engine-session.js';
import { readEngineRows } from './installation.js';
import { createPeerConnections } from './peer-connections.js';
import { ROUTING_ROW_PREFIX, TICK_INTERVAL_MS } from './protocol.js';

// Ticks are counted, not timed, so the time that the app spends suspended does not count.
const MAX_UNANSWERED_TICK_COUNT = 6;

/** One engine instance, from its start to its end, with its sockets, chain sync and timer. */
export function createEngineRun({ options, onSnapshot, onEvent, onSyncChange, onFailure }) {
  const { network, keys, installationId, database, routingDatabase, connectTcp } = options;
  const snapshotChanges = createEmitter();
  const routingTasks = new Set();
  let snapshot = null;
  let unansweredTickCount = 0;
  let isStarted = false;
  let isClosed = false;
  let rowsRead = null;

  const session = createEngineSession({
    ...options,
    onSnapshot: handleSnapshot,
    onOutput: handleOutput,
    onFailure,
  });
  const chainSync = createChainSync({
    ...options,
    session,
    onPassEnd() {
      connections.connectDuePeers();
      onSyncChange();
    },
  });
  const connections = createPeerConnections({
    session,
    connectTcp,
    canConnect: chainSync.isSynced,
    onRefusedData: resynchronize,
  });
  // The host owns the timer, because a hidden WebView's own timers are throttled.
  const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);

  function handleSnapshot(newSnapshot) {
    snapshot = newSnapshot;
    connections.handleSnapshot(snapshot);
    onSnapshot(snapshot);
    snapshotChanges.emit();
  }

  function handleOutput(output) {
    if (output.type === 'event') onEvent(output.event);
    else if (output.type === 'broadcast') chainSync.broadcast(output);
    else if (output.type === 'routingRead' || output.type === 'routingCommit')
      startRoutingTask(output);
    else connections.handleOutput(output);
  }

  /** Routing data can be fetched again, so its storage never delays or stops the engine. */
  function startRoutingTask({ type, requestId, prefix, changes }) {
    const addPrefix = ({ key, value }) => ({ key: ROUTING_ROW_PREFIX + key, value });
    const removePrefix = ({ key, value }) => ({ key: key.slice(ROUTING_ROW_PREFIX.length), value });
    const result =
      type === 'routingRead'
        ? routingDatabase.list(ROUTING_ROW_PREFIX + prefix).then((rows) => rows.map(removePrefix))
        : routingDatabase.commit(changes.map(addPrefix)).then(() => []);
    const task = result
      .catch(() => null)
      .then((rows) => {
        routingTasks.delete(task);
        session.notify('resolveStorageRequest', { requestId, rows });
      });
    routingTasks.add(task);
  }

  /** After a long suspension, no peer is heard until the node has seen the chain again. */
  function resynchronize() {
    connections.disconnectPeers();
    onSyncChange();
    chainSync.sync();
  }

  function handleTick() {
    if (++unansweredTickCount > MAX_UNANSWERED_TICK_COUNT) {
      return session.fail(new WalletError('ENGINE_CRASHED', 'the engine does not answer'));
    }
    if (!isStarted) return;
    connections.tick();
    onSyncChange();
    // A rejection means that the session has closed, which is reported on its own.
    session.call('tick').then(
      () => (unansweredTickCount = 0),
      () => {},
    );
  }

  return {
    session,
    connections,
    chainSync,
    getSnapshot: () => snapshot,
    async start(faults) {
      const { nodeId, nodeSeed, paymentKeySeed, anchorReserveKey } = keys;
      rowsRead = readEngineRows({ database, owner: { installationId, nodeId, network } });
      const [rows] = await Promise.all([rowsRead, session.loaded]);
      const engineKeys = { nodeSeed, paymentKeySeed, anchorReserveKey };
      await session.call('start', { network, keys: engineKeys, rows, faults });
      if (isClosed) throw createInterruptionError();
      isStarted = true;
      chainSync.start();
    },
    /** Connections made before a long suspension are dead, whatever their sockets say. */
    async waitUntilSynced() {
      if (!chainSync.isSynced()) connections.disconnectPeers();
      await chainSync.waitUntilSynced();
    },
    /** Resolves with true once `isDone(snapshot)` holds, or with false after `timeoutMs`. */
    waitForSnapshot(isDone, timeoutMs) {
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => finish(resolve, false), timeoutMs);
        const unsubscribe = snapshotChanges.subscribe(check);
        function finish(settle, value) {
          clearTimeout(timer);
          unsubscribe();
          settle(value);
        }
        function check() {
          if (isClosed) finish(reject, createInterruptionError());
          else if (isDone(snapshot)) finish(resolve, true);
        }
        check();
      });
    },
    /** Resolves when nothing more will be written. */
    async close() {
      isClosed = true;
      clearInterval(tickTimer);
      const sessionClosed = session.close();
      chainSync.close();
      connections.close();
      snapshotChanges.emit();
      await Promise.allSettled([sessionClosed, rowsRead, ...routingTasks]);
    },
  };
}
