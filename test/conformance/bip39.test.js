import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';

import { deriveMasterKey, deriveSeed } from '../../src/core/seed/derivation.js';
import { parseMnemonic } from '../../src/core/seed/mnemonic.js';
import { readConformanceFile } from './files.js';

const VECTOR_PASSPHRASE = 'TREZOR';

const { english, spanish, japanese } = readConformanceFile('vectors/bip39.json');

for (const [entropy, mnemonic, expectedSeed, expectedXprv] of english) {
  const wordCount = mnemonic.split(' ').length;
  if (wordCount === 12) {
    test(`derives the seed and master key of entropy ${entropy}`, async () => {
      const seed = await deriveSeed(parseMnemonic(mnemonic), VECTOR_PASSPHRASE);
      assert.equal(bytesToHex(seed), expectedSeed);
      assert.equal(deriveMasterKey(seed, 'mainnet').privateExtendedKey, expectedXprv);
    });
  } else {
    test(`refuses the ${wordCount} words of entropy ${entropy}`, () => {
      assert.throws(() => parseMnemonic(mnemonic), { name: 'WalletError', details: { wordCount } });
    });
  }
}

test('refuses mnemonics from other word lists', () => {
  for (const [, mnemonic] of [...spanish, ...japanese]) {
    assert.throws(() => parseMnemonic(mnemonic), { name: 'WalletError' });
  }
});

for (const { name, text, expected } of readConformanceFile('inputs/mnemonics.json')) {
  test(`${expected === null ? 'refuses' : 'parses'} the input "${name}"`, () => {
    if (expected === null) assert.throws(() => parseMnemonic(text), { name: 'WalletError' });
    else assert.equal(parseMnemonic(text), expected);
  });
}
