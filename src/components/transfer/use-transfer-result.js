import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { useSpending } from '../spending/use-spending.js';

/**
 * Runs the memoised async `compute` now, and again when the coins or channels change. `value` and
 * `error` belong to the current `compute`; `lastValue` stays in place while a new one runs.
 */
export function useTransferResult(compute) {
  const utxos = useStore(useRuntime().hotWallet.store, (state) => state.utxos);
  const channels = useSpending((state) => state.channels);
  const [result, setResult] = useState({ value: null });

  useEffect(() => {
    let isCurrent = true;
    compute().then(
      (value) => isCurrent && setResult({ compute, value }),
      (error) => isCurrent && setResult({ compute, value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [compute, utxos, channels]);

  const { value = null, error = null } = result.compute === compute ? result : {};
  return { value, error, lastValue: result.value };
}
