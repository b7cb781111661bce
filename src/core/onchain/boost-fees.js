import { getFeeRateSatVb, getFeeSat, MIN_FEE_RATE_SAT_VB } from './fees.js';

const INCREMENTAL_RELAY_FEE_RATE_SAT_VB = 1;

/** The fee picker moves in tenths of a sat/vB. */
const STEPS_PER_SAT_VB = 10;

/**
 * The fee of a replacement of `vsize`. Whatever the rate, it pays for the transactions that it
 * evicts and for its own relay (BIP125, rules 3 and 4).
 */
export function getReplacementFeeSat({ vsize, feeRateSatVb, evictedFeeSat }) {
  const relayFeeSat = getFeeSat(vsize, INCREMENTAL_RELAY_FEE_RATE_SAT_VB);
  return Math.max(getFeeSat(vsize, feeRateSatVb), evictedFeeSat + relayFeeSat);
}

/**
 * The lowest rate to offer for a replacement: over 1 sat/vB above the rate that the user saw,
 * above the real rate, and enough for the evicted fees. `estimatedVsize` can exceed `vsize` by
 * the bytes that short signatures saved.
 */
export function getMinReplacementFeeRate({ feeSat, vsize, estimatedVsize, evictedFeeSat }) {
  return Math.max(
    getStepAbove(
      evictedFeeSat + estimatedVsize * INCREMENTAL_RELAY_FEE_RATE_SAT_VB,
      estimatedVsize,
    ),
    getStepAbove(feeSat, vsize),
  );
}

/** The fee with which a child of `vsize` brings itself and its parent to `feeRateSatVb`. */
export function getChildFeeSat({ vsize, feeRateSatVb, parentVsize, parentFeeSat }) {
  const packageFeeSat = getFeeSat(parentVsize + vsize, feeRateSatVb);
  return Math.max(packageFeeSat - parentFeeSat, getFeeSat(vsize, MIN_FEE_RATE_SAT_VB));
}

/**
 * What a child has to lift to `feeRateSatVb`: the parent, and those of its unconfirmed ancestors
 * that pay less. The others are mined without help, so their fees cannot be counted on.
 */
export function sumPackage([parent, ...ancestors], feeRateSatVb) {
  const members = [parent, ...ancestors.filter((item) => item.feeSat < item.vsize * feeRateSatVb)];
  return {
    parentVsize: members.reduce((total, member) => total + member.vsize, 0),
    parentFeeSat: members.reduce((total, member) => total + member.feeSat, 0),
  };
}

export function getMinPackageFeeRate({ parentVsize, parentFeeSat }) {
  return Math.max(MIN_FEE_RATE_SAT_VB, getStepAbove(parentFeeSat, parentVsize));
}

export function getPackageFeeRate({ vsize, feeSat, parentVsize, parentFeeSat }) {
  return getFeeRateSatVb(parentFeeSat + feeSat, parentVsize + vsize);
}

/** The first step of the picker that is above `feeSat` / `vsize`. */
function getStepAbove(feeSat, vsize) {
  return (Math.floor((feeSat * STEPS_PER_SAT_VB) / vsize) + 1) / STEPS_PER_SAT_VB;
}
