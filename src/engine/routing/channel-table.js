import { concatBytes } from '@noble/hashes/utils.js';

import {
  createRecord,
  DIRECTIONS,
  getChannelId,
  getFetchSeconds,
  getPolicy,
  getPolicyDirection,
  getPolicySeconds,
  isComplete,
  joinsNodes,
  RECORD_BYTES,
  setFetchSeconds,
} from './channel-record.js';

/** A prime, so that the ids spread evenly. */
export const SHARD_COUNT = 127;
/** Bounds a row, and with it the graph: LDK's hash tables can be flooded (LDK #4719). */
export const MAX_SHARD_CHANNEL_COUNT = 640;
export const MAX_CHANNEL_COUNT = SHARD_COUNT * MAX_SHARD_CHANNEL_COUNT;

const DAY_SECONDS = 24 * 60 * 60;
const REFETCH_AGE_SECONDS = 5 * DAY_SECONDS;
const INCOMPLETE_REFETCH_AGE_SECONDS = DAY_SECONDS;
/** BOLT 7: a channel without an update for two weeks may be forgotten. */
const STALE_AGE_SECONDS = 14 * DAY_SECONDS;
/** A policy from the far future would outrank every true one. */
const MAX_FUTURE_SECONDS = DAY_SECONDS;

/** The public channels, in shards that are stored one to a row. `graph` follows every change. */
export function createChannelTable({ graph, getNowSeconds }) {
  const shards = Array.from({ length: SHARD_COUNT }, () => new Map());
  const changedShardIndexes = new Set();

  const getShardIndex = (channelId) => Number(channelId % BigInt(SHARD_COUNT));
  const getShard = (channelId) => shards[getShardIndex(channelId)];
  const getRecord = (channelId) => getShard(channelId).get(channelId) ?? null;
  const markChanged = (channelId) => changedShardIndexes.add(getShardIndex(channelId));
  const listIds = () => shards.flatMap((shard) => [...shard.keys()]);

  function removeChannel(channelId) {
    if (!getShard(channelId).delete(channelId)) return;
    graph.removeChannel(channelId);
    markChanged(channelId);
  }

  function insertChannel(channelId, nodeIds) {
    const shard = getShard(channelId);
    if (!shard.has(channelId) && shard.size >= MAX_SHARD_CHANNEL_COUNT) return null;
    if (!nodeIds.every(graph.admitNode)) return null;
    // The latest announcement wins, so that a false one lasts only until the next fetch.
    removeChannel(channelId);
    const record = createRecord(channelId, nodeIds);
    shard.set(channelId, record);
    graph.addChannel(record);
    return record;
  }

  function isStale(record) {
    const policySeconds = DIRECTIONS.map((index) => getPolicySeconds(getPolicy(record, index)));
    const lastHeardSeconds = Math.max(getFetchSeconds(record), ...policySeconds);
    return getNowSeconds() - lastHeardSeconds > STALE_AGE_SECONDS;
  }

  return {
    getRecord,
    listIds,
    removeChannel,
    changedShardIndexes,
    applyAnnouncement({ channelId, nodeIds }) {
      const known = getRecord(channelId);
      const record =
        known && joinsNodes(known, nodeIds) ? known : insertChannel(channelId, nodeIds);
      if (!record) return;
      setFetchSeconds(record, getNowSeconds());
      markChanged(channelId);
    },
    applyUpdate({ channelId, policy }) {
      const record = getRecord(channelId);
      if (!record) return;
      const knownPolicy = getPolicy(record, getPolicyDirection(policy));
      const seconds = getPolicySeconds(policy);
      if (seconds <= getPolicySeconds(knownPolicy)) return;
      if (seconds > getNowSeconds() + MAX_FUTURE_SECONDS) return;
      knownPolicy.set(policy);
      graph.setPolicy(channelId, policy);
      markChanged(channelId);
    },
    /** Whether the channel is missing or old. A fetch time in the future means a changed clock. */
    needsFetch(channelId) {
      const record = getRecord(channelId);
      if (!record) return true;
      const maxAgeSeconds = isComplete(record)
        ? REFETCH_AGE_SECONDS
        : INCOMPLETE_REFETCH_AGE_SECONDS;
      return Math.abs(getNowSeconds() - getFetchSeconds(record)) > maxAgeSeconds;
    },
    /** Makes the next sync fetch the channel again. */
    markOld(channelId) {
      setFetchSeconds(getRecord(channelId), 0);
      markChanged(channelId);
    },
    /**
     * Removes the channels that a peer did not list and did not announce after `startSeconds`.
     * A peer that knows little of the network removes only stale ones.
     */
    pruneChannels({ listedIds, isListComplete, startSeconds }) {
      const channelIds = listIds();
      const unlistedIds = channelIds.filter((channelId) => !listedIds.has(channelId));
      const isListTrusted = isListComplete && unlistedIds.length <= channelIds.length / 2;
      for (const channelId of unlistedIds) {
        const record = getRecord(channelId);
        const isClosed = isListTrusted && getFetchSeconds(record) < startSeconds;
        if (isClosed || isStale(record)) removeChannel(channelId);
      }
    },
    encodeShard: (shardIndex) => concatBytes(...shards[shardIndex].values()),
    loadShard(shardIndex, bytes) {
      for (let offset = 0; offset + RECORD_BYTES <= bytes.length; offset += RECORD_BYTES) {
        const record = bytes.subarray(offset, offset + RECORD_BYTES);
        shards[shardIndex].set(getChannelId(record), record);
        graph.addChannel(record);
      }
    },
  };
}
