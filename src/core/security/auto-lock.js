export const AUTO_LOCK_TIMEOUT_MS = 60_000;

/**
 * Calls `listener` when the app returns from `timeoutMs` or more in the background.
 * Returns the unsubscribe function.
 */
export function subscribeToBackgroundTimeout({ appState, clock }, timeoutMs, listener) {
  let backgroundStart = null;

  function hasTimedOut({ wallMs, monotonicMs }) {
    // The monotonic clock stops while the phone sleeps, and the wall clock can be set back.
    const wallElapsedMs = clock.now() - wallMs;
    const elapsedMs = Math.max(wallElapsedMs, clock.getMonotonicMs() - monotonicMs);
    return wallElapsedMs < 0 || elapsedMs >= timeoutMs;
  }

  return appState.subscribe((state) => {
    if (state === 'background') {
      backgroundStart ??= { wallMs: clock.now(), monotonicMs: clock.getMonotonicMs() };
      return;
    }
    if (backgroundStart !== null && hasTimedOut(backgroundStart)) listener();
    if (state === 'active') backgroundStart = null;
  });
}
