// The loops here run over every merchant on each keystroke. They are indexed loops without
// callbacks because Hermes is an interpreter, where a call or an iterator costs more than the work.
import { createYielder } from '../scheduling.js';
import { getCategory } from './categories.js';
import { getUnitVector, projectCoordinate } from './geography.js';
import { checkMerchantFile, decodeMerchantChunk } from './merchant-file.js';
import { normalizeSearchText } from '../search-text.js';

export const MAX_QUERY_LENGTH = 80;
// Shorter words occur inside nearly every name.
const MIN_SUBSTRING_LENGTH = 3;
// Scripts from here on (Thai, Chinese, Japanese and others) may be written without spaces.
const UNSPACED_SCRIPT = /^[\u0e00-\uffff]/;

/** Decodes a merchant file in time slices. An entry is a merchant with its derived values. */
export async function loadMerchantIndex(file) {
  checkMerchantFile(file);
  const yieldIfDue = createYielder();
  const categoryTexts = new Map();
  const entries = [];
  for (const chunk of file.chunks) {
    for (const merchant of decodeMerchantChunk(chunk)) {
      const category = getCategory(merchant.category);
      if (!categoryTexts.has(category)) {
        categoryTexts.set(category, normalizeSearchText(`${category.label} ${category.synonyms}`));
      }
      entries.push(createEntry(merchant, categoryTexts.get(category)));
    }
    await yieldIfDue();
  }
  return { entries, topCities: file.topCities };
}

function createEntry(merchant, categoryText) {
  const point = projectCoordinate(merchant);
  const vector = getUnitVector(merchant);
  return {
    merchant,
    text: ` ${merchant.searchText} ${categoryText}`,
    x: point.x,
    y: point.y,
    vectorX: vector.x,
    vectorY: vector.y,
    vectorZ: vector.z,
  };
}

/**
 * Returns the entries in which every word of `query` starts a word of the name, city or category.
 * When there are none, the words may match anywhere, so "coin" still finds "Bitcoin".
 */
export function searchEntries(entries, query) {
  const words = [...new Set(normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH)).split(' '))];
  if (words[0] === '') return entries;
  // The longest word is the most selective, so the later passes have little left to scan.
  words.sort((first, second) => second.length - first.length);
  const prefixes = words.map((word) => (UNSPACED_SCRIPT.test(word) ? word : ` ${word}`));
  const prefixMatches = prefixes.reduce(filterByText, entries);
  if (prefixMatches.length > 0 || words[0].length < MIN_SUBSTRING_LENGTH) return prefixMatches;
  return words.reduce(filterByText, entries);
}

function filterByText(entries, text) {
  const matches = [];
  for (let index = 0; index < entries.length; index += 1) {
    if (entries[index].text.indexOf(text) !== -1) matches.push(entries[index]);
  }
  return matches;
}

/** Returns the `limit` merchants nearest to `origin`, nearest first. */
export function findNearestMerchants(entries, origin, limit) {
  const { x, y, z } = getUnitVector(origin);
  const nearest = [];
  let minimumCloseness = -Infinity;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    const closeness = entry.vectorX * x + entry.vectorY * y + entry.vectorZ * z;
    if (closeness <= minimumCloseness) continue;
    let rank = nearest.length;
    while (rank > 0 && nearest[rank - 1].closeness < closeness) rank -= 1;
    nearest.splice(rank, 0, { closeness, merchant: entry.merchant });
    if (nearest.length > limit) nearest.pop();
    if (nearest.length === limit) minimumCloseness = nearest[limit - 1].closeness;
  }
  return nearest.map(({ merchant }) => merchant);
}

export function findMerchantById(entries, id) {
  return entries.find(({ merchant }) => merchant.id === id)?.merchant ?? null;
}
