import { isComplete } from './channel-record.js';
import { MAX_CHANNEL_COUNT } from './channel-table.js';

/** A payment's messages wait behind at most one reply, of about 350 KB. */
export const QUERY_CHANNEL_COUNT = 500;
/** The second tick without progress ends a phase: 10 to 20 seconds. */
export const MAX_SILENT_TICK_COUNT = 2;
/** A peer that has answered a query may be limiting its rate, and is asked again after a minute. */
export const MAX_THROTTLED_TICK_COUNT = 6;
/** A peer that keeps trickling data cannot hold the sync for more than 30 minutes. */
export const MAX_TICK_COUNT = 180;

/** The whole history is worth its download when a larger share of the channels is unanswered. */
const MAX_UNANSWERED_SHARE = 0.1;
/** Stands in for the total while a peer that lists nothing streams its history. */
const ESTIMATED_CHANNEL_COUNT = 45_000;

/**
 * One sync with one peer. 'listing' collects the peer's channel ids, 'querying' fetches the missing
 * and old ones (alternating with 'answered'), and 'streaming' takes the whole history from a peer
 * that ignores either query.
 * `peer` is { queryAllIds(), queryChannels(channelIds), requestHistory() }.
 */
export function startPeerSync({ table, peer, isFirstSync, startSeconds }) {
  const listedIds = new Set();
  let pendingIds = new Set();
  let queriedIds = [];
  let phase = 'listing';
  let hasList = false;
  let isListComplete = false;
  let hasAnsweredQuery = false;
  let neededCount = 0;
  let announcementCount = 0;
  let silentTickCount = 0;
  let tickCount = 0;

  function enterPhase(name) {
    phase = name;
    silentTickCount = 0;
  }

  function selectPendingIds(channelIds) {
    pendingIds = new Set(channelIds.filter(table.needsFetch));
    neededCount = pendingIds.size;
  }

  function startQuerying() {
    selectPendingIds([...listedIds]);
    // LDK lists its channels but ignores queries for them. A short list costs less to download
    // twice than the timeout that would reveal this.
    if (neededCount > 0 && listedIds.size <= QUERY_CHANNEL_COUNT) peer.requestHistory();
    queryNextChannels();
  }

  function queryNextChannels() {
    if (pendingIds.size === 0) return enterPhase('done');
    enterPhase('querying');
    queriedIds = [...pendingIds].slice(0, QUERY_CHANNEL_COUNT);
    peer.queryChannels(queriedIds);
  }

  function startStreaming(isNeeded) {
    enterPhase(isNeeded ? 'streaming' : 'done');
    if (isNeeded) peer.requestHistory();
  }

  function handleTimeout() {
    const isMuchPending = (channelCount) => pendingIds.size > channelCount * MAX_UNANSWERED_SHARE;
    if (phase === 'answered' || phase === 'done') return;
    if (phase === 'streaming') return enterPhase('done');
    if (hasAnsweredQuery) return queryNextChannels();
    if (phase === 'querying') return startStreaming(isMuchPending(listedIds.size));
    if (hasList) return startQuerying();
    const knownIds = table.listIds();
    selectPendingIds(knownIds);
    startStreaming(isFirstSync || isMuchPending(knownIds.length));
  }

  function finish() {
    // A peer that said nothing is no evidence that a channel has closed.
    if (listedIds.size === 0 && announcementCount === 0) return;
    table.pruneChannels({ listedIds, isListComplete, startSeconds });
  }

  peer.queryAllIds();

  return {
    isDone: () => phase === 'done',
    finish,
    getProgress() {
      if (hasList) return neededCount === 0 ? 0 : 1 - pendingIds.size / neededCount;
      return Math.min(1, announcementCount / ESTIMATED_CHANNEL_COUNT);
    },
    handleIdList({ channelIds, isLast, isComplete: isPeerComplete }) {
      if (phase !== 'listing') return;
      hasList = true;
      silentTickCount = 0;
      for (const channelId of channelIds) {
        if (listedIds.size < MAX_CHANNEL_COUNT) listedIds.add(channelId);
      }
      if (!isLast) return;
      isListComplete = isPeerComplete && listedIds.size < MAX_CHANNEL_COUNT;
      startQuerying();
    },
    handleQueryEnd() {
      if (phase !== 'querying') return;
      for (const channelId of queriedIds) pendingIds.delete(channelId);
      hasAnsweredQuery = true;
      enterPhase('answered');
    },
    /** Sends the next query, once the last one is answered. */
    continueQuerying() {
      if (phase === 'answered') queryNextChannels();
    },
    /** Follows the table's handling of an announcement or an update. */
    handleChannel(channelId, { isAnnouncement }) {
      if (isAnnouncement) announcementCount += 1;
      // Updates of known channels never stop arriving, so they are not progress.
      if (isAnnouncement || pendingIds.has(channelId)) silentTickCount = 0;
      const record = table.getRecord(channelId);
      if (!record || !isComplete(record) || !pendingIds.delete(channelId)) return;
      // A query that the peer is still answering ends with its own message, or with the timeout.
      const isStreamed = phase === 'streaming' || listedIds.size <= QUERY_CHANNEL_COUNT;
      if (hasList && isStreamed && pendingIds.size === 0) enterPhase('done');
    },
    tick() {
      const maxSilentCount = hasAnsweredQuery ? MAX_THROTTLED_TICK_COUNT : MAX_SILENT_TICK_COUNT;
      if (++tickCount >= MAX_TICK_COUNT) enterPhase('done');
      else if (++silentTickCount >= maxSilentCount) handleTimeout();
    },
  };
}
