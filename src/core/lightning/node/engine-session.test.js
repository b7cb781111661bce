import assert from 'node:assert/strict';
import test from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createEngineSession } from './engine-session.js';

/** A session whose engine and disk the test drives by hand. */
function createHarness() {
  const harness = { commits: [], releasedData: [], failures: [], isTerminated: false };
  harness.session = createEngineSession({
    startEngine({ onMessage }) {
      harness.post = (message) => onMessage(JSON.stringify(message));
      return { send() {}, terminate: () => (harness.isTerminated = true) };
    },
    database: {
      commit: (changes) =>
        new Promise((resolve, reject) => harness.commits.push({ changes, resolve, reject })),
    },
    clock: Date,
    onSnapshot() {},
    onOutput: ({ data }) => harness.releasedData.push(data),
    onFailure: ({ code }) => harness.failures.push(code),
  });
  harness.postBatch = (data, changes = []) => {
    harness.post({
      type: 'batch',
      changes,
      snapshot: null,
      outputs: [{ type: 'socketWrite', socketId: 1, data }],
    });
    return setImmediate();
  };
  harness.post({ type: 'loaded' });
  return harness;
}

const createChanges = (value) => [{ key: 'row', value }];

test('outputs wait for their own commit and for every earlier one', async () => {
  const { postBatch, commits, releasedData } = createHarness();

  await postBatch('first', createChanges('1'));
  await postBatch('second');
  assert.deepEqual(releasedData, []);
  commits[0].resolve();
  await setImmediate();

  assert.deepEqual(releasedData, ['first', 'second']);
});

test('batches that arrive during a commit share the next one, with the last value of each row', async () => {
  const { postBatch, commits } = createHarness();

  for (const value of ['1', '2', '3']) await postBatch('', createChanges(value));
  commits[0].resolve();
  await setImmediate();

  assert.deepEqual(
    commits.map(({ changes }) => changes),
    [createChanges('1'), createChanges('3')],
  );
});

test('a failed commit ends the engine, and nothing after it is stored or released', async () => {
  const harness = createHarness();
  await harness.postBatch('first', createChanges('1'));
  await harness.postBatch('second', createChanges('2'));

  harness.commits[0].reject(new Error('disk full'));
  await harness.postBatch('third');

  assert.deepEqual(harness.failures, ['ENGINE_STORAGE_FAILED']);
  assert.deepEqual(
    [harness.commits.length, harness.releasedData, harness.isTerminated],
    [1, [], true],
  );
});

test('closing waits for the running commit, then interrupts the calls', async () => {
  const { session, postBatch, commits } = createHarness();
  const outcomes = [];
  session.call('tick').catch(({ code }) => outcomes.push(code));
  await postBatch('first', createChanges('1'));

  session.close().then(() => outcomes.push('closed'));
  await setImmediate();
  assert.deepEqual(outcomes, []);
  commits[0].resolve();
  await setImmediate();

  assert.deepEqual(outcomes, ['ENGINE_INTERRUPTED', 'closed']);
});

test('a page that loads a second time has lost its engine', () => {
  const { post, failures } = createHarness();
  post({ type: 'loaded' });
  assert.deepEqual(failures, ['ENGINE_CRASHED']);
});
