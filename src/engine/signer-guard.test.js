import assert from 'node:assert/strict';
import test from 'node:test';

import { createSignerGuard, INITIAL_COMMITMENT_NUMBER } from './signer-guard.js';
import { createStorage } from './storage.js';

const OUTPOINT = `${'ab'.repeat(32)}:0`;
const INITIAL = { number: INITIAL_COMMITMENT_NUMBER, txid: 'initial' };
const SECOND = { number: INITIAL_COMMITMENT_NUMBER - 1, txid: 'second' };
const THIRD = { number: INITIAL_COMMITMENT_NUMBER - 2, txid: 'third' };

function createGuard(commitments) {
  const storage = createStorage([]);
  const guard = createSignerGuard(storage);
  for (const commitment of commitments) guard.recordCommitment(OUTPOINT, commitment);
  return { guard, storage };
}

test('before the monitor exists, only the first commitment is signed', () => {
  const { guard } = createGuard([]);
  assert.equal(guard.authorizeCommitment(OUTPOINT, INITIAL), true);
  assert.equal(guard.authorizeCommitment(OUTPOINT, SECOND), false);
});

test('the newest recorded commitment can be signed again, for a retransmission', () => {
  const { guard } = createGuard([INITIAL, SECOND]);
  assert.equal(guard.authorizeCommitment(OUTPOINT, SECOND), true);
  assert.equal(guard.authorizeCommitment(OUTPOINT, SECOND), true);
  assert.deepEqual(guard.takeRefusedOutpoints(), []);
});

for (const [name, commitment] of Object.entries({
  'an older commitment': SECOND,
  'another transaction with the newest number': { ...THIRD, txid: 'conflicting' },
  'a new number that the monitor has not recorded': { number: THIRD.number - 1, txid: 'fourth' },
})) {
  test(`${name} is refused, and marks the channel for a force close`, () => {
    const { guard } = createGuard([INITIAL, SECOND, THIRD]);
    assert.equal(guard.authorizeCommitment(OUTPOINT, commitment), false);
    assert.deepEqual(guard.takeRefusedOutpoints(), [OUTPOINT]);
  });
}

test('a second channel on the same outpoint is refused without closing the first', () => {
  const { guard } = createGuard([INITIAL]);
  assert.equal(guard.authorizeCommitment(OUTPOINT, { ...INITIAL, txid: 'other' }), false);
  assert.deepEqual(guard.takeRefusedOutpoints(), []);
});

test('the record is never moved back, also after a restart', () => {
  const { storage } = createGuard([INITIAL, SECOND]);
  const guard = createSignerGuard(createStorage(storage.takeChanges()));

  guard.recordCommitment(OUTPOINT, INITIAL);
  guard.recordCommitment(OUTPOINT, { ...SECOND, txid: 'conflicting' });

  assert.equal(guard.authorizeCommitment(OUTPOINT, SECOND), true);
});
