import { WalletError } from '../../errors.js';
import { createCrashHistory, MAX_CRASH_COUNT } from './crash-history.js';

export const UNAVAILABLE_RETRY_DELAY_MS = 60_000;
const RESTART_DELAY_STEP_MS = 250;
// Starting again cannot change these.
const PERMANENT_CODES = [
  'ENGINE_UNSUPPORTED',
  'INSTALLATION_MISMATCH',
  'STORAGE_CORRUPT',
  'STORAGE_VERSION_UNSUPPORTED',
];

/**
 * Keeps exactly one engine run alive between `start` and `stop`. A run that fails is replaced by
 * one that loads the last commit. `createRun({ onFailure })` returns { start(faults), close() }.
 */
export function createSupervisor({ createRun, clock, onStatusChange }) {
  const crashHistory = createCrashHistory(clock);
  let status = 'stopped';
  let unavailableCode = null;
  let run = null;
  let lastRunClosed = Promise.resolve();
  let launchTimer = null;
  // Incremented when a launch that is waiting for the last run to close stops being relevant.
  let generation = 0;
  const waiters = [];

  function setStatus(newStatus, code = null) {
    status = newStatus;
    unavailableCode = code;
    onStatusChange();
    if (status !== 'starting') waiters.splice(0).forEach((resolve) => resolve());
  }

  async function waitWhileStarting() {
    while (status === 'starting') await new Promise((resolve) => waiters.push(resolve));
  }

  function closeRun() {
    generation += 1;
    clearTimeout(launchTimer);
    if (run) lastRunClosed = run.close();
    run = null;
  }

  async function launchRun() {
    closeRun();
    const launchGeneration = generation;
    setStatus('starting');
    await lastRunClosed;
    if (launchGeneration !== generation) return;

    const onFailure = (error, fault) =>
      launchGeneration === generation && handleFailure(error, fault);
    const faults = crashHistory.listFaults();
    try {
      run = createRun({ onFailure });
      await run.start(faults);
    } catch (error) {
      return onFailure(error, null);
    }
    if (launchGeneration !== generation) return;
    crashHistory.removeFaults(faults);
    setStatus('ready');
  }

  function handleFailure({ code }, fault) {
    closeRun();
    if (PERMANENT_CODES.includes(code)) return setStatus('unavailable', code);
    if (code === 'ENGINE_STORAGE_FAILED') return pauseRuns(code);
    crashHistory.addCrash(fault);
    const crashCount = crashHistory.countCrashes();
    if (crashCount >= MAX_CRASH_COUNT) return pauseRuns('ENGINE_CRASHED');
    launchTimer = setTimeout(launchRun, (crashCount - 1) * RESTART_DELAY_STEP_MS);
    setStatus('starting');
  }

  function pauseRuns(code) {
    launchTimer = setTimeout(launchRun, UNAVAILABLE_RETRY_DELAY_MS);
    setStatus('unavailable', code);
  }

  return {
    getStatus: () => ({ status, unavailableCode }),
    /** The current run, or null. */
    getRun: () => run,
    async start() {
      if (status === 'stopped' || status === 'unavailable') launchRun();
      await waitWhileStarting();
    },
    async stop() {
      closeRun();
      setStatus('stopped');
      await lastRunClosed;
    },
    async waitForRun() {
      await waitWhileStarting();
      if (status === 'ready') return run;
      throw new WalletError('LIGHTNING_UNAVAILABLE', `the node is ${status}`, { unavailableCode });
    },
  };
}
