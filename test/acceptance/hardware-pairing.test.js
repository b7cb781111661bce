import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TEST_PASSPHRASE } from '../../dev/fixtures/credentials.js';
import { fundWallet } from '../../dev/fixtures/wallet.js';
import { createSandbox } from '../../dev/sandbox.js';
import { addHardwareWallet, waitForPrompt } from './support/hardware.js';
import { navigate, press, renderApp } from './support/render-app.js';

const READY_DEVICE = { bluetooth: 'on', isInRange: true, isLocked: false, isAppOpen: true };
const ONCHAIN_CODE = 'On-chain request QR code';

async function startSearch(deviceState) {
  const app = await renderApp({ wallet: {} });
  app.services.hardwareSigner.configure(deviceState);
  navigate('/settings/devices');
  await press('Pair a device');
  await press('Search for devices');
  return app.services;
}

async function openHardwareTab(deviceState) {
  const app = await renderApp({ wallet: {} });
  const wallet = await addHardwareWallet(app);
  app.services.hardwareSigner.configure(deviceState);
  await press('Receive');
  await press('Hardware', 'tab');
  return { app, wallet };
}

function expectNothingToShare() {
  expect(screen.queryByRole('img', { name: ONCHAIN_CODE })).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Copy|Share)/ })).toBeNull();
}

describe('pairing', () => {
  test.each([
    ['Bluetooth is off', { bluetooth: 'off' }],
    ['No device found', { isInRange: false }],
  ])('after "%s", Retry finds the device', async (title, deviceState) => {
    const { hardwareSigner } = await startSearch(deviceState);
    await screen.findByText(title);

    hardwareSigner.configure(READY_DEVICE);
    await press('Retry');

    expect(await screen.findByRole('button', { name: /^Nano X/ })).toBeOnTheScreen();
  });

  test.each([
    ['Device locked', { isLocked: true }],
    ['Open the Bitcoin app', { isAppOpen: false }],
  ])('after "%s", Retry reaches the setup', async (title, deviceState) => {
    const { hardwareSigner } = await startSearch(deviceState);
    await press(/^Nano X/);
    await screen.findByText(title);

    hardwareSigner.configure(READY_DEVICE);
    await press('Retry');

    expect(await screen.findByLabelText('Wallet name')).toBeOnTheScreen();
  });

  test('a denied permission leads to the system settings', async () => {
    const { system } = await startSearch({ bluetooth: 'denied' });

    await press('Open Settings');

    expect(system.openedUrls).toEqual(['app-settings:']);
  });

  test('a hidden wallet is added only once its passphrase is entered on the device', async () => {
    const { hardwareSigner } = await startSearch(READY_DEVICE);
    await press(/^Nano X/);
    await press('Add wallet');
    await press('Add a hidden wallet');
    await press('Connect');
    await screen.findByText('No hidden wallet is open');

    hardwareSigner.configure({ passphrase: TEST_PASSPHRASE });
    await press('Retry');
    await press('Add wallet');
    await press('Done');

    expect(await screen.findByText('Ledger Nano X · 2 wallets')).toBeOnTheScreen();
  });
});

describe('Receive', () => {
  test('offers pairing when there is no device', async () => {
    await renderApp({ wallet: {} });
    await press('Receive');
    await press('Hardware', 'tab');

    await press('Pair a device');

    expect(await screen.findByText('Connect your Ledger')).toBeOnTheScreen();
  });

  test('releases the address only after the device confirms it', async () => {
    const { app } = await openHardwareTab({ isAutoApproving: false });
    await press('Show on device');
    const { address } = await waitForPrompt(app, 'Compare the address');
    expect(screen.getByText(address.match(/.{1,4}/g).join(' '))).toBeOnTheScreen();
    expectNothingToShare();

    app.services.hardwareSigner.approve();
    await press('Share');

    expect(app.services.sharing.sharedTexts).toEqual([address]);
  });

  test('withholds the address when the device shows another', async () => {
    await openHardwareTab({ nextFault: 'wrongAddress' });

    await press('Show on device');

    await screen.findByText('The addresses don’t match');
    expectNothingToShare();
  });

  test('asks to verify the next address after a payment', async () => {
    const { app, wallet } = await openHardwareTab({});
    await press('Show on device');
    await screen.findByRole('img', { name: ONCHAIN_CODE });
    await fundWallet(app, 10_000, { wallet });

    await press('New request');

    await screen.findByText('Verify on your device');
    expectNothingToShare();
  });
});

