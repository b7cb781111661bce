import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { encodeFaucetSpend } from '../../dev/regtest/faucet.js';
import { waitUntil } from '../../dev/wait-until.js';
import { startConsensusDaemon } from './support/consensus-daemon.js';
import { startElectrumDaemon } from './support/electrum-daemon.js';

const SCRIPT = `0014${'11'.repeat(20)}`;
const ADDRESS = 'bcrt1qzyg3zyg3zyg3zyg3zyg3zyg3zyg3zyg3lgth6c';

// The other interop tests rely on the regtest chain, so both daemons check it here first.
describe('the regtest chain', () => {
  let consensus, electrum, chain;

  before(async () => {
    consensus = await startConsensusDaemon();
    chain = consensus.chain;
    electrum = await startElectrumDaemon({ chain });
  });
  after(() => Promise.all([electrum?.stop(), consensus?.stop()]));

  test('has fundings, replacements and reorganizations that the consensus daemon follows', async () => {
    const txid = chain.replaceFunding(chain.fundScript(SCRIPT, 50_000));
    chain.mineBlocks(2);
    chain.reorganize(2, { isReconfirmed: true });

    await consensus.assertChainAccepted();
    assert.equal(await consensus.call('getblockcount'), chain.getTip().height);
    assert.equal((await consensus.call('gettxout', [txid, 0])).confirmations, 1);
  });

  test('draws the dust limit where the consensus daemon does', async () => {
    const txid = chain.fundScript(SCRIPT, 50_000);
    const coins = [{ txid, vout: 1, ...chain.getOutput({ txid, vout: 1 }) }];
    const encodePayment = (valueSat) =>
      encodeFaucetSpend({ coins, outputs: [{ script: SCRIPT, valueSat }], feeRateSatVb: 1 });

    assert.equal((await consensus.testTransaction(encodePayment(293))).rejectReason, 'dust');
    assert.throws(() => chain.submitTransaction(encodePayment(293)), /dust/);
    assert.equal((await consensus.testTransaction(encodePayment(294))).isAccepted, true);
    assert.ok(chain.submitTransaction(encodePayment(294)));
  });

  test('has headers and merkle proofs that Electrum verifies', async () => {
    const txid = await electrum.fundWallet(700_000);

    const status = await waitUntil(async () => {
      const result = await electrum.call('get_tx_status', { txid });
      return result.confirmations > 0 && result;
    });
    assert.equal(status.confirmations, 1);
  });

  test('accepts a transaction that Electrum signs and broadcasts', async () => {
    await electrum.fundWallet(700_000);
    const balanceBeforeSat = chain.getAddressBalance(ADDRESS);

    const tx = await electrum.call('payto', { destination: ADDRESS, amount: '0.001', feerate: 2 });
    await electrum.call('broadcast', { tx });

    assert.equal(chain.getAddressBalance(ADDRESS), balanceBeforeSat + 100_000);
    await consensus.assertChainAccepted();
  });
});
