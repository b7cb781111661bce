import net from 'node:net';

import { listen } from './listen.js';

/** A loopback port that is free now, for a program that cannot pick and report its own. */
export async function findFreePort() {
  const { port, stop } = await listen(net.createServer());
  await stop();
  return port;
}
