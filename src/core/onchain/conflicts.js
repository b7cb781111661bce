import { forEachInSteps, sortInSteps } from './steps.js';
import { isCoinbase } from './transaction-records.js';

/**
 * Decides which of the `records` count. Of two that spend the same output, a confirmed one wins,
 * and otherwise the one seen last. A transaction is dead if it lost, if no server has it any
 * more, or if it is an unconfirmed descendant of a dead one. Reserved records take no part.
 *
 * Returns `{ spendersByOutpoint, deadTxids }`; the spenders are the live records.
 */
export function* resolveConflicts(records) {
  const spendersByOutpoint = new Map();
  const missingTxids = new Set();
  const contenders = new Set();

  // Nearly every record is confirmed and has no rival, and is settled by this one loop.
  yield* forEachInSteps(records, (record) => {
    if (record.presence === 'missing' || record.presence === 'refused')
      missingTxids.add(record.txid);
    else if (record.presence === 'confirmed') claimOrContend(record);
    else if (record.presence !== 'reserved') contenders.add(record);
  });

  function claimOrContend(record) {
    if (isCoinbase(record)) return;
    for (const outpoint of record.inputs) {
      const rival = spendersByOutpoint.get(outpoint);
      if (rival) contenders.add(rival).add(record);
      else spendersByOutpoint.set(outpoint, record);
    }
  }

  const rankedRecords = yield* sortInSteps([...contenders], compareRank);
  const orphanTxids = new Set();
  // An orphan's other inputs become free, which can revive a loser, so the claims are repeated.
  for (;;) {
    yield* forEachInSteps(rankedRecords, (record) => releaseInputs(spendersByOutpoint, record));
    const deadTxids = new Set([...missingTxids, ...orphanTxids]);
    yield* forEachInSteps(rankedRecords, (record) => {
      if (deadTxids.has(record.txid)) return;
      if (!claimInputs(spendersByOutpoint, record)) deadTxids.add(record.txid);
    });

    const previousOrphanCount = orphanTxids.size;
    yield* forEachInSteps(rankedRecords, (record) => {
      const hasDeadParent = record.inputs.some((outpoint) => deadTxids.has(outpoint.slice(0, 64)));
      if (hasDeadParent && record.presence !== 'confirmed') orphanTxids.add(record.txid);
    });
    if (orphanTxids.size === previousOrphanCount) return { spendersByOutpoint, deadTxids };
  }
}

function compareRank(first, second) {
  const isConfirmed = (record) => Number(record.presence === 'confirmed');
  return isConfirmed(second) - isConfirmed(first) || second.revision - first.revision;
}

function claimInputs(spendersByOutpoint, record) {
  if (record.inputs.some((outpoint) => spendersByOutpoint.has(outpoint))) return false;
  for (const outpoint of record.inputs) spendersByOutpoint.set(outpoint, record);
  return true;
}

function releaseInputs(spendersByOutpoint, record) {
  for (const outpoint of record.inputs) {
    if (spendersByOutpoint.get(outpoint) === record) spendersByOutpoint.delete(outpoint);
  }
}
