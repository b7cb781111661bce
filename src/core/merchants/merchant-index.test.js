import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SAMPLE_MERCHANTS } from '../../../dev/fixtures/merchants.js';
import { getDistanceMeters } from './geography.js';
import { encodeMerchantFile } from './merchant-file.js';
import { findNearestMerchants, loadMerchantIndex, searchEntries } from './merchant-index.js';

const loadEntries = async (merchants) =>
  (await loadMerchantIndex(encodeMerchantFile(merchants))).entries;
const entries = await loadEntries(SAMPLE_MERCHANTS);
const searchNames = (query) => searchEntries(entries, query).map(({ merchant }) => merchant.name);

for (const [description, query, expectedName] of [
  ['a name in another case', 'WOBBLY wombat', 'Wobbly Wombat Espresso'],
  ['an accented name typed without accents', 'krIva vez', 'Hospoda Křivá Věž'],
  ['a plain name typed with accents', 'Twígà', 'Twiga Tall Tailors'],
  ['a name typed without its apostrophe', 'junipers', "Juniper's Crooked Records"],
  ['a city', 'nairobi', 'Twiga Tall Tailors'],
  ['a category label', 'pharmacy', 'Farmácia Ipê Dourado'],
  ['a category synonym and a city, in any order', 'zurich coffee', 'Kaffeehaus Nebelmeer'],
  ['the middle of a name written without spaces', 'らーめん', '稲妻らーめん研究所'],
  ['the middle of a word when no word starts with the query', 'specht', 'Bäckerei Grünspecht'],
]) {
  test(`finds ${description}`, () => assert.deepEqual(searchNames(query), [expectedName]));
}

test('a match at the start of a word hides matches inside words', () => {
  assert.deepEqual(searchNames('ola'), ['Hostal Ola Tranquila']);
});

test('two letters do not match inside words', () => {
  assert.deepEqual(searchNames('ck'), []);
});

test('folds letters that have no decomposition', async () => {
  const polishEntries = await loadEntries([
    { ...SAMPLE_MERCHANTS[0], name: 'Straße', city: 'Łódź' },
  ]);
  assert.equal(searchEntries(polishEntries, 'strasse lodz').length, 1);
});

test('a query without words matches everything', () => {
  assert.equal(searchEntries(entries, ' .* '), entries);
});

test('a word that no merchant has matches nothing', () => {
  assert.deepEqual(searchNames('lisboa submarine'), []);
});

test('the distance from Paris to New York is 5,837 km', () => {
  const meters = getDistanceMeters({ lat: 48.8566, lon: 2.3522 }, { lat: 40.7128, lon: -74.006 });
  assert.equal(Math.round(meters / 1000), 5837);
});

test('the nearest merchants are those of a full sort by distance', () => {
  const origins = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(origins, fc.integer({ min: 1, max: 40 }), (origin, limit) => {
      const expected = [...SAMPLE_MERCHANTS]
        .sort(
          (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
        )
        .slice(0, limit);
      const nearest = findNearestMerchants(entries, origin, limit);
      assert.deepEqual(
        nearest.map(({ id }) => id),
        expected.map(({ id }) => id),
      );
    }),
    { seed: 1 },
  );
});
