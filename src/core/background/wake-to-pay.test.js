import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeBackgroundWork } from '../../../dev/fakes/background-work.js';
import { startTestWallet } from '../../../dev/fixtures/application.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { yieldToEventLoop } from '../scheduling.js';

const channel = { capacitySat: 100_000, localSat: 20_000 };

async function startPhone(t, { canStayOnline, wakeToPay = true }) {
  const backgroundWork = createFakeBackgroundWork({ canStayOnline });
  const wallet = await startTestWallet(t, { channel, settings: { wakeToPay } }, { backgroundWork });
  await wallet.runtime.lightning.waitUntilReady();

  /** Resolves with whether the app is kept alive in that state. */
  async function enterAppState(state) {
    wallet.services.appState.setState(state);
    await yieldToEventLoop();
    return backgroundWork.isKeptAlive;
  }
  return { ...wallet, enterAppState };
}

test("Android's service starts in the foreground and runs on in the background", async (t) => {
  const { enterAppState } = await startPhone(t, { canStayOnline: true });
  assert.deepEqual(
    [await enterAppState('active'), await enterAppState('background')],
    [true, true],
  );
});

test("Android's service stops when the node is gone", async (t) => {
  const { sandbox, enterAppState } = await startPhone(t, { canStayOnline: true });
  await enterAppState('background');

  sandbox.fakeLightning.setStatus('starting');

  assert.equal(await enterAppState('background'), false);
});

test('iOS asks for time only after the app is left', async (t) => {
  const { enterAppState } = await startPhone(t, { canStayOnline: false });
  assert.deepEqual(
    [
      await enterAppState('active'),
      await enterAppState('background'),
      await enterAppState('active'),
    ],
    [false, true, false],
  );
});

test('nothing is kept alive with the setting off', async (t) => {
  const { enterAppState } = await startPhone(t, { canStayOnline: true, wakeToPay: false });
  assert.equal(await enterAppState('active'), false);
});

test('a payment received in the background is announced without its amount', async (t) => {
  const { sandbox, services, enterAppState } = await startPhone(t, { canStayOnline: true });
  await enterAppState('background');

  sandbox.fakeLightning.receivePayment({ amountSat: 777 });

  const { title, body } = await waitUntil(() => services.notifications.presented[0]);
  assert.deepEqual([title, body], ['Payment received', 'Open Holdfast to see it.']);
});
