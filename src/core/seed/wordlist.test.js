import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findCompletions, findNearMatches } from './wordlist.js';

test('completes a prefix in alphabetical order, up to the limit', () => {
  assert.deepEqual(findCompletions('act', 3), ['act', 'action', 'actor']);
});

test('offers no completion for an empty prefix', () => {
  assert.deepEqual(findCompletions('', 3), []);
});

const MISSPELLINGS = {
  'a wrong letter': ['sausege', 'sausage'],
  'a wrong first letter': ['dausage', 'sausage'],
  'a missing letter': ['wnner', 'winner'],
  'an extra letter': ['yelllow', 'yellow'],
  'swapped letters': ['lgeal', 'legal'],
  'the first four letters': ['saus', 'sausage'],
  'a British spelling': ['colour', 'color'],
};

for (const [name, [text, expectedWord]] of Object.entries(MISSPELLINGS)) {
  test(`finds the word from ${name}`, () => {
    assert.ok(findNearMatches(text, 3).includes(expectedWord));
  });
}

test('finds no near match for text that resembles no word', () => {
  assert.deepEqual(findNearMatches('qqqqqqq', 3), []);
});
