import { Camera } from 'expo-camera';

/** The camera permission: 'granted', 'undetermined', 'denied' (may ask again) or 'blocked'. */
export function createCamera() {
  return {
    getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  };
}

function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
