import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createActivitySearch } from './activity-search.js';

const RENT = {
  id: 'tx:9f3a77c21e',
  txidOrHash: '9f3a77c21e',
  layer: 'onchain',
  direction: 'out',
  status: 'pending',
  amountSat: 420_000,
  address: '1DUQbqmQpgWmSTKU6Fx9TpJWv6qbv6yDUG',
};
const COFFEE = {
  id: 'payment:b0b1b2b3b4',
  txidOrHash: 'b0b1b2b3b4',
  layer: 'lightning',
  direction: 'in',
  status: 'confirmed',
  amountSat: 3100,
  description: 'Café au lait',
};
const searchActivities = createActivitySearch(
  [RENT, COFFEE],
  new Map([[RENT.id, { note: 'June rent', tags: ['Home'] }]]),
);

const CASES = [
  ['no criteria', {}, [RENT, COFFEE]],
  ['words in any order', { query: 'rent june' }, [RENT]],
  ['a word without its accent', { query: 'CAFE' }, [COFFEE]],
  ['a tag as a word', { query: 'home' }, [RENT]],
  ['an amount as displayed', { query: '−420,000' }, [RENT]],
  ['part of a txid', { query: '9f3a77' }, [RENT]],
  ['a pasted address', { query: ` ${RENT.address}\n` }, [RENT]],
  ['a term too short for an id', { query: 'b0' }, []],
  ['a direction', { filter: 'received' }, [COFFEE]],
  ['a status', { filter: 'pending' }, [RENT]],
  ['a tag and a layer together', { tag: 'Home', filter: 'lightning' }, []],
];

for (const [name, criteria, expected] of CASES) {
  test(`search by ${name}`, () => assert.deepEqual(searchActivities(criteria), expected));
}
