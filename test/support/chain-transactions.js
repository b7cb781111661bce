import { encodeFaucetSpend, FAUCET_SCRIPT } from '../../dev/regtest/faucet.js';

export const PAYEE_SCRIPT = `0014${'11'.repeat(20)}`;
export const UNUSED_SCRIPT = `0014${'22'.repeat(20)}`;

/** A confirmed coin that can be spent without a signature. */
export function createSpendableCoin(chain, valueSat = 100_000) {
  const txid = chain.fundScript(FAUCET_SCRIPT, valueSat);
  chain.mineBlocks(1);
  return { txid, vout: 0, valueSat, script: FAUCET_SCRIPT };
}

/** The hex of a transaction that pays PAYEE_SCRIPT from `coin`, with change at output 1. */
export function encodePayment(coin, { valueSat = 10_000, feeRateSatVb = 2 } = {}) {
  const outputs = [{ script: PAYEE_SCRIPT, valueSat }];
  return encodeFaucetSpend({ coins: [coin], outputs, feeRateSatVb });
}
