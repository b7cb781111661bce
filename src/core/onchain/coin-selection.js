import { ADDRESS_TYPES, AUTOPILOT_STRATEGIES, MAX_AMOUNT_SAT } from '../constants.js';
import { WalletError } from '../errors.js';
import { getAddressScript } from './address-encoding.js';
import {
  assertFeeRate,
  createSizeCounter,
  DUST_LIMIT_SAT,
  getFeeSat,
  getInputFeeSat,
} from './fees.js';
import { formatOutpoint, sumValues } from './transaction-codec.js';

// A `target` is what the coins have to pay for:
//   outputs             [{ script, valueSat }], without change
//   changeAddressType   the type of the change output, if there is one
//   minChangeSat        above 0 when a change output is mandatory
//   feeRateSatVb
//   getRequiredFeeSat   optional; the fee for a vsize, where it is not vsize × feeRateSatVb

const COMPARATORS = {
  smallest: (first, second) => first.valueSat - second.valueSat,
  largest: (first, second) => second.valueSat - first.valueSat,
  fifo: (first, second) => second.confirmations - first.confirmations,
  lifo: (first, second) => first.confirmations - second.confirmations,
};

/**
 * Returns `{ inputs, feeSat, changeSat, vsize }` for paying one recipient. With an
 * `autopilotStrategy` of null the user has picked `utxos`, and every unfrozen one is spent.
 */
export function selectCoins(options) {
  const {
    utxos,
    amountSat,
    feeRateSatVb,
    autopilotStrategy,
    recipientAddress,
    changeAddressType,
    network,
  } = options ?? {};
  assertFeeRate(feeRateSatVb);
  assertAmount(amountSat);
  if (!ADDRESS_TYPES.includes(changeAddressType)) {
    throw new WalletError(
      'ADDRESS_TYPE_UNKNOWN',
      `changeAddressType ${changeAddressType} is unknown`,
    );
  }
  assertUtxos(utxos);
  const outputs = [{ script: getAddressScript(recipientAddress, network), valueSat: amountSat }];
  const target = { outputs, changeAddressType, feeRateSatVb };
  if (autopilotStrategy === null) {
    return fundTarget(target, { requiredUtxos: utxos.filter((utxo) => !utxo.frozen) });
  }
  return fundTarget(target, { candidateUtxos: utxos.filter(isAutopilotUtxo), autopilotStrategy });
}

/** Autopilot leaves out a stranger's unconfirmed payment, which its sender can still replace. */
export function isAutopilotUtxo(utxo) {
  return !utxo.frozen && !utxo.isLocked && (utxo.confirmations > 0 || utxo.isChange === true);
}

/** Whether the coin is worth more than the fee for spending it. */
export function isEconomical(utxo, feeRateSatVb) {
  return utxo.valueSat > getInputFeeSat(getInputType(utxo), feeRateSatVb);
}

export function assertAmount(amountSat) {
  if (!Number.isInteger(amountSat) || amountSat < 0 || amountSat > MAX_AMOUNT_SAT) {
    throw new WalletError(
      'AMOUNT_INVALID',
      `amountSat ${amountSat} is not an integer from 0 to ${MAX_AMOUNT_SAT}`,
    );
  }
  if (amountSat < DUST_LIMIT_SAT) {
    throw new WalletError(
      'AMOUNT_BELOW_DUST',
      `amountSat ${amountSat} is below the dust limit of ${DUST_LIMIT_SAT}`,
      { minAmountSat: DUST_LIMIT_SAT },
    );
  }
}

/** Spends all of `requiredUtxos`, and as many `candidateUtxos` as the strategy takes. */
export function fundTarget(
  target,
  { requiredUtxos = [], candidateUtxos = [], autopilotStrategy = 'largest' },
) {
  if (!AUTOPILOT_STRATEGIES.includes(autopilotStrategy)) {
    throw new WalletError('STRATEGY_UNKNOWN', `autopilotStrategy ${autopilotStrategy} is unknown`);
  }
  if (autopilotStrategy === 'consolidate') {
    return createSelection(target, [...requiredUtxos, ...candidateUtxos]).finish();
  }
  const orderedUtxos = [...candidateUtxos].sort(COMPARATORS[autopilotStrategy]);
  let selection = accumulateUtxos(target, requiredUtxos, orderedUtxos);
  if (!selection.isCovered()) {
    // Coins that cost more than they bring can be the only reason for the shortfall.
    const economicalUtxos = orderedUtxos.filter((utxo) => isEconomical(utxo, target.feeRateSatVb));
    selection = accumulateUtxos(target, requiredUtxos, economicalUtxos);
  }
  if (autopilotStrategy === 'smallest') {
    for (const utxo of selection.getInputs().slice(requiredUtxos.length)) {
      selection.removeIfUnneeded(utxo);
    }
  }
  return selection.finish();
}

