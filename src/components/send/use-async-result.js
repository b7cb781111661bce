import { useEffect, useState } from 'react';

const NO_RESULT = { load: null, reloadCount: 0, value: null, error: null };

/**
 * Runs the memoized async function `load`, and again whenever it changes; null loads nothing.
 * `value` and `error` belong to the current `load` alone, so a stale value cannot be confirmed.
 * `displayedValue` keeps the previous value while the next one loads, to avoid a flicker.
 */
export function useAsyncResult(load) {
  const [result, setResult] = useState(NO_RESULT);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) => isCurrent && setResult({ load, reloadCount, ...outcome });
    load?.().then(
      (value) => settle({ value, error: null }),
      (error) => settle({ value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  const isSettled = result.load === load && result.reloadCount === reloadCount;
  const { value, error } = isSettled ? result : NO_RESULT;
  return {
    value,
    error,
    displayedValue: load ? result.value : null,
    isLoading: load !== null && !isSettled,
    reload: () => setReloadCount((count) => count + 1),
  };
}
