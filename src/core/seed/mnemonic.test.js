import assert from 'node:assert/strict';
import { test } from 'node:test';

import { entropyToMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import fc from 'fast-check';

import { TEST_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { generateMnemonic, MAX_MNEMONIC_TEXT_LENGTH, parseMnemonic } from './mnemonic.js';

const WORDS = TEST_MNEMONIC.split(' ');
const PROPERTY_OPTIONS = { seed: 39, numRuns: 300 };

const createMnemonicArbitrary = (byteCount) =>
  fc
    .uint8Array({ minLength: byteCount, maxLength: byteCount })
    .map((entropy) => entropyToMnemonic(entropy, wordlist));

const PASTED_FORMS = {
  'upper case': TEST_MNEMONIC.toUpperCase(),
  'one word to a line': WORDS.join('\r\n'),
  'numbers with no space': WORDS.map((word, index) => `${index + 1}.${word}`).join(' '),
  'numbers joined to the words': WORDS.map((word, index) => `${index + 1}${word}`).join(' '),
  'numbers in brackets': WORDS.map((word, index) => `(${index + 1}) ${word}`).join('\n'),
  'bullet points': WORDS.map((word) => `• ${word}`).join('\n'),
  'a JSON array': JSON.stringify(WORDS),
  'curly quotes': `“${TEST_MNEMONIC}”`,
  'direction marks': `\u200e${TEST_MNEMONIC}\u200f\ufeff`,
  'full-width letters': TEST_MNEMONIC.replace('legal', 'ｌｅｇａｌ'),
  'two columns copied row by row': WORDS.slice(0, 6)
    .map((word, row) => `${row + 1} ${word}\t${row + 7} ${WORDS[row + 6]}`)
    .join('\n'),
};

for (const [name, text] of Object.entries(PASTED_FORMS)) {
  test(`parses ${name}`, () => {
    assert.equal(parseMnemonic(text), TEST_MNEMONIC);
  });
}

test('keeps the written order when the numbering is not 1 to 12', () => {
  assert.equal(parseMnemonic(WORDS.map((word) => `1. ${word}`).join('\n')), TEST_MNEMONIC);
});

test('reports the index of a word that is not on the list', () => {
  assert.throws(() => parseMnemonic(TEST_MNEMONIC.replace('wave', 'wavve')), {
    code: 'MNEMONIC_WORD_UNKNOWN',
    details: { wordIndex: 4 },
  });
});

test('reports a wrong checksum', () => {
  assert.throws(() => parseMnemonic(TEST_MNEMONIC.replace('yellow', 'year')), {
    code: 'MNEMONIC_CHECKSUM_INVALID',
  });
});

test('refuses a valid mnemonic followed by a thirteenth word', () => {
  assert.throws(() => parseMnemonic(`${TEST_MNEMONIC} zoo`), {
    code: 'MNEMONIC_WORD_COUNT_INVALID',
    details: { wordCount: 13 },
  });
});

test('refuses oversized text', () => {
  assert.throws(() => parseMnemonic(TEST_MNEMONIC.padEnd(MAX_MNEMONIC_TEXT_LENGTH + 1)), {
    code: 'MNEMONIC_TEXT_INVALID',
  });
});

test('generates valid mnemonics that differ', () => {
  const mnemonics = Array.from({ length: 50 }, generateMnemonic);
  assert.deepEqual(mnemonics.map(parseMnemonic), mnemonics);
  assert.equal(new Set(mnemonics).size, mnemonics.length);
});

test('property: case, separators and numbering never change a mnemonic', () => {
  const separator = fc.constantFrom(' ', '  ', '\n', '\r\n', '\t', ', ', ';', '\u00a0', '\u3000');
  const styles = fc.array(fc.record({ separator, isUpperCase: fc.boolean() }), {
    minLength: 12,
    maxLength: 12,
  });
  const property = fc.property(
    createMnemonicArbitrary(16),
    styles,
    fc.boolean(),
    (mnemonic, wordStyles, isNumbered) => {
      const parts = mnemonic.split(' ').map((word, index) => {
        const style = wordStyles[index];
        const prefix = isNumbered ? `${index + 1}. ` : '';
        return prefix + (style.isUpperCase ? word.toUpperCase() : word) + style.separator;
      });
      assert.equal(parseMnemonic(parts.join('')), mnemonic);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: a longer BIP39 mnemonic is never truncated', () => {
  const longMnemonic = fc.constantFrom(20, 24, 28, 32).chain(createMnemonicArbitrary);
  const property = fc.property(longMnemonic, (mnemonic) => {
    assert.throws(() => parseMnemonic(mnemonic), { code: 'MNEMONIC_WORD_COUNT_INVALID' });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('property: an error never quotes the words', () => {
  const property = fc.property(fc.nat(11), (wordIndex) => {
    const text = WORDS.map((word, index) => (index === wordIndex ? `${word}qq` : word)).join(' ');
    assert.throws(
      () => parseMnemonic(text),
      ({ message, details }) =>
        !WORDS.some((word) => JSON.stringify([message, details]).includes(word)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('fuzz: any input gives a valid mnemonic or a WalletError', () => {
  const token = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom(...wordlist) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const wordText = fc.array(token, { minLength: 11, maxLength: 13 }).map((list) => list.join(' '));
  const property = fc.property(fc.oneof(wordText, fc.anything()), (input) => {
    let mnemonic;
    try {
      mnemonic = parseMnemonic(input);
    } catch (error) {
      return error.name === 'WalletError';
    }
    return validateMnemonic(mnemonic, wordlist) && mnemonic.split(' ').length === 12;
  });
  fc.assert(property, { seed: 39, numRuns: 2000 });
});
