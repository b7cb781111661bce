import { WalletError } from '../../core/errors.js';

// Status words of the device's operating system and of the Bitcoin app.
const CODES_BY_STATUS_WORD = {
  0x5501: 'DEVICE_REJECTED',
  0x6985: 'DEVICE_REJECTED',
  0x5515: 'DEVICE_LOCKED',
  0x6982: 'DEVICE_LOCKED',
  0x6d00: 'DEVICE_APP_CLOSED',
  0x6e00: 'DEVICE_APP_CLOSED',
  0x6e01: 'DEVICE_APP_CLOSED',
};

// @ledgerhq/errors can be installed more than once, so its classes are matched by name.
const CODES_BY_ERROR_NAME = {
  BluetoothRequired: 'BLUETOOTH_OFF',
  DisconnectedDevice: 'DEVICE_DISCONNECTED',
  DisconnectedDeviceDuringOperation: 'DEVICE_DISCONNECTED',
  PairingFailed: 'DEVICE_PAIRING_FAILED',
  PeerRemovedPairing: 'DEVICE_PAIRING_FAILED',
};

const CODES_BY_SCAN_ERROR_TYPE = {
  LocationServicesDisabled: 'BLUETOOTH_NEEDS_LOCATION',
  LocationServicesUnauthorized: 'BLUETOOTH_PERMISSION_DENIED',
};

// The client derives each displayed address itself, and throws a plain Error on a difference.
const ADDRESS_MISMATCH_MESSAGE = 'Third party address validation mismatch';

/** Translates an error of Ledger's libraries. An unknown one gets `fallbackCode`. */
export function convertLedgerError(error, fallbackCode) {
  if (error.name === 'WalletError') return error;
  return new WalletError(getErrorCode(error) ?? fallbackCode, `${error.name}: ${error.message}`);
}

function getErrorCode(error) {
  if (error.message?.startsWith(ADDRESS_MISMATCH_MESSAGE)) return 'DEVICE_ADDRESS_MISMATCH';
  return (
    CODES_BY_STATUS_WORD[error.statusCode] ??
    CODES_BY_ERROR_NAME[error.name] ??
    CODES_BY_SCAN_ERROR_TYPE[error.type]
  );
}
