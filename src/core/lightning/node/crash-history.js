const WINDOW_MS = 10 * 60_000;
/** One crash can be chance, and the remedy closes channels. */
export const FAULT_REPETITION_COUNT = 3;
export const MAX_CRASH_COUNT = 5;

/** Recent crashes of the engine, each with the `fault` that the engine blamed, or null. */
export function createCrashHistory(clock) {
  let crashes = [];

  function listRecentCrashes() {
    crashes = crashes.filter(({ timeMs }) => clock.getMonotonicMs() - timeMs < WINDOW_MS);
    return crashes;
  }

  function isProven({ kind, id }) {
    const isSame = ({ fault }) => fault?.kind === kind && fault.id === id;
    return kind === 'outdatedChannel' || crashes.filter(isSame).length >= FAULT_REPETITION_COUNT;
  }

  return {
    addCrash(fault) {
      crashes.push({ fault, timeMs: clock.getMonotonicMs() });
    },
    countCrashes: () => listRecentCrashes().length,
    /** The faults that the next start has to remove. */
    listFaults: () =>
      listRecentCrashes().flatMap(({ fault }) => (fault && isProven(fault) ? [fault] : [])),
    removeFaults(faults) {
      crashes = crashes.filter(({ fault }) => !faults.includes(fault));
    },
  };
}
