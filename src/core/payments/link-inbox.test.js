import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLinkInbox } from './link-inbox.js';

test('a payment link is consumed once', () => {
  const inbox = createLinkInbox();
  inbox.receiveUrl('LIGHTNING:LNBC1');
  assert.deepEqual([inbox.consumeUrl(), inbox.consumeUrl()], ['LIGHTNING:LNBC1', null]);
});

test('a link to one of the app’s routes is dropped', () => {
  const inbox = createLinkInbox();
  inbox.receiveUrl('holdfast://settings/wipe');
  assert.equal(inbox.consumeUrl(), null);
});
