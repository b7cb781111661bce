import { createLinkInbox } from '../../src/core/payments/link-inbox.js';

/** `open(url)` acts as a link that another app opens. */
export function createFakeLinks() {
  const { store, receiveUrl, consumeUrl } = createLinkInbox();
  return { store, consumeUrl, open: receiveUrl };
}
