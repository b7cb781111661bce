import { assertServerIsCurrent } from '../chain/server-check.js';
import { createSerialQueue } from '../scheduling.js';
import { forEachInSteps, runInSlices } from './steps.js';
import {
  applyServerStatus,
  createTransactionRecord,
  getPresence,
  isOnServer,
} from './transaction-records.js';

/** After a reorganisation, transactions within this many blocks of the old tip are re-checked. */
const REORGANIZATION_DEPTH = 100;
const CONCURRENT_REQUEST_COUNT = 20;

/**
 * Asks the server about transactions and addresses, and stores the answers as deferred changes.
 * One check runs at a time, so an older answer never overwrites a newer one.
 */
export function createServerChecks({ state, chain, clock, settings }) {
  const enqueueCheck = createSerialQueue();

  /** Stores the tip, and the status of every transaction that can have changed since the last. */
  async function checkTransactions() {
    const { serverUrl } = settings.store.getState();
    const tip = await chain.client.getTip();
    // Only a server's own word counts against it, so that a false height ends with that server.
    const previous = state.getCheckpoint();
    if (serverUrl === previous.serverUrl) assertServerIsCurrent(tip, previous.tip);
    const settledHeight = await getSettledHeight(tip);
    const unsettledRecords = [];
    await runInSlices(
      forEachInSteps(state.getRecords().values(), (record) => {
        const isPending = record.presence === 'mempool' || record.presence === 'reserved';
        if (isPending || record.height > settledHeight) unsettledRecords.push(record);
      }),
    );
    const statusesByTxid = await fetchStatuses(unsettledRecords);
    await state.commitDeferred(async () => ({
      records: await runInSlices(applyStatuses(statusesByTxid)),
      checkpoint: { serverUrl, tip: { height: tip.height, hash: tip.hash } },
    }));
  }

  /** The height up to which the stored confirmations are known to hold on the chain of `tip`. */
  async function getSettledHeight(tip) {
    const previousTip = state.getCheckpoint().tip;
    if (previousTip === null) return 0;
    const isAncestor =
      tip.hash === previousTip.hash ||
      (tip.height > previousTip.height &&
        (await chain.client.getBlockHash(previousTip.height)) === previousTip.hash);
    if (isAncestor) return previousTip.height;
    return Math.max(0, Math.min(tip.height, previousTip.height) - REORGANIZATION_DEPTH);
  }

  async function fetchStatuses(records) {
    const statusesByTxid = new Map();
    for (let offset = 0; offset < records.length; offset += CONCURRENT_REQUEST_COUNT) {
      state.assertRunning();
      const batch = records.slice(offset, offset + CONCURRENT_REQUEST_COUNT);
      const statuses = await Promise.all(
        batch.map(({ txid, watchScript: script }) =>
          chain.client.getTransactionStatus({ txid, script }),
        ),
      );
      batch.forEach((record, index) => statusesByTxid.set(record.txid, statuses[index]));
    }
    return statusesByTxid;
  }

  /** Compares the status of each address with the stored one, and fetches what has changed. */
  async function checkAddresses(entries) {
    state.assertRunning();
    const statuses = await chain.client.getScriptStatuses(entries.map((entry) => entry.script));
    const changedEntries = entries.flatMap((entry, index) =>
      isUpToDate(entry, statuses[index])
        ? []
        : { ...entry, status: statuses[index], isChecked: true },
    );
    if (changedEntries.length === 0) return;

    const histories = await Promise.all(
      changedEntries.map(({ script, status }) =>
        status === null ? [] : chain.client.getScriptHistory(script),
      ),
    );
    const listedByTxid = new Map();
    histories.forEach((items, index) => {
      const { script } = changedEntries[index];
      for (const item of items) listedByTxid.set(item.txid, { ...item, script });
    });
    // A history can be cut short, so a transaction's absence from it is confirmed separately.
    const unlistedRecords = [...new Set(changedEntries.flatMap((entry) => entry.txids))]
      .filter((txid) => !listedByTxid.has(txid))
      .map((txid) => state.getRecords().get(txid))
      .filter((record) => record && isOnServer(record));
    const statusesByTxid = new Map([...listedByTxid, ...(await fetchStatuses(unlistedRecords))]);

    const newTxids = [...listedByTxid.keys()].filter((txid) => !state.getRecords().has(txid));
    const hexes = newTxids.length > 0 ? await chain.client.getTransactions(newTxids) : [];
    const hexByTxid = new Map(newTxids.map((txid, index) => [txid, hexes[index]]));

    await state.commitDeferred(async () => ({
      records: await runInSlices(applyStatuses(statusesByTxid, hexByTxid)),
      hexByTxid,
      addresses: changedEntries.map((entry, index) => ({
        ...entry,
        txids: histories[index].map((item) => item.txid),
      })),
    }));
  }

  function isUpToDate({ isChecked, status, txids }, serverStatus) {
    const records = state.getRecords();
    return isChecked && status === serverStatus && txids.every((txid) => records.has(txid));
  }

  /** Returns the new and the changed records. */
  function* applyStatuses(statusesByTxid, hexByTxid = new Map()) {
    const changedRecords = [];
    for (const [txid, status] of statusesByTxid) {
      const record = state.getRecords().get(txid);
      if (record) {
        const nextRecord = applyServerStatus(record, status, state.getNextRevision);
        if (nextRecord !== record) changedRecords.push(nextRecord);
      } else if (hexByTxid.has(txid)) {
        changedRecords.push(createListedRecord(status, hexByTxid.get(txid)));
      }
      yield;
    }
    return changedRecords;
  }

  function createListedRecord({ txid, height, blockTimeMs, script }, hex) {
    return createTransactionRecord({
      txid,
      hex,
      presence: getPresence(height),
      height,
      watchScript: script,
      timeMs: Math.min(blockTimeMs ?? Infinity, clock.now()),
      revision: state.getNextRevision(),
    });
  }

  return {
    checkTransactions: () => enqueueCheck(checkTransactions),
    /** `getEntries` runs when the check's turn has come. */
    checkAddresses: (getEntries) =>
      enqueueCheck(async () => {
        const entries = getEntries();
        if (entries.length > 0) await checkAddresses(entries);
        return entries;
      }),
  };
}
