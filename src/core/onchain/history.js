import { buildActivities } from './activities.js';
import { findNextAddressIndex, getChainKey } from './address-book.js';
import { resolveConflicts } from './conflicts.js';
import { forEachInSteps, sortInSteps } from './steps.js';
import { parseOutpoint, sumValues } from './transaction-codec.js';
import { isCoinbase } from './transaction-records.js';

/**
 * Derives everything that follows from the stored transactions:
 *
 * - `entriesByTxid`: `{ record, isLive, ownInputs, ownOutputs, isOwnFunded, feeSat }`
 * - `coins`: the unspent own outputs, largest first
 * - `activities`, newest first; `activitiesByTxid`
 * - `spendersByOutpoint`, `reservedTxids` and `nextIndexByChainKey`
 *
 * An own input or output is `{ outpoint, txid, vout, valueSat, owner }`, where `owner` is the
 * address book's entry. Unchanged activities are taken over from `previousHistory`.
 */
export function* buildHistory({ walletId, network, recordsByTxid, addressBook, previousHistory }) {
  const { spendersByOutpoint, deadTxids } = yield* resolveConflicts(recordsByTxid.values());
  const entriesByTxid = new Map();
  const reservedRecords = [];
  const usageByChainKey = new Map(addressBook.chains.map(({ key }) => [key, new Map()]));

  yield* forEachInSteps(recordsByTxid.values(), (record) => {
    const isLive = record.presence !== 'reserved' && !deadTxids.has(record.txid);
    const entry = describeRecord(record, isLive, recordsByTxid, addressBook);
    entriesByTxid.set(record.txid, entry);
    if (record.presence === 'reserved') reservedRecords.push(record);
    for (const { owner } of entry.ownOutputs) {
      const isConfirmedByIndex = usageByChainKey.get(getChainKey(owner));
      const isConfirmed = isLive && record.presence === 'confirmed';
      isConfirmedByIndex.set(owner.index, isConfirmed || isConfirmedByIndex.get(owner.index));
    }
  });
  for (const entry of addressBook.listUnreadableEntries()) {
    usageByChainKey.get(getChainKey(entry)).set(entry.index, true);
  }

  const graph = { entriesByTxid, spendersByOutpoint };
  const coins = yield* collectCoins(graph, reservedRecords);
  const { activities, activitiesByTxid } = yield* buildActivities({
    ...graph,
    walletId,
    network,
    previousActivitiesByTxid: previousHistory?.activitiesByTxid ?? new Map(),
  });
  return {
    ...graph,
    coins,
    activities,
    activitiesByTxid,
    reservedTxids: reservedRecords.map((record) => record.txid),
    nextIndexByChainKey: new Map(
      [...usageByChainKey].map(([key, usage]) => [key, findNextAddressIndex(usage)]),
    ),
  };
}

/** The wallet's own outputs that `record` spends and creates. */
export function findOwnOutputs(record, recordsByTxid, addressBook) {
  const ownInputs = [];
  const ownOutputs = [];
  function collect(list, source, vout) {
    const output = source?.outputs[vout];
    const owner = output && addressBook.getByScript(output.script);
    if (!owner) return;
    const { txid } = source;
    list.push({ outpoint: `${txid}:${vout}`, txid, vout, valueSat: output.valueSat, owner });
  }
  for (const outpoint of record.inputs) {
    const { txid, vout } = parseOutpoint(outpoint);
    collect(ownInputs, recordsByTxid.get(txid), vout);
  }
  for (let vout = 0; vout < record.outputs.length; vout++) collect(ownOutputs, record, vout);
  return { ownInputs, ownOutputs };
}

function describeRecord(record, isLive, recordsByTxid, addressBook) {
  const { ownInputs, ownOutputs } = findOwnOutputs(record, recordsByTxid, addressBook);
  const isOwnFunded = ownInputs.length === record.inputs.length;
  const feeSat = isOwnFunded ? sumValues(ownInputs) - sumValues(record.outputs) : null;
  return { record, isLive, ownInputs, ownOutputs, isOwnFunded, feeSat };
}

function* collectCoins({ entriesByTxid, spendersByOutpoint }, reservedRecords) {
  const reservedOutpoints = new Set(reservedRecords.flatMap((record) => record.inputs));
  const coins = [];
  yield* forEachInSteps(entriesByTxid.values(), (entry) => {
    if (!entry.isLive) return;
    for (const output of entry.ownOutputs) {
      if (spendersByOutpoint.has(output.outpoint)) continue;
      const isTrusted = entry.isOwnFunded && hasOnlyOwnPendingAncestors(entry, entriesByTxid);
      coins.push({
        ...output,
        height: entry.record.height,
        isTrusted,
        isCoinbase: isCoinbase(entry.record),
        isHeld: reservedOutpoints.has(output.outpoint) || entry.record.presence === 'unsent',
      });
    }
  });
  return yield* sortInSteps(
    coins,
    (first, second) =>
      second.valueSat - first.valueSat || (first.outpoint < second.outpoint ? -1 : 1),
  );
}

/** Otherwise a stranger can cancel the transaction by replacing an ancestor. */
function hasOnlyOwnPendingAncestors(entry, entriesByTxid) {
  // A Set's iterator also visits the elements that are added while it runs.
  const lineage = new Set([entry]);
  for (const { record, isOwnFunded, ownInputs } of lineage) {
    if (record.presence === 'confirmed') continue;
    if (!isOwnFunded) return false;
    for (const input of ownInputs) lineage.add(entriesByTxid.get(input.txid));
  }
  return true;
}
