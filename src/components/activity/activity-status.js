export const STATUS_TEXT = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  failed: 'Failed',
  replaced: 'Replaced',
};

const FAILURE_EXPLANATIONS = {
  dropped: 'The network dropped this transaction before it confirmed. No bitcoin moved.',
  doubleSpent: 'Another transaction spent the same coins, so this one cannot confirm.',
};

/** When a pending transaction should confirm at today's fees, or null without an estimate. */
export function getConfirmationForecast(feeRateSatVb, feeEstimate) {
  if (!feeEstimate || feeRateSatVb === null) return null;
  if (feeRateSatVb >= feeEstimate.fastestSatVb) return 'about 10 min';
  if (feeRateSatVb >= feeEstimate.halfHourSatVb) return 'about 30 min';
  if (feeRateSatVb >= feeEstimate.hourSatVb) return 'about 1 hour';
  return 'may take hours';
}

/** One sentence on a status that needs explaining, or null. */
export function getStatusExplanation(activity) {
  if (activity.status === 'replaced') {
    return 'Another version of this payment took its place. Only that one counts.';
  }
  if (activity.status === 'failed') {
    return FAILURE_EXPLANATIONS[activity.failureReason] ?? 'This payment never left your wallet.';
  }
  if (activity.isBroadcastPending) {
    return 'The server has not confirmed receiving this yet. Holdfast keeps trying, so do not pay again.';
  }
  if (activity.status === 'pending' && activity.layer === 'lightning') {
    return 'On its way. If it cannot be delivered, the amount returns to Spending.';
  }
  return null;
}
