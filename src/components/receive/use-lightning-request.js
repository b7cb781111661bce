import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getLightningAvailability } from '../../core/receive/lightning-availability.js';
import { useIsOffline, useRuntime, useServices } from '../../providers/application.js';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/**
 * The Lightning side of a request: `{ availability, invoice, isExpired, error, renew }`. An invoice
 * is created only while `isEnabled`, and lasts until the amount or note changes or it is renewed.
 */
export function useLightningRequest({ amountSat, note, isEnabled }) {
  const { lightning } = useRuntime();
  const isOffline = useIsOffline();
  const availability = useStore(lightning.store, (state) =>
    getLightningAvailability({ lightning: state, isOffline, amountSat }),
  );
  const [result, setResult] = useState(null);
  const isAvailable = availability === 'available';
  const isCurrent = result?.amountSat === amountSat && result?.note === note;
  const needsInvoice = isEnabled && isAvailable && !isCurrent;

  useEffect(() => {
    if (!needsInvoice) return undefined;
    let isActive = true;
    const finish = (outcome) => isActive && setResult({ amountSat, note, ...outcome });
    lightning.createInvoice({ amountSat, note }).then(
      (invoice) => finish({ invoice }),
      (error) => finish({ error }),
    );
    return () => {
      isActive = false;
    };
  }, [needsInvoice, lightning, amountSat, note]);

  const { invoice = null, error = null } = isAvailable && isCurrent ? result : {};
  const isExpired = useHasPassed(invoice?.expiresAtMs ?? Infinity);
  return { availability, invoice, isExpired, error, renew: () => setResult(null) };
}

/** Follows the wall clock, because timers stand still while the app is suspended. */
function useHasPassed(timeMs) {
  const { clock } = useServices();
  const subscribe = useCallback((onChange) => {
    const timer = setInterval(onChange, EXPIRY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => clock.now() >= timeMs);
}
