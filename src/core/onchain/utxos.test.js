import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EMPTY_LABEL } from '../labels.js';
import { buildUtxos } from './utxos.js';

const COINBASE_COIN = { outpoint: 'a:0', valueSat: 5000, height: 1, isCoinbase: true, owner: {} };

function getSpendableSat(tipHeight) {
  const labels = { getLabel: () => EMPTY_LABEL };
  return buildUtxos({ coins: [COINBASE_COIN], tipHeight, labels, previousUtxos: [] }).spendableSat;
}

test('a mining reward is spendable from its 100th confirmation', () => {
  assert.deepEqual([99, 100].map(getSpendableSat), [0, 5000]);
});
