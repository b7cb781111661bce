import * as Location from 'expo-location';

import { convertPermission } from './permission.js';

const MAX_POSITION_AGE_MS = 2 * 60_000;
// The library sets no timeout, and indoors a fix may never arrive.
const POSITION_TIMEOUT_MS = 15_000;

export function createLocation() {
  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await Location.requestForegroundPermissionsAsync()),
    async getPosition() {
      const recent = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
      const { coords } = recent ?? (await getCurrentPosition());
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}

function getCurrentPosition() {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const error = new Error(`no position within ${POSITION_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), POSITION_TIMEOUT_MS);
  });
  const position = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Android's dialog asks the user to share location data with Google.
    mayShowUserSettingsDialog: false,
  });
  return Promise.race([position, timeout]).finally(() => clearTimeout(timer));
}
