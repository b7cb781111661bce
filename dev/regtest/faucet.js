import { bytesToHex } from '@noble/hashes/utils.js';

import { hashScript } from '../../src/core/chain/transaction-bytes.js';
import { SAT_PER_BTC } from '../../src/core/constants.js';
import { encodeCoinbase, encodeTransaction, parseTransaction, sumValues } from './transactions.js';

// A P2WSH of OP_TRUE is standard and needs no signature, which keeps thousands of fundings fast.
const WITNESS_SCRIPT = '51';
const REPLACEABLE_SEQUENCE = 0xfffffffd;
const COIN_COUNT = 100;
const COIN_VALUE_SAT = 200_000 * SAT_PER_BTC;

export const FAUCET_SCRIPT = `0020${bytesToHex(hashScript(WITNESS_SCRIPT))}`;

export function encodeFaucetCoinbase() {
  const output = { script: FAUCET_SCRIPT, valueSat: COIN_VALUE_SAT };
  return encodeCoinbase(0, new Array(COIN_COUNT).fill(output));
}

/** Spends faucet coins to `outputs`, with the change after them. Returns hex. */
export function encodeFaucetSpend({ coins, outputs, feeRateSatVb, extraFeeSat = 0 }) {
  const inputs = coins.map(({ txid, vout }) => ({
    txid,
    vout,
    sequence: REPLACEABLE_SEQUENCE,
    witness: [WITNESS_SCRIPT],
  }));
  const encodeWithChange = (valueSat) =>
    encodeTransaction({ inputs, outputs: [...outputs, { script: FAUCET_SCRIPT, valueSat }] });
  const feeSat =
    Math.ceil(parseTransaction(encodeWithChange(0)).vsize * feeRateSatVb) + extraFeeSat;
  return encodeWithChange(sumValues(coins) - sumValues(outputs) - feeSat);
}

/**
 * Pays from the outputs of `rootTransaction`. Coins are used in rotation, so that one funding does
 * not descend from another until every coin has been used.
 */
export function createFaucet({ rootTransaction, index, submitTransaction }) {
  const coinQueue = [];

  function addCoins(txid) {
    index.getTransaction(txid).outputs.forEach(({ script, valueSat }, vout) => {
      if (script === FAUCET_SCRIPT) coinQueue.push({ txid, vout, valueSat });
    });
    return txid;
  }

  function takeCoins(amountSat) {
    const coins = [];
    while (sumValues(coins) < amountSat + SAT_PER_BTC / 100) {
      const coin = coinQueue.shift();
      if (!coin) throw new Error(`the faucet cannot pay amountSat ${amountSat}`);
      if (index.getOutput(coin) && !index.getOutputSpend(coin.txid, coin.vout)) coins.push(coin);
    }
    return coins;
  }

  function fundOutputs(outputs, { feeRateSatVb = 2 } = {}) {
    const coins = takeCoins(sumValues(outputs));
    const hex = encodeFaucetSpend({ coins, outputs, feeRateSatVb });
    try {
      return addCoins(submitTransaction(hex, { ignoresFees: true }));
    } catch (error) {
      coinQueue.unshift(...coins);
      throw error;
    }
  }

  /** The hex of a transaction that conflicts with the funding `txid` and pays a higher fee. */
  function encodeFundingReplacement(txid, { outputs } = {}) {
    const original = index.getTransaction(txid);
    return encodeFaucetSpend({
      coins: original.inputs.map((input) => ({ ...input, ...index.getOutput(input) })),
      outputs: outputs ?? original.outputs.slice(0, -1),
      feeRateSatVb: 2,
      extraFeeSat: original.feeSat,
    });
  }

  function replaceFunding(txid, options) {
    const hex = encodeFundingReplacement(txid, options);
    return addCoins(submitTransaction(hex, { ignoresFees: true }));
  }

  addCoins(rootTransaction.txid);
  return { fundOutputs, encodeFundingReplacement, replaceFunding };
}
