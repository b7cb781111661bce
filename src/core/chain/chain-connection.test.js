import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';

import { createFakeAppState } from '../../../dev/fakes/app-state.js';
import { createMemoryCacheStorage } from '../../../dev/fakes/cache-storage.js';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeConnectivity } from '../../../dev/fakes/connectivity.js';
import { createRegtestChain } from '../../../dev/regtest/chain.js';
import {
  createInProcessChainClient,
  createResponse,
} from '../../../dev/regtest/in-process-client.js';
import {
  createInProcessElectrumServer,
  IN_PROCESS_FINGERPRINT,
} from '../../../dev/regtest/in-process-socket.js';
import {
  createSpendableCoin,
  encodePayment,
  PAYEE_SCRIPT,
} from '../../../test/support/chain-transactions.js';
import { createSettings } from '../settings.js';
import { createChainConnection, POLL_INTERVAL_MS } from './chain-connection.js';
import { createChainClientFactory } from './client-factory.js';

const DEFAULT_URL = 'https://default.example/api';
const OWN_URL = 'https://own.example/api';
const ELECTRUM_SETTINGS = {
  serverUrl: 'ssl://own.example:50002',
  serverCertificateFingerprint: IN_PROCESS_FINGERPRINT,
};

/** A started connection under mock timers. `urls` lists every HTTP request. */
async function setUpConnection(context, { network = 'regtest', changes = {}, intercept } = {}) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const chain = createRegtestChain();
  const esplora = createInProcessChainClient(chain);
  const electrum = createInProcessElectrumServer(chain);
  const urls = [];

  async function fetch(url, options) {
    urls.push(url);
    return (await intercept?.(url)) ?? esplora.fetch(url, options);
  }

  const services = {
    network,
    clock: createFakeClock(),
    appState: createFakeAppState(),
    connectivity: createFakeConnectivity(),
    createChainClient: createChainClientFactory({
      fetch,
      openTlsSocket: electrum.openTlsSocket,
      esploraLimits: { windowMs: 0 },
    }),
  };
  const settings = createSettings({
    cacheStorage: createMemoryCacheStorage(),
    defaultServerUrl: DEFAULT_URL,
  });
  await settings.update(changes);
  const connection = createChainConnection({ services, settings });
  const events = [];
  connection.onChange((event) => events.push(event));
  context.after(connection.stop);

  async function advanceTime(durationMs) {
    await flushTasks();
    services.clock.advance(durationMs);
    context.mock.timers.tick(durationMs);
    await flushTasks();
  }

  connection.start();
  await flushTasks();
  const { getState } = connection.store;
  return {
    ...services,
    chain,
    esplora,
    electrum,
    settings,
    connection,
    urls,
    events,
    advanceTime,
    getState,
  };
}

describe('polling', () => {
  test('goes online with the tip and fee rates', async (context) => {
    const { chain, events, getState } = await setUpConnection(context);

    assert.equal(getState().status, 'online');
    assert.deepEqual(getState().tip, chain.getTip());
    assert.equal(getState().feeEstimate.halfHourSatVb, 6);
    assert.deepEqual(events, [{ reason: 'reconnect', isNewTip: true }]);
  });

  test('reports a new block at the next poll', async (context) => {
    const { chain, events, advanceTime } = await setUpConnection(context);

    chain.mineBlocks(1);
    await advanceTime(POLL_INTERVAL_MS);

    assert.deepEqual(events.at(-1), { reason: 'poll', isNewTip: true });
  });

  test('costs one request while nothing changes', async (context) => {
    const { urls, advanceTime } = await setUpConnection(context);
    urls.length = 0;

    await advanceTime(POLL_INTERVAL_MS);

    assert.deepEqual(urls, [`${DEFAULT_URL}/blocks/tip/hash`]);
  });

  test('renews fee rates after five minutes without a block', async (context) => {
    const { chain, advanceTime, getState } = await setUpConnection(context);

    chain.setFeeRates({ fastestSatVb: 40 });
    await advanceTime(5 * 60_000);

    assert.equal(getState().feeEstimate.fastestSatVb, 40);
  });

  test('stays online when only the fee estimator is unavailable', async (context) => {
    const intercept = (url) =>
      url.endsWith('/fee-estimates') ? createResponse({ status: 503, body: '' }) : null;
    const { getState } = await setUpConnection(context, { intercept });

    assert.deepEqual([getState().status, getState().feeEstimate], ['online', null]);
  });

  test('makes no request in the background, and polls on return', async (context) => {
    const { appState, urls, advanceTime } = await setUpConnection(context);
    appState.setState('background');
    urls.length = 0;

    await advanceTime(POLL_INTERVAL_MS);
    assert.equal(urls.length, 0);
    appState.setState('active');
    await flushTasks();
    assert.equal(urls.length, 1);
  });

  test('does not poll for a system prompt that covered the app', async (context) => {
    const { appState, urls } = await setUpConnection(context);
    urls.length = 0;

    appState.setState('inactive');
    appState.setState('active');
    await flushTasks();

    assert.deepEqual(urls, []);
  });

  test('polls in the background only while that is requested', async (context) => {
    const { appState, connection, events, advanceTime } = await setUpConnection(context);
    const release = connection.keepPollingInBackground();
    appState.setState('background');

    await advanceTime(POLL_INTERVAL_MS);
    release();
    await advanceTime(POLL_INTERVAL_MS);

    assert.equal(events.length, 2);
  });

  test('makes no request after stop', async (context) => {
    const { connection, urls, advanceTime } = await setUpConnection(context);
    connection.stop();
    urls.length = 0;

    await advanceTime(POLL_INTERVAL_MS);
    await assert.rejects(connection.client.getTip(), { code: 'SERVER_UNREACHABLE' });

    assert.deepEqual(urls, []);
  });
});

