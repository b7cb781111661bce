import { waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createLinks } from './links.js';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

test('keeps the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue('bitcoin:first');
  const links = createLinks();

  await waitFor(() => expect(links.store.getState().pendingUrl).toBe('bitcoin:first'));
});

test('keeps a link that arrives while the app runs', () => {
  Linking.getInitialURL.mockResolvedValue(null);
  const links = createLinks();
  const [eventName, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url: 'lightning:later' });

  expect([eventName, links.consumeUrl()]).toEqual(['url', 'lightning:later']);
});
