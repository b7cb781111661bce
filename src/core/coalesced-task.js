/**
 * Wraps the async `task` so that runs never overlap. Calls made during a run share one later run,
 * so each caller's promise covers a run that began after its call.
 */
export function createCoalescedTask(task) {
  let lastRun = Promise.resolve();
  let queuedRun = null;

  function run() {
    if (queuedRun === null) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      // The callers receive a rejection through `queuedRun`; later runs still start.
      lastRun = queuedRun.catch(() => {});
    }
    return queuedRun;
  }

  return { run, waitUntilIdle: () => lastRun };
}
