import { hasErrorCode, WalletError } from '../errors.js';
import { getAddressScript } from './address-encoding.js';
import {
  assertAmount,
  fundTarget,
  getSurplusSat,
  isAutopilotUtxo,
  isEconomical,
} from './coin-selection.js';
import { assertFeeRate, DUST_LIMIT_SAT } from './fees.js';
import { assemblePlan } from './plans.js';
import {
  assertConflictsWithPayments,
  findReplayablePayments,
  selectConflictingUtxos,
} from './repeated-payments.js';
import { sumValues } from './transaction-codec.js';
import { isDataScript } from './transaction-records.js';

/** The change that a Max funding keeps, so that child-pays-for-parent has a coin to spend. */
const FUNDING_CHANGE_RESERVE_SAT = 2000;

/** Has the size of a channel's P2WSH output, which is not known before the peer has answered. */
const PLACEHOLDER_FUNDING_SCRIPT = `0020${'00'.repeat(32)}`;

/** Plans payments and channel fundings. It reads the wallet's state and changes nothing. */
export function createSendPlanner(context) {
  const { network, state, store, settings, getChangeAddress } = context;

  async function planSend(request) {
    const { recipientAddress, recipientScript } = request;
    const script = recipientScript ?? getAddressScript(recipientAddress, network);
    return planPayment({ ...request, kind: 'payment', script, isEligible: () => true });
  }

  async function planFunding(request) {
    const defaultChangeSat = request.isMax ? FUNDING_CHANGE_RESERVE_SAT : DUST_LIMIT_SAT;
    return planPayment({
      ...request,
      kind: 'funding',
      script: request.recipientScript ?? PLACEHOLDER_FUNDING_SCRIPT,
      minChangeSat: Math.max(DUST_LIMIT_SAT, request.minChangeSat ?? defaultChangeSat),
      // A channel is bound to the txid, which a legacy input or a replaced parent would change.
      isEligible: (utxo) => utxo.confirmations > 0 && utxo.addressType !== 'p2pkh',
    });
  }

  async function planPayment(request) {
    const { kind, script, amountSat, isMax, feeRateSatVb, extraOutputs = [] } = request;
    assertFeeRate(feeRateSatVb);
    if (!isMax) assertAmount(amountSat);
    const outputs = [
      { role: 'recipient', script, valueSat: isMax ? DUST_LIMIT_SAT : amountSat },
      ...extraOutputs.map((output) => ({ ...output, role: 'extra' })),
    ];
    outputs.forEach(assertOutput);

    const history = await state.getHistory();
    const { utxos } = store.getState();
    const changeAddress = getChangeAddress();
    const target = {
      outputs,
      changeAddressType: changeAddress.addressType,
      minChangeSat: request.minChangeSat,
      feeRateSatVb,
    };
    const replayablePayments = findReplayablePayments(history, script);
    const coins = request.selectedOutpoints
      ? { requiredUtxos: getSelectedUtxos(utxos, request) }
      : getAutopilotCoins(utxos, request, replayablePayments);
    assertConflictsWithPayments(replayablePayments, {
      requiredUtxos: coins.requiredUtxos,
      selectableUtxos: utxos.filter((utxo) => isSelectable(utxo, request)),
    });
    if (isMax) outputs[0].valueSat += Math.max(0, getSurplusSat(target, coins.requiredUtxos));

    try {
      const selection = fundTarget(target, coins);
      return assemblePlan(context, { kind, selection, outputs, changeAddress, feeRateSatVb });
    } catch (error) {
      if (hasErrorCode(error, 'INSUFFICIENT_FUNDS')) {
        const isIneligible = (utxo) => !isAutopilotUtxo(utxo) || !request.isEligible(utxo);
        error.details.ineligibleSat = request.selectedOutpoints
          ? 0
          : sumValues(utxos.filter(isIneligible));
      }
      throw error;
    }
  }

  function getAutopilotCoins(utxos, request, replayablePayments) {
    const { isMax, feeRateSatVb, isEligible } = request;
    const spendableUtxos = utxos.filter((utxo) => isAutopilotUtxo(utxo) && isEligible(utxo));
    const requiredUtxos = selectConflictingUtxos(replayablePayments, spendableUtxos);
    const candidateUtxos = spendableUtxos.filter((utxo) => !requiredUtxos.includes(utxo));
    if (isMax) {
      const economicalUtxos = candidateUtxos.filter((utxo) => isEconomical(utxo, feeRateSatVb));
      return { requiredUtxos: [...requiredUtxos, ...economicalUtxos] };
    }
    const autopilotStrategy =
      request.autopilotStrategy ?? settings.store.getState().autopilotStrategy ?? 'largest';
    return { requiredUtxos, candidateUtxos, autopilotStrategy };
  }

  return { planSend, planFunding };
}

function isSelectable(utxo, { isEligible }) {
  return !utxo.frozen && !utxo.isLocked && isEligible(utxo);
}

function getSelectedUtxos(utxos, request) {
  const utxosByOutpoint = new Map(utxos.map((utxo) => [utxo.outpoint, utxo]));
  return [...new Set(request.selectedOutpoints)].map((outpoint) => {
    const utxo = utxosByOutpoint.get(outpoint);
    if (utxo?.frozen) throw new WalletError('COIN_FROZEN', `outpoint ${outpoint} is frozen`);
    if (!utxo || !isSelectable(utxo, request)) {
      throw new WalletError('COIN_UNAVAILABLE', `outpoint ${outpoint} is not a spendable coin`);
    }
    return utxo;
  });
}

function assertOutput({ script, valueSat }) {
  if (typeof script !== 'string' || !/^([0-9a-f]{2}){1,83}$/.test(script)) {
    throw new WalletError('ADDRESS_INVALID', 'output script is not 1 to 83 bytes of hex');
  }
  if (!isDataScript(script) || valueSat !== 0) assertAmount(valueSat);
}
