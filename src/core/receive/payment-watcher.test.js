import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from 'zustand/vanilla';

import { createEmitter } from '../emitter.js';
import { ADDRESS_POLL_INTERVAL_MS, createPaymentWatcher } from './payment-watcher.js';

const NOW = '2027-01-11T12:00:00.000Z';
const RECEIVE_ADDRESS = { address: 'shown-address', script: '0014aa' };
const PAYMENT = { direction: 'in', address: 'shown-address', status: 'pending', createdAt: NOW };

function createFixture(t, { scriptStatus = null, appState = 'active' } = {}) {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const events = createEmitter();
  const payments = [];
  const wallet = { store: createStore(() => ({ activities: [] })), sync: t.mock.fn() };
  const client = { getScriptStatuses: t.mock.fn(async () => [scriptStatus]) };
  const watcher = createPaymentWatcher({
    services: { clock: { now: () => Date.parse(NOW) }, appState: { getState: () => appState } },
    chain: { store: createStore(() => ({ status: 'online' })), client },
    lightning: { onEvent: events.subscribe },
    onPayment: (activity) => payments.push(activity),
  });
  watcher.watchAddress(wallet, RECEIVE_ADDRESS);
  watcher.watchInvoice('shown-hash');
  async function poll() {
    t.mock.timers.tick(ADDRESS_POLL_INTERVAL_MS);
    await new Promise(setImmediate);
  }
  return { watcher, wallet, client, events, payments, poll };
}

test('reports only the watched invoice', (t) => {
  const { events, payments } = createFixture(t);
  events.emit({ type: 'paymentReceived', paymentHash: 'other-hash', activity: 'other' });
  events.emit({ type: 'paymentReceived', paymentHash: 'shown-hash', activity: 'shown' });
  assert.deepEqual(payments, ['shown']);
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
