// The rules of a form with one field per word.
import {
  createUnknownWordError,
  createWordCountError,
  joinMnemonicWords,
  MNEMONIC_WORD_COUNT,
  splitMnemonicText,
} from './mnemonic.js';
import { findCompletions, isMnemonicWord } from './wordlist.js';

export const EMPTY_WORDS = Object.freeze(Array(MNEMONIC_WORD_COUNT).fill(''));

/**
 * Puts `text`, typed or pasted into field `index`, into `words`. Twelve words fill the whole form
 * from any field; words that do not fit are refused, never dropped. Returns the new `words`, the
 * `wordCount` of `text`, and `nextIndex`: the field to focus, or `words.length` after the last.
 */
export function applyFieldText(words, index, text) {
  const enteredWords = splitMnemonicText(text);
  const wordCount = enteredWords.length;
  if (wordCount === 0) {
    return { words: replaceWords(words, index, ['']), nextIndex: index, wordCount };
  }

  const startIndex = wordCount >= MNEMONIC_WORD_COUNT ? 0 : index;
  const endIndex = startIndex + wordCount;
  if (endIndex > MNEMONIC_WORD_COUNT) throw createWordCountError(endIndex);
  const isWordFinished = wordCount > 1 || /\s$/.test(text);
  return {
    words: replaceWords(words, startIndex, enteredWords),
    nextIndex: isWordFinished ? endIndex : index,
    wordCount,
  };
}

/** The index after the last field that holds a word. */
export function findAppendIndex(words) {
  return Math.max(0, ...words.map((word, index) => (word === '' ? 0 : index + 1)));
}

/** The indices of the words that are not on the list. The one being typed may be incomplete. */
export function findUnknownIndices(words, focusedIndex) {
  return words.flatMap((word, index) => {
    const isIncomplete = index === focusedIndex && findCompletions(word, 1).length > 0;
    return word === '' || isIncomplete || isMnemonicWord(word) ? [] : [index];
  });
}

/** The error to show while the form is being filled in, or null. Empty fields are no error yet. */
export function findFieldError(words, focusedIndex) {
  const [wordIndex] = findUnknownIndices(words, focusedIndex);
  if (wordIndex !== undefined) return createUnknownWordError(wordIndex);
  // "act" is a word, but so is "action".
  const mayContinue = focusedIndex !== null && findCompletions(words[focusedIndex], 2).length > 1;
  if (mayContinue || !words.every(isMnemonicWord)) return null;
  try {
    joinMnemonicWords(words);
    return null;
  } catch (error) {
    return error;
  }
}

/** The mnemonic in the fields. Throws what `parseMnemonic` throws. */
export function parseFields(words) {
  return joinMnemonicWords(words.filter((word) => word !== ''));
}

function replaceWords(words, startIndex, newWords) {
  return words.map((word, index) => newWords[index - startIndex] ?? word);
}
