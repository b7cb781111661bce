import { decodeBase64, encodeBase64 } from '../../core/lightning/node/base64.js';

const MANIFEST_KEY = 'manifest';
/** The host reads one row while the engine applies another. */
const CONCURRENT_READ_COUNT = 2;
const MAX_PEER_COUNT = 32;

const getShardKey = (shardIndex) => `shard:${String(shardIndex).padStart(3, '0')}`;

/**
 * Stores `table` as one row for each shard, and a manifest that names those rows and the time of
 * the last sync with each peer. The manifest is written last, so it never claims unstored work.
 */
export function createGraphStorage({ rows, table }) {
  const storedShardIndexes = new Set();
  let syncSecondsByPeer = new Map();
  let unreadShardCount = null;
  let isSaving = false;
  let isSaveQueued = false;

  const isLoaded = () => unreadShardCount === 0;

  function loadChannels(onLoaded) {
    rows.read(MANIFEST_KEY, (content) => {
      const { shardIndexes, syncTimes } = content ? JSON.parse(content) : createEmptyManifest();
      syncSecondsByPeer = new Map(syncTimes);
      unreadShardCount = shardIndexes.length;
      if (unreadShardCount === 0) onLoaded();
      for (let count = 0; count < CONCURRENT_READ_COUNT; count++) {
        loadNextShard(shardIndexes, onLoaded);
      }
    });
  }

  function loadNextShard(queue, onLoaded) {
    if (queue.length === 0) return;
    const shardIndex = queue.shift();
    rows.read(getShardKey(shardIndex), (content) => {
      if (content === null) {
        // The next sync is due at once, and fetches what the lost shard held.
        syncSecondsByPeer.clear();
      } else {
        storedShardIndexes.add(shardIndex);
        table.loadShard(shardIndex, decodeBase64(content));
      }
      if (--unreadShardCount === 0) onLoaded();
      loadNextShard(queue, onLoaded);
    });
  }

  function saveChannels() {
    // The manifest would omit the shards that are still unread.
    if (!isLoaded()) return;
    isSaveQueued = isSaving;
    if (isSaving) return;
    isSaving = true;
    saveNextShard([...table.changedShardIndexes], [...syncSecondsByPeer].slice(-MAX_PEER_COUNT));
  }

  function saveNextShard(queue, syncTimes) {
    if (queue.length === 0) {
      const manifest = { shardIndexes: [...storedShardIndexes], syncTimes };
      return rows.write(MANIFEST_KEY, JSON.stringify(manifest), endSave);
    }
    const shardIndex = queue.shift();
    table.changedShardIndexes.delete(shardIndex);
    rows.write(getShardKey(shardIndex), encodeBase64(table.encodeShard(shardIndex)), (isStored) => {
      if (!isStored) {
        table.changedShardIndexes.add(shardIndex);
        return endSave();
      }
      storedShardIndexes.add(shardIndex);
      saveNextShard(queue, syncTimes);
    });
  }

  function endSave() {
    isSaving = false;
    if (isSaveQueued) saveChannels();
  }

  return {
    loadChannels,
    saveChannels,
    isLoaded,
    hasSynced: () => syncSecondsByPeer.size > 0,
    getSyncSeconds: (nodeId) => syncSecondsByPeer.get(nodeId) ?? null,
    setSyncSeconds(nodeId, seconds) {
      // The map is ordered by time, and the manifest keeps its end.
      syncSecondsByPeer.delete(nodeId);
      syncSecondsByPeer.set(nodeId, seconds);
    },
  };
}

function createEmptyManifest() {
  return { shardIndexes: [], syncTimes: [] };
}
