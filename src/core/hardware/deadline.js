import { WalletError } from '../errors.js';

export function createCancelledError() {
  return new WalletError('DEVICE_CANCELLED', 'signal was aborted before the device answered');
}

/** Calls `listener` when `signal` aborts, or at once if it has. Returns the unsubscribe function. */
export function subscribeToAbort(signal, listener) {
  if (signal.aborted) listener();
  else signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/**
 * Runs `task(taskSignal)`. Rejects with `timeoutCode` after `timeoutMs`, or with DEVICE_CANCELLED
 * when `signal` aborts, even if the task never settles. Both cases abort `taskSignal`.
 */
export async function runWithDeadline({ signal, timeoutMs, timeoutCode }, task) {
  if (signal.aborted) throw createCancelledError();
  const controller = new AbortController();
  let interrupt;
  const interruption = new Promise((_resolve, reject) => {
    interrupt = (error) => {
      reject(error);
      controller.abort();
    };
  });
  const timer = setTimeout(
    () => interrupt(new WalletError(timeoutCode, `no answer within timeoutMs ${timeoutMs}`)),
    timeoutMs,
  );
  const unsubscribe = subscribeToAbort(signal, () => interrupt(createCancelledError()));
  try {
    return await Promise.race([interruption, task(controller.signal)]);
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
