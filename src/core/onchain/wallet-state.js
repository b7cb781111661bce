import { WalletError } from '../errors.js';
import { createSerialQueue, yieldToEventLoop } from '../scheduling.js';
import { createAddressBook, createAddressEntry, isAddressUsed } from './address-book.js';
import { buildHistory, findOwnOutputs } from './history.js';
import { findInheritedLabels } from './label-inheritance.js';
import { reuseIfEqual } from './stable-values.js';
import { forEachInSteps, runInSlices } from './steps.js';
import { isOnServer } from './transaction-records.js';
import { buildUtxos } from './utxos.js';

const SUMMARY_ACTIVITY_COUNT = 30;

/**
 * The wallet's transactions and addresses in memory, and the history derived from them. Every
 * change runs in one queue and reaches the database before it reaches memory or `store`.
 *
 * Changes are `{ records, removedTxids, hexByTxid, addresses, checkpoint }`, all optional.
 */
export function createWalletState({ record: wallet, network, storage, labels, store }) {
  const addressBook = createAddressBook({ accounts: wallet.accounts, network });
  const enqueueTask = createSerialQueue();
  let recordsByTxid = new Map();
  let checkpoint = {
    serverUrl: null,
    tip: null,
    lastSyncedAtMs: null,
    rotationIndex: 0,
    isScanComplete: wallet.origin === 'created' && wallet.kind === 'hot',
  };
  let history = null;
  let deferredChangeCount = 0;
  let lastRevision = 0;
  let isStopped = false;

  function assertRunning() {
    if (isStopped) throw new WalletError('WALLET_STOPPED', `wallet ${wallet.id} has stopped`);
  }

  /** Runs `task` in the queue, after the history has been loaded. */
  function runExclusive(task) {
    return enqueueTask(async () => {
      assertRunning();
      if (history === null) await loadHistory();
      return task();
    });
  }

  async function loadSummary() {
    const [summary, storedCheckpoint] = await Promise.all([
      storage.readSummary(),
      storage.readCheckpoint(),
    ]);
    checkpoint = storedCheckpoint ?? checkpoint;
    const { tip, lastSyncedAtMs } = checkpoint;
    return { ...summary, lastSyncedAtMs, tipHeight: tip?.height ?? null };
  }

  async function loadHistory() {
    // The first screen renders from the summary before this work begins.
    await yieldToEventLoop();
    for (const chain of addressBook.chains) {
      await storage.forEachAddress(chain.key, addressBook.setEntry);
    }
    await storage.forEachRecord((record) => {
      recordsByTxid.set(record.txid, record);
      lastRevision = Math.max(lastRevision, record.revision);
    });
    await commitAndPublish({});
  }

  async function write(changes) {
    assertRunning();
    await storage.commit(changes);
    for (const entry of changes.addresses ?? []) addressBook.setEntry(entry);
    checkpoint = changes.checkpoint ?? checkpoint;
  }

  /** Adds the addresses whose stored answer is contradicted by a changed transaction. */
  function* withInvalidatedAddresses(changes) {
    const entriesByScript = new Map(changes.addresses?.map((entry) => [entry.script, entry]));
    function invalidateAddresses(record) {
      const { ownInputs, ownOutputs } = findOwnOutputs(record, recordsByTxid, addressBook);
      for (const { owner } of [...ownInputs, ...ownOutputs]) {
        if (!owner.isChecked || entriesByScript.has(owner.script)) continue;
        entriesByScript.set(owner.script, { ...owner, isChecked: false });
      }
    }
    yield* forEachInSteps(changes.records ?? [], (record) => {
      const previous = recordsByTxid.get(record.txid);
      // A refusal can mean that a coin was spent elsewhere.
      const isRefused = record.presence === 'refused';
      if (!previous || isRefused || isOnServer(previous) !== isOnServer(record)) {
        invalidateAddresses(record);
      }
    });
    for (const txid of changes.removedTxids ?? []) invalidateAddresses(recordsByTxid.get(txid));
    return { ...changes, addresses: [...entriesByScript.values()] };
  }

  async function commitAndPublish(changes) {
    const nextRecordsByTxid = await runInSlices(copyWithChanges(recordsByTxid, changes));
    const nextHistory = await runInSlices(
      buildHistory({
        walletId: wallet.id,
        network,
        recordsByTxid: nextRecordsByTxid,
        addressBook,
        previousHistory: history,
      }),
    );
    for (const chain of addressBook.chains) {
      await extendChain(chain, nextHistory.nextIndexByChainKey.get(chain.key) + 1);
    }
    await inheritLabels(nextHistory);

    const { utxos: _utxos, activities, ...totals } = getView(nextHistory);
    const summary = { ...totals, activities: activities.slice(0, SUMMARY_ACTIVITY_COUNT) };
    await write({ ...(await runInSlices(withInvalidatedAddresses(changes))), summary });
    recordsByTxid = nextRecordsByTxid;
    history = nextHistory;
    deferredChangeCount = 0;
    // Computed again, because a label can have changed during the write.
    store.setState({ ...getView(history), isHistoryLoaded: true });
  }

  async function inheritLabels(nextHistory) {
    const { labelsByKey } = labels.store.getState();
    const entries = await runInSlices(
      findInheritedLabels({ history: nextHistory, previousHistory: history, labelsByKey }),
    );
    assertRunning();
    if (entries.length > 0) await labels.mergeLabels(entries);
  }

  function getView(sourceHistory) {
    const view = store.getState();
    const receiveAddresses = {};
    for (const chain of addressBook.chains.filter(({ isChange }) => !isChange)) {
      const entry = getNextAddress(chain.key, sourceHistory);
      receiveAddresses[chain.addressType] = reuseIfEqual(
        view.receiveAddresses[chain.addressType],
        entry,
      );
    }
    return {
      ...getUtxoView(sourceHistory),
      activities: sourceHistory.activities,
      receiveAddresses: reuseIfEqual(view.receiveAddresses, receiveAddresses),
      reservedTxids: reuseIfEqual(view.reservedTxids, sourceHistory.reservedTxids),
      unreadableAddressCount: addressBook.listUnreadableEntries().length,
    };
  }

  function getUtxoView({ coins }) {
    const tipHeight = checkpoint.tip?.height ?? null;
    const previousUtxos = store.getState().utxos;
    return { ...buildUtxos({ coins, tipHeight, labels, previousUtxos }), tipHeight };
  }

  function getNextAddress(chainKey, sourceHistory = history) {
    const index = sourceHistory.nextIndexByChainKey.get(chainKey);
    return addressBook.describeEntry(addressBook.getChain(chainKey).entries[index]);
  }

  async function extendChain(chain, entryCount) {
    const missingCount = entryCount - chain.entries.length;
    if (missingCount <= 0) return;
    const addresses = await runInSlices(chain.deriveInSteps(chain.entries.length, missingCount));
    await write({ addresses: addresses.map(createAddressEntry) });
  }

  async function publishDeferredChanges() {
    if (deferredChangeCount > 0) await commitAndPublish({});
    return history;
  }

  /** Stores what `getChanges(history)` returns, if anything, together with the new summary. */
  function commit(getChanges) {
    return runExclusive(async () => {
      const changes = getChanges(await publishDeferredChanges());
      if (changes) await commitAndPublish(changes);
    });
  }

  /** Stores what `getChanges()` resolves with. `getHistory` derives its effect later. */
  function commitDeferred(getChanges) {
    return runExclusive(async () => {
      const changes = await runInSlices(withInvalidatedAddresses(await getChanges()));
      const usedAddresses = changes.addresses.filter(
        (entry) => isAddressUsed(entry) || isAddressUsed(addressBook.getByScript(entry.script)),
      );
      await write({ ...changes, checkpoint: { ...checkpoint, ...changes.checkpoint } });
      for (const record of changes.records ?? []) recordsByTxid.set(record.txid, record);
      deferredChangeCount += Math.max(changes.records?.length ?? 0, usedAddresses.length);
    });
  }

  return {
    addressBook,
    assertRunning,
    isStopped: () => isStopped,
    loadSummary,
    commit,
    commitDeferred,
    getNextAddress,
    /** Resolves with the history after every change that was queued before the call. */
    getHistory: () => runExclusive(publishDeferredChanges),
    /** The history that `store` shows, or null before it is loaded. */
    getPublishedHistory: () => history,
    extendChain: (chain, entryCount) => runExclusive(() => extendChain(chain, entryCount)),
    getRecords: () => recordsByTxid,
    getCheckpoint: () => checkpoint,
    getDeferredChangeCount: () => deferredChangeCount,
    getNextRevision: () => ++lastRevision,
    refreshUtxos() {
      if (history !== null) store.setState(getUtxoView(history));
    },
    /** Resolves once no write is under way. */
    stop() {
      isStopped = true;
      return enqueueTask(() => {});
    },
  };
}

function* copyWithChanges(recordsByTxid, { records = [], removedTxids = [] }) {
  if (records.length === 0 && removedTxids.length === 0) return recordsByTxid;
  const copy = new Map();
  const addRecord = (record) => copy.set(record.txid, record);
  yield* forEachInSteps(recordsByTxid.values(), addRecord);
  records.forEach(addRecord);
  for (const txid of removedTxids) copy.delete(txid);
  return copy;
}
