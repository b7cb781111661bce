import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * Blocks screenshots, recordings and the app switcher's preview while any key is protected.
 * On Android one window flag does all three; iOS needs a second call for the app switcher.
 */
export function createScreenPrivacy() {
  const activeKeys = new Set();
  return {
    async protect(key) {
      activeKeys.add(key);
      await Promise.all([
        preventScreenCaptureAsync(key),
        Platform.OS === 'ios' && enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
      ]);
    },
    async release(key) {
      activeKeys.delete(key);
      await Promise.all([
        allowScreenCaptureAsync(key),
        Platform.OS === 'ios' && activeKeys.size === 0 && disableAppSwitcherProtectionAsync(),
      ]);
    },
  };
}
