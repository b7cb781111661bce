import { randomBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { WalletError } from '../errors.js';
import { isMnemonicWord } from './wordlist.js';

export const MNEMONIC_WORD_COUNT = 12;
export const MAX_MNEMONIC_TEXT_LENGTH = 2000;

const ENTROPY_BYTE_COUNT = 16;
// Soft hyphens, joiners and direction marks, which notes apps and chat apps insert.
const INVISIBLE_CHARACTERS = /[\u00ad\u200c-\u200f\u202a-\u202e\u2060-\u2069]/g;
const SEPARATORS = /[\s\u200b,;.:|/\\()[\]{}"'`#*=_\-\u2010-\u2015\u2018-\u201f\u2022«»·、。]+/;
const NUMBERED_TOKEN = /^(\d*)(.*)$/;

/** A new mnemonic from 128 bits of the system's random number generator. */
export function generateMnemonic() {
  const entropy = randomBytes(ENTROPY_BYTE_COUNT);
  const mnemonic = entropyToMnemonic(entropy, wordlist);
  entropy.fill(0);
  return mnemonic;
}

/**
 * Returns the 12 words of `text` in lower case, joined by single spaces.
 * Errors name positions and counts, never a word.
 */
export function parseMnemonic(text) {
  return joinMnemonicWords(splitMnemonicText(text));
}

/** Checks lower-case `words` against the list, the count and the checksum, and joins them. */
export function joinMnemonicWords(words) {
  if (words.length !== MNEMONIC_WORD_COUNT) throw createWordCountError(words.length);
  const wordIndex = words.findIndex((word) => !isMnemonicWord(word));
  if (wordIndex !== -1) throw createUnknownWordError(wordIndex);
  const mnemonic = words.join(' ');
  if (!validateMnemonic(mnemonic, wordlist)) {
    throw new WalletError('MNEMONIC_CHECKSUM_INVALID', 'BIP39 checksum does not match');
  }
  return mnemonic;
}

export function createWordCountError(wordCount) {
  const message = `wordCount ${wordCount} is not ${MNEMONIC_WORD_COUNT}`;
  return new WalletError('MNEMONIC_WORD_COUNT_INVALID', message, { wordCount });
}

export function createUnknownWordError(wordIndex) {
  const message = `wordIndex ${wordIndex} is not in the BIP39 list`;
  return new WalletError('MNEMONIC_WORD_UNKNOWN', message, { wordIndex });
}

/** The words of `text` in lower case, without numbering or punctuation. Nothing is validated. */
export function splitMnemonicText(text) {
  if (typeof text !== 'string' || text.length > MAX_MNEMONIC_TEXT_LENGTH) {
    throw new WalletError(
      'MNEMONIC_TEXT_INVALID',
      `text is not a string of at most ${MAX_MNEMONIC_TEXT_LENGTH} characters`,
    );
  }
  const tokens = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .split(SEPARATORS);

  const entries = [];
  let position = null;
  for (const token of tokens) {
    const [, digits, word] = NUMBERED_TOKEN.exec(token);
    if (digits !== '') position = Number(digits);
    if (word === '') continue;
    entries.push({ position, word });
    position = null;
  }
  return sortByPosition(entries).map(({ word }) => word);
}

/** A card with two columns is copied row by row (1, 7, 2, 8…), so full numbering sets the order. */
function sortByPosition(entries) {
  const sortedEntries = [...entries].sort((left, right) => left.position - right.position);
  const isFullyNumbered = sortedEntries.every(({ position }, index) => position === index + 1);
  return isFullyNumbered ? sortedEntries : entries;
}
