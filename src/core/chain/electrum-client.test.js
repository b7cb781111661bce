import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushTasks } from 'node:timers/promises';

import { createRegtestChain } from '../../../dev/regtest/chain.js';
import {
  createInProcessElectrumServer,
  IN_PROCESS_FINGERPRINT,
} from '../../../dev/regtest/in-process-socket.js';
import { PAYEE_SCRIPT } from '../../../test/support/chain-transactions.js';
import { createElectrumClient } from './electrum-client.js';

const SCRIPTS = Array.from({ length: 45 }, (_, index) => `0014${String(index).padStart(40, '0')}`);

/** `deliver(text, onData)` stands between the server and the client. */
function setUpClient(context, { certificateFingerprint = IN_PROCESS_FINGERPRINT, deliver } = {}) {
  const chain = createRegtestChain();
  const server = createInProcessElectrumServer(chain);
  const openTlsSocket = (options) =>
    server.openTlsSocket(
      deliver ? { ...options, onData: (text) => deliver(text, options.onData) } : options,
    );
  const client = createElectrumClient({ certificateFingerprint, openTlsSocket });
  const events = [];
  client.subscribe(({ type }) => events.push(type));
  context.after(client.close);
  return { chain, server, client, events };
}

test('sends nothing before a certificate is approved, and reports its fingerprint', async (context) => {
  const { server, client } = setUpClient(context, { certificateFingerprint: null });

  await assert.rejects(client.getScriptStatuses(SCRIPTS), {
    code: 'SERVER_CERTIFICATE_UNTRUSTED',
    details: { fingerprint: IN_PROCESS_FINGERPRINT },
  });
  assert.deepEqual(server.requestLog, []);
});

test('checks the certificate again on a reconnection', async (context) => {
  const { server, client } = setUpClient(context);
  await client.getTip();
  server.faults.fingerprint = 'ee'.repeat(32);
  server.dropConnections();
  server.requestLog.length = 0;

  await assert.rejects(client.getTip(), { code: 'SERVER_CERTIFICATE_UNTRUSTED' });
  assert.deepEqual(server.requestLog, []);
});

test('negotiates protocol 1.4 first, without naming the wallet', async (context) => {
  const { server, client } = setUpClient(context);

  await client.getTip();

  const { method, params } = JSON.parse(server.requestLog[0]);
  assert.deepEqual([method, params], ['server.version', ['', '1.4']]);
});

test('subscribes in batches of 20', async (context) => {
  const { server, client } = setUpClient(context);

  await client.getScriptStatuses(SCRIPTS);

  assert.deepEqual(
    server.requestLog.slice(1).map((line) => JSON.parse(line).length),
    [20, 20, 5],
  );
});

test('learns of a payment from a notification, with no request', async (context) => {
  const { chain, server, client, events } = setUpClient(context);
  await client.getScriptStatuses(SCRIPTS);
  server.requestLog.length = 0;

  chain.fundScript(SCRIPTS[7], 5000);
  await flushTasks();

  assert.deepEqual(events, ['change']);
  assert.notEqual((await client.getScriptStatuses(SCRIPTS))[7], null);
  assert.deepEqual(server.requestLog, []);
});

test('finds a payment that arrived while it was disconnected', async (context) => {
  const { chain, server, client, events } = setUpClient(context);
  await client.getScriptStatuses([PAYEE_SCRIPT]);

  server.dropConnections();
  chain.fundScript(PAYEE_SCRIPT, 5000);

  assert.deepEqual(events, ['disconnect']);
  assert.notDeepEqual(await client.getScriptStatuses([PAYEE_SCRIPT]), [null]);
});

test('reads a response that arrives one character at a time', async (context) => {
  const { chain, client } = setUpClient(context, {
    deliver: (text, onData) => [...text].forEach(onData),
  });
  assert.deepEqual(await client.getTip(), chain.getTip());
});

test('repeats singly the requests of a batch that was too large for the server', async (context) => {
  function refuseBatches(text, onData) {
    const message = JSON.parse(text);
    const refuse = ({ id }) => ({ id, error: { code: -32600, message: 'response too large' } });
    onData(Array.isArray(message) ? `${JSON.stringify(message.map(refuse))}\n` : text);
  }
  const { chain, client } = setUpClient(context, { deliver: refuseBatches });
  const txids = [1000, 2000, 3000].map((amountSat) => chain.fundScript(PAYEE_SCRIPT, amountSat));

  assert.deepEqual(
    await client.getTransactions(txids),
    txids.map((txid) => chain.getTransaction(txid).hex),
  );
});

test('does not take a failing node for a missing transaction', async (context) => {
  const { client } = setUpClient(context, {
    deliver: (text, onData) => onData(text.replace(/No such mempool[^"]*/, 'daemon is warming up')),
  });
  await assert.rejects(client.getTransactions(['ab'.repeat(32)]), { code: 'SERVER_FAILED' });
});

test('looks for a spender only among transactions that are not older than the output', async (context) => {
  const { chain, server, client } = setUpClient(context);
  chain.fundScript(PAYEE_SCRIPT, 1000);
  chain.mineBlocks();
  const txid = chain.fundScript(PAYEE_SCRIPT, 2000);

  await client.getOutputSpend({ txid, vout: 0, script: PAYEE_SCRIPT });

  assert.doesNotMatch(server.requestLog.join(), /transaction\.get/);
});
