import * as ldk from 'lightningdevkit';

export const MIN_SAT_PER_KW = 253;

// A funder's fee rate above the maximum estimate counts as dust exposure, which fails payments
// and can close the channel.
const MIN_MAXIMUM_ESTIMATE_SAT_VB = 50;
const MAXIMUM_ESTIMATE_MULTIPLIER = 4;

// Eclair force-closes an anchor channel whose fee rate exceeds both 100 sat/vB and 12.5 times its
// mempool minimum. The commitment's child pays the rest.
const MIN_ANCHOR_FEE_CAP_SAT_VB = 50;
const ANCHOR_FEE_CAP_MULTIPLIER = 4;

export function convertToSatPerKw(feeRateSatVb) {
  return Math.max(MIN_SAT_PER_KW, Math.ceil(feeRateSatVb * 250));
}

/** LDK's `FeeEstimator` over the chain server's estimate, which `getFeeEstimate` returns. */
export function createFeeEstimator(getFeeEstimate) {
  return ldk.FeeEstimator.new_impl({
    get_est_sat_per_1000_weight: (target) =>
      convertToSatPerKw(selectFeeRate(getFeeEstimate(), target)),
  });
}

function selectFeeRate({ fastestSatVb, halfHourSatVb, hourSatVb, minimumSatVb }, target) {
  switch (target) {
    case ldk.ConfirmationTarget.LDKConfirmationTarget_MaximumFeeEstimate:
      return Math.max(MIN_MAXIMUM_ESTIMATE_SAT_VB, fastestSatVb * MAXIMUM_ESTIMATE_MULTIPLIER);
    case ldk.ConfirmationTarget.LDKConfirmationTarget_UrgentOnChainSweep:
      return fastestSatVb;
    case ldk.ConfirmationTarget.LDKConfirmationTarget_NonAnchorChannelFee:
      return halfHourSatVb;
    // Without package relay, even an anchor commitment must enter the mempool by its own fee.
    case ldk.ConfirmationTarget.LDKConfirmationTarget_AnchorChannelFee:
      return Math.min(
        hourSatVb,
        Math.max(MIN_ANCHOR_FEE_CAP_SAT_VB, minimumSatVb * ANCHOR_FEE_CAP_MULTIPLIER),
      );
    case ldk.ConfirmationTarget.LDKConfirmationTarget_OutputSpendingFee:
      return hourSatVb;
    // LDK force-closes a channel whose peer proposes less than these, so they are lenient.
    case ldk.ConfirmationTarget.LDKConfirmationTarget_ChannelCloseMinimum:
    case ldk.ConfirmationTarget.LDKConfirmationTarget_MinAllowedNonAnchorChannelRemoteFee:
      return minimumSatVb / 2;
    default:
      return 1;
  }
}
