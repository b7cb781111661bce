import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createSecurityServices, launchSecurity } from '../../dev/fixtures/security-harness.js';
import { deriveAddresses } from '../../src/core/onchain/addresses.js';
import { generateMnemonic } from '../../src/core/seed/mnemonic.js';

// Debian's electrum package installs its modules for the system's Python.
const PYTHON_PATH = '/usr/bin/python3';
const SCRIPT_PATH = fileURLToPath(new URL('support/derive-electrum-addresses.py', import.meta.url));
const ADDRESS_COUNT = 20;

// Electrum has no taproot; the BIP86 vectors cover that account.
const PATHS_BY_ADDRESS_TYPE = {
  p2pkh: "m/44'/0'/0'",
  'p2sh-p2wpkh': "m/49'/0'/0'",
  p2wpkh: "m/84'/0'/0'",
};

function deriveElectrumAddresses(mnemonic, passphrase) {
  const accounts = Object.values(PATHS_BY_ADDRESS_TYPE).map((path) => ({
    mnemonic,
    passphrase,
    path,
    addressCount: ADDRESS_COUNT,
  }));
  return JSON.parse(execFileSync(PYTHON_PATH, [SCRIPT_PATH], { input: JSON.stringify(accounts) }));
}

function deriveWalletAddresses({ accounts }) {
  return Object.keys(PATHS_BY_ADDRESS_TYPE).map((addressType) => {
    const accountXpub = accounts.find((account) => account.addressType === addressType).xpub;
    const options = { accountXpub, addressType, network: 'mainnet', addressCount: ADDRESS_COUNT };
    return [false, true]
      .flatMap((isChange) => deriveAddresses({ ...options, isChange, startIndex: 0 }))
      .map(({ address }) => address);
  });
}

const launchOnMainnet = () => launchSecurity(createSecurityServices({ network: 'mainnet' }));

test('Electrum derives the addresses of a newly created wallet from its words', async () => {
  const { security, registry } = await launchOnMainnet();
  await security.createWallet();
  const mnemonic = await security.vault.readMnemonic();
  assert.deepEqual(
    deriveWalletAddresses(registry.getWallet('hot')),
    deriveElectrumAddresses(mnemonic, ''),
    `mnemonic ${mnemonic}`,
  );
});

for (const passphrase of ['Grüße, café ½ Å', 'パスワード ㍍ 🦊', ' Two  spaces ']) {
  test(`Electrum derives the same addresses with the passphrase "${passphrase}"`, async () => {
    const { security, registry } = await launchOnMainnet();
    const mnemonic = generateMnemonic();
    await security.restoreWallet({ mnemonic, passphrase });
    assert.deepEqual(
      deriveWalletAddresses(registry.getWallet('hot')),
      deriveElectrumAddresses(mnemonic, passphrase),
      `mnemonic ${mnemonic}`,
    );
  });
}