describe('a paired wallet', () => {
  async function openWalletDetails() {
    const app = await renderApp({ wallet: {} });
    const wallet = await addHardwareWallet(app, { amountSat: 75_000 });
    await press('Cold storage, Nano X 4F2A, 75,000 sats');
    await press('Wallet details');
    return { app, wallet };
  }

  test('refuses an empty name, and takes a new one', async () => {
    await openWalletDetails();
    await press('Rename wallet');
    await userEvent.clear(await screen.findByLabelText('Name'));
    await press('Save');
    await screen.findByText('Use 1 to 40 characters.');

    await userEvent.paste(screen.getByLabelText('Name'), 'Pension');
    await press('Save');

    expect(await screen.findByLabelText('Name, Pension')).toBeOnTheScreen();
  });

  test('is searched further from its details', async () => {
    const { wallet } = await openWalletDetails();
    const searchFurther = jest.spyOn(wallet, 'searchFurther').mockResolvedValue();

    await press(/^Search further/);
    await press('Start search');

    expect(searchFurther).toHaveBeenCalledTimes(1);
  });

  test('is forgotten with its stored history', async () => {
    const { app, wallet } = await openWalletDetails();
    const listStoredKeys = () =>
      [...app.services.database.rows.keys()].filter((key) => key.includes(wallet.id));
    expect(listStoredKeys()).not.toEqual([]);

    await press('Forget wallet');
    await press('Forget');

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByText('Cold storage')).toBeNull();
    await waitFor(() => expect(listStoredKeys()).toEqual([]));
  });
});

test('another address type of a paired device becomes a further wallet', async () => {
  const app = await renderApp({ wallet: {} });
  await addHardwareWallet(app);
  navigate('/settings/devices');
  await press(/^Nano X/);
  await press('Add an address type');
  await press('Connect');
  expect(await screen.findByRole('radio', { name: /^Native SegWit/ })).toBeDisabled();

  await press('Add wallet');

  await screen.findByText('Paired');
  expect(app.application.registry.store.getState().wallets.at(-1)).toMatchObject({
    name: 'Cold storage 2',
    addressType: 'p2tr',
  });
});

describe('on a new phone, the backup file', () => {
  async function restoreOnNewPhone() {
    const oldApp = await renderApp({ wallet: {} });
    const wallet = await addHardwareWallet(oldApp, { name: 'Vault', passphrase: TEST_PASSPHRASE });
    const txid = await fundWallet(oldApp, 75_000, { wallet });
    await oldApp.runtime.labels.updateLabel(`tx:${txid}`, { tags: ['Salary'] });
    await oldApp.runtime.backup.exportBackup();

    const { files, createChainClient } = oldApp.services;
    const app = await renderApp({
      sandbox: createSandbox({ files, createChainClient }),
      wallet: {},
    });
    navigate('/settings/backup');
    await press('Import');
    await screen.findByText('Backup imported');
    await press('Back');
    return app;
  }

  test('brings back wallet names and tags', async () => {
    await restoreOnNewPhone();

    await press('Vault, Hidden wallet, 75,000 sats');
    await press(/\+75,000 sats/);

    expect(await screen.findByRole('button', { name: 'Remove tag Salary' })).toBeOnTheScreen();
  });

  test('gives a wallet that works with the device’s new Bluetooth id', async () => {
    const { hardwareSigner } = (await restoreOnNewPhone()).services;
    const device = { ...hardwareSigner.store.getState().device, id: 'id-on-the-new-phone' };
    hardwareSigner.configure({ device, passphrase: TEST_PASSPHRASE });

    navigate('/pair');
    await press('Search for devices');
    await press(/^Nano X/);
    await screen.findByText('Already paired');
    await press('Done');
    await press(/^Vault/);
    await press('Receive');
    await press('Show on device');

    expect(await screen.findByText('Verified on your device · Vault')).toBeOnTheScreen();
  });
});
