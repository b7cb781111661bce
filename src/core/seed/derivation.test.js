import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REFERENCE_MNEMONIC, TEST_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { deriveBackupKey } from '../backup/backup-envelope.js';
import { deriveEngineKeys, deriveNodeId } from '../lightning/keys.js';
import {
  deriveAccounts,
  deriveAccountXpub,
  deriveMasterFingerprint,
  deriveSeed,
} from './derivation.js';

const seed = await deriveSeed(REFERENCE_MNEMONIC, '');

test('derives the account xpub of the BIP86 test vector', () => {
  assert.equal(
    deriveAccountXpub(seed, 'p2tr', 'mainnet'),
    'xpub6BgBgsespWvERF3LHQu6CnqdvfEvtMcQjYrcRzx53QJjSxarj2afYWcLteoGVky7D3UKDP9QyrLprQ3VCECoY49yfdDEHGCtMMj92pReUsQ',
  );
});

test('derives the master fingerprint', () => {
  assert.equal(deriveMasterFingerprint(seed), '73c5da0a');
});

test('regtest accounts are tpubs under coin type 1', async () => {
  const accounts = await deriveAccounts(seed, 'regtest');
  assert.deepEqual(
    accounts.map(({ path, xpub }) => `${path} ${xpub.slice(0, 4)}`),
    ["m/44'/1'/0' tpub", "m/49'/1'/0' tpub", "m/84'/1'/0' tpub", "m/86'/1'/0' tpub"],
  );
});

test('passphrases that differ in spaces or case share no account, node id or backup key', async () => {
  const passphrases = ['', 'red fox', 'red  fox', ' red fox', 'red fox ', 'Red fox'];
  const seeds = await Promise.all(passphrases.map((text) => deriveSeed(TEST_MNEMONIC, text)));
  const derivedValues = seeds.flatMap((walletSeed) => [
    deriveAccountXpub(walletSeed, 'p2wpkh', 'mainnet'),
    deriveNodeId(deriveEngineKeys(walletSeed, 'mainnet')),
    deriveBackupKey(walletSeed, 'mainnet').join(),
  ]);
  assert.equal(new Set(derivedValues).size, passphrases.length * 3);
});

test('composed and decomposed passphrases give one seed', async () => {
  assert.deepEqual(
    await deriveSeed(TEST_MNEMONIC, 'caf\u00e9'),
    await deriveSeed(TEST_MNEMONIC, 'cafe\u0301'),
  );
});

for (const [name, passphrase] of Object.entries({
  'an oversized passphrase': 'x'.repeat(5000),
  'a passphrase with half a surrogate pair': 'fox\ud83e',
  'a passphrase that is not a string': 42,
})) {
  test(`refuses ${name}`, async () => {
    await assert.rejects(deriveSeed(TEST_MNEMONIC, passphrase), { code: 'PASSPHRASE_INVALID' });
  });
}

test('refuses an invalid mnemonic', async () => {
  await assert.rejects(deriveSeed('abandon '.repeat(12), ''), { name: 'WalletError' });
});

test('refuses an unknown address type', () => {
  assert.throws(() => deriveAccountXpub(seed, 'p2wsh', 'mainnet'), {
    code: 'ADDRESS_TYPE_UNKNOWN',
  });
});

test('refuses a seed that is not bytes', () => {
  assert.throws(() => deriveAccountXpub('00'.repeat(32), 'p2tr', 'mainnet'), {
    code: 'SEED_INVALID',
  });
});
