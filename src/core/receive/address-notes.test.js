import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryDatabase } from '../../../dev/fakes/database.js';
import { createLabels, MAX_NOTE_LENGTH } from '../labels.js';
import { createAddressNotes, getRequestNote } from './address-notes.js';

function createFixture() {
  const labels = createLabels({ database: createMemoryDatabase() });
  return {
    async showRequest(note, amountSat = null) {
      const notes = createAddressNotes({ labels });
      await notes.saveNote({ address: 'savings', amountSat, note });
      return notes;
    },
    getNote: (address, amountSat = 1000) =>
      getRequestNote({ address, amountSat }, labels.store.getState().labelsByKey),
  };
}

test('two open requests each label the payment of their own amount', async () => {
  const { showRequest, getNote } = createFixture();
  await showRequest('Rent', 9000);
  await showRequest('Bike', 4200);
  assert.deepEqual([getNote('savings', 9000), getNote('savings', 4200)], ['Rent', 'Bike']);
});

test('a payment that matches no amount gets every open note once, newest first', async () => {
  const { showRequest, getNote } = createFixture();
  await showRequest('Bike');
  await showRequest('Rent', 9000);
  await showRequest('Bike');
  assert.equal(getNote('savings'), 'Bike / Rent');
});

test('the oldest note is dropped when the notes exceed the length limit', async () => {
  const { showRequest, getNote } = createFixture();
  const longNote = 'x'.repeat(MAX_NOTE_LENGTH);
  await showRequest('Rent');
  await showRequest(longNote);
  assert.equal(getNote('savings'), longNote);
});

test('a later request without a note keeps the earlier note', async () => {
  const { showRequest, getNote } = createFixture();
  await showRequest('Rent');
  await showRequest('');
  assert.equal(getNote('savings'), 'Rent');
});

test('editing a request leaves nothing of its former note or amount', async () => {
  const { showRequest, getNote } = createFixture();
  const notes = await showRequest('Rent', 9000);
  await notes.saveNote({ address: 'savings', amountSat: 4200, note: 'Bike' });
  assert.equal(getNote('savings', 9000), 'Bike');
});

test('deleting the note from a request removes it from the address', async () => {
  const { showRequest, getNote } = createFixture();
  const notes = await showRequest('Rent');
  await notes.saveNote({ address: 'savings', amountSat: null, note: '' });
  assert.equal(getNote('savings'), '');
});

test('only the paid address keeps the note', async () => {
  const { showRequest, getNote } = createFixture();
  const notes = await showRequest('Salary');
  await notes.saveNote({ address: 'hardware', amountSat: null, note: 'Salary' });
  await notes.removeUnpaidNotes('hardware');
  assert.deepEqual([getNote('savings'), getNote('hardware')], ['', 'Salary']);
});

test('a request paid over Lightning gives the address back its earlier note', async () => {
  const { showRequest, getNote } = createFixture();
  await showRequest('Rent');
  const notes = await showRequest('Coffee', 1000);
  await notes.removeUnpaidNotes(undefined);
  assert.equal(getNote('savings'), 'Rent');
});
