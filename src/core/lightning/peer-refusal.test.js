import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { explainRefusal } from './peer-refusal.js';

const REFUSALS = [
  ['chan size of 0.0002 BTC is below min chan size of 0.0015 BTC', 'tooSmall', 150_000],
  ['chan size of 0.00150000 BTC is below min chan size of 0.00200000 BTC', 'tooSmall', 200_000],
  ['invalid funding_amount=20000 sat (min=400000 sat max=5000000 sat)', 'tooSmall', 400_000],
  ['channel capacity is 18000sat, which is below 100000000msat', 'tooSmall', 100_000],
  ['Funding satoshis (20000) is less than the user specified limit (50000)', 'tooSmall', 50_000],
  ['Minimum channel size is 1,000,000 sats', 'tooSmall', 1_000_000],
  ['channel too small', 'tooSmall', null],
  ['chan size of 0.01 BTC exceeds maximum chan size of 0.005 BTC', 'tooLarge', null],
  ['Number of pending channels exceed maximum', 'busy', null],
  ['CSV delay too large: 2016, max is 1008', 'terms', null],
  ['funding failed due to internal error', 'other', null],
];

for (const [message, reason, minimumSat] of REFUSALS) {
  test(`"${message}" is ${reason}`, () => {
    assert.deepEqual(explainRefusal(message), { reason, minimumSat });
  });
}

test('any text gives a minimum that is null or a whole number', () => {
  const fragment = fc.constantFrom(
    'below ',
    'min=',
    'min chan size of ',
    '9',
    '0.',
    ',',
    ' btc',
    'msat',
  );
  const text = fc.oneof(
    fc.string(),
    fc.array(fragment, { maxLength: 30 }).map((parts) => parts.join('')),
  );
  const property = fc.property(text, (message) => {
    const { minimumSat } = explainRefusal(message);
    return minimumSat === null || Number.isInteger(minimumSat);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
