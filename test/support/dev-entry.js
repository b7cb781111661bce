import { findFreePort } from '../../dev/regtest/free-port.js';
import { waitUntil } from '../../dev/wait-until.js';
import { startDevEnvironment } from '../../scripts/dev-environment.js';

const METRO_START_TIMEOUT_MS = 180_000;

/** Starts what `npm run dev` starts, on free ports, and resolves once Metro answers. */
export async function serveDevEntry() {
  const environment = await startDevEnvironment({
    metroPort: await findFreePort(),
    regtestPort: 0,
  });
  const isServing = () => fetch(`${environment.webUrl}/status`).catch(() => false);
  await waitUntil(isServing, { timeoutMs: METRO_START_TIMEOUT_MS });
  return environment;
}
