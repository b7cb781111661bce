import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REFERENCE_MNEMONIC, TEST_PASSPHRASE } from '../../../dev/fixtures/credentials.js';
import { createHardwareFixture } from '../../../dev/fixtures/hardware-service.js';
import { MAX_NAME_LENGTH } from './pairing-records.js';

const getNames = (registry) => registry.store.getState().wallets.map(({ name }) => name);

test('pairing stores one watch-only account and its device', async () => {
  const { registry, device, pair } = createHardwareFixture({ mnemonic: REFERENCE_MNEMONIC });
  const wallet = await pair({ name: '  Cold storage ', addressType: 'p2wpkh' });
  assert.equal(wallet.name, 'Cold storage');
  assert.deepEqual(wallet.accounts, [
    {
      addressType: 'p2wpkh',
      path: "m/84'/1'/0'",
      xpub: 'tpubDC8msFGeGuwnKG9Upg7DM2b4DaRqg3CUZa5g8v2SRQ6K4NSkxUgd7HsL2XVWbVm39yBA4LAxysQAm397zwQSQoQgewGiYZqrA9DsP4zbQ1M',
    },
  ]);
  assert.deepEqual(registry.store.getState().devices, [
    { id: device.id, label: device.name, model: device.model, fingerprint: '73c5da0a' },
  ]);
});

test('a hidden wallet is a further wallet of the same device', async () => {
  const { registry, pair } = createHardwareFixture();
  const hiddenWallet = await pair({ name: 'Hidden', passphrase: TEST_PASSPHRASE });
  const standardWallet = await pair({ name: 'Standard' });
  const { devices } = registry.store.getState();
  assert.notEqual(hiddenWallet.fingerprint, standardWallet.fingerprint);
  assert.deepEqual(getNames(registry), ['Hidden', 'Standard']);
  assert.deepEqual(
    devices.map(({ fingerprint }) => fingerprint),
    [standardWallet.fingerprint],
  );
});

test('pairing an account twice keeps one wallet and its name', async () => {
  const { registry, pair } = createHardwareFixture();
  await pair({ name: 'First' });
  await pair({ name: 'Second' });
  assert.deepEqual(getNames(registry), ['First']);
});

test('a device with a new Bluetooth id takes over its wallets and label', async () => {
  const { hardware, hardwareSigner, registry, device, pair } = createHardwareFixture();
  await pair({ name: 'Hidden', passphrase: TEST_PASSPHRASE });
  await pair({ name: 'Standard' });
  await hardware.renameDevice(device.id, 'In the safe');
  const movedDevice = { ...device, id: 'id-on-another-phone' };
  hardwareSigner.configure({ device: movedDevice });

  await hardware.reattachWallets(await hardware.readDevice({ device: movedDevice }));

  const { wallets, devices } = registry.store.getState();
  assert.deepEqual(
    wallets.map(({ deviceId }) => deviceId),
    [movedDevice.id, movedDevice.id],
  );
  assert.deepEqual(
    devices.map(({ id, label }) => [id, label]),
    [[movedDevice.id, 'In the safe']],
  );
});

test("a device with the phone's own words is refused", async () => {
  const { hardware, registry, device, pair } = createHardwareFixture();
  const { accounts } = await hardware.readDevice({ device });
  await registry.saveWallet({ id: 'hot', name: 'Savings', kind: 'hot', accounts });
  await assert.rejects(pair(), { code: 'DEVICE_HOLDS_HOT_WALLET' });
  assert.deepEqual(registry.store.getState().devices, []);
});

for (const name of ['   ', 'x'.repeat(MAX_NAME_LENGTH + 1)]) {
  test(`a name of ${name.trim().length} characters stores nothing`, async () => {
    const { registry, pair } = createHardwareFixture();
    await assert.rejects(pair({ name }), { code: 'HARDWARE_NAME_INVALID' });
    assert.deepEqual(registry.store.getState(), { wallets: [], devices: [] });
  });
}

test('forgetting a hidden wallet leaves no trace of its fingerprint', async () => {
  const { hardware, registry, pair } = createHardwareFixture();
  const { id, fingerprint } = await pair({ passphrase: TEST_PASSPHRASE });
  await pair({ name: 'Other', passphrase: `${TEST_PASSPHRASE}!` });
  await hardware.forgetWallet(id);
  assert.deepEqual(getNames(registry), ['Other']);
  assert.equal(JSON.stringify(registry.store.getState()).includes(fingerprint), false);
});

test('forgetting the last wallet forgets its device', async () => {
  const { hardware, registry, pair } = createHardwareFixture();
  await hardware.forgetWallet((await pair()).id);
  assert.deepEqual(registry.store.getState(), { wallets: [], devices: [] });
});

test('forgetting a device forgets all of its wallets', async () => {
  const { hardware, registry, device, pair } = createHardwareFixture();
  await pair();
  await pair({ addressType: 'p2tr' });
  await hardware.forgetDevice(device.id);
  assert.deepEqual(registry.store.getState(), { wallets: [], devices: [] });
});

test('the hot wallet cannot be forgotten', async () => {
  const { hardware, registry } = createHardwareFixture();
  await registry.saveWallet({ id: 'hot', name: 'Savings', kind: 'hot', accounts: [] });
  await assert.rejects(hardware.forgetWallet('hot'), { code: 'HARDWARE_WALLET_UNKNOWN' });
  assert.deepEqual(getNames(registry), ['Savings']);
});
