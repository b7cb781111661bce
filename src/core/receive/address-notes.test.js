import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryDatabase } from '../../../dev/fakes/database.js';
import { createLabels } from '../labels.js';
import { createAddressNotes } from './address-notes.js';

function createFixture() {
  const labels = createLabels({ database: createMemoryDatabase() });
  return {
    startRequest: () => createAddressNotes({ labels }),
    getNote: (address) => labels.getLabel(`address:${address}`).note,
  };
}

test('a later request without a note keeps the earlier note', async () => {
  const { startRequest, getNote } = createFixture();
  await startRequest().saveNote('savings', 'Rent');
  await startRequest().saveNote('savings', '');
  assert.equal(getNote('savings'), 'Rent');
});

test('deleting the note from a request removes it from the address', async () => {
  const { startRequest, getNote } = createFixture();
  const notes = startRequest();
  await notes.saveNote('savings', 'Rent');
  await notes.saveNote('savings', '');
  assert.equal(getNote('savings'), '');
});

test('only the paid address keeps the note', async () => {
  const { startRequest, getNote } = createFixture();
  const notes = startRequest();
  await notes.saveNote('savings', 'Salary');
  await notes.saveNote('hardware', 'Salary');
  await notes.removeUnpaidNotes('hardware');
  assert.deepEqual([getNote('savings'), getNote('hardware')], ['', 'Salary']);
});

test('a request paid over Lightning gives the address back its earlier note', async () => {
  const { startRequest, getNote } = createFixture();
  await startRequest().saveNote('savings', 'Rent');
  const notes = startRequest();
  await notes.saveNote('savings', 'Coffee');
  await notes.removeUnpaidNotes(undefined);
  assert.equal(getNote('savings'), 'Rent');
});
