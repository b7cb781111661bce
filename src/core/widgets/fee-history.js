const HISTORY_DURATION_MS = 24 * 60 * 60 * 1000;
const GOOD_TIME_FACTOR = 1.5;
const INTERVAL_COUNT = 12;

/** Appends `{ timeMs, feeRateSatVb }` and drops what is more than 24 hours older, or later. */
export function addFeeSample(samples, sample) {
  const recentSamples = samples.filter(
    ({ timeMs }) => timeMs < sample.timeMs && sample.timeMs - timeMs <= HISTORY_DURATION_MS,
  );
  return [...recentSamples, sample];
}

/** Whether the newest rate is at most 1.5 times the lowest rate of `samples`. */
export function isGoodTimeToSend(samples) {
  // Rates have one decimal. Whole tenths keep the boundary exact.
  const rateTenths = samples.map((sample) => Math.round(sample.feeRateSatVb * 10));
  return rateTenths.at(-1) <= GOOD_TIME_FACTOR * Math.min(...rateTenths);
}

/** The last rate of each two-hour interval up to the newest sample, oldest first; 0 for none. */
export function getIntervalRates(samples) {
  const rates = Array(INTERVAL_COUNT).fill(0);
  const endMs = samples.at(-1).timeMs;
  for (const { timeMs, feeRateSatVb } of samples) {
    const intervalsAgo = Math.floor(((endMs - timeMs) / HISTORY_DURATION_MS) * INTERVAL_COUNT);
    rates[Math.max(INTERVAL_COUNT - 1 - intervalsAgo, 0)] = feeRateSatVb;
  }
  return rates;
}
