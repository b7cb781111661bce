import { randomBytes } from '@noble/hashes/utils.js';

import { MNEMONIC_WORD_COUNT, splitMnemonicText } from './mnemonic.js';

const QUIZ_WORD_COUNT = 3;

/** Three different word indices, picked at random, in ascending order. */
export function pickQuizIndices() {
  const indices = new Set();
  while (indices.size < QUIZ_WORD_COUNT) {
    // Four bits, with the values past the last word rejected, give every word the same chance.
    const index = randomBytes(1)[0] & 0x0f;
    if (index < MNEMONIC_WORD_COUNT) indices.add(index);
  }
  return [...indices].sort((left, right) => left - right);
}

/** Whether `answer` is word `index` of `mnemonic`. It is read as Restore reads it. */
export function isQuizAnswerCorrect(mnemonic, index, answer) {
  return splitMnemonicText(answer).join(' ') === mnemonic.split(' ')[index];
}
