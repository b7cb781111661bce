import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';
import { createCancelledError, runWithDeadline, subscribeToAbort } from './deadline.js';

export const SEARCH_DURATION_MS = 15_000;
// A first connection includes the user comparing the Bluetooth pairing code.
export const CONNECT_TIMEOUT_MS = 60_000;

/** Gives one task at a time the use of `hardwareSigner`, and bounds every wait for a device. */
export function createDeviceLink({ hardwareSigner, network }) {
  const enqueueTask = createSerialQueue();
  const activeControllers = new Set();

  /** The task's signal aborts with the optional `callerSignal`, and on `cancelAll`. */
  async function runExclusively(callerSignal, task) {
    const controller = new AbortController();
    const unsubscribe = callerSignal && subscribeToAbort(callerSignal, () => controller.abort());
    activeControllers.add(controller);
    try {
      return await enqueueTask(async () => {
        if (controller.signal.aborted) throw createCancelledError();
        await hardwareSigner.requestAccess({ signal: controller.signal });
        return task(controller);
      });
    } finally {
      activeControllers.delete(controller);
      unsubscribe?.();
    }
  }

  /** Calls `onDevices` with the growing list, and resolves with it when the search ends. */
  function searchDevices({ signal, onDevices }) {
    return runExclusively(signal, async (controller) => {
      const devices = [];
      function addDevice(device) {
        if (devices.some(({ id }) => id === device.id)) return;
        devices.push(device);
        onDevices([...devices]);
      }
      const timer = setTimeout(() => controller.abort(), SEARCH_DURATION_MS);
      try {
        await hardwareSigner.scanDevices({ signal: controller.signal, onDevice: addDevice });
      } finally {
        clearTimeout(timer);
      }
      if (signal?.aborted) throw createCancelledError();
      if (devices.length === 0) {
        throw new WalletError('DEVICE_NONE_FOUND', `no device within ${SEARCH_DURATION_MS} ms`);
      }
      return devices;
    });
  }

  /** Connects, runs `operation(session)` for at most `timeoutMs`, and always disconnects. */
  function runSession({ deviceId, signal: callerSignal, timeoutMs }, operation) {
    return runExclusively(callerSignal, async ({ signal }) => {
      const session = await runWithDeadline(
        { signal, timeoutMs: CONNECT_TIMEOUT_MS, timeoutCode: 'DEVICE_UNREACHABLE' },
        (connectSignal) => hardwareSigner.openSession({ deviceId, network, signal: connectSignal }),
      );
      try {
        return await runWithDeadline({ signal, timeoutMs, timeoutCode: 'DEVICE_TIMEOUT' }, () =>
          operation(session),
        );
      } finally {
        await session.close();
      }
    });
  }

  function cancelAll() {
    for (const controller of activeControllers) controller.abort();
  }

  return { searchDevices, runSession, cancelAll };
}
