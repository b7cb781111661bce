const POLL_INTERVAL_MS = 10;

/** Resolves with the first truthy result of `getResult`, which may be async. */
export async function waitUntil(getResult, { timeoutMs = 60_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`condition is still false after timeoutMs ${timeoutMs}: ${getResult}`);
}
