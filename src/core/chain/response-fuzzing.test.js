import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createRegtestChain } from '../../../dev/regtest/chain.js';
import {
  createInProcessChainClient,
  createResponse,
  IN_PROCESS_SERVER_URL,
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
import { createElectrumClient } from './electrum-client.js';
import { createEsploraClient } from './esplora-client.js';
import { getTransactionId } from './transaction-bytes.js';

const PARAMETERS = { seed: 20_270_111, numRuns: 400 };
const JSON_TOKEN = /"[^"]*"|[\w.-]+/g;

const chain = createRegtestChain();
const coin = createSpendableCoin(chain);
const hex = encodePayment(coin);
const txid = chain.submitTransaction(hex);
chain.mineBlocks(1);
chain.fundScript(PAYEE_SCRIPT, 5000);

const CALLS = [
  (client) => client.getTip(),
  (client) => client.getBlockHeader(102),
  (client) => client.getScriptStatuses([PAYEE_SCRIPT]),
  (client) => client.getTransactionStatus({ txid, script: PAYEE_SCRIPT }),
  (client) => client.getMerkleProof({ txid, height: 103 }),
  (client) => client.getOutputSpend(coin),
  (client) => client.broadcastTransaction(hex),
  async (client) => {
    const rates = Object.values(await client.getFeeEstimate());
    assert.ok(rates.every((rate) => rate >= 1 && rate <= 500));
  },
  async (client) => {
    const txids = (await client.getScriptHistory(PAYEE_SCRIPT)).map((entry) => entry.txid);
    assert.deepEqual((await client.getTransactions(txids)).map(getTransactionId), txids);
  },
];

function replaceToken([index, replacement]) {
  return (text) => {
    const matches = [...text.matchAll(JSON_TOKEN)];
    const match = matches[index % matches.length];
    return match
      ? text.slice(0, match.index) + replacement + text.slice(match.index + match[0].length)
      : text;
  };
}

function replaceCharacter([index, character]) {
  return (text) =>
    text.slice(0, index % text.length) + character + text.slice((index % text.length) + 1);
}

const tokenArbitrary = fc.oneof(
  fc.json({ maxDepth: 1 }),
  fc.constantFrom('-1', '0', '0.5', '4294967296', '1e400', 'null', '[]', '{}', '""', '"00"'),
);
const mutationArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.nat(), tokenArbitrary).map(replaceToken) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.nat(), fc.constantFrom(...'09af"{]x', '')).map(replaceCharacter),
  },
  { weight: 1, arbitrary: fc.json().map((json) => () => json) },
);

/** Runs every call with one response mutated, and requires a result or a WalletError. */
function assertSurvivesMutations(createClient) {
  const property = fc.asyncProperty(fc.nat(2), mutationArbitrary, async (responseIndex, mutate) => {
    for (const call of CALLS) {
      let responseCount = 0;
      const client = createClient((text) =>
        responseCount++ === responseIndex ? mutate(text) : text,
      );
      await call(client)
        .catch((error) => assert.equal(error.name, 'WalletError', error.stack))
        .finally(client.close);
    }
  });
  return fc.assert(property, PARAMETERS);
}

test('the Esplora client answers a damaged response with a result or a WalletError', async () => {
  const server = createInProcessChainClient(chain);
  await assertSurvivesMutations((rewrite) => {
    async function fetch(url, options) {
      const response = await server.fetch(url, options);
      return createResponse({ status: response.status, body: rewrite(await response.text()) });
    }
    return createEsploraClient({ baseUrl: IN_PROCESS_SERVER_URL, fetch, limits: { windowMs: 0 } });
  });
});

test('the Electrum client answers a damaged response with a result or a WalletError', async () => {
  const server = createInProcessElectrumServer(chain);
  await assertSurvivesMutations((rewrite) =>
    createElectrumClient({
      certificateFingerprint: IN_PROCESS_FINGERPRINT,
      limits: { timeoutMs: 10 },
      openTlsSocket: (options) =>
        server.openTlsSocket({
          ...options,
          onData: (text) => options.onData(`${rewrite(text.trim())}\n`),
        }),
    }),
  );
});
