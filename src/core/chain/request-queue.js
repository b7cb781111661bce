/**
 * Starts tasks in order: at most `maxConcurrentCount` at a time, and at most `maxCountPerWindow`
 * within any `windowMs`. A `windowMs` of 0 turns the second limit off.
 */
export function createRequestQueue({ maxConcurrentCount, maxCountPerWindow, windowMs }) {
  const waitingEntries = [];
  const timers = new Set();
  let runningCount = 0;
  let windowCount = 0;
  let pauseCount = 0;

  function runAfter(delayMs, callback) {
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
      startWaitingTasks();
    }, delayMs);
    timers.add(timer);
  }

  function hasCapacity() {
    return pauseCount === 0 && runningCount < maxConcurrentCount && windowCount < maxCountPerWindow;
  }

  function startWaitingTasks() {
    while (waitingEntries.length > 0 && hasCapacity()) {
      const { task, resolve, reject } = waitingEntries.shift();
      runningCount += 1;
      if (windowMs > 0) {
        windowCount += 1;
        runAfter(windowMs, () => (windowCount -= 1));
      }
      task()
        .then(resolve, reject)
        .finally(() => {
          runningCount -= 1;
          startWaitingTasks();
        });
    }
  }

  /** Resolves with the result of the async function `task`. An urgent task starts next. */
  function enqueue(task, { isUrgent = false } = {}) {
    return new Promise((resolve, reject) => {
      if (isUrgent) waitingEntries.unshift({ task, resolve, reject });
      else waitingEntries.push({ task, resolve, reject });
      startWaitingTasks();
    });
  }

  /** Starts nothing for `durationMs`. */
  function pause(durationMs) {
    pauseCount += 1;
    runAfter(durationMs, () => (pauseCount -= 1));
  }

  function rejectWaitingTasks(error) {
    for (const { reject } of waitingEntries.splice(0)) reject(error);
  }

  function close(error) {
    rejectWaitingTasks(error);
    for (const timer of timers) clearTimeout(timer);
  }

  return { enqueue, pause, rejectWaitingTasks, close };
}
