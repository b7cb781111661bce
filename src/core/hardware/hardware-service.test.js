import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createHardwareFixture } from '../../../dev/fixtures/hardware-service.js';
import { OTHER_MNEMONIC, TEST_PASSPHRASE } from '../../../dev/fixtures/credentials.js';
import { ADDRESS_TYPES } from '../constants.js';
import { deriveAddresses } from '../onchain/addresses.js';
import { yieldToEventLoop } from '../scheduling.js';
import { CONNECT_TIMEOUT_MS, SEARCH_DURATION_MS } from './device-link.js';
import { APPROVAL_TIMEOUT_MS } from './hardware-service.js';

const flushPromises = () => new Promise(setImmediate);

function getAddressRequest({ id, addressType, accounts }) {
  const [{ address }] = deriveAddresses({
    accountXpub: accounts[0].xpub,
    addressType,
    network: 'regtest',
    isChange: false,
    startIndex: 3,
    addressCount: 1,
  });
  return { walletId: id, receiveAddress: { address, isChange: false, index: 3 } };
}

describe('searchDevices', () => {
  test('lists a device once, however often it advertises', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { hardware, hardwareSigner, device } = createHardwareFixture();
    const { scanDevices } = hardwareSigner;
    hardwareSigner.scanDevices = (options) => {
      options.onDevice(device);
      return scanDevices(options);
    };
    const search = hardware.searchDevices({ onDevices: () => {} });
    await flushPromises();
    t.mock.timers.tick(SEARCH_DURATION_MS);
    assert.deepEqual(await search, [device]);
  });

  for (const [state, code] of [
    [{ isInRange: false }, 'DEVICE_NONE_FOUND'],
    [{ bluetooth: 'off' }, 'BLUETOOTH_OFF'],
    [{ bluetooth: 'denied' }, 'BLUETOOTH_PERMISSION_DENIED'],
  ]) {
    test(`rejects with ${code}`, async () => {
      const { hardware } = createHardwareFixture(state);
      await assert.rejects(hardware.searchDevices({ onDevices: () => {} }), { code });
    });
  }
});

describe('readDevice', () => {
  test('gives up on a connection that never completes', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { hardware, hardwareSigner, device } = createHardwareFixture();
    const openSession = t.mock.method(hardwareSigner, 'openSession', () => new Promise(() => {}));
    const reading = hardware.readDevice({ device });
    await flushPromises();
    t.mock.timers.tick(CONNECT_TIMEOUT_MS);
    await assert.rejects(reading, { code: 'DEVICE_UNREACHABLE' });
    assert.equal(openSession.mock.calls[0].arguments[0].signal.aborted, true);
  });

  test('refuses keys of another network', async () => {
    const { hardware, hardwareSigner, device } = createHardwareFixture();
    const { openSession } = hardwareSigner;
    hardwareSigner.openSession = (options) => openSession({ ...options, network: 'mainnet' });
    await assert.rejects(hardware.readDevice({ device }), { code: 'DEVICE_FAILED' });
  });
});

describe('verifyAddress', () => {
  for (const addressType of ADDRESS_TYPES) {
    test(`the device confirms the wallet's ${addressType} address`, async () => {
      const { hardware, hardwareSigner, pair, waitForPrompt } = createHardwareFixture();
      const request = getAddressRequest(await pair({ addressType }));
      hardwareSigner.configure({ isAutoApproving: false });
      const verification = hardware.verifyAddress(request);
      assert.equal((await waitForPrompt()).address, request.receiveAddress.address);
      hardwareSigner.approve();
      await verification;
    });
  }

  for (const [nextFault, code] of [
    ['wrongAddress', 'DEVICE_ADDRESS_MISMATCH'],
    ['reject', 'DEVICE_REJECTED'],
    ['disconnect', 'DEVICE_DISCONNECTED'],
  ]) {
    test(`fault ${nextFault} rejects with ${code}, and a retry succeeds`, async () => {
      const { hardware, hardwareSigner, pair } = createHardwareFixture();
      const request = getAddressRequest(await pair());
      hardwareSigner.configure({ nextFault });
      await assert.rejects(hardware.verifyAddress(request), { code });
      await hardware.verifyAddress(request);
    });
  }

  test('a mismatch names the expected wallet and the open one, and prompts nothing', async (t) => {
    const { hardware, hardwareSigner, pair } = createHardwareFixture();
    const hiddenWallet = await pair({ name: 'Vault', passphrase: TEST_PASSPHRASE });
    await pair({ name: 'Everyday' });
    const onPrompt = t.mock.fn();
    await assert.rejects(hardware.verifyAddress({ ...getAddressRequest(hiddenWallet), onPrompt }), {
      code: 'DEVICE_WALLET_MISMATCH',
      details: { walletName: 'Vault', hasPassphrase: true, openWalletName: 'Everyday' },
    });
    assert.equal(onPrompt.mock.callCount(), 0);
    assert.equal(hardwareSigner.store.getState().isConnected, false);
  });

  test('a device that was reset to other words is a mismatch', async () => {
    const { hardware, hardwareSigner, pair } = createHardwareFixture();
    const request = getAddressRequest(await pair());
    hardwareSigner.configure({ mnemonic: OTHER_MNEMONIC });
    await assert.rejects(hardware.verifyAddress(request), { code: 'DEVICE_WALLET_MISMATCH' });
  });

  test('an unanswered prompt times out and disconnects', async (t) => {
    const { hardware, hardwareSigner, pair } = createHardwareFixture({ isAutoApproving: false });
    const request = getAddressRequest(await pair());
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const verification = hardware.verifyAddress(request);
    await flushPromises();
    t.mock.timers.tick(APPROVAL_TIMEOUT_MS);
    await assert.rejects(verification, { code: 'DEVICE_TIMEOUT' });
    assert.equal(hardwareSigner.store.getState().isConnected, false);
  });

  test('aborting disconnects', async () => {
    const fixture = createHardwareFixture({ isAutoApproving: false });
    const request = getAddressRequest(await fixture.pair());
    const controller = new AbortController();
    const verification = fixture.hardware.verifyAddress({ ...request, signal: controller.signal });
    await fixture.waitForPrompt();
    controller.abort();
    await assert.rejects(verification, { code: 'DEVICE_CANCELLED' });
    assert.equal(fixture.hardwareSigner.store.getState().isConnected, false);
  });

  test('a second operation waits for the first, and stop cancels both', async (t) => {
    const fixture = createHardwareFixture({ isAutoApproving: false });
    const request = getAddressRequest(await fixture.pair());
    const openSession = t.mock.method(fixture.hardwareSigner, 'openSession');
    const outcomes = [request, request].map((options) =>
      fixture.hardware.verifyAddress(options).catch(({ code }) => code),
    );
    await fixture.waitForPrompt();
    await yieldToEventLoop();
    fixture.hardware.stop();
    assert.deepEqual(await Promise.all(outcomes), ['DEVICE_CANCELLED', 'DEVICE_CANCELLED']);
    assert.equal(openSession.mock.callCount(), 1);
  });
});
