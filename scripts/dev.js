import { once } from 'node:events';

import { startDevEnvironment } from './dev-environment.js';

const host = process.env.REGTEST_HOST;
const regtestPort = Number(process.env.REGTEST_PORT ?? 3002);
const metroPort = Number(process.env.METRO_PORT ?? 8081);

const LISTEN_ERROR_MESSAGES = {
  EADDRINUSE: `Port ${regtestPort} is in use. Stop the other \`npm run dev\`, or set REGTEST_PORT.`,
  EADDRNOTAVAIL: `REGTEST_HOST ${host} is not an address of this computer.`,
};

function exitWithStartError(error) {
  console.error(LISTEN_ERROR_MESSAGES[error.code] ?? error);
  process.exit(1);
}

console.log('Starting the regtest network…');
const { webUrl, regtest, metroExit, stop } = await startDevEnvironment({
  host,
  regtestPort,
  metroPort,
  merchantsFile: process.env.MERCHANTS_FILE,
  isInteractive: true,
}).catch(exitWithStartError);

console.log(`
  Holdfast        ${webUrl}
  Regtest server  ${regtest.origin}

  The first page load builds the app and takes a minute. Press Ctrl+C to stop.
`);

const signalExits = ['SIGINT', 'SIGTERM'].map((signal) => once(process, signal).then(() => 0));
const exitCode = await Promise.race([metroExit, ...signalExits]);
await stop();
process.exit(exitCode ?? 0);
