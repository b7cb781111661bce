import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import tls from 'node:tls';

import { createSelfSignedCertificate } from '../../dev/regtest/certificate.js';
import { createElectrumHandler } from '../../dev/regtest/electrum-handler.js';
import { createEsploraHandler } from '../../dev/regtest/esplora-handler.js';
import { listen } from '../../dev/regtest/listen.js';
import { openNodeTlsSocket } from '../../dev/regtest/node-tls-socket.js';
import { createElectrumClient } from '../../src/core/chain/electrum-client.js';
import { createEsploraClient } from '../../src/core/chain/esplora-client.js';

let certificate = null;

/**
 * `isBusy` refuses requests as a rate limiter does. `isSilent` and `dropsConnection` process a
 * request and withhold the response. `rewriteResponse` changes the text of each response.
 */
function createFaults() {
  return {
    isBusy: false,
    isSilent: false,
    dropsConnection: false,
    rewriteResponse: (text) => text,
  };
}

/** An Esplora server on loopback HTTP. `createClient(limits)` returns the real client for it. */
export async function startFaultyEsploraServer(chain, { dialect }) {
  const faults = createFaults();
  const handleRequest = createEsploraHandler(chain, { dialect });
  const server = http.createServer(async (request, response) => {
    if (faults.isBusy) return response.writeHead(429).end('Too Many Requests');
    const { method, url: path } = request;
    const { status, body } = handleRequest({ method, path, body: await readText(request) });
    if (faults.dropsConnection) return response.destroy();
    if (!faults.isSilent) response.writeHead(status).end(faults.rewriteResponse(body));
  });
  const { host, port, stop } = await listen(server);
  const createClient = (limits) =>
    createEsploraClient({
      baseUrl: `http://${host}:${port}`,
      fetch,
      limits: { windowMs: 0, initialBackoffMs: 1, ...limits },
    });
  return { faults, createClient, stop };
}

/** An Electrum server on loopback TLS, with the same faults. */
export async function startFaultyElectrumServer(chain) {
  certificate ??= createSelfSignedCertificate();
  const faults = createFaults();
  const toBusyResponse = ({ id }) => ({ id, error: { code: -102, message: 'server busy' } });

  const server = tls.createServer({ cert: certificate.cert, key: certificate.key }, (socket) => {
    const handler = createElectrumHandler(chain, (message) => {
      if (faults.dropsConnection) return socket.destroy();
      const response = faults.isBusy ? [message].flat().map(toBusyResponse) : message;
      if (!faults.isSilent) socket.write(`${faults.rewriteResponse(JSON.stringify(response))}\n`);
    });
    socket.setNoDelay().setEncoding('utf8').on('data', handler.handleData);
    socket.on('close', handler.close).on('error', () => socket.destroy());
  });
  const { host, port, stop } = await listen(server);
  const createClient = (limits) =>
    createElectrumClient({
      host,
      port,
      certificateFingerprint: certificate.fingerprint,
      openTlsSocket: openNodeTlsSocket,
      limits,
    });
  return { faults, createClient, stop };
}