/** What is left of `utxos` after the target's outputs, its mandatory change and the fee. */
export function getSurplusSat(target, utxos) {
  return createSelection(target, utxos).getSurplusSat();
}

function accumulateUtxos(target, requiredUtxos, orderedUtxos) {
  const selection = createSelection(target, requiredUtxos);
  for (const utxo of orderedUtxos) {
    if (selection.isCovered()) break;
    selection.add(utxo);
  }
  return selection;
}

function createSelection(target, initialUtxos) {
  const { outputs, changeAddressType, feeRateSatVb, minChangeSat = 0 } = target;
  const { getRequiredFeeSat = (vsize) => getFeeSat(vsize, feeRateSatVb) } = target;
  const outputSat = sumValues(outputs);
  const size = createSizeCounter(outputs.map((output) => output.script.length / 2));
  const inputs = new Set();
  let inputSat = 0;

  function add(utxo) {
    inputs.add(utxo);
    inputSat += utxo.valueSat;
    size.addInput(getInputType(utxo));
  }

  function getSurplusSat() {
    const vsize = size.getVsize(minChangeSat > 0 ? changeAddressType : null);
    return inputSat - outputSat - minChangeSat - getRequiredFeeSat(vsize);
  }

  function removeIfUnneeded(utxo) {
    inputSat -= utxo.valueSat;
    size.removeInput(getInputType(utxo));
    if (getSurplusSat() >= 0) inputs.delete(utxo);
    else add(utxo);
  }

  function finish() {
    if (getSurplusSat() < 0) {
      const requiredSat = inputSat - getSurplusSat();
      throw new WalletError(
        'INSUFFICIENT_FUNDS',
        `availableSat ${inputSat} is below requiredSat ${requiredSat}`,
        { availableSat: inputSat, requiredSat },
      );
    }
    const vsize = size.getVsize(changeAddressType);
    const feeSat = getRequiredFeeSat(vsize);
    const changeSat = inputSat - outputSat - feeSat;
    if (changeSat >= DUST_LIMIT_SAT) return { inputs: [...inputs], feeSat, changeSat, vsize };
    return {
      inputs: [...inputs],
      feeSat: inputSat - outputSat,
      changeSat: 0,
      vsize: size.getVsize(),
    };
  }

  initialUtxos.forEach(add);
  return {
    add,
    removeIfUnneeded,
    getSurplusSat,
    isCovered: () => getSurplusSat() >= 0,
    getInputs: () => [...inputs],
    finish,
  };
}

function assertUtxos(utxos) {
  if (!Array.isArray(utxos) || !utxos.every(isWellFormedUtxo)) {
    throw new WalletError('UTXO_INVALID', 'utxos lack a valid valueSat, confirmations or address');
  }
  const outpoints = utxos.filter((utxo) => utxo.txid !== undefined).map(formatOutpoint);
  if (new Set(outpoints).size !== outpoints.length) {
    throw new WalletError('UTXO_INVALID', 'utxos contain the same txid and vout twice');
  }
}

function isWellFormedUtxo(utxo) {
  return (
    [utxo?.valueSat, utxo?.confirmations].every((value) => Number.isInteger(value) && value >= 0) &&
    utxo.valueSat <= MAX_AMOUNT_SAT &&
    typeof utxo.address === 'string' &&
    getInputType(utxo) !== null
  );
}

/** A coin's address is the wallet's own, so its prefix tells the type with no decoding. */
function getInputType({ address }) {
  if (/^bc(rt)?1q/i.test(address)) return 'p2wpkh';
  if (/^bc(rt)?1p/i.test(address)) return 'p2tr';
  if (/^[23]/.test(address)) return 'p2sh-p2wpkh';
  return /^[1mn]/.test(address) ? 'p2pkh' : null;
}
