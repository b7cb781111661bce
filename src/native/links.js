import * as Linking from 'expo-linking';

import { createLinkInbox } from '../core/payments/link-inbox.js';

/** Hears the link that started the app and every later one, also while the app is locked. */
export function createLinks() {
  const { store, receiveUrl, consumeUrl } = createLinkInbox();
  Linking.getInitialURL().then(receiveUrl);
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  return { store, consumeUrl };
}
