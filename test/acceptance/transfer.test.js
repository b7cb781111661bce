import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { fundWallet } from '../../dev/fixtures/wallet.js';
import { enterPin } from './support/enter-pin.js';
import { press, renderApp } from './support/render-app.js';

async function enterAmount(digits) {
  const app = await renderApp({ wallet: { coinAmountsSat: [500_000] } });
  await press('Transfer to spending');
  await press('Continue');
  for (const digit of digits) await press(digit);
  return app;
}

async function confirmTransfer() {
  await press('Review');
  await press('Confirm with PIN');
  await enterPin(TEST_PIN);
}

test('the first transfer says how often to open the app and what recovery needs', async () => {
  await renderApp({ wallet: { coinAmountsSat: [500_000] } });

  await press('Transfer to spending');

  expect(await screen.findByText('Open Holdfast every 7 days')).toBeOnTheScreen();
  expect(
    screen.getByText(/only in Holdfast and only if the peer can be reached/),
  ).toBeOnTheScreen();
});

test('Savings loses exactly the total that Review shows', async () => {
  const { runtime } = await enterAmount('100000');
  await press('Review');
  const totalRow = await screen.findByLabelText(/^From Savings, /);
  const totalSat = Number(totalRow.props['aria-label'].replace(/\D/g, ''));

  await press('Confirm with PIN');
  await enterPin(TEST_PIN);
  await screen.findByText('On its way');

  expect(runtime.hotWallet.store.getState().balanceSat).toBe(500_000 - totalSat);
});

test('the status turns to ready with the first confirmation', async () => {
  const { sandbox } = await enterAmount('20000');
  await confirmTransfer();
  expect(await screen.findByText('Opening · 0 of 1 confirmations')).toBeOnTheScreen();

  sandbox.regtestChain.mineBlocks(1);

  expect(await screen.findByText('Ready to spend')).toBeOnTheScreen();
});

test('going back does not hide a transfer that is under way', async () => {
  const { sandbox } = await enterAmount('20000');
  sandbox.fakeLightning.setStatus('starting');
  await confirmTransfer();
  await screen.findByText('Asking Harbour');

  act(() => router.back());
  sandbox.fakeLightning.setStatus('ready');

  expect(await screen.findByText('On its way')).toBeOnTheScreen();
});

test('an amount below the minimum cannot be reviewed', async () => {
  await enterAmount('19999');

  expect(screen.getByText(/^From 20,000 to /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('Max still fits after a faster fee is chosen', async () => {
  await enterAmount('');
  await press('Max');
  await press('Review');

  await press(/^Fast/, 'radio');

  expect(await screen.findByLabelText('Network fee, 2,904 sats · $2.76')).toBeOnTheScreen();
  expect(screen.getByLabelText('From Savings, 498,000 sats')).toBeOnTheScreen();
});

test("a peer's refusal is put in plain words", async () => {
  const { sandbox } = await enterAmount('20000');
  sandbox.fakeLightning.refuseNextChannel(
    'chan size of 0.0002 BTC is below min chan size of 0.001 BTC',
  );

  await confirmTransfer();

  expect(
    await screen.findByText(
      'It takes channels of at least 100,000 sats. Nothing left your wallet.',
    ),
  ).toBeOnTheScreen();
});

test('a wallet that is not backed up is sent to the backup first', async () => {
  await renderApp({ wallet: { mnemonic: null, coinAmountsSat: [500_000] } });

  await press('Transfer to spending');

  expect(await screen.findByText('Back up first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('legacy coins are explained', async () => {
  const app = await renderApp({ wallet: { settings: { addressType: 'p2pkh' } } });
  await fundWallet(app, 400_000);

  await press('Transfer to spending');

  expect(await screen.findByText('400,000 sats are on Legacy addresses')).toBeOnTheScreen();
});
