import { WalletError } from '../../errors.js';
import { decodeBase64, encodeBase64 } from './base64.js';

export const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;
// A connection that only a call needed stays open this long, for the peer to act on it.
const LINGER_TICK_COUNT = 6;

/**
 * One TCP connection per peer. It keeps those of the engine's peer list open, with backoff, while
 * `canConnect()` holds. When that stops holding, the next byte from a peer calls `onRefusedData`.
 */
export function createPeerConnections({ session, connectTcp, canConnect, onRefusedData }) {
  const connections = new Map();
  const retries = new Map();
  let peers = [];
  let nextSocketId = 1;
  let isClosed = false;

  const findPeer = (nodeId) => peers.find((peer) => peer.nodeId === nodeId);
  const findBySocketId = (socketId) =>
    [...connections.values()].find((connection) => connection.socketId === socketId);

  function openConnection({ nodeId, host, port }) {
    const socketId = nextSocketId++;
    const connection = { socketId, nodeId, host, port, isEstablished: false, tickCount: 0 };
    connection.outcome = new Promise((resolve) => (connection.resolve = resolve));
    connection.timer = setTimeout(() => closeConnection(connection), CONNECT_TIMEOUT_MS);
    connections.set(nodeId, connection);
    connection.socket = connectTcp({
      host,
      port,
      onOpen: () => session.notify('openSocket', { socketId, nodeId }),
      onData(bytes) {
        if (!canConnect()) return onRefusedData();
        session.notify('readSocket', { socketId, data: encodeBase64(bytes) });
      },
      onClose() {
        closeConnection(connection);
        connection.onDrop?.();
      },
    });
    return connection;
  }

  function closeConnection(connection) {
    if (connections.get(connection.nodeId) !== connection) return;
    connections.delete(connection.nodeId);
    clearTimeout(connection.timer);
    connection.socket.close();
    connection.resolve(false);
    session.notify('closeSocket', { socketId: connection.socketId });
    if (!isClosed && findPeer(connection.nodeId)) scheduleRetry(connection);
  }

  function scheduleRetry({ nodeId, isEstablished, tickCount }) {
    const previous = retries.get(nodeId);
    clearTimeout(previous?.timer);
    // A peer that drops every connection right after the handshake keeps its backoff.
    const delayMs =
      previous && !(isEstablished && tickCount > 0)
        ? Math.min(previous.delayMs * 2, MAX_RETRY_DELAY_MS)
        : MIN_RETRY_DELAY_MS;
    const retry = { delayMs, isWaiting: true };
    retry.timer = setTimeout(() => {
      retry.isWaiting = false;
      connectDuePeers();
    }, delayMs);
    retries.set(nodeId, retry);
  }

  function connectDuePeers() {
    if (isClosed || !canConnect()) return;
    for (const peer of peers) {
      if (!connections.has(peer.nodeId) && !retries.get(peer.nodeId)?.isWaiting)
        openConnection(peer);
    }
  }

  /** Connects now, whatever the backoff. Resolves with whether the handshake completed. */
  function tryConnect(peer) {
    if (isClosed) return Promise.resolve(false);
    const existing = connections.get(peer.nodeId);
    const isSameAddress = existing?.host === peer.host && existing.port === peer.port;
    if (existing?.isEstablished || isSameAddress) {
      existing.lingerTickCount = existing.tickCount;
      return existing.outcome;
    }
    if (existing) closeConnection(existing);
    return openConnection(peer).outcome;
  }

  function disconnectPeers() {
    [...connections.values()].forEach(closeConnection);
  }

  return {
    connectDuePeers,
    disconnectPeers,
    tryConnect,
    connectPeers: () => Promise.all(peers.map(tryConnect)),
    async connect(peer) {
      if (await tryConnect(peer)) return;
      throw new WalletError('PEER_UNREACHABLE', `no handshake with ${peer.host}:${peer.port}`);
    },
    /** Calls `onDrop` when the peer or the network ends the current connection to `nodeId`. */
    setDropListener(nodeId, onDrop) {
      if (connections.has(nodeId)) connections.get(nodeId).onDrop = onDrop;
    },
    handleSnapshot(snapshot) {
      peers = snapshot.peers;
      for (const socketId of snapshot.establishedSocketIds) {
        const connection = findBySocketId(socketId);
        if (!connection) continue;
        connection.isEstablished = true;
        clearTimeout(connection.timer);
        connection.resolve(true);
      }
      connectDuePeers();
    },
    handleOutput({ type, socketId, data }) {
      const connection = findBySocketId(socketId);
      if (!connection) return;
      if (type === 'socketWrite') connection.socket.write(decodeBase64(data));
      else closeConnection(connection);
    },
    tick() {
      for (const connection of [...connections.values()]) {
        connection.tickCount += 1;
        const idleTickCount = connection.tickCount - (connection.lingerTickCount ?? 0);
        if (!findPeer(connection.nodeId) && idleTickCount > LINGER_TICK_COUNT)
          closeConnection(connection);
      }
    },
    close() {
      isClosed = true;
      disconnectPeers();
      for (const { timer } of retries.values()) clearTimeout(timer);
    },
  };
}
