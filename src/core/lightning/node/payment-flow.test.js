import assert from 'node:assert/strict';
import test from 'node:test';

import { createFakeClock } from '../../../../dev/fakes/clock.js';
import { createMemoryDatabase } from '../../../../dev/fakes/database.js';
import { WalletError } from '../../errors.js';
import { createPaymentFlow } from './payment-flow.js';

/** Pays while the routing state moves through `states`, one for each wait. */
function payDuringRouting(states) {
  const remainingStates = [...states];
  const run = {
    chainSync: { isSynced: () => true },
    getSnapshot: () => ({ routing: remainingStates[0] }),
    async waitForSnapshot(isDone) {
      if (remainingStates.length > 1) remainingStates.shift();
      return isDone(run.getSnapshot());
    },
    session: {
      async call(method) {
        if (method === 'getPaymentHash') return 'hash';
        if (remainingStates[0].hasRoute) return 'started';
        throw new WalletError('NO_ROUTE', 'no route');
      },
    },
  };
  const database = createMemoryDatabase();
  return createPaymentFlow({ database, clock: createFakeClock(), waitForRun: async () => run })({});
}

const LOADING = { status: 'loading', progress: 0 };

test('a payment starts as soon as the loading routing data holds a route', async () => {
  const states = [
    LOADING,
    { status: 'syncing', progress: 0.1 },
    { status: 'syncing', progress: 0.2, hasRoute: true },
  ];
  assert.equal(await payDuringRouting(states), 'started');
});

test('NO_ROUTE is reported once the routing data is complete', async () => {
  await assert.rejects(payDuringRouting([LOADING, { status: 'ready', progress: 1 }]), {
    code: 'NO_ROUTE',
  });
});

test('routing data that stalls is never reported as NO_ROUTE', async () => {
  await assert.rejects(payDuringRouting([LOADING]), { code: 'ROUTING_NOT_READY' });
});
