import { screen, userEvent } from '@testing-library/react-native';

import { TEST_PASSPHRASE } from '../../dev/fixtures/credentials.js';
import { formatBtcAmount } from '../../src/core/amounts.js';
import {
  addHardwareWallet,
  listBroadcasts,
  RECIPIENT_ADDRESS,
  requestPayment,
  waitForPrompt,
} from './support/hardware.js';
import { navigate, press, renderApp } from './support/render-app.js';

const SENT_TEXT = /^Waiting for a block/;

/** Opens a funded hardware wallet's page, with the device in `deviceState`. */
async function openFundedWallet(deviceState, pairOptions) {
  const app = await renderApp({ wallet: {} });
  await addHardwareWallet(app, { amountSat: 200_000, ...pairOptions });
  app.services.hardwareSigner.configure(deviceState);
  await press(/^Cold storage/);
  return { app, device: app.services.hardwareSigner };
}

test('acceptance check 11: a disconnection during approval broadcasts nothing', async () => {
  const { app, device } = await openFundedWallet({ isAutoApproving: false });
  await requestPayment(app);
  await waitForPrompt(app);

  device.disconnect();

  expect(await screen.findByText('Device disconnected')).toBeOnTheScreen();
  expect(listBroadcasts(app)).toEqual([]);
  expect(app.sandbox.regtestChain.getMempoolTxids()).toEqual([]);
});

test('the phone shows what the device displays', async () => {
  const { app } = await openFundedWallet({ isAutoApproving: false });
  await requestPayment(app);

  const { outputs, feeSat } = await waitForPrompt(app);

  expect(outputs).toEqual([{ address: RECIPIENT_ADDRESS, amountSat: 50_000 }]);
  expect(screen.getByLabelText('Amount, 0.0005 BTC')).toBeOnTheScreen();
  expect(screen.getByText(RECIPIENT_ADDRESS.match(/.{1,4}/g).join(' '))).toBeOnTheScreen();
  expect(screen.getByLabelText(`Fees, ${formatBtcAmount(feeSat)} BTC`)).toBeOnTheScreen();
});

test.each(['reject', 'timeout', 'disconnect', 'corruptSignature'])(
  'fault %s broadcasts nothing, and Retry sends once',
  async (nextFault) => {
    const { app } = await openFundedWallet({ nextFault });
    await requestPayment(app);
    await screen.findByText('Nothing was sent');
    expect(listBroadcasts(app)).toEqual([]);

    await press('Retry');

    await screen.findByText(SENT_TEXT);
    expect(listBroadcasts(app)).toHaveLength(1);
  },
);

test('cancelling disconnects, and returns to a Review that still works', async () => {
  const { app, device } = await openFundedWallet({ isAutoApproving: false });
  await requestPayment(app);
  await waitForPrompt(app);

  await press('Cancel');
  device.approve();

  await screen.findByRole('button', { name: 'Approve on device', disabled: false });
  expect(device.store.getState().isConnected).toBe(false);
  expect(listBroadcasts(app)).toEqual([]);
});

test('locking the app during approval disconnects and broadcasts nothing', async () => {
  const { app, device } = await openFundedWallet({ isAutoApproving: false });
  await requestPayment(app);
  await waitForPrompt(app);

  app.application.security.lock();
  await screen.findByRole('button', { name: '0' });
  device.approve();

  await app.runtime.refresh();
  expect(device.store.getState().isConnected).toBe(false);
  expect(listBroadcasts(app)).toEqual([]);
});

test('with another wallet open on the device, the screen names the one to open', async () => {
  const { app } = await openFundedWallet({ passphrase: '' }, { passphrase: TEST_PASSPHRASE });

  await requestPayment(app);

  expect(await screen.findByText('Open “Cold storage” on your device')).toBeOnTheScreen();
  expect(screen.getByText(/Enter this wallet’s passphrase on the device/)).toBeOnTheScreen();
});

test.each([
  ['standard', { passphrase: '', addressTypeName: /^Native SegWit/ }],
  ['hidden', { passphrase: TEST_PASSPHRASE, addressTypeName: /^Taproot/ }],
])('a %s wallet pairs, verifies, receives, sends and boosts', async (_kind, options) => {
  const app = await renderApp({ wallet: {} });
  const { regtestChain } = app.sandbox;
  app.services.hardwareSigner.configure({ passphrase: options.passphrase });

  navigate('/pair');
  await press('Search for devices');
  await press(/^Nano X/);
  await userEvent.paste(await screen.findByLabelText('Wallet name'), 'Vault');
  await press(options.addressTypeName, 'radio');
  if (options.passphrase) await press(/^Hidden wallet/, 'switch');
  await press('Add wallet');
  await press('Done');

  await press(/^Vault/);
  await press('Receive');
  await press('Show on device');
  await press('Share');
  regtestChain.fundAddress(app.services.sharing.sharedTexts[0], 200_000);
  regtestChain.mineBlocks(1);
  await app.runtime.refresh();
  await screen.findByText('In Vault');
  await press('Done');

  await requestPayment(app);
  await screen.findByText(SENT_TEXT);
  const original = regtestChain.getTransaction(regtestChain.getMempoolTxids()[0]);
  await press('Done');

  await press(/−50,000 sats, Pending/);
  await press('Boost');
  await press('Approve on device');
  await screen.findByText('Boosted');

  const [boostTxid, ...otherTxids] = regtestChain.getMempoolTxids();
  expect(otherTxids).toEqual([]);
  expect(regtestChain.getTransaction(boostTxid).feeSat).toBeGreaterThan(original.feeSat);
  expect(regtestChain.getAddressBalance(RECIPIENT_ADDRESS)).toBe(50_000);
});
