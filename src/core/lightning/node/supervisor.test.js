import assert from 'node:assert/strict';
import test from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createFakeClock } from '../../../../dev/fakes/clock.js';
import { createMemoryDatabase } from '../../../../dev/fakes/database.js';
import { WalletError } from '../../errors.js';
import { FAULT_REPETITION_COUNT, MAX_CRASH_COUNT } from './crash-history.js';
import { createEngineLightningNode } from './lightning-node.js';
import { TICK_INTERVAL_MS } from './protocol.js';
import { createSupervisor, UNAVAILABLE_RETRY_DELAY_MS } from './supervisor.js';

const PEER_FAULT = { kind: 'peer', id: 'node id' };

async function startSupervisor(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const clock = createFakeClock();
  const runs = [];
  function createRun({ onFailure }) {
    const run = {
      onFailure,
      start: async (faults) => (run.faults = faults),
      close: async () => {},
    };
    runs.push(run);
    return run;
  }
  const supervisor = createSupervisor({ createRun, clock, onStatusChange() {} });
  async function advanceTimers(durationMs) {
    t.mock.timers.tick(durationMs);
    await setImmediate();
  }
  async function failRun({ code = 'ENGINE_CRASHED', fault = null, count = 1 } = {}) {
    for (let index = 0; index < count; index++) {
      runs.at(-1).onFailure(new WalletError(code, 'failure'), fault);
      await advanceTimers(5000);
    }
  }
  await supervisor.start();
  return { supervisor, clock, runs, advanceTimers, failRun };
}

test('a run starts only after the last one has closed', async (t) => {
  const { runs, failRun } = await startSupervisor(t);
  let finishClose;
  runs[0].close = () => new Promise((resolve) => (finishClose = resolve));

  await failRun();
  assert.equal(runs.length, 1);
  finishClose();
  await setImmediate();

  assert.equal(runs.length, 2);
});

test('repeated crashes make the node unavailable, and it tries again later', async (t) => {
  const { supervisor, failRun, advanceTimers } = await startSupervisor(t);

  await failRun({ count: MAX_CRASH_COUNT });
  await assert.rejects(supervisor.waitForRun(), {
    code: 'LIGHTNING_UNAVAILABLE',
    details: { unavailableCode: 'ENGINE_CRASHED' },
  });
  await advanceTimers(UNAVAILABLE_RETRY_DELAY_MS);

  assert.equal(supervisor.getStatus().status, 'ready');
});

test('a fault reaches the engine only after it has repeated', async (t) => {
  const { runs, failRun } = await startSupervisor(t);

  await failRun({ fault: PEER_FAULT, count: FAULT_REPETITION_COUNT });

  assert.deepEqual(
    runs.map(({ faults }) => faults.includes(PEER_FAULT)),
    [false, false, false, true],
  );
});

test('crashes that are far apart do not add up', async (t) => {
  const { runs, clock, failRun } = await startSupervisor(t);

  await failRun({ fault: PEER_FAULT, count: FAULT_REPETITION_COUNT - 1 });
  clock.advance(3_600_000);
  await failRun({ fault: PEER_FAULT });

  assert.deepEqual(runs.at(-1).faults, []);
});

test('a permanent failure is not retried', async (t) => {
  const { supervisor, runs, failRun, advanceTimers } = await startSupervisor(t);

  await failRun({ code: 'ENGINE_UNSUPPORTED' });
  await advanceTimers(UNAVAILABLE_RETRY_DELAY_MS);

  assert.deepEqual(supervisor.getStatus(), {
    status: 'unavailable',
    unavailableCode: 'ENGINE_UNSUPPORTED',
  });
  assert.equal(runs.length, 1);
});

test('a stop cancels a pending restart', async (t) => {
  const { supervisor, runs, failRun, advanceTimers } = await startSupervisor(t);
  await failRun({ code: 'ENGINE_STORAGE_FAILED' });

  await supervisor.stop();
  await advanceTimers(UNAVAILABLE_RETRY_DELAY_MS);

  assert.equal(runs.length, 1);
});

test('an engine that never answers is replaced', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  let terminationCount = 0;
  const node = createEngineLightningNode({
    keys: { nodeId: 'node id' },
    database: createMemoryDatabase(),
    clock: createFakeClock(),
    startEngine: () => ({ send() {}, terminate: () => (terminationCount += 1) }),
  });
  node.start();
  await setImmediate();

  t.mock.timers.tick(6 * TICK_INTERVAL_MS);
  assert.equal(terminationCount, 0);
  t.mock.timers.tick(TICK_INTERVAL_MS);

  assert.equal(terminationCount, 1);
  assert.equal(node.getState().status, 'starting');
  await node.stop();
});
