import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { startElectrumServer } from '../../../dev/regtest/electrum-server.js';
import { findFreePort } from '../../../dev/regtest/free-port.js';
import { LOOPBACK_HOST } from '../../../dev/regtest/listen.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { startDaemonProcess } from './daemon-process.js';

/**
 * Starts Debian's Electrum as a daemon whose only server is `chain`. It has one loaded wallet: a new
 * one with Lightning, or the one that `restoreText` (an extended key or addresses) describes.
 * `call(command, { named: parameters })` runs any command of its command line.
 */
export async function startElectrumDaemon({ chain, restoreText, config = {} }) {
  const server = await startElectrumServer({ chain });
  const lightningPort = await findFreePort();

  async function prepareArguments({ directory, rpc }) {
    const networkDirectory = join(directory, 'regtest');
    const settings = {
      auto_connect: false,
      check_updates: false,
      use_exchange_rate: false,
      rpchost: LOOPBACK_HOST,
      rpcport: rpc.port,
      rpcuser: rpc.user,
      rpcpassword: rpc.password,
      lightning_listen: `${LOOPBACK_HOST}:${lightningPort}`,
      lightning_forward_payments: true,
      use_gossip: true,
      use_recoverable_channels: false,
      ...config,
    };
    await mkdir(networkDirectory);
    await writeFile(join(networkDirectory, 'config'), JSON.stringify(settings));
    const serverArguments = ['--oneserver', '--server', `${server.host}:${server.port}:t`];
    return ['daemon', '--regtest', '--dir', directory, '--rpcsock', 'tcp', ...serverArguments];
  }

  const daemon = await startDaemonProcess({
    command: 'electrum',
    readyMethod: 'getinfo',
    prepareArguments,
  }).catch(async (error) => {
    await server.stop();
    throw error;
  });
  const call = (command, parameters = {}) => daemon.call(command, parameters);

  /** Resolves when the daemon has the tip of `chain` and no wallet request is outstanding. */
  function waitUntilSynced() {
    return waitUntil(async () => {
      const { blockchain_height: height } = await call('getinfo');
      return height === chain.getTip().height && call('is_synchronized');
    });
  }

  /** Pays the daemon's wallet from the faucet, and resolves once it sees the confirmed coin. */
  async function fundWallet(amountSat) {
    const txid = chain.fundAddress(await call('getunusedaddress'), amountSat);
    chain.mineBlocks(1);
    await waitUntil(async () =>
      (await call('listunspent')).some((coin) => coin.prevout_hash === txid && coin.height > 0),
    );
    await waitUntilSynced();
    return txid;
  }

  async function getLightningAddress() {
    const [nodeId] = (await call('nodeid')).split('@');
    return { nodeId, host: LOOPBACK_HOST, port: lightningPort };
  }

  async function stop() {
    await daemon.stop();
    await server.stop();
  }

  try {
    await (restoreText ? call('restore', { text: restoreText }) : call('create'));
    await call('load_wallet');
    await waitUntilSynced();
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    directory: daemon.directory,
    call,
    waitUntilSynced,
    fundWallet,
    getLightningAddress,
    stop,
  };
}
