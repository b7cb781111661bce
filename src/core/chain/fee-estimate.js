import { MAX_FEE_RATE_SAT_VB, MIN_FEE_RATE_SAT_VB } from '../onchain/fees.js';

/** The confirmation target of each tier, in blocks, from the fastest tier to the slowest. */
export const FEE_TARGETS = {
  fastestSatVb: 1,
  halfHourSatVb: 3,
  hourSatVb: 6,
  economySatVb: 144,
  minimumSatVb: 1008,
};

/**
 * Builds the tiers from a server's `{ [target in blocks]: sat/vB }`, in which any target can be
 * missing or negative. No tier costs more than a faster one.
 */
export function buildFeeEstimate(ratesByTarget) {
  const estimates = Object.entries(ratesByTarget)
    .map(([target, rateSatVb]) => ({ target: Number(target), rateSatVb }))
    .filter(({ target, rateSatVb }) => target > 0 && rateSatVb > 0)
    .sort((first, second) => first.target - second.target);

  const feeEstimate = {};
  let ceilingSatVb = MAX_FEE_RATE_SAT_VB;
  for (const [tier, tierTarget] of Object.entries(FEE_TARGETS)) {
    const estimate = estimates.filter(({ target }) => target <= tierTarget).pop() ?? estimates[0];
    const rateSatVb = Math.max(roundUpToTenth(estimate?.rateSatVb ?? 0), MIN_FEE_RATE_SAT_VB);
    ceilingSatVb = Math.min(rateSatVb, ceilingSatVb);
    feeEstimate[tier] = ceilingSatVb;
  }
  return feeEstimate;
}

// Rounding to sat/kvB first keeps float noise (3.0000000000000004) from adding a tenth.
function roundUpToTenth(rateSatVb) {
  return Math.ceil(Math.round(rateSatVb * 1000) / 100) / 10;
}
