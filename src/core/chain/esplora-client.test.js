import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';

import { createRegtestChain } from '../../../dev/regtest/chain.js';
import {
  createInProcessChainClient,
  createResponse,
  IN_PROCESS_SERVER_URL,
} from '../../../dev/regtest/in-process-client.js';
import {
  createSpendableCoin,
  encodePayment,
  PAYEE_SCRIPT,
} from '../../../test/support/chain-transactions.js';
import { createEsploraClient } from './esplora-client.js';

const SCRIPTS = Array.from({ length: 12 }, (_, index) => `0014${String(index).padStart(40, '0')}`);

/** A client whose requests pass through `intercept(url, forward)`. */
function setUpClient({ intercept = (url, forward) => forward(), limits = { windowMs: 0 } } = {}) {
  const chain = createRegtestChain();
  const server = createInProcessChainClient(chain, { dialect: 'blockstream' });
  const urls = [];
  const fetch = async (url, options) => {
    urls.push(url);
    return intercept(url, () => server.fetch(url, options), options);
  };
  return {
    chain,
    urls,
    client: createEsploraClient({ baseUrl: IN_PROCESS_SERVER_URL, fetch, limits }),
  };
}

function fundConfirmed(chain, count) {
  for (let index = 0; index < count; index += 1) chain.fundScript(PAYEE_SCRIPT, 1000 + index);
  chain.mineBlocks(1);
}

async function advanceTime(context, durationMs) {
  await flushTasks();
  context.mock.timers.tick(durationMs);
  await flushTasks();
}

describe('the request queue', () => {
  test('starts at most five requests a second', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const { client, urls } = setUpClient({ limits: {} });

    client.getScriptStatuses(SCRIPTS);

    await advanceTime(context, 999);
    assert.equal(urls.length, 5);
    await advanceTime(context, 1);
    assert.equal(urls.length, 10);
  });

  test('sends a broadcast ahead of a waiting scan', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const { chain, client, urls } = setUpClient({ limits: {} });
    client.getScriptStatuses(SCRIPTS);
    await flushTasks();

    client.broadcastTransaction(encodePayment(createSpendableCoin(chain)));
    await advanceTime(context, 1000);

    assert.equal(urls[5], `${IN_PROCESS_SERVER_URL}/tx`);
  });

  test('waits out Retry-After and then succeeds', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const refusal = createResponse({ status: 429, body: '', headers: { 'retry-after': '7' } });
    const { chain, client, urls } = setUpClient({
      intercept: (url, forward) => (urls.length === 1 ? refusal : forward()),
    });

    const pendingHash = client.getBlockHash(1);

    await advanceTime(context, 6999);
    assert.equal(urls.length, 1);
    await advanceTime(context, 1);
    assert.equal(await pendingHash, chain.getBlock(1).hash);
  });

  test('doubles its wait after each 429', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const { client, urls } = setUpClient({
      intercept: () => createResponse({ status: 429, body: '' }),
    });
    const rejection = assert.rejects(client.getTip(), { code: 'SERVER_RATE_LIMITED' });

    const requestCounts = [];
    for (let second = 1; second <= 7; second += 1) {
      await advanceTime(context, 1000);
      requestCounts.push(urls.length);
    }

    assert.deepEqual(requestCounts, [2, 2, 3, 3, 3, 3, 4]);
    await rejection;
  });

  test('sends no waiting request to a server that stopped answering', async () => {
    const { client, urls } = setUpClient({
      intercept: () => Promise.reject(new TypeError('failed')),
    });

    await Promise.allSettled(SCRIPTS.map(client.getScriptHistory));

    assert.equal(urls.length, 4);
  });

  test('gives a body that has begun 60 seconds', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    let signal;
    const text = () => new Promise((resolve, reject) => signal.addEventListener('abort', reject));
    const { client } = setUpClient({
      intercept(url, forward, options) {
        signal = options.signal;
        return { ...createResponse({ status: 200 }), text };
      },
    });
    const rejection = assert.rejects(client.getTip(), { code: 'SERVER_TIMEOUT' });

    await advanceTime(context, 59_999);
    assert.equal(signal.aborted, false);
    await advanceTime(context, 1);
    await rejection;
  });

  test('follows no redirect', async () => {
    const { client } = setUpClient({
      intercept: (url, forward, { redirect }) =>
        redirect === 'manual' ? createResponse({ status: 302, body: '' }) : forward(),
    });
    await assert.rejects(client.getTip(), { code: 'SERVER_FAILED' });
  });
});

