import { startPeerSync } from './peer-sync.js';

export const SYNC_INTERVAL_SECONDS = 60 * 60;

/** A waiting payment searches for a route at each change of the progress. */
const PROGRESS_STEP_COUNT = 20;
/** A long first sync is stored as it goes, so that the next start continues it. */
const TICKS_PER_SAVE = 3;

/** Syncs `table` with each connected peer once an hour, one peer at a time. */
export function createGossipSync({ table, storage, sender, isPeerConnected, getNowSeconds }) {
  const connections = new Map();
  let current = null;
  let tickCount = 0;
  let isPaused = false;

  function isDue(nodeId) {
    const syncSeconds = storage.getSyncSeconds(nodeId);
    return syncSeconds === null || Math.abs(getNowSeconds() - syncSeconds) >= SYNC_INTERVAL_SECONDS;
  }

  function startSync(nodeId) {
    const connection = connections.get(nodeId);
    const peerSync = startPeerSync({
      table,
      isFirstSync: storage.getSyncSeconds(nodeId) === null,
      startSeconds: getNowSeconds(),
      peer: {
        queryAllIds: () => sender.queryAllIds(nodeId),
        queryChannels: (channelIds) => sender.queryChannels(nodeId, channelIds),
        requestHistory() {
          connection.hasFilter = true;
          sender.sendFilter(nodeId, 0);
        },
      },
    });
    current = { nodeId, connection, peerSync };
  }

  function endSyncIfOver() {
    const { nodeId, connection, peerSync } = current;
    if (peerSync.isDone()) {
      peerSync.finish();
      storage.setSyncSeconds(nodeId, getNowSeconds());
    } else if (connections.get(nodeId) === connection) {
      return;
    }
    current = null;
    storage.saveChannels();
  }

  /** The filter comes after the sync, because LDK accepts only one on a connection. */
  function subscribeToUpdates(nodeId, connection) {
    connection.hasFilter = true;
    sender.sendFilter(nodeId, Math.max(0, getNowSeconds() - SYNC_INTERVAL_SECONDS));
  }

  const getPeerSync = (nodeId) => (current?.nodeId === nodeId ? current.peerSync : null);
  const acceptsGossip = (nodeId) => storage.isLoaded() && connections.has(nodeId);

  return {
    addPeer(nodeId) {
      connections.set(nodeId, { hasFilter: false });
    },
    /** Runs in every step of the engine, before LDK sends the queued messages. */
    advance() {
      for (const nodeId of connections.keys()) {
        if (!isPeerConnected(nodeId)) connections.delete(nodeId);
      }
      if (!storage.isLoaded()) return;
      if (!isPaused) current?.peerSync.continueQuerying();
      if (current) endSyncIfOver();
      for (const [nodeId, connection] of connections) {
        if (current?.nodeId === nodeId) continue;
        if (isDue(nodeId) && !current) startSync(nodeId);
        else if (!isDue(nodeId) && !connection.hasFilter) subscribeToUpdates(nodeId, connection);
      }
    },
    /** Holds the next query back, at most until the next tick. */
    setPaused(value) {
      isPaused = value;
    },
    tick() {
      isPaused = false;
      if (!current) return;
      current.peerSync.tick();
      if (++tickCount % TICKS_PER_SAVE === 0) storage.saveChannels();
    },
    /** From 0 to 1, or null when no sync is running. */
    getProgress: () =>
      current &&
      Math.floor(current.peerSync.getProgress() * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
    handleIdList: (nodeId, list) => getPeerSync(nodeId)?.handleIdList(list),
    handleQueryEnd: (nodeId) => getPeerSync(nodeId)?.handleQueryEnd(),
    handleAnnouncement(nodeId, announcement) {
      if (!acceptsGossip(nodeId)) return;
      table.applyAnnouncement(announcement);
      getPeerSync(nodeId)?.handleChannel(announcement.channelId, { isAnnouncement: true });
    },
    handleUpdate(nodeId, update) {
      if (!acceptsGossip(nodeId)) return;
      table.applyUpdate(update);
      getPeerSync(nodeId)?.handleChannel(update.channelId, { isAnnouncement: false });
    },
  };
}
