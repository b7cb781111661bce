import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { fundWallet } from '../../dev/fixtures/wallet.js';
import { WalletError } from '../../src/core/errors.js';
import { parsePaymentRequest } from '../../src/core/payments/payment-request.js';
import { enterPin } from './support/enter-pin.js';
import { press, renderApp } from './support/render-app.js';

const CHANNEL = { capacitySat: 100_000, localSat: 90_000, reserveSat: 0 };
const CAPACITY_NOTICE = 'Amount exceeds Lightning capacity; receiving on-chain';
const UNIFIED_CODE = 'Lightning and on-chain request QR code';
const ONCHAIN_CODE = 'On-chain request QR code';

async function openReceive(wallet = {}) {
  const app = await renderApp({ wallet });
  await press('Receive');
  return app;
}

async function editRequest({ amountDigits = '', note = '' }, closingButton = 'Show request') {
  await press('Edit amount and note');
  for (const digit of amountDigits) await press(digit);
  if (note) await userEvent.paste(await screen.findByLabelText('Note'), note);
  await press(closingButton);
}

/** Shares the request on screen, and reads it as a payer's wallet would. */
async function shareRequest({ services }) {
  await press('Share');
  return parsePaymentRequest(services.sharing.sharedTexts.at(-1), 'regtest');
}

test('acceptance check 8: above the inbound capacity, only the on-chain request shows', async () => {
  const app = await openReceive({ channel: CHANNEL });
  expect(await screen.findByText('You can receive up to 10,000 instantly')).toBeOnTheScreen();

  await editRequest({ amountDigits: '50000' });

  expect(await screen.findByText(CAPACITY_NOTICE)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: ONCHAIN_CODE })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: UNIFIED_CODE })).toBeNull();
  expect(await shareRequest(app)).toMatchObject({
    address: (await app.runtime.hotWallet.getReceiveAddress()).address,
    amountSat: 50_000,
    invoice: null,
  });
});

test('within the capacity, one request holds the address and the invoice', async () => {
  const app = await openReceive({ channel: CHANNEL });

  await editRequest({ amountDigits: '9000', note: 'Dinner & tip' });

  expect(await shareRequest(app)).toMatchObject({
    address: (await app.runtime.hotWallet.getReceiveAddress()).address,
    amountSat: 9000,
    note: 'Dinner & tip',
    invoice: { amountMsat: 9_000_000, description: 'Dinner & tip' },
  });
});

test('going back from the editor keeps what was typed', async () => {
  await openReceive();

  await editRequest({ amountDigits: '700' }, 'Back');

  expect(await screen.findByLabelText('Requesting, 700 sats')).toBeOnTheScreen();
});

test('a Lightning payment turns the request into its receipt', async () => {
  const app = await openReceive({ channel: CHANNEL });
  const { invoice } = await shareRequest(app);

  app.sandbox.fakeLightning.receivePayment({ invoice: invoice.encoded, amountSat: 4200 });

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  expect(screen.getByLabelText('+4,200 sats')).toBeOnTheScreen();
});

test('a new request after a payment has a new invoice', async () => {
  const app = await openReceive({ channel: CHANNEL });
  const { invoice } = await shareRequest(app);
  app.sandbox.fakeLightning.receivePayment({ invoice: invoice.encoded, amountSat: 1000 });

  await press('New request');

  expect((await shareRequest(app)).invoice.paymentHash).not.toBe(invoice.paymentHash);
});

test('an on-chain payment below the requested amount says so', async () => {
  const app = await openReceive();
  await editRequest({ amountDigits: '9000' });
  await screen.findByLabelText('Requesting, 9,000 sats');

  await fundWallet(app, 8000, { isConfirmed: false });

  expect(await screen.findByText('Less than you asked for')).toBeOnTheScreen();
});

test('the receipt is withdrawn when the sender double-spends the payment', async () => {
  const app = await openReceive();
  await screen.findByRole('img', { name: ONCHAIN_CODE });
  const txid = await fundWallet(app, 8000, { isConfirmed: false });
  await screen.findByText('Confirming · to Savings');

  app.sandbox.regtestChain.replaceFunding(txid, { outputs: [] });
  await app.runtime.refresh();

  expect(await screen.findByText('The sender changed this payment')).toBeOnTheScreen();
});

test('a payment that arrives after Receive is closed shows its note', async () => {
  const app = await openReceive();
  await editRequest({ note: 'Bike sale' });
  await press('Close');

  await fundWallet(app, 42_000);

  expect(await screen.findByRole('button', { name: /^Bike sale, \+42,000/ })).toBeOnTheScreen();
});

test('an expired request cannot be shared until it is renewed', async () => {
  const app = await openReceive({ channel: CHANNEL });
  const { invoice } = await shareRequest(app);

  app.services.clock.setWallTime(invoice.expiresAtMs);
  await screen.findByText('Request expired');
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await press('Renew request');

  expect((await shareRequest(app)).invoice.expiresAtMs).toBeGreaterThan(invoice.expiresAtMs);
});

test('a failure to create the invoice can be retried', async () => {
  const app = await renderApp({ wallet: { channel: CHANNEL } });
  jest
    .spyOn(app.runtime.lightning, 'createInvoice')
    .mockRejectedValueOnce(new WalletError('STORAGE_FAILED', 'disk is full'));
  await press('Receive');

  await press('Retry');

  expect(await screen.findByRole('img', { name: UNIFIED_CODE })).toBeOnTheScreen();
});

test('the request waits for a node that is starting', async () => {
  const { sandbox } = await renderApp({ wallet: { channel: CHANNEL } });
  sandbox.fakeLightning.setStatus('starting');
  await press('Receive');
  await screen.findByText('Getting ready');

  sandbox.fakeLightning.setStatus('ready');

  expect(await screen.findByRole('img', { name: UNIFIED_CODE })).toBeOnTheScreen();
});

test('with no channel, the Lightning tab says how to get capacity', async () => {
  await openReceive();

  await press('Lightning', 'tab');

  expect(await screen.findByText(/^Move some Savings to Spending/)).toBeOnTheScreen();
});

test('offline after a restart, the cached address can be copied', async () => {
  const { sandbox, services, runtime } = await renderApp({ wallet: { channel: CHANNEL } });
  const { address } = await runtime.hotWallet.getReceiveAddress();
  sandbox.setOffline(true);
  await renderApp({ sandbox });
  await enterPin(TEST_PIN);
  await press('Receive');

  expect(await screen.findByText(address.match(/.{1,4}/g).join(' '))).toBeOnTheScreen();
  await press('Copy');
  await waitFor(async () => expect(await services.clipboard.getText()).toBe(address));
});
