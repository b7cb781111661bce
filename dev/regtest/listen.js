import { once } from 'node:events';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts a net, tls or http server. `stop` also ends the connections that are still open. */
export async function listen(server, { host = LOOPBACK_HOST, port = 0 } = {}) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  server.listen(port, host);
  await once(server, 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  async function stop() {
    server.close();
    dropConnections();
    await once(server, 'close');
  }

  return { host, port: server.address().port, dropConnections, stop };
}