describe('going offline', () => {
  test('a failed call marks the connection offline, and it recovers by itself', async (context) => {
    const { esplora, connection, events, advanceTime, getState } = await setUpConnection(context);
    esplora.faults.isOffline = true;

    await assert.rejects(connection.client.getScriptHistory(PAYEE_SCRIPT));
    assert.deepEqual([getState().status, getState().error.code], ['offline', 'SERVER_UNREACHABLE']);

    esplora.faults.isOffline = false;
    await advanceTime(2000);
    assert.deepEqual([getState().status, events.at(-1).reason], ['online', 'reconnect']);
  });

  test('a refused broadcast leaves it online', async (context) => {
    const { chain, connection, getState } = await setUpConnection(context);
    const hex = encodePayment(createSpendableCoin(chain), { feeRateSatVb: 0.1 });

    await assert.rejects(connection.client.broadcastTransaction(hex), {
      code: 'BROADCAST_REJECTED',
    });

    assert.equal(getState().status, 'online');
  });

  test('retries after 2, 4 and 8 seconds', async (context) => {
    const { esplora, connection, urls, advanceTime } = await setUpConnection(context);
    esplora.faults.isOffline = true;
    await connection.refresh();

    const retrySeconds = [];
    for (let second = 1; second <= 14; second += 1) {
      urls.length = 0;
      await advanceTime(1000);
      if (urls.length > 0) retrySeconds.push(second);
    }

    assert.deepEqual(retrySeconds, [2, 6, 14]);
  });

  test("follows the phone's airplane mode at once, both ways", async (context) => {
    const { connectivity, getState } = await setUpConnection(context);

    connectivity.setConnected(false);
    assert.equal(getState().status, 'offline');
    connectivity.setConnected(true);
    await flushTasks();
    assert.equal(getState().status, 'online');
  });

  test('does not pass on the tip of a server that fell behind', async (context) => {
    const reindexingServer = createInProcessChainClient(createRegtestChain({ initialHeight: 40 }));
    let isReindexing = false;
    const intercept = (url) => (isReindexing ? reindexingServer.fetch(url) : null);
    const { connection, events, getState } = await setUpConnection(context, { intercept });

    isReindexing = true;
    await connection.refresh();

    assert.deepEqual([getState().error.code, getState().tip.height], ['SERVER_BEHIND', 101]);
    assert.equal(events.length, 1);
  });

  test('tells a server on another network nothing about the wallet', async (context) => {
    const { connection, urls, getState } = await setUpConnection(context, { network: 'mainnet' });

    await assert.rejects(connection.client.getScriptStatuses([PAYEE_SCRIPT]), {
      code: 'SERVER_WRONG_NETWORK',
    });

    assert.equal(getState().status, 'offline');
    assert.deepEqual([...new Set(urls)], [`${DEFAULT_URL}/block-height/0`]);
  });
});

describe('the chosen server', () => {
  test('is the only one contacted, also while it is down', async (context) => {
    const intercept = (url) =>
      url.startsWith(OWN_URL) ? Promise.reject(new TypeError('failed')) : null;
    const { settings, urls, advanceTime, getState } = await setUpConnection(context, { intercept });
    urls.length = 0;

    await settings.update({ serverUrl: OWN_URL });
    for (let count = 0; count < 10; count += 1) await advanceTime(POLL_INTERVAL_MS);

    assert.equal(getState().status, 'offline');
    assert.deepEqual([...new Set(urls)], [`${OWN_URL}/block-height/0`]);
  });

  test('is reached through the same client object after a change', async (context) => {
    const { connection, settings, electrum } = await setUpConnection(context);
    const { client } = connection;

    await settings.update(ELECTRUM_SETTINGS);
    await client.getScriptHistory(PAYEE_SCRIPT);

    assert.equal(client.hasSubscriptions, true);
    assert.match(electrum.requestLog.join(), /get_history/);
  });

  test('an Electrum notification reaches the wallets without waiting for a poll', async (context) => {
    const { chain, connection, events, advanceTime } = await setUpConnection(context, {
      changes: ELECTRUM_SETTINGS,
    });
    await connection.client.getScriptStatuses([PAYEE_SCRIPT]);

    chain.fundScript(PAYEE_SCRIPT, 5000);
    await advanceTime(100);

    assert.equal(events.at(-1).reason, 'notification');
  });

  test('a dropped Electrum socket is reopened', async (context) => {
    const { chain, electrum, advanceTime, getState } = await setUpConnection(context, {
      changes: ELECTRUM_SETTINGS,
    });

    electrum.dropConnections();
    chain.mineBlocks(1);
    await advanceTime(2000);

    assert.deepEqual(getState().tip, chain.getTip());
  });
});
