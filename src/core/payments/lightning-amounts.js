import { getMaxFeeMsat } from '../lightning/limits.js';

export const MSAT_PER_SAT = 1000;

/** Outgoing amounts round up, so that the display and the quick pay ledger never understate. */
export function roundUpToSat(amountMsat) {
  return Math.ceil(amountMsat / MSAT_PER_SAT);
}

/** The routing fee limit in whole sats: Review shows it, and the engine is given exactly this. */
export function getLightningFeeLimitSat(amountSat) {
  return Math.floor(getMaxFeeMsat(amountSat * MSAT_PER_SAT) / MSAT_PER_SAT);
}

/** An amount that fits into `canSendSat` together with its fee limit. */
export function getMaxLightningAmountSat(canSendSat) {
  return Math.max(0, canSendSat - getLightningFeeLimitSat(canSendSat));
}
