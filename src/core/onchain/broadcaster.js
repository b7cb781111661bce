import { hasErrorCode, WalletError } from '../errors.js';
import { getActivityId, getActivityTxid } from './activities.js';
import { decodeTransaction, getTxid } from './transaction-codec.js';
import { applyServerStatus, createTransactionRecord, isOnServer } from './transaction-records.js';

const IN_MEMPOOL = { height: null };

/**
 * Stores signed transactions and sends them. A transaction is on disk before its first byte leaves
 * the phone, and every later attempt sends the stored bytes.
 */
export function createBroadcaster({ state, store, storage, chain, clock, assertPlanIsCurrent }) {
  const attemptsByTxid = new Map();
  const getRecord = (txid) => state.getRecords().get(txid);

  /** A double tap, or a sync that wants to resend, joins the attempt that is under way. */
  function runOnce(txid, attempt) {
    if (!attemptsByTxid.has(txid)) {
      attemptsByTxid.set(
        txid,
        attempt().finally(() => attemptsByTxid.delete(txid)),
      );
    }
    return attemptsByTxid.get(txid);
  }

  /** Resolves with whether this is a first attempt, which one after a refusal also is. */
  async function storeSigned({ txid, hex, plan }, presence) {
    let isNew = false;
    await state.commit((history) => {
      if (getRecord(txid) && getRecord(txid).presence !== 'refused') return null;
      assertPlanIsCurrent(plan, history);
      isNew = true;
      const kind = plan.replacesTxid ? getRecord(plan.replacesTxid).local?.kind : plan.kind;
      const record = createTransactionRecord({
        txid,
        hex,
        presence,
        watchScript: plan.inputs[0].script,
        timeMs: clock.now(),
        revision: state.getNextRevision(),
        local: { kind: kind ?? 'payment', estimatedVsize: plan.vsize },
      });
      return { records: [record], hexByTxid: new Map([[txid, hex]]) };
    });
    return isNew;
  }

  /** Stores `getChanges(record)` if the record is still waiting to be sent. */
  function resolveUnsent(txid, getChanges) {
    return state.commit(() =>
      getRecord(txid)?.presence === 'unsent' ? getChanges(getRecord(txid)) : null,
    );
  }

  /** Resolves with `{ status }` if the server has the transaction, or else `{ rejection }`. */
  async function submitTransaction({ txid, watchScript }) {
    const hex = await storage.readTransactionHex(txid);
    try {
      await chain.client.broadcastTransaction(hex);
      return { status: IN_MEMPOOL };
    } catch (error) {
      if (!hasErrorCode(error, 'BROADCAST_REJECTED')) throw error;
      // A transaction that an earlier attempt got confirmed is refused for its spent inputs.
      const status = await chain.client.getTransactionStatus({ txid, script: watchScript });
      return status === null ? { rejection: error } : { status };
    }
  }

  async function sendUnsent(txid, isFirstAttempt) {
    const result = { txid, activityId: getActivityId(txid) };
    let outcome;
    try {
      outcome = await submitTransaction(getRecord(txid));
    } catch (error) {
      throw new WalletError(
        'BROADCAST_UNCONFIRMED',
        `broadcast of txid ${txid} has no known outcome: ${error.code ?? error.name}`,
        result,
      );
    }
    if (outcome.rejection) {
      await resolveUnsent(txid, (record) => ({
        records: [{ ...record, presence: getRejectedPresence(record, isFirstAttempt) }],
      }));
      throw outcome.rejection;
    }
    await resolveUnsent(txid, (record) => ({
      records: [applyServerStatus(record, outcome.status, state.getNextRevision)],
    })).catch(() => {
      // The payment is out, and an error here would invite a second one. The record stays
      // 'unsent', which the next sync corrects.
    });
    return result;
  }

  function hasHeldInput({ inputs }) {
    const { utxos } = store.getState();
    return utxos.some((utxo) => (utxo.frozen || utxo.isLocked) && inputs.includes(utxo.outpoint));
  }

  /** Sends a stored transaction again, unless it or a replacement of it is already out. */
  async function sendStored(txid) {
    let deliveredTxid = null;
    await state.commit((history) => {
      const entry = history.entriesByTxid.get(txid);
      if (!entry?.record.local) {
        throw new WalletError('PLAN_STALE', `txid ${txid} is not a transaction signed here`);
      }
      const { record } = entry;
      const replacedById = history.activitiesByTxid.get(txid)?.replacedById;
      const latestTxid = replacedById ? getActivityTxid(replacedById) : txid;
      const latestEntry = history.entriesByTxid.get(latestTxid);
      if (latestEntry.isLive && isOnServer(latestEntry.record)) deliveredTxid = latestTxid;
      if (deliveredTxid !== null || (entry.isLive && record.presence === 'unsent')) return null;
      if (record.inputs.some((outpoint) => history.spendersByOutpoint.has(outpoint))) {
        throw new WalletError('PLAN_STALE', `an input of txid ${txid} has been spent`);
      }
      if (record.presence === 'missing' && hasHeldInput(record)) {
        throw new WalletError('PLAN_STALE', `an input of txid ${txid} is frozen or locked`);
      }
      return { records: [{ ...record, presence: 'unsent', revision: state.getNextRevision() }] };
    });
    if (deliveredTxid === null) return sendUnsent(txid, false);
    return { txid: deliveredTxid, activityId: getActivityId(deliveredTxid) };
  }

  function broadcastSigned(signed) {
    const { txid } = signed;
    return runOnce(txid, async () =>
      (await storeSigned(signed, 'unsent')) ? sendUnsent(txid, true) : sendStored(txid),
    );
  }

  /** Sends what no server is known to have, oldest first so that parents precede children. */
  async function resendTransactions() {
    await state.getHistory();
    const unsentRecords = [...state.getRecords().values()]
      .filter((record) => record.presence === 'unsent')
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    for (const { txid } of unsentRecords) {
      const entry = (await state.getHistory()).entriesByTxid.get(txid);
      if (entry?.record.presence !== 'unsent' || attemptsByTxid.has(txid)) continue;
      if (!entry.isLive) {
        await resolveUnsent(txid, (record) => ({ records: [{ ...record, presence: 'missing' }] }));
        continue;
      }
      try {
        await runOnce(txid, () => sendUnsent(txid, false));
      } catch (error) {
        // Either outcome is now in the activity's status.
        if (!hasErrorCode(error, 'BROADCAST_REJECTED', 'BROADCAST_UNCONFIRMED')) throw error;
      }
    }
  }

  function releaseReservation(txid) {
    return state.commit(() =>
      getRecord(txid)?.presence === 'reserved' ? { removedTxids: [txid] } : null,
    );
  }

  /** Shows a transaction that pays the wallet and that a server has just accepted. */
  async function addTransaction(hex) {
    const transaction = decodeTransaction(hex);
    const txid = getTxid(transaction);
    await state.commit(() => {
      const output = transaction.outputs.find(({ script }) =>
        state.addressBook.getByScript(script),
      );
      if (!output || getRecord(txid)) return null;
      const record = createTransactionRecord({
        txid,
        hex,
        presence: 'mempool',
        watchScript: output.script,
        timeMs: clock.now(),
        revision: state.getNextRevision(),
      });
      return { records: [record], hexByTxid: new Map([[txid, hex]]) };
    });
  }

  return {
    broadcastSigned,
    broadcastReserved: (txid) => runOnce(txid, () => sendStored(txid)),
    async reserveSigned(signed) {
      await storeSigned(signed, 'reserved');
    },
    releaseReservation,
    addTransaction,
    resendTransactions,
  };
}

/** A rejected transaction stays stored, because the server has its bytes and can still relay it. */
function getRejectedPresence(record, isFirstAttempt) {
  // The channel still waits for this txid, so its coins stay set aside.
  if (record.local.kind === 'funding') return 'reserved';
  // The user is looking at the error, and nothing has happened that belongs in the history.
  return isFirstAttempt ? 'refused' : 'missing';
}
