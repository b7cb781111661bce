import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '../../core/errors.js';
import {
  applyFieldText,
  EMPTY_WORDS,
  findFieldError,
  findUnknownIndices,
} from '../../core/seed/mnemonic-fields.js';
import { findCompletions, findNearMatches } from '../../core/seed/wordlist.js';

const MAX_COMPLETION_COUNT = 5;
const MAX_NEAR_MATCH_COUNT = 3;

/** The state of the twelve word fields: text, focus, the error and the words to suggest. */
export function useWordFields({ onEdit }) {
  const [words, setWords] = useState(EMPTY_WORDS);
  const [focusedIndex, setFocusedIndex] = useState(null);
  const [inputError, setInputError] = useState(null);
  const inputsRef = useRef([]);

  function focusField(index) {
    if (index < words.length) inputsRef.current[index]?.focus();
    else Keyboard.dismiss();
  }

  /** Returns the result of `applyFieldText`, or null when the text was refused. */
  function enterText(baseWords, index, text) {
    onEdit();
    try {
      const result = applyFieldText(baseWords, index, text);
      setWords(result.words);
      setInputError(null);
      return result;
    } catch (error) {
      setInputError(error);
      return null;
    }
  }

  function changeField(index, text) {
    const result = enterText(words, index, text);
    if (result === null) Keyboard.dismiss();
    else if (result.nextIndex !== index) focusField(result.nextIndex);
  }

  function selectWord(index, word) {
    const nextEmptyIndex = enterText(words, index, word).words.indexOf('');
    focusField(nextEmptyIndex === -1 ? words.length : nextEmptyIndex);
  }

  const error = inputError ?? findFieldError(words, focusedIndex);
  const unknownIndex = hasErrorCode(error, 'MNEMONIC_WORD_UNKNOWN')
    ? error.details.wordIndex
    : null;
  const unknownIndices = findUnknownIndices(words, focusedIndex);

  function getFieldProps(index) {
    return {
      ref: (input) => {
        inputsRef.current[index] = input;
      },
      index,
      value: words[index],
      isFocused: index === focusedIndex,
      isInvalid: unknownIndices.includes(index),
      returnKeyType: index === words.length - 1 ? 'done' : 'next',
      onChangeText: (text) => changeField(index, text),
      onFocus: () => setFocusedIndex(index),
      onBlur: () => setFocusedIndex((current) => (current === index ? null : current)),
      onSubmitEditing: () => focusField(index + 1),
    };
  }

  return {
    words,
    error,
    isTyping: focusedIndex !== null,
    getFieldProps,
    pasteText: (text) => enterText(EMPTY_WORDS, 0, text),
    /** Props of WordSuggestions for the word being typed. */
    completions: {
      words: focusedIndex === null ? [] : findSuggestions(words[focusedIndex]),
      onSelect: (word) => selectWord(focusedIndex, word),
    },
    /** Props of WordSuggestions for the first word that is not on the list. */
    nearMatches: {
      words:
        unknownIndex === null ? [] : findNearMatches(words[unknownIndex], MAX_NEAR_MATCH_COUNT),
      onSelect: (word) => selectWord(unknownIndex, word),
    },
  };
}

function findSuggestions(text) {
  const completions = findCompletions(text, MAX_COMPLETION_COUNT);
  return completions.length > 0 ? completions : findNearMatches(text, MAX_NEAR_MATCH_COUNT);
}
