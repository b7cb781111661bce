import { HOT_WALLET_ID } from '../../constants.js';
import { WalletError } from '../../errors.js';
import { createSerialQueue } from '../../scheduling.js';
import { createCoalescedTask } from '../../coalesced-task.js';
import { listStaticOutputScripts } from '../static-outputs.js';
import { findClosedChannels, findTaggedChannels } from './channel-search.js';
import { createChannelSweeper } from './channel-sweep.js';
import { createCloseRequests } from './close-requests.js';
import {
  addChannels,
  addPeers,
  listLostChannels,
  readRecovery,
  updateChannels,
  updatePeers,
  writeRecovery,
} from './recovery-state.js';

const DAY_MS = 86_400_000;
// After a peer was contacted, each block is searched for its commitment for this long.
const CLOSE_WATCH_DURATION_MS = 7 * DAY_MS;

/**
 * Brings the funds of channels without local state back to Savings. Searching and sweeping use
 * only the chain server; a peer is contacted only after `approveRecovery` or `recoverFromPeer`.
 */
export async function loadRecovery(dependencies) {
  const { services, registry, chain, hotWallet, node, keys, state } = dependencies;
  const { database, clock } = services;
  const enqueueWrite = createSerialQueue();
  let recovery = await readRecovery(database, dependencies.installationId);
  let staticScripts = null;
  let searchedActivities = null;
  let checkedTipHash = null;
  let isSearchForced = false;
  let isStopped = false;

  const getStaticScripts = () => (staticScripts ??= listStaticOutputScripts(keys));
  const getLostChannels = () => listLostChannels(recovery, state.getSummary().channels);
  const isRestored = () => registry.getWallet(HOT_WALLET_ID).origin === 'restored';

  function update(getUpdatedRecovery) {
    return enqueueWrite(async () => {
      if (isStopped) throw new WalletError('LIGHTNING_UNAVAILABLE', 'the service is stopped');
      const updatedRecovery = getUpdatedRecovery(recovery);
      if (JSON.stringify(updatedRecovery) === JSON.stringify(recovery)) return;
      await writeRecovery(database, updatedRecovery);
      recovery = updatedRecovery;
      state.setRecovery(recovery);
    });
  }

  function updateChannel({ id }, changes) {
    return update((current) => updateChannels(current, (channel) => channel.id === id, changes));
  }

  function addLostChannels(locators) {
    const lostChannels = listLostChannels({ channels: locators }, state.getSummary().channels);
    return update((current) => addChannels(current, lostChannels));
  }

  const advanceChannel = createChannelSweeper({ ...dependencies, getStaticScripts, updateChannel });
  const closeRequests = createCloseRequests({
    services,
    node,
    update,
    getLostChannels,
    getPeers: () => recovery.peers,
  });

  async function searchHistory() {
    const { activities } = hotWallet.store.getState();
    if (activities === searchedActivities) return;
    const transactions = await hotWallet.listTransactions();
    await addLostChannels(
      findTaggedChannels({ transactions, recoveryTagKey: keys.recoveryTagKey }),
    );
    searchedActivities = activities;
  }

  function isOutputSearchDue(isNewTip) {
    const { outputSearchAtMs, peerContactAtMs } = recovery;
    const isWithin = (timeMs, durationMs) =>
      timeMs !== null && Math.abs(clock.now() - timeMs) < durationMs;
    if (isWithin(peerContactAtMs, CLOSE_WATCH_DURATION_MS)) return isNewTip;
    // A peer can close a channel that it opened at any time, so a restored wallet keeps looking.
    return isRestored() && !isWithin(outputSearchAtMs, DAY_MS);
  }

  // Another phone may need the fee reserve for as long as one of its channels can stay open.
  async function releaseAnchorReserve() {
    const channels = getLostChannels().filter(({ stage }) => stage !== 'unfunded');
    const isAbandoned = ({ isApproved, isFinal }) => isApproved || isFinal;
    // A reserve can also have been funded for a peer that never opened its channel.
    const peers = recovery.peers.filter(({ isApproved }) => isApproved);
    const isReleased = [...channels, ...peers].every(({ isReserveReleased }) => isReserveReleased);
    if (isReleased || !channels.every(isAbandoned)) return;
    await node.releaseAnchorReserve();
    for (const channel of channels) await updateChannel(channel, { isReserveReleased: true });
    await update((current) =>
      updatePeers(current, ({ isApproved }) => isApproved, { isReserveReleased: true }),
    );
  }

  async function runCheck() {
    const { status, tip } = chain.store.getState();
    // Until the node has listed its channels, its own cannot be told from lost ones.
    const isNodeStarting = state.store.getState().status === 'starting';
    const isScanComplete = hotWallet.store.getState().scan.status === 'complete';
    if (isStopped || isNodeStarting || !isScanComplete || status !== 'online') return;

    await searchHistory();
    const isNewTip = tip.hash !== checkedTipHash;
    const isForced = isSearchForced;
    const isSearching = isForced || isOutputSearchDue(isNewTip);
    isSearchForced = false;
    if (isSearching) {
      const options = { chainClient: chain.client, staticScripts: getStaticScripts() };
      await addLostChannels(await findClosedChannels(options));
    }
    // A final stage rests on one server's word, so a forced search reads it again.
    const isDue = (channel) =>
      channel.isFinal ? isForced : isNewTip || isSearching || !isDormant(channel);
    const errors = [];
    for (const channel of getLostChannels().filter(isDue)) {
      await advanceChannel(channel).catch((error) => errors.push(error));
    }
    if (isSearching) await update((current) => ({ ...current, outputSearchAtMs: clock.now() }));
    checkedTipHash = tip.hash;
    if (node.getState().status === 'ready') {
      await closeRequests.sendDueRequests();
      await releaseAnchorReserve();
    }
    if (errors.length > 0) throw errors[0];
    await update((current) => ({ ...current, errorCode: null }));
  }

  const checkTask = createCoalescedTask(() =>
    runCheck().catch((error) => {
      // Storage can be what failed, so this skips the write. The next poll checks again.
      recovery = { ...recovery, errorCode: error.code ?? 'RECOVERY_FAILED' };
      if (!isStopped) state.setRecovery(recovery);
    }),
  );

  /** Searches and asks the approved peers again at once. Never rejects. */
  function checkNow() {
    isSearchForced = true;
    closeRequests.clearRetryDelay();
    return checkTask.run();
  }

  state.setRecovery(recovery);

  return {
    check: checkTask.run,
    checkNow,
    getLostChannels,
    getPeers: () => recovery.peers,
    postpone: () => update((current) => ({ ...current, isPostponed: true })),

    /** Takes channels and peers from a backup file or another installation. Contacts no peer. */
    async addRecords({ channels, peers }) {
      const ownPeerIds = state.getSummary().peers.map(({ nodeId }) => nodeId);
      const formerPeers = peers.filter(({ nodeId }) => !ownPeerIds.includes(nodeId));
      await addLostChannels(channels);
      await update((current) => addPeers(current, formerPeers));
      checkTask.run();
    },

    /** Stores the user's consent to close the channels with `channelIds`, then asks their peers. */
    async approveRecovery(channelIds) {
      const isListed = ({ id }) => channelIds.includes(id);
      await update((current) => {
        const nodeIds = current.channels.filter(isListed).map(({ peer }) => peer?.nodeId);
        const updated = updateChannels(current, isListed, { isApproved: true });
        return updatePeers(updated, ({ nodeId }) => nodeIds.includes(nodeId), { isApproved: true });
      });
      checkNow();
    },

    /** The user's consent to close every lost channel with `peer`, known or not. */
    async recoverFromPeer({ nodeId, host, port }) {
      const peer = { nodeId, host, port };
      const request = { isApproved: true, requestedAtMs: null, errorCode: null };
      await update((current) => {
        const isPeer = (candidate) => candidate?.nodeId === nodeId;
        const updated = updatePeers(addPeers(current, [peer]), isPeer, { ...peer, ...request });
        return updateChannels(updated, (channel) => isPeer(channel.peer), { peer, ...request });
      });
      checkNow();
    },

    /** Call before any other connection to `peer`: connecting closes the lost channels with it. */
    async preparePeerContact({ nodeId }) {
      if (hotWallet.store.getState().scan.status !== 'complete') {
        throw new WalletError('RECOVERY_SEARCH_PENDING', 'the first on-chain scan is incomplete');
      }
      await searchHistory();
      const needsConsent =
        recovery.peers.some((peer) => peer.nodeId === nodeId && !peer.isApproved) ||
        getLostChannels().some(
          ({ peer, stage, isApproved }) =>
            peer?.nodeId === nodeId && ['unchecked', 'open'].includes(stage) && !isApproved,
        );
      if (needsConsent) {
        throw new WalletError('RECOVERY_CONSENT_REQUIRED', `peer ${nodeId} has a lost channel`);
      }
      if (isRestored()) await update((current) => ({ ...current, peerContactAtMs: clock.now() }));
    },

    async stop() {
      isStopped = true;
      await enqueueWrite(() => {});
    },
  };
}

/** Whether nothing is expected of `channel` soon, so that one look per block is enough. */
function isDormant({ stage, isApproved }) {
  return stage === 'unfunded' || (stage === 'open' && !isApproved);
}
