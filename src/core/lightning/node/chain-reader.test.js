import assert from 'node:assert/strict';
import test from 'node:test';

import { createRegtestChain } from '../../../../dev/regtest/chain.js';
import { createInProcessChainClient } from '../../../../dev/regtest/in-process-client.js';
import { createChainReader } from './chain-reader.js';

const SCRIPT = `0014${'ab'.repeat(20)}`;

function createReader(chain, network = 'regtest') {
  return createChainReader({
    client: createInProcessChainClient(chain),
    network,
    tip: chain.getTip(),
  });
}

test('a header without work is refused on mainnet', async () => {
  await assert.rejects(createReader(createRegtestChain(), 'mainnet').readTip(), {
    code: 'SERVER_RESPONSE_INVALID',
  });
});

test('a transaction that confirms above the tip of the pass is left for the next pass', async () => {
  const chain = createRegtestChain();
  const watchList = {
    transactions: [{ txid: chain.fundScript(SCRIPT, 1000), script: SCRIPT }],
    outputs: [],
  };
  const earlierReader = createReader(chain);
  chain.mineBlocks(1);

  assert.equal((await earlierReader.findConfirmations(watchList)).length, 0);
  assert.equal((await createReader(chain).findConfirmations(watchList)).length, 1);
});

test('a reorganization during the pass is noticed', async () => {
  const chain = createRegtestChain();
  chain.mineBlocks(1);
  const reader = createReader(chain);

  chain.reorganize(1);

  await assert.rejects(reader.checkTip(), { code: 'CHAIN_NOT_SYNCED' });
});
