import { useCallback, useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

/** The regtest server's status, or null while it does not answer. */
export function useRegtestStatus({ sendCommand }) {
  const [status, setStatus] = useState(null);
  const reloadStatus = useCallback(
    () => sendCommand('getStatus').then(setStatus, () => setStatus(null)),
    [sendCommand],
  );

  useEffect(() => {
    reloadStatus();
    const timer = setInterval(reloadStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [reloadStatus]);

  return { status, reloadStatus };
}
