import { wordlist } from '@scure/bip39/wordlists/english.js';

const WORD_SET = new Set(wordlist);
const MAX_EDIT_DISTANCE = 2;
const MAX_WORD_LENGTH = 8;
/** BIP39 words differ in their first four letters, which is all that a steel backup holds. */
const UNIQUE_PREFIX_LENGTH = 4;

/** Whether `word` is on the BIP39 English list. */
export function isMnemonicWord(word) {
  return WORD_SET.has(word);
}

/** The first `limit` words that start with `prefix`, in alphabetical order. */
export function findCompletions(prefix, limit) {
  if (prefix === '') return [];
  return wordlist.filter((word) => word.startsWith(prefix)).slice(0, limit);
}

/** The words that `text` is most likely a misspelling of, best first. */
export function findNearMatches(text, limit) {
  if (text === '' || text.length > MAX_WORD_LENGTH + MAX_EDIT_DISTANCE) return [];
  const candidates = wordlist
    .filter((word) => Math.abs(word.length - text.length) <= MAX_EDIT_DISTANCE)
    .filter((word) => word[0] === text[0] || word.at(-1) === text.at(-1) || word[1] === text[1])
    .map((word) => ({ word, distance: getEditDistance(text, word) }));
  const minDistance = Math.min(MAX_EDIT_DISTANCE, ...candidates.map(({ distance }) => distance));
  const closestWords = candidates
    .filter(({ distance }) => distance === minDistance)
    .map(({ word }) => word);
  const prefixMatches =
    text.length < UNIQUE_PREFIX_LENGTH
      ? []
      : findCompletions(text.slice(0, UNIQUE_PREFIX_LENGTH), 1);
  return [...new Set([...prefixMatches, ...closestWords])].slice(0, limit);
}

/** Optimal string alignment distance: a swap of two adjacent letters counts as one edit. */
function getEditDistance(source, target) {
  const rows = [Array.from({ length: target.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= source.length; row += 1) {
    rows.push([row]);
    for (let column = 1; column <= target.length; column += 1) {
      const substitutionCost = source[row - 1] === target[column - 1] ? 0 : 1;
      const isTransposition =
        row > 1 &&
        column > 1 &&
        source[row - 1] === target[column - 2] &&
        source[row - 2] === target[column - 1];
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + substitutionCost,
        isTransposition ? rows[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return rows[source.length][target.length];
}
