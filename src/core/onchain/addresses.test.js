import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';
import { HDKey } from '@scure/bip32';
import { p2pkh, p2sh, p2tr, p2wpkh } from '@scure/btc-signer';
import fc from 'fast-check';

import { ADDRESS_TYPES } from '../constants.js';
import { getNetworkParameters } from '../networks.js';
import { deriveAddresses, getAddressScript, getScriptAddress } from './addresses.js';

const MAINNET_ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';
const TESTNET_ADDRESS = 'tb1qw508d6qejxtdg4y5r3zarvary0c5xw7kxpjzsx';

const REFERENCE_PAYMENTS = {
  p2pkh,
  'p2sh-p2wpkh': (publicKey, format) => p2sh(p2wpkh(publicKey, format), format),
  p2wpkh,
  p2tr: (publicKey, format) => p2tr(publicKey.subarray(1), undefined, format),
};

const accountKey = HDKey.fromMasterSeed(new Uint8Array(32).fill(7));
const validOptions = {
  accountXpub: accountKey.publicExtendedKey,
  addressType: 'p2wpkh',
  network: 'mainnet',
  isChange: false,
  startIndex: 0,
  addressCount: 1,
};

test('derived addresses equal those of HDKey and @scure/btc-signer', () => {
  const property = fc.property(
    fc.uint8Array({ minLength: 32, maxLength: 32 }),
    fc.constantFrom(...ADDRESS_TYPES),
    fc.constantFrom('mainnet', 'regtest'),
    fc.boolean(),
    fc.nat({ max: 2 ** 31 - 3 }),
    (seed, addressType, network, isChange, startIndex) => {
      const { bip32Versions, addressFormat } = getNetworkParameters(network);
      const key = HDKey.fromMasterSeed(seed, bip32Versions);
      const options = { addressType, network, isChange, startIndex, addressCount: 3 };
      const addresses = deriveAddresses({ ...options, accountXpub: key.publicExtendedKey });

      const expected = [0, 1, 2].map((offset) => {
        const index = startIndex + offset;
        const { publicKey } = key.deriveChild(Number(isChange)).deriveChild(index);
        const { address, script } = REFERENCE_PAYMENTS[addressType](publicKey, addressFormat);
        const hexFields = { script: bytesToHex(script), publicKey: bytesToHex(publicKey) };
        return { address, ...hexFields, addressType, isChange, index };
      });
      assert.deepEqual(addresses, expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});

for (const [description, overrides, code] of [
  ['a private key', { accountXpub: accountKey.privateExtendedKey }, 'XPUB_INVALID'],
  ['a key of another network', { network: 'regtest' }, 'XPUB_INVALID'],
  ['text that is no key', { accountXpub: 'xpub' }, 'XPUB_INVALID'],
  ['an unknown address type', { addressType: 'p2pk' }, 'ADDRESS_TYPE_UNKNOWN'],
  ['a hardened index', { startIndex: 2 ** 31 }, 'ADDRESS_INDEX_INVALID'],
  ['an isChange that is not a boolean', { isChange: 'false' }, 'ADDRESS_INDEX_INVALID'],
  ['a negative count', { addressCount: -1 }, 'ADDRESS_INDEX_INVALID'],
]) {
  test(`deriveAddresses refuses ${description}`, () => {
    assert.throws(() => deriveAddresses({ ...validOptions, ...overrides }), { code });
  });
}

test('deriveAddresses refuses a call without options with a WalletError', () => {
  assert.throws(() => deriveAddresses(), { name: 'WalletError' });
  assert.throws(() => deriveAddresses(null), { name: 'WalletError' });
});

test('an address of another network is refused with the name of that network', () => {
  assert.throws(() => getAddressScript(TESTNET_ADDRESS, 'mainnet'), {
    code: 'ADDRESS_WRONG_NETWORK',
    details: { addressNetwork: 'testnet' },
  });
  assert.throws(() => getAddressScript(MAINNET_ADDRESS, 'regtest'), {
    code: 'ADDRESS_WRONG_NETWORK',
    details: { addressNetwork: 'mainnet' },
  });
});

test('an address with any one character changed is invalid', () => {
  for (let index = 0; index < MAINNET_ADDRESS.length; index++) {
    const character = MAINNET_ADDRESS[index] === 'q' ? 'p' : 'q';
    const address = MAINNET_ADDRESS.slice(0, index) + character + MAINNET_ADDRESS.slice(index + 1);
    assert.throws(() => getAddressScript(address, 'mainnet'), { code: 'ADDRESS_INVALID' });
  }
});

test('a data script has no address', () => {
  assert.equal(getScriptAddress('6a0401020304', 'mainnet'), null);
});

test('arbitrary input is refused with a WalletError', () => {
  const prefixedText = fc.tuple(fc.constantFrom('', 'bc1', 'bc1q', '1', '3'), fc.string());
  const input = fc.oneof(
    fc.anything(),
    prefixedText.map((parts) => parts.join('')),
  );
  const property = fc.property(input, (address) => {
    assert.throws(() => getAddressScript(address, 'mainnet'), { name: 'WalletError' });
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
});
