import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '../../core/errors.js';
import {
  applyFieldText,
  EMPTY_WORDS,
  findAppendIndex,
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
  const [hasPastedWords, setHasPastedWords] = useState(false);
  const inputsRef = useRef([]);

  // Typing ends with the keyboard and not with a blur, which a press on a suggestion can cause.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setFocusedIndex(null));
    return () => subscription.remove();
  }, []);

  function stopTyping() {
    Keyboard.dismiss();
    setFocusedIndex(null);
  }

  /** `index` is null for an input outside the twelve fields. */
  function handleFocus(index) {
    setFocusedIndex(index);
    setInputError(null);
  }

  function focusField(index) {
    if (index === words.length) {
      stopTyping();
      return;
    }
    setFocusedIndex(index);
    inputsRef.current[index]?.focus();
  }

  /** Returns the result of `applyFieldText`, or null when the text was refused. */
  function enterText(index, text) {
    onEdit();
    try {
      const result = applyFieldText(words, index, text);
      setWords(result.words);
      setInputError(null);
      if (result.wordCount > 1) setHasPastedWords(true);
      return result;
    } catch (error) {
      setInputError(error);
      return null;
    }
  }

  function changeField(index, text) {
    const result = enterText(index, text);
    if (result === null) stopTyping();
    else focusField(result.nextIndex);
  }

  /** A whole mnemonic replaces the words in the fields; fewer words follow them. */
  function pasteText(text) {
    enterText(findAppendIndex(words), text);
    stopTyping();
  }

  function selectWord(index, word) {
    const nextEmptyIndex = enterText(index, word).words.indexOf('');
    focusField(nextEmptyIndex === -1 ? words.length : nextEmptyIndex);
  }

  const error = inputError ?? findFieldError(words, focusedIndex);
  const unknownIndex = hasErrorCode(error, 'MNEMONIC_WORD_UNKNOWN')
    ? error.details.wordIndex
    : null;
  const unknownIndices = findUnknownIndices(words, focusedIndex);
  const unknownWord = unknownIndex === null ? '' : words[unknownIndex];
  const nearMatches = useMemo(
    () => findNearMatches(unknownWord, MAX_NEAR_MATCH_COUNT),
    [unknownWord],
  );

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
      onFocus: () => handleFocus(index),
      onSubmitEditing: () => focusField(index + 1),
    };
  }

  return {
    words,
    error,
    hasPastedWords,
    leaveFields: () => handleFocus(null),
    getFieldProps,
    pasteText,
    /** Props of WordSuggestions for the word being typed. */
    completions: {
      words: focusedIndex === null ? [] : findSuggestions(words[focusedIndex]),
      onSelect: (word) => selectWord(focusedIndex, word),
    },
    /** Props of WordSuggestions for the first word that is not on the list. */
    nearMatches: {
      words: nearMatches,
      onSelect: (word) => selectWord(unknownIndex, word),
    },
  };
}

/** A word that is typed out and starts no other word needs no suggestion. */
function findSuggestions(text) {
  const completions = findCompletions(text, MAX_COMPLETION_COUNT);
  return completions.length === 1 && completions[0] === text ? [] : completions;
}
