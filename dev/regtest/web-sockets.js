import net from 'node:net';

import { WebSocketServer } from 'ws';

import { createElectrumHandler } from './electrum-handler.js';

/** Carries TCP bytes as binary frames, since a browser has no TCP. */
function relayToPeer(webSocket, { host, port }) {
  const socket = net.connect({ host, port, noDelay: true });
  socket.on('data', (bytes) => webSocket.send(bytes));
  socket.on('error', () => webSocket.terminate());
  socket.on('close', () => webSocket.close());
  webSocket.on('message', (bytes) => socket.write(bytes));
  webSocket.on('close', () => socket.destroy());
}

function serveElectrum(webSocket, chain) {
  const handler = createElectrumHandler(chain, (message) =>
    webSocket.send(`${JSON.stringify(message)}\n`),
  );
  webSocket.on('message', (bytes) => handler.handleData(bytes.toString()));
  webSocket.on('close', handler.close);
}

/**
 * The WebSocket routes of the regtest server: `/relay?host=&port=`, which connects to the server's
 * own Lightning peer and to nothing else, and `/electrum`.
 */
export function createWebSocketRoutes({ chain, peerAddress, isOffline }) {
  const server = new WebSocketServer({ noServer: true });

  function findRoute({ pathname, searchParams }) {
    if (pathname === '/electrum') return (webSocket) => serveElectrum(webSocket, chain);
    const isOwnPeer =
      searchParams.get('host') === peerAddress.host &&
      searchParams.get('port') === String(peerAddress.port);
    if (pathname === '/relay' && isOwnPeer)
      return (webSocket) => relayToPeer(webSocket, peerAddress);
    return null;
  }

  function handleUpgrade(request, socket, head) {
    socket.on('error', () => socket.destroy());
    const handleConnection = findRoute(new URL(request.url, 'ws://regtest'));
    if (!handleConnection || isOffline()) return socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    server.handleUpgrade(request, socket, head, (webSocket) => {
      webSocket.on('error', () => webSocket.terminate());
      handleConnection(webSocket);
    });
  }

  function dropConnections() {
    for (const webSocket of server.clients) webSocket.terminate();
  }

  return { handleUpgrade, dropConnections };
}
