import { createCancelledError, subscribeToAbort } from '../../core/hardware/deadline.js';
import { getRadioError, requestBluetoothPermission, waitForRadio } from './bluetooth-access.js';
import { convertLedgerError } from './ledger-errors.js';
import { loadLedgerLibraries } from './ledger-libraries.js';
import { startLedgerSession } from './ledger-session.js';

const LINK_TIMEOUT_MS = 15_000;
const DISCONNECT_TIMEOUT_MS = 2000;

/** The HardwareSigner for Ledger devices over Bluetooth. */
export function createLedgerSigner() {
  return { requestAccess, scanDevices, openSession };
}

async function requestAccess({ signal }) {
  await requestBluetoothPermission();
  await waitForRadio({ bleManager: loadLedgerLibraries().bleManager, signal });
}

async function scanDevices({ signal, onDevice }) {
  const { BleTransport, bleManager } = loadLedgerLibraries();
  const cleanups = [];
  try {
    await new Promise((resolve, reject) => {
      const scan = BleTransport.listen({
        next: (event) => onDevice(getNearbyDevice(event)),
        error: (error) => reject(convertLedgerError(error, 'DEVICE_FAILED')),
        complete: resolve,
      });
      // Switching the radio off ends a scan without an error.
      const stateSubscription = bleManager.onStateChange((radioState) => {
        const error = getRadioError(radioState);
        if (error) reject(error);
      });
      cleanups.push(scan.unsubscribe, stateSubscription.remove, subscribeToAbort(signal, resolve));
    });
  } finally {
    for (const cleanUp of cleanups) cleanUp();
  }
}

function getNearbyDevice({ descriptor, deviceModel }) {
  // Product names are joined by no-break spaces, which would stop a long row from wrapping.
  const model = deviceModel?.productName.replace(/\s/g, ' ') ?? 'Ledger';
  return { id: descriptor.id, name: descriptor.localName ?? descriptor.name ?? model, model };
}

async function openSession({ deviceId, network, signal }) {
  const { BleTransport, bitcoinLibrary } = loadLedgerLibraries();
  // Disconnecting also cancels a pending connection.
  const unsubscribe = subscribeToAbort(signal, () => BleTransport.disconnectDevice(deviceId));
  try {
    const transport = await BleTransport.open(deviceId, LINK_TIMEOUT_MS);
    const disconnect = () => disconnectTransport(BleTransport, transport);
    if (signal.aborted) {
      await disconnect();
      throw createCancelledError();
    }
    return await startLedgerSession({ bitcoinLibrary, transport, network, disconnect });
  } catch (error) {
    throw convertLedgerError(error, 'DEVICE_UNREACHABLE');
  } finally {
    unsubscribe();
  }
}

/**
 * `transport.close()` keeps the link for 5 s and hands it to the next `open`, with any abandoned
 * exchange still pending. The 'disconnect' event is what removes it from the transport's cache.
 */
function disconnectTransport(BleTransport, transport) {
  if (!transport.isConnected) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, DISCONNECT_TIMEOUT_MS);
    transport.on('disconnect', () => {
      clearTimeout(timer);
      resolve();
    });
    BleTransport.disconnectDevice(transport.id);
  });
}
