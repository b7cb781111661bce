import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, before, test } from 'node:test';

import { WebSocket } from 'ws';

import { connectRegtest, REGTEST_ELECTRUM_URL, REGTEST_ESPLORA_URL } from './client.js';
import { listen } from './listen.js';
import { openNodeTlsSocket } from './node-tls-socket.js';
import { createPayeeAddress } from './payee-address.js';
import { startRegtestServer } from './server.js';

let server, regtest;

before(async () => {
  server = await startRegtestServer();
  regtest = await connectRegtest({ origin: server.origin, openTlsSocket: openNodeTlsSocket });
});
after(() => server.stop());

async function getTip(serverUrl) {
  const certificateFingerprint = server.getStatus().electrum.fingerprint;
  const client = regtest.services.createChainClient({ serverUrl, certificateFingerprint });
  return client.getTip().finally(client.close);
}

const openRelay = ({ host, port }) =>
  new WebSocket(`${regtest.relayUrl}?host=${host}&port=${port}`);

test('listens on loopback unless told otherwise', () => {
  const { peer, electrum } = server.getStatus();
  const hosts = [new URL(server.origin).hostname, peer.host, electrum.host];
  assert.deepEqual(hosts, ['127.0.0.1', '127.0.0.1', '127.0.0.1']);
});

test('serves one chain as Esplora and as Electrum', async () => {
  const tip = await regtest.sendCommand('mineBlocks', { count: 2 });
  assert.deepEqual(
    [await getTip(REGTEST_ESPLORA_URL), await getTip(REGTEST_ELECTRUM_URL)],
    [tip, tip],
  );
});

test('funds an address pasted as an upper-case payment request', async () => {
  const address = createPayeeAddress();
  const request = ` BITCOIN:${address.toUpperCase()}?amount=0.001\n`;

  await regtest.sendCommand('fundAddress', { address: request, amountSat: 7000 });

  assert.equal(server.chain.getAddressBalance(address), 7000);
});

test('names what is wrong with a command', async () => {
  await assert.rejects(
    regtest.sendCommand('payInvoice', { invoice: 'hello' }),
    /no regtest invoice/,
  );
  await assert.rejects(regtest.sendCommand('constructor'), /unknown command/);
});

test('serves no chain while offline, and does again afterwards', async () => {
  await regtest.sendCommand('setOffline', { isOffline: true });
  await assert.rejects(getTip(REGTEST_ESPLORA_URL), { code: 'SERVER_UNREACHABLE' });
  await assert.rejects(getTip(REGTEST_ELECTRUM_URL), { code: 'SERVER_UNREACHABLE' });

  await regtest.sendCommand('setOffline', { isOffline: false });
  assert.deepEqual(await getTip(REGTEST_ESPLORA_URL), server.chain.getTip());
});

test('relays to its own Lightning peer and to no other port', async (context) => {
  let connectionCount = 0;
  const otherServer = await listen(net.createServer(() => (connectionCount += 1)));
  context.after(otherServer.stop);

  const peerRelay = openRelay(server.peer.address);
  await once(peerRelay, 'open');
  peerRelay.close();

  await assert.rejects(once(openRelay(otherServer), 'open'), /403/);
  assert.equal(connectionCount, 0);
});
