// BIP173, BIP350 and Bitcoin Core's key_io files, as text that a user pastes to pay.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getAddressScript } from '../../src/core/onchain/addresses.js';
import { parsePaymentRequest } from '../../src/core/payments/payment-request.js';
import { readConformanceFile } from './files.js';

const NETWORKS = ['mainnet', 'regtest'];
const NETWORKS_BY_CHAIN = { main: 'mainnet', regtest: 'regtest' };

function assertPays(text, network, script) {
  assert.equal(getAddressScript(parsePaymentRequest(text, network).address, network), script);
}

function assertRefused(text, network, code) {
  assert.throws(() => parsePaymentRequest(text, network), { name: 'WalletError' });
  assert.throws(() => getAddressScript(text, network), { code });
}

function assertInvalid(text) {
  for (const network of NETWORKS) assertRefused(text, network, 'ADDRESS_INVALID');
}

for (const name of ['bip173', 'bip350']) {
  const vectors = readConformanceFile(`vectors/${name}.json`);

  for (const { address, scriptPubKey, invalidSinceBip350 } of vectors.validAddresses) {
    if (invalidSinceBip350) {
      test(`${name}: ${address} has the checksum that BIP350 retired`, () =>
        assertInvalid(address));
    } else if (/^bc1/i.test(address)) {
      test(`${name}: ${address} is paid`, () => assertPays(address, 'mainnet', scriptPubKey));
    } else {
      test(`${name}: ${address} belongs to testnet`, () =>
        assertRefused(address, 'mainnet', 'ADDRESS_WRONG_NETWORK'));
    }
  }

  for (const { address, reason } of vectors.invalidAddresses) {
    test(`${name}: ${address} is refused (${reason})`, () => assertInvalid(address));
  }

  test(`${name}: no Bech32 test string is an address`, () => {
    const invalidStrings = vectors.invalidStrings.map(({ string }) => string);
    for (const text of [...vectors.validStrings, ...invalidStrings]) assertInvalid(text);
  });
}

readConformanceFile('vectors/key_io_valid.json').forEach(([text, script, metadata], index) => {
  const { chain, isPrivkey, tryCaseFlip } = metadata;
  const network = NETWORKS_BY_CHAIN[chain];

  if (isPrivkey) {
    test(`key_io_valid ${index}: a private key is not an address`, () => assertInvalid(text));
    return;
  }
  if (network) {
    test(`key_io_valid ${index}: ${text} is paid on ${network}`, () => {
      assertPays(text, network, script);
      if (tryCaseFlip) assertPays(text.toUpperCase(), network, script);
    });
  }
  test(`key_io_valid ${index}: ${text} is refused on another network`, () =>
    assertRefused(text, chain === 'main' ? 'regtest' : 'mainnet', 'ADDRESS_WRONG_NETWORK'));
});

readConformanceFile('vectors/key_io_invalid.json').forEach(([text], index) => {
  test(`key_io_invalid ${index} is refused`, () => assertInvalid(text));
});
