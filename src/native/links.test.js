import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { createLinks } from './links.js';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

function setUp(launchUrl) {
  Linking.getLinkingURL.mockReturnValue(launchUrl);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const links = createLinks();
  return {
    links,
    emitUrlEvent: Linking.addEventListener.mock.lastCall[1],
    emitAppState: addAppStateListener.mock.lastCall[1],
  };
}

test('keeps the link that started the app', () => {
  expect(setUp('bitcoin:first').links.consumeUrl()).toBe('bitcoin:first');
});

test('receives a link once, although both events report it', () => {
  const { links, emitUrlEvent, emitAppState } = setUp(null);
  Linking.getLinkingURL.mockReturnValue('lightning:later');
  emitUrlEvent({ url: 'lightning:later' });
  expect(links.consumeUrl()).toBe('lightning:later');

  emitAppState('active');
  expect(links.consumeUrl()).toBeNull();
});

test('receives the link of a new Android activity, which has no url event', () => {
  const { links, emitAppState } = setUp(null);
  Linking.getLinkingURL.mockReturnValue('bitcoin:later');
  emitAppState('active');

  expect(links.consumeUrl()).toBe('bitcoin:later');
});
