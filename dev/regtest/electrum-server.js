import net from 'node:net';
import tls from 'node:tls';

import { createElectrumHandler } from './electrum-handler.js';
import { listen } from './listen.js';

/**
 * Serves a regtest chain over the Electrum protocol: over TLS when given a `certificate`, and
 * otherwise over plain TCP. Connections are refused while `isOffline()` is true.
 */
export function startElectrumServer({ chain, certificate, host, port, isOffline = () => false }) {
  function handleConnection(socket) {
    socket.on('error', () => socket.destroy());
    if (isOffline()) return socket.destroy();
    const handler = createElectrumHandler(chain, (message) =>
      socket.write(`${JSON.stringify(message)}\n`),
    );
    socket.setNoDelay().setEncoding('utf8');
    socket.on('data', handler.handleData);
    socket.on('close', handler.close);
  }

  const server = certificate
    ? tls.createServer({ cert: certificate.cert, key: certificate.key }, handleConnection)
    : net.createServer(handleConnection);
  return listen(server, { host, port });
}
