import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestWallet } from '../../../dev/fixtures/application.js';
import { createApplication } from '../application.js';
import { runBackgroundTask } from './background-task.js';

const channel = { capacitySat: 100_000, localSat: 20_000 };

/** Ends the app, then runs the task as a launch without views does: the node never starts. */
async function runHeadless(t, { sandbox, services, application, runtime }) {
  await runtime.lightning.waitUntilReady();
  await application.stop();
  services.appState.setState('background');
  sandbox.fakeLightning.setStatus('starting');

  const headlessApplication = createApplication(services);
  t.after(headlessApplication.stop);
  await runBackgroundTask(headlessApplication);
}

test('without the node, a channel that was closed on-chain is announced', async (t) => {
  const wallet = await startTestWallet(t, { channel });
  wallet.sandbox.chainClient.getOutputSpend = async () => ({ txid: 'ab'.repeat(32), height: null });

  await runHeadless(t, wallet);

  const notificationIds = wallet.services.notifications.presented.map(({ id }) => id);
  assert.deepEqual(notificationIds, ['channel-closed']);
});

test('an open channel causes no notification', async (t) => {
  const wallet = await startTestWallet(t, { channel });
  await runHeadless(t, wallet);
  assert.deepEqual(wallet.services.notifications.presented, []);
});

test('the widgets show a payment that arrived while the app was closed', async (t) => {
  const wallet = await startTestWallet(t);
  const { address } = await wallet.runtime.hotWallet.getReceiveAddress();
  wallet.sandbox.regtestChain.fundAddress(address, 21_000);

  await runHeadless(t, wallet);

  assert.equal(wallet.services.widgets.snapshot.balance.totalSat, 21_000);
});

test('a node that is still alive is synced', async (t) => {
  const { application, runtime } = await startTestWallet(t, { channel });
  await runtime.lightning.waitUntilReady();
  const refresh = t.mock.method(runtime.lightning, 'refresh');

  await runBackgroundTask(application, { nodeRunDurationMs: 0 });

  assert.equal(refresh.mock.callCount(), 1);
});

test('the task is scheduled while a wallet exists and cancelled by a wipe', async (t) => {
  const { services, application } = await startTestWallet(t);
  assert.equal(services.backgroundWork.isTaskScheduled, true);

  await application.security.wipe();

  assert.equal(services.backgroundWork.isTaskScheduled, false);
});
