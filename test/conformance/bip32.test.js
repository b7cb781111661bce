import assert from 'node:assert/strict';
import { test } from 'node:test';

import { hexToBytes } from '@noble/hashes/utils.js';

import { deriveAddresses } from '../../src/core/onchain/addresses.js';
import { deriveMasterKey } from '../../src/core/seed/derivation.js';
import { readConformanceFile } from './files.js';

const { valid, invalid } = readConformanceFile('vectors/bip32.json');

for (const [vectorIndex, { seed, chains }] of valid.entries()) {
  for (const { path, xpub, xprv } of chains) {
    test(`vector ${vectorIndex + 1} derives ${path}`, () => {
      const key = deriveMasterKey(hexToBytes(seed), 'mainnet').derive(path);
      assert.deepEqual([key.publicExtendedKey, key.privateExtendedKey], [xpub, xprv]);
    });
  }
}

// An account xpub is the only extended key that the wallet parses.
for (const { key, reason } of invalid) {
  test(`refuses ${key.slice(0, 4)}…${key.slice(-4)}: ${reason}`, () => {
    const options = { addressType: 'p2wpkh', network: 'mainnet', isChange: false, startIndex: 0 };
    assert.throws(() => deriveAddresses({ ...options, accountXpub: key, addressCount: 1 }), {
      name: 'WalletError',
    });
  });
}
