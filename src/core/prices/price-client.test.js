import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createPriceClient, getFreshPrice, parsePrices } from './price-client.js';

const SERVER_URL = 'https://esplora.example/api';
const HOUR_MS = 60 * 60 * 1000;
const PRICES = { updatedAtMs: 0, fiatPerBtc: { USD: 95_000 } };

test("prices come from the chain server's own route", async () => {
  const fetch = async (url) =>
    url === `${SERVER_URL}/v1/prices` ? Response.json({ time: 0, USD: 95_000 }) : Response.error();
  assert.deepEqual(await createPriceClient({ fetch }).getPrices(SERVER_URL), PRICES);
});

test('a server without the route has no prices', async () => {
  const fetch = async () => new Response('Not found', { status: 404 });
  assert.equal(await createPriceClient({ fetch }).getPrices(SERVER_URL), null);
});

test('no other host is asked when the server is Electrum', async () => {
  const client = createPriceClient({ fetch: () => assert.fail('fetch was called') });
  assert.equal(await client.getPrices('ssl://electrum.example:50002'), null);
});

test('a price of -1 is unavailable', () => {
  assert.deepEqual(parsePrices('{"time":0,"USD":95000,"EUR":-1}'), PRICES);
});

test('a price is fresh for exactly one hour', () => {
  assert.equal(getFreshPrice(PRICES, 'USD', HOUR_MS), 95_000);
  assert.equal(getFreshPrice(PRICES, 'USD', HOUR_MS + 1), null);
});

test('any reply gives usable prices or a WalletError', () => {
  const priceReplies = fc.record({ time: fc.jsonValue(), USD: fc.jsonValue() }).map(JSON.stringify);
  const property = fc.property(fc.oneof(fc.string(), fc.json(), priceReplies), (text) => {
    try {
      return Object.values(parsePrices(text).fiatPerBtc).every((price) => price >= 1);
    } catch (error) {
      return error.name === 'WalletError';
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
