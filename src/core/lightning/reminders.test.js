import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BLOCK_INTERVAL_MS, getCheckIntervalDays, planReminders } from './reminders.js';

const channel = {
  state: 'open',
  disputeDelayBlocks: 2016,
  nextHtlcExpiryHeight: null,
};

function listReminderDelays(channels) {
  const reminders = planReminders({ channels, blockHeight: 1000, nowMs: 0 });
  return reminders.map(({ triggerAtMs }) => triggerAtMs / BLOCK_INTERVAL_MS);
}

test('the user is asked to open the app at half the dispute delay', () => {
  assert.deepEqual([getCheckIntervalDays(2016), getCheckIntervalDays(1008)], [7, 3]);
});

test('three reminders come well before the dispute delay passes', () => {
  assert.deepEqual(listReminderDelays([channel]), [706, 1008, 1411]);
});

test('the shortest dispute delay decides', () => {
  const channels = [channel, { ...channel, disputeDelayBlocks: 1008 }];
  assert.deepEqual(listReminderDelays(channels), [353, 504, 706]);
});

test('a pending payment adds a reminder halfway to its expiry', () => {
  assert.equal(listReminderDelays([{ ...channel, nextHtlcExpiryHeight: 1080 }]).at(-1), 40);
});

test('a payment that is about to expire is still reminded of in the future', () => {
  assert.equal(listReminderDelays([{ ...channel, nextHtlcExpiryHeight: 999 }]).at(-1), 1);
});

test('a claim that the peer can outrun adds a reminder within the hour', () => {
  const channels = [{ ...channel, state: 'closing', hasUrgentClaim: true }];
  assert.equal(listReminderDelays(channels).at(-1), 6);
});

test('a closed channel needs no reminder', () => {
  assert.deepEqual(listReminderDelays([{ ...channel, state: 'closed' }]), []);
});