describe('request counts', () => {
  test('an unchanged tip costs one request', async () => {
    const { client, urls } = setUpClient();
    await client.getTip();
    urls.length = 0;

    await client.getTip();

    assert.equal(urls.length, 1);
  });

  test('a short history and its transactions cost one request after the status', async () => {
    const { chain, client, urls } = setUpClient();
    fundConfirmed(chain, 3);
    await client.getScriptStatuses([PAYEE_SCRIPT]);
    urls.length = 0;

    const history = await client.getScriptHistory(PAYEE_SCRIPT);
    await client.getTransactions(history.map(({ txid }) => txid));

    assert.equal(urls.length, 1);
  });
});

describe('paging', () => {
  test('loses nothing when a block arrives between the status and a full page', async () => {
    const { chain, client } = setUpClient();
    fundConfirmed(chain, 25);
    await client.getScriptStatuses([PAYEE_SCRIPT]);
    fundConfirmed(chain, 1);

    assert.equal((await client.getScriptHistory(PAYEE_SCRIPT)).length, 26);
  });

  test('accepts a history that a reorganization shortened after the status', async () => {
    const { chain, client } = setUpClient();
    fundConfirmed(chain, 2);
    await client.getScriptStatuses([PAYEE_SCRIPT]);
    chain.reorganize(1);

    const history = await client.getScriptHistory(PAYEE_SCRIPT);

    assert.deepEqual(
      history.map(({ height }) => height),
      [null, null],
    );
  });

  test('refuses a history that ends before its tx_count', async () => {
    const emptyPage = createResponse({ status: 200, body: '[]' });
    const { chain, client } = setUpClient({
      intercept: (url, forward) => (url.includes('/txs/chain/') ? emptyPage : forward()),
    });
    fundConfirmed(chain, 30);
    await client.getScriptStatuses([PAYEE_SCRIPT]);

    await assert.rejects(client.getScriptHistory(PAYEE_SCRIPT), {
      code: 'SERVER_RESPONSE_INVALID',
    });
  });

  test('stops on a server that ignores the cursor', async () => {
    let firstPage;
    const { chain, client } = setUpClient({
      intercept: (url, forward) => (firstPage ??= forward()),
    });
    fundConfirmed(chain, 30);

    await assert.rejects(client.getScriptHistory(PAYEE_SCRIPT), {
      code: 'SERVER_RESPONSE_INVALID',
    });
  });
});

test('a gateway timeout on a broadcast is not a refusal', async () => {
  const { chain, client } = setUpClient({
    intercept: () => createResponse({ status: 504, body: '' }),
  });
  const hex = encodePayment(createSpendableCoin(chain));
  await assert.rejects(client.broadcastTransaction(hex), { code: 'SERVER_FAILED' });
});

describe('a history that is too large', () => {
  test('is refused by its tx_count, before any page is read', async () => {
    const statistics = { tx_count: 50_001, funded_txo_sum: 0, spent_txo_sum: 0 };
    const body = JSON.stringify({
      chain_stats: statistics,
      mempool_stats: { ...statistics, tx_count: 0 },
    });
    const { client, urls } = setUpClient({
      intercept: () => createResponse({ status: 200, body }),
    });
    await client.getScriptStatuses([PAYEE_SCRIPT]);

    await assert.rejects(client.getScriptHistory(PAYEE_SCRIPT), { code: 'HISTORY_TOO_LARGE' });
    assert.equal(urls.length, 1);
  });

  for (const [description, response] of [
    ['a refusal', { status: 400, body: 'Too many history transactions (>500).' }],
    ['an oversized page', { status: 200, body: '', headers: { 'content-length': '20000000' } }],
  ]) {
    test(`fails only its own script after ${description}`, async () => {
      const { client, urls } = setUpClient({
        intercept: (url, forward) => (url === urls[0] ? createResponse(response) : forward()),
      });

      const results = await Promise.allSettled(SCRIPTS.map(client.getScriptHistory));

      const codes = results.flatMap(({ reason }) => reason?.code ?? []);
      assert.deepEqual(codes, ['HISTORY_TOO_LARGE']);
    });
  }
});

test('a response that is cut short is not accepted', async () => {
  const cutShort = async (url, forward) => {
    const response = await forward();
    return createResponse({ status: response.status, body: (await response.text()).slice(0, -2) });
  };
  const { chain, client } = setUpClient({ intercept: cutShort });
  const txid = chain.fundScript(PAYEE_SCRIPT, 1000);

  const results = await Promise.allSettled([
    client.getTip(),
    client.getBlockHash(1),
    client.getScriptHistory(PAYEE_SCRIPT),
    client.getTransactions([txid]),
    client.broadcastTransaction(encodePayment(createSpendableCoin(chain))),
  ]);

  for (const { reason } of results) assert.equal(reason?.code, 'SERVER_RESPONSE_INVALID');
});
