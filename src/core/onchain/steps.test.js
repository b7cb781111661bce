import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { runToCompletion, sortInSteps } from './steps.js';

test('sortInSteps agrees with the stable built-in sort', () => {
  const compare = (first, second) => first.key - second.key;
  const keys = fc.array(fc.nat({ max: 50 }), { maxLength: 1500, size: 'max' });
  const property = fc.property(keys, (values) => {
    const items = values.map((key, index) => ({ key, index }));
    assert.deepEqual(runToCompletion(sortInSteps(items, compare)), items.toSorted(compare));
  });
  fc.assert(property, { seed: 6, numRuns: 30 });
});
