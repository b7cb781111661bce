import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { ADDRESS_POLL_INTERVAL_MS, createPaymentWatcher } from './payment-watcher.js';

const NOW = '2027-01-11T12:00:00.000Z';
const RECEIVE_ADDRESS = { address: 'shown-address', script: '0014aa' };
const PAYMENT = { direction: 'in', address: 'shown-address', status: 'pending', createdAt: NOW };

function createFixture(t, { scriptStatus = null, appState = 'active' } = {}) {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const lightning = { store: createStore(() => ({ activities: [] })) };
  const payments = [];
  const wallet = { store: createStore(() => ({ activities: [] })), sync: t.mock.fn() };
  const client = { getScriptStatuses: t.mock.fn(async () => [scriptStatus]) };
  const watcher = createPaymentWatcher({
    services: { clock: { now: () => Date.parse(NOW) }, appState: { getState: () => appState } },
    chain: { store: createStore(() => ({ status: 'online' })), client },
    lightning,
    onPayment: (activity) => payments.push(activity),
  });
  watcher.watchAddress(wallet, RECEIVE_ADDRESS);
  watcher.watchInvoice('shown-hash');
  async function poll() {
    t.mock.timers.tick(ADDRESS_POLL_INTERVAL_MS);
    await new Promise(setImmediate);
  }
  return { watcher, wallet, client, lightning, payments, poll };
}

test('reports only the watched invoice, and only once it is settled', (t) => {
  const { lightning, payments } = createFixture(t);
  const settled = {
    layer: 'lightning',
    direction: 'in',
    txidOrHash: 'shown-hash',
    status: 'confirmed',
  };
  const unrelated = { ...settled, txidOrHash: 'other-hash' };
  lightning.store.setState({ activities: [unrelated, { ...settled, status: 'pending' }] });
  lightning.store.setState({ activities: [unrelated, settled] });
  assert.deepEqual(payments, [settled]);
});

test('reports a payment to the watched address once, also after it confirms', (t) => {
  const { wallet, payments } = createFixture(t);
  wallet.store.setState({ activities: [PAYMENT] });
  wallet.store.setState({ activities: [{ ...PAYMENT, status: 'confirmed' }] });
  assert.deepEqual(payments, [PAYMENT]);
});

for (const [name, changes] of [
  ['to another address', { address: 'other-address' }],
  ['that confirmed the day before', { status: 'confirmed', createdAt: '2027-01-10T12:00:00Z' }],
  ['that was double-spent', { status: 'failed' }],
]) {
  test(`ignores a payment ${name}`, (t) => {
    const { wallet, payments } = createFixture(t);
    wallet.store.setState({ activities: [{ ...PAYMENT, ...changes }] });
    assert.deepEqual(payments, []);
  });
}

for (const [scriptStatus, expectedSyncCount] of [
  [null, 0],
  ['used', 1],
]) {
  test(`script status ${scriptStatus} causes ${expectedSyncCount} syncs`, async (t) => {
    const { wallet, poll } = createFixture(t, { scriptStatus });
    await poll();
    assert.equal(wallet.sync.mock.callCount(), expectedSyncCount);
  });
}

test('does not poll in the background', async (t) => {
  const { client, poll } = createFixture(t, { appState: 'background' });
  await poll();
  assert.equal(client.getScriptStatuses.mock.callCount(), 0);
});

test('neither polls nor reports after stop', async (t) => {
  const { watcher, wallet, client, payments, poll } = createFixture(t);
  watcher.stop();
  wallet.store.setState({ activities: [PAYMENT] });
  await poll();
  assert.deepEqual([payments.length, client.getScriptStatuses.mock.callCount()], [0, 0]);
});
