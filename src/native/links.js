import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { createLinkInbox } from '../core/payments/link-inbox.js';

/** Hears the link that started the app and every later one, also while the app is locked. */
export function createLinks() {
  const { store, receiveUrl, consumeUrl } = createLinkInbox();

  // expo-linking holds the newest link. Clearing it means that each link is received once.
  function takeUrl() {
    const url = Linking.getLinkingURL();
    if (url === null) return;
    Linking.clearInitialURL();
    receiveUrl(url);
  }

  takeUrl();
  Linking.addEventListener('url', takeUrl);
  // Android sends no 'url' event for a link that starts a new activity in a running process.
  AppState.addEventListener('change', takeUrl);
  return { store, consumeUrl };
}
