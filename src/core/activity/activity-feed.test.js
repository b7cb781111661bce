import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getActivityNote, listTags, mergeActivities } from './activity-feed.js';

test('merged activities are newest first', () => {
  const createActivities = (...days) => days.map((day) => ({ createdAt: `2027-01-0${day}` }));
  const merged = mergeActivities(createActivities(5, 3), createActivities(6, 4, 1));
  assert.deepEqual(merged, createActivities(6, 5, 4, 3, 1));
});

test("a received payment shows the note of its address's request", () => {
  const activity = { id: 'tx:a', layer: 'onchain', direction: 'in', address: 'bc1q' };
  const labelsByKey = new Map([['address:bc1q', { note: 'Bike sale' }]]);
  assert.equal(getActivityNote(activity, labelsByKey), 'Bike sale');
});

test("the user's note replaces an invoice's description", () => {
  const activity = { id: 'payment:a', layer: 'lightning', description: 'Order 7' };
  assert.equal(getActivityNote(activity, new Map([['payment:a', { note: 'Coffee' }]])), 'Coffee');
});

test('tags are listed by frequency', () => {
  const labelsByKey = new Map([
    ['tx:a', { tags: ['Gift', 'Home'] }],
    ['tx:b', { tags: ['Home'] }],
  ]);
  assert.deepEqual(listTags(labelsByKey), ['Home', 'Gift']);
});
