import { Camera } from 'expo-camera';

import { convertPermission } from './permission.js';

export function createCamera() {
  return {
    getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  };
}
