import { useRef, useState } from 'react';

/**
 * Runs an async action from a control. `run` ignores calls while one is pending, so a double tap
 * acts once, and a rejection becomes `error`.
 */
export function useAction(action) {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function run(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...parameters);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
