import { createStore } from 'zustand/vanilla';

import { createCoalescedTask } from '../coalesced-task.js';
import { decodeRecord, encodeRecord } from '../storage/records.js';
import { addFeeSample, getIntervalRates, isGoodTimeToSend } from './fee-history.js';

const STORAGE_KEY = 'widgets';
const FORMAT_VERSION = 1;
const PRICE_REFRESH_INTERVAL_MS = 15 * 60_000;

// A widget shows minutes, so a sync within the same five minutes is not worth a redraw.
const TIME_RESOLUTION_MS = 5 * 60_000;

/**
 * Keeps the home-screen widgets current. The store holds their snapshot, which is all that leaves
 * the app: `{ balance: { totalSat, updatedAtMs, fiatCode, prices } | null, fees: { feeRateSatVb,
 * updatedAtMs, isGoodTime, intervalRates } | null }`. `balance` is null when the user hides it.
 */
export function createWidgetService({ services, settings, chain, hotWallet, lightning }) {
  const { database, clock, priceClient, widgets } = services;
  const store = createStore(() => ({ balance: null, fees: null }));
  let marketData = { feeSamples: [], prices: null };
  let pricesRequestedAtMs = -Infinity;
  let publishedText = null;
  let unsubscribers = [];
  let isStopped = false;

  function buildBalance() {
    const { widgetsShowBalance, fiatCode } = settings.store.getState();
    if (!widgetsShowBalance) return null;
    const { balanceSat, lastSyncedAtMs } = hotWallet.store.getState();
    return {
      totalSat: balanceSat + lightning.store.getState().balanceSat,
      updatedAtMs: lastSyncedAtMs && lastSyncedAtMs - (lastSyncedAtMs % TIME_RESOLUTION_MS),
      fiatCode,
      prices: marketData.prices,
    };
  }

  function buildFees() {
    const { feeSamples } = marketData;
    if (feeSamples.length === 0) return null;
    return {
      feeRateSatVb: feeSamples.at(-1).feeRateSatVb,
      updatedAtMs: feeSamples.at(-1).timeMs,
      isGoodTime: isGoodTimeToSend(feeSamples),
      intervalRates: getIntervalRates(feeSamples),
    };
  }

  async function saveMarketData(changes) {
    marketData = { ...marketData, ...changes };
    await database.commit([{ key: STORAGE_KEY, value: encodeRecord(FORMAT_VERSION, marketData) }]);
  }

  async function recordFeeSample() {
    const { feeEstimate } = chain.store.getState();
    if (!feeEstimate) return;
    const timeMs = Date.parse(feeEstimate.fetchedAt);
    if (marketData.feeSamples.at(-1)?.timeMs === timeMs) return;
    const sample = { timeMs, feeRateSatVb: feeEstimate.halfHourSatVb };
    await saveMarketData({ feeSamples: addFeeSample(marketData.feeSamples, sample) });
  }

  const publishing = createCoalescedTask(async () => {
    if (isStopped) return;
    await recordFeeSample();
    const snapshot = { balance: buildBalance(), fees: buildFees() };
    const text = JSON.stringify(snapshot);
    if (text === publishedText) return;
    store.setState(snapshot);
    await widgets.update(snapshot);
    publishedText = text;
  });

  // A widget that misses an update shows its age, and the next change tries again.
  const publish = () => publishing.run().catch(() => {});

  /** Fetches a price if one is due, and redraws. Never rejects. */
  async function refresh() {
    if (Math.abs(clock.now() - pricesRequestedAtMs) >= PRICE_REFRESH_INTERVAL_MS) {
      pricesRequestedAtMs = clock.now();
      const { serverUrl } = settings.store.getState();
      const prices = await priceClient.getPrices(serverUrl).catch(() => marketData.prices);
      marketData = { ...marketData, prices };
    }
    await publish();
  }

  async function start() {
    marketData = decodeRecord(FORMAT_VERSION, await database.get(STORAGE_KEY)) ?? marketData;
    unsubscribers = [
      chain.onChange(refresh),
      ...[settings, hotWallet, lightning].map((part) => part.store.subscribe(publish)),
    ];
    publish();
  }

  async function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    await publishing.waitUntilIdle();
  }

  return { store, start, stop, refresh };
}
