import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TEST_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { isQuizAnswerCorrect, pickQuizIndices } from './quiz.js';

const quizzes = Array.from({ length: 500 }, pickQuizIndices);

test('a quiz has three different indices in ascending order', () => {
  assert.ok(quizzes.every((quiz) => quiz.length === 3 && quiz[0] < quiz[1] && quiz[1] < quiz[2]));
});

test('every word, and no other index, can be asked for', () => {
  assert.deepEqual(new Set(quizzes.flat()), new Set(Array(12).keys()));
});

test('an answer may differ in case and outer spaces', () => {
  assert.equal(isQuizAnswerCorrect(TEST_MNEMONIC, 1, ' Winner '), true);
});

test('an answer may end in the full stop that a double space types', () => {
  assert.equal(isQuizAnswerCorrect(TEST_MNEMONIC, 1, 'winner. '), true);
});

test('a word from another position is wrong', () => {
  assert.equal(isQuizAnswerCorrect(TEST_MNEMONIC, 1, 'legal'), false);
});
