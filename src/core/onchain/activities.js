import { getScriptAddress } from './address-encoding.js';
import { getFeeRateSatVb } from './fees.js';
import { reuseIfEqual } from './stable-values.js';
import { forEachInSteps, sortInSteps } from './steps.js';
import { sumValues } from './transaction-codec.js';
import { isDataScript } from './transaction-records.js';

const ID_PREFIX = 'tx:';
const UNLISTED_PRESENCES = ['reserved', 'refused'];
const NO_LINKS = { replacesTxid: null, replacedByTxid: null, isDoubleSpent: false };

export const getActivityId = (txid) => ID_PREFIX + txid;

export const getActivityTxid = (activityId) => String(activityId).slice(ID_PREFIX.length);

/** Returns `{ activities, activitiesByTxid }` for the entries that `buildHistory` describes. */
export function* buildActivities({
  walletId,
  network,
  entriesByTxid,
  spendersByOutpoint,
  previousActivitiesByTxid,
}) {
  const entries = [];
  yield* forEachInSteps(entriesByTxid.values(), (entry) => {
    const concernsWallet = entry.ownInputs.length > 0 || entry.ownOutputs.length > 0;
    if (concernsWallet && !UNLISTED_PRESENCES.includes(entry.record.presence)) entries.push(entry);
  });
  const deadEntries = entries.filter((entry) => !entry.isLive);
  const linksByTxid = yield* linkReplacements(deadEntries, spendersByOutpoint);

  const activities = [];
  const activitiesByTxid = new Map();
  function addActivity(entry) {
    const { txid } = entry.record;
    const previousActivity = previousActivitiesByTxid.get(txid);
    const transfer = describeTransfer(entry);
    const activity = {
      id: getActivityId(txid),
      walletId,
      layer: 'onchain',
      txidOrHash: txid,
      createdAt: entry.record.createdAt,
      address: getAddress(entry, transfer, previousActivity, network),
      ...transfer,
      ...describeStatus(entry, linksByTxid.get(txid) ?? NO_LINKS),
      boostMethod: getBoostMethod(entry, spendersByOutpoint),
    };
    const stableActivity = reuseIfEqual(previousActivity, activity);
    activities.push(stableActivity);
    activitiesByTxid.set(txid, stableActivity);
  }
  yield* forEachInSteps(yield* sortInSteps(entries, compareNewestFirst), addActivity, 8);
  return { activities, activitiesByTxid };
}

/** The output that a transaction exists for: the recipient's, or else the wallet's own. */
export function getPrimaryOutput({ record, ownInputs, ownOutputs }) {
  const isOwnVout = (vout) => ownOutputs.some((output) => output.vout === vout);
  const foreignOutputs =
    ownInputs.length === 0
      ? []
      : record.outputs.filter((output, vout) => !isOwnVout(vout) && !isDataScript(output.script));
  if (foreignOutputs.length > 0) {
    return foreignOutputs.reduce((max, output) => (output.valueSat > max.valueSat ? output : max));
  }
  const ownOutput = ownOutputs.find((output) => !output.owner.isChange) ?? ownOutputs[0];
  return record.outputs[ownOutput?.vout ?? 0];
}

function describeTransfer({ record, ownInputs, ownOutputs, isOwnFunded, feeSat }) {
  const netSat = sumValues(ownOutputs) - sumValues(ownInputs);
  if (!isOwnFunded) {
    // With a stranger's inputs in it, only the net effect on this wallet is known.
    const direction = netSat >= 0 ? 'in' : 'out';
    return { direction, amountSat: Math.abs(netSat), feeSat: 0, feeRate: null, kind: 'payment' };
  }
  const amountSat = Math.abs(netSat + feeSat);
  const kind = record.local?.kind ?? 'payment';
  return {
    direction: 'out',
    amountSat,
    feeSat,
    feeRate: getFeeRateSatVb(feeSat, record.local?.estimatedVsize ?? record.vsize),
    kind: kind === 'payment' && amountSat === 0 ? 'selfTransfer' : kind,
  };
}

function getAddress(entry, transfer, previousActivity, network) {
  if (transfer.direction === 'in' && entry.ownOutputs.length > 0) {
    return entry.ownOutputs[0].owner.address;
  }
  // Encoding an address costs more than the rest of an activity.
  const isUnchanged =
    previousActivity?.direction === 'out' && previousActivity.amountSat === transfer.amountSat;
  if (isUnchanged) return previousActivity.address;
  return getScriptAddress(getPrimaryOutput(entry).script, network);
}

function describeStatus({ record, isLive }, { replacesTxid, replacedByTxid, isDoubleSpent }) {
  const liveStatus = record.presence === 'confirmed' ? 'confirmed' : 'pending';
  const deadStatus = replacedByTxid ? 'replaced' : 'failed';
  const status = isLive ? liveStatus : deadStatus;
  const failureReason = isDoubleSpent ? 'doubleSpent' : 'dropped';
  return {
    status,
    height: isLive ? record.height : null,
    replacesId: replacesTxid && getActivityId(replacesTxid),
    replacedById: replacedByTxid && getActivityId(replacedByTxid),
    failureReason: status === 'failed' ? failureReason : null,
    isBroadcastPending: isLive && record.presence === 'unsent',
  };
}

function getBoostMethod({ record, isLive, isOwnFunded, ownOutputs }, spendersByOutpoint) {
  if (!isLive || record.presence !== 'mempool') return null;
  // A funding transaction never signals replaceability: its channel is bound to its txid.
  if (isOwnFunded && record.isReplaceable) return 'rbf';
  return ownOutputs.some((output) => !spendersByOutpoint.has(output.outpoint)) ? 'cpfp' : null;
}

/**
 * A dead transaction is replaced if its successor pays the same script, and double-spent if a
 * live transaction has taken its input for something else. The successor is the live spender of
 * one of its inputs or, when every version is dead, the newest version.
 */
function* linkReplacements(deadEntries, spendersByOutpoint) {
  const oldestFirst = yield* sortInSteps(
    deadEntries,
    (first, second) => first.record.sequenceNumber - second.record.sequenceNumber,
  );
  const lastDeadSpenders = new Map();
  yield* forEachInSteps(oldestFirst, ({ record }) => {
    for (const outpoint of record.inputs) lastDeadSpenders.set(outpoint, record);
  });

  const linksByTxid = new Map();
  const versionsBySuccessor = new Map();
  const setLinks = (txid, links) =>
    linksByTxid.set(txid, { ...(linksByTxid.get(txid) ?? NO_LINKS), ...links });

  yield* forEachInSteps(oldestFirst, (entry) => {
    const { record } = entry;
    const findRival = (spenders) =>
      record.inputs.map((input) => spenders.get(input)).find((rival) => rival && rival !== record);
    const liveRival = findRival(spendersByOutpoint);
    const successor = liveRival ?? findRival(lastDeadSpenders);
    const { script } = getPrimaryOutput(entry);
    if (successor?.outputs.some((output) => output.script === script)) {
      setLinks(record.txid, { replacedByTxid: successor.txid });
      const versions = versionsBySuccessor.get(successor) ?? [successor];
      versionsBySuccessor.set(successor, [...versions, record]);
    } else if (liveRival) {
      setLinks(record.txid, { isDoubleSpent: true });
    }
  });

  for (const versions of versionsBySuccessor.values()) {
    versions.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    for (let index = 1; index < versions.length; index++) {
      setLinks(versions[index].txid, { replacesTxid: versions[index - 1].txid });
    }
  }
  return linksByTxid;
}

function compareNewestFirst({ record: first }, { record: second }) {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return second.sequenceNumber - first.sequenceNumber;
}
