import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { convertSatToFiat } from '../core/amounts.js';
import { getFreshPrice } from '../core/prices/price-client.js';
import { useIsOffline, useServices, useSettings } from './application.js';
import { useNow } from './use-now.js';

const PRICE_REFRESH_INTERVAL_MS = 5 * 60 * 1000;
const AGE_CHECK_INTERVAL_MS = 30_000;
const QUERY_CACHE_VERSION = '1';
const NO_PRICE_TEXT = '—';

const FiatContext = createContext(null);

/** `{ fiatCode, fiatPerBtc, formatFiat(amountSat) }`. Without a fresh price, `fiatPerBtc` is null. */
export function useFiat() {
  return useContext(FiatContext);
}

export function FiatProvider({ children }) {
  const { cacheStorage } = useServices();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: 1 } } }),
  );
  const [persistOptions] = useState(() => ({
    // With no throttle, no delayed write can follow a wipe.
    persister: createAsyncStoragePersister({ storage: cacheStorage, throttleTime: 0 }),
    buster: QUERY_CACHE_VERSION,
  }));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <PriceProvider>{children}</PriceProvider>
    </PersistQueryClientProvider>
  );
}

function PriceProvider({ children }) {
  const { locale } = useServices();
  const fiatCode = useSettings((settings) => settings.fiatCode);
  const fiatPerBtc = getFreshPrice(usePrices(), fiatCode, useNow(AGE_CHECK_INTERVAL_MS));

  const fiat = useMemo(() => {
    const currencyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: fiatCode });
    const formatFiat = (amountSat) =>
      fiatPerBtc === null
        ? NO_PRICE_TEXT
        : currencyFormat.format(convertSatToFiat(amountSat, fiatPerBtc));
    return { fiatCode, fiatPerBtc, formatFiat };
  }, [locale, fiatCode, fiatPerBtc]);

  return <FiatContext value={fiat}>{children}</FiatContext>;
}

function usePrices() {
  const { priceClient, appState } = useServices();
  const serverUrl = useSettings((settings) => settings.serverUrl);
  const isOffline = useIsOffline();
  const [isActive, setIsActive] = useState(true);
  useEffect(() => appState.subscribe((state) => setIsActive(state !== 'background')), [appState]);

  return useQuery({
    queryKey: ['prices', serverUrl],
    queryFn: () => priceClient.getPrices(serverUrl),
    enabled: isActive && !isOffline,
    refetchInterval: PRICE_REFRESH_INTERVAL_MS,
  }).data;
}
