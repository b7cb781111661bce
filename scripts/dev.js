import { once } from 'node:events';

import { startDevEnvironment } from './dev-environment.js';

const { REGTEST_HOST, REGTEST_PORT = 3002, METRO_PORT = 8081, MERCHANTS_FILE } = process.env;

const LISTEN_ERROR_MESSAGES = {
  EADDRINUSE: `Port ${REGTEST_PORT} is in use. Stop the other \`npm run dev\`, or set REGTEST_PORT.`,
  EADDRNOTAVAIL: `REGTEST_HOST ${REGTEST_HOST} is not an address of this computer.`,
};

function exitWithStartError(error) {
  console.error(LISTEN_ERROR_MESSAGES[error.code] ?? error);
  process.exit(1);
}

console.log('Starting the regtest network…');
const { webUrl, regtest, metroExit, stop } = await startDevEnvironment({
  host: REGTEST_HOST,
  regtestPort: Number(REGTEST_PORT),
  metroPort: Number(METRO_PORT),
  merchantsFile: MERCHANTS_FILE,
  stdio: 'inherit',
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
