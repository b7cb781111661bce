import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { createSandbox } from '../../dev/sandbox.js';
import { getAddressScript } from '../../src/core/onchain/addresses.js';
import { decodeTransaction } from '../../src/core/onchain/transaction-codec.js';
import { enterPin } from './support/enter-pin.js';
import {
  buildRequest,
  confirmWithPin,
  countBroadcasts,
  enterCustomFeeRate,
  findHeading,
  listSentActivities,
  pasteRequest,
  pressKeys,
  pressTwice,
  queryButton,
  RECIPIENT_ADDRESS,
} from './support/payments.js';
import { press, renderApp } from './support/render-app.js';

async function openReview(amountSat, { sandbox } = {}) {
  const app = await renderApp({ sandbox, wallet: { coinAmountsSat: [100_000] } });
  await pasteRequest(app, buildRequest(amountSat));
  await screen.findByLabelText(/^Total, \d/);
  return app;
}

test('acceptance check 4: a custom fee of 0.5 is rejected with the minimum', async () => {
  await openReview(20_000);
  await enterCustomFeeRate('0.5');

  expect(await screen.findByRole('alert')).toHaveTextContent('The minimum is 1 sat/vB');
  expect(queryButton('Confirm with PIN')).toBeDisabled();
});

test('the broadcast transaction pays the address, amount and fee that Review showed', async () => {
  const app = await renderApp({ wallet: { coinAmountsSat: [100_000] } });
  await pasteRequest(app, RECIPIENT_ADDRESS);
  await pressKeys(['4', '2', '000']);
  await press('Review');
  await enterCustomFeeRate('4');
  await screen.findByLabelText('Total, 42,564 sats');
  expect(screen.getByText(RECIPIENT_ADDRESS.match(/.{1,4}/g).join(' '))).toBeVisible();
  await confirmWithPin();
  await findHeading('Sent');

  const [{ txidOrHash }] = listSentActivities(app.runtime.hotWallet);
  const [hex] = await app.sandbox.chainClient.getTransactions([txidOrHash]);
  const { outputs } = decodeTransaction(hex);
  const script = getAddressScript(RECIPIENT_ADDRESS, 'regtest');
  expect(outputs).toContainEqual({ script, valueSat: 42_000 });
  expect(outputs[0].valueSat + outputs[1].valueSat).toBe(100_000 - 564);
});

test('a German phone takes 7,45 EUR and a fee rate of 2,5', async () => {
  const app = await renderApp({
    sandbox: createSandbox({ locale: 'de-DE' }),
    wallet: { coinAmountsSat: [100_000], settings: { fiatCode: 'EUR' } },
  });
  await pasteRequest(app, RECIPIENT_ADDRESS);
  await press(/enter in EUR$/);
  await pressKeys(['7', 'Decimal separator', '4', '5']);
  await press('Review');
  await enterCustomFeeRate('2,5');

  expect(await screen.findByLabelText(/^Fee, 353 sats/)).toBeVisible();
  expect(screen.getByText(/^7,45\s€$/)).toBeVisible();
});

test('Max empties the wallet at the fee chosen on Review', async () => {
  const app = await renderApp({ wallet: { coinAmountsSat: [100_000] } });
  await pasteRequest(app, RECIPIENT_ADDRESS);
  await press(/^Max/);
  await press('Review');
  await enterCustomFeeRate('10');
  await screen.findByLabelText('Amount, 98,900 sats');
  await confirmWithPin();
  await findHeading('Sent');

  expect(app.runtime.hotWallet.store.getState().balanceSat).toBe(0);
});

test('a dust amount is refused with the minimum', async () => {
  await pasteRequest(await renderApp({ wallet: {} }), RECIPIENT_ADDRESS);
  await pressKeys('545');

  expect(screen.getByRole('alert')).toHaveTextContent('The minimum is 546 sats');
  expect(queryButton('Review')).toBeDisabled();
});

test('a fee above half the amount asks again before the PIN', async () => {
  await openReview(600);
  await pressTwice('Confirm with PIN');
  expect(await screen.findByText('This fee is high')).toBeVisible();

  await press('Pay this fee');
  await enterPin(TEST_PIN);
  expect(await findHeading('Sent')).toBeVisible();
});

test('a double tap on Confirm broadcasts once', async () => {
  const app = await openReview(20_000);
  await pressTwice('Confirm with PIN');
  await enterPin(TEST_PIN);
  await findHeading('Sent');

  expect(countBroadcasts(app)).toBe(1);
});

test('going back from Success leaves the flow instead of returning to Review', async () => {
  await openReview(20_000);
  await confirmWithPin();
  await findHeading('Sent');
  act(() => router.back());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

test('opening a paid request again warns that it was paid', async () => {
  const app = await openReview(20_000);
  await confirmWithPin();
  await press('Done');
  await pasteRequest(app, buildRequest(20_000));

  expect(await screen.findByText('You’ve paid this before')).toBeVisible();
});

test('locking the app at the PIN prompt sends nothing and discards the request', async () => {
  const app = await openReview(20_000);
  await press('Confirm with PIN');
  await findHeading('Send 20,000 sats');
  await act(async () => app.application.security.lock());
  await enterPin(TEST_PIN);
  await screen.findByRole('tab', { name: 'Home' });

  expect(countBroadcasts(app)).toBe(0);
  expect(app.runtime.payments.store.getState()).toEqual({ draft: null, isFlowOpen: false });
});

test('going offline on Review disables Confirm', async () => {
  const app = await openReview(20_000);
  act(() => app.sandbox.setOffline(true));

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(queryButton('Confirm with PIN')).toBeDisabled();
});

test('a refused broadcast says that nothing moved, and Retry sends it', async () => {
  const app = await openReview(20_000);
  app.sandbox.chainClient.faults.rejectNextBroadcast = 'mempool full';
  await confirmWithPin();
  await screen.findByText('Your 20,000 sats never left your wallet.');
  await press('Retry');
  await findHeading('Sent');

  expect(listSentActivities(app.runtime.hotWallet)).toHaveLength(1);
});

test('a fee that the network refuses can be changed, with the same coins', async () => {
  const app = await openReview(20_000);
  app.sandbox.chainClient.faults.rejectNextBroadcast = 'mempool min fee not met';
  await confirmWithPin();
  await press('Change the fee');
  await screen.findByLabelText('Coins, 1 coin · Manual');
  await enterCustomFeeRate('20');
  await confirmWithPin();
  await findHeading('Sent');

  expect(listSentActivities(app.runtime.hotWallet)).toMatchObject([{ feeSat: 2820 }]);
});

test('Retry after a lost answer leaves one transaction', async () => {
  const app = await openReview(20_000);
  app.sandbox.chainClient.faults.dropNextBroadcastResponse = true;
  await confirmWithPin();
  await findHeading('It may have been sent');
  await press('Retry');
  await findHeading('Sent');

  expect(listSentActivities(app.runtime.hotWallet)).toMatchObject([{ status: 'pending' }]);
});
