import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { prepareDevMerchantFile } from '../dev/merchants/prepare.js';
import { LOOPBACK_HOST } from '../dev/regtest/listen.js';
import { startRegtestServer } from '../dev/regtest/server.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, the Expo CLI contacts its own servers and announces itself on the network.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/**
 * Builds the engine page, then starts the regtest server and Metro for the dev entry. `host` is the
 * address that the app reaches both on. Unless `isInteractive`, Metro is silent and watches no
 * files. `metroExit` resolves with Metro's exit code.
 */
export async function startDevEnvironment(options) {
  const { host = LOOPBACK_HOST, metroPort, regtestPort, merchantsFile, isInteractive } = options;
  await promisify(execFile)(process.execPath, ['scripts/build-engine.js'], { cwd: ROOT_DIRECTORY });
  await prepareDevMerchantFile(merchantsFile);
  const regtest = await startRegtestServer({ host, port: regtestPort });

  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', hostFlag, '--port', String(metroPort)],
    {
      cwd: ROOT_DIRECTORY,
      stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        ...(isInteractive ? {} : { CI: '1' }),
        EXPO_PUBLIC_REGTEST_ORIGIN: regtest.origin,
      },
    },
  );
  const metroExit = once(metro, 'exit').then(([exitCode]) => exitCode);

  async function stop() {
    metro.kill('SIGTERM');
    await Promise.all([metroExit, regtest.stop()]);
  }

  return { webUrl: `http://localhost:${metroPort}`, regtest, metroExit, stop };
}
