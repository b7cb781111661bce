import { PermissionsAndroid, Platform } from 'react-native';

import { WalletError } from '../../core/errors.js';
import { createCancelledError, subscribeToAbort } from '../../core/hardware/deadline.js';

const ANDROID_12_API_LEVEL = 31;

const ERROR_CODES_BY_RADIO_STATE = {
  PoweredOff: 'BLUETOOTH_OFF',
  Unauthorized: 'BLUETOOTH_PERMISSION_DENIED',
  Unsupported: 'BLUETOOTH_UNAVAILABLE',
};

/** Asks for Android's runtime permissions. iOS asks by itself, and answers in the radio state. */
export async function requestBluetoothPermission() {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const hasNearbyPermission = Platform.Version >= ANDROID_12_API_LEVEL;
  const permissions = hasNearbyPermission
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find(
    (permission) => results[permission] !== PermissionsAndroid.RESULTS.GRANTED,
  );
  if (deniedPermission) {
    throw new WalletError('BLUETOOTH_PERMISSION_DENIED', `${deniedPermission} was not granted`, {
      isLocationPermission: !hasNearbyPermission,
    });
  }
}

/** The error for a radio state that rules out Bluetooth, or null for any other state. */
export function getRadioError(radioState) {
  const code = ERROR_CODES_BY_RADIO_STATE[radioState];
  return code ? new WalletError(code, `Bluetooth state is ${radioState}`) : null;
}

/** Resolves once the radio is on. iOS reports 'Unknown' while its permission prompt is open. */
export async function waitForRadio({ bleManager, signal }) {
  let stateSubscription;
  let unsubscribeFromAbort;
  try {
    await new Promise((resolve, reject) => {
      unsubscribeFromAbort = subscribeToAbort(signal, () => reject(createCancelledError()));
      stateSubscription = bleManager.onStateChange((radioState) => {
        const error = getRadioError(radioState);
        if (error) reject(error);
        else if (radioState === 'PoweredOn') resolve();
      }, true);
    });
  } finally {
    unsubscribeFromAbort();
    stateSubscription?.remove();
  }
}
