import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { createCamera } from './camera.js';
import { Scanner } from './scanner.js';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission %j reads as %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createCamera().getPermission()).toBe(expectedPermission);
  expect(await createCamera().requestPermission()).toBe(expectedPermission);
});

test.each([
  ['Android', { data: 'display value', raw: 'bitcoin:content' }],
  ['iOS', { data: 'bitcoin:content' }],
])('the scanner reports the content of a code on %s', (platform, result) => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);
  CameraView.mock.lastCall[0].onBarcodeScanned(result);

  expect(onScan).toHaveBeenCalledWith('bitcoin:content');
});
