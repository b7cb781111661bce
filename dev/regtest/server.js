import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createRegtestPeer } from '../lightning/regtest-peer.js';
import { createStorefrontHandler } from '../storefront/http-handler.js';
import { createOrderService } from '../storefront/order-service.js';
import { createSelfSignedCertificate } from './certificate.js';
import { createRegtestChain } from './chain.js';
import { createControlCommands } from './control.js';
import { startElectrumServer } from './electrum-server.js';
import { createEsploraHandler } from './esplora-handler.js';
import { listen, LOOPBACK_HOST } from './listen.js';
import { createWebSocketRoutes } from './web-sockets.js';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'content-type',
};

function sendResponse(response, { status, contentType = 'text/plain', body }) {
  response
    .writeHead(status, { 'content-type': contentType, 'cache-control': 'no-store' })
    .end(body);
}

/**
 * Starts a whole regtest network in this process: a chain, a Lightning peer, an Electrum server
 * over TLS, and one HTTP server with `/api` (Esplora), `/control`, `/storefront` and the WebSocket
 * routes. Everything listens on `host`, and a port of 0 picks a free one.
 */
export async function startRegtestServer({
  host = LOOPBACK_HOST,
  port = 0,
  electrumPort = 0,
} = {}) {
  const chainId = randomUUID();
  const chain = createRegtestChain();
  const certificate = createSelfSignedCertificate();
  const stopFunctions = [];
  const state = { isOffline: false };
  const isOffline = () => state.isOffline;

  async function startPart(promise) {
    try {
      const part = await promise;
      stopFunctions.unshift(part.stop);
      return part;
    } catch (error) {
      await stop();
      throw error;
    }
  }

  async function stop() {
    for (const stopPart of stopFunctions.splice(0)) await stopPart();
  }

  const peer = await startPart(createRegtestPeer({ chain, host }));
  const electrumServer = await startPart(
    startElectrumServer({ chain, certificate, host, port: electrumPort, isOffline }),
  );
  const webSocketRoutes = createWebSocketRoutes({ chain, peerAddress: peer.address, isOffline });
  const handleEsplora = createEsploraHandler(chain);
  const orders = createOrderService({
    createInvoice: async (request) => (await peer.createInvoice(request)).invoice,
  });
  const handleStorefront = createStorefrontHandler({ orders });

  function getStatus() {
    return {
      chainId,
      tip: chain.getTip(),
      mempoolCount: chain.getMempoolTxids().length,
      feeRates: chain.getFeeRates(),
      isOffline: isOffline(),
      peer: peer.address,
      electrum: { host, port: electrumServer.port, fingerprint: certificate.fingerprint },
    };
  }

  function setOffline(value) {
    state.isOffline = value;
    peer.setOnline(!value);
    if (!value) return;
    electrumServer.dropConnections();
    webSocketRoutes.dropConnections();
  }

  const commands = createControlCommands({ chain, peer, setOffline, getStatus });

  async function runCommand(name, body) {
    if (!Object.hasOwn(commands, name)) return { status: 404, body: `unknown command ${name}` };
    try {
      const result = (await commands[name](JSON.parse(body))) ?? null;
      return { status: 200, contentType: 'application/json', body: JSON.stringify(result) };
    } catch (error) {
      return { status: 400, body: error.message };
    }
  }

  async function handleRequest(request, response) {
    for (const [name, value] of Object.entries(CORS_HEADERS)) response.setHeader(name, value);
    const { method } = request;
    if (method === 'OPTIONS') return sendResponse(response, { status: 204 });
    const [, prefix, path] = /^\/(\w*)([^?]*)/.exec(request.url) ?? [];
    if (prefix === 'control' && method === 'POST') {
      return sendResponse(response, await runCommand(path.slice(1), await readText(request)));
    }
    if (isOffline()) return response.destroy();
    if (prefix === 'api') {
      return sendResponse(response, handleEsplora({ method, path, body: await readText(request) }));
    }
    if (!(await handleStorefront(request, response))) {
      sendResponse(response, { status: 404, body: 'not found' });
    }
  }

  const httpServer = http.createServer((request, response) =>
    handleRequest(request, response).catch((error) => response.destroy(error)),
  );
  httpServer.on('upgrade', webSocketRoutes.handleUpgrade);
  const listener = await startPart(listen(httpServer, { host, port }));

  return { origin: `http://${host}:${listener.port}`, chain, peer, commands, getStatus, stop };
}
