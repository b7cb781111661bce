import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFreePort } from '../../../dev/regtest/free-port.js';
import { LOOPBACK_HOST } from '../../../dev/regtest/listen.js';
import { waitUntil } from '../../../dev/wait-until.js';

const MAX_OUTPUT_LENGTH = 4000;

async function postRpc({ port, user, password }, method, params) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${user}:${password}`)}`, connection: 'close' },
    body: JSON.stringify({ jsonrpc: '2.0', id: 0, method, params }),
  });
  const { result, error } = await response.json();
  if (error) throw new Error(`${method} failed: ${error.message}`);
  return result;
}

/**
 * Runs `command` with a temporary data directory and a loopback JSON-RPC port, and resolves once
 * `readyMethod` answers. `prepareArguments({ directory, rpc })` may also write into the directory.
 */
export async function startDaemonProcess({ command, prepareArguments, readyMethod }) {
  const directory = await mkdtemp(join(tmpdir(), `holdfast-${command}-`));
  const rpc = { port: await findFreePort(), user: 'holdfast', password: randomUUID() };
  const child = spawn(command, await prepareArguments({ directory, rpc }));
  let output = '';
  let exitError = null;
  const appendOutput = (bytes) => (output = (output + bytes).slice(-MAX_OUTPUT_LENGTH));
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);
  const exit = once(child, 'close').then(
    ([exitCode]) => (exitError = new Error(`${command} exited with code ${exitCode}: ${output}`)),
    (error) => (exitError = new Error(`${command} is not installed: ${error.message}`)),
  );

  // The data directory is discarded, so nothing is gained by a graceful shutdown.
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  async function stop() {
    process.off('exit', killChild);
    killChild();
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  const call = (method, params = []) => postRpc(rpc, method, params);

  try {
    await waitUntil(() => {
      if (exitError) throw exitError;
      return call(readyMethod).then(
        () => true,
        () => false,
      );
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { directory, call, stop };
}
