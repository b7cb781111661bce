import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { startSessionCleanup } from './session-cleanup.js';

const mockModule = { dismissModals: jest.fn(), deleteStorage: jest.fn() };
jest.mock('expo', () => ({
  requireNativeModule: () => mockModule,
  requireOptionalNativeModule: () =>
    require('react-native').Platform.OS === 'ios' ? mockModule : null,
}));

const UNLOCKED = { phase: 'unlocked', hasWallet: true };
const LOCKED = { phase: 'locked', hasWallet: true };
const WIPED = { phase: 'onboarding', hasWallet: false };

function changeState(initialState, nextState) {
  const securityStore = createStore(() => initialState);
  startSessionCleanup(securityStore);
  securityStore.setState(nextState);
}

beforeEach(jest.clearAllMocks);

test('a lock dismisses the modals on iOS only', () => {
  changeState(UNLOCKED, LOCKED);
  expect(mockModule.dismissModals).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('an unlock dismisses nothing', () => {
  changeState(LOCKED, UNLOCKED);
  expect(mockModule.dismissModals).not.toHaveBeenCalled();
});

test('a wipe deletes the site data on Android only', () => {
  changeState(LOCKED, WIPED);
  expect(mockModule.deleteStorage).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
