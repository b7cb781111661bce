/** A running clock that a test can move. */
export function createFakeClock() {
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;
  return {
    now: () => Date.now() + wallOffsetMs,
    getMonotonicMs: () => performance.now() + monotonicOffsetMs,
    /** Time passes: both clocks move. */
    advance(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    /** The user changes the phone's date: only the wall clock moves. */
    setWallTime(timeMs) {
      wallOffsetMs = timeMs - Date.now();
    },
  };
}
