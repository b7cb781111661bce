import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { MIN_FEE_RATE_SAT_VB } from '../../core/onchain/fees.js';
import { parseFeeRate } from '../../core/payments/fee-rate.js';
import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';

const ESTIMATE_LIFETIME_MS = 10 * 60 * 1000;
const FEE_TIERS = [
  { id: 'slow', title: 'Slow', duration: '1 hour', estimateKey: 'hourSatVb' },
  { id: 'normal', title: 'Normal', duration: '30 min', estimateKey: 'halfHourSatVb' },
  { id: 'fast', title: 'Fast', duration: '10 min', estimateKey: 'fastestSatVb' },
];

/**
 * The state behind a FeePicker. `feeRateSatVb` is null until the choice is a valid rate. A tier
 * below `minimumSatVb` cannot be chosen; when that is the default tier, Custom takes its place.
 */
export function useFeeChoice({
  minimumSatVb = MIN_FEE_RATE_SAT_VB,
  defaultTierId = 'normal',
} = {}) {
  const { decimalSeparator } = useFormat();
  const estimate = useStableFeeEstimate();
  const [chosenTierId, selectTier] = useState(defaultTierId);
  const minimumText = String(Math.ceil(minimumSatVb * 10) / 10).replace(
    '.',
    decimalSeparator === ',' ? ',' : '.',
  );
  const { control } = useForm({
    defaultValues: { customRate: minimumSatVb > MIN_FEE_RATE_SAT_VB ? minimumText : '' },
  });
  const customRate = readCustomRate(useWatch({ control, name: 'customRate' }), minimumSatVb);

  const tiers = useMemo(
    () =>
      FEE_TIERS.map(({ estimateKey, ...tier }) => {
        const feeRateSatVb = estimate?.[estimateKey] ?? null;
        return { ...tier, feeRateSatVb, isValid: feeRateSatVb >= minimumSatVb };
      }),
    [estimate, minimumSatVb],
  );
  const tier = tiers.find(({ id, isValid }) => id === chosenTierId && isValid);

  return {
    tiers,
    tierId: tier?.id ?? 'custom',
    selectTier,
    control,
    minimumSatVb,
    customRate,
    feeRateSatVb: (tier ?? customRate).feeRateSatVb,
  };
}

function readCustomRate(text, minimumSatVb) {
  if (text.trim() === '') return { feeRateSatVb: null, error: null };
  try {
    return { feeRateSatVb: parseFeeRate(text, minimumSatVb), error: null };
  } catch (error) {
    return { feeRateSatVb: null, error };
  }
}

/** Keeps an estimate until it is stale, so that a poll does not change the fee under a finger. */
function useStableFeeEstimate() {
  const latestEstimate = useStore(useRuntime().chain.store, (state) => state.feeEstimate);
  const [estimate, setEstimate] = useState(latestEstimate);
  const isSuperseded =
    latestEstimate !== null &&
    (estimate === null ||
      Date.parse(latestEstimate.fetchedAt) - Date.parse(estimate.fetchedAt) > ESTIMATE_LIFETIME_MS);
  if (isSuperseded) setEstimate(latestEstimate);
  return estimate;
}
