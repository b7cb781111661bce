import { useMemo } from 'react';

import { useAsyncResult } from '../send/use-async-result.js';

/** The plan of `planAtRate` at `feeRateSatVb`, as a useAsyncResult. Either may be null. */
export function usePlan(planAtRate, feeRateSatVb) {
  const load = useMemo(
    () => (planAtRate && feeRateSatVb !== null ? () => planAtRate(feeRateSatVb) : null),
    [planAtRate, feeRateSatVb],
  );
  return useAsyncResult(load);
}

/** FeePicker's `getFeeSat`. Each rate gets its own plan, because a higher one can need more coins. */
export function useFeeQuotes(planAtRate, { tiers, customRate }) {
  const load = useMemo(() => {
    const rates = [...tiers.map((tier) => tier.feeRateSatVb), customRate.feeRateSatVb];
    return planAtRate && (() => quoteFees(planAtRate, rates.filter(Boolean)));
  }, [planAtRate, tiers, customRate.feeRateSatVb]);
  const feeSatByRate = useAsyncResult(load).displayedValue;
  return (feeRateSatVb) => feeSatByRate?.get(feeRateSatVb) ?? null;
}

/** A rate that the wallet cannot afford has no quote. Choosing it shows the reason. */
async function quoteFees(planAtRate, rates) {
  const results = await Promise.allSettled(rates.map((rate) => planAtRate(rate)));
  return new Map(results.map((result, index) => [rates[index], result.value?.feeSat]));
}
