const TIME_SLICE_MS = 12;

/** Lets the event loop run, so that touches and frames are handled. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function to await inside a long loop. It yields once per time slice. */
export function createYielder() {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  };
}

/** Returns a function that runs async tasks one at a time, in call order. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue itself continues.
    lastTask = result.catch(() => {});
    return result;
  };
}
