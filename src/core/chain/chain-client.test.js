import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';

import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { waitUntil } from '../../../dev/wait-until.js';
import {
  createSpendableCoin,
  encodePayment,
  PAYEE_SCRIPT,
  UNUSED_SCRIPT,
} from '../../../test/support/chain-transactions.js';
import {
  startFaultyElectrumServer,
  startFaultyEsploraServer,
} from '../../../test/support/faulty-chain-servers.js';
import { getNetworkParameters } from '../networks.js';
import { computeMerkleRoot, parseBlockHeader } from './block-header.js';
import { getTransactionId } from './transaction-bytes.js';

const UNKNOWN_TXID = 'ab'.repeat(32);
const SERVER_STARTERS = {
  'Esplora (mempool)': (chain) => startFaultyEsploraServer(chain, { dialect: 'mempool' }),
  'Esplora (Blockstream)': (chain) => startFaultyEsploraServer(chain, { dialect: 'blockstream' }),
  Electrum: startFaultyElectrumServer,
};

for (const [serverName, startServer] of Object.entries(SERVER_STARTERS)) {
  describe(`the ChainClient contract on ${serverName}`, () => {
    let chain, server, client;

    beforeEach(async () => {
      chain = createRegtestChain();
      server = await startServer(chain);
      client = server.createClient();
    });
    afterEach(() => {
      client.close();
      return server.stop();
    });

    const getStatus = async (script) => (await client.getScriptStatuses([script]))[0];

    async function assertStatusChanges(changeChain) {
      const statusBefore = await getStatus(PAYEE_SCRIPT);
      changeChain();
      await waitUntil(async () => (await getStatus(PAYEE_SCRIPT)) !== statusBefore);
    }

    test('follows the tip', async () => {
      assert.deepEqual(await client.getTip(), chain.getTip());
      chain.mineBlocks(2);
      assert.deepEqual(await client.getTip(), chain.getTip());
    });

    test('reads the genesis hash and headers', async () => {
      assert.equal(await client.getBlockHash(0), getNetworkParameters('regtest').genesisHash);
      assert.equal(await client.getBlockHeader(50), chain.getBlock(50).header);
    });

    test('reports a height above the tip as not found', async () => {
      await assert.rejects(client.getBlockHeader(9999), { code: 'BLOCK_NOT_FOUND' });
    });

    test('returns statuses in the order of the scripts, null for unused ones', async () => {
      const scripts = Array.from(
        { length: 45 },
        (_, index) => `0014${String(index).padStart(40, '0')}`,
      );
      chain.fundScript(scripts[31], 5000);

      const statuses = await client.getScriptStatuses(scripts);

      assert.deepEqual(
        statuses.map((status) => status !== null),
        scripts.map((_, index) => index === 31),
      );
    });

    test('changes the status on a payment, and again on its confirmation', async () => {
      await assertStatusChanges(() => chain.fundScript(PAYEE_SCRIPT, 5000));
      await assertStatusChanges(() => chain.mineBlocks(1));
    });

    test('changes the status when a payment is replaced by one of the same amount', async () => {
      const txid = chain.fundScript(PAYEE_SCRIPT, 5000);
      await assertStatusChanges(() => chain.replaceFunding(txid));
    });

    test('lists history oldest first, with block times', async () => {
      const confirmedTxid = chain.fundScript(PAYEE_SCRIPT, 5000);
      chain.mineBlocks(1, { timeMs: 1_700_000_000_000 });
      const pendingTxid = chain.fundScript(PAYEE_SCRIPT, 6000);

      assert.deepEqual(await client.getScriptHistory(PAYEE_SCRIPT), [
        { txid: confirmedTxid, height: 102, blockTimeMs: 1_700_000_000_000 },
        { txid: pendingTxid, height: null, blockTimeMs: null },
      ]);
      assert.deepEqual(await client.getScriptHistory(UNUSED_SCRIPT), []);
    });

    test('returns all 600 transactions of one address, with their bytes', async () => {
      const txids = Array.from({ length: 600 }, (_, index) => {
        if (index % 15 === 0) chain.mineBlocks(1);
        return chain.fundScript(PAYEE_SCRIPT, 1000 + index);
      });
      await getStatus(PAYEE_SCRIPT);

      const history = await client.getScriptHistory(PAYEE_SCRIPT);

      assert.deepEqual(
        history.map(({ txid }) => txid),
        txids,
      );
      assert.deepEqual(
        await client.getTransactions(txids),
        txids.map((txid) => chain.getTransaction(txid).hex),
      );
    });

    test('reports an unknown transaction as not found', async () => {
      await assert.rejects(client.getTransactions([UNKNOWN_TXID]), {
        code: 'TRANSACTION_NOT_FOUND',
      });
      assert.equal(
        await client.getTransactionStatus({ txid: UNKNOWN_TXID, script: PAYEE_SCRIPT }),
        null,
      );
    });

    test('follows a transaction through a confirmation, a reorganization and a drop', async () => {
      const txid = chain.fundScript(PAYEE_SCRIPT, 5000);
      const getHeight = async () =>
        (await client.getTransactionStatus({ txid, script: PAYEE_SCRIPT }))?.height;

      chain.mineBlocks(1);
      assert.equal(await getHeight(), 102);
      chain.reorganize(1);
      assert.equal(await getHeight(), null);
      chain.dropTransaction(txid);
      assert.equal(await getHeight(), undefined);
    });

    test('returns a merkle proof that leads to the root in the header', async () => {
      const txids = [1, 2, 3, 4].map((count) => chain.fundScript(PAYEE_SCRIPT, count * 1000));
      chain.mineBlocks(1);

      const proof = await client.getMerkleProof({ txid: txids[3], height: 102 });

      const { merkleRoot } = parseBlockHeader(await client.getBlockHeader(102));
      assert.equal(computeMerkleRoot({ txid: txids[3], ...proof }), merkleRoot);
    });

    test('has no merkle proof for another height', async () => {
      const txid = chain.fundScript(PAYEE_SCRIPT, 5000);
      chain.mineBlocks(2);
      await assert.rejects(client.getMerkleProof({ txid, height: 103 }), {
        code: 'TRANSACTION_NOT_FOUND',
      });
    });

    test('finds the transaction that spends an output', async () => {
      const coin = createSpendableCoin(chain);
      assert.equal(await client.getOutputSpend(coin), null);
      const txid = chain.submitTransaction(encodePayment(coin));
      assert.deepEqual(await client.getOutputSpend(coin), { txid, height: null });
    });

    test('reads fee rates in sat/vB', async () => {
      chain.setFeeRates({ fastestSatVb: 20.5, halfHourSatVb: 7, hourSatVb: 3.3 });
      assert.deepEqual(await client.getFeeEstimate(), chain.getFeeRates());
    });

    test('treats the broadcast of a pending or confirmed transaction as a success', async () => {
      const hex = encodePayment(createSpendableCoin(chain));
      const txid = await client.broadcastTransaction(hex);

      assert.deepEqual(chain.getMempoolTxids(), [txid]);
      assert.equal(await client.broadcastTransaction(hex), txid);
      chain.mineBlocks(1);
      assert.equal(await client.broadcastTransaction(hex), txid);
    });

    test('treats "missing inputs" for a transaction that the server has as a success', async () => {
      const hex = encodePayment(createSpendableCoin(chain));
      const txid = chain.submitTransaction(hex);
      chain.mineBlocks(1);
      server.faults.rewriteResponse = (text) =>
        text.replace('Transaction already in block chain', 'bad-txns-inputs-missingorspent');

      assert.equal(await client.broadcastTransaction(hex), txid);
    });

    test('gives the reason of a refused broadcast', async () => {
      const coin = createSpendableCoin(chain);
      const getReason = (hex) =>
        client.broadcastTransaction(hex).catch(({ code, details }) => [code, details.reason]);

      assert.deepEqual(await getReason(encodePayment(coin, { feeRateSatVb: 0.5 })), [
        'BROADCAST_REJECTED',
        'feeTooLow',
      ]);
      chain.submitTransaction(encodePayment(coin));
      chain.mineBlocks(1);
      assert.deepEqual(await getReason(encodePayment(coin, { valueSat: 7000 })), [
        'BROADCAST_REJECTED',
        'inputsSpent',
      ]);
    });

    test('does not call a broadcast refused when the connection drops after it', async () => {
      const hex = encodePayment(createSpendableCoin(chain));
      await client.getTip();
      server.faults.dropsConnection = true;
      await assert.rejects(client.broadcastTransaction(hex), { code: 'SERVER_UNREACHABLE' });

      server.faults.dropsConnection = false;
      await client.broadcastTransaction(hex);
      assert.deepEqual(chain.getMempoolTxids(), [getTransactionId(hex)]);
    });

    test('reports a rate limit, and works again when it ends', async () => {
      server.faults.isBusy = true;
      await assert.rejects(client.getTip(), { code: 'SERVER_RATE_LIMITED' });
      server.faults.isBusy = false;
      assert.deepEqual(await client.getTip(), chain.getTip());
    });

    test('times out on a silent server', async (context) => {
      const quickClient = server.createClient({ timeoutMs: 50 });
      context.after(quickClient.close);
      server.faults.isSilent = true;
      await assert.rejects(quickClient.getTip(), { code: 'SERVER_TIMEOUT' });
    });

    test('refuses a response that is not the protocol', async () => {
      server.faults.rewriteResponse = () => '<html>Sign in to this Wi-Fi network</html>';
      await assert.rejects(client.getTip(), { code: 'SERVER_RESPONSE_INVALID' });
    });

    test('refuses a response above the size limit', async () => {
      server.faults.rewriteResponse = (text) => text.padEnd(16_000_001);
      await assert.rejects(client.getTip(), { code: 'SERVER_RESPONSE_INVALID' });
    });

    test('refuses a transaction whose amount the server changed', async () => {
      const txid = chain.fundScript(PAYEE_SCRIPT, 50_000);
      server.faults.rewriteResponse = (text) =>
        text
          .replace('"value":50000', '"value":40000')
          .replace('50c3000000000000', '409c000000000000');
      const readThroughHistory = async () => {
        await client.getScriptHistory(PAYEE_SCRIPT);
        return client.getTransactions([txid]);
      };

      await assert.rejects(readThroughHistory(), { code: 'SERVER_RESPONSE_INVALID' });
      await assert.rejects(client.getTransactions([txid]), { code: 'SERVER_RESPONSE_INVALID' });
    });

    test("ignores the server's claim about the amount of an input", async () => {
      const coin = createSpendableCoin(chain, 123_456);
      const txid = chain.submitTransaction(encodePayment(coin));
      server.faults.rewriteResponse = (text) => text.replace('"value":123456', '"value":20000');

      await client.getScriptHistory(PAYEE_SCRIPT);

      assert.deepEqual(await client.getTransactions([txid, coin.txid]), [
        chain.getTransaction(txid).hex,
        chain.getTransaction(coin.txid).hex,
      ]);
    });

    test('ends a pending request and accepts no more when closed', async () => {
      server.faults.isSilent = true;
      const pendingTip = client.getTip();
      client.close();
      await assert.rejects(pendingTip, { code: 'SERVER_UNREACHABLE' });
      await assert.rejects(client.getTip(), { code: 'SERVER_UNREACHABLE' });
    });
  });
}
