// What jest-expo does not mock, or mocks without state, for a start of the production entry.
// Every request fails, as in airplane mode.

jest.mock('../../../src/route-context.js', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('app'),
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'holdfast', version: '1.0.0' } },
}));
jest.mock('expo/fetch', () => ({
  fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
}));
jest.mock('expo-sqlite', () => require('../../../dev/fakes/expo-sqlite.js'));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline() {} }) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/', mkdir() {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: () => () => {},
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler() {},
  requestWidgetUpdate() {},
}));
jest.mock('react-native-background-actions', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
  cancelScheduledNotificationAsync: async () => {},
  cancelAllScheduledNotificationsAsync: async () => {},
}));
