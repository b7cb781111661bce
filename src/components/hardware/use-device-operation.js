import { useCallback, useEffect, useRef, useState } from 'react';

const IDLE_STATE = { status: 'idle', error: null };

/**
 * Runs one device operation at a time for a screen, and aborts it when the screen unmounts.
 * `status` is 'idle', 'connecting', 'prompting' (the device waits for its user) or 'failed'.
 *
 * `start(operation, onSuccess)` calls `operation({ signal, onPrompt })`. An aborted operation
 * reports nothing, even if the device has answered in the meantime.
 */
export function useDeviceOperation() {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const start = useCallback(async (operation, onSuccess) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function report(status, error = null) {
      if (!signal.aborted) setState({ status, error });
    }

    report('connecting');
    try {
      const result = await operation({ signal, onPrompt: () => report('prompting') });
      report('idle');
      if (!signal.aborted) onSuccess?.(result);
    } catch (error) {
      report('failed', error);
    }
  }, []);

  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  return { ...state, start, cancel };
}
