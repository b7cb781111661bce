import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacy } from './screen-privacy.js';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

// The library throws for the app switcher calls on Android.
const APP_SWITCHER_CALL_COUNT = Platform.OS === 'ios' ? 1 : 0;

beforeEach(() => jest.clearAllMocks());

test('protect blocks capture, and on iOS the app switcher', async () => {
  await createScreenPrivacy().protect('words');
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('words');
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    APP_SWITCHER_CALL_COUNT,
  );
});

test('the app switcher stays protected until the last key is released', async () => {
  const screenPrivacy = createScreenPrivacy();
  await screenPrivacy.protect('words');
  await screenPrivacy.protect('pin');
  await screenPrivacy.release('pin');
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  await screenPrivacy.release('words');
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
    APP_SWITCHER_CALL_COUNT,
  );
});
