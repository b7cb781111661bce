import { useStore } from 'zustand';

import { useRuntime, useSettings } from '../../providers/application.js';
import { useNow } from '../../providers/use-now.js';

const MIDNIGHT_CHECK_INTERVAL_MS = 10_000;

/** `{ isEnabled, limitSat, spentSat, remainingSat }`, kept current across payments and midnight. */
export function useQuickPayUsage() {
  const { quickPay, chain } = useRuntime();
  useStore(quickPay.store);
  useStore(chain.store, (state) => state.tip);
  useSettings((settings) => settings.quickPayDailyLimitSat);
  useNow(MIDNIGHT_CHECK_INTERVAL_MS);
  const isEnabled = useSettings((settings) => settings.quickPayEnabled);
  return { isEnabled, ...quickPay.getUsage() };
}
