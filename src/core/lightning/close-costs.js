import { DUST_LIMIT_SAT } from '../onchain/fees.js';
import { ANCHOR_OUTPUTS_SAT, getMaxClosingFeeSat } from './limits.js';

// A commitment with anchors together with its fee child, and the sweep of a delayed output.
const ANCHOR_PACKAGE_VSIZE = 460;
const DELAYED_SWEEP_VSIZE = 122;

/** The most that the cooperative close of `channel` takes from its balance. Its funder pays. */
export function getMaxCloseCostSat({ isOutbound, localSat }, feeEstimate) {
  const feeSat = isOutbound ? getMaxClosingFeeSat(feeEstimate) : 0;
  // A closing transaction drops a dust output.
  return localSat - feeSat < DUST_LIMIT_SAT ? localSat : feeSat;
}

/** What a force close of `channel` costs if fees stay at `feeEstimate` until its sweep. */
export function estimateForceCloseCostSat({ hasAnchors, commitmentFeeSat }, { hourSatVb }) {
  const packageCostSat = hasAnchors ? ANCHOR_OUTPUTS_SAT + ANCHOR_PACKAGE_VSIZE * hourSatVb : 0;
  return Math.ceil(Math.max(commitmentFeeSat, packageCostSat) + DELAYED_SWEEP_VSIZE * hourSatVb);
}
