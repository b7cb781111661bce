import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import {
  createFakeLnurlServer,
  createStreamedResponse,
  LIGHTNING_ADDRESS,
  LNURL_ENDPOINT,
  LNURL_METADATA,
} from '../../../dev/fakes/lnurl-server.js';
import { signInvoice } from '../../../dev/fixtures/payment-requests.js';
import { LNURL_TIMEOUT_MS, MAX_RESPONSE_BYTES } from './lnurl-http.js';
import { fetchPayInvoice, fetchPayTerms } from './lnurl-pay.js';

function createInvoice(amountMsat, metadata = LNURL_METADATA) {
  const fields = { d: null, h: sha256(utf8ToBytes(metadata)) };
  return signInvoice({ prefix: `lnbc${amountMsat}0p`, fields });
}

const fetchTerms = (fetch) => fetchPayTerms({ fetch, endpoint: LNURL_ENDPOINT });

async function requestInvoice(amountSat, serverOptions) {
  const { fetch, requestedUrls } = createFakeLnurlServer({ createInvoice, ...serverOptions });
  const terms = await fetchTerms(fetch);
  const result = await fetchPayInvoice({ fetch, network: 'mainnet', terms, amountSat });
  return { ...result, requestedUrls };
}

/** Starts a loopback server, and returns Node's `fetch` with pay.example mapped to it. */
async function startLoopbackServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;
  return (url, options) => fetch(origin + new URL(url).pathname, options);
}

test('reads the name, the description and the limits', async () => {
  const terms = await fetchTerms(createFakeLnurlServer({ terms: { minSendable: '1000' } }).fetch);
  assert.deepEqual(
    [terms.name, terms.description, terms.minAmountMsat, terms.maxAmountMsat],
    [LIGHTNING_ADDRESS, 'Tips for the tea house', 1000, 50_000_000],
  );
});

test('adds the amount to a callback that has a query', async () => {
  const callback = 'https://pay.example/invoices/tea?till=7';
  const { invoice, requestedUrls } = await requestInvoice(2100, { terms: { callback } });
  assert.equal(requestedUrls[1], `${callback}&amount=2100000`);
  assert.equal(invoice.amountMsat, 2_100_000);
});

test('pays a fixed price between two sats exactly', async () => {
  const terms = { minSendable: 41_250, maxSendable: 41_250 };
  assert.equal((await requestInvoice(42, { terms })).invoice.amountMsat, 41_250);
});

test('returns a success URL as text', async () => {
  const successAction = { tag: 'url', description: 'Receipt', url: 'https://pay.example/r/7' };
  const { successMessage } = await requestInvoice(100, { invoiceFields: { successAction } });
  assert.equal(successMessage, 'Receipt\nhttps://pay.example/r/7');
});

test('refuses an amount outside the limits, and names them', async () => {
  await assert.rejects(requestInvoice(9), {
    code: 'LNURL_AMOUNT_OUT_OF_RANGE',
    details: { minAmountSat: 10, maxAmountSat: 50_000 },
  });
});

for (const [name, serverOptions, code] of [
  [
    'a higher amount',
    { createInvoice: (msat) => createInvoice(msat + 1) },
    'LNURL_INVOICE_MISMATCH',
  ],
  ['no amount', { createInvoice: () => signInvoice({ prefix: 'lnbc' }) }, 'LNURL_INVOICE_MISMATCH'],
  [
    'other metadata',
    { createInvoice: (msat) => createInvoice(msat, '[]') },
    'LNURL_INVOICE_MISMATCH',
  ],
  [
    'a testnet invoice',
    { createInvoice: () => signInvoice({ prefix: 'lntb1u' }) },
    'REQUEST_WRONG_NETWORK',
  ],
  [
    'an HTTP callback',
    { terms: { callback: 'http://pay.example/invoices/tea' } },
    'LNURL_INSECURE',
  ],
  ['a minimum above the maximum', { terms: { maxSendable: 5 } }, 'LNURL_RESPONSE_INVALID'],
  ['metadata that is not JSON', { terms: { metadata: '[' } }, 'LNURL_RESPONSE_INVALID'],
  ['a withdrawal', { terms: { tag: 'withdrawRequest' } }, 'REQUEST_UNSUPPORTED'],
]) {
  test(`refuses ${name} from the server`, async () => {
    await assert.rejects(requestInvoice(100, serverOptions), { code });
  });
}

test('passes on the reason of a refusal as one line of text', async () => {
  const body = { status: 'ERROR', reason: 'No\nsuch\u202e user' };
  await assert.rejects(
    fetchTerms(async () => createStreamedResponse(body, { status: 404 })),
    {
      code: 'LNURL_REFUSED',
      details: { host: 'pay.example', reason: 'No such user' },
    },
  );
});

test('a 404 means an unknown recipient', async () => {
  const fetch = async () => createStreamedResponse('<html>', { status: 404 });
  await assert.rejects(fetchTerms(fetch), { code: 'LNURL_NOT_FOUND' });
});

test('a failed connection names the host', async () => {
  await assert.rejects(
    fetchTerms(() => Promise.reject(new TypeError('offline'))),
    {
      code: 'LNURL_UNREACHABLE',
      details: { host: 'pay.example' },
    },
  );
});

test('gives up on a server that does not answer', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const result = fetchTerms(
    (url, { signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );
  context.mock.timers.tick(LNURL_TIMEOUT_MS);
  await assert.rejects(result, { code: 'LNURL_TIMEOUT' });
});

test('follows a redirect within HTTPS', async (context) => {
  const terms = { tag: 'payRequest', callback: LNURL_ENDPOINT, metadata: '[]' };
  const fetch = await startLoopbackServer(context, (request, response) => {
    if (request.url !== '/moved') response.writeHead(302, { location: '/moved' }).end();
    else response.end(JSON.stringify({ ...terms, minSendable: 1, maxSendable: 7 }));
  });
  assert.equal((await fetchTerms(fetch)).maxAmountMsat, 7);
});

test('refuses a redirect to HTTP', async () => {
  const fetch = async () =>
    createStreamedResponse('', { status: 301, location: 'http://pay.example/' });
  await assert.rejects(fetchTerms(fetch), { code: 'LNURL_INSECURE' });
});

test('ends a redirect loop', async () => {
  const fetch = async () => createStreamedResponse('', { status: 307, location: LNURL_ENDPOINT });
  await assert.rejects(fetchTerms(fetch), { code: 'LNURL_RESPONSE_INVALID' });
});

test('stops reading an oversized body that never ends', async (context) => {
  const fetch = await startLoopbackServer(context, (request, response) => {
    response.write(' '.repeat(MAX_RESPONSE_BYTES + 1));
  });
  await assert.rejects(fetchTerms(fetch), { code: 'LNURL_RESPONSE_INVALID' });
});

test('fuzz: arbitrary terms give the asked amount or a WalletError', async () => {
  const keyArbitrary = fc.constantFrom('tag', 'callback', 'minSendable', 'maxSendable', 'metadata');
  await fc.assert(
    fc.asyncProperty(keyArbitrary, fc.jsonValue(), (key, value) =>
      requestInvoice(100, { terms: { [key]: value } }).then(
        ({ invoice }) => invoice.amountMsat > 99_000 && invoice.amountMsat <= 100_000,
        (error) => error.name === 'WalletError',
      ),
    ),
    { seed: 6, numRuns: 300 },
  );
});
