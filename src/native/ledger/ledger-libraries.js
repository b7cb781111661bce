import { Buffer } from 'buffer';

let libraries = null;

/**
 * Loads the Bluetooth and Ledger libraries on first use. They are large, and on iOS creating the
 * BleManager shows the system's permission prompt.
 */
export function loadLedgerLibraries() {
  libraries ??= requireLibraries();
  return libraries;
}

function requireLibraries() {
  // Ledger's packages read the global Buffer while they load.
  globalThis.Buffer ??= Buffer;

  // `import` would resolve to the ES build of RxJS, whose `config` the transport does not read.
  require('rxjs').config.onUnhandledError = ignoreLinkError;

  const { BleManager } = require('react-native-ble-plx');
  return {
    bitcoinLibrary: require('@ledgerhq/ledger-bitcoin'),
    BleTransport: require('@ledgerhq/react-native-hw-transport-ble').default,
    // BleManager is a singleton, so this is the instance that the transport uses.
    bleManager: new BleManager(),
  };
}

/**
 * The transport subscribes to the device's notifications with no error handler, so RxJS would
 * rethrow a dropped link as an uncaught error and end the app. The pending exchange receives the
 * same error and reports it.
 */
function ignoreLinkError(error) {
  if (error.name !== 'BleError' && error.name !== 'TransportError') throw error;
}
