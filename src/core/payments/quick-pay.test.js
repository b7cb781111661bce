import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { createMemoryCacheStorage } from '../../../dev/fakes/cache-storage.js';
import { createMemoryDatabase } from '../../../dev/fakes/database.js';
import { createSettings } from '../settings.js';
import { createQuickPay } from './quick-pay.js';

const getLocalTimeMs = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();

/** Quick pay with a 5,000-sat limit, on a node whose payment statuses the test sets. */
async function setUp({ quickPayEnabled = true } = {}) {
  const clock = { timeMs: getLocalTimeMs(11, 12), now: () => clock.timeMs };
  const database = createMemoryDatabase();
  const settings = createSettings({
    cacheStorage: createMemoryCacheStorage(),
    defaultServerUrl: '',
  });
  await settings.update({ quickPayEnabled });
  const store = createStore(() => ({ status: 'ready' }));
  const lightning = { store, getActivity: (paymentHash) => store.getState()[paymentHash] ?? null };
  const chain = { store: createStore(() => ({ tip: { height: 1000 } })) };
  const mineBlocks = (count) =>
    chain.store.setState(({ tip }) => ({ tip: { height: tip.height + count } }));

  /** Lets real time pass: the clock moves, and a block is found every ten minutes. */
  function advanceTo(timeMs) {
    mineBlocks(Math.floor((timeMs - clock.timeMs) / 600_000));
    clock.timeMs = timeMs;
  }

  async function startQuickPay() {
    const instance = createQuickPay({ services: { database, clock }, settings, chain, lightning });
    await instance.start();
    return instance;
  }

  /** Changes the node's state, and lets the ledger's writes finish. */
  async function updateNode(changes) {
    store.setState(changes);
    await new Promise(setImmediate);
  }

  const quickPay = await startQuickPay();
  const pay = (paymentHash, amountSat, status = 'confirmed') =>
    quickPay.payWithinAllowance({ paymentHash, amountSat }, () =>
      updateNode({ [paymentHash]: { status } }),
    );
  return {
    quickPay,
    clock,
    chain,
    database,
    startQuickPay,
    updateNode,
    pay,
    advanceTo,
    mineBlocks,
  };
}

test('does not apply until it is turned on', async () => {
  const { quickPay } = await setUp({ quickPayEnabled: false });
  assert.equal(quickPay.canPay({ amountSat: 1 }), false);
});

test('applies up to the limit exactly', async () => {
  const { quickPay, pay } = await setUp();
  await pay('a', 4000);
  assert.equal(quickPay.canPay({ amountSat: 1000 }), true);
  assert.equal(quickPay.canPay({ amountSat: 1001 }), false);
});

test('never applies to the Shop', async () => {
  const { quickPay } = await setUp();
  assert.equal(quickPay.canPay({ amountSat: 1, source: 'shop' }), false);
});

test('stores the reservation before the payment starts', async () => {
  const { quickPay, database } = await setUp();
  const storedLedger = await quickPay.payWithinAllowance({ paymentHash: 'a', amountSat: 300 }, () =>
    database.get('quick-pay'),
  );
  assert.equal(JSON.parse(storedLedger).data.spentSat, 300);
});

test('starts no payment when the reservation cannot be stored', async (context) => {
  const { quickPay, database } = await setUp();
  const startPayment = context.mock.fn();
  database.commit = () => Promise.reject(new Error('disk is full'));
  await assert.rejects(
    quickPay.payWithinAllowance({ paymentHash: 'a', amountSat: 1 }, startPayment),
  );
  assert.equal(startPayment.mock.callCount(), 0);
});

test('two concurrent payments cannot share the allowance', async () => {
  const { pay } = await setUp();
  const [first, second] = await Promise.allSettled([pay('a', 3000), pay('b', 3000)]);
  assert.deepEqual([first.status, second.reason.code], ['fulfilled', 'PIN_REQUIRED']);
});

test('releases the amount of a payment that never started', async () => {
  const { quickPay } = await setUp();
  const startPayment = () => Promise.reject(new Error('peer is offline'));
  await assert.rejects(
    quickPay.payWithinAllowance({ paymentHash: 'a', amountSat: 300 }, startPayment),
  );
  assert.equal(quickPay.getUsage().spentSat, 0);
});

test('holds the amount of a pending payment until it fails', async () => {
  const { quickPay, pay, updateNode } = await setUp();
  await pay('a', 300, 'pending');
  assert.equal(quickPay.getUsage().spentSat, 300);
  await updateNode({ a: { status: 'failed' } });
  assert.equal(quickPay.getUsage().spentSat, 0);
});

test('the earlier failure of a retried payment does not release its new reservation', async () => {
  const { quickPay, pay, updateNode } = await setUp();
  await pay('a', 300, 'failed');
  await quickPay.payWithinAllowance({ paymentHash: 'a', amountSat: 300 }, async () => {
    await updateNode({ unrelatedChange: true });
    await updateNode({ a: { status: 'confirmed' } });
  });
  assert.equal(quickPay.getUsage().spentSat, 300);
});

