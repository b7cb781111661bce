import { encodeRecord } from '../../storage/records.js';
import { deriveChannelId } from '../channel-id.js';
import { readRebuildableRecord } from '../rebuildable-record.js';

const STORAGE_KEY = 'spending/recovery';
const FORMAT_VERSION = 1;

const HIDDEN_STAGES = ['unchecked', 'unfunded'];
const STAGES_WITH_FUNDS = ['closing', 'uneconomical', 'sweeping', 'recovered'];

/**
 * The channels of this seed that the node has no state for.
 *
 * A channel's `stage` is 'unchecked', 'unfunded' (its funding is not on-chain), 'open', 'closing'
 * (the peer's commitment awaits its sweep), 'uneconomical', 'sweeping', 'recovered' or 'empty' (the
 * commitment pays nothing to a key of this seed). `peers` are `{ nodeId, host, port, isApproved,
 * requestedAtMs, errorCode }`; `isApproved` is the user's consent to contact that peer.
 */
export const EMPTY_RECOVERY = Object.freeze({
  installationId: null,
  channels: [],
  peers: [],
  isPostponed: false,
  outputSearchAtMs: null,
  peerContactAtMs: null,
  errorCode: null,
});

/** Consent belongs to one installation: a copy on another phone keeps the channels without it. */
export async function readRecovery(database, installationId) {
  const recovery =
    (await readRebuildableRecord(database, STORAGE_KEY, FORMAT_VERSION)) ?? EMPTY_RECOVERY;
  if (recovery.installationId === installationId) return recovery;
  return addPeers(
    addChannels({ ...EMPTY_RECOVERY, installationId }, recovery.channels),
    recovery.peers,
  );
}

export function writeRecovery(database, recovery) {
  return database.commit([{ key: STORAGE_KEY, value: encodeRecord(FORMAT_VERSION, recovery) }]);
}

/** What identifies a channel on-chain and reaches its peer. The backup file holds the same. */
export function createChannelLocator({
  fundingTxid,
  fundingVout,
  fundingScript,
  capacitySat,
  peer,
}) {
  return {
    fundingTxid,
    fundingVout,
    fundingScript,
    capacitySat,
    peer: peer && { nodeId: peer.nodeId, host: peer.host, port: peer.port },
  };
}

/** Adds the channels of `locators` that `recovery` lacks, and fills in what a known one lacks. */
export function addChannels(recovery, locators) {
  const channelsById = new Map(recovery.channels.map((channel) => [channel.id, channel]));
  for (const locator of locators.map(createChannelLocator)) {
    const id = deriveChannelId(locator);
    const channel = channelsById.get(id) ?? createRecoveryChannel(id, locator);
    channelsById.set(id, {
      ...channel,
      capacitySat: channel.capacitySat ?? locator.capacitySat,
      peer: channel.peer?.host ? channel.peer : (locator.peer ?? channel.peer),
    });
  }
  return { ...recovery, channels: [...channelsById.values()] };
}

/** Adds former `peers`, without consent to contact them. */
export function addPeers(recovery, peers) {
  const peersById = new Map(recovery.peers.map((peer) => [peer.nodeId, peer]));
  for (const { nodeId, host, port } of peers.filter((peer) => !peersById.has(peer.nodeId))) {
    const request = { isApproved: false, requestedAtMs: null, errorCode: null };
    peersById.set(nodeId, { nodeId, host, port, ...request });
  }
  return { ...recovery, peers: [...peersById.values()] };
}

export function updateChannels(recovery, isMatch, changes) {
  const channels = recovery.channels.map((channel) =>
    isMatch(channel) ? { ...channel, ...changes } : channel,
  );
  return { ...recovery, channels };
}

export function updatePeers(recovery, isMatch, changes) {
  const peers = recovery.peers.map((peer) => (isMatch(peer) ? { ...peer, ...changes } : peer));
  return { ...recovery, peers };
}

/** The channels of `recovery` that are not among the node's `ownChannels`. */
export function listLostChannels(recovery, ownChannels) {
  const ownTxids = new Set(ownChannels.map(({ fundingTxid }) => fundingTxid));
  return recovery.channels.filter(({ fundingTxid }) => !ownTxids.has(fundingTxid));
}

/** What the screens show of `recovery`, its balance items, and its transfers by txid. */
export function describeRecovery(recovery, ownChannels) {
  const channels = listLostChannels(recovery, ownChannels);
  const transfers = {};
  for (const { capacitySat, fundingTxid, savingsTxids } of channels) {
    transfers[fundingTxid] = { direction: 'toSpending', capacitySat };
    for (const txid of savingsTxids) transfers[txid] = { direction: 'toSavings' };
  }
  const items = channels
    .filter(({ stage, isFinal }) => STAGES_WITH_FUNDS.includes(stage) && !isFinal)
    .map(({ id, amountSat, savingsTxids }) => ({
      kind: 'recovery',
      channelId: id,
      amountSat,
      fundingTxid: null,
      savingsTxids,
    }));
  const view = {
    hasSearched: recovery.outputSearchAtMs !== null,
    isChecking: channels.some(({ stage }) => stage === 'unchecked'),
    isPostponed: recovery.isPostponed,
    errorCode: recovery.errorCode,
    channels: channels.filter(({ stage }) => !HIDDEN_STAGES.includes(stage)),
    peers: recovery.peers,
  };
  return { view, items, transfers };
}

function createRecoveryChannel(id, locator) {
  return {
    id,
    ...locator,
    stage: 'unchecked',
    amountSat: null,
    closingTxid: null,
    savingsTxids: [],
    isFinal: false,
    isApproved: false,
    requestedAtMs: null,
    errorCode: null,
    isReserveReleased: false,
  };
}
