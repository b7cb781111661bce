import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AppState, Share } from 'react-native';

import { appState } from './app-state.js';
import { clipboard } from './clipboard.js';
import { haptics } from './haptics.js';
import { sharing } from './sharing.js';
import { getLocale, system } from './system.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-CH' }] }));

test('unsubscribing from the app state removes the native listener', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });

  const unsubscribe = appState.subscribe(() => {});
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('the clipboard receives the text', () => {
  clipboard.setText('bc1q');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('bc1q');
});

test('the share sheet receives the text as its message', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  sharing.shareText('bitcoin:bc1q');
  expect(share).toHaveBeenCalledWith({ message: 'bitcoin:bc1q' });
});

test('a phone without haptics causes no rejection', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('no vibrator'));
  await expect(haptics.playSelection()).resolves.toBeUndefined();
});

test('opening the system settings passes no press event on', () => {
  system.openSettings({ nativeEvent: {} });
  expect(Linking.openSettings).toHaveBeenCalledWith();
});

test("the locale is the phone's first", () => {
  expect(getLocale()).toBe('de-CH');
});