test('after a restart, a reservation is released only once the node is ready', async () => {
  const { quickPay, pay, updateNode, startQuickPay } = await setUp();
  await pay('a', 300, 'pending');
  await quickPay.stop();
  await updateNode({ status: 'starting', a: null });

  const restartedQuickPay = await startQuickPay();
  assert.equal(restartedQuickPay.getUsage().spentSat, 300);
  await updateNode({ status: 'ready' });
  assert.equal(restartedQuickPay.getUsage().spentSat, 0);
});

test('resets at local midnight', async () => {
  const { quickPay, pay, advanceTo } = await setUp();
  await pay('a', 5000);
  advanceTo(getLocalTimeMs(11, 23, 59));
  assert.equal(quickPay.getUsage().remainingSat, 0);
  advanceTo(getLocalTimeMs(12, 0));
  assert.equal(quickPay.getUsage().remainingSat, 5000);
});

test('resets at every midnight, also after a first payment a minute before it', async () => {
  const { pay, advanceTo } = await setUp();
  for (let day = 11; day < 21; day += 2) {
    advanceTo(getLocalTimeMs(day, 23, 59));
    await assert.doesNotReject(pay(`late-${day}`, 5000));
    advanceTo(getLocalTimeMs(day + 1, 0));
    await assert.doesNotReject(pay(`early-${day}`, 5000));
  }
});

test('resets at midnight when blocks come at half the usual rate', async () => {
  const { quickPay, pay, clock, mineBlocks } = await setUp();
  await pay('a', 5000);
  clock.timeMs = getLocalTimeMs(12, 0);
  mineBlocks(36);
  assert.equal(quickPay.getUsage().remainingSat, 5000);
});

test('setting the date forward resets nothing', async () => {
  const { quickPay, pay, clock } = await setUp();
  await pay('a', 5000);
  clock.timeMs = getLocalTimeMs(20, 12);
  assert.equal(quickPay.getUsage().remainingSat, 0);
});

test('setting the clock to just before each midnight gives no third allowance', async () => {
  const { quickPay, pay, clock } = await setUp();
  for (const day of [11, 12]) {
    clock.timeMs = getLocalTimeMs(day, 23, 59);
    await pay(`day-${day}`, 5000);
  }
  clock.timeMs = getLocalTimeMs(13, 23, 59);
  assert.equal(quickPay.getUsage().remainingSat, 0);
});

test('does not reset while the block height is unknown', async () => {
  const { quickPay, pay, chain, advanceTo } = await setUp();
  await pay('a', 5000);
  advanceTo(getLocalTimeMs(12, 12));
  chain.store.setState({ tip: null });
  assert.equal(quickPay.getUsage().remainingSat, 0);
});

test('setting the clock back, paying, and setting it forward again resets nothing', async () => {
  const { quickPay, pay, clock } = await setUp();
  await pay('a', 4000);
  clock.timeMs = getLocalTimeMs(3, 12);
  await pay('b', 1000);
  clock.timeMs = getLocalTimeMs(11, 12);
  assert.equal(quickPay.getUsage().remainingSat, 0);
});

test('yesterday’s failure does not add to today’s allowance', async () => {
  const { quickPay, pay, advanceTo, updateNode } = await setUp();
  await pay('a', 4000, 'pending');
  advanceTo(getLocalTimeMs(12, 9));
  await pay('b', 5000);
  await updateNode({ a: { status: 'failed' } });
  assert.equal(quickPay.getUsage().remainingSat, 0);
});

for (const changes of [{ quickPayEnabled: true }, { quickPayDailyLimitSat: 5001 }]) {
  test(`refuses ${JSON.stringify(changes)} without the PIN`, async () => {
    const { quickPay } = await setUp({ quickPayEnabled: false });
    await assert.rejects(quickPay.updateSettings(changes, { isPinVerified: false }), {
      code: 'PIN_REQUIRED',
    });
  });
}

test('lowers the limit without the PIN', async () => {
  const { quickPay } = await setUp();
  await quickPay.updateSettings({ quickPayDailyLimitSat: 100 }, { isPinVerified: false });
  assert.equal(quickPay.getUsage().limitSat, 100);
});

test('a change with the PIN repairs a ledger that is dated in the future', async () => {
  const { quickPay, pay, clock, advanceTo } = await setUp();
  clock.timeMs = getLocalTimeMs(30, 12);
  await pay('a', 5000);
  clock.timeMs = getLocalTimeMs(11, 12);
  await quickPay.updateSettings({ quickPayEnabled: true }, { isPinVerified: true });
  advanceTo(getLocalTimeMs(12, 12));
  assert.equal(quickPay.getUsage().remainingSat, 5000);
});
