import { hasErrorCode, WalletError } from '../errors.js';
import { getActivityId, getActivityTxid, getPrimaryOutput } from './activities.js';
import {
  getChildFeeSat,
  getMinPackageFeeRate,
  getMinReplacementFeeRate,
  getPackageFeeRate,
  getReplacementFeeSat,
  sumPackage,
} from './boost-fees.js';
import { fundTarget, getSurplusSat, isAutopilotUtxo } from './coin-selection.js';
import { assertFeeRate, DUST_LIMIT_SAT, getFeeRateSatVb, MAX_FEE_RATE_SAT_VB } from './fees.js';
import { fetchDescendants, fetchPackage } from './mempool-relatives.js';
import { assemblePlan } from './plans.js';

/** Plans the boost of a pending transaction, by replacement or by child-pays-for-parent. */
export function createBoostPlanner(context) {
  const { state, store, chain, labels, getChangeAddress } = context;
  // The fee picker plans at every step, and must not ask the server each time.
  let lastSubject = null;

  /** The transaction to boost, its fee, what a replacement would evict, and the valid rates. */
  async function loadSubject(activityId) {
    const history = await state.getHistory();
    const txid = getActivityTxid(activityId);
    const activity = history.activitiesByTxid.get(txid);
    if (!activity?.boostMethod) {
      const isPending = activity?.status === 'pending' && !activity.isBroadcastPending;
      throwUnavailable(activityId, isPending ? 'noOutput' : 'notPending');
    }
    const entry = history.entriesByTxid.get(txid);
    const method = activity.boostMethod;
    const fees = method === 'rbf' ? await loadEvictions(entry, history) : await loadPackage(entry);
    if (fees.minFeeRateSatVb > MAX_FEE_RATE_SAT_VB) throwUnavailable(activityId, 'atMaximum');
    lastSubject = { activityId, history, entry, method, ...fees };
    return lastSubject;
  }

  async function loadEvictions({ record, feeSat }, history) {
    const { addressBook } = state;
    const descendants = await fetchDescendants({
      client: chain.client,
      history,
      addressBook,
      record,
    });
    const evictedFeeSat = descendants.reduce((totalSat, item) => totalSat + item.feeSat, feeSat);
    const { vsize } = record;
    const estimatedVsize = record.local?.estimatedVsize ?? vsize;
    return {
      feeSat,
      currentFeeRateSatVb: getFeeRateSatVb(feeSat, estimatedVsize),
      evictedFeeSat,
      evictedTxids: descendants.map((descendant) => descendant.txid),
      minFeeRateSatVb: getMinReplacementFeeRate({ feeSat, vsize, estimatedVsize, evictedFeeSat }),
    };
  }

  async function loadPackage({ record: { txid } }) {
    getParentUtxo(txid);
    const members = await fetchPackage(chain.client, txid);
    const [{ feeSat, vsize }] = members;
    const current = sumPackage(members, feeSat / vsize);
    return {
      feeSat,
      members,
      currentFeeRateSatVb: getFeeRateSatVb(current.parentFeeSat, current.parentVsize),
      minFeeRateSatVb: getMinPackageFeeRate(current),
    };
  }

  function getParentUtxo(txid) {
    const utxo = store.getState().utxos.find((item) => item.txid === txid && !item.frozen);
    if (!utxo) throwUnavailable(getActivityId(txid), 'frozen');
    return utxo;
  }

  /** BIP125 forbids a replacement new unconfirmed inputs; in a child they would dilute the rate. */
  function getAdditionalUtxos() {
    return store.getState().utxos.filter((utxo) => isAutopilotUtxo(utxo) && utxo.confirmations > 0);
  }

  async function getBoostLimits(activityId) {
    const { method, feeSat, currentFeeRateSatVb, minFeeRateSatVb } = await loadSubject(activityId);
    return {
      method,
      currentFeeRateSatVb,
      currentFeeSat: feeSat,
      minFeeRateSatVb,
      maxFeeRateSatVb: MAX_FEE_RATE_SAT_VB,
    };
  }

  async function planBoost({ activityId, feeRateSatVb, allowAmountReduction = false }) {
    const history = await state.getHistory();
    const isCached = lastSubject?.activityId === activityId && lastSubject.history === history;
    const subject = isCached ? lastSubject : await loadSubject(activityId);
    assertFeeRate(feeRateSatVb, subject.minFeeRateSatVb);
    return subject.method === 'rbf'
      ? planReplacement(subject, feeRateSatVb, allowAmountReduction)
      : planChild(subject, feeRateSatVb);
  }

  function planReplacement(subject, feeRateSatVb, allowAmountReduction) {
    const { entry, evictedFeeSat, history } = subject;
    const { outputs, changeAddress } = splitOutputs(entry);
    const target = {
      outputs,
      changeAddressType: changeAddress.addressType,
      minChangeSat: outputs.length === 0 ? DUST_LIMIT_SAT : 0,
      feeRateSatVb,
      getRequiredFeeSat: (vsize) => getReplacementFeeSat({ vsize, feeRateSatVb, evictedFeeSat }),
    };
    const requiredUtxos = entry.ownInputs.map(({ owner, ...input }) => ({
      ...input,
      address: owner.address,
      script: owner.script,
    }));

    const recipient = outputs.find((output) => output.role === 'recipient');
    const shortfallSat = Math.max(0, -getSurplusSat(target, requiredUtxos));
    const canReduce = Boolean(recipient) && recipient.valueSat - shortfallSat >= DUST_LIMIT_SAT;
    const amountReductionSat = allowAmountReduction && canReduce ? shortfallSat : 0;
    if (amountReductionSat > 0) recipient.valueSat -= amountReductionSat;

    let selection;
    try {
      selection = fundTarget(target, { requiredUtxos, candidateUtxos: getAdditionalUtxos() });
    } catch (error) {
      if (!hasErrorCode(error, 'INSUFFICIENT_FUNDS') || !canReduce) throw error;
      throw new WalletError(
        'BOOST_NEEDS_AMOUNT_REDUCTION',
        `no coin covers shortfallSat ${shortfallSat} and allowAmountReduction is false`,
        { amountSat: recipient.valueSat - shortfallSat, reductionSat: shortfallSat },
      );
    }
    const details = {
      replacesTxid: entry.record.txid,
      additionalFeeSat: selection.feeSat - subject.feeSat,
      addedInputCount: selection.inputs.length - requiredUtxos.length,
      amountReductionSat,
      evictedActivityIds: subject.evictedTxids
        .filter((txid) => history.activitiesByTxid.has(txid))
        .map(getActivityId),
    };
    return assemblePlan(context, {
      kind: 'replacement',
      selection,
      outputs,
      changeAddress,
      feeRateSatVb,
      details,
    });
  }

  /** Separates the change, which pays the higher fee, from the outputs that stay as they are. */
  function splitOutputs(entry) {
    const change = entry.ownOutputs.find(
      ({ owner, outpoint }) => owner.isChange && !labels.getLabel(`coin:${outpoint}`).frozen,
    );
    const primaryOutput = getPrimaryOutput(entry);
    const outputs = entry.record.outputs
      .filter((_output, vout) => vout !== change?.vout)
      .map((output) => ({ ...output, role: output === primaryOutput ? 'recipient' : 'extra' }));
    const changeAddress = change
      ? state.addressBook.describeEntry(change.owner)
      : getChangeAddress();
    return { outputs, changeAddress };
  }

  function planChild({ entry: { record }, members }, feeRateSatVb) {
    const parent = sumPackage(members, feeRateSatVb);
    const changeAddress = getChangeAddress();
    const target = {
      outputs: [],
      changeAddressType: changeAddress.addressType,
      minChangeSat: DUST_LIMIT_SAT,
      feeRateSatVb,
      getRequiredFeeSat: (vsize) => getChildFeeSat({ ...parent, vsize, feeRateSatVb }),
    };
    const selection = fundTarget(target, {
      requiredUtxos: [getParentUtxo(record.txid)],
      candidateUtxos: getAdditionalUtxos(),
    });
    const details = {
      parentTxid: record.txid,
      packageFeeRateSatVb: getPackageFeeRate({ ...parent, ...selection }),
      additionalFeeSat: selection.feeSat,
      addedInputCount: selection.inputs.length - 1,
    };
    return assemblePlan(context, {
      kind: 'cpfp',
      selection,
      outputs: [],
      changeAddress,
      feeRateSatVb,
      details,
    });
  }

  return { getBoostLimits, planBoost };
}

function throwUnavailable(activityId, reason) {
  throw new WalletError('BOOST_UNAVAILABLE', `activity ${activityId} has no boost: ${reason}`, {
    reason,
  });
}
