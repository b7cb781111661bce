import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import {
  applyFieldText,
  EMPTY_WORDS,
  findAppendIndex,
  findFieldError,
  parseFields,
} from './mnemonic-fields.js';

const WORDS = TEST_MNEMONIC.split(' ');

test('twelve words pasted into any field fill the form', () => {
  assert.deepEqual(applyFieldText(EMPTY_WORDS, 7, TEST_MNEMONIC), {
    words: WORDS,
    nextIndex: 12,
    wordCount: 12,
  });
});

test('a few words fill the fields from the one they were pasted into', () => {
  assert.deepEqual(applyFieldText(EMPTY_WORDS, 6, 'worth useful'), {
    words: EMPTY_WORDS.with(6, 'worth').with(7, 'useful'),
    nextIndex: 8,
    wordCount: 2,
  });
});

test('pasted words follow the last word that is filled in', () => {
  const forms = [EMPTY_WORDS, EMPTY_WORDS.with(4, 'wave'), WORDS];
  assert.deepEqual(forms.map(findAppendIndex), [0, 5, 12]);
});

test('typing stays in its field', () => {
  assert.deepEqual(applyFieldText(EMPTY_WORDS, 0, 'Leg'), {
    words: EMPTY_WORDS.with(0, 'leg'),
    nextIndex: 0,
    wordCount: 1,
  });
});

test('a space after a word moves to the next field', () => {
  assert.equal(applyFieldText(EMPTY_WORDS, 0, 'legal ').nextIndex, 1);
});

test('deleting the text empties the field', () => {
  assert.deepEqual(applyFieldText(WORDS, 3, '').words, WORDS.with(3, ''));
});

test('24 pasted words are refused with their count', () => {
  assert.throws(() => applyFieldText(EMPTY_WORDS, 5, `${TEST_MNEMONIC} ${TEST_MNEMONIC}`), {
    details: { wordCount: 24 },
  });
});

test('words that run past the last field are refused', () => {
  assert.throws(() => applyFieldText(WORDS, 11, 'yellow zoo'), { details: { wordCount: 13 } });
});

test('the start of a word is no error while it is being typed', () => {
  assert.equal(findFieldError(EMPTY_WORDS.with(2, 'tha'), 2), null);
});

test('the start of a word is an error once its field is left', () => {
  assert.deepEqual(findFieldError(EMPTY_WORDS.with(2, 'tha'), 3).details, { wordIndex: 2 });
});

test('a wrong checksum is reported once all twelve words are in', () => {
  assert.equal(findFieldError(WORDS.with(11, 'year'), null).code, 'MNEMONIC_CHECKSUM_INVALID');
});

test('the checksum waits while the focused word could still become a longer one', () => {
  assert.equal(findFieldError(WORDS.with(11, 'act'), 11), null);
});

test('an empty field counts as a missing word', () => {
  assert.throws(() => parseFields(WORDS.with(4, '')), { details: { wordCount: 11 } });
});
