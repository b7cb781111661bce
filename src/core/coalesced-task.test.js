import assert from 'node:assert/strict';
import { test } from 'node:test';

import { yieldToEventLoop } from './scheduling.js';
import { createCoalescedTask } from './coalesced-task.js';

test('calls during a run share one later run', async () => {
  let runCount = 0;
  const task = createCoalescedTask(async () => {
    runCount += 1;
    await yieldToEventLoop();
    return runCount;
  });
  const firstRun = task.run();
  await Promise.resolve();

  assert.deepEqual(await Promise.all([firstRun, task.run(), task.run()]), [1, 2, 2]);
});

test('a rejected run does not stop the next', async () => {
  const outcomes = [() => Promise.reject(new Error('first run')), () => 'second run'];
  const task = createCoalescedTask(() => outcomes.shift()());

  await assert.rejects(task.run(), { message: 'first run' });
  assert.equal(await task.run(), 'second run');
});
