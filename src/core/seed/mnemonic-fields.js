// The rules of a form with one field per word.
import { WalletError } from '../errors.js';
import { joinMnemonicWords, MNEMONIC_WORD_COUNT, splitMnemonicText } from './mnemonic.js';
import { findCompletions, isMnemonicWord } from './wordlist.js';

export const EMPTY_WORDS = Object.freeze(Array(MNEMONIC_WORD_COUNT).fill(''));

/**
 * Puts `text`, typed or pasted into field `index`, into `words`. Twelve words fill the whole form
 * from any field. Returns `{ words, nextIndex }`, where `nextIndex` is the field to focus and is
 * `words.length` after the last. Words that do not fit are refused, never dropped.
 */
export function applyFieldText(words, index, text) {
  const enteredWords = splitMnemonicText(text);
  if (enteredWords.length === 0)
    return { words: replaceWords(words, index, ['']), nextIndex: index };

  const startIndex = enteredWords.length >= MNEMONIC_WORD_COUNT ? 0 : index;
  const endIndex = startIndex + enteredWords.length;
  if (endIndex > MNEMONIC_WORD_COUNT) {
    throw new WalletError(
      'MNEMONIC_WORD_COUNT_INVALID',
      `wordCount ${endIndex} is not ${MNEMONIC_WORD_COUNT}`,
      { wordCount: endIndex },
    );
  }
  const isWordFinished = enteredWords.length > 1 || /\s$/.test(text);
  return {
    words: replaceWords(words, startIndex, enteredWords),
    nextIndex: isWordFinished ? endIndex : index,
  };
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
  if (wordIndex !== undefined) {
    return new WalletError('MNEMONIC_WORD_UNKNOWN', `wordIndex ${wordIndex} is not in BIP39`, {
      wordIndex,
    });
  }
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
