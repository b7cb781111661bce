export const AUTO_LOCK_TIMEOUT_MS = 60_000;

/**
 * Calls `lock` when the app returns from AUTO_LOCK_TIMEOUT_MS or more in the background.
 * Returns the function that stops watching.
 */
export function startAutoLock({ appState, clock, lock }) {
  let backgroundStart = null;

  function hasTimedOut({ wallMs, monotonicMs }) {
    // The monotonic clock stops while the phone sleeps, and the wall clock can be set back.
    const wallElapsedMs = clock.now() - wallMs;
    const elapsedMs = Math.max(wallElapsedMs, clock.getMonotonicMs() - monotonicMs);
    return wallElapsedMs < 0 || elapsedMs >= AUTO_LOCK_TIMEOUT_MS;
  }

  return appState.subscribe((state) => {
    if (state === 'background') {
      backgroundStart ??= { wallMs: clock.now(), monotonicMs: clock.getMonotonicMs() };
      return;
    }
    if (backgroundStart !== null && hasTimedOut(backgroundStart)) lock();
    if (state === 'active') backgroundStart = null;
  });
}
