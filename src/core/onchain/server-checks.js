import { catchHistoryTooLarge, UNREADABLE_STATUS } from '../chain/history-limit.js';
import { assertServerIsCurrent } from '../chain/server-check.js';
import { createSerialQueue } from '../scheduling.js';
import { isAddressUsed } from './address-book.js';
import { forEachInSteps, runInSlices } from './steps.js';
import {
  applyServerStatus,
  createTransactionRecord,
  getPresence,
  isOnServer,
} from './transaction-records.js';

/** After a reorganisation, transactions within this many blocks of the old tip are re-checked. */
const REORGANIZATION_DEPTH = 100;
/** These are re-checked at every new block, because a server's index can lag behind its tip. */
const RECENT_BLOCK_DEPTH = 6;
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
    if (tip.hash === previousTip.hash) return tip.height;
    const isAncestor =
      tip.height > previousTip.height &&
      (await chain.client.getBlockHash(previousTip.height)) === previousTip.hash;
    const depth = isAncestor ? RECENT_BLOCK_DEPTH : REORGANIZATION_DEPTH;
    return Math.max(0, Math.min(tip.height, previousTip.height) - depth);
  }

  /**
   * A server can keep the transactions of a stale block and call them unconfirmed, although no
   * mempool has them. So one that has lost its block counts only while its script lists it.
   */
  async function fetchStatus({ txid, watchScript: script, presence }) {
    const status = await chain.client.getTransactionStatus({ txid, script });
    if (presence !== 'confirmed' || status?.height !== null) return status;
    const items = await chain.client.getScriptHistory(script);
    return items.find((item) => item.txid === txid) ?? null;
  }

  /** Leaves out a transaction whose status depends on an unreadable history. */
  async function fetchStatuses(records) {
    const statusesByTxid = new Map();
    for (let offset = 0; offset < records.length; offset += CONCURRENT_REQUEST_COUNT) {
      state.assertRunning();
      const batch = records.slice(offset, offset + CONCURRENT_REQUEST_COUNT);
      const statuses = await Promise.all(
        batch.map((record) => catchHistoryTooLarge(fetchStatus(record), UNREADABLE_STATUS)),
      );
      batch.forEach((record, index) => {
        if (statuses[index] !== UNREADABLE_STATUS) statusesByTxid.set(record.txid, statuses[index]);
      });
    }
    return statusesByTxid;
  }

  /** Resolves with the history of `entry`, or with null when that is too large to read. */
  async function fetchHistory(entry) {
    if (entry.status === UNREADABLE_STATUS) return null;
    // ElectrumX also notifies a null status when a history outgrows its limit.
    if (entry.status === null && !isAddressUsed(entry)) return [];
    return catchHistoryTooLarge(chain.client.getScriptHistory(entry.script), null);
  }

  /** Compares the status of each address with the stored one, and fetches what has changed. */
  async function checkAddresses(entries) {
    state.assertRunning();
    const { serverUrl } = settings.store.getState();
    const statuses = await chain.client.getScriptStatuses(entries.map((entry) => entry.script));
    const changedEntries = entries.flatMap((entry, index) =>
      isUpToDate(entry, statuses[index], serverUrl)
        ? []
        : { ...entry, status: statuses[index], isChecked: true },
    );
    if (changedEntries.length === 0) return;

    const histories = await Promise.all(changedEntries.map(fetchHistory));
    const listedByTxid = new Map();
    histories.forEach((items, index) => {
      const { script } = changedEntries[index];
      for (const item of items ?? []) listedByTxid.set(item.txid, { ...item, script });
    });
    // A history can be cut short, so a transaction's absence from it is confirmed separately.
    const readableEntries = changedEntries.filter((_entry, index) => histories[index] !== null);
    const unlistedRecords = [...new Set(readableEntries.flatMap((entry) => entry.txids))]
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
        txids: histories[index]?.map((item) => item.txid) ?? entry.txids,
        unreadableServerUrl: histories[index] === null ? serverUrl : null,
      })),
    }));
  }

  function isUpToDate({ isChecked, status, txids, unreadableServerUrl }, serverStatus, serverUrl) {
    // Another server can have a higher limit.
    if (unreadableServerUrl && unreadableServerUrl !== serverUrl) return false;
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
