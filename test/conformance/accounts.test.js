// BIP44, BIP49, BIP84 and BIP86: from the mnemonic to the account key and its addresses.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check } from '@scure/base';

import { deriveAddresses } from '../../src/core/onchain/addresses.js';
import { deriveAccountXpub, deriveSeed } from '../../src/core/seed/derivation.js';
import { readConformanceFile } from './files.js';

// BIP49's vectors are for testnet, whose coin type and Base58 prefixes regtest shares.
const STANDARDS = [
  { name: 'bip44', addressType: 'p2pkh', network: 'mainnet' },
  { name: 'bip49', addressType: 'p2sh-p2wpkh', network: 'regtest' },
  { name: 'bip84', addressType: 'p2wpkh', network: 'mainnet' },
  { name: 'bip86', addressType: 'p2tr', network: 'mainnet' },
];

/** An extended key without its version bytes, in which a zpub or upub differs from an xpub. */
const getKeyData = (extendedKey) => createBase58check(sha256).decode(extendedKey).slice(4);

for (const { name, addressType, network } of STANDARDS) {
  const { mnemonic, entries } = readConformanceFile(`vectors/${name}.json`);
  const [accountEntry, ...addressEntries] = entries;
  const accountXpub = await deriveAccountXpub(await deriveSeed(mnemonic, ''), addressType, network);

  test(`${name}: the account key at ${accountEntry.path}`, () => {
    const expectedKey = accountEntry.xpub ?? accountEntry.account0Xpub;
    assert.deepEqual(getKeyData(accountXpub), getKeyData(expectedKey));
  });

  for (const { path, address } of addressEntries) {
    test(`${name}: the address at ${path}`, async () => {
      const [chainIndex, startIndex] = path.split('/').slice(-2).map(Number);
      const [derived] = await deriveAddresses({
        accountXpub,
        addressType,
        network,
        isChange: chainIndex === 1,
        startIndex,
        addressCount: 1,
      });
      assert.equal(derived.address, address);
    });
  }
}
