import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { createChainConnection } from '../../src/core/chain/chain-connection.js';
import { deriveEngineKeys } from '../../src/core/lightning/keys.js';
import { createSettings } from '../../src/core/settings.js';
import { createMemoryDatabase } from '../fakes/database.js';
import { createInProcessChainClient } from '../regtest/in-process-client.js';
import { waitUntil } from '../wait-until.js';
import { createNodeLightningNode } from './node-lightning.js';

/**
 * The real node with what surrounds it in the app: storage, a chain connection and Savings, whose
 * coins come from the faucet. `name` selects the keys. `node` is replaced by each `start`.
 */
export function createTestWallet({
  chain,
  clock,
  name = 'wallet',
  createNode = createNodeLightningNode,
}) {
  const seed = sha256(utf8ToBytes(name));
  const client = createInProcessChainClient(chain);
  const chainConnection = createChainConnection({
    services: {
      network: 'regtest',
      clock,
      connectivity: { subscribe: () => () => {} },
      appState: { getState: () => 'active', subscribe: () => () => {} },
      createChainClient: () => client,
    },
    settings: createSettings({ defaultServerUrl: 'https://regtest.invalid' }),
  });

  const wallet = {
    node: null,
    events: [],
    client,
    chainConnection,
    keys: deriveEngineKeys(seed, 'regtest'),
    database: createMemoryDatabase(),
    routingDatabase: createMemoryDatabase(),
    savingsScript: `0014${bytesToHex(seed.subarray(0, 20))}`,
    getSavingsSat: () => chain.getScriptBalance(wallet.savingsScript),

    /** Stops the running node, if any, and starts a new one. `overrides` replace its options. */
    async start(overrides = {}) {
      await wallet.node?.stop();
      wallet.node = createNode({
        network: 'regtest',
        keys: wallet.keys,
        installationId: 'installation',
        database: wallet.database,
        routingDatabase: wallet.routingDatabase,
        chain: chainConnection,
        clock,
        getSavingsScript: async () => wallet.savingsScript,
        ...overrides,
      });
      wallet.node.onEvent((event) => event.type !== 'stateChanged' && wallet.events.push(event));
      await wallet.node.start();
    },
    async stop() {
      await wallet.node?.stop();
      chainConnection.stop();
    },
    createFundingTransaction({ outputScript, amountSat, reserveOutput }) {
      const outputs = [{ script: outputScript, amountSat }, reserveOutput].filter(Boolean);
      const txid = chain.fundOutputs(
        outputs.map((output) => ({ script: output.script, valueSat: output.amountSat })),
      );
      const { hex } = chain.getTransaction(txid);
      // Only the node may broadcast it.
      chain.dropTransaction(txid);
      return hex;
    },
    getChannel: (channelId) => wallet.node.listChannels().find(({ id }) => id === channelId),
    waitForChannel: (channelId, isDone) =>
      waitUntil(() => [wallet.getChannel(channelId)].find((channel) => channel && isDone(channel))),
    /** Resolves with the payment once it has succeeded or failed. */
    waitForOutcome: (paymentHash) =>
      waitUntil(async () => {
        const payment = await wallet.node.getPayment(paymentHash);
        return payment?.status !== 'pending' && payment;
      }),
    async pay(parameters) {
      return wallet.waitForOutcome((await wallet.node.pay(parameters)).paymentHash);
    },
    /** The wallet's total as the app counts it: Savings, plus the items that are not in Savings. */
    getTotalSat() {
      const isKnown = (txid) => chain.getTransaction(txid) !== null;
      const items = wallet.node
        .getBalances()
        .items.filter(({ savingsTxids }) => !savingsTxids.some(isKnown));
      return items.reduce((sum, { amountSat }) => sum + amountSat, wallet.getSavingsSat());
    },
  };
  chainConnection.start();
  return wallet;
}
