import { randomBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../errors.js';
import { getActivityId } from './activities.js';
import { getScriptAddress } from './address-encoding.js';
import { NON_REPLACEABLE_SEQUENCE, REPLACEABLE_SEQUENCE } from './transaction-records.js';

/** Nodes relay no transaction above 400,000 weight units. */
const MAX_STANDARD_VSIZE = 100_000;

/** A lock time from this value up is a date. */
const LOCK_TIME_THRESHOLD = 500_000_000;

/**
 * Turns a coin selection into a plan: the exact transaction to sign, with the figures that Review
 * shows. `outputs` are `{ role, script, valueSat }`, and `details` are added as they are.
 */
export function assemblePlan(
  { record, network, state },
  { kind, selection, outputs, changeAddress, feeRateSatVb, details },
) {
  const { feeSat, changeSat, vsize } = selection;
  if (vsize > MAX_STANDARD_VSIZE) {
    throw new WalletError(
      'TRANSACTION_TOO_LARGE',
      `vsize ${vsize} of ${selection.inputs.length} inputs exceeds ${MAX_STANDARD_VSIZE}`,
      { inputCount: selection.inputs.length },
    );
  }
  const { addressBook } = state;
  const inputs = selection.inputs.map(({ outpoint, txid, vout, valueSat, script }) => ({
    outpoint,
    txid,
    vout,
    valueSat,
    sequence: kind === 'funding' ? NON_REPLACEABLE_SEQUENCE : REPLACEABLE_SEQUENCE,
    ...addressBook.describeEntry(addressBook.getByScript(script)),
  }));
  const paidOutputs = outputs.map(({ role, script, valueSat }) => ({
    role,
    script,
    valueSat,
    address: getScriptAddress(script, network),
  }));
  const changeOutputs =
    changeSat > 0 ? [{ role: 'change', valueSat: changeSat, ...changeAddress }] : [];
  const recipient = paidOutputs.find((output) => output.role === 'recipient');
  const paidSat = outputs.reduce((totalSat, output) => totalSat + output.valueSat, 0);

  return Object.freeze({
    walletId: record.id,
    fingerprint: record.fingerprint,
    kind,
    recipientAddress: recipient?.address ?? null,
    amountSat: recipient?.valueSat ?? 0,
    feeSat,
    totalSat: paidSat + feeSat,
    changeSat,
    vsize,
    feeRateSatVb,
    // With no recipient, the fee is compared with the coins that pay it.
    isFeeHigh: feeSat > (recipient?.valueSat ?? changeSat + feeSat) / 2,
    version: 2,
    lockTime: chooseLockTime(state.getCheckpoint().tip?.height ?? 0),
    inputs: freezeItems(shuffleItems(inputs)),
    outputs: freezeItems(shuffleItems([...paidOutputs, ...changeOutputs])),
    ...details,
  });
}

/**
 * Throws unless every input of `plan` can still be spent. A replacement's inputs may be spent by
 * the transaction that it replaces, as long as that one is pending.
 */
export function assertPlanIsCurrent(plan, { walletId, history, utxos }) {
  const availableOutpoints = new Set(
    utxos.filter((utxo) => !utxo.frozen && !utxo.isLocked).map((utxo) => utxo.outpoint),
  );
  if (plan.replacesTxid) {
    const isPending = history.activitiesByTxid.get(plan.replacesTxid)?.status === 'pending';
    if (!isPending) throwStale(`replacesTxid ${plan.replacesTxid} is no longer pending`);
    const replacedRecord = history.entriesByTxid.get(plan.replacesTxid).record;
    const unreviewedChild = replacedRecord.outputs
      .map((_output, vout) => history.spendersByOutpoint.get(`${plan.replacesTxid}:${vout}`))
      .find((child) => child && !plan.evictedActivityIds.includes(getActivityId(child.txid)));
    if (unreviewedChild) throwStale(`the replacement would also evict ${unreviewedChild.txid}`);
    for (const outpoint of replacedRecord.inputs) availableOutpoints.add(outpoint);
  }
  if (plan.parentTxid && history.activitiesByTxid.get(plan.parentTxid)?.status !== 'pending') {
    throwStale(`parentTxid ${plan.parentTxid} is no longer pending`);
  }
  if (plan.walletId !== walletId) throwStale(`plan belongs to wallet ${plan.walletId}`);
  const staleInput = plan.inputs.find((input) => !availableOutpoints.has(input.outpoint));
  if (staleInput) throwStale(`input ${staleInput.outpoint} is spent, frozen or locked`);
}

function throwStale(message) {
  throw new WalletError('PLAN_STALE', message);
}

/**
 * Anti-fee-sniping, as in Bitcoin Core: the current height, and one time in ten up to 99 blocks
 * earlier, so that a transaction that was held back does not stand out.
 */
function chooseLockTime(tipHeight) {
  if (tipHeight >= LOCK_TIME_THRESHOLD) return 0;
  const isBackdated = getRandomInteger(10) === 0;
  return Math.max(0, tipHeight - (isBackdated ? getRandomInteger(100) : 0));
}

/** Fisher–Yates, in place. */
function shuffleItems(items) {
  for (let index = items.length - 1; index > 0; index--) {
    const otherIndex = getRandomInteger(index + 1);
    [items[index], items[otherIndex]] = [items[otherIndex], items[index]];
  }
  return items;
}

/** From 0 to `limit` - 1. The modulo bias is below `limit` / 2^32. */
function getRandomInteger(limit) {
  return new DataView(randomBytes(4).buffer).getUint32(0) % limit;
}

function freezeItems(items) {
  return Object.freeze(items.map((item) => Object.freeze(item)));
}
