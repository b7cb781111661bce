import { randomBytes } from 'node:crypto';

import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { encodeFaucetSpend, FAUCET_SCRIPT } from '../../../dev/regtest/faucet.js';
import { LOOPBACK_HOST } from '../../../dev/regtest/listen.js';
import { parseTransaction } from '../../../dev/regtest/transactions.js';
import { SAT_PER_BTC } from '../../../src/core/constants.js';
import { createSerialQueue } from '../../../src/core/scheduling.js';
import { startDaemonProcess } from './daemon-process.js';

const COINBASE_MATURITY = 100;
const COINBASE_COUNT = 5;
const FAUCET_COIN = { script: FAUCET_SCRIPT, valueSat: 2 * SAT_PER_BTC };
const FAUCET_COIN_COUNT = 100;
const MINER_DESCRIPTOR = `raw(${FAUCET_SCRIPT})`;
const NO_FEE_RATE_LIMIT = 0;

// No peers, and Bitcoin Core's relay policy in place of Litecoin's.
const POLICY_ARGUMENTS = [
  '-regtest',
  '-connect=0',
  '-listen=0',
  '-dnsseed=0',
  '-disablewallet',
  '-printtoconsole=0',
  '-acceptnonstdtxn=0',
  '-mempoolreplacement=1',
  '-vbparams=mweb:-2:0',
  '-dustrelayfee=0.00003',
  '-minrelaytxfee=0.00001',
  '-incrementalrelayfee=0.00001',
];

/** Splits mature coinbases of the daemon into the coins of the regtest faucet. Returns the hex. */
async function mineFaucetTransaction(call) {
  const hashes = await call('generatetodescriptor', [
    COINBASE_MATURITY + COINBASE_COUNT,
    MINER_DESCRIPTOR,
  ]);
  const coins = [];
  for (const hash of hashes.slice(0, COINBASE_COUNT)) {
    const block = await call('getblock', [hash, 2]);
    const { txid, outputs } = parseTransaction(block.tx[0].hex);
    coins.push({ txid, vout: 0, valueSat: outputs[0].valueSat });
  }
  const outputs = new Array(FAUCET_COIN_COUNT).fill(FAUCET_COIN);
  const hex = encodeFaucetSpend({ coins, outputs, feeRateSatVb: 2 });
  await call('generateblock', [MINER_DESCRIPTOR, [hex]]);
  return hex;
}

/**
 * Starts litecoind, a fork of Bitcoin Core 0.21, as an independent judge of scripts and relay
 * policy. `chain` is a regtest chain with the daemon's coins and height, and every transaction,
 * block and reorganization of it is repeated on the daemon.
 */
export async function startConsensusDaemon(chainOptions) {
  const { call, stop } = await startDaemonProcess({
    command: 'litecoind',
    readyMethod: 'getblockcount',
    prepareArguments: ({ directory, rpc }) => [
      ...POLICY_ARGUMENTS,
      `-datadir=${directory}`,
      `-rpcbind=${LOOPBACK_HOST}`,
      `-rpcallowip=${LOOPBACK_HOST}`,
      `-rpcport=${rpc.port}`,
      `-rpcuser=${rpc.user}`,
      `-rpcpassword=${rpc.password}`,
    ],
  });
  const chain = createRegtestChain({
    ...chainOptions,
    faucetTransactionHex: await mineFaucetTransaction(call),
    initialHeight: await call('getblockcount'),
  });
  const enqueueTask = createSerialQueue();
  const refusals = [];

  function mirrorTask(task) {
    enqueueTask(task).catch((error) => refusals.push(error));
  }

  function mirrorTransaction({ txid }) {
    const { hex } = chain.getTransaction(txid);
    mirrorTask(() => call('sendrawtransaction', [hex, NO_FEE_RATE_LIMIT]));
  }

  function mirrorBlock({ height }) {
    const hexes = chain
      .getBlock(height)
      .txids.slice(1)
      .map((txid) => chain.getTransaction(txid).hex);
    mirrorTask(() => call('generateblock', [MINER_DESCRIPTOR, hexes]));
  }

  // The last block of the new branch arrives as an ordinary block event.
  function mirrorReorganization({ depth }) {
    const forkHeight = chain.getTip().height - depth;
    mirrorTask(async () => {
      await call('invalidateblock', [await call('getblockhash', [forkHeight])]);
      for (let height = forkHeight; height < forkHeight + depth; height += 1) {
        // Another output script keeps the new block from being identical to the invalidated one.
        await call('generateblock', [`raw(6a04${randomBytes(4).toString('hex')})`, []]);
      }
    });
  }

  const unsubscribe = chain.subscribe((event) => {
    if (event.type === 'block') mirrorBlock(event);
    if (event.type === 'reorganization') mirrorReorganization(event);
    if (event.type === 'transaction' && chain.getTransaction(event.txid).height === null) {
      mirrorTransaction(event);
    }
  });

  /** Resolves when the daemon has accepted all that `chain` has, and otherwise throws its reason. */
  async function assertChainAccepted() {
    await enqueueTask(() => {});
    const [firstRefusal] = refusals.splice(0);
    if (firstRefusal) throw firstRefusal;
  }

  /** The daemon's verdict on a transaction that `chain` does not have yet. Nothing is submitted. */
  async function testTransaction(hex) {
    await assertChainAccepted();
    const [verdict] = await call('testmempoolaccept', [[hex], NO_FEE_RATE_LIMIT]);
    return {
      isAccepted: verdict.allowed,
      rejectReason: verdict['reject-reason'] ?? null,
      vsize: verdict.vsize ?? null,
    };
  }

  async function stopDaemon() {
    unsubscribe();
    await stop();
  }

  return { chain, call, assertChainAccepted, testTransaction, stop: stopDaemon };
}
