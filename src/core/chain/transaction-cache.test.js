import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTransactionCache } from './transaction-cache.js';

test('evicts the least recently stored transactions above its total length', () => {
  const cache = createTransactionCache({ maxTotalLength: 8 });

  for (const txid of ['a', 'b', 'a', 'c']) cache.set(txid, '0000');

  assert.deepEqual(['a', 'b', 'c'].map(cache.get), ['0000', undefined, '0000']);
});
